import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Draws `children` above every route, and keeps input and screen readers away from the routes. */
export function LockOverlay({ isLocked, children }: PropsWithChildren<{ isLocked: boolean }>) {
  const { t } = useTranslation('appLock');
  const cover = <View style={StyleSheet.absoluteFill}>{children}</View>;

  // iOS presents modal routes outside the root view, and refuses a second modal beside them.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{cover}</FullWindowOverlay>
    );
  }
  if (!isLocked) {
    return cover;
  }
  // A window of its own receives the back button and the keys, which would reach the hidden route.
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('screen.title')}
      onRequestClose={() => BackHandler.exitApp()}
    >
      {cover}
    </Modal>
  );
}
