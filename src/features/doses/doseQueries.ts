import { readClock } from '../../shared/datetime/clockReading';
import { addDays } from '../../shared/datetime/localDate';
import type { LocalDate, LocalDateTime } from '../../shared/datetime/types';
import type { Services } from '../../shared/services/Services';
import { defineQuery } from '../../shared/store/defineQuery';
import { readMedications } from '../medications/medicationRepository';
import { readDoseEvents, readDoseEventsByIds } from './doseEventRepository';
import { readDismissedEventIds } from './earlierDoseQuestions';
import { readExtraDose, readExtraDoses, readLastTakenAt } from './extraDoseRepository';
import { findNextDose } from './findNextDose';
import { assertDateIsStored } from './updateDoseEvents';

async function readNextDoseTime({ database, clock }: Services): Promise<LocalDateTime | null> {
  const now = readClock(clock);
  const times: LocalDateTime[] = [];
  for (const medication of await readMedications(database)) {
    const dose = await findNextDose(database, medication, now);
    times.push(...(dose ? [dose.scheduledAt] : []));
  }
  return times.sort()[0] ?? null;
}

export async function readTodayDoses(services: Services, today: LocalDate) {
  const { database } = services;
  await assertDateIsStored(database, today);
  const tomorrow = addDays(today, 1);
  const events = await readDoseEvents(database, { from: addDays(today, -1), to: tomorrow });
  const hasPendingDose = events.some(
    event => event.status === 'pending' && event.scheduledAt < tomorrow,
  );
  return {
    /** From yesterday through tomorrow. */
    events,
    extraDoses: await readExtraDoses(database, { from: today, to: today }),
    dismissedEventIds: await readDismissedEventIds(database, today),
    /** The first dose of a later day. It is read only when today has no pending dose. */
    laterDoseTime: hasPendingDose ? null : await readNextDoseTime(services),
  };
}

export const useTodayDoses = defineQuery('todayDoses', readTodayDoses);

export type TodayDoses = NonNullable<ReturnType<typeof useTodayDoses>['data']>;

/** Null when the event no longer exists. */
export const useDoseDetails = defineQuery('doseDetails', async ({ database }, eventId: string) => {
  const [event] = await readDoseEventsByIds(database, [eventId]);
  return event ? { event, lastTakenAt: await readLastTakenAt(database, event.medicationId) } : null;
});

/** Null when the dose does not exist or was removed. */
export const useExtraDose = defineQuery('extraDose', async ({ database }, id: string) => {
  const dose = await readExtraDose(database, id);
  return dose && !dose.deleted ? dose : null;
});

export const useLastTakenAt = defineQuery('lastTakenAt', ({ database }, medicationId: string) =>
  readLastTakenAt(database, medicationId),
);
