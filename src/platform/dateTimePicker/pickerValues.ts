import moment from 'moment';

import type { LocalDate } from '../../shared/datetime/types';
import type { DateTimePickerProps } from '../../shared/services/DateTimePicker';

/**
 * The native pickers exchange instants. In UTC every wall-clock value has exactly one, and the
 * conversion does not read `Date`'s local zone, which Hermes caches.
 */
const PICKER_TIME_ZONE = 'UTC';

const REFERENCE_DATE = '2000-01-01';

/** iOS shows an out-of-range value at the nearest limit, without reporting a change. */
function clampDate(date: LocalDate, minimumDate = date, maximumDate?: LocalDate): LocalDate {
  if (date < minimumDate) {
    return minimumDate;
  }
  return maximumDate && date > maximumDate ? maximumDate : date;
}

export function getPickerOptions(props: DateTimePickerProps) {
  const options = { mode: props.mode, timeZoneName: PICKER_TIME_ZONE };
  if (props.mode === 'time') {
    return { ...options, value: moment.utc(`${REFERENCE_DATE}T${props.value}`).toDate() };
  }
  const { minimumDate, maximumDate } = props;
  const value = clampDate(props.value, minimumDate, maximumDate);
  return {
    ...options,
    value: moment.utc(`${value}T12:00`).toDate(),
    minimumDate: minimumDate ? moment.utc(minimumDate).toDate() : undefined,
    maximumDate: maximumDate ? moment.utc(maximumDate).endOf('day').toDate() : undefined,
  };
}

export function formatPickerValue(mode: DateTimePickerProps['mode'], date: Date): string {
  const timestamp = date.toISOString();
  return mode === 'time' ? timestamp.slice(11, 16) : timestamp.slice(0, 10);
}
