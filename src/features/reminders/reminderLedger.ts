import { defineStoredValue } from '../../shared/database/settingsRepository';
import type { ClockReading } from '../../shared/datetime/clockReading';
import { MS_PER_HOUR } from '../../shared/datetime/localDateTime';
import { resolveDateTime } from '../../shared/datetime/resolveInstant';
import type { NotificationContent, Trigger } from '../../shared/services/Notifier';
import { parseDoseNotificationId } from './notificationId';
import type { OpenDose } from './reminderDose';

/** Longer than the largest zone change plus the longest run of follow-ups. */
const RETENTION_MS = 48 * MS_PER_HOUR;

/** When the clock moves back further, it was wrong before, so what fired then was premature. */
const MAX_CLOCK_CORRECTION_MS = 3 * MS_PER_HOUR;

/** A reminder without a trigger. The app displays it once `dueAt` has passed. */
export type OutboxEntry = { eventId: string; dueAt: number; kind: 'late' | 'zone' };

export type SupplyNoticeRecord = {
  id: string;
  medicationId: string;
  fireAt: number;
  isDelivered: boolean;
};

/** What the OS cannot report: which reminders it has delivered. Instants are epoch milliseconds. */
export type ReminderLedger = {
  /** The zone in which the triggers were planned. */
  timeZone: string | null;
  /** The instants of the planned dose triggers. */
  scheduledTimes: number[];
  deliveredTimes: number[];
  /** By event id, the instant at which a dose was first announced, before a zone change. */
  dueAtOverrides: Record<string, number>;
  outbox: OutboxEntry[];
  /** The medications whose pause has been announced. */
  pausedMedicationIds: string[];
  supplyNotices: SupplyNoticeRecord[];
};

export const storedLedger = defineStoredValue<ReminderLedger>('reminderLedger', {
  timeZone: null,
  scheduledTimes: [],
  deliveredTimes: [],
  dueAtOverrides: {},
  outbox: [],
  pausedMedicationIds: [],
  supplyNotices: [],
});

export function listDoseTriggerTimes(notifications: readonly NotificationContent[]): number[] {
  return notifications.flatMap(({ id }) => {
    const key = parseDoseNotificationId(id);
    return key?.kind === 'dose' ? [key.instant] : [];
  });
}

/** Records the triggers that have fired since the previous refresh, and expires old entries. */
export function recordDeliveries(
  ledger: ReminderLedger,
  pending: readonly Trigger[],
  displayed: readonly NotificationContent[],
  now: number,
): ReminderLedger {
  const pendingTimes = new Set(listDoseTriggerTimes(pending));
  const times = [
    ...new Set([
      ...ledger.deliveredTimes,
      ...ledger.scheduledTimes.filter(time => time <= now && !pendingTimes.has(time)),
      ...listDoseTriggerTimes(displayed),
    ]),
  ];
  const wasClockWrong = times.some(time => time > now + MAX_CLOCK_CORRECTION_MS);
  const latestTime = wasClockWrong ? now : now + MAX_CLOCK_CORRECTION_MS;
  const isRetained = (time: number) => time > now - RETENTION_MS && time <= latestTime;
  const deliveredTimes = times.filter(isRetained);
  const overrides = Object.entries(ledger.dueAtOverrides).filter(([, time]) => isRetained(time));
  // Expiry alone is no reason to write, so it waits for a delivery.
  const isUnchanged =
    !wasClockWrong && deliveredTimes.every(time => ledger.deliveredTimes.includes(time));
  return isUnchanged
    ? ledger
    : { ...ledger, deliveredTimes, dueAtOverrides: Object.fromEntries(overrides) };
}

/**
 * Moves the ledger to the current zone. A dose whose trigger has come due keeps that instant, so its
 * first reminder does not fire again. A dose that moved from the future into the past goes to the outbox.
 */
export function recordZoneChange(
  ledger: ReminderLedger,
  doses: readonly OpenDose[],
  now: ClockReading,
): ReminderLedger {
  const previousZone = ledger.timeZone ?? now.timeZone;
  if (previousZone === now.timeZone) {
    return { ...ledger, timeZone: now.timeZone };
  }
  const elapsedTimes = new Set([
    ...ledger.deliveredTimes,
    ...ledger.scheduledTimes.filter(time => time <= now.instant),
  ]);
  const dueAtOverrides = { ...ledger.dueAtOverrides };
  const outbox = [...ledger.outbox];
  for (const { id, scheduledAt, updatedAt, medication } of doses) {
    if (id in dueAtOverrides) {
      continue;
    }
    const previousDueAt = resolveDateTime(scheduledAt, previousZone);
    const dueAt = resolveDateTime(scheduledAt, now.timeZone);
    // A dose that was added or undone later can share its time with a trigger that did not list it.
    const openedAt = Math.max(medication.storedAt, updatedAt ?? 0);
    if (elapsedTimes.has(previousDueAt) && openedAt < previousDueAt) {
      dueAtOverrides[id] = previousDueAt;
    } else if (previousDueAt > now.instant && dueAt <= now.instant) {
      dueAtOverrides[id] = dueAt;
      outbox.push({ eventId: id, dueAt: now.instant, kind: 'zone' });
    }
  }
  return { ...ledger, timeZone: now.timeZone, dueAtOverrides, outbox };
}

export function toOutboxEntries({ eventIds, fireAt }: Trigger): OutboxEntry[] {
  return eventIds.map(eventId => ({ eventId, dueAt: fireAt, kind: 'late' }));
}
