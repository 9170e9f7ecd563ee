import { invalidateDoseEvents } from '../../shared/database/doseEventInvalidations';
import { defineStoredValue } from '../../shared/database/settingsRepository';
import { type ClockReading, readClock } from '../../shared/datetime/clockReading';
import { addDays, getEarlier, getLater, MAX_DATE } from '../../shared/datetime/localDate';
import { getStartOfDay } from '../../shared/datetime/localDateTime';
import type { LocalDate } from '../../shared/datetime/types';
import type { SqlExecutor } from '../../shared/services/Database';
import type { Services } from '../../shared/services/Services';
import { generateRevisionSlots } from '../schedules/revisionTimeline';
import { readMedicationRevisions } from '../schedules/scheduleRepository';
import { STORED_DAYS_AHEAD } from './doseEvent';
import {
  deleteDoseEvents,
  readMedicationDoseEvents,
  selectDoseEvents,
  upsertDoseEvents,
} from './doseEventRepository';
import { getDoseStatus } from './doseStatus';
import { findOpenSlots } from './findOpenSlots';
import { reconcileDoseEvents } from './reconcileDoseEvents';

/** A refresh waits for this much history. `backfillDoseEvents` recomputes older days. */
const RECENT_DAYS = 31;

/** Bounds the JavaScript work between two database calls. */
const DAYS_PER_BATCH = 45;

const lastRolloverDate = defineStoredValue<LocalDate | null>('lastRolloverDate', null);

/** Rejects when every rollover to `date` has failed, so that missing rows never read as no doses. */
export async function assertDateIsStored(db: SqlExecutor, date: LocalDate): Promise<void> {
  const rolloverDate = await lastRolloverDate.read(db);
  if (rolloverDate !== null && date > addDays(rolloverDate, STORED_DAYS_AHEAD)) {
    throw new Error(`date ${date} has no dose events: the last rollover was on ${rolloverDate}`);
  }
}

/** Moves the end of the stored days to today + 7, in either direction. */
async function rollOver(tx: SqlExecutor, today: LocalDate): Promise<void> {
  const previousDate = await lastRolloverDate.read(tx);
  if (previousDate === today) {
    return;
  }
  const firstNewDate = addDays(getEarlier(previousDate ?? today, today), STORED_DAYS_AHEAD + 1);
  await tx.execute('DELETE FROM dose_events WHERE scheduled_at >= ? AND updated_at IS NULL', [
    getStartOfDay(firstNewDate),
  ]);
  const medications = await tx.query<{ id: string }>(
    'SELECT DISTINCT medication_id AS id FROM schedules',
  );
  for (const { id } of medications) {
    await invalidateDoseEvents(tx, id, { from: firstNewDate, to: MAX_DATE });
  }
  await lastRolloverDate.write(tx, today);
}

/** Recomputes the newest invalidated batch that ends on or after `since`. False when none does. */
async function recomputeBatch(tx: SqlExecutor, since: LocalDate, now: ClockReading) {
  const [invalidation] = await tx.query<{ medicationId: string; from: LocalDate; to: LocalDate }>(
    `SELECT medication_id AS medicationId, from_date AS "from", to_date AS "to"
     FROM dose_event_invalidations WHERE to_date >= ? ORDER BY to_date DESC LIMIT 1`,
    [since],
  );
  if (!invalidation) {
    return false;
  }
  const { medicationId } = invalidation;
  const to = getEarlier(invalidation.to, addDays(now.date, STORED_DAYS_AHEAD));
  const range = { from: getLater(invalidation.from, addDays(to, 1 - DAYS_PER_BATCH)), to };

  const revisions = await readMedicationRevisions(tx, medicationId);
  const events = await readMedicationDoseEvents(tx, medicationId, range);
  const openSlots = findOpenSlots(generateRevisionSlots(revisions, range), events, revisions);
  const { upserts, deletedIds } = reconcileDoseEvents(medicationId, openSlots, events, now);
  await deleteDoseEvents(tx, deletedIds);
  await upsertDoseEvents(tx, upserts);

  await tx.execute('DELETE FROM dose_event_invalidations WHERE medication_id = ?', [medicationId]);
  if (range.from > invalidation.from) {
    const remainingRange = { from: invalidation.from, to: addDays(range.from, -1) };
    await invalidateDoseEvents(tx, medicationId, remainingRange);
  }
  return true;
}

/** Moves unconfirmed events between pending and missed as the clock requires. */
async function updateStatuses(tx: SqlExecutor, now: ClockReading): Promise<void> {
  const candidates = await selectDoseEvents(
    tx,
    `FROM (
       SELECT * FROM dose_events WHERE status = 'pending' AND scheduled_at < ?
       UNION ALL
       SELECT * FROM dose_events WHERE status = 'missed' AND scheduled_at >= ?
     ) AS event`,
    [getStartOfDay(addDays(now.date, 1)), getStartOfDay(now.date)],
  );
  const changedEvents = candidates.flatMap(event => {
    const status = getDoseStatus(event, now);
    return status === event.status ? [] : [{ ...event, status }];
  });
  await upsertDoseEvents(tx, changedEvents);
}

/** Brings the events from a month ago through today + 7 in line with the schedules and the clock. */
export async function updateRecentDoseEvents(tx: SqlExecutor, now: ClockReading): Promise<void> {
  await rollOver(tx, now.date);
  const since = addDays(now.date, -RECENT_DAYS);
  let hasMore = true;
  while (hasMore) {
    hasMore = await recomputeBatch(tx, since, now);
  }
  await updateStatuses(tx, now);
}

/**
 * Recomputes all remaining history, one short transaction at a time, so that logging and reminders
 * never wait for it. Stops early once `shouldStop` returns true. Resolves true when there was any.
 */
export async function backfillDoseEvents(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  shouldStop = () => false,
): Promise<boolean> {
  let batchCount = 0;
  const recomputeNextBatch = async (tx: SqlExecutor) => {
    const now = readClock(clock);
    await rollOver(tx, now.date);
    return recomputeBatch(tx, '', now);
  };
  while (!shouldStop() && (await database.transaction(recomputeNextBatch))) {
    batchCount++;
  }
  return batchCount > 0;
}
