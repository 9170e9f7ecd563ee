import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { maxFontScales, type TextVariant, typography } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { type Tone, toneColorNames } from './tones';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: Tone;
  /** Gives digits equal width, for times and counters. */
  isTabular?: boolean;
  isCentered?: boolean;
};

export function Text({
  variant = 'body',
  tone = 'primary',
  isTabular,
  isCentered,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...props}
      style={[
        typography[variant],
        { color: colors[toneColorNames[tone]] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
