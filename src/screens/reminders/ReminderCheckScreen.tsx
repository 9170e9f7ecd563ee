import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectDeliveryAccess } from '../../features/reminders/remindersSlice';
import { spacing } from '../../shared/theme/metrics';
import { Banner } from '../../shared/ui/Banner';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Gutter } from '../../shared/ui/Gutter';
import { StackScreen } from '../../shared/ui/screen/StackScreen';
import { SkeletonList } from '../../shared/ui/SkeletonList';
import { LapseBanner } from '../../widgets/billing/LapseBanner';
import { ReminderChecklist } from '../../widgets/reminders/ReminderChecklist';
import { TestReminderButton } from '../../widgets/reminders/TestReminderButton';
import { useReminderProblemCount } from '../../widgets/reminders/useReminderProblemCount';

export function ReminderCheckScreen() {
  const { t } = useTranslation('reminders');
  const access = useSelector(selectDeliveryAccess);
  const problemCount = useReminderProblemCount();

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
      <LapseBanner />
      <ReminderChecklist />
      <Gutter>
        <TestReminderButton isPrimary={problemCount === 0} />
        <Banner icon={Moon} title={t('check.deliveryTitle')} message={t('check.deliveryMessage')} />
      </Gutter>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 0, gap: spacing.xs, paddingVertical: spacing.xs },
});
