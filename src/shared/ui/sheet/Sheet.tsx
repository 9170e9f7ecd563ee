import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ReduceMotion, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Backdrop } from '../Backdrop';
import { ScreenStatusBar } from '../screen/ScreenStatusBar';
import { Text } from '../Text';
import { InsideSheetContext } from './InsideSheetContext';
import { SheetBackground } from './SheetBackground';
import { SheetHandle } from './SheetHandle';
import type { SheetController } from './useSheet';

const ANIMATION_CONFIG = { duration: durations.slow };

type SheetProps = PropsWithChildren<
  {
    controller: SheetController;
    subtitle?: string;
    /** Removes the side padding and gaps, for rows that have their own. */
    isFullWidth?: boolean;
  } & (
    | { title: string; accessibilityLabel?: string }
    | { title?: undefined; accessibilityLabel: string }
  )
>;

/** The content of a route with `sheetScreenOptions`. It fits its content and scrolls when tall. */
export function Sheet({
  controller,
  title,
  subtitle,
  accessibilityLabel = title,
  isFullWidth,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const { isReducedMotion } = useTheme();
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={accessibilityLabel}
      onAccessibilityEscape={controller.close}
      style={styles.route}
    >
      <ScreenStatusBar isOnDarkBackground />
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Backdrop onPress={controller.close} />
      </Animated.View>
      <BottomSheet
        ref={controller.bottomSheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        overrideReduceMotion={isReducedMotion ? ReduceMotion.Always : ReduceMotion.Never}
        topInset={insets.top + spacing.xl}
        enablePanDownToClose
        enableBlurKeyboardOnGesture
        keyboardBlurBehavior="restore"
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={controller.close}
      >
        <BottomSheetScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
          <View style={{ paddingBottom: insets.bottom + spacing.lg }}>
            {title ? (
              <View style={styles.header}>
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="label" tone="secondary">
                    {subtitle}
                  </Text>
                ) : null}
              </View>
            ) : null}
            <View style={!isFullWidth && styles.content}>
              <InsideSheetContext value>{children}</InsideSheetContext>
            </View>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
      {/* Absorbs a second press while the sheet slides out. */}
      {controller.isClosing && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  route: { flex: 1 },
  header: { gap: 2, paddingHorizontal: spacing.inset, paddingVertical: spacing.sm },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
