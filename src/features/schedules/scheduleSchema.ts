import { z } from 'zod';

import {
  localDateSchema,
  localDateTimeSchema,
  localTimeSchema,
} from '../../shared/datetime/schemas';

export const SCHEDULE_LIMITS = {
  maxAmount: 10_000_000,
  maxUnitLength: 24,
  maxTimeCount: 12,
  minIntervalDays: 2,
  maxIntervalDays: 30,
  maxCycleDays: 365,
  maxPhaseDays: 3650,
  maxPhaseCount: 100,
  maxRepeatCount: 6,
} as const;

export const REPEAT_MINUTE_OPTIONS = [5, 10, 15, 30, 60] as const;

const hasNoDuplicates = (values: unknown[]) => new Set(values).size === values.length;

export const amountSchema = z.number().positive().max(SCHEDULE_LIMITS.maxAmount);

export const unitSchema = z.string().trim().min(1).max(SCHEDULE_LIMITS.maxUnitLength);

const cycleSchema = z.object({
  activeDays: z.int().min(1).max(SCHEDULE_LIMITS.maxCycleDays),
  pauseDays: z.int().min(1).max(SCHEDULE_LIMITS.maxCycleDays),
  pauseKind: z.enum(['pause', 'placebo']),
});

const phaseSchema = z.object({
  lengthDays: z.int().min(1).max(SCHEDULE_LIMITS.maxPhaseDays),
  amount: amountSchema,
});

const baseRuleSchema = z.object({
  startDate: localDateSchema,
  /** Inclusive. */
  endDate: localDateSchema.optional(),
  times: z
    .array(localTimeSchema)
    .min(1)
    .max(SCHEDULE_LIMITS.maxTimeCount)
    .refine(hasNoDuplicates)
    .overwrite(times => [...times].sort()),
  /** Per dose. */
  amount: amountSchema,
  unit: unitSchema,
});

const ruleWithTimeAmountsSchema = baseRuleSchema.extend({
  /** Overrides `amount` at the times that it lists. */
  timeAmounts: z.record(localTimeSchema, amountSchema).optional(),
});

export const scheduleRuleSchema = z
  .discriminatedUnion('type', [
    ruleWithTimeAmountsSchema.extend({ type: z.literal('daily') }),
    ruleWithTimeAmountsSchema.extend({
      type: z.literal('weekdays'),
      /** 0 is Sunday. */
      weekdays: z
        .array(z.int().min(0).max(6))
        .min(1)
        .refine(hasNoDuplicates)
        .overwrite(weekdays => [...weekdays].sort()),
    }),
    ruleWithTimeAmountsSchema.extend({
      type: z.literal('interval'),
      intervalDays: z
        .int()
        .min(SCHEDULE_LIMITS.minIntervalDays)
        .max(SCHEDULE_LIMITS.maxIntervalDays),
    }),
    ruleWithTimeAmountsSchema.extend({ type: z.literal('cycle'), cycle: cycleSchema }),
    baseRuleSchema.extend({
      type: z.literal('phased'),
      phases: z.array(phaseSchema).min(1).max(SCHEDULE_LIMITS.maxPhaseCount),
    }),
    baseRuleSchema.extend({ type: z.literal('asNeeded'), times: z.array(localTimeSchema).max(0) }),
  ])
  .refine(rule => !rule.endDate || rule.endDate >= rule.startDate, { path: ['endDate'] });

/** The part of a revision that the user edits. */
export const scheduleSchema = z.object({
  rule: scheduleRuleSchema,
  /** Null turns follow-ups off. */
  repeatMinutes: z.literal(REPEAT_MINUTE_OPTIONS).nullable(),
  repeatMax: z.int().min(0).max(SCHEDULE_LIMITS.maxRepeatCount),
});

export const scheduleRevisionSchema = scheduleSchema.extend({
  id: z.uuid(),
  medicationId: z.uuid(),
  effectiveFrom: localDateTimeSchema,
  /** True for the revision that archives a medication. It has no slots. */
  suspended: z.boolean(),
  createdAt: z.int().nonnegative(),
});

export type CycleSpec = z.infer<typeof cycleSchema>;
export type Phase = z.infer<typeof phaseSchema>;
export type ScheduleRule = z.infer<typeof scheduleRuleSchema>;
export type ScheduleType = ScheduleRule['type'];
export type Schedule = z.infer<typeof scheduleSchema>;
export type ScheduleRevision = z.infer<typeof scheduleRevisionSchema>;

export function requiresPlus(type: ScheduleType): boolean {
  return type === 'cycle' || type === 'phased';
}
