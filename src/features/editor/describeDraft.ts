import type { LocalDate } from '../../shared/datetime/types';
import type { Formatter } from '../localization/formatter';
import { i18n } from '../localization/i18n';
import { describeDays } from '../schedules/describeSchedule';
import type { ScheduleRule } from '../schedules/scheduleSchema';
import { readAmountText } from './draftSchema';
import type { RuleDraft } from './medicationDraft';

/** "Every day, from today" or "Tue, Sat, since Mon 1 Mar, until Fri 30 Jul". */
export function describeDaysAndDates(rule: ScheduleRule, today: LocalDate, formatter: Formatter) {
  const days = describeDays(rule, formatter);
  if (rule.type === 'asNeeded') {
    return days;
  }
  const formatDate = (date: LocalDate) => formatter.formatRelativeDate(date, today, true);
  const schedule = i18n.t(`editor:schedule.${rule.startDate < today ? 'since' : 'from'}`, {
    schedule: days,
    date: formatDate(rule.startDate),
  });
  return rule.endDate
    ? i18n.t('schedules:until', { schedule, date: formatDate(rule.endDate) })
    : schedule;
}

/** "20 mg for 7 days, then 10 mg for 7 days". Undefined while a phase is incomplete. */
export function describePhases({ phases, unit }: RuleDraft, formatter: Formatter) {
  const descriptions = phases.flatMap(({ amount: text, lengthDays }) => {
    const amount = readAmountText(text, formatter);
    return amount === null || lengthDays === null
      ? []
      : i18n.t('editor:phases.stageSummary', {
          amount: formatter.formatAmount(amount, unit),
          length: i18n.t('editor:phases.length', { count: lengthDays }),
        });
  });
  return descriptions.length === phases.length
    ? descriptions.join(i18n.t('editor:phases.then'))
    : undefined;
}
