import NativePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../../shared/services/DateTimePicker';
import { useTheme } from '../../shared/theme/useTheme';
import { ConfirmDialog } from '../../shared/ui/ConfirmDialog';
import { formatPickerValue, getPickerOptions } from './pickerValues';

export function IosDateTimePicker(props: DateTimePickerProps) {
  const { mode, title, confirmLabel, cancelLabel, onConfirm, onCancel } = props;
  const { colorScheme } = useTheme();
  const options = getPickerOptions(props);
  const [selectedDate, setSelectedDate] = useState(options.value);

  return (
    <ConfirmDialog
      isVisible
      title={title}
      confirmLabel={confirmLabel}
      cancelLabel={cancelLabel}
      onConfirm={() => onConfirm(formatPickerValue(mode, selectedDate))}
      onCancel={onCancel}
    >
      <NativePicker
        {...options}
        value={selectedDate}
        display="spinner"
        themeVariant={colorScheme}
        style={styles.picker}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
