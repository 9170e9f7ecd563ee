import { groupBy } from '../../shared/collections';
import { invalidateDoseEvents } from '../../shared/database/doseEventInvalidations';
import { enqueueRecords, getNextUpdatedAt } from '../../shared/database/syncQueue';
import type { ClockReading } from '../../shared/datetime/clockReading';
import { getEarlier, getLater } from '../../shared/datetime/localDate';
import { getDatePart } from '../../shared/datetime/localDateTime';
import type { LocalDateTime } from '../../shared/datetime/types';
import type { SqlExecutor } from '../../shared/services/Database';
import type { DoseEvent, DoseStatus } from './doseEvent';
import { readDoseEventsByIds, upsertDoseEvents } from './doseEventRepository';
import { updateRecentDoseEvents } from './updateDoseEvents';

export type StatusChange = {
  status: DoseStatus;
  actionAt: LocalDateTime | null;
  /**
   * The instant that competes with other devices' changes; the default is now. With 0, the change
   * supersedes only the version that this device has seen.
   */
  changedAt?: number;
};

/** Stores events that a user changed, here or elsewhere, and invalidates the slots of their dates. */
export async function storeRecordedEvents(
  tx: SqlExecutor,
  events: readonly DoseEvent[],
): Promise<void> {
  await upsertDoseEvents(tx, events);
  for (const [medicationId, group] of groupBy(events, event => event.medicationId)) {
    const dates = group.map(event => getDatePart(event.scheduledAt));
    const range = { from: dates.reduce(getEarlier), to: dates.reduce(getLater) };
    await invalidateDoseEvents(tx, medicationId, range);
  }
}

/**
 * The one path by which a user's action reaches a dose event. `getChange` returns null to leave an
 * event alone. Resolves the ids that changed.
 */
export async function applyStatusChanges(
  tx: SqlExecutor,
  now: ClockReading,
  events: readonly DoseEvent[],
  getChange: (event: DoseEvent) => StatusChange | null,
): Promise<string[]> {
  const changedEvents = events.flatMap(event => {
    const change = getChange(event);
    if (!change) {
      return [];
    }
    const { status, actionAt, changedAt = now.instant } = change;
    const updatedAt = getNextUpdatedAt(changedAt, event.updatedAt);
    return [{ ...event, status, recordedStatus: status, actionAt, updatedAt, snoozedUntil: null }];
  });
  await storeRecordedEvents(tx, changedEvents);
  await enqueueRecords(
    tx,
    changedEvents.map(event => ({ ...event, type: 'doseEvent' })),
  );
  return changedEvents.map(event => event.id);
}

/** `applyStatusChanges` by id. An id without a visible event creates nothing. */
export async function recordDoseStatus(
  tx: SqlExecutor,
  now: ClockReading,
  eventIds: readonly string[],
  getChange: (event: DoseEvent) => StatusChange | null,
): Promise<string[]> {
  // A notification can belong to a day on which the app has not run yet.
  await updateRecentDoseEvents(tx, now);
  return applyStatusChanges(tx, now, await readDoseEventsByIds(tx, eventIds), getChange);
}
