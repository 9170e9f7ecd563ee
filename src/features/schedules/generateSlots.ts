import {
  countDaysBetween,
  getEarlier,
  getLater,
  getWeekday,
  listDates,
} from '../../shared/datetime/localDate';
import type { DateRange, LocalDate, LocalTime } from '../../shared/datetime/types';
import { getCyclePosition, getPhasePosition } from './planPosition';
import type { ScheduleRule } from './scheduleSchema';

/** A dose that a schedule calls for. */
export type Slot = {
  date: LocalDate;
  time: LocalTime;
  amount: number;
  unit: string;
  placebo: boolean;
};

type DayPlan = Pick<Slot, 'amount' | 'placebo'>;

/** Null on a day without doses. `dayOffset` is the number of days since the start date. */
function getDayPlan(rule: ScheduleRule, dayOffset: number, weekday: number): DayPlan | null {
  const regularDay = { amount: rule.amount, placebo: false };
  switch (rule.type) {
    case 'daily':
      return regularDay;
    case 'weekdays':
      return rule.weekdays.includes(weekday) ? regularDay : null;
    case 'interval':
      return dayOffset % rule.intervalDays === 0 ? regularDay : null;
    case 'cycle': {
      const { kind } = getCyclePosition(rule.cycle, dayOffset);
      return kind === 'pause' ? null : { amount: rule.amount, placebo: kind === 'placebo' };
    }
    case 'phased': {
      const position = getPhasePosition(rule.phases, dayOffset);
      return position && { amount: position.amount, placebo: false };
    }
    case 'asNeeded':
      return null;
  }
}

export function getTimeAmounts(rule: ScheduleRule): Record<LocalTime, number> | undefined {
  return 'timeAmounts' in rule ? rule.timeAmounts : undefined;
}

/** The slots of one rule in `range`, sorted by date and time. */
export function generateSlots(rule: ScheduleRule, range: DateRange): Slot[] {
  const from = getLater(range.from, rule.startDate);
  const to = getEarlier(range.to, rule.endDate ?? range.to);
  const firstOffset = countDaysBetween(rule.startDate, from);
  const firstWeekday = getWeekday(from);
  const times = [...rule.times].sort();
  const timeAmounts = getTimeAmounts(rule);

  const slots: Slot[] = [];
  listDates({ from, to }).forEach((date, index) => {
    const plan = getDayPlan(rule, firstOffset + index, (firstWeekday + index) % 7);
    if (plan) {
      for (const time of times) {
        const amount = timeAmounts?.[time] ?? plan.amount;
        slots.push({ date, time, amount, unit: rule.unit, placebo: plan.placebo });
      }
    }
  });
  return slots;
}
