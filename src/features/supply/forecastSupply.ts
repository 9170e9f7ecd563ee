import { fromEpochDay, getLater, MAX_DATE, toEpochDay } from '../../shared/datetime/localDate';
import { getDatePart } from '../../shared/datetime/localDateTime';
import type { LocalDate } from '../../shared/datetime/types';
import type { SupplySettings } from '../medications/medicationSchema';
import { generateSlots } from '../schedules/generateSlots';
import { getLastDate } from '../schedules/planPosition';
import { getSlotDateTime, getTimeline, type RevisionTiming } from '../schedules/revisionTimeline';
import type { ScheduleRule } from '../schedules/scheduleSchema';
import { type DoseAmount, getSupplyUse } from './supplyUse';

export type SupplyForecast =
  /** `date` is that of the first dose that the supply does not cover. */
  | { kind: 'runsOut'; date: LocalDate }
  /** The supply covers every dose until the unit changes on `date`. */
  | { kind: 'unitChanges'; date: LocalDate }
  | { kind: 'coversPlan' }
  | { kind: 'noDosesAhead' };

type UpcomingDose = DoseAmount & { date: LocalDate };

type ForecastInput = {
  quantity: number;
  settings: SupplySettings;
  /** The pending doses before `projectFrom`, in order. */
  pendingDoses: readonly UpcomingDose[];
  revisions: readonly RevisionTiming[];
  projectFrom: LocalDate;
};

/** Absorbs the rounding of a fraction such as 2/3 to four decimals, relative to one dose. */
const SHORTFALL_TOLERANCE = 0.01;

const PHASED_WINDOW_DAYS = 32;

/** The number of days after which the doses of `rule` repeat. Null when they do not. */
function getPeriodDays(rule: ScheduleRule): number | null {
  switch (rule.type) {
    case 'daily':
    case 'asNeeded':
      return 1;
    case 'weekdays':
      return 7;
    case 'interval':
      return rule.intervalDays;
    case 'cycle':
      return rule.cycle.activeDays + rule.cycle.pauseDays;
    case 'phased':
      return null;
  }
}

/** Whole periods are subtracted at once, so the cost does not grow with `quantity`. */
export function forecastSupply(input: ForecastInput): SupplyForecast {
  const { settings, pendingDoses, revisions, projectFrom } = input;
  let remaining = input.quantity;

  function consumeDoses(doses: readonly UpcomingDose[]): SupplyForecast | null {
    for (const dose of doses) {
      const use = getSupplyUse(dose, settings);
      if (use === null) {
        return { kind: 'unitChanges', date: dose.date };
      }
      if (remaining < use * (1 - SHORTFALL_TOLERANCE)) {
        return { kind: 'runsOut', date: dose.date };
      }
      remaining -= use;
    }
    return null;
  }

  function consumeSegment({ rule, effectiveFrom }: RevisionTiming, until: string) {
    const periodDays = getPeriodDays(rule);
    const firstDay = toEpochDay(
      [projectFrom, getDatePart(effectiveFrom), rule.startDate].reduce(getLater),
    );
    const lastDay = Math.min(
      toEpochDay(getLastDate(rule) ?? MAX_DATE),
      toEpochDay(getDatePart(until)),
    );
    for (let day = firstDay; day <= lastDay; ) {
      const nextDay = Math.min(day + (periodDays ?? PHASED_WINDOW_DAYS), lastDay + 1);
      const slots = generateSlots(rule, { from: fromEpochDay(day), to: fromEpochDay(nextDay - 1) });
      const quantityBefore = remaining;
      const forecast = consumeDoses(
        slots.filter(
          slot => getSlotDateTime(slot) >= effectiveFrom && getSlotDateTime(slot) < until,
        ),
      );
      if (forecast) {
        return forecast;
      }
      // The first and the last day of a segment can be partial, so neither is extrapolated.
      const periodUse = quantityBefore - remaining;
      const isFullPeriod = periodDays !== null && day > firstDay && nextDay <= lastDay;
      day = nextDay;
      if (isFullPeriod && periodUse > 0 && remaining > 0) {
        const periodCount = Math.floor(
          Math.min(remaining / periodUse, (lastDay - day) / periodDays),
        );
        remaining -= periodCount * periodUse;
        day += periodCount * periodDays;
      }
    }
    return null;
  }

  let forecast = consumeDoses(pendingDoses);
  for (const { revision, until } of getTimeline(revisions)) {
    if (!revision.suspended && revision.rule.type !== 'asNeeded') {
      forecast ??= consumeSegment(revision, until);
    }
  }
  return forecast ?? { kind: remaining < input.quantity ? 'coversPlan' : 'noDosesAhead' };
}
