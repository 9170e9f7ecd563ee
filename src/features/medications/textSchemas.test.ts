import { createFakeLocale } from '../../../dev/fakes/createFakeLocale';
import { getFormatter } from '../localization/formatter';
import { createAmountTextSchema, createUnitTextSchema } from './textSchemas';

const formatter = getFormatter(createFakeLocale('en-GB'));

test.each([
  ['MG', 'mg'],
  [' Tablets ', 'tablet'],
  ['ml', 'mL'],
  ['I.U.', 'IU'],
  ['µg', 'mcg'],
  ['Heaped  spoon', 'Heaped spoon'],
  ['constructor', 'constructor'],
])('reads the unit "%s" as "%s"', (text, expected) => {
  expect(createUnitTextSchema(formatter).parse(text)).toBe(expected);
});

test('rejects a unit that is too long and names its length', () => {
  const { error } = createUnitTextSchema(formatter).safeParse('x'.repeat(30));
  expect(error?.issues[0]?.message).toBe('Use at most 24 characters. This has 30.');
});

test('describes an ambiguous amount', () => {
  const { error } = createAmountTextSchema(formatter).safeParse('1,000');
  expect(error?.issues[0]?.message).toBe('Do you mean 1000 or 1? Type it that way.');
});
