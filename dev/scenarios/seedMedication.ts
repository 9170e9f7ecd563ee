import { v5 as createNameBasedUuid } from 'uuid';

import { type DoseEvent, getDoseEventId } from '../../src/features/doses/doseEvent';
import { upsertDoseEvents } from '../../src/features/doses/doseEventRepository';
import { toPendingDose } from '../../src/features/doses/projectDoses';
import { appendRevision } from '../../src/features/medications/appendRevision';
import { writeMedication } from '../../src/features/medications/medicationRepository';
import type { SupplySettings } from '../../src/features/medications/medicationSchema';
import { generateSlots, type Slot } from '../../src/features/schedules/generateSlots';
import { writeSettings } from '../../src/shared/database/settingsRepository';
import { readClock } from '../../src/shared/datetime/clockReading';
import { addDays } from '../../src/shared/datetime/localDate';
import { addMinutes, getStartOfDay } from '../../src/shared/datetime/localDateTime';
import { resolveDateTime } from '../../src/shared/datetime/resolveInstant';
import type { FakeServices } from '../fakes/createFakeServices';
import { buildMedicationInput, type MedicationOverrides } from '../testing/medicationInputs';

export type Scenario = (services: FakeServices) => Promise<void>;

/** A number is the delay in minutes after which the dose was taken. Null leaves it unconfirmed. */
export type DoseOutcome = number | 'skipped' | null;

export type MedicationSeed = MedicationOverrides & {
  /** The default is derived from the name, so avatars are the same in every run. */
  id?: string;
  /** Also the default start date. */
  createdDaysAgo?: number;
  archivedDaysAgo?: number;
  supply?: SupplySettings;
  /** Called for each slot through today. An outcome that lies in the future is ignored. */
  getOutcome?(slot: Slot): DoseOutcome;
};

export function getSeedMedicationId(name: string): string {
  return createNameBasedUuid(name, createNameBasedUuid.URL);
}

/** Writes a medication and its history, bypassing the free limit. Resolves its id. */
export async function seedMedication(services: FakeServices, seed: MedicationSeed) {
  const { createdDaysAgo = 0, archivedDaysAgo, supply = null, getOutcome, ...overrides } = seed;
  const now = readClock(services.clock);
  const createdOn = addDays(now.date, -createdDaysAgo);
  const { rule, repeatMinutes, repeatMax, ...details } = buildMedicationInput({
    ...overrides,
    rule: { startDate: createdOn, ...overrides.rule },
  });
  const id = seed.id ?? getSeedMedicationId(details.name);
  const effectiveFrom = getStartOfDay(createdOn);
  const createdAt = resolveDateTime(effectiveFrom, now.timeZone);
  const lastDate = addDays(now.date, archivedDaysAgo === undefined ? 0 : -archivedDaysAgo - 1);

  const events = generateSlots(rule, { from: createdOn, to: lastDate }).flatMap(
    (slot): DoseEvent[] => {
      const dose = toPendingDose(id, slot);
      const outcome = getOutcome?.(slot) ?? null;
      const actionAt = addMinutes(dose.scheduledAt, typeof outcome === 'number' ? outcome : 0);
      if (outcome === null || actionAt > now.dateTime) {
        return [];
      }
      const status = outcome === 'skipped' ? outcome : 'taken';
      const updatedAt = resolveDateTime(actionAt, now.timeZone);
      const recorded = { status, recordedStatus: status, actionAt, updatedAt } as const;
      return [
        { ...dose, ...recorded, id: getDoseEventId(dose), snoozedUntil: null, hidden: false },
      ];
    },
  );

  await services.database.transaction(async tx => {
    await writeMedication(tx, { ...details, id, supply, createdAt, updatedAt: createdAt });
    const revision = { medicationId: id, rule, repeatMinutes, repeatMax };
    await appendRevision(tx, { ...revision, effectiveFrom, suspended: false }, createdAt);
    if (archivedDaysAgo !== undefined) {
      const archivedFrom = getStartOfDay(addDays(now.date, -archivedDaysAgo));
      const archivedAt = resolveDateTime(archivedFrom, now.timeZone);
      await appendRevision(
        tx,
        { ...revision, effectiveFrom: archivedFrom, suspended: true },
        archivedAt,
      );
    }
    await upsertDoseEvents(tx, events);
  });
  return id;
}

export async function seedPlus({ billing, database, clock }: FakeServices): Promise<void> {
  billing.setPlus(true);
  await writeSettings(database, { plus: true, plusCheckedAt: clock.getNow() });
}
