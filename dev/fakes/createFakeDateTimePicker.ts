import { useEffect } from 'react';

import type { DateTimePicker, DateTimePickerProps } from '../../src/shared/services/DateTimePicker';

export type FakeDateTimePicker = DateTimePicker & {
  /** The props of the mounted picker, or null when none is open. */
  getOpenProps(): DateTimePickerProps | null;
  /** Throws for a date that the native picker would not offer. */
  confirm(value: string): void;
  cancel(): void;
};

/** A picker that renders nothing and is operated through its controls. */
export function createFakeDateTimePicker(): FakeDateTimePicker {
  let openProps: DateTimePickerProps | null = null;

  function HeadlessPicker(props: DateTimePickerProps) {
    useEffect(() => {
      openProps = props;
      return () => {
        openProps = null;
      };
    });
    return null;
  }

  function requireOpenProps(): DateTimePickerProps {
    if (!openProps) {
      throw new Error('No DateTimePicker is mounted');
    }
    return openProps;
  }

  return Object.assign(HeadlessPicker, {
    getOpenProps: () => openProps,
    confirm(value: string) {
      const props = requireOpenProps();
      if (props.mode === 'date') {
        const { minimumDate = value, maximumDate = value } = props;
        if (value < minimumDate || value > maximumDate) {
          throw new RangeError(`value ${value} is outside ${minimumDate} to ${maximumDate}`);
        }
      }
      props.onConfirm(value);
    },
    cancel: () => requireOpenProps().onCancel(),
  });
}
