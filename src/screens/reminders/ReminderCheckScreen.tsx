import BellRing from 'lucide-react-native/icons/bell-ring';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectReminderProblems } from '../../features/reminders/reminderProblems';
import { selectDeliveryAccess } from '../../features/reminders/remindersSlice';
import { sendTestReminder } from '../../features/reminders/reminderThunks';
import { useServices } from '../../shared/services/ServicesContext';
import { useAppDispatch } from '../../shared/store/thunk';
import { spacing } from '../../shared/theme/metrics';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Gutter } from '../../shared/ui/Gutter';
import { StackScreen } from '../../shared/ui/screen/StackScreen';
import { SkeletonList } from '../../shared/ui/SkeletonList';
import { useToast } from '../../shared/ui/toast/useToast';
import { ReminderChecklist } from '../../widgets/reminders/ReminderChecklist';

export function ReminderCheckScreen() {
  const { t } = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const { showToast } = useToast();
  const access = useSelector(selectDeliveryAccess);
  const problemCount = useSelector(selectReminderProblems).length;

  async function sendTest() {
    try {
      await dispatch(sendTestReminder());
      showToast({ message: t('check.testSent'), tone: 'success' });
    } catch (error) {
      logger.logError('send test reminder', error);
      showToast({ message: t('check.testFailed'), tone: 'error' });
    }
  }

  if (!access && problemCount === 0) {
    return (
      <StackScreen title={t('check.title')}>
        <SkeletonList rowCount={3} />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={t('check.title')}>
      <EmptyState
        isCompact
        illustration="reminder"
        title={
          problemCount > 0
            ? t('check.problemTitle', { count: problemCount })
            : t('check.allSetTitle')
        }
        message={t(problemCount > 0 ? 'check.problemMessage' : 'check.allSetMessage')}
        style={styles.summary}
      />
      <ReminderChecklist />
      <Gutter>
        <Button
          label={t('check.sendTest')}
          icon={BellRing}
          variant={problemCount > 0 ? 'secondary' : 'gradient'}
          isDisabled={access?.permission !== 'granted'}
          onPress={sendTest}
        />
        <Banner icon={Moon} title={t('check.deliveryTitle')} message={t('check.deliveryMessage')} />
      </Gutter>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 0, gap: spacing.xs, paddingVertical: spacing.xs },
});
