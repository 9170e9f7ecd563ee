import { createTestApp, type TestApp } from '../../../dev/testing/createTestApp';
import { selectSettings } from '../settings/settingsSlice';
import { LOCK_TIMEOUT_MS, selectLockStatus, selectShouldPrompt } from './appLockSlice';
import { authenticateIfLocked, setLockEnabled, unlockApp } from './appLockThunks';

const getStatus = (app: TestApp) => selectLockStatus(app.store.getState());
const shouldPrompt = (app: TestApp) => selectShouldPrompt(app.store.getState());
const isLockEnabled = (app: TestApp) => selectSettings(app.store.getState()).lockEnabled;

const createLockedApp = () => createTestApp({ scenario: 'locked' });

async function createUnlockedApp() {
  const app = await createLockedApp();
  await app.run(unlockApp());
  return app;
}

function leaveApp({ services: { clock, lifecycle } }: TestApp, durationMs: number) {
  lifecycle.setState('background');
  clock.setNow(clock.getNow() + durationMs);
}

function leaveAndReturn(app: TestApp, durationMs: number) {
  leaveApp(app, durationMs);
  app.services.lifecycle.setState('active');
}

/** Opens a prompt, and returns the function that closes it with a result. */
function openPrompt(app: TestApp, thunk) {
  const { authenticator } = app.services;
  authenticator.pause();
  const prompt = app.run(thunk);
  return result => {
    authenticator.setResult(result);
    authenticator.resume();
    return prompt;
  };
}

describe('locking', () => {
  test('a cold start is locked', async () => {
    expect(getStatus(await createLockedApp())).toBe('locked');
  });

  test.each([
    [LOCK_TIMEOUT_MS - 1, 'unlocked'],
    [LOCK_TIMEOUT_MS, 'locked'],
  ])('after %i ms in the background the app is %s', async (durationMs, expectedStatus) => {
    const app = await createUnlockedApp();

    leaveAndReturn(app, durationMs);

    expect(getStatus(app)).toBe(expectedStatus);
  });

  test('content stays concealed from the background until the app is active', async () => {
    const app = await createUnlockedApp();

    leaveApp(app, 0);
    app.services.lifecycle.setState('inactive');

    expect(getStatus(app)).toBe('concealed');
  });

  test('setting the clock back does not bypass the timeout', async () => {
    const app = await createUnlockedApp();

    leaveApp(app, 2 * LOCK_TIMEOUT_MS);
    app.services.clock.setLocalTime('2027-06-10T07:00');
    app.services.lifecycle.setState('active');

    expect(getStatus(app)).toBe('locked');
  });

  test('a short absence does not unlock a locked app', async () => {
    const app = await createLockedApp();

    leaveAndReturn(app, 1);

    expect(getStatus(app)).toBe('locked');
  });

  test('with the lock off nothing is concealed', async () => {
    const app = await createTestApp();

    leaveApp(app, LOCK_TIMEOUT_MS);

    expect(getStatus(app)).toBe('unlocked');
  });
});

describe('the prompt', () => {
  test('is not due in the background', async () => {
    const app = await createLockedApp();

    leaveApp(app, 0);

    expect(shouldPrompt(app)).toBe(false);
  });

  test.each(['cancelled', 'failed'] as const)('keeps the app locked when %s', async result => {
    const app = await createLockedApp();
    app.services.authenticator.setResult(result);

    await app.run(unlockApp());

    expect(getStatus(app)).toBe('locked');
  });

  test('keeps the app locked when the OS rejects both calls', async () => {
    const app = await createLockedApp();
    app.services.authenticator.failNext('isDeviceSecure');
    app.services.authenticator.failNext('authenticate');

    expect(await app.run(unlockApp())).toBe('failed');
    expect(getStatus(app)).toBe('locked');
  });

  test('is skipped once the passcode has been removed', async () => {
    const app = await createLockedApp();
    app.services.authenticator.setDeviceSecure(false);
    app.services.authenticator.setResult('failed');

    await app.run(unlockApp());

    expect(getStatus(app)).toBe('unlocked');
  });

  test('opens once for two requests', async () => {
    const app = await createLockedApp();

    await Promise.all([app.run(unlockApp()), app.run(unlockApp())]);

    expect(app.services.authenticator.getPromptCount()).toBe(1);
  });

  test('is due again on the next visit after a cancellation', async () => {
    const app = await createLockedApp();
    await openPrompt(app, unlockApp())('cancelled');

    leaveAndReturn(app, 0);

    expect(shouldPrompt(app)).toBe(true);
  });

  test('is not reopened by the return from a cancelled passcode screen', async () => {
    const app = await createLockedApp();
    const closePrompt = openPrompt(app, unlockApp());

    leaveApp(app, 0);
    await closePrompt('cancelled');
    app.services.lifecycle.setState('active');

    expect(shouldPrompt(app)).toBe(false);
  });

  test('time on the passcode screen does not lock the app again', async () => {
    const app = await createLockedApp();
    const closePrompt = openPrompt(app, unlockApp());

    leaveApp(app, 2 * LOCK_TIMEOUT_MS);
    await closePrompt('success');
    app.services.lifecycle.setState('active');

    expect(getStatus(app)).toBe('unlocked');
  });

  test('leaving during a prompt does not stop the timeout', async () => {
    const app = await createUnlockedApp();
    const closePrompt = openPrompt(app, authenticateIfLocked());

    leaveApp(app, 2 * LOCK_TIMEOUT_MS);
    await closePrompt('cancelled');
    app.services.lifecycle.setState('active');

    expect(getStatus(app)).toBe('locked');
  });
});

describe('setLockEnabled', () => {
  test('turns the lock on after one prompt, and leaves the app unlocked', async () => {
    const app = await createTestApp({ plus: true });

    await app.run(setLockEnabled(true));

    expect([isLockEnabled(app), getStatus(app)]).toEqual([true, 'unlocked']);
    expect(app.services.authenticator.getPromptCount()).toBe(1);
  });

  test('does not turn the lock on without a passcode', async () => {
    const app = await createTestApp({ plus: true });
    app.services.authenticator.setDeviceSecure(false);

    expect(await app.run(setLockEnabled(true))).toBe('noPasscode');
    expect(isLockEnabled(app)).toBe(false);
  });

  test('does not turn the lock off without authentication', async () => {
    const app = await createUnlockedApp();
    app.services.authenticator.setResult('cancelled');

    await app.run(setLockEnabled(false));

    expect(isLockEnabled(app)).toBe(true);
  });

  test('reports a failed write', async () => {
    const app = await createTestApp({ plus: true });
    app.services.database.failNext('write');

    expect(await app.run(setLockEnabled(true))).toBe('saveFailed');
    expect(isLockEnabled(app)).toBe(false);
  });

  test('snapshot protection follows the setting', async () => {
    const app = await createUnlockedApp();
    expect(app.services.authenticator.isSnapshotProtected()).toBe(true);

    await app.run(setLockEnabled(false));

    expect(app.services.authenticator.isSnapshotProtected()).toBe(false);
  });
});

describe('authenticateIfLocked', () => {
  test('resolves true without a prompt when the lock is off', async () => {
    const app = await createTestApp();

    expect(await app.run(authenticateIfLocked())).toBe(true);
    expect(app.services.authenticator.getPromptCount()).toBe(0);
  });

  test.each([
    ['success', true],
    ['cancelled', false],
    ['failed', false],
  ] as const)('resolves the result %s as %s', async (result, expected) => {
    const app = await createUnlockedApp();
    app.services.authenticator.setResult(result);

    expect(await app.run(authenticateIfLocked())).toBe(expected);
  });
});
