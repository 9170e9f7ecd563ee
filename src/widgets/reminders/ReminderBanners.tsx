import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectReminderProblems } from '../../features/reminders/reminderProblems';
import { Banner } from '../../shared/ui/Banner';
import { Gutter } from '../../shared/ui/Gutter';
import { useFixProblem } from './useFixProblem';

/** The most serious reminder problem, if any. It brings its own gutter. */
export function ReminderBanners() {
  const { t } = useTranslation('reminders');
  const buildFixAction = useFixProblem();
  // Battery optimization is Android's default, so only Reminder check mentions it.
  const problem = useSelector(selectReminderProblems).find(item => item !== 'battery');

  if (!problem) {
    return null;
  }
  return (
    <Gutter>
      <Banner
        tone="warning"
        icon={problem === 'exactAlarms' ? AlarmClock : BellOff}
        title={t(`problem.${problem}.title`)}
        message={t(`problem.${problem}.message`)}
        action={buildFixAction(problem)}
      />
    </Gutter>
  );
}
