import type { TFunction } from 'i18next';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import type { Formatter } from '../../features/localization/formatter';
import { useFormatter } from '../../features/localization/useFormatter';
import { useMedications } from '../../features/medications/medicationsSlice';
import { findPlanChanges, type PlanChange } from '../../features/schedules/planChange';
import { useToday } from '../../shared/store/clockSlice';
import { Banner } from '../../shared/ui/Banner';
import { Gutter } from '../../shared/ui/Gutter';

function describeChange(change: PlanChange, t: TFunction<'today'>, formatter: Formatter): string {
  switch (change.kind) {
    case 'stageStart': {
      const amount = formatter.formatAmount(change.amount, change.unit);
      const previousAmount = formatter.formatAmount(change.previousAmount, change.unit);
      return amount === previousAmount
        ? t('planNotes.stageStart.sameAmount', { amount })
        : t('planNotes.stageStart.message', { amount, previousAmount });
    }
    case 'pauseStart':
      return t('planNotes.pauseStart.message', { count: change.dayCount });
    default:
      return t(`planNotes.${change.kind}.message`);
  }
}

/** A note for each plan whose stage changes, or that pauses or ends, today. */
export function PlanNotes() {
  const { t } = useTranslation('today');
  const formatter = useFormatter();
  const today = useToday();
  return useMedications().flatMap(({ id, name, revisions }) =>
    findPlanChanges(revisions, today).map(change => (
      <Gutter key={`${id}/${change.kind}`}>
        <Banner
          icon={CalendarClock}
          title={t(`planNotes.${change.kind}.title`, { ...change, name })}
          message={describeChange(change, t, formatter)}
        />
      </Gutter>
    )),
  );
}
