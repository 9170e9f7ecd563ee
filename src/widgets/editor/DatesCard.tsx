import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../features/localization/useFormatter';
import { getLater } from '../../shared/datetime/localDate';
import { useToday } from '../../shared/store/clockSlice';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { SelectField } from '../../shared/ui/SelectField';
import { SplitRow } from '../../shared/ui/SplitRow';
import { useDateTimePicker } from '../../shared/ui/useDateTimePicker';
import { useEditor } from './EditorContext';
import { ErrorAnchor } from '../inputs/ErrorAnchor';
import { StartDateField } from './StartDateField';

export function DatesCard() {
  const { t } = useTranslation('editor');
  const formatter = useFormatter();
  const today = useToday();
  const { pickDate, picker } = useDateTimePicker();
  const { draft, errors, updateDraft } = useEditor();

  async function pickEndDate() {
    const endDate = await pickDate({
      title: t('dates.end'),
      value: getLater(draft.endDate ?? today, draft.startDate),
      minimumDate: draft.startDate,
    });
    if (endDate) {
      updateDraft({ endDate });
    }
  }

  return (
    <Card variant="form">
      <SplitRow>
        <StartDateField />
        <ErrorAnchor isInvalid={Boolean(errors.endDate)}>
          <SelectField
            label={t('dates.end')}
            icon={Calendar}
            value={draft.endDate ? formatter.formatRelativeDate(draft.endDate, today) : undefined}
            placeholder={t(draft.type === 'phased' ? 'dates.endOfStages' : 'dates.noEnd')}
            hint={draft.endDate ? t('dates.endHint') : undefined}
            error={errors.endDate?.message}
            onPress={pickEndDate}
          />
          {picker}
        </ErrorAnchor>
      </SplitRow>
      {draft.endDate && (
        <Button
          label={t('dates.removeEnd')}
          variant="text"
          isCompact
          onPress={() => updateDraft({ endDate: null })}
        />
      )}
    </Card>
  );
}
