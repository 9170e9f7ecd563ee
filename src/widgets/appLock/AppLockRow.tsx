import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { setLockEnabled } from '../../features/appLock/appLockThunks';
import { useHasPasscode } from '../../features/appLock/useHasPasscode';
import { useSetting } from '../../features/settings/settingsSlice';
import { skipToken } from '../../shared/store/defineQuery';
import { useAppDispatch } from '../../shared/store/thunk';
import { Button } from '../../shared/ui/Button';
import { Dialog } from '../../shared/ui/Dialog';
import { PlusBadge } from '../../shared/ui/PlusBadge';
import { SwitchRow } from '../../shared/ui/SwitchRow';
import { useToast } from '../../shared/ui/toast/useToast';
import { PAID_FEATURE_ICONS } from '../billing/paidFeatureIcons';
import { useRequirePlus } from '../billing/useRequirePlus';

/** Only turning the lock on needs Plus: after a lapse it stays on until the user turns it off. */
export function AppLockRow() {
  const { t } = useTranslation(['appLock', 'common']);
  const dispatch = useAppDispatch();
  const requirePlus = useRequirePlus();
  const { showToast } = useToast();
  const hasPlus = useSetting('plus');
  const isEnabled = useSetting('lockEnabled');
  const isPasscodeRemoved = useHasPasscode(isEnabled ? undefined : skipToken).data === false;
  const [isPasscodeDialogVisible, setIsPasscodeDialogVisible] = useState(false);
  const hidePasscodeDialog = () => setIsPasscodeDialogVisible(false);
  const enabledDescription = t(isPasscodeRemoved ? 'setting.passcodeRemoved' : 'setting.enabled');

  async function changeLock(value: boolean) {
    const result = await dispatch(setLockEnabled(value));
    if (result === 'noPasscode') {
      setIsPasscodeDialogVisible(true);
    } else if (result === 'failed') {
      showToast({ message: t('setting.failed'), tone: 'error' });
    } else if (result === 'saveFailed') {
      showToast({ message: t('common:saveFailed'), tone: 'error' });
    }
  }

  return (
    <>
      <SwitchRow
        icon={PAID_FEATURE_ICONS.appLock}
        title={t('setting.title')}
        description={isEnabled ? enabledDescription : undefined}
        trailing={!hasPlus && !isEnabled && <PlusBadge />}
        value={isEnabled}
        onValueChange={value =>
          value ? requirePlus('appLock', () => changeLock(true)) : changeLock(false)
        }
      />
      <Dialog
        isVisible={isPasscodeDialogVisible}
        icon={PAID_FEATURE_ICONS.appLock}
        title={t('setting.noPasscodeTitle')}
        message={t('setting.noPasscodeMessage')}
        onDismiss={hidePasscodeDialog}
      >
        <Button label={t('common:ok')} onPress={hidePasscodeDialog} />
      </Dialog>
    </>
  );
}
