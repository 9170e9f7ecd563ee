import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormatter } from '../../features/localization/useFormatter';
import {
  type ReminderProblem,
  selectReminderProblems,
} from '../../features/reminders/reminderProblems';
import {
  selectDeliveryAccess,
  selectScheduledThrough,
} from '../../features/reminders/remindersSlice';
import { useToday } from '../../shared/store/clockSlice';
import { Card } from '../../shared/ui/Card';
import { Section } from '../../shared/ui/Section';
import { CheckRow } from './CheckRow';

export function ReminderChecklist() {
  const { t } = useTranslation('reminders');
  const formatter = useFormatter();
  const today = useToday();
  const access = useSelector(selectDeliveryAccess);
  const problems = useSelector(selectReminderProblems);
  const scheduledThrough = useSelector(selectScheduledThrough);

  const findProblem = (...candidates: ReminderProblem[]) =>
    problems.find(problem => candidates.includes(problem));
  const describeAccess = (isAllowed: boolean) =>
    t(isAllowed ? 'check.allowed' : 'check.notAllowed');
  const coverage = scheduledThrough
    ? t('check.scheduledThrough', {
        date: formatter.formatRelativeDateTime(scheduledThrough, today, true),
      })
    : t('check.nothingScheduled');
  // Without the permission, a coverage date would promise reminders that cannot appear.
  const hasCoverage = !findProblem('denied', 'undetermined');

  return (
    <Section footnote={hasCoverage && scheduledThrough ? t('check.coverageFootnote') : undefined}>
      <Card>
        {access && (
          <CheckRow
            title={t('check.notifications')}
            status={describeAccess(access.permission === 'granted')}
            problem={findProblem('denied', 'undetermined')}
          />
        )}
        {findProblem('channel') && (
          <CheckRow title={t('check.channel')} status={t('check.channelOff')} problem="channel" />
        )}
        {access && access.exactAlarms !== 'unsupported' && (
          <CheckRow
            title={t('check.exactAlarms')}
            status={describeAccess(access.exactAlarms === 'allowed')}
            problem={findProblem('exactAlarms')}
          />
        )}
        {access && access.battery !== 'unsupported' && (
          <CheckRow
            title={t('check.battery')}
            status={t(findProblem('battery') ? 'check.batteryRestricted' : 'check.batteryAllowed')}
            problem={findProblem('battery')}
          />
        )}
        {hasCoverage && (
          <CheckRow
            title={t('check.scheduling')}
            status={findProblem('scheduling') ? t('check.schedulingFailed') : coverage}
            problem={findProblem('scheduling')}
          />
        )}
      </Card>
    </Section>
  );
}
