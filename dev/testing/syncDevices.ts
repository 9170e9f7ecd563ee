import { readDoseEvents } from '../../src/features/doses/doseEventRepository';
import { forEachRecordPage } from '../../src/features/records/readAllRecords';
import type { LiveRecord } from '../../src/features/records/recordSchema';
import { deriveStoreKeys } from '../../src/features/sync/storeKeys';
import { selectSyncStatus, syncRequested } from '../../src/features/sync/syncSlice';
import { enableSync, joinStore } from '../../src/features/sync/syncThunks';
import { compareStrings } from '../../src/shared/collections';
import type { DateRange } from '../../src/shared/datetime/types';
import type { SyncApi } from '../../src/shared/services/SyncApi';
import { createFakeServices } from '../fakes/createFakeServices';
import { loadScenario } from '../scenarios/loadScenario';
import { launchTestApp, type TestApp, type TestAppOptions } from './createTestApp';

export const TEST_SERVER_URL = 'https://sync.example.com';

export type SyncDevice<Api extends SyncApi = SyncApi> = TestApp & { syncApi: Api };

const runningApps = new Set<TestApp>();

async function launchDevice<Api extends SyncApi>(services: TestApp['services'], syncApi: Api) {
  const app = await launchTestApp(services);
  runningApps.add(app);
  return { ...app, syncApi };
}

/** A device whose build has a server address, with sync still off. */
export async function createDevice<Api extends SyncApi>(
  syncApi: Api,
  options: TestAppOptions & { serverUrl?: string } = {},
): Promise<SyncDevice<Api>> {
  const { scenario = 'empty', serverUrl = TEST_SERVER_URL, ...serviceOptions } = options;
  const services = createFakeServices({ ...serviceOptions, syncApi });
  services.appInfo.defaultSyncUrl = serverUrl;
  await loadScenario(scenario, services);
  return launchDevice(services, syncApi);
}

/** Launches a new process on the device's storage. */
export function restartDevice<Api extends SyncApi>(device: SyncDevice<Api>) {
  device.runtime.stop();
  return launchDevice(device.services, device.syncApi);
}

/** Closes every device's socket and retry timer. */
export async function stopDevices(): Promise<void> {
  const runtimes = [...runningApps].map(app => app.runtime);
  runningApps.clear();
  runtimes.forEach(runtime => runtime.stop());
  await Promise.all(runtimes.map(runtime => runtime.waitUntilIdle()));
}

export async function readSecret({ services }: TestApp): Promise<string> {
  const secret = await services.keychain.getSecret();
  if (!secret) {
    throw new Error('The keychain holds no secret');
  }
  return secret;
}

export async function readStoreKeys(device: TestApp) {
  return deriveStoreKeys(await readSecret(device));
}

/** Turns sync on for `owner`, which must have data, and joins the others to its store. */
export async function pairDevices(owner: TestApp, ...others: TestApp[]): Promise<void> {
  await owner.run(enableSync());
  for (const device of others) {
    const serverUrl = device.services.appInfo.defaultSyncUrl ?? '';
    const result = await device.run(joinStore(await readSecret(owner), serverUrl));
    if (result !== 'joined') {
      throw new Error(`joinStore resolved "${result}"`);
    }
  }
  await waitForDevices(owner, ...others);
}

/** Also waits for the attempts that one device's change notices start on another. */
export async function waitForDevices(...devices: TestApp[]): Promise<void> {
  for (const device of [...devices, ...devices]) {
    await device.runtime.waitUntilIdle();
  }
}

/** Presses "Sync now" on each device in turn. */
export async function syncDevices(...devices: TestApp[]): Promise<void> {
  for (const device of devices) {
    device.store.dispatch(syncRequested());
    await device.runtime.waitUntilIdle();
  }
  await waitForDevices(...devices);
}

export function getSyncStatus(device: TestApp) {
  return selectSyncStatus(device.store.getState());
}

/** Ordered by id. */
export async function readLiveRecords({ services }: TestApp): Promise<LiveRecord[]> {
  const records: LiveRecord[] = [];
  await forEachRecordPage(services.database, async page => void records.push(...page));
  return records.sort((first, second) => compareStrings(first.data.id, second.data.id));
}

/** What must be equal on devices that have synced and whose clocks agree. */
export async function readSyncedData(device: TestApp, range: DateRange) {
  const events = await readDoseEvents(device.services.database, range);
  return { records: await readLiveRecords(device), events };
}
