import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useLastTakenAt } from '../../features/doses/doseQueries';
import {
  type DoseCounts,
  getAdherence,
  getScheduledCount,
} from '../../features/history/doseCounts';
import { OVERVIEW_DAYS } from '../../features/history/historyRanges';
import { useFormatter } from '../../features/localization/useFormatter';
import type { ScheduleState } from '../../features/medications/getScheduleState';
import { describePlanPosition } from '../../features/schedules/describeSchedule';
import type { PlanPosition } from '../../features/schedules/planPosition';
import { useSupplyStatus } from '../../features/supply/useSupplyStatus';
import { useToday } from '../../shared/store/clockSlice';
import { skipToken } from '../../shared/store/defineQuery';
import type { ProgressPill } from '../../shared/ui/ProgressPill';
import { UNKNOWN_FIGURE } from '../history/unknownFigure';

type Pill = ComponentProps<typeof ProgressPill>;

/** Each is undefined until it is read. */
export type PillCounts = { todayCounts?: DoseCounts; recentCounts?: DoseCounts };

const UNKNOWN_PILL = { value: UNKNOWN_FIGURE, progress: 0 };

/** Up to two figures: today, then the first of supply warning, plan, supply, adherence. */
export function useMedicationPills(
  { current, position, milestone }: ScheduleState,
  { todayCounts, recentCounts }: PillCounts,
): Pill[] {
  const { t } = useTranslation('medications');
  const formatter = useFormatter();
  const today = useToday();
  const isAsNeeded = current.rule.type === 'asNeeded';
  const lastTakenAt = useLastTakenAt(isAsNeeded ? current.medicationId : skipToken).data;
  const supply = useSupplyStatus(current.medicationId);
  const supplyPill: Pill | null = supply && {
    label: t(supply.isLow ? 'pills.lowSupply' : 'pills.supply'),
    value: supply.text,
    progress: supply.fillFraction,
    tone: supply.hasWarning ? 'warning' : 'accent',
  };

  function getTodayFigure(counts: DoseCounts) {
    const total = getScheduledCount(counts);
    const { taken } = counts;
    return total === 0
      ? { value: t('pills.noDoseToday'), progress: 0 }
      : { value: t('pills.todayValue', { taken, total }), progress: taken / total };
  }

  function getAdherenceFigure(counts: DoseCounts) {
    const adherence = getAdherence(counts);
    return adherence === null
      ? { value: t('pills.nothingDue'), progress: 0 }
      : { value: formatter.formatPercent(adherence), progress: adherence };
  }

  function getLastTakenPill(): Pill {
    const value = lastTakenAt
      ? formatter.formatRelativeDateTime(lastTakenAt, today)
      : t('pills.neverTaken');
    const figure = lastTakenAt === undefined ? UNKNOWN_PILL : { value, progress: 0 };
    return { label: t('pills.lastTaken'), ...figure };
  }

  function getPlanPill(plan: PlanPosition): Pill {
    const { day, dayCount } = plan;
    return {
      label: plan.kind === 'phase' ? describePlanPosition(plan) : t(`pills.cycle.${plan.kind}`),
      value: t('pills.planDay', { day, dayCount }),
      progress: day / dayCount,
    };
  }

  if (milestone?.kind === 'archived') {
    return [];
  }
  if (isAsNeeded) {
    return supplyPill ? [getLastTakenPill(), supplyPill] : [getLastTakenPill()];
  }
  const todayPill = {
    label: t('pills.today'),
    ...(todayCounts ? getTodayFigure(todayCounts) : UNKNOWN_PILL),
  };
  const adherencePill = {
    label: t('pills.recent', { dayCount: OVERVIEW_DAYS }),
    ...(recentCounts ? getAdherenceFigure(recentCounts) : UNKNOWN_PILL),
  };
  const planPill = position && !supply?.hasWarning ? getPlanPill(position) : null;
  return [todayPill, planPill ?? supplyPill ?? adherencePill];
}
