import { createFakeLocale } from '../../../dev/fakes/createFakeLocale';
import { getFormatter } from './formatter';

const createFormatter = languageTag => getFormatter(createFakeLocale(languageTag));

test.each([
  ['en-GB', 0.5, 'mg', '0.5 mg'],
  ['de-DE', 0.5, 'mg', '0,5 mg'],
  ['en-US', 1000, 'IU', '1000 IU'],
  ['en-GB', 1, 'tablet', '1 tablet'],
  ['en-GB', 2, 'tablet', '2 tablets'],
  ['en-GB', 2, '$t(x) {{amount}}', '2 $t(x) {{amount}}'],
])('%s formats %s %s as "%s"', (languageTag, amount, unit, expected) => {
  expect(createFormatter(languageTag).formatAmount(amount, unit)).toBe(expected);
});

test.each([
  ['en-GB', /^00:30$/],
  ['en-US', /^12:30\sAM$/],
])('%s formats half past midnight as %s', (languageTag, expected) => {
  expect(createFormatter(languageTag).formatTime('00:30')).toMatch(expected);
});

test.each([
  ['2027-06-09', 'Yesterday'],
  ['2027-06-11', 'Tomorrow'],
  ['2026-06-08', '8 Jun 2026'],
])('formatRelativeDate gives %s as "%s"', (date, expected) => {
  expect(createFormatter('en-GB').formatRelativeDate(date, '2027-06-10')).toBe(expected);
});

test('a locale with another default calendar gets the Gregorian year', () => {
  expect(createFormatter('th-TH').formatDate('2027-06-10', 'monthYear')).toContain('2027');
});
