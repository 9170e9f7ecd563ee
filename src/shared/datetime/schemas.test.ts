import { localDateSchema, localDateTimeSchema, localTimeSchema } from './schemas';

test.each([
  ['2028-02-29', true, localDateSchema],
  ['2027-02-29', false, localDateSchema],
  ['0001-01-01', false, localDateSchema],
  ['23:59', true, localTimeSchema],
  ['24:00', false, localTimeSchema],
  ['08:00:00', false, localTimeSchema],
  ['2027-06-10T08:00', true, localDateTimeSchema],
  ['2027-06-10T08:00Z', false, localDateTimeSchema],
  ['2027-06-31T08:00', false, localDateTimeSchema],
])('%s is valid: %s', (text, expected, schema) => {
  expect(schema.safeParse(text).success).toBe(expected);
});
