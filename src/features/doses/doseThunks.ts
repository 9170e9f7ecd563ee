import type { ClockReading } from '../../shared/datetime/clockReading';
import type { LocalDateTime } from '../../shared/datetime/types';
import { type AppThunk, commitChange } from '../../shared/store/thunk';
import { type DoseEvent, isConfirmed } from './doseEvent';
import { readDoseEventsByIds, upsertDoseEvents } from './doseEventRepository';
import { getUndoneStatus } from './doseStatus';
import { recordDoseStatus, type StatusChange } from './recordDoseStatus';
import { assertNotInFuture } from './takenTime';
import { updateRecentDoseEvents } from './updateDoseEvents';

// Each thunk is idempotent and resolves the ids of the events that it changed.

function changeDoses(
  eventIds: readonly string[],
  getChange: (event: DoseEvent, now: ClockReading) => StatusChange | null,
): AppThunk<string[]> {
  return commitChange((tx, now) =>
    recordDoseStatus(tx, now, eventIds, event => getChange(event, now)),
  );
}

/** Logs unconfirmed doses as taken or skipped now. A confirmed dose keeps its status and time. */
export function confirmDoses(eventIds: readonly string[], status: 'taken' | 'skipped') {
  return changeDoses(eventIds, (event, now) =>
    isConfirmed(event) ? null : { status, actionAt: now.dateTime },
  );
}

/** Logs a dose as taken, also a skipped one. A taken dose keeps its time. */
export function takeDose(eventId: string, takenAt?: LocalDateTime) {
  return changeDoses([eventId], (event, now) => {
    const actionAt = takenAt ?? now.dateTime;
    assertNotInFuture(actionAt, now);
    return event.status === 'taken' ? null : { status: 'taken', actionAt };
  });
}

/** Logs a dose as skipped, also a taken one. */
export function skipDose(eventId: string) {
  return changeDoses([eventId], (event, now) =>
    event.status === 'skipped' ? null : { status: 'skipped', actionAt: now.dateTime },
  );
}

export function correctTakenTime(eventId: string, takenAt: LocalDateTime) {
  return changeDoses([eventId], (event, now) => {
    assertNotInFuture(takenAt, now);
    const isChanged = event.status === 'taken' && event.actionAt !== takenAt;
    return isChanged ? { status: 'taken', actionAt: takenAt } : null;
  });
}

export function undoDoses(eventIds: readonly string[]) {
  return changeDoses(eventIds, (event, now) =>
    isConfirmed(event) ? { status: getUndoneStatus(event.scheduledAt, now), actionAt: null } : null,
  );
}

/** "Skip all". It loses to a Taken that another device has not synced yet. */
export function skipMissedDoses(eventIds: readonly string[]) {
  return changeDoses(eventIds, (event, now) =>
    event.status === 'missed' ? { status: 'skipped', actionAt: now.dateTime, changedAt: 0 } : null,
  );
}

/** Reverts `skipMissedDoses`, with the same precedence. */
export function undoSkipMissedDoses(eventIds: readonly string[]) {
  return changeDoses(eventIds, event =>
    event.status === 'skipped' ? { status: 'missed', actionAt: null, changedAt: 0 } : null,
  );
}

/** Sets or, with null, clears an extra reminder for unconfirmed doses. The slots do not move. */
export function snoozeDoses(
  eventIds: readonly string[],
  snoozedUntil: number | null,
): AppThunk<string[]> {
  return commitChange(async (tx, now) => {
    await updateRecentDoseEvents(tx, now);
    const events = (await readDoseEventsByIds(tx, eventIds)).filter(event => !isConfirmed(event));
    await upsertDoseEvents(
      tx,
      events.map(event => ({ ...event, snoozedUntil })),
    );
    return events.map(event => event.id);
  });
}
