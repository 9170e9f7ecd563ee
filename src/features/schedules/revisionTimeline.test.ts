import fc from 'fast-check';

import { PROPERTY_OPTIONS, ruleArbitrary, timeArbitrary } from '../../../dev/testing/arbitraries';
import { buildRule } from '../../../dev/testing/medicationInputs';
import { addDays } from '../../shared/datetime/localDate';
import { generateSlots } from './generateSlots';
import {
  findGoverningRevision,
  findNextSlots,
  generateRevisionSlots,
  getSlotDateTime,
} from './revisionTimeline';

const RANGE = { from: '2027-06-01', to: '2027-08-31' };

const revisionsArbitrary = fc.array(
  fc.record({
    rule: ruleArbitrary,
    effectiveFrom: fc
      .tuple(fc.nat(20), timeArbitrary)
      .map(([offset, time]) => `${addDays('2027-06-05', offset)}T${time}`),
    suspended: fc.constantFrom(false, false, true),
  }),
  { minLength: 1, maxLength: 4 },
);

test('each slot comes from the latest revision that is effective at its time', () => {
  fc.assert(
    fc.property(revisionsArbitrary, revisions => {
      const expected = revisions
        .filter(revision => !revision.suspended)
        .flatMap(revision =>
          generateSlots(revision.rule, RANGE).filter(
            slot => findGoverningRevision(revisions, getSlotDateTime(slot)) === revision,
          ),
        )
        .sort((first, second) => getSlotDateTime(first).localeCompare(getSlotDateTime(second)));
      expect(generateRevisionSlots(revisions, RANGE)).toEqual(expected);
    }),
    PROPERTY_OPTIONS,
  );
});

test('findNextSlots returns the same slots as a range query', () => {
  fc.assert(
    fc.property(revisionsArbitrary, revisions => {
      const slots = findNextSlots(revisions, `${RANGE.from}T00:00`, 400);
      expect(slots.filter(slot => slot.date <= RANGE.to)).toEqual(
        generateRevisionSlots(revisions, RANGE),
      );
    }),
    { ...PROPERTY_OPTIONS, numRuns: 50 },
  );
});

test('findNextSlots finds a start date that is years ahead', () => {
  const revision = {
    rule: buildRule({ startDate: '2031-01-05' }),
    effectiveFrom: '2027-06-10T00:00',
    suspended: false,
  };
  expect(findNextSlots([revision], '2027-06-10T07:00', 1)).toMatchObject([{ date: '2031-01-05' }]);
});

test('findNextSlots returns nothing after the end date', () => {
  const revision = {
    rule: buildRule({ endDate: '2027-06-10' }),
    effectiveFrom: '2027-06-10T00:00',
    suspended: false,
  };
  expect(findNextSlots([revision], '2027-06-10T08:01', 1)).toEqual([]);
});
