import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectLockStatus } from '../../features/appLock/appLockSlice';
import { ContentVisibilityContext } from '../../shared/ui/ContentVisibilityContext';
import { LockOverlay } from '../../widgets/appLock/LockOverlay';
import { LaunchScreen } from '../startup/LaunchScreen';
import { LockScreen } from './LockScreen';

/**
 * Mounts `children` at the first unlock. After that it only hides them, so that unsaved input
 * survives. They are hidden on entering the background, so the first frame on return is covered.
 */
export function AppLockGate({ children }: PropsWithChildren) {
  const status = useSelector(selectLockStatus);
  const isUnlocked = status === 'unlocked';
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(isUnlocked);

  if (isUnlocked && !hasBeenUnlocked) {
    setHasBeenUnlocked(true);
  }
  if (!hasBeenUnlocked) {
    return <LockScreen />;
  }
  return (
    <>
      {/* `display: 'none'` would destroy the native views, and with them the navigation stack. */}
      <View
        collapsable={false}
        aria-hidden={!isUnlocked}
        style={[styles.content, !isUnlocked && styles.hidden]}
      >
        <ContentVisibilityContext value={isUnlocked}>{children}</ContentVisibilityContext>
      </View>
      {!isUnlocked && (
        <LockOverlay isLocked={status === 'locked'}>
          {status === 'locked' ? <LockScreen /> : <LaunchScreen />}
        </LockOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
