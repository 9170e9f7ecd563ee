import type { NotificationContent, Trigger } from '../../shared/services/Notifier';
import type { Formatter } from '../localization/formatter';
import type { SupplyNotice } from '../supply/planSupplyNotices';
import type { ReminderSources } from './readReminderSources';
import type { ReminderLedger } from './reminderLedger';

/** A snapshot of the database, the clock and the OS: all that planning reads. */
export type PlanInput = ReminderSources & {
  supplyNotices: readonly SupplyNotice[];
  ledger: ReminderLedger;
  pending: readonly Trigger[];
  displayed: readonly NotificationContent[];
  /** False after a cold start, when a listed trigger can have lost its alarm. */
  areAlarmsIntact: boolean;
  isAppActive: boolean;
  hasPermission: boolean;
  isTestRequested: boolean;
  formatter: Formatter;
};
