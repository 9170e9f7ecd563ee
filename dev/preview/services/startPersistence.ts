import type { FakeNotifierState } from '../../fakes/fakeNotifierTypes';
import type { PreviewParams } from '../previewParams';
import {
  clearLocalStores,
  createLocalStore,
  deleteDatabaseFile,
  readDatabaseFile,
  writeDatabaseFile,
} from './browserStorage';
import type { FakeServices } from '../../fakes/createFakeServices';

const STATE_KEY = 'state';

type DeviceState = {
  /** The saved clock and notifier apply only while these URL parameters stay the same. */
  paramsKey: string;
  /** The instant of a frozen clock, or the offset of a running one from the browser's time. */
  clockValue: number;
  zone: string;
  notifier: FakeNotifierState;
  plus: boolean;
};

export type Persistence = { waitUntilSaved(): Promise<void>; eraseData(): Promise<void> };

const deviceStore = createLocalStore('device');

function persistDeviceState(services: FakeServices, params: PreviewParams, signal: AbortSignal) {
  const { billing, clock, notifier } = services;
  const paramsKey = [params.now, params.zone, params.platform].join();
  const getClockOrigin = () => (params.now ? 0 : Date.now());

  const json = deviceStore.get(STATE_KEY);
  const saved = json ? (JSON.parse(json) as DeviceState) : null;
  if (saved) {
    billing.setPlus(saved.plus);
    notifier.setPermission(saved.notifier.permission);
  }
  if (saved?.paramsKey === paramsKey) {
    clock.setTimeZone(saved.zone);
    clock.setNow(getClockOrigin() + saved.clockValue);
    notifier.setState(saved.notifier);
  }

  function saveState() {
    const state: DeviceState = {
      paramsKey,
      clockValue: clock.getNow() - getClockOrigin(),
      zone: clock.getTimeZone(),
      notifier: notifier.getState(),
      plus: billing.hasPlus(),
    };
    deviceStore.set(STATE_KEY, JSON.stringify(state));
  }
  addEventListener('pagehide', saveState, { signal });
}

/** Restores the saved database and device state, and saves them from then on. */
export async function startPersistence(
  services: FakeServices,
  params: PreviewParams,
): Promise<Persistence> {
  const { database } = services;
  const controller = new AbortController();
  let lastSave: Promise<unknown> = Promise.resolve();
  let isExportQueued = false;

  const bytes = await readDatabaseFile();
  if (bytes) {
    await database.importBytes(bytes);
  }
  persistDeviceState(services, params, controller.signal);

  // The export waits in the database's queue, so it holds every write made before it runs.
  const unsubscribe = database.subscribeToWrites(() => {
    if (!isExportQueued) {
      isExportQueued = true;
      const exported = database.exportBytes().finally(() => {
        isExportQueued = false;
      });
      lastSave = Promise.all([exported, lastSave])
        .then(([exportedBytes]) => writeDatabaseFile(exportedBytes))
        .catch(reportError);
    }
  });

  return {
    waitUntilSaved: async () => void (await lastSave),
    async eraseData() {
      unsubscribe();
      controller.abort();
      await lastSave;
      await deleteDatabaseFile();
      clearLocalStores();
    },
  };
}
