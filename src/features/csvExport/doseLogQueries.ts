import type { DateRange } from '../../shared/datetime/types';
import { defineQuery } from '../../shared/store/defineQuery';
import { countDoseLogRows, readFirstDoseLogDate } from './doseLogRepository';

export const useDoseLogRowCount = defineQuery('doseLogRowCount', ({ database }, range: DateRange) =>
  countDoseLogRows(database, range),
);

export const useFirstDoseLogDate = defineQuery('firstDoseLogDate', ({ database }) =>
  readFirstDoseLogDate(database),
);
