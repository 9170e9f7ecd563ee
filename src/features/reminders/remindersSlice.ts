import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';

import type { LocalDateTime } from '../../shared/datetime/types';
import type {
  DeliveryRestrictions,
  NotificationActionId,
  NotificationPermission,
} from '../../shared/services/Notifier';
import { rootReducer } from '../../shared/store/rootReducer';
import type { ReminderLedger } from './reminderLedger';

export type DeliveryAccess = DeliveryRestrictions & { permission: NotificationPermission };

/** The outcome of a notification's action button, until the UI has shown it. */
export type ActionResult = {
  actionId: NotificationActionId;
  /** Null when the write failed. */
  changedEventIds: string[] | null;
  /** The medication of the first changed dose. */
  medicationName: string | null;
};

type RemindersState = {
  isConfigured: boolean;
  /** Null until the first refresh has read it. */
  access: DeliveryAccess | null;
  /** The conditions under which this process last scheduled every trigger. */
  alarmConditions: string | null;
  /** Ahead of the stored copy after a failed write, which keeps notices from repeating. */
  ledger: ReminderLedger | null;
  scheduledThrough: LocalDateTime | null;
  hasSchedulingFailed: boolean;
  /** A refresh settles a `requested` test reminder. */
  testStatus: 'requested' | 'scheduled' | 'failed' | null;
  actionResult: ActionResult | null;
};

declare module '../../shared/store/rootReducer' {
  interface InjectedState {
    reminders: RemindersState;
  }
}

const initialState: RemindersState = {
  isConfigured: false,
  access: null,
  alarmConditions: null,
  ledger: null,
  scheduledThrough: null,
  hasSchedulingFailed: false,
  testStatus: null,
  actionResult: null,
};

const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    remindersUpdated(state, { payload }: PayloadAction<Partial<RemindersState>>) {
      const previous = original(state);
      return copyWithStructuralSharing(previous, { ...previous, ...payload });
    },
  },
  selectors: {
    selectReminders: state => state,
    selectDeliveryAccess: state => state.access,
    selectHasPermission: state => state.access?.permission === 'granted',
    selectScheduledThrough: state => state.scheduledThrough,
    selectHasSchedulingFailed: state => state.hasSchedulingFailed,
    selectTestStatus: state => state.testStatus,
    selectActionResult: state => state.actionResult,
  },
}).injectInto(rootReducer);

export const { remindersUpdated } = remindersSlice.actions;
export const {
  selectReminders,
  selectDeliveryAccess,
  selectHasPermission,
  selectScheduledThrough,
  selectHasSchedulingFailed,
  selectTestStatus,
  selectActionResult,
} = remindersSlice.selectors;
