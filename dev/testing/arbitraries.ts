import fc from 'fast-check';

import type { ScheduleRule } from '../../src/features/schedules/scheduleSchema';
import { addDays } from '../../src/shared/datetime/localDate';

export const PROPERTY_OPTIONS = { seed: 20270610, numRuns: 200 };

/** Includes half-hour offsets, a half-hour shift and transitions at midnight. */
export const timeZoneArbitrary = fc.constantFrom(
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago',
  'America/Havana',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'UTC',
);

export const dateArbitrary = fc.nat(730).map(offset => addDays('2027-01-01', offset));

export const timeArbitrary = fc
  .tuple(fc.nat(23), fc.constantFrom('00', '15', '30', '59'))
  .map(([hour, minutes]) => `${String(hour).padStart(2, '0')}:${minutes}`);

const dayCountArbitrary = fc.integer({ min: 1, max: 30 });

const patternArbitrary = fc.oneof(
  fc.record({ type: fc.constant('daily' as const) }),
  fc.record({
    type: fc.constant('weekdays' as const),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  }),
  fc.record({
    type: fc.constant('interval' as const),
    intervalDays: fc.integer({ min: 2, max: 30 }),
  }),
  fc.record({
    type: fc.constant('cycle' as const),
    cycle: fc.record({
      activeDays: dayCountArbitrary,
      pauseDays: dayCountArbitrary,
      pauseKind: fc.constantFrom('pause' as const, 'placebo' as const),
    }),
  }),
  fc.record({
    type: fc.constant('phased' as const),
    phases: fc.array(fc.record({ lengthDays: dayCountArbitrary, amount: dayCountArbitrary }), {
      minLength: 1,
      maxLength: 4,
    }),
  }),
);

/** Any scheduled rule that starts within a month of 2027-06-10. */
export const ruleArbitrary: fc.Arbitrary<ScheduleRule> = fc
  .tuple(
    patternArbitrary,
    fc.integer({ min: -30, max: 30 }).map(offset => addDays('2027-06-10', offset)),
    fc.uniqueArray(timeArbitrary, { minLength: 1, maxLength: 4 }),
    fc.integer({ min: 1, max: 3 }),
  )
  .map(([pattern, startDate, times, amount]) => ({
    ...pattern,
    startDate,
    times: [...times].sort(),
    amount,
    unit: 'mg',
  }));
