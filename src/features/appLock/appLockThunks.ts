import type { AuthenticationResult } from '../../shared/services/Authenticator';
import type { Services } from '../../shared/services/Services';
import type { AppThunk } from '../../shared/store/thunk';
import { i18n } from '../localization/i18n';
import { selectSettings, updateSettings } from '../settings/settingsSlice';
import { promptClosed, promptOpened, selectAppLock } from './appLockSlice';

export type LockChangeResult = AuthenticationResult | 'noPasscode' | 'saveFailed';

/** When the OS cannot tell, a passcode is assumed, so that an error never opens the lock. */
export function hasPasscode({ authenticator, logger }: Services): Promise<boolean> {
  return authenticator.isDeviceSecure().catch(error => {
    logger.logError('check device passcode', error);
    return true;
  });
}

async function showPrompt(services: Services, message: string): Promise<AuthenticationResult> {
  // Removing the passcode requires the passcode, and leaves nothing to authenticate with.
  if (!(await hasPasscode(services))) {
    return 'success';
  }
  try {
    const cancelLabel = i18n.t('common:cancel');
    return await services.authenticator.authenticate({ message, cancelLabel });
  } catch (error) {
    services.logger.logError('authenticate', error);
    return 'failed';
  }
}

/** Success unlocks the app. While a prompt is open, another call resolves `cancelled`. */
function authenticateOwner(message: string): AppThunk<AuthenticationResult> {
  return async (dispatch, getState, services) => {
    if (selectAppLock(getState()).isPromptOpen) {
      return 'cancelled';
    }
    dispatch(promptOpened());
    const result = await showPrompt(services, message);
    const elapsedMs = services.clock.getElapsedRealtime();
    dispatch(promptClosed({ isSuccess: result === 'success', elapsedMs }));
    return result;
  };
}

export function unlockApp(): AppThunk<AuthenticationResult> {
  return authenticateOwner(i18n.t('appLock:prompt.unlock'));
}

/** Guards a sensitive action. Resolves true when the lock is off or the owner authenticates. */
export function authenticateIfLocked(): AppThunk<boolean> {
  return async (dispatch, getState) =>
    !selectSettings(getState()).lockEnabled ||
    (await dispatch(authenticateOwner(i18n.t('appLock:prompt.confirm')))) === 'success';
}

export function setLockEnabled(lockEnabled: boolean): AppThunk<LockChangeResult> {
  return async (dispatch, _getState, services) => {
    if (lockEnabled && !(await hasPasscode(services))) {
      return 'noPasscode';
    }
    const message = i18n.t(lockEnabled ? 'appLock:prompt.enable' : 'appLock:prompt.disable');
    const result = await dispatch(authenticateOwner(message));
    if (result !== 'success') {
      return result;
    }
    try {
      await dispatch(updateSettings({ lockEnabled }));
      return 'success';
    } catch (error) {
      services.logger.logError('save app lock', error);
      return 'saveFailed';
    }
  };
}
