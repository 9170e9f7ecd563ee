import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../features/localization/useFormatter';
import { useToday } from '../../shared/store/clockSlice';
import { SelectField } from '../../shared/ui/SelectField';
import { useDateTimePicker } from '../../shared/ui/useDateTimePicker';
import { useEditor } from './EditorContext';
import { ErrorAnchor } from '../inputs/ErrorAnchor';

export function StartDateField() {
  const { t } = useTranslation('editor');
  const formatter = useFormatter();
  const today = useToday();
  const { pickDate, picker } = useDateTimePicker();
  const { baseline, draft, errors, updateDraft, validateFields } = useEditor();
  const isMovedToPast = draft.startDate < today && draft.startDate !== baseline.startDate;

  async function pickStartDate() {
    const startDate = await pickDate({ title: t('dates.start'), value: draft.startDate });
    if (startDate) {
      updateDraft({ startDate });
      await validateFields(['startDate', 'endDate']);
    }
  }

  return (
    <ErrorAnchor isInvalid={Boolean(errors.startDate)}>
      <SelectField
        label={t('dates.start')}
        icon={Calendar}
        value={formatter.formatRelativeDate(draft.startDate, today)}
        hint={isMovedToPast ? t('dates.pastStart') : undefined}
        error={errors.startDate?.message}
        onPress={pickStartDate}
      />
      {picker}
    </ErrorAnchor>
  );
}
