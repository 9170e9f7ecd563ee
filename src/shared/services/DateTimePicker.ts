import type { ComponentType } from 'react';

import type { LocalDate, LocalTime } from '../datetime/types';

export type DateTimePickerProps = {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(value: string): void;
  onCancel(): void;
} & (
  | { mode: 'time'; value: LocalTime }
  | { mode: 'date'; value: LocalDate; minimumDate?: LocalDate; maximumDate?: LocalDate }
);

/** A modal picker, open while it is mounted. `onConfirm` receives a value in the format of `value`. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
