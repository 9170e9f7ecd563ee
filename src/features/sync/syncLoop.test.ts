import { createFakeSyncApi } from '../../../dev/fakes/createFakeSyncApi';
import {
  createDevice,
  getSyncStatus,
  pairDevices,
  restartDevice,
  stopDevices,
  syncDevices,
} from '../../../dev/testing/syncDevices';
import { SyncApiError } from '../../shared/services/SyncApi';
import { confirmDoses } from '../doses/doseThunks';
import { getBackoffDelay } from './getBackoffDelay';
import { disableSync, enableSync } from './syncThunks';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));

afterEach(async () => {
  await stopDevices();
  jest.useRealTimers();
});

async function createSyncedDevice() {
  const device = await createDevice(createFakeSyncApi(), { scenario: 'two-doses' });
  await device.run(enableSync());
  const [{ id: eventId }] = await device.readEvents();
  return { device, eventId, server: device.syncApi.server };
}

/** Counts the requests that `action` causes. */
async function countRequests(device, action) {
  const initialCount = device.syncApi.getRequests().length;
  await action();
  await device.runtime.waitUntilIdle();
  return device.syncApi.getRequests().length - initialCount;
}

async function runEveryTrigger(device) {
  const { lifecycle, backgroundScheduler } = device.services;
  await device.addMedication({ name: 'Ramipril' });
  await device.setLocalTime('2027-06-11T09:00');
  lifecycle.setState('background');
  await backgroundScheduler.runTask();
  lifecycle.setState('active');
  await jest.advanceTimersByTimeAsync(3_600_000);
  await restartDevice(device);
}

describe('with sync off', () => {
  test('a new install makes no request', async () => {
    const device = await createDevice(createFakeSyncApi(), { scenario: 'two-doses' });
    await runEveryTrigger(device);
    expect(device.syncApi.getRequests()).toEqual([]);
  });

  test('a device that synced before closes its socket and cancels its retry', async () => {
    const { device, server } = await createSyncedDevice();
    device.syncApi.failNext('pull', new SyncApiError('network'));
    await syncDevices(device);
    await device.run(disableSync());
    expect(server.getSubscriptionCount()).toBe(0);
    expect(await countRequests(device, () => runEveryTrigger(device))).toBe(0);
  });

  test('an attempt in progress sends nothing more', async () => {
    const { device, server, eventId } = await createSyncedDevice();
    device.syncApi.setInterceptor(async (_operation, send) => {
      await device.store.dispatch(disableSync());
      return send();
    });
    expect(await countRequests(device, () => device.run(confirmDoses([eventId], 'taken')))).toBe(1);
    expect(server.listRecords()).toHaveLength(2);
  });
});

test('logging and the refresh do not wait for a stalled request', async () => {
  const { device, eventId } = await createSyncedDevice();
  device.syncApi.pause();
  await device.runtime.refresh();
  await device.store.dispatch(confirmDoses([eventId], 'taken'));
  await device.runtime.refresh();

  const triggers = device.services.notifier.listTriggers();
  device.syncApi.resume();
  expect(triggers.flatMap(trigger => trigger.eventIds)).not.toContain(eventId);
  expect(triggers).not.toEqual([]);
});

test('an attempt with nothing to exchange writes no row', async () => {
  const { device } = await createSyncedDevice();
  device.services.database.resetCounters();
  expect(await countRequests(device, () => syncDevices(device))).toBe(1);
  expect(device.services.database.getCounters().writtenRowCount).toBe(0);
});

describe('in the background', () => {
  test('the socket is closed, and a background fetch waits for the pull', async () => {
    const { device, server, eventId } = await createSyncedDevice();
    const other = await createDevice(createFakeSyncApi(server));
    await pairDevices(device, other);
    other.services.lifecycle.setState('background');
    await device.run(confirmDoses([eventId], 'taken'));
    expect(server.getSubscriptionCount()).toBe(1);
    expect((await other.readEvents())[0].status).toBe('pending');

    await other.services.backgroundScheduler.runTask();
    expect((await other.readEvents())[0].status).toBe('taken');
  });

  test('a background fetch makes one attempt during the backoff, and then ends', async () => {
    const { device } = await createSyncedDevice();
    device.syncApi.setOffline(true);
    await syncDevices(device);
    device.services.lifecycle.setState('background');
    expect(await countRequests(device, device.services.backgroundScheduler.runTask)).toBe(1);
  });

  test('a long upload needs no timer', async () => {
    const device = await createDevice(createFakeSyncApi(), { scenario: 'typical' });
    device.services.lifecycle.setState('background');
    await device.run(enableSync());
    expect(device.syncApi.server.listRecords().length).toBeGreaterThan(500);
  });
});

describe('after a failure', () => {
  test.each(['network', 'invalidResponse', 'unavailable', 'quotaExceeded', 'rejected'])(
    'of kind %s the change stays queued until the retry',
    async kind => {
      const { device, server, eventId } = await createSyncedDevice();
      device.syncApi.failNext('push', new SyncApiError(kind));
      await device.run(confirmDoses([eventId], 'taken'));
      expect(getSyncStatus(device)).toMatchObject({ failure: kind, summary: { queuedCount: 1 } });

      await countRequests(device, () => jest.advanceTimersByTimeAsync(2000));
      expect(server.listRecords()).toHaveLength(3);
      expect(getSyncStatus(device)).toMatchObject({ failure: null, summary: { queuedCount: 0 } });
    },
  );

  test('a change waits for the backoff, but a return to the foreground does not', async () => {
    const { device, eventId } = await createSyncedDevice();
    device.syncApi.setOffline(true);
    await syncDevices(device);
    expect(await countRequests(device, () => device.run(confirmDoses([eventId], 'taken')))).toBe(0);

    device.services.lifecycle.setState('background');
    expect(await countRequests(device, () => device.services.lifecycle.setState('active'))).toBe(1);
  });

  test('nothing is sent before Retry-After ends, not even on request', async () => {
    const { device } = await createSyncedDevice();
    device.syncApi.failNext('pull', new SyncApiError('unavailable', 600_000));
    await syncDevices(device);

    expect(await countRequests(device, () => syncDevices(device))).toBe(0);
    expect(await countRequests(device, () => jest.advanceTimersByTimeAsync(599_000))).toBe(0);
    expect(await countRequests(device, () => jest.advanceTimersByTimeAsync(1000))).toBe(1);
  });

  test('the backoff doubles, has jitter and is capped at five minutes', () => {
    expect([1, 2, 3, 5000].map(count => getBackoffDelay(count, 1))).toEqual([
      2000, 4000, 8000, 300_000,
    ]);
    expect(getBackoffDelay(3, 0)).toBe(4000);
  });

  test('a closed socket is opened again', async () => {
    const { device, server } = await createSyncedDevice();
    server.closeSubscriptions();
    await countRequests(device, () => jest.advanceTimersByTimeAsync(2000));
    expect(server.getSubscriptionCount()).toBe(1);
  });
});
