import { getDatePart, getStartOfDay } from '../../shared/datetime/localDateTime';
import type { LocalDate, LocalDateTime } from '../../shared/datetime/types';
import type { Dose } from '../doses/doseEvent';
import type { Formatter } from '../localization/formatter';
import { i18n } from '../localization/i18n';
import type { Medication } from '../medications/medicationSchema';
import { getLastDate } from '../schedules/planPosition';
import { findNextSlots } from '../schedules/revisionTimeline';
import { isSameRule, previewRevisions } from '../schedules/scheduleEdit';
import type { ScheduleRule } from '../schedules/scheduleSchema';
import { findDosesAround, shouldAskForStart } from './startChoice';

/** Why `rule` has no dose from `today` on. Null when it has one, or needs none. */
export function describeEmptySchedule(rule: ScheduleRule, today: LocalDate): string | null {
  const start = getStartOfDay(today);
  const hasSlot = findNextSlots(previewRevisions([], rule, start), start, 1).length > 0;
  if (hasSlot || rule.type === 'asNeeded') {
    return null;
  }
  const hasEnded = (getLastDate(rule) ?? today) < today;
  return i18n.t(hasEnded ? 'editor:outlook.ended' : 'editor:outlook.noMatchingDay');
}

/** What follows from saving `rule`: usually "Next dose: today at 20:00". */
export function describeOutlook(
  rule: ScheduleRule,
  medication: Medication | undefined,
  events: readonly Dose[],
  now: LocalDateTime,
  formatter: Formatter,
): string {
  if (medication && !medication.active) {
    return i18n.t('editor:outlook.archived');
  }
  if (rule.type === 'asNeeded') {
    return i18n.t('editor:outlook.asNeeded');
  }
  const storedRevisions = medication?.revisions ?? [];
  if (medication && shouldAskForStart({ medication, events, rule, now })) {
    return i18n.t('editor:outlook.startChoice');
  }
  const isUnchanged = medication && isSameRule(medication.schedule.rule, rule);
  const revisions = isUnchanged ? storedRevisions : previewRevisions(storedRevisions, rule, now);
  const today = getDatePart(now);
  const id = medication?.id ?? '';
  const [nextDose] = findDosesAround({ id, revisions }, events, now, today).nextDoses;
  return nextDose
    ? i18n.t('editor:outlook.nextDose', {
        dateTime: formatter.formatRelativeDateTime(nextDose.scheduledAt, today, true),
      })
    : i18n.t('editor:outlook.noFurtherDose');
}
