import fc from 'fast-check';

import { dateArbitrary, PROPERTY_OPTIONS } from '../../../dev/testing/arbitraries';
import { addDays, getMonthRange, listDates } from './localDate';

test('listDates equals adding one day at a time', () => {
  fc.assert(
    fc.property(dateArbitrary, fc.integer({ min: -40, max: 100 }), (from, dayCount) => {
      const expected = Array.from({ length: dayCount }, (_, offset) => addDays(from, offset));
      expect(listDates({ from, to: addDays(from, dayCount - 1) })).toEqual(expected);
    }),
    PROPERTY_OPTIONS,
  );
});

test('getMonthRange includes a leap day', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});
