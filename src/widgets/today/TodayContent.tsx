import { useTranslation } from 'react-i18next';

import type { DoseEvent } from '../../features/doses/doseEvent';
import type { TodayDoses } from '../../features/doses/doseQueries';
import { findDosesBeforeCreation } from '../../features/doses/earlierDoseQuestions';
import type { TodaySummary } from '../../features/doses/todaySummary';
import { useMedications } from '../../features/medications/medicationsSlice';
import { getRuleAt } from '../../features/schedules/getRuleAt';
import { useNow } from '../../shared/store/clockSlice';
import { Card } from '../../shared/ui/Card';
import { Section } from '../../shared/ui/Section';
import { ExtraDoseRow } from '../doses/ExtraDoseRow';
import { AsNeededRow } from './AsNeededRow';
import { DoseQuestions } from './DoseQuestions';
import { DoseSection } from './DoseSection';
import { MissedReviewLink } from './MissedReviewLink';
import { MissedSection } from './MissedSection';
import { NothingDueState } from './NothingDueState';
import { ScheduleSection } from './ScheduleSection';
import { TodayActions } from './TodayActions';
import { TodayEmptyState } from './TodayEmptyState';

type TodayContentProps = { data: TodayDoses; summary: TodaySummary<DoseEvent> };

export function TodayContent({ data, summary }: TodayContentProps) {
  const { extraDoses, dismissedEventIds } = data;
  const { missed, lastNight, schedule, afterMidnight } = summary;
  const { t } = useTranslation('today');
  const now = useNow();
  const medications = useMedications();
  const activeMedications = medications.filter(medication => medication.active);
  const asNeededMedications = activeMedications.filter(
    medication => getRuleAt(medication, now.dateTime).type === 'asNeeded',
  );
  const questionDoses = findDosesBeforeCreation(
    [...missed, ...schedule].filter(dose => !dismissedEventIds.includes(dose.id)),
    medications,
    now.timeZone,
  );
  const hasRows = [
    missed,
    lastNight,
    schedule,
    afterMidnight,
    asNeededMedications,
    extraDoses,
  ].some(list => list.length > 0);
  const isEmpty = !hasRows && activeMedications.length === 0;

  return (
    <>
      <DoseQuestions doses={questionDoses} />
      {missed.length > 0 && <MissedSection doses={missed} />}
      {lastNight.length > 0 && <DoseSection title={t('sections.lastNight')} doses={lastNight} />}
      {schedule.length > 0 && <ScheduleSection doses={schedule} />}
      {afterMidnight.length > 0 && (
        <DoseSection title={t('sections.afterMidnight')} doses={afterMidnight} />
      )}
      {asNeededMedications.length > 0 && (
        <Section title={t('sections.asNeeded')}>
          <Card>
            {asNeededMedications.map(medication => (
              <AsNeededRow key={medication.id} medication={medication} />
            ))}
          </Card>
        </Section>
      )}
      {extraDoses.length > 0 && (
        <Section title={t(schedule.length > 0 ? 'sections.extra' : 'sections.onlyExtra')}>
          <Card>
            {extraDoses.map(dose => (
              <ExtraDoseRow key={dose.id} dose={dose} />
            ))}
          </Card>
        </Section>
      )}
      {isEmpty && <TodayEmptyState hasArchivedMedications={medications.length > 0} />}
      {!isEmpty && !hasRows && <NothingDueState medications={activeMedications} />}
      {missed.length === 0 && <MissedReviewLink />}
      {!isEmpty && <TodayActions hasAddButton={schedule.length === 0} />}
    </>
  );
}
