import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '../theme/metrics';
import { useIsLargeText } from '../theme/useIsLargeText';
import { Button } from './Button';
import { Illustration, type IllustrationName } from './illustrations/Illustration';
import { Text } from './Text';
import type { LabeledAction } from './usePressGuard';

type EmptyStateProps = PropsWithChildren<{
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: LabeledAction & { icon?: LucideIcon };
  /** A smaller illustration and title, for a part of a screen. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}>;

export function EmptyState({
  illustration,
  title,
  message,
  action,
  isCompact,
  style,
  children,
}: EmptyStateProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, style]}>
      <Illustration name={illustration} width={isCompact || isLargeText ? 140 : 220} />
      <Text role="heading" variant={isCompact ? 'bodyStrong' : 'heading'} isCentered>
        {title}
      </Text>
      {message ? (
        <Text
          variant={isCompact ? 'label' : 'body'}
          tone="secondary"
          isCentered
          style={styles.message}
        >
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  message: { maxWidth: 320 },
  action: { minWidth: 220, maxWidth: '100%', marginTop: spacing.lg },
});
