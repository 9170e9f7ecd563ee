import type { MedicationInput } from '../../src/features/medications/medicationSchema';
import type { ScheduleRule } from '../../src/features/schedules/scheduleSchema';

/** Every day at 08:00, 500 mg, from 2027-06-10, with `overrides` applied. */
export function buildRule(overrides: Partial<ScheduleRule> = {}): ScheduleRule {
  const rule = {
    type: 'daily',
    startDate: '2027-06-10',
    times: ['08:00'],
    amount: 500,
    unit: 'mg',
  };
  return { ...rule, ...overrides } as ScheduleRule;
}

export type MedicationOverrides = Partial<Omit<MedicationInput, 'rule'>> & {
  rule?: Partial<ScheduleRule>;
};

/** Metformin on `buildRule`'s schedule without repeats, with `overrides` applied. */
export function buildMedicationInput(overrides: MedicationOverrides = {}): MedicationInput {
  return {
    name: 'Metformin',
    notes: '',
    sound: 'chime',
    privateWording: false,
    repeatMinutes: null,
    repeatMax: 0,
    ...overrides,
    rule: buildRule(overrides.rule),
  };
}
