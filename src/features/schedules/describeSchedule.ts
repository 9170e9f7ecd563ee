import { getDatePart } from '../../shared/datetime/localDateTime';
import type { LocalDate, LocalDateTime } from '../../shared/datetime/types';
import type { Formatter } from '../localization/formatter';
import { i18n } from '../localization/i18n';
import { getTimeAmounts } from './generateSlots';
import { getLastDate, getPlanPosition, type PlanPosition } from './planPosition';
import { findGoverningRevision, type RevisionTiming } from './revisionTimeline';
import type { Schedule, ScheduleRule } from './scheduleSchema';

/** "Every day", "Tue, Sat", "21 days on, 7 off". */
export function describeDays(rule: ScheduleRule, formatter: Formatter): string {
  switch (rule.type) {
    case 'daily':
    case 'asNeeded':
      return i18n.t(`schedules:${rule.type}`);
    case 'weekdays':
      return rule.weekdays.length === 7
        ? i18n.t('schedules:daily')
        : formatter.weekdays
            .filter(weekday => rule.weekdays.includes(weekday))
            .map(weekday => formatter.formatWeekday(weekday, 'shortWeekday'))
            .join(i18n.t('format:listSeparator'));
    case 'interval':
      return i18n.t('schedules:interval', { count: rule.intervalDays });
    case 'cycle': {
      const { activeDays, pauseDays, pauseKind } = rule.cycle;
      return i18n.t(`schedules:cycle.${pauseKind}`, { count: activeDays, pauseDays });
    }
    case 'phased':
      return i18n.t('schedules:phased', { count: rule.phases.length });
  }
}

/** "Every day at 08:00" or "Every day, 2 times". */
export function summarizeSchedule(rule: ScheduleRule, formatter: Formatter): string {
  const days = describeDays(rule, formatter);
  const [firstTime] = rule.times;
  if (!firstTime) {
    return days;
  }
  return rule.times.length === 1
    ? i18n.t('schedules:atTimes', { days, times: formatter.formatTime(firstTime) })
    : i18n.t('schedules:timeCount', { days, count: rule.times.length });
}

/** "Every day at 08:00 and 20:00, from tomorrow, until Tue 19 Jan". */
export function describeSchedule(rule: ScheduleRule, today: LocalDate, formatter: Formatter) {
  const days = describeDays(rule, formatter);
  if (rule.type === 'asNeeded') {
    return days;
  }
  const timeAmounts = getTimeAmounts(rule);
  const times = rule.times.map(time =>
    timeAmounts
      ? i18n.t('schedules:timeWithAmount', {
          time: formatter.formatTime(time),
          amount: formatter.formatAmount(timeAmounts[time] ?? rule.amount, rule.unit),
        })
      : formatter.formatTime(time),
  );
  let schedule: string = i18n.t('schedules:atTimes', { days, times: formatter.formatList(times) });
  if (rule.startDate > today) {
    const date = formatter.formatRelativeDate(rule.startDate, today, true);
    schedule = i18n.t('schedules:from', { schedule, date });
  }
  const lastDate = getLastDate(rule);
  if (lastDate) {
    const date = formatter.formatRelativeDate(lastDate, today, true);
    schedule = i18n.t('schedules:until', { schedule, date });
  }
  return schedule;
}

/** The amount per dose on `date`: "500 mg", or "1–2 tablets" when it varies. */
export function describeAmount(rule: ScheduleRule, date: LocalDate, formatter: Formatter): string {
  const position = getPlanPosition(rule, date);
  if (position?.kind === 'phase') {
    return formatter.formatAmount(position.amount, rule.unit);
  }
  const timeAmounts = getTimeAmounts(rule);
  let amounts = timeAmounts
    ? rule.times.map(time => timeAmounts[time] ?? rule.amount)
    : [rule.amount];
  if (rule.type === 'phased') {
    amounts = rule.phases.map(phase => phase.amount);
  }
  const min = Math.min(...amounts);
  const max = formatter.formatAmount(Math.max(...amounts), rule.unit);
  return amounts.every(amount => amount === min)
    ? max
    : i18n.t('schedules:amountRange', { min: formatter.formatDecimal(min), max });
}

export function describeRepeat({ repeatMinutes, repeatMax }: Omit<Schedule, 'rule'>): string {
  return repeatMinutes === null || repeatMax === 0
    ? i18n.t('schedules:repeatOff')
    : i18n.t('schedules:repeat', { count: repeatMax, minutes: repeatMinutes });
}

/** "Day 9 of 21", "Placebo day 2 of 7" or "Stage 2 of 3". */
export function describePlanPosition(position: PlanPosition): string {
  return position.kind === 'phase'
    ? i18n.t('schedules:position.phase', {
        stage: position.phaseIndex + 1,
        stageCount: position.phaseCount,
      })
    : i18n.t(`schedules:position.${position.kind}`, position);
}

/** The plan position of the dose at `scheduledAt`, or null outside a cycle or phased plan. */
export function describeDosePosition(
  revisions: readonly RevisionTiming[],
  scheduledAt: LocalDateTime,
): string | null {
  const revision = findGoverningRevision(revisions, scheduledAt);
  const position = revision && getPlanPosition(revision.rule, getDatePart(scheduledAt));
  return position ? describePlanPosition(position) : null;
}
