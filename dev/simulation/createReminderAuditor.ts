import { getDoseEventId, isConfirmed } from '../../src/features/doses/doseEvent';
import { readDoseEvents, selectDoseEvents } from '../../src/features/doses/doseEventRepository';
import { projectDoses } from '../../src/features/doses/projectDoses';
import { readMedications } from '../../src/features/medications/medicationRepository';
import { addDays } from '../../src/shared/datetime/localDate';
import { getDatePart } from '../../src/shared/datetime/localDateTime';
import { resolveDateTime, toLocalDateTime } from '../../src/shared/datetime/resolveInstant';
import type { FakeServices } from '../fakes/createFakeServices';

const OS_TRIGGER_LIMIT = 64;
const MARGIN_DAYS = 3;

/**
 * Checks the notifications that the fake OS delivers against the schedules and the dose log. It
 * uses no part of the reminder planner.
 */
export function createReminderAuditor({ notifier, database, clock }: FakeServices) {
  const violations: string[] = [];
  const counts = { dueDoses: 0, deliveries: 0, excusedDoses: 0, zoneNotices: 0, lateNotices: 0 };
  const followUpIdsByTrigger = new Map<string, string[]>();
  const deliveredIds = new Set<string>();
  const announcedIds = new Set<string>();
  const dueTimes = new Map<string, number>();
  let topUpDeliveredAt = Infinity;

  const report = (message: string) => violations.push(`${clock.getLocalTime()}: ${message}`);

  // The fake drops surplus triggers silently, as iOS does, so the limit is checked on the way in.
  const { schedule } = notifier;
  notifier.schedule = trigger => {
    if (notifier.listTriggers().filter(({ id }) => id !== trigger.id).length >= OS_TRIGGER_LIMIT) {
      report(`trigger ${trigger.id} exceeds the OS limit`);
    }
    followUpIdsByTrigger.set(trigger.id, trigger.followUpEventIds);
    return schedule(trigger);
  };

  /** The unconfirmed doses of active medications around two instants, by event id. */
  async function readOpenDoses(from: number, to: number): Promise<Map<string, string>> {
    const getDate = (instant: number) => getDatePart(toLocalDateTime(instant, clock.getTimeZone()));
    const range = {
      from: addDays(getDate(from), -MARGIN_DAYS),
      to: addDays(getDate(to), MARGIN_DAYS),
    };
    const medications = (await readMedications(database)).filter(({ active }) => active);
    const doses = projectDoses(medications, range, await readDoseEvents(database, range));
    // A notification that has been displayed for days can still be snoozed.
    const snoozedEvents = await selectDoseEvents(
      database,
      'FROM visible_dose_events AS event WHERE snoozed_until > ?',
      [from],
    );
    return new Map(
      [...doses, ...snoozedEvents]
        .filter(
          dose => !isConfirmed(dose) && medications.some(({ id }) => id === dose.medicationId),
        )
        .map(dose => [getDoseEventId(dose), dose.scheduledAt]),
    );
  }

  function auditNewDeliveries(openDoses: Map<string, string>): void {
    for (const { id, eventIds, deliveredAt } of notifier.getDeliveries().slice(counts.deliveries)) {
      counts.deliveries++;
      counts.zoneNotices += Number(id.startsWith('zone-'));
      counts.lateNotices += Number(id.startsWith('late-'));
      if (id.startsWith('topUp-')) {
        topUpDeliveredAt = Math.min(topUpDeliveredAt, deliveredAt);
      }
      if (deliveredIds.has(id)) {
        report(`notification ${id} was delivered twice`);
      }
      deliveredIds.add(id);
      for (const eventId of eventIds) {
        if (!openDoses.has(eventId)) {
          report(`notification ${id} names confirmed, archived or deleted dose ${eventId}`);
        }
        // A late notification can stand for follow-ups, and always reads as a check.
        const isCheck = id.startsWith('late-') || followUpIdsByTrigger.get(id)?.includes(eventId);
        if (!isCheck && announcedIds.has(eventId)) {
          report(`notification ${id} repeats the first reminder of ${openDoses.get(eventId)}`);
        }
        announcedIds.add(eventId);
      }
    }
  }

  /** Audits `change`, which moves the clock to `endAt` or changes the zone, and logs no dose. */
  async function auditChange(endAt: number, change: () => Promise<void>): Promise<void> {
    const startAt = clock.getNow();
    const startZone = clock.getTimeZone();
    const openDoses = await readOpenDoses(startAt, endAt);
    await change();
    auditNewDeliveries(openDoses);
    for (const [eventId, scheduledAt] of openDoses) {
      const dueAt = resolveDateTime(scheduledAt, clock.getTimeZone());
      if (resolveDateTime(scheduledAt, startZone) > startAt && dueAt <= endAt) {
        dueTimes.set(eventId, dueAt);
      }
    }
  }

  /** Call it after the app has run: every dose that came due must have been announced by then. */
  function auditDueDoses(): void {
    for (const [eventId, dueAt] of dueTimes) {
      counts.dueDoses++;
      if (!announcedIds.has(eventId)) {
        counts.excusedDoses++;
        if (dueAt < topUpDeliveredAt) {
          report(`dose at ${toLocalDateTime(dueAt, clock.getTimeZone())} got no reminder`);
        }
      }
    }
    dueTimes.clear();
    topUpDeliveredAt = Infinity;
  }

  /** An undone dose can be announced anew. */
  function recordUndo(eventId: string): void {
    announcedIds.delete(eventId);
  }

  return { violations, counts, recordUndo, auditChange, auditDueDoses };
}
