import { NavigationContext } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import { type PropsWithChildren, useContext, useEffect } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/createThemedStyles';
import { durations, radii, spacing } from '../theme/metrics';
import { Backdrop } from './Backdrop';
import { ContentVisibilityContext } from './ContentVisibilityContext';
import { IconCircle } from './IconCircle';
import { InsideSheetContext } from './sheet/InsideSheetContext';
import { Text } from './Text';
import type { TintedTone } from './tones';
import { useAnimatedNumber } from './useAnimatedNumber';

export type DialogProps = PropsWithChildren<{
  isVisible: boolean;
  title: string;
  message?: string;
  icon?: LucideIcon;
  iconTone?: TintedTone;
  /** Called for the backdrop, Android's back button, the escape gesture and the route's blur. */
  onDismiss(): void;
}>;

function DialogWindow({
  title,
  message,
  icon,
  iconTone,
  onDismiss,
  children,
}: Omit<DialogProps, 'isVisible'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const opacity = useAnimatedNumber(1, durations.standard, 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // A notification can open a route. Android would show it under the dialog, and iOS would remove
  // the dialog without telling its owner.
  useEffect(() => navigation?.addListener('blur', () => onDismiss()), [navigation, onDismiss]);

  return (
    // `animationType` would also animate the dismissal, during which iOS can refuse the next modal.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <Animated.View style={[styles.fade, fadeStyle]}>
        <KeyboardAvoidingView behavior="padding" style={styles.window}>
          <Backdrop onPress={onDismiss} />
          <View
            onAccessibilityEscape={onDismiss}
            style={[
              styles.dialog,
              { marginTop: insets.top + spacing.lg, marginBottom: insets.bottom + spacing.lg },
            ]}
          >
            <ScrollView
              bounces={false}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <View style={styles.header}>
                {icon && <IconCircle icon={icon} tone={iconTone} size={56} />}
                <Text role="heading" variant="heading" isCentered>
                  {title}
                </Text>
                {message ? (
                  <Text tone="secondary" isCentered>
                    {message}
                  </Text>
                ) : null}
              </View>
              <InsideSheetContext value={false}>{children}</InsideSheetContext>
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}

/** Render it inside the screen or sheet that opens it: iOS presents it from that route. */
export function Dialog({ isVisible, ...props }: DialogProps) {
  const isContentVisible = useContext(ContentVisibilityContext);
  return isVisible && isContentVisible ? <DialogWindow {...props} /> : null;
}

const useStyles = createThemedStyles(colors => ({
  fade: { flex: 1 },
  window: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: 350,
    flexShrink: 1,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: { gap: spacing.sm, padding: spacing.inset },
  header: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
}));
