import { groupBy } from '../../shared/collections';
import type { ClockReading } from '../../shared/datetime/clockReading';
import type { LocalDateTime } from '../../shared/datetime/types';
import type { Dose } from './doseEvent';
import { canQuickLog, getDoseStatus } from './doseStatus';

export type DoseGroup<Item extends Dose> = {
  scheduledAt: LocalDateTime;
  doses: Item[];
  /**
   * True for several doses whose time allows one-tap logging. It ignores their statuses, so that
   * logging one never adds or removes a row.
   */
  hasGroupAction: boolean;
};

/** Groups `doses` by their scheduled time, keeping their order. */
export function groupDosesByTime<Item extends Dose>(
  doses: readonly Item[],
  now: ClockReading,
): DoseGroup<Item>[] {
  return [...groupBy(doses, dose => dose.scheduledAt)].map(([scheduledAt, group]) => {
    const status = getDoseStatus({ scheduledAt, recordedStatus: null }, now);
    const hasGroupAction =
      group.length > 1 && group.every(dose => canQuickLog({ ...dose, status }, now));
    return { scheduledAt, doses: group, hasGroupAction };
  });
}
