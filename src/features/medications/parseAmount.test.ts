import fc from 'fast-check';

import { createFakeLocale } from '../../../dev/fakes/createFakeLocale';
import { PROPERTY_OPTIONS } from '../../../dev/testing/arbitraries';
import { getFormatter } from '../localization/formatter';
import { describeAmountError } from './describeAmountError';
import { parseAmount } from './parseAmount';

describe.each(['.', ','])('with the decimal separator "%s"', separator => {
  test.each([
    ['0.5', 0.5],
    ['0,5', 0.5],
    ['.5', 0.5],
    ['1/2', 0.5],
    ['½', 0.5],
    ['1 1/2', 1.5],
    ['1½', 1.5],
    ['1¹⁄₂', 1.5],
    ['1/3', 0.3333],
    ['1000.5', 1000.5],
    ['0.125', 0.125],
    ['0,125', 0.125],
    [' 500\u00a0', 500],
    ['5.', 5],
    ['２５', 25],
    ['٢٥', 25],
    ['50 000', 50_000],
    ['1,000,000', 1_000_000],
    ['1,000.5', 1000.5],
    ['1.000,5', 1000.5],
    ['10000000', 10_000_000],
  ])('reads "%s" as %s', (text, value) => {
    expect(parseAmount(text, separator)).toEqual({ ok: true, value });
  });

  test.each([
    [' ', 'empty'],
    ['0', 'zero'],
    ['0,0', 'zero'],
    ['-1', 'negative'],
    ['1,2,3', 'invalid'],
    ['1e3', 'invalid'],
    ['10³', 'invalid'],
    ['two', 'invalid'],
    ['.', 'invalid'],
    ['1/0', 'invalid'],
    ['5/325', 'invalid'],
    ['11/2', 'invalid'],
    ['1 2', 'invalid'],
    ['0.00001', 'tooPrecise'],
    ['10000001', 'tooLarge'],
  ])('rejects "%s" as %s', (text, reason) => {
    expect(parseAmount(text, separator)).toEqual({ ok: false, reason });
  });
});

test.each([
  ['1,000', '.'],
  ['1.000', ','],
])('"%s" is ambiguous with the separator "%s"', (text, separator) => {
  expect(parseAmount(text, separator)).toEqual({ ok: false, reason: 'ambiguous' });
});

test.each([
  ['1.125', '.'],
  ['1,125', ','],
])('"%s" is a decimal with the separator "%s"', (text, separator) => {
  expect(parseAmount(text, separator)).toEqual({ ok: true, value: 1.125 });
});

test('the message for an ambiguous amount names both readings', () => {
  const message = describeAmountError(
    'ambiguous',
    '1,000',
    getFormatter(createFakeLocale('en-GB')),
  );
  expect(message).toContain('1000 or 1?');
});

test('reads back every formatted amount', () => {
  const amounts = fc.integer({ min: 1, max: 100_000_000 }).map(value => value / 10_000);
  fc.assert(
    fc.property(amounts, fc.constantFrom('en-US', 'de-DE'), (value, languageTag) => {
      const { formatDecimal, decimalSeparator } = getFormatter(createFakeLocale(languageTag));
      expect(parseAmount(formatDecimal(value), decimalSeparator)).toEqual({ ok: true, value });
    }),
    PROPERTY_OPTIONS,
  );
});
