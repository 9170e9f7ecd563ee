import { useSelector } from 'react-redux';

import { selectReminderProblems } from '../../features/reminders/reminderProblems';
import { usePausedMedicationIds } from '../billing/usePausedMedicationIds';

/** The delivery problems, plus one when a lapse has paused reminders. */
export function useReminderProblemCount(): number {
  const isPaused = usePausedMedicationIds().length > 0;
  return useSelector(selectReminderProblems).length + Number(isPaused);
}
