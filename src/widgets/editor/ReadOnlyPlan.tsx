import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { describePhases } from '../../features/editor/describeDraft';
import { useFormatter } from '../../features/localization/useFormatter';
import {
  describeAmount,
  describeRepeat,
  describeSchedule,
} from '../../features/schedules/describeSchedule';
import type { Schedule } from '../../features/schedules/scheduleSchema';
import { useToday } from '../../shared/store/clockSlice';
import { Banner } from '../../shared/ui/Banner';
import { Card } from '../../shared/ui/Card';
import { Gutter } from '../../shared/ui/Gutter';
import { LabelValueRow } from '../../shared/ui/LabelValueRow';
import { useEditor } from './EditorContext';
import { useEditorNavigation } from './useEditorNavigation';

/** A cycle or phased plan without Plus. */
export function ReadOnlyPlan({ schedule }: { schedule: Schedule }) {
  const { t } = useTranslation('editor');
  const navigation = useEditorNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const { baseline } = useEditor();
  const { rule } = schedule;

  return (
    <>
      <Gutter>
        <Banner
          icon={Lock}
          title={t('notices.readOnlyTitle')}
          message={t('notices.readOnly')}
          action={{
            label: t('notices.readOnlyAction'),
            onPress: () => navigation.navigate('Paywall', { feature: 'plans' }),
          }}
        />
      </Gutter>
      <Card>
        <LabelValueRow
          label={t('amount.label')}
          value={
            rule.type === 'phased'
              ? describePhases(baseline, formatter)
              : describeAmount(rule, today, formatter)
          }
        />
        <LabelValueRow
          label={t('schedule.label')}
          value={describeSchedule(rule, today, formatter)}
        />
        <LabelValueRow label={t('repeat.label')} value={describeRepeat(schedule)} />
      </Card>
    </>
  );
}
