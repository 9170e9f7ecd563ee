import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../../shared/services/DateTimePicker';
import { useServices } from '../../shared/services/ServicesContext';
import { formatPickerValue, getPickerOptions } from './pickerValues';

export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { locale, logger } = useServices();
  const { mode } = props;

  const confirmValue = useEffectEvent((date: Date) =>
    props.onConfirm(formatPickerValue(mode, date)),
  );
  const cancelPicker = useEffectEvent(() => props.onCancel());
  const getDialogOptions = useEffectEvent(() => ({
    ...getPickerOptions(props),
    is24Hour: locale.getSettings().uses24HourClock,
    positiveButton: { label: props.confirmLabel },
    negativeButton: { label: props.cancelLabel },
  }));

  // Opening the dialog again on a render would discard the user's selection.
  useEffect(() => {
    let isMounted = true;
    const handleDismiss = () => isMounted && cancelPicker();

    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      onValueChange: (_event, date) => confirmValue(date),
      onDismiss: handleDismiss,
      onError: error => {
        logger.logError('openDateTimePicker', error);
        handleDismiss();
      },
    });
    return () => {
      isMounted = false;
      DateTimePickerAndroid.dismiss(mode).catch(error =>
        logger.logError('dismissDateTimePicker', error),
      );
    };
  }, [logger, mode]);

  return null;
}
