import { useCallback, useContext, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { LocalDate, LocalTime } from '../datetime/types';
import { useServices } from '../services/ServicesContext';
import { ContentVisibilityContext } from './ContentVisibilityContext';

type TimeOptions = { title: string; value: LocalTime };
type DateOptions = {
  title: string;
  value: LocalDate;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
};
type PickerRequest = (TimeOptions & { mode: 'time' }) | (DateOptions & { mode: 'date' });

/** `pickTime` and `pickDate` resolve to null on cancel. The caller must render `picker`. */
export function useDateTimePicker() {
  const { t } = useTranslation('common');
  const { DateTimePicker } = useServices();
  const isContentVisible = useContext(ContentVisibilityContext);
  const resolveRef = useRef<(value: string | null) => void>(undefined);
  const lastIdRef = useRef(0);
  const [current, setCurrent] = useState<{ id: number; request: PickerRequest } | null>(null);

  useEffect(() => () => resolveRef.current?.(null), []);

  const openPicker = useCallback((request: PickerRequest) => {
    resolveRef.current?.(null);
    Keyboard.dismiss();
    lastIdRef.current += 1;
    setCurrent({ id: lastIdRef.current, request });
    return new Promise<string | null>(resolve => {
      resolveRef.current = resolve;
    });
  }, []);

  const closePicker = useCallback((value: string | null) => {
    setCurrent(null);
    resolveRef.current?.(value);
  }, []);
  const cancelPicker = useCallback(() => closePicker(null), [closePicker]);

  const pickTime = useCallback(
    (options: TimeOptions): Promise<LocalTime | null> => openPicker({ ...options, mode: 'time' }),
    [openPicker],
  );
  const pickDate = useCallback(
    (options: DateOptions): Promise<LocalDate | null> => openPicker({ ...options, mode: 'date' }),
    [openPicker],
  );

  const picker =
    current && isContentVisible ? (
      <DateTimePicker
        key={current.id}
        {...current.request}
        confirmLabel={t('done')}
        cancelLabel={t('cancel')}
        onConfirm={closePicker}
        onCancel={cancelPicker}
      />
    ) : null;

  return { pickTime, pickDate, picker };
}
