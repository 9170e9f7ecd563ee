import { addDays } from '../../shared/datetime/localDate';
import { getRangeBounds, getStartOfDay } from '../../shared/datetime/localDateTime';
import type { LocalDate } from '../../shared/datetime/types';
import { getLastDate, getPlanPosition } from './planPosition';
import { findGoverningRevision, findNextSlots, type RevisionTiming } from './revisionTimeline';

export type PlanChange =
  | {
      kind: 'stageStart';
      stage: number;
      stageCount: number;
      amount: number;
      previousAmount: number;
      unit: string;
    }
  | { kind: 'pauseStart'; dayCount: number }
  | { kind: 'lastDay' | 'ended' };

/** What changes in one medication's plan on `date`. A one-day last stage has two changes. */
export function findPlanChanges(
  revisions: readonly RevisionTiming[],
  date: LocalDate,
): PlanChange[] {
  const [, endOfDay] = getRangeBounds({ from: date, to: date });
  const revision = findGoverningRevision(revisions, endOfDay);
  if (!revision || revision.suspended || revision.rule.type === 'asNeeded') {
    return [];
  }
  const { rule } = revision;
  const yesterday = addDays(date, -1);
  const position = getPlanPosition(rule, date);
  const previousPosition = getPlanPosition(rule, yesterday);

  const changes: PlanChange[] = [];
  if (position?.day === 1 && position.kind === 'phase' && previousPosition?.kind === 'phase') {
    changes.push({
      kind: 'stageStart',
      stage: position.phaseIndex + 1,
      stageCount: position.phaseCount,
      amount: position.amount,
      previousAmount: previousPosition.amount,
      unit: rule.unit,
    });
  }
  if (position?.day === 1 && position.kind === 'pause') {
    changes.push({ kind: 'pauseStart', dayCount: position.dayCount });
  }
  const lastDate = getLastDate(rule);
  // A later revision can continue the medication after this rule's last date.
  const isFinal =
    (lastDate === date || lastDate === yesterday) &&
    findNextSlots(revisions, getStartOfDay(addDays(lastDate, 1)), 1).length === 0;
  if (isFinal) {
    changes.push({ kind: lastDate === date ? 'lastDay' : 'ended' });
  }
  return changes;
}
