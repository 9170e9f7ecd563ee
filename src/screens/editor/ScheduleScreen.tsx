import { useTranslation } from 'react-i18next';

import { describeEmptySchedule } from '../../features/editor/describeOutlook';
import { useToday } from '../../shared/store/clockSlice';
import { Banner } from '../../shared/ui/Banner';
import { Gutter } from '../../shared/ui/Gutter';
import { DatesCard } from '../../widgets/editor/DatesCard';
import { useEditor } from '../../widgets/editor/EditorContext';
import { ScheduleTypeCard } from '../../widgets/editor/ScheduleTypeCard';
import { SubformScreen } from '../../widgets/editor/SubformScreen';

export function ScheduleScreen() {
  const { t } = useTranslation('editor');
  const today = useToday();
  const { draft, rule } = useEditor();
  const warning = rule && describeEmptySchedule(rule, today);

  return (
    <SubformScreen
      title={t('schedule.label')}
      fields={['weekdays', 'intervalDays', 'startDate', 'endDate']}
    >
      <ScheduleTypeCard />
      {draft.type !== 'asNeeded' && <DatesCard />}
      {warning && (
        <Gutter>
          <Banner tone="warning" message={warning} />
        </Gutter>
      )}
    </SubformScreen>
  );
}
