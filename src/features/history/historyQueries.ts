import { readClock } from '../../shared/datetime/clockReading';
import type { DateRange, LocalDate } from '../../shared/datetime/types';
import { defineQuery } from '../../shared/store/defineQuery';
import { readLastTakenAt } from '../doses/extraDoseRepository';
import { findNextDose } from '../doses/findNextDose';
import { countLoggedEvents, findMedication } from '../medications/medicationRepository';
import {
  ADHERENCE_PERIODS,
  getTrailingRange,
  MISSED_REVIEW_DAYS,
  OVERVIEW_DAYS,
} from './historyRanges';
import {
  countDosesByDate,
  countDosesByMedication,
  readMissedDoses,
  readRecentDoseEvents,
  readRecentExtraDoses,
} from './historyRepository';
import { compareEntries } from './logEntry';
import { readCalendarCounts, readCalendarDay } from './readCalendar';

const RECENT_ENTRY_COUNT = 7;

export const useCalendarCounts = defineQuery(
  'calendarCounts',
  ({ database, clock }, range: DateRange) =>
    readCalendarCounts(database, range, readClock(clock).date),
);

export const useCalendarDay = defineQuery('calendarDay', ({ database, clock }, date: LocalDate) =>
  readCalendarDay(database, date, readClock(clock).date),
);

export const useMissedDoses = defineQuery('missedDoses', ({ database, clock }) =>
  readMissedDoses(database, getTrailingRange(readClock(clock).date, MISSED_REVIEW_DAYS)),
);

/** Counts by medication id, for today and for the last `OVERVIEW_DAYS`. */
export const useMedicationCounts = defineQuery('medicationCounts', async ({ database, clock }) => {
  const { date } = readClock(clock);
  return {
    today: await countDosesByMedication(database, { from: date, to: date }),
    recent: await countDosesByMedication(database, getTrailingRange(date, OVERVIEW_DAYS)),
  };
});

export const useMedicationHistory = defineQuery(
  'medicationHistory',
  async ({ database, clock }, id: string) => {
    const now = readClock(clock);
    const medication = await findMedication(database, id);
    const range = getTrailingRange(now.date, Math.max(...ADHERENCE_PERIODS));
    const entries = [
      ...(await readRecentDoseEvents(database, id, now.dateTime, RECENT_ENTRY_COUNT)),
      ...(await readRecentExtraDoses(database, id, RECENT_ENTRY_COUNT)),
    ];
    return {
      nextDose: medication ? await findNextDose(database, medication, now) : null,
      lastTakenAt: await readLastTakenAt(database, id),
      countsByDate: await countDosesByDate(database, range, id),
      /** Newest first. */
      recentEntries: entries.sort(compareEntries).reverse().slice(0, RECENT_ENTRY_COUNT),
    };
  },
);

export type MedicationHistory = NonNullable<ReturnType<typeof useMedicationHistory>['data']>;

export const useLoggedEventCount = defineQuery(
  'loggedEventCount',
  ({ database, clock }, medicationId: string) =>
    countLoggedEvents(database, medicationId, readClock(clock).dateTime),
);
