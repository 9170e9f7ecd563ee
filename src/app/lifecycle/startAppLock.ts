import { lifecycleChanged } from '../../features/appLock/appLockSlice';
import { selectSettings } from '../../features/settings/settingsSlice';
import type { LifecycleState } from '../../shared/services/AppLifecycle';
import type { StartFeature } from './RuntimeContext';

export const startAppLock: StartFeature = ({ services, store }) => {
  const { authenticator, clock, lifecycle } = services;
  let isSnapshotProtected = false;

  function reportLifecycleState(lifecycleState: LifecycleState): void {
    store.dispatch(lifecycleChanged({ lifecycleState, elapsedMs: clock.getElapsedRealtime() }));
  }

  function updateSnapshotProtection(): void {
    const { lockEnabled } = selectSettings(store.getState());
    if (lockEnabled !== isSnapshotProtected) {
      isSnapshotProtected = lockEnabled;
      authenticator.setSnapshotProtection(lockEnabled);
    }
  }

  reportLifecycleState(lifecycle.getState());
  return [lifecycle.subscribe(reportLifecycleState), store.subscribe(updateSnapshotProtection)];
};
