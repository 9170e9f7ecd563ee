import { compareStrings } from '../../shared/collections';
import { getLater } from '../../shared/datetime/localDate';
import { addMinutes, getTimePart, joinDateTime } from '../../shared/datetime/localDateTime';
import type { LocalDate, LocalTime } from '../../shared/datetime/types';
import type { ScheduleType } from '../schedules/scheduleSchema';
import type { PhaseDraft, RuleDraft, TimeDraft } from './medicationDraft';
import { getCycleDay, getCycleStart } from './planDates';

/** The types whose doses are counted from the start date. */
const ANCHORED_TYPES: readonly ScheduleType[] = ['interval', 'cycle', 'phased'];

/**
 * The changes for selecting `type`. A newly anchored type counts from `today`, because a plan
 * counted from an old start date could be over already. A date that the user picked is kept.
 */
export function changeScheduleType(
  draft: RuleDraft,
  baseline: RuleDraft,
  type: ScheduleType,
  today: LocalDate,
): Partial<RuleDraft> {
  const isDatePicked = draft.startDate !== baseline.startDate && draft.startDate !== today;
  const isNewAnchor = type !== baseline.type && ANCHORED_TYPES.includes(type);
  const defaultStart = isNewAnchor ? getLater(baseline.startDate, today) : baseline.startDate;
  const phases = draft.phases.map(phase => ({ ...phase, amount: phase.amount || draft.amount }));
  return {
    type,
    ...(type !== draft.type && !isDatePicked && { startDate: defaultStart }),
    ...(type !== draft.type && type === 'phased' && { phases }),
  };
}

/**
 * The changes for editing the lengths of a cycle. A stored cycle is anchored at the start of its
 * current repetition, because a new length counted from the first one would move today's position.
 */
export function changeCycleLengths(
  draft: RuleDraft,
  baseline: RuleDraft,
  lengths: Partial<Pick<RuleDraft, 'activeDays' | 'pauseDays'>>,
  today: LocalDate,
): Partial<RuleDraft> {
  const { type, activeDays, pauseDays, pauseKind, startDate } = baseline;
  if (type !== 'cycle' || draft.startDate !== startDate || !activeDays || !pauseDays) {
    return lengths;
  }
  const day = getCycleDay({ activeDays, pauseDays, pauseKind }, startDate, today);
  return { ...lengths, startDate: day === null ? startDate : getCycleStart(today, day) };
}

export function sortTimes(times: readonly TimeDraft[]): TimeDraft[] {
  return [...times].sort((first, second) => compareStrings(first.time, second.time));
}

/** The picker's initial value for an added time: 12 hours after a single time, otherwise 1. */
export function suggestNextTime(times: readonly TimeDraft[], today: LocalDate): LocalTime {
  const lastTime = times[times.length - 1]?.time ?? '00:00';
  const hourCount = times.length === 1 ? 12 : 1;
  return getTimePart(addMinutes(joinDateTime(today, lastTime), hourCount * 60));
}

/** Adds a phase as long as the last one. Its amount is left for the user to enter. */
export function appendPhase(phases: readonly PhaseDraft[]): PhaseDraft[] {
  const key = Math.max(...phases.map(phase => phase.key)) + 1;
  return [...phases, { key, lengthDays: phases[phases.length - 1]?.lengthDays ?? 1, amount: '' }];
}

export function movePhase(phases: readonly PhaseDraft[], from: number, to: number): PhaseDraft[] {
  const moved = [...phases];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}
