import { TABLET_SUPPLY } from '../../../dev/scenarios/supplyScenarios';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { getFormatter } from '../localization/formatter';
import { getInitialFormValues, parseSupplyForm, type SupplyFormValues } from './supplyForm';

const formatter = getFormatter(createFakeServices().locale);
const DOSE = { amount: 500, unit: 'mg' };

function parseSetup(changes: Partial<SupplyFormValues>, dose = DOSE) {
  const initialValues = getInitialFormValues(dose, null, formatter);
  return parseSupplyForm({ ...initialValues, ...changes }, initialValues, dose, null, formatter);
}

it.each([
  ['0', 0],
  [' 28 ', 28],
  ['27,5', 27.5],
  ['1 1/2', 1.5],
])('reads the count "%s"', (quantityText, quantity) => {
  expect(parseSetup({ quantityText }).result).toEqual({ settings: TABLET_SUPPLY, quantity });
});

it.each([
  ['', 'Enter an amount.'],
  ['-2', 'Enter zero or more.'],
])('rejects the count "%s"', (quantityText, message) => {
  expect(parseSetup({ quantityText })).toMatchObject({
    errors: { quantity: message },
    result: null,
  });
});

it('needs no conversion when the dose is in the unit of the supply', () => {
  const { result } = parseSetup(
    { quantityText: '200', perDoseText: '' },
    { amount: 2, unit: 'puff' },
  );
  expect(result?.settings).toMatchObject({ unit: 'puff', doseAmount: 2, quantityPerDose: 2 });
});

it('suggests no quantity after a unit change', () => {
  const status = { kind: 'unitChanged', settings: TABLET_SUPPLY, entryId: 'id' } as const;
  expect(getInitialFormValues({ amount: 5, unit: 'mL' }, status, formatter)).toMatchObject({
    quantityText: '',
    perDoseText: '',
  });
});
