import { z } from 'zod';

import { SOUND_IDS } from '../../shared/sounds/soundIds';
import {
  amountSchema,
  type ScheduleRevision,
  scheduleSchema,
  unitSchema,
} from '../schedules/scheduleSchema';

export const MEDICATION_LIMITS = {
  maxNameLength: 80,
  maxNotesLength: 500,
  maxSupplyWarningDays: 90,
} as const;

/** A dose of `doseAmount` `doseUnit` uses `quantityPerDose` of the supply, counted in `unit`. */
export const supplySettingsSchema = z.object({
  unit: unitSchema,
  quantityPerDose: amountSchema,
  doseAmount: amountSchema,
  doseUnit: unitSchema,
  warningDays: z.int().min(1).max(MEDICATION_LIMITS.maxSupplyWarningDays),
});

/** The fields that change without a new schedule revision. */
export const medicationDetailsSchema = z.object({
  name: z
    .string()
    .overwrite(name => name.replace(/\s+/g, ' ').trim())
    .min(1)
    .max(MEDICATION_LIMITS.maxNameLength),
  notes: z.string().trim().max(MEDICATION_LIMITS.maxNotesLength),
  sound: z.enum(SOUND_IDS),
  privateWording: z.boolean(),
});

export const medicationInputSchema = medicationDetailsSchema.extend(scheduleSchema.shape);

/** A medication's own row, as stored, synced and backed up. */
export const medicationRecordSchema = medicationDetailsSchema.extend({
  id: z.uuid(),
  supply: supplySettingsSchema.nullable(),
  createdAt: z.int().nonnegative(),
  updatedAt: z.int().nonnegative(),
});

export type SupplySettings = z.infer<typeof supplySettingsSchema>;
export type MedicationInput = z.infer<typeof medicationInputSchema>;
export type MedicationRecord = z.infer<typeof medicationRecordSchema>;

export type Medication = MedicationRecord & {
  /** When the medication first reached this device, by any route. */
  storedAt: number;
  /** Ordered by `createdAt` and `id`; never empty. */
  revisions: ScheduleRevision[];
  /** The latest revision. It can take effect in the future. */
  schedule: ScheduleRevision;
  active: boolean;
  archivedAt: number | null;
};
