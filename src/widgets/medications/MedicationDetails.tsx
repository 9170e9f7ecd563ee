import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { useMedicationHistory } from '../../features/history/historyQueries';
import { getScheduleState } from '../../features/medications/getScheduleState';
import type { Medication } from '../../features/medications/medicationSchema';
import { useNow } from '../../shared/store/clockSlice';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { ErrorState } from '../../shared/ui/ErrorState';
import { Gutter } from '../../shared/ui/Gutter';
import { ListRow } from '../../shared/ui/ListRow';
import { Section } from '../../shared/ui/Section';
import { SkeletonList } from '../../shared/ui/SkeletonList';
import { LapseBanner } from '../billing/LapseBanner';
import { usePausedMedicationIds } from '../billing/usePausedMedicationIds';
import { SupplyCard } from '../supply/SupplyCard';
import { AdherenceSection } from './AdherenceSection';
import { MedicationHeading } from './MedicationHeading';
import { RecentDosesSection } from './RecentDosesSection';
import { ScheduleCard } from './ScheduleCard';
import type { MedicationAction } from './useMedicationActions';

type MedicationDetailsProps = { medication: Medication; actions: readonly MedicationAction[] };

export function MedicationDetails({ medication, actions }: MedicationDetailsProps) {
  const { t } = useTranslation('medications');
  const navigation = useNavigation();
  const { id, active } = medication;
  const state = getScheduleState(medication, useNow());
  const { data: history, isError, retry } = useMedicationHistory(id);
  const isPaused = usePausedMedicationIds().includes(id);
  const isAsNeeded = state.current.rule.type === 'asNeeded';
  const logDose = () => navigation.navigate('ExtraDoseSheet', { medicationId: id });

  function renderHistory() {
    if (isError) {
      return <ErrorState isCompact onRetry={retry} />;
    }
    if (!history) {
      return <SkeletonList />;
    }
    const { countsByDate, recentEntries } = history;
    return (
      <>
        {Object.keys(countsByDate).length > 0 && <AdherenceSection countsByDate={countsByDate} />}
        <RecentDosesSection medication={medication} entries={recentEntries} />
      </>
    );
  }

  return (
    <>
      <MedicationHeading medication={medication} state={state} />
      {isPaused && <LapseBanner />}
      {active && isAsNeeded && (
        <Gutter>
          <Button label={t('detail.logDose')} icon={Plus} onPress={logDose} />
        </Gutter>
      )}
      <ScheduleCard medication={medication} state={state} history={history} />
      {active && <SupplyCard medicationId={id} />}
      {renderHistory()}
      <Section title={t('detail.actions')}>
        <Card>
          {active && !isAsNeeded && (
            <ListRow icon={Plus} title={t('detail.logExtraDose')} onPress={logDose} />
          )}
          {actions.map(({ label, isDestructive, ...action }) => (
            <ListRow
              key={label}
              {...action}
              title={label}
              tone={isDestructive ? 'error' : undefined}
              hasChevron={false}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}
