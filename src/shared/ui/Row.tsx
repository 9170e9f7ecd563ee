import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme/metrics';
import { useIsLargeText } from '../theme/useIsLargeText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export type RowProps = Partial<TouchableProps> & {
  leading?: ReactNode;
  /** Sits after the text, or below it when text is large. */
  trailing?: ReactNode;
  /** Always sits at the row's end. It replaces the chevron. */
  indicator?: ReactNode;
  hasChevron?: boolean;
};

/** The layout shared by the rows of a card. It is one control when it has `onPress`. */
export function Row({
  leading,
  trailing,
  indicator,
  onPress,
  hasChevron = onPress !== undefined,
  children,
  style,
  ...props
}: RowProps) {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        {children}
        {isLargeText && trailing ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {!isLargeText && trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {indicator ??
        (hasChevron && (
          <View style={styles.chevron}>
            <Icon icon={ChevronRight} />
          </View>
        ))}
    </>
  );

  return onPress ? (
    <Touchable {...props} onPress={onPress} style={[styles.row, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.inset,
    paddingVertical: 10,
  },
  body: { flex: 1, gap: 2 },
  trailing: { maxWidth: '50%' },
  stackedTrailing: { alignItems: 'flex-start', paddingTop: 2 },
  chevron: { marginLeft: -spacing.xs, marginRight: -spacing.sm },
});
