import type { ClockReading } from '../../shared/datetime/clockReading';
import { addDays, getLater } from '../../shared/datetime/localDate';
import { resolveInstant } from '../../shared/datetime/resolveInstant';
import type { LocalDate } from '../../shared/datetime/types';
import type { NotificationContent, Trigger } from '../../shared/services/Notifier';
import { buildSupplyNotice } from './buildNotices';
import type { PlanInput } from './PlanInput';
import type { SupplyNoticeRecord } from './reminderLedger';

const NOTICE_TIME = '10:00';

/** The nearest notices take this much of the budget at most. The others wait for a refresh. */
const MAX_TRIGGER_COUNT = 3;

export type SupplyPlan = {
  triggers: Trigger[];
  /** The current text of every notice, delivered or not. */
  notices: NotificationContent[];
  records: SupplyNoticeRecord[];
};

/** The notice time on `warningDate`, or the next one when that has passed. */
function getFireAt(warningDate: LocalDate, now: ClockReading): number {
  const date = getLater(warningDate, now.date);
  const fireAt = resolveInstant({ date, time: NOTICE_TIME }, now.timeZone);
  return fireAt > now.instant
    ? fireAt
    : resolveInstant({ date: addDays(date, 1), time: NOTICE_TIME }, now.timeZone);
}

function findDeliveredRecords({ ledger, pending, displayed, now }: PlanInput) {
  return ledger.supplyNotices
    .filter(
      ({ id, fireAt, isDelivered }) =>
        isDelivered ||
        displayed.some(notification => notification.id === id) ||
        (fireAt <= now.instant && !pending.some(trigger => trigger.id === id)),
    )
    .map(record => ({ ...record, isDelivered: true }));
}

/** Plans one notice for each count or refill. */
export function planSupplyTriggers(input: PlanInput): SupplyPlan {
  const { medications, pending, now, areAlarmsIntact, formatter } = input;
  const deliveredRecords = findDeliveredRecords(input);

  const candidates = input.supplyNotices.flatMap(notice => {
    const medication = medications.find(({ id }) => id === notice.medicationId);
    if (!medication) {
      return [];
    }
    const content = buildSupplyNotice(notice, medication, formatter);
    const overdue = pending.find(({ id, fireAt }) => id === content.id && fireAt <= now.instant);
    // A run-out date that has moved is no reason to postpone it. A name that became private is.
    const trigger: Trigger =
      areAlarmsIntact && overdue?.title === content.title
        ? overdue
        : { ...content, fireAt: getFireAt(notice.warningDate, now), followUpEventIds: [] };
    return [{ content, trigger, medicationId: medication.id }];
  });
  const planned = candidates
    .filter(({ content }) => !deliveredRecords.some(({ id }) => id === content.id))
    .sort((first, second) => first.trigger.fireAt - second.trigger.fireAt)
    .slice(0, MAX_TRIGGER_COUNT);

  return {
    triggers: planned.map(({ trigger }) => trigger),
    notices: candidates.map(({ content }) => content),
    records: [
      // A delivered record is kept until a newer count of its medication has a notice.
      ...deliveredRecords.filter(record =>
        planned.every(({ medicationId }) => medicationId !== record.medicationId),
      ),
      ...planned.map(({ trigger: { id, fireAt }, medicationId }) => ({
        id,
        medicationId,
        fireAt,
        isDelivered: false,
      })),
    ],
  };
}
