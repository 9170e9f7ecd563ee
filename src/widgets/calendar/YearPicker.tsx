import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getYear } from '../../features/history/calendarGrid';
import { addMonths } from '../../shared/datetime/localDate';
import { IconButton } from '../../shared/ui/IconButton';
import { Text } from '../../shared/ui/Text';
import { PickerDialog, type PickerProps } from './PickerDialog';

const YEARS_PER_PAGE = 12;
const YEARS_BEFORE_SELECTION = 7;
const MIN_YEAR = 2000;

export function YearPicker(props: PickerProps) {
  const { t } = useTranslation('calendar');
  const selectedYear = getYear(props.selectedDate);
  const [firstYear, setFirstYear] = useState(selectedYear - YEARS_BEFORE_SELECTION);
  const options = Array.from({ length: YEARS_PER_PAGE }, (_, index) => ({
    date: addMonths(props.selectedDate, (firstYear + index - selectedYear) * 12),
    label: String(firstYear + index),
  }));

  const toolbar = (
    <View style={styles.toolbar}>
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel={t('picker.earlierYears')}
        isDisabled={firstYear <= MIN_YEAR}
        onPress={() => setFirstYear(firstYear - YEARS_PER_PAGE)}
      />
      <Text variant="labelMedium" tone="secondary" maxFontSizeMultiplier={1.5}>
        {t('picker.yearRange', { first: firstYear, last: firstYear + YEARS_PER_PAGE - 1 })}
      </Text>
      <IconButton
        icon={ChevronRight}
        accessibilityLabel={t('picker.laterYears')}
        onPress={() => setFirstYear(firstYear + YEARS_PER_PAGE)}
      />
    </View>
  );
  return <PickerDialog {...props} title={t('picker.year')} options={options} toolbar={toolbar} />;
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
