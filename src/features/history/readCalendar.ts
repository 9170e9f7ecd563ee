import { groupBy } from '../../shared/collections';
import { addDays, getLater } from '../../shared/datetime/localDate';
import { getDatePart } from '../../shared/datetime/localDateTime';
import type { DateRange, LocalDate } from '../../shared/datetime/types';
import type { SqlExecutor } from '../../shared/services/Database';
import { type Dose, STORED_DAYS_AHEAD } from '../doses/doseEvent';
import { readDoseEvents } from '../doses/doseEventRepository';
import { readExtraDoses } from '../doses/extraDoseRepository';
import { projectDoses } from '../doses/projectDoses';
import { readMedications } from '../medications/medicationRepository';
import { countDoses } from './doseCounts';
import { countDosesByDate, type CountsByDate } from './historyRepository';
import { compareEntries } from './logEntry';

function getFirstProjectedDate(today: LocalDate): LocalDate {
  return addDays(today, STORED_DAYS_AHEAD + 1);
}

async function readProjectedDoses(db: SqlExecutor, range: DateRange): Promise<Dose[]> {
  return projectDoses(await readMedications(db), range, await readDoseEvents(db, range));
}

/** Counts stored days in SQL and later days from the schedules. Extra doses are not counted. */
export async function readCalendarCounts(
  db: SqlExecutor,
  range: DateRange,
  today: LocalDate,
): Promise<CountsByDate> {
  const countsByDate = await countDosesByDate(db, range);
  const from = getLater(range.from, getFirstProjectedDate(today));
  if (from <= range.to) {
    const doses = await readProjectedDoses(db, { from, to: range.to });
    for (const [date, group] of groupBy(doses, dose => getDatePart(dose.scheduledAt))) {
      countsByDate[date] = countDoses(group);
    }
  }
  return countsByDate;
}

/** `entries` holds the scheduled and extra doses by time; `counts` covers the scheduled ones. */
export async function readCalendarDay(db: SqlExecutor, date: LocalDate, today: LocalDate) {
  const range = { from: date, to: date };
  const doses =
    date < getFirstProjectedDate(today)
      ? await readDoseEvents(db, range)
      : await readProjectedDoses(db, range);
  const extraDoses = await readExtraDoses(db, range);
  return { entries: [...doses, ...extraDoses].sort(compareEntries), counts: countDoses(doses) };
}
