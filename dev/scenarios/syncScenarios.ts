import { upsertDeferredRecords } from '../../src/features/sync/deferredRecordRepository';
import { deriveStoreKeys } from '../../src/features/sync/storeKeys';
import { writeCheckpoint } from '../../src/features/sync/syncCursor';
import { type SyncState, updateSyncState } from '../../src/features/sync/syncState';
import { writeSettings } from '../../src/shared/database/settingsRepository';
import { MS_PER_HOUR } from '../../src/shared/datetime/localDateTime';
import { SyncApiError } from '../../src/shared/services/SyncApi';
import type { FakeServices } from '../fakes/createFakeServices';
import { createFakeSyncApi } from '../fakes/createFakeSyncApi';
import { createFakeSyncServer } from '../fakes/createFakeSyncServer';
import { baseScenarios, seedTypical } from './baseScenarios';
import { getSeedMedicationId, type Scenario, seedMedication } from './seedMedication';

/** The secret of the in-memory store that these scenarios use in place of the server. */
export const SCENARIO_SECRET = '3f8a1c5e7b9d2046e1a3c5f7092b4d68';

const CONNECTION_ID = 'scenario';

function installFakeSyncApi(services: FakeServices, server = createFakeSyncServer()) {
  const syncApi = createFakeSyncApi(server);
  services.syncApi = syncApi;
  services.appInfo.defaultSyncUrl = 'https://sync.example.com';
  return syncApi;
}

/** Sync is on, and last succeeded two hours ago. */
async function seedConnection(services: FakeServices, state: Partial<SyncState> = {}) {
  const { clock, database, flags, keychain } = services;
  await baseScenarios['free-limit'](services);
  await keychain.setSecret(SCENARIO_SECRET);
  await writeSettings(database, { syncEnabled: true });
  await updateSyncState(database, { connectionId: CONNECTION_ID, isCodeSaved: true, ...state });
  await writeCheckpoint(flags, {
    cursor: '',
    connectionId: CONNECTION_ID,
    pageCount: 0,
    lastSyncedAt: clock.getNow() - 2 * MS_PER_HOUR,
  });
  return installFakeSyncApi(services);
}

/** The store of `SCENARIO_SECRET`, with two pages of one record. */
function installPagedStore(services: FakeServices) {
  const server = createFakeSyncServer({ pageSize: 1 });
  const records = ['first', 'second'].map(name => ({
    id: getSeedMedicationId(name),
    type: 'medication',
    updatedAt: new Date(services.clock.getNow()).toISOString(),
    payload: '',
  }));
  server.push(deriveStoreKeys(SCENARIO_SECRET).storeKey, records);
  return installFakeSyncApi(services, server);
}

/** After `requestCount` requests of `interruptedOperation`, `createReply` answers. The default stalls. */
function interruptRequests(
  syncApi: ReturnType<typeof createFakeSyncApi>,
  interruptedOperation: 'push' | 'pull',
  requestCount: number,
  createReply = () => new Promise<never>(() => {}),
) {
  let remainingCount = requestCount;
  syncApi.setInterceptor(async (operation, send) =>
    operation === interruptedOperation && remainingCount-- <= 0 ? createReply() : send(),
  );
}

export const syncScenarios = {
  async 'sync-off'(services) {
    await baseScenarios['free-limit'](services);
    installFakeSyncApi(services);
  },
  async 'sync-no-server'(services) {
    installFakeSyncApi(services);
    services.appInfo.defaultSyncUrl = null;
  },
  'sync-on': async services => void (await seedConnection(services)),
  'sync-offline': async services => (await seedConnection(services)).setOffline(true),
  'sync-stale': async services =>
    (await seedConnection(services, { hasOtherDevices: true })).setOffline(true),
  async 'sync-deleted'(services) {
    const { server } = await seedConnection(services);
    server.deleteStore(deriveStoreKeys(SCENARIO_SECRET).storeKey);
  },
  /** A full server, an unreadable record and a record from a newer app. */
  async 'sync-problems'(services) {
    const id = getSeedMedicationId('unreadable');
    const syncApi = await seedConnection(services, { unreadableIds: [id] });
    syncApi.failAlways('push', new SyncApiError('quotaExceeded'));
    await upsertDeferredRecords(services.database, [
      {
        id: getSeedMedicationId('deferred'),
        type: 'medication',
        updatedAt: new Date(services.clock.getNow()).toISOString(),
        json: '{"version":2}',
      },
    ]);
  },
  /** Turning sync on stops after the first batch. */
  async 'sync-stalled-upload'(services) {
    await seedTypical(services);
    interruptRequests(installFakeSyncApi(services), 'push', 1);
  },
  /** Joining with `SCENARIO_SECRET` stops after the first page. */
  async 'sync-stalled-download'(services) {
    interruptRequests(installPagedStore(services), 'pull', 2);
  },
  /** Joining with `SCENARIO_SECRET` loses the connection after the first page. */
  async 'sync-interrupted-download'(services) {
    const createFailure = () => Promise.reject(new SyncApiError('network'));
    interruptRequests(installPagedStore(services), 'pull', 2, createFailure);
  },
  async 'duplicate-names'(services) {
    await seedMedication(services, { rule: { times: ['08:00', '20:00'] } });
    await seedMedication(services, {
      id: getSeedMedicationId('duplicate'),
      rule: { amount: 850 },
      createdDaysAgo: 40,
      getOutcome: () => 90,
    });
  },
} satisfies Record<string, Scenario>;
