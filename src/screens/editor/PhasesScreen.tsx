import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { appendPhase } from '../../features/editor/draftEdits';
import { listPeriods } from '../../features/editor/planDates';
import { useFormatter } from '../../features/localization/useFormatter';
import { SCHEDULE_LIMITS } from '../../features/schedules/scheduleSchema';
import { useToday } from '../../shared/store/clockSlice';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { Gutter } from '../../shared/ui/Gutter';
import { SplitRow } from '../../shared/ui/SplitRow';
import { useEditor } from '../../widgets/editor/EditorContext';
import { PhaseCard } from '../../widgets/editor/PhaseCard';
import { PhaseChart } from '../../widgets/editor/PhaseChart';
import { StartDateField } from '../../widgets/editor/StartDateField';
import { SubformScreen } from '../../widgets/editor/SubformScreen';
import { UnitField } from '../../widgets/inputs/UnitField';

export function PhasesScreen() {
  const { t } = useTranslation('editor');
  const formatter = useFormatter();
  const today = useToday();
  const { draft, updateDraft } = useEditor();
  const { endDate, phases } = draft;
  const periods = listPeriods(
    draft.startDate,
    phases.map(phase => phase.lengthDays),
  );

  return (
    <SubformScreen title={t('schedule.types.phased')} fields={['phases', 'startDate']}>
      <PhaseChart draft={draft} periods={periods} />
      {endDate && periods.some(period => period.to > endDate) && (
        <Gutter>
          <Banner
            tone="warning"
            message={t('phases.cutShort', {
              date: formatter.formatRelativeDate(endDate, today, true),
            })}
            action={{ label: t('dates.removeEnd'), onPress: () => updateDraft({ endDate: null }) }}
          />
        </Gutter>
      )}
      <Card variant="form">
        <SplitRow>
          <StartDateField />
          <UnitField value={draft.unit} onChange={unit => updateDraft({ unit })} />
        </SplitRow>
      </Card>
      {phases.map((phase, index) => (
        <PhaseCard key={phase.key} phase={phase} index={index} period={periods[index]} />
      ))}
      {phases.length < SCHEDULE_LIMITS.maxPhaseCount && (
        <Gutter>
          <Button
            label={t('phases.add')}
            variant="secondary"
            icon={Plus}
            onPress={() => updateDraft({ phases: appendPhase(phases) })}
          />
        </Gutter>
      )}
    </SubformScreen>
  );
}
