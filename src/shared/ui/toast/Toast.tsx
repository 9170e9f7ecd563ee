import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { durations, radii, sizes, spacing } from '../../theme/metrics';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { Icon } from '../Icon';
import { joinLabels } from '../joinLabels';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useAnimatedNumber } from '../useAnimatedNumber';
import { useAnnouncement } from '../useAnnouncement';
import type { ToastOptions } from './useToast';

const ICONS = { neutral: undefined, success: CircleCheck, error: CircleAlert };
const ENTER_DISTANCE = 12;

type ToastProps = ToastOptions & { onDismiss(): void; onHeightChange(height: number): void };

export function Toast({
  message,
  tone = 'neutral',
  actionLabel,
  onAction,
  onDismiss,
  onHeightChange,
}: ToastProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const hasActedRef = useRef(false);
  const visibility = useAnimatedNumber(1, durations.standard, 0);
  const enterStyle = useAnimatedStyle(() => ({
    opacity: visibility.get(),
    transform: [{ translateY: (1 - visibility.get()) * ENTER_DISTANCE }],
  }));
  const icon = ICONS[tone];
  useAnnouncement(joinLabels(message, actionLabel));

  function runAction() {
    if (!hasActedRef.current) {
      hasActedRef.current = true;
      // Dismissed first, so that the action can show a toast of its own.
      onDismiss();
      onAction?.();
    }
  }

  return (
    <Animated.View
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      style={[
        styles.toast,
        !isLargeText && styles.row,
        tone === 'error' && styles.error,
        actionLabel ? styles.interactive : styles.passive,
        enterStyle,
      ]}
    >
      <View style={[styles.content, !!actionLabel && !isLargeText && styles.contentBeforeActions]}>
        {icon && !isLargeText && <Icon icon={icon} tone="onAccent" size={20} />}
        <Text
          role={tone === 'error' ? 'alert' : 'status'}
          variant="labelMedium"
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      {actionLabel ? (
        <View style={styles.actions}>
          <Touchable onPress={runAction} style={styles.action}>
            <Text
              variant="labelStrong"
              tone="onAccent"
              style={tone !== 'error' && styles.actionLabel}
            >
              {actionLabel}
            </Text>
          </Touchable>
          <Touchable aria-label={t('dismiss')} onPress={onDismiss} style={styles.action}>
            <Icon icon={X} tone="onAccent" size={18} />
          </Touchable>
        </View>
      ) : null}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    maxWidth: '100%',
    borderRadius: radii.card,
    backgroundColor: colors.toast,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  error: { backgroundColor: colors.errorFill },
  interactive: { alignSelf: 'stretch' },
  passive: { pointerEvents: 'none' },
  content: {
    minHeight: sizes.button,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.inset,
    paddingVertical: spacing.sm,
  },
  contentBeforeActions: { flex: 1, paddingRight: 0 },
  message: { flexShrink: 1, color: colors.onToast },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', paddingRight: spacing.xs },
  action: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  actionLabel: { color: colors.toastAction },
}));
