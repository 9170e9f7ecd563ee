import type { LucideIcon } from 'lucide-react-native';
import { type PropsWithChildren, useContext } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Backdrop } from './Backdrop';
import { ContentVisibilityContext } from './ContentVisibilityContext';
import { IconCircle } from './IconCircle';
import { InsideSheetContext } from './sheet/InsideSheetContext';
import { Text } from './Text';
import type { TintedTone } from './tones';

export type DialogProps = PropsWithChildren<{
  isVisible: boolean;
  title: string;
  message?: string;
  icon?: LucideIcon;
  iconTone?: TintedTone;
  /** Called for the backdrop, Android's back button and the screen reader's escape gesture. */
  onDismiss(): void;
}>;

/** Render it inside the screen or sheet that opens it: iOS presents it from that route. */
export function Dialog({
  isVisible,
  title,
  message,
  icon,
  iconTone,
  onDismiss,
  children,
}: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isReducedMotion } = useTheme();
  const isContentVisible = useContext(ContentVisibilityContext);

  // Unmounting skips the fade-out, during which iOS would refuse to present or dismiss a route.
  if (!isVisible || !isContentVisible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isReducedMotion ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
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
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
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
