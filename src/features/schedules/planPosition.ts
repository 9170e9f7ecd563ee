import { addDays, countDaysBetween, getEarlier } from '../../shared/datetime/localDate';
import type { LocalDate } from '../../shared/datetime/types';
import type { CycleSpec, Phase, ScheduleRule } from './scheduleSchema';

/** `day` counts from 1 within a part of the plan that is `dayCount` days long. */
export type CyclePosition = {
  kind: 'active' | CycleSpec['pauseKind'];
  day: number;
  dayCount: number;
};

export type PhasePosition = {
  kind: 'phase';
  day: number;
  dayCount: number;
  phaseIndex: number;
  phaseCount: number;
  amount: number;
};

export type PlanPosition = CyclePosition | PhasePosition;

/** `dayOffset` is the number of days since the start date. */
export function getCyclePosition(cycle: CycleSpec, dayOffset: number): CyclePosition {
  const position = dayOffset % (cycle.activeDays + cycle.pauseDays);
  return position < cycle.activeDays
    ? { kind: 'active', day: position + 1, dayCount: cycle.activeDays }
    : { kind: cycle.pauseKind, day: position - cycle.activeDays + 1, dayCount: cycle.pauseDays };
}

/** `dayOffset` is the number of days since the start date. Null after the last phase. */
export function getPhasePosition(phases: Phase[], dayOffset: number): PhasePosition | null {
  let phaseStart = 0;
  for (const [phaseIndex, { lengthDays, amount }] of phases.entries()) {
    if (dayOffset < phaseStart + lengthDays) {
      const day = dayOffset - phaseStart + 1;
      const phaseCount = phases.length;
      return { kind: 'phase', day, dayCount: lengthDays, phaseIndex, phaseCount, amount };
    }
    phaseStart += lengthDays;
  }
  return null;
}

/** The last date that `rule` covers, or null when it has no end. */
export function getLastDate(rule: ScheduleRule): LocalDate | null {
  if (rule.type !== 'phased') {
    return rule.endDate ?? null;
  }
  const dayCount = rule.phases.reduce((sum, phase) => sum + phase.lengthDays, 0);
  const lastPhaseDate = addDays(rule.startDate, dayCount - 1);
  return getEarlier(lastPhaseDate, rule.endDate ?? lastPhaseDate);
}

/** Null for other schedule types and for a date outside the plan. */
export function getPlanPosition(rule: ScheduleRule, date: LocalDate): PlanPosition | null {
  if (date < rule.startDate || date > (rule.endDate ?? date)) {
    return null;
  }
  if (rule.type === 'cycle') {
    return getCyclePosition(rule.cycle, countDaysBetween(rule.startDate, date));
  }
  if (rule.type === 'phased') {
    return getPhasePosition(rule.phases, countDaysBetween(rule.startDate, date));
  }
  return null;
}
