import { useTranslation } from 'react-i18next';

import type { MedicationHistory } from '../../features/history/historyQueries';
import { useFormatter } from '../../features/localization/useFormatter';
import type { ScheduleState } from '../../features/medications/getScheduleState';
import type { Medication } from '../../features/medications/medicationSchema';
import {
  describeAmount,
  describePlanPosition,
  describeRepeat,
  describeSchedule,
} from '../../features/schedules/describeSchedule';
import type { PlanPosition } from '../../features/schedules/planPosition';
import type { ScheduleRevision } from '../../features/schedules/scheduleSchema';
import { getDatePart } from '../../shared/datetime/localDateTime';
import { useToday } from '../../shared/store/clockSlice';
import { Card } from '../../shared/ui/Card';
import { LabelValueRow } from '../../shared/ui/LabelValueRow';
import { UNKNOWN_FIGURE } from '../history/unknownFigure';

type ScheduleCardProps = {
  medication: Medication;
  state: ScheduleState;
  history: MedicationHistory | undefined;
};

export function ScheduleCard({ medication, state, history }: ScheduleCardProps) {
  const { t } = useTranslation('medications');
  const formatter = useFormatter();
  const today = useToday();
  const { current, upcoming, position } = state;
  const { nextDose, lastTakenAt } = history ?? {};
  const hasReminders = medication.active && current.rule.type !== 'asNeeded';

  function describePosition(plan: PlanPosition): string {
    const stage = describePlanPosition(plan);
    const { day, dayCount } = plan;
    return plan.kind === 'phase' ? t('detail.planStage', { stage, day, dayCount }) : stage;
  }

  function renderChange({ id, rule, effectiveFrom }: ScheduleRevision) {
    const date = getDatePart(effectiveFrom);
    return (
      <LabelValueRow
        key={id}
        label={t('detail.scheduleFrom', { date: formatter.formatRelativeDate(date, today, true) })}
        value={t('summary', {
          amount: describeAmount(rule, date, formatter),
          schedule: describeSchedule(rule, today, formatter),
        })}
      />
    );
  }

  return (
    <Card>
      <LabelValueRow
        label={t('detail.schedule')}
        value={describeSchedule(current.rule, today, formatter)}
      />
      {upcoming.map(renderChange)}
      {position && <LabelValueRow label={t('pills.plan')} value={describePosition(position)} />}
      {(hasReminders || nextDose) && (
        <LabelValueRow
          label={t('detail.nextDose')}
          value={
            nextDose
              ? t('detail.nextDoseValue', {
                  time: formatter.formatRelativeDateTime(nextDose.scheduledAt, today),
                  amount: formatter.formatAmount(nextDose.amount, nextDose.unit),
                  context: nextDose.placebo ? 'placebo' : undefined,
                })
              : undefined
          }
          placeholder={history ? t('detail.noNextDose') : UNKNOWN_FIGURE}
        />
      )}
      <LabelValueRow
        label={t('pills.lastTaken')}
        value={lastTakenAt ? formatter.formatRelativeDateTime(lastTakenAt, today) : undefined}
        placeholder={history ? t('pills.neverTaken') : UNKNOWN_FIGURE}
      />
      {hasReminders && current.repeatMinutes !== null && (
        <LabelValueRow label={t('detail.repeat')} value={describeRepeat(current)} />
      )}
      {medication.notes !== '' && (
        <LabelValueRow label={t('detail.notes')} value={medication.notes} />
      )}
    </Card>
  );
}
