import { readSettings } from '../../shared/database/settingsRepository';
import { getNextUpdatedAt } from '../../shared/database/syncQueue';
import type { ClockReading } from '../../shared/datetime/clockReading';
import { getLater } from '../../shared/datetime/localDate';
import { getStartOfDay } from '../../shared/datetime/localDateTime';
import type { LocalDate } from '../../shared/datetime/types';
import type { SqlExecutor } from '../../shared/services/Database';
import { type AppThunk, commitChange } from '../../shared/store/thunk';
import { isSameRule } from '../schedules/scheduleEdit';
import { appendRevision } from './appendRevision';
import { canActivateMedication, findPaidFeature, PlusRequiredError } from './freeTier';
import {
  findMedication,
  readMedication,
  readMedications,
  writeMedication,
} from './medicationRepository';
import { type Medication, type MedicationInput, medicationInputSchema } from './medicationSchema';

export async function assertCanActivateMedication(tx: SqlExecutor): Promise<void> {
  const { plus } = await readSettings(tx);
  if (!canActivateMedication(await readMedications(tx), plus)) {
    throw new PlusRequiredError('medications');
  }
}

async function assertEntitled(
  tx: SqlExecutor,
  input: MedicationInput,
  previous: Medication | null,
) {
  const feature = findPaidFeature(input, previous);
  if (feature && !(await readSettings(tx)).plus) {
    throw new PlusRequiredError(feature);
  }
}

/** `createMedication`, for a caller that adds its own writes to the transaction. */
export async function writeNewMedication(
  tx: SqlExecutor,
  now: ClockReading,
  id: string,
  input: MedicationInput,
): Promise<void> {
  if (await findMedication(tx, id)) {
    return;
  }
  const validInput = medicationInputSchema.parse(input);
  await assertCanActivateMedication(tx);
  await assertEntitled(tx, validInput, null);

  const { rule, repeatMinutes, repeatMax, ...details } = validInput;
  // A strictly increasing `createdAt` keeps "oldest first" in the order of creation.
  const newest = (await readMedications(tx)).pop();
  const createdAt = getNextUpdatedAt(now.instant, newest?.createdAt ?? null);
  await writeMedication(tx, { ...details, id, supply: null, createdAt, updatedAt: now.instant });
  const effectiveFrom = getStartOfDay(now.date);
  await appendRevision(
    tx,
    { medicationId: id, rule, repeatMinutes, repeatMax, effectiveFrom, suspended: false },
    now.instant,
  );
}

/** `updateMedication`, for a caller that adds its own writes to the transaction. */
export async function writeMedicationEdit(
  tx: SqlExecutor,
  now: ClockReading,
  id: string,
  input: MedicationInput,
  startsOn?: LocalDate,
): Promise<void> {
  const validInput = medicationInputSchema.parse(input);
  const medication = await readMedication(tx, id);
  await assertEntitled(tx, validInput, medication);

  const { rule, repeatMinutes, repeatMax, ...details } = validInput;
  const detailKeys = Object.keys(details) as (keyof typeof details)[];
  if (detailKeys.some(key => details[key] !== medication[key])) {
    const updatedAt = getNextUpdatedAt(now.instant, medication.updatedAt);
    await writeMedication(tx, { ...medication, ...details, updatedAt });
  }

  const latest = medication.schedule;
  const isRuleChanged = !isSameRule(latest.rule, rule);
  if (isRuleChanged || latest.repeatMinutes !== repeatMinutes || latest.repeatMax !== repeatMax) {
    // A change to the repeats alone must not bring forward a rule that starts later.
    const chosenStart = startsOn ? getStartOfDay(startsOn) : now.dateTime;
    const effectiveFrom = getLater(
      now.dateTime,
      isRuleChanged ? chosenStart : latest.effectiveFrom,
    );
    await appendRevision(
      tx,
      { ...latest, rule, repeatMinutes, repeatMax, effectiveFrom },
      now.instant,
    );
  }
}

/**
 * Adds a medication whose slots begin at the start of today. The editor chooses `id` once, so
 * saving twice adds one medication.
 */
export function createMedication(id: string, input: MedicationInput): AppThunk {
  return commitChange((tx, now) => writeNewMedication(tx, now, id, input));
}

/** A changed rule takes effect now, or at the start of `startsOn`. Earlier slots never change. */
export function updateMedication(
  id: string,
  input: MedicationInput,
  startsOn?: LocalDate,
): AppThunk {
  return commitChange((tx, now) => writeMedicationEdit(tx, now, id, input, startsOn));
}
