import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/metrics';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { GradientFill } from '../GradientFill';
import { Icon } from '../Icon';
import { Logo } from '../Logo';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { GradientScrollView } from './GradientScrollView';

type HeroLayoutProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  /** Replaces the logo. */
  artwork?: ReactNode;
  /** A smaller logo, which leaves more height for the card. */
  isCompact?: boolean;
  /** Pinned to the bottom. When text is large it scrolls with the card instead. */
  footer?: ReactNode;
  onClose?: () => void;
}>;

/** A gradient with the logo, which takes the spare height, above a card. */
export function HeroLayout({
  title,
  subtitle,
  artwork,
  isCompact,
  footer,
  onClose,
  children,
}: HeroLayoutProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const footerView = (
    <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>{footer}</View>
  );

  return (
    <View style={styles.screen}>
      <GradientScrollView contentContainerStyle={styles.content}>
        <View style={[styles.hero, { paddingTop: insets.top + spacing.xl }]}>
          <GradientFill name="hero" />
          {artwork ?? <Logo size={isCompact || isLargeText ? 64 : 112} />}
          <Text role="heading" variant="title" tone="onGradient" isCentered style={styles.title}>
            {title}
          </Text>
          {subtitle ? (
            <Text tone="onGradient" isCentered>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View style={styles.card}>{children}</View>
        {isLargeText && footerView}
      </GradientScrollView>
      {!isLargeText && footerView}
      {onClose && (
        <Touchable
          aria-label={t('close')}
          onPress={onClose}
          style={[styles.close, { top: insets.top + spacing.xs }]}
        >
          <View style={styles.closeCircle}>
            <Icon icon={X} tone="onGradient" size={20} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingBottom: radii.card + spacing.xl,
  },
  title: { marginTop: spacing.sm },
  card: {
    gap: spacing.lg,
    marginTop: -radii.card,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
    paddingBottom: spacing.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  close: {
    position: 'absolute',
    right: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Dark enough to stay visible when the card scrolls beneath it.
  closeCircle: { padding: 6, borderRadius: radii.full, backgroundColor: colors.backdrop },
}));
