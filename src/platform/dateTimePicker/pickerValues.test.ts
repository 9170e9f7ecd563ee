import { formatPickerValue, getPickerOptions } from './pickerValues';

test.each([
  ['time', '00:00'],
  ['time', '23:59'],
  ['date', '2027-03-28'],
  ['date', '2028-02-29'],
])('round-trips the %s %s', (mode, value) => {
  expect(formatPickerValue(mode, getPickerOptions({ mode, value }).value)).toBe(value);
});

test('includes the whole of the minimum and the maximum date', () => {
  const value = '2027-06-10';

  expect(
    getPickerOptions({ mode: 'date', value, minimumDate: value, maximumDate: value }),
  ).toMatchObject({
    timeZoneName: 'UTC',
    minimumDate: new Date('2027-06-10T00:00:00.000Z'),
    maximumDate: new Date('2027-06-10T23:59:59.999Z'),
  });
});

test.each([
  ['2027-05-31', '2027-06-01'],
  ['2027-07-01', '2027-06-30'],
])('clamps %s to %s', (value, expectedValue) => {
  const range = { minimumDate: '2027-06-01', maximumDate: '2027-06-30' };

  const options = getPickerOptions({ mode: 'date', value, ...range });

  expect(formatPickerValue('date', options.value)).toBe(expectedValue);
});
