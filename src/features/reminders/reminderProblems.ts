import { createSelector } from '@reduxjs/toolkit';

import type { DeliveryRestrictions } from '../../shared/services/Notifier';
import { type AppThunk, dataChanged } from '../../shared/store/thunk';
import { requestNotificationPermission } from './reminderThunks';
import { selectDeliveryAccess, selectHasSchedulingFailed } from './remindersSlice';

export type ReminderProblem = 'denied' | 'undetermined' | 'scheduling' | keyof DeliveryRestrictions;

const RESTRICTIONS = ['channel', 'exactAlarms', 'battery'] as const;

/** What can keep reminders from arriving on time, the most serious first. */
export const selectReminderProblems = createSelector(
  [selectDeliveryAccess, selectHasSchedulingFailed],
  (access, hasSchedulingFailed): ReminderProblem[] => {
    const problems: ReminderProblem[] = [];
    if (access && access.permission !== 'granted') {
      problems.push(access.permission);
    } else if (hasSchedulingFailed) {
      problems.push('scheduling');
    }
    return [...problems, ...RESTRICTIONS.filter(name => access?.[name] === 'restricted')];
  },
);

/** Starts the remedy. A change in the system settings is read when the app returns. */
export function fixReminderProblem(problem: ReminderProblem): AppThunk {
  return async (dispatch, _getState, { notifier }) => {
    if (problem === 'undetermined') {
      await dispatch(requestNotificationPermission());
    } else if (problem === 'scheduling') {
      dispatch(dataChanged());
    } else {
      await notifier.openSystemSettings(problem === 'denied' ? 'notifications' : problem);
    }
  };
}
