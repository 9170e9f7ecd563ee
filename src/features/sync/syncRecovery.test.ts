import { createFakeSyncApi } from '../../../dev/fakes/createFakeSyncApi';
import { createFakeSyncServer } from '../../../dev/fakes/createFakeSyncServer';
import {
  createDevice,
  getSyncStatus,
  pairDevices,
  readLiveRecords,
  readSecret,
  restartDevice,
  stopDevices,
  syncDevices,
  TEST_SERVER_URL,
} from '../../../dev/testing/syncDevices';
import { SyncApiError } from '../../shared/services/SyncApi';
import { confirmDoses } from '../doses/doseThunks';
import { selectSettings } from '../settings/settingsSlice';
import { createSecret } from './storeKeys';
import { changeServer, deleteServerCopy, disableSync, enableSync, joinStore } from './syncThunks';

afterEach(stopDevices);

const isEnabled = device => selectSettings(device.store.getState()).syncEnabled;

/** A synced device with a medication and its schedule: two records. */
async function createOwner(server = createFakeSyncServer()) {
  const owner = await createDevice(createFakeSyncApi(server), { scenario: 'two-doses' });
  await owner.run(enableSync());
  return { server, owner };
}

async function takeFirstDose(device) {
  const [event] = await device.readEvents();
  await device.run(confirmDoses([event.id], 'taken'));
}

describe('the secret', () => {
  test('is kept while sync is off, and queued changes upload afterwards', async () => {
    const { server, owner } = await createOwner();
    const secret = await readSecret(owner);
    await owner.run(disableSync());
    await takeFirstDose(owner);
    expect(server.listRecords()).toHaveLength(2);

    await owner.run(enableSync());
    expect(await readSecret(owner)).toBe(secret);
    expect(server.listRecords()).toHaveLength(3);
  });

  test('is not replaced after a keychain read error', async () => {
    const { owner } = await createOwner();
    const secret = await readSecret(owner);
    await owner.run(disableSync());
    owner.services.keychain.failNext('getSecret');
    await expect(owner.run(enableSync())).rejects.toThrow();
    expect(await readSecret(owner)).toBe(secret);
  });

  test('that cannot be read fails the attempt and leaves sync on', async () => {
    const { owner } = await createOwner();
    owner.services.keychain.failAlways('getSecret');
    await takeFirstDose(owner);
    expect(isEnabled(owner)).toBe(true);
    expect(getSyncStatus(owner)).toMatchObject({ failure: 'device', summary: { queuedCount: 1 } });
  });

  test('that a device transfer left behind turns sync off and says so', async () => {
    const { owner } = await createOwner();
    await owner.services.keychain.deleteSecret();
    const transferred = await restartDevice(owner);
    expect(isEnabled(transferred)).toBe(false);
    expect(getSyncStatus(transferred).summary.stopReason).toBe('secretMissing');
    expect(await transferred.services.keychain.getSecret()).toBeNull();
  });
});

describe('the cursor', () => {
  test('that outlives the database is ignored, so a reinstall restores everything', async () => {
    const { server, owner } = await createOwner();
    owner.runtime.stop();
    const { flags, keychain } = owner.services;
    const reinstalled = await createDevice(createFakeSyncApi(server), { flags, keychain });
    await reinstalled.run(enableSync());
    expect(await readLiveRecords(reinstalled)).toEqual(await readLiveRecords(owner));
  });

  test('that is ahead of an older copy of the database is ignored', async () => {
    const { owner } = await createOwner();
    const olderCopy = await owner.services.database.exportBytes();
    await takeFirstDose(owner);
    const expected = await readLiveRecords(owner);

    await owner.services.database.importBytes(olderCopy);
    expect(await readLiveRecords(await restartDevice(owner))).toEqual(expected);
  });

  test('that is lost causes a full pull which changes nothing', async () => {
    const { owner } = await createOwner();
    await takeFirstDose(owner);
    const expected = await readLiveRecords(owner);
    const pushCount = owner.syncApi.getRequests().filter(name => name === 'push').length;

    await owner.services.flags.removeItem('syncCursor');
    await syncDevices(owner);
    expect(await readLiveRecords(owner)).toEqual(expected);
    expect(owner.syncApi.getRequests().filter(name => name === 'push')).toHaveLength(pushCount);
  });
});

describe('a lost store', () => {
  test('is uploaded again, including records that came from another device', async () => {
    const { server, owner } = await createOwner();
    const second = await createDevice(createFakeSyncApi(server));
    await pairDevices(owner, second);
    owner.runtime.stop();

    server.wipeDatabase();
    await syncDevices(second);
    expect(server.listRecords()).toHaveLength(2);
  });

  test('is noticed when it happens between the first push and the first cursor', async () => {
    const server = createFakeSyncServer();
    const owner = await createDevice(createFakeSyncApi(server), { scenario: 'two-doses' });
    owner.syncApi.setInterceptor(async (operation, send) => {
      const result = send();
      if (operation === 'push') {
        owner.syncApi.setInterceptor(null);
        server.wipeDatabase();
      }
      return result;
    });
    await owner.run(enableSync());
    await syncDevices(owner);
    expect(server.listRecords()).toHaveLength(2);
  });
});

describe('deleting the store', () => {
  test('turns sync off everywhere, erases the secret and keeps the local data', async () => {
    const { server, owner } = await createOwner();
    const second = await createDevice(createFakeSyncApi(server));
    await pairDevices(owner, second);

    await owner.run(deleteServerCopy());
    await syncDevices(second);
    expect(server.listRecords()).toEqual([]);
    for (const device of [owner, second]) {
      expect(isEnabled(device)).toBe(false);
      expect(await device.services.keychain.getSecret()).toBeNull();
      expect(await readLiveRecords(device)).toHaveLength(2);
    }
    expect(getSyncStatus(owner).summary.stopReason).toBeNull();
    expect(getSyncStatus(second).summary.stopReason).toBe('storeDeleted');
  });

  test('changes nothing while offline', async () => {
    const { owner } = await createOwner();
    owner.syncApi.setOffline(true);
    await expect(owner.run(deleteServerCopy())).rejects.toMatchObject({ kind: 'network' });
    expect(isEnabled(owner)).toBe(true);
    expect(await owner.services.keychain.getSecret()).not.toBeNull();
  });

  test('is followed by a new store with everything when sync is turned on again', async () => {
    const { server, owner } = await createOwner();
    await owner.run(deleteServerCopy());
    await owner.run(enableSync());
    expect(server.listRecords()).toHaveLength(2);
  });
});

describe('joining', () => {
  test('with a code that has no data keeps the current secret', async () => {
    const { owner } = await createOwner();
    const secret = await readSecret(owner);
    expect(await owner.run(joinStore(createSecret(), TEST_SERVER_URL))).toBe('noData');
    expect(await readSecret(owner)).toBe(secret);
  });

  test("with a deleted store's code says so", async () => {
    const { owner } = await createOwner();
    const secret = await readSecret(owner);
    await owner.run(deleteServerCopy());
    expect(await owner.run(joinStore(secret, TEST_SERVER_URL))).toBe('storeDeleted');
  });

  test('another store uploads records that were already synced to the first', async () => {
    const { server, owner } = await createOwner();
    const other = await createDevice(createFakeSyncApi(server));
    await other.addMedication({ name: 'Ramipril' });
    await pairDevices(other, owner);
    expect(await readLiveRecords(other)).toHaveLength(4);
  });
});

describe('changing the server', () => {
  test('uploads everything to the new one', async () => {
    const servers = [createFakeSyncApi(), createFakeSyncApi()];
    const routeRequest =
      operation =>
      (store, ...args) =>
        servers[store.serverUrl === TEST_SERVER_URL ? 0 : 1][operation](store, ...args);
    const routes = ['push', 'pull', 'subscribe'].map(name => [name, routeRequest(name)]);
    const syncApi = { ...servers[0], ...Object.fromEntries(routes) };
    const owner = await createDevice(syncApi, { scenario: 'two-doses' });
    await owner.run(enableSync());

    await owner.run(changeServer('https://other.example.com'));
    expect(servers[1].server.listRecords()).toHaveLength(2);
    expect(servers.map(({ server }) => server.getSubscriptionCount())).toEqual([0, 1]);
  });

  test('keeps the old address when no sync server answers at the new one', async () => {
    const { owner } = await createOwner();
    owner.syncApi.failNext('checkHealth', new SyncApiError('invalidResponse'));
    await expect(owner.run(changeServer('https://other.example.com'))).rejects.toThrow();
    expect(getSyncStatus(owner).summary.serverUrl).toBe(TEST_SERVER_URL);
  });
});

/** From its `stepCount`th call on, every storage and network call fails, as in a killed process. */
function killAfterSteps({ services }, stepCount) {
  const { database, flags, syncApi } = services;
  const state = { remainingSteps: stepCount, isKilled: false };
  const restorers = [
    [database, 'transaction'],
    [database, 'execute'],
    [flags, 'setItem'],
    [flags, 'removeItem'],
    [syncApi, 'push'],
    [syncApi, 'pull'],
  ].map(([service, method]) => {
    const original = service[method];
    service[method] = (...args) => {
      state.isKilled ||= state.remainingSteps-- === 0;
      return state.isKilled ? Promise.reject(new Error('Process killed')) : original(...args);
    };
    return () => (service[method] = original);
  });
  return { state, restore: () => restorers.forEach(restore => restore()) };
}

test('a process killed at any step of a sync loses nothing', async () => {
  let stepCount = 0;
  for (let wasKilled = true; wasKilled; stepCount++) {
    const { server, owner } = await createOwner(createFakeSyncServer({ pageSize: 2 }));
    await takeFirstDose(owner);
    const second = await createDevice(createFakeSyncApi(server));
    await second.addMedication({ name: 'Ramipril' });
    await second.services.keychain.setSecret(await readSecret(owner));
    const expectedRecords = [...(await readLiveRecords(owner)), ...(await readLiveRecords(second))];
    second.runtime.stop();
    await second.run(enableSync());

    const { state, restore } = killAfterSteps(second, stepCount);
    const killed = await restartDevice(second);
    restore();
    wasKilled = state.isKilled;
    const restarted = await restartDevice(killed);
    await syncDevices(owner);

    for (const device of [owner, restarted]) {
      expect(new Set(await readLiveRecords(device))).toEqual(new Set(expectedRecords));
    }
    await stopDevices();
  }
  expect(stepCount).toBeGreaterThan(20);
});
