import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { TEST_DELAY_SECONDS } from '../../features/reminders/planTestTriggers';
import { selectHasPermission, selectTestStatus } from '../../features/reminders/remindersSlice';
import { requestTestReminder } from '../../features/reminders/reminderThunks';
import { useAppDispatch } from '../../shared/store/thunk';
import { Button } from '../../shared/ui/Button';
import { useToast } from '../../shared/ui/toast/useToast';

export function TestReminderButton({ isPrimary }: { isPrimary: boolean }) {
  const { t } = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const hasPermission = useSelector(selectHasPermission);
  const status = useSelector(selectTestStatus);
  const [isAwaitingResult, setIsAwaitingResult] = useState(false);

  useEffect(() => {
    if (!isAwaitingResult || status === 'requested') {
      return;
    }
    setIsAwaitingResult(false);
    showToast(
      status === 'scheduled'
        ? { message: t('check.testScheduled', { seconds: TEST_DELAY_SECONDS }), tone: 'success' }
        : { message: t('check.testFailed'), tone: 'error' },
    );
  }, [isAwaitingResult, showToast, status, t]);

  function requestTest() {
    dispatch(requestTestReminder());
    setIsAwaitingResult(true);
  }

  return (
    <Button
      label={t('check.sendTest')}
      icon={BellRing}
      variant={isPrimary ? 'gradient' : 'secondary'}
      isDisabled={!hasPermission}
      isLoading={isAwaitingResult}
      onPress={requestTest}
    />
  );
}
