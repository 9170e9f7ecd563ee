import { type FormEvent, useRef } from 'react';

import type { DateTimePickerProps } from '../../../src/shared/services/DateTimePicker';
import { useTheme } from '../../../src/shared/theme/useTheme';
import { ConfirmDialog } from '../../../src/shared/ui/ConfirmDialog';

/** The browser's own date or time input, in the app's dialog. */
export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { colors, colorScheme } = useTheme();
  const formRef = useRef<HTMLFormElement>(null);
  const bounds = props.mode === 'date' && {
    min: props.minimumDate,
    max: props.maximumDate ?? '9999-12-31',
  };

  function submitValue(event: FormEvent<HTMLFormElement>) {
    event.preventDefault();
    props.onConfirm(String(new FormData(event.currentTarget).get('value')));
  }

  return (
    <ConfirmDialog
      isVisible
      title={props.title}
      confirmLabel={props.confirmLabel}
      cancelLabel={props.cancelLabel}
      onConfirm={() => formRef.current?.requestSubmit()}
      onCancel={props.onCancel}
    >
      <form ref={formRef} className="picker" onSubmit={submitValue}>
        <input
          data-testid="date-time-picker"
          aria-label={props.title}
          name="value"
          type={props.mode}
          defaultValue={props.value}
          required
          {...bounds}
          style={{ colorScheme, color: colors.textPrimary, backgroundColor: colors.fill }}
        />
        {/* Enter submits a time input only when its form has a submit button. */}
        <button type="submit" hidden />
      </form>
    </ConfirmDialog>
  );
}
