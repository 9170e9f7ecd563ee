import fc from 'fast-check';

import { TABLET_SUPPLY } from '../../../dev/scenarios/supplyScenarios';
import {
  dateArbitrary,
  PROPERTY_OPTIONS,
  ruleArbitrary,
  timeArbitrary,
} from '../../../dev/testing/arbitraries';
import { buildRule } from '../../../dev/testing/medicationInputs';
import { addDays } from '../../shared/datetime/localDate';
import { iterateSlots, type RevisionTiming } from '../schedules/revisionTimeline';
import type { ScheduleRule } from '../schedules/scheduleSchema';
import { forecastSupply } from './forecastSupply';

const START_DATE = '2027-06-10';

function forecastRule(quantity: number, rule: Partial<ScheduleRule>, settings = TABLET_SUPPLY) {
  const revisions = [
    { rule: buildRule(rule), effectiveFrom: '2027-01-01T00:00', suspended: false },
  ];
  return forecastSupply({
    quantity,
    settings,
    revisions,
    pendingDoses: [],
    projectFrom: START_DATE,
  });
}

it('scales with the amounts of a phased plan', () => {
  const phases = [1000, 250].map(amount => ({ lengthDays: 7, amount }));
  expect(forecastRule(15, { type: 'phased', phases })).toEqual({
    kind: 'runsOut',
    date: '2027-06-19',
  });
  expect(forecastRule(17.5, { type: 'phased', phases })).toEqual({ kind: 'coversPlan' });
});

it('finds a run-out date centuries ahead', () => {
  expect(forecastRule(100_000, {})).toEqual({
    kind: 'runsOut',
    date: addDays(START_DATE, 100_000),
  });
});

it('terminates for a supply that outlasts the calendar', () => {
  expect(forecastRule(10_000_000, { type: 'interval', intervalDays: 30 }).kind).toBe('coversPlan');
});

it('gets three doses of two thirds from two tablets', () => {
  const settings = { ...TABLET_SUPPLY, quantityPerDose: 0.6667 };
  expect(forecastRule(2, {}, settings)).toEqual({ kind: 'runsOut', date: '2027-06-13' });
});

it('has no date for an as-needed medication', () => {
  expect(forecastRule(0, { type: 'asNeeded', times: [] })).toEqual({ kind: 'noDosesAhead' });
});

it('agrees with subtracting one slot at a time', () => {
  const revisionArbitrary: fc.Arbitrary<RevisionTiming> = fc.record({
    rule: ruleArbitrary.map(rule => ({ ...rule, unit: 'mg' })),
    effectiveFrom: fc.tuple(dateArbitrary, timeArbitrary).map(parts => parts.join('T')),
    suspended: fc.constantFrom(false, false, true),
  });
  const settings = { ...TABLET_SUPPLY, unit: 'mg' };

  fc.assert(
    fc.property(
      fc.array(revisionArbitrary, { maxLength: 3 }),
      fc.nat(400),
      (revisions, doseCount) => {
        let quantity = 0;
        let coveredCount = 0;
        let expectedDate: string | null = null;
        for (const slot of iterateSlots(revisions, `${START_DATE}T00:00`)) {
          if (coveredCount++ === doseCount) {
            expectedDate = slot.date;
            break;
          }
          quantity += slot.amount;
        }
        const forecast = forecastSupply({
          quantity,
          settings,
          revisions,
          pendingDoses: [],
          projectFrom: START_DATE,
        });
        expect(forecast.kind === 'runsOut' ? forecast.date : null).toBe(expectedDate);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
