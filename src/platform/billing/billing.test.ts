import { BillingError } from '../../shared/services/Billing';
import { createStoreKitBilling } from './createStoreKitBilling';
import { createUnavailableBilling } from './createUnavailableBilling';

const MONTHLY_ID = 'com.doseday.app.plus.monthly';
const LIFETIME_ID = 'com.doseday.app.plus.lifetime';

const createBilling = storeKit => createStoreKitBilling(storeKit, { getNow: () => 1000 });

test('lists the products that the store sells, shortest period first', async () => {
  const billing = createBilling({
    getProducts: async () => [
      { id: LIFETIME_ID, displayPrice: '39,99 €' },
      { id: MONTHLY_ID, displayPrice: '1,99 €' },
    ],
  });

  expect(await billing.getProducts()).toEqual([
    { id: MONTHLY_ID, period: 'month', displayPrice: '1,99 €' },
    { id: LIFETIME_ID, period: 'lifetime', displayPrice: '39,99 €' },
  ]);
});

test('is unavailable when the store returns no product', async () => {
  const billing = createBilling({ getProducts: async () => [] });

  await expect(billing.getProducts()).rejects.toMatchObject({ code: 'unavailable' });
});

test.each([
  [[MONTHLY_ID], true],
  [['com.doseday.app.other'], false],
  [[], false],
])('with the transactions %j, plus is %s', async (productIds, plus) => {
  const billing = createBilling({ getEntitledProductIds: async () => productIds });

  expect(await billing.entitlement()).toEqual({ plus, checkedAt: 1000 });
});

test('restore reads the entitlement after the sync', async () => {
  let productIds = [];
  const billing = createBilling({
    syncTransactions: async () => (productIds = [LIFETIME_ID]),
    getEntitledProductIds: async () => productIds,
  });

  expect((await billing.restore()).plus).toBe(true);
});

test.each([
  ['offline', 'offline'],
  ['refused', 'refused'],
  ['EUNSPECIFIED', 'unknown'],
])('maps the native code %s to %s', async (code, expectedCode) => {
  const billing = createBilling({ purchase: () => Promise.reject({ code }) });

  await expect(billing.purchase(MONTHLY_ID)).rejects.toEqual(new BillingError(expectedCode));
});

test.each(['getProducts', 'purchase', 'restore', 'entitlement'])(
  'without a store, %s rejects as unavailable',
  async method => {
    await expect(createUnavailableBilling()[method]()).rejects.toMatchObject({
      code: 'unavailable',
    });
  },
);
