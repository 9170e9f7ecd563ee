import type { Settings } from '../../shared/database/settingsRepository';
import { getStartOfDay } from '../../shared/datetime/localDateTime';
import type { LocalDate } from '../../shared/datetime/types';
import { FREE_SOUND_IDS } from '../../shared/sounds/soundIds';
import { findNextSlots, getTimeline } from '../schedules/revisionTimeline';
import { isSameRule } from '../schedules/scheduleEdit';
import { requiresPlus } from '../schedules/scheduleSchema';
import type { Medication, MedicationInput } from './medicationSchema';

export const FREE_MEDICATION_LIMIT = 2;

export type PaidMedicationFeature = 'medications' | 'plans' | 'privateWording' | 'sounds';

export class PlusRequiredError extends Error {
  constructor(readonly feature: PaidMedicationFeature) {
    super(`Feature "${feature}" requires Plus`);
    this.name = 'PlusRequiredError';
  }
}

/** The limit for both adding and unarchiving. */
export function canActivateMedication(medications: readonly Medication[], plus: boolean): boolean {
  return plus || medications.filter(medication => medication.active).length < FREE_MEDICATION_LIMIT;
}

/** The first paid feature that `input` turns on or changes. What `previous` has can be kept. */
export function findPaidFeature(
  input: MedicationInput,
  previous: Medication | null,
): PaidMedicationFeature | null {
  const previousRule = previous?.schedule.rule;
  const isRuleChanged = !previousRule || !isSameRule(previousRule, input.rule);
  const hasPlan = [input.rule, previousRule].some(rule => rule && requiresPlus(rule.type));
  if (hasPlan && isRuleChanged) {
    return 'plans';
  }
  if (input.privateWording && !previous?.privateWording) {
    return 'privateWording';
  }
  if (!FREE_SOUND_IDS.includes(input.sound) && input.sound !== previous?.sound) {
    return 'sounds';
  }
  return null;
}

/** Includes a plan that runs until a later change replaces it. */
function hasPlanAhead({ revisions }: Medication, today: LocalDate): boolean {
  return getTimeline(revisions).some(
    ({ revision, until }) => until > getStartOfDay(today) && requiresPlus(revision.rule.type),
  );
}

/**
 * The medications whose reminders are paused because Plus lapsed on this device. Running cycle and
 * phased plans keep theirs and count toward the limit; the oldest others fill the rest of it.
 * Medications that reached the device after the lapse are not affected.
 */
export function getPausedMedicationIds(
  medications: readonly Medication[],
  { plus, lapsedAt }: Pick<Settings, 'plus' | 'lapsedAt'>,
  today: LocalDate,
): string[] {
  if (plus || lapsedAt === null) {
    return [];
  }
  const running = medications.filter(
    ({ active, storedAt, revisions }) =>
      active &&
      storedAt <= lapsedAt &&
      findNextSlots(revisions, getStartOfDay(today), 1).length > 0,
  );
  const others = running.filter(medication => !hasPlanAhead(medication, today));
  const planCount = running.length - others.length;
  return others.slice(Math.max(0, FREE_MEDICATION_LIMIT - planCount)).map(({ id }) => id);
}
