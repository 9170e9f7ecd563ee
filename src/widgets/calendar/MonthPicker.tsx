import { useTranslation } from 'react-i18next';

import { getYear } from '../../features/history/calendarGrid';
import { useFormatter } from '../../features/localization/useFormatter';
import { addMonths } from '../../shared/datetime/localDate';
import { PickerDialog, type PickerProps } from './PickerDialog';

export function MonthPicker(props: PickerProps) {
  const { t } = useTranslation('calendar');
  const { formatDate } = useFormatter();
  const options = Array.from({ length: 12 }, (_, monthIndex) => {
    const date = addMonths(`${getYear(props.selectedDate)}-01-01`, monthIndex);
    const accessibilityLabel = formatDate(date, 'month');
    return { date, label: formatDate(date, 'shortMonth'), accessibilityLabel };
  });
  return <PickerDialog {...props} title={t('picker.month')} options={options} />;
}
