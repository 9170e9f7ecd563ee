import { defineStoredValue } from '../../shared/database/settingsRepository';
import { getDatePart } from '../../shared/datetime/localDateTime';
import { resolveDateTime } from '../../shared/datetime/resolveInstant';
import type { LocalDate } from '../../shared/datetime/types';
import type { SqlExecutor } from '../../shared/services/Database';
import { type AppThunk, commitChange } from '../../shared/store/thunk';
import type { Medication } from '../medications/medicationSchema';
import type { DoseEvent } from './doseEvent';

/** The ids of the doses answered with No. Only one date's are kept. */
const dismissedQuestions = defineStoredValue<{ date: LocalDate | null; eventIds: string[] }>(
  'dismissedDoseQuestions',
  { date: null, eventIds: [] },
);

export async function readDismissedEventIds(db: SqlExecutor, date: LocalDate): Promise<string[]> {
  const dismissed = await dismissedQuestions.read(db);
  return dismissed.date === date ? dismissed.eventIds : [];
}

export function dismissDoseQuestion(event: DoseEvent): AppThunk {
  return commitChange(async tx => {
    const date = getDatePart(event.scheduledAt);
    const eventIds = new Set([...(await readDismissedEventIds(tx, date)), event.id]);
    await dismissedQuestions.write(tx, { date, eventIds: [...eventIds] });
  });
}

/** The untouched `events` whose time had already passed when their medication was added. */
export function findDosesBeforeCreation(
  events: readonly DoseEvent[],
  medications: readonly Medication[],
  timeZone: string,
): DoseEvent[] {
  return events.filter(event => {
    const medication = medications.find(({ id }) => id === event.medicationId);
    const createdAt = medication?.revisions[0]?.createdAt ?? 0;
    return (
      medication?.active &&
      event.updatedAt === null &&
      resolveDateTime(event.scheduledAt, timeZone) < createdAt
    );
  });
}
