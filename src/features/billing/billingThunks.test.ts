import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { loadScenario } from '../../../dev/scenarios/loadScenario';
import { createTestApp, launchTestApp, type TestApp } from '../../../dev/testing/createTestApp';
import { createAppRuntime } from '../../app/createAppRuntime';
import { selectStartupStatus } from '../../app/startupSlice';
import { readSettings } from '../../shared/database/settingsRepository';
import type { Entitlement } from '../../shared/services/Billing';
import { selectSettings } from '../settings/settingsSlice';
import { checkEntitlement, purchaseProduct, restorePurchase } from './billingThunks';

const PRODUCT_ID = 'com.doseday.app.plus.yearly';

const getSettings = (app: TestApp) => selectSettings(app.store.getState());

async function returnToForeground({ services, runtime }: TestApp) {
  services.lifecycle.setState('background');
  services.lifecycle.setState('active');
  await runtime.waitUntilIdle();
}

/** Starts a check, and returns the function that answers it. */
function startSlowCheck(app: TestApp) {
  let resolveReply: (entitlement: Entitlement) => void;
  jest
    .spyOn(app.services.billing, 'entitlement')
    .mockReturnValueOnce(new Promise(resolve => (resolveReply = resolve)));
  const check = app.run(checkEntitlement());
  return (plus: boolean) => {
    resolveReply({ plus, checkedAt: app.services.clock.getNow() });
    return check;
  };
}

describe('purchaseProduct', () => {
  test.each([
    ['grant', 'purchased', true],
    ['cancel', 'cancelled', false],
    ['pending', 'pending', false],
    ['refuse', 'refused', false],
    ['offline', 'offline', false],
    ['unavailable', 'unavailable', false],
  ] as const)('%s resolves %s, with plus %s and no logged error', async (outcome, result, plus) => {
    const app = await createTestApp();
    app.services.billing.setOutcome(outcome);

    expect(await app.run(purchaseProduct(PRODUCT_ID))).toBe(result);
    expect(getSettings(app).plus).toBe(plus);
    expect(app.services.logger.getErrors()).toEqual([]);
  });

  test('logs an unexpected error', async () => {
    const app = await createTestApp();
    jest.spyOn(app.services.billing, 'purchase').mockRejectedValue(new TypeError());

    expect(await app.run(purchaseProduct(PRODUCT_ID))).toBe('unknown');
    expect(app.services.logger.getErrors()).toHaveLength(1);
  });

  test('a purchase that was not saved is recovered by the next check', async () => {
    const app = await createTestApp();
    app.services.database.failNext('write');
    expect(await app.run(purchaseProduct(PRODUCT_ID))).toBe('saveFailed');

    await returnToForeground(app);

    expect(getSettings(app).plus).toBe(true);
  });
});

describe('restorePurchase', () => {
  test('restores an earlier purchase', async () => {
    const app = await createTestApp();
    app.services.billing.setRestorable(true);

    expect(await app.run(restorePurchase())).toBe('restored');
    expect(getSettings(app).plus).toBe(true);
  });

  test('reports that there is nothing to restore', async () => {
    const app = await createTestApp();

    expect(await app.run(restorePurchase())).toBe('nothingToRestore');
  });

  test('keeps Plus when it fails', async () => {
    const app = await createTestApp({ plus: true });
    app.services.billing.setOutcome('offline');

    expect(await app.run(restorePurchase())).toBe('offline');
    expect(getSettings(app).plus).toBe(true);
  });
});

describe('the entitlement check', () => {
  test('runs at launch', async () => {
    const app = await createTestApp({ plus: true });

    expect(await readSettings(app.services.database)).toMatchObject({
      plus: true,
      plusCheckedAt: app.services.clock.getNow(),
    });
  });

  test('runs on foreground', async () => {
    const app = await createTestApp();
    app.services.billing.setPlus(true);

    await returnToForeground(app);

    expect(getSettings(app).plus).toBe(true);
  });

  test('runs on a store event', async () => {
    const app = await createTestApp();

    app.services.billing.approvePurchase();
    await app.runtime.waitUntilIdle();

    expect(getSettings(app).plus).toBe(true);
  });

  test('does not delay the launch or the reminders', async () => {
    const services = createFakeServices();
    await loadScenario('two-doses', services);
    services.billing.pause();
    const runtime = createAppRuntime(services);

    await runtime.start();

    expect(selectStartupStatus(runtime.store.getState())).toBe('ready');
    expect(services.notifier.listTriggers()).not.toEqual([]);
  });

  test.each(['offline', 'unavailable'] as const)(
    'keeps the stored value and logs nothing when the store is %s',
    async outcome => {
      const { services, runtime } = await createTestApp({ plus: true });
      runtime.stop();
      services.billing.setPlus(false);
      services.billing.setOutcome(outcome);

      const app = await launchTestApp(services);

      expect(getSettings(app)).toMatchObject({ plus: true, lapsedAt: null });
      expect(services.logger.getErrors()).toEqual([]);
    },
  );

  test('a slow reply does not overwrite a newer one', async () => {
    const app = await createTestApp();
    const answerSlowCheck = startSlowCheck(app);
    app.services.billing.setPlus(true);
    await app.run(checkEntitlement());

    await answerSlowCheck(false);

    expect(getSettings(app)).toMatchObject({ plus: true, lapsedAt: null });
  });

  test('a slow reply applies when the newer check failed', async () => {
    const app = await createTestApp();
    const answerSlowCheck = startSlowCheck(app);
    app.services.billing.setOutcome('offline');
    await app.run(checkEntitlement());

    await answerSlowCheck(true);

    expect(getSettings(app).plus).toBe(true);
  });

  test('a check that began during a purchase does not undo it', async () => {
    const app = await createTestApp();
    app.services.billing.pause();
    const purchase = app.run(purchaseProduct(PRODUCT_ID));
    const answerSlowCheck = startSlowCheck(app);
    app.services.billing.resume();
    await purchase;

    await answerSlowCheck(false);

    expect(getSettings(app).plus).toBe(true);
  });
});

describe('lapsedAt', () => {
  test('stays null for someone who never had Plus', async () => {
    const app = await createTestApp();

    expect(getSettings(app).lapsedAt).toBeNull();
  });

  test('is the time of the first check that found Plus ended', async () => {
    const app = await createTestApp({ plus: true });
    const expectedLapsedAt = app.services.clock.getNow();
    app.services.billing.setPlus(false);
    await app.run(checkEntitlement());

    await app.setLocalTime('2027-06-12T07:00');
    await returnToForeground(app);

    expect(getSettings(app)).toMatchObject({ plus: false, lapsedAt: expectedLapsedAt });
  });

  test('is cleared by a purchase', async () => {
    const app = await createTestApp({ plus: true });
    app.services.billing.setPlus(false);
    await app.run(checkEntitlement());

    await app.run(purchaseProduct(PRODUCT_ID));

    expect(getSettings(app)).toMatchObject({ plus: true, lapsedAt: null });
  });
});
