import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { changeScheduleType } from '../../features/editor/draftEdits';
import { requiresPlus, type ScheduleType } from '../../features/schedules/scheduleSchema';
import { useSetting } from '../../features/settings/settingsSlice';
import { useToday } from '../../shared/store/clockSlice';
import { Card } from '../../shared/ui/Card';
import { OptionRow } from '../../shared/ui/OptionRow';
import { PlusBadge } from '../../shared/ui/PlusBadge';
import { useRequirePlus } from '../billing/useRequirePlus';
import { useEditor } from './EditorContext';
import { ScheduleTypeFields } from './ScheduleTypeFields';
import { useEditorNavigation } from './useEditorNavigation';

const TYPES = ['daily', 'weekdays', 'interval', 'asNeeded', 'cycle', 'phased'] as const;

export function ScheduleTypeCard() {
  const { t } = useTranslation('editor');
  const navigation = useEditorNavigation();
  const requirePlus = useRequirePlus();
  const plus = useSetting('plus');
  const today = useToday();
  const { baseline, draft, updateDraft } = useEditor();

  function selectType(type: ScheduleType) {
    const applyType = () => updateDraft(changeScheduleType(draft, baseline, type, today));
    if (!requiresPlus(type)) {
      return applyType();
    }
    return requirePlus('plans', () => {
      applyType();
      navigation.navigate(type === 'cycle' ? 'EditorCycle' : 'EditorPhases');
    });
  }

  return (
    <Card role="radiogroup" aria-label={t('schedule.label')}>
      {TYPES.map(type => (
        <View key={type}>
          <OptionRow
            title={t(`schedule.types.${type}`)}
            description={
              type === 'asNeeded' || type === 'cycle' || type === 'phased'
                ? t(`schedule.descriptions.${type}`)
                : undefined
            }
            trailing={requiresPlus(type) && !plus ? <PlusBadge /> : undefined}
            isSelected={type === draft.type}
            onPress={() => selectType(type)}
          />
          {type === draft.type && <ScheduleTypeFields onOpenBuilder={() => selectType(type)} />}
        </View>
      ))}
    </Card>
  );
}
