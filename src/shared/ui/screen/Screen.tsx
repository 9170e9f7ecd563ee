import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, type Ref, useContext } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/metrics';
import { FLOATING_BUTTON_CLEARANCE } from '../FloatingAddButton';
import { ScreenStatusBar } from './ScreenStatusBar';

export type ScreenProps = {
  children?: ReactNode;
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned above the safe area and the keyboard. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
  /** Pass false when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Continues a surface-colored header under the status bar. */
  hasSurfaceHeader?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
};

export function Screen({
  children,
  header,
  footer,
  floatingAction,
  isScrollable = true,
  hasSurfaceHeader,
  contentStyle,
  scrollRef,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const endPadding = floatingAction ? FLOATING_BUTTON_CLEARANCE : spacing.lg;

  return (
    // Edge-to-edge Android does not resize the window, so both platforms need the padding.
    // The negative offset lets the keyboard cover the bottom inset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <ScreenStatusBar />
      <View style={[{ height: insets.top }, hasSurfaceHeader && styles.surface]} />
      {header}
      <View style={styles.body}>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.scrollContent,
              { paddingBottom: contentInset + endPadding },
              contentStyle,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.body, { paddingBottom: contentInset }, contentStyle]}>
            {children}
          </View>
        )}
        {floatingAction}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  surface: { backgroundColor: colors.surface },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
}));
