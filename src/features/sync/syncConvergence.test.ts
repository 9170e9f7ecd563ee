import fc from 'fast-check';
import { v4 as createUuid } from 'uuid';

import { createFakeSyncApi } from '../../../dev/fakes/createFakeSyncApi';
import { createFakeSyncServer } from '../../../dev/fakes/createFakeSyncServer';
import { seedMedication, seedPlus } from '../../../dev/scenarios/seedMedication';
import { buildMedicationInput } from '../../../dev/testing/medicationInputs';
import {
  createDevice,
  getSyncStatus,
  pairDevices,
  readLiveRecords,
  readSyncedData,
  restartDevice,
  stopDevices,
  syncDevices,
  waitForDevices,
} from '../../../dev/testing/syncDevices';
import { SyncApiError } from '../../shared/services/SyncApi';
import { confirmDoses, skipDose, skipMissedDoses, undoDoses } from '../doses/doseThunks';
import { saveExtraDose } from '../doses/extraDoseThunks';
import { readMedications } from '../medications/medicationRepository';
import {
  archiveMedication,
  deleteMedication,
  unarchiveMedication,
} from '../medications/medicationThunks';
import { createMedication, updateMedication } from '../medications/saveMedication';
import { saveSupplyEntry } from '../supply/supplyThunks';

const SEED = Number(process.env.SYNC_TEST_SEED ?? 20270610);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUNS ?? 12);

const ZONES = ['Europe/Berlin', 'America/New_York', 'Asia/Tokyo'];
const TIMES = ['06:00', '08:00', '09:30', '20:00'];
const ALL_DATES = { from: '2027-06-01', to: '2027-06-30' };

/** Ends soon, which keeps each refresh short. */
const RULE = { startDate: '2027-06-08', endDate: '2027-06-11' };

const pickItem = (items, index) => items[index % items.length];

const editMedication = createThunk => async (device, index) => {
  const medication = pickItem(await readMedications(device.services.database), index);
  return medication && createThunk(medication, index);
};

const changeDose = createThunk => async (device, index) => {
  const event = pickItem(await device.readEvents('2027-06-09', '2027-06-10'), index);
  return event && createThunk(event.id);
};

/** Each resolves the thunk of one user action, or undefined when there is nothing to act on. */
const WRITES = {
  take: changeDose(id => confirmDoses([id], 'taken')),
  skip: changeDose(skipDose),
  skipAll: changeDose(id => skipMissedDoses([id])),
  undo: changeDose(id => undoDoses([id])),
  add: async (_device, index) =>
    createMedication(
      createUuid(),
      buildMedicationInput({ name: `Medication ${index}`, rule: RULE }),
    ),
  edit: editMedication(({ id }, index) => {
    const rule = { ...RULE, times: [pickItem(TIMES, index)], amount: index + 1 };
    return updateMedication(id, buildMedicationInput({ name: `Name ${index}`, rule }));
  }),
  toggleArchived: editMedication(({ id, active }) =>
    active ? archiveMedication(id) : unarchiveMedication(id),
  ),
  delete: editMedication(({ id }) => deleteMedication(id)),
  logExtraDose: editMedication(({ id }, index) => {
    const dose = { takenAt: '2027-06-08T12:00', amount: index + 1, unit: 'mg' };
    return saveExtraDose({ ...dose, id: createUuid(), medicationId: id });
  }),
  countSupply: editMedication(({ id }, quantity) =>
    saveSupplyEntry({
      id: createUuid(),
      medicationId: id,
      kind: 'count',
      quantity,
      unit: 'tablet',
    }),
  ),
};

async function runWrite(device, name, index) {
  const thunk = await WRITES[name](device, index);
  await (thunk && device.store.dispatch(thunk));
}

/** Each wraps one request. */
const FAULTS = {
  async dropRequest() {
    throw new SyncApiError('network');
  },
  async dropReply(send) {
    send();
    throw new SyncApiError('network');
  },
  async repeatRequest(send) {
    send();
    return send();
  },
  async writeDuringRequest(send, runConcurrentWrite) {
    const result = send();
    await runConcurrentWrite();
    return result;
  },
};

const ACTIONS = {
  write: ({ devices }, { deviceIndex, write, index }) =>
    runWrite(devices[deviceIndex], write, index),
  /** Every device changes the same record before any of them syncs. */
  async writeEverywhere({ devices }, { write, index }) {
    devices.forEach(device => device.syncApi.pause());
    for (const device of devices) {
      await runWrite(device, write, index);
    }
    devices.forEach(device => device.syncApi.resume());
  },
  injectFault({ devices }, { deviceIndex, write, index, fault }) {
    const device = devices[deviceIndex];
    device.syncApi.setInterceptor(async (operation, send) => {
      if (operation !== pickItem(['push', 'pull'], index)) {
        return send();
      }
      device.syncApi.setInterceptor(null);
      return FAULTS[fault](send, () => runWrite(device, write, index));
    });
  },
  setOffline: ({ devices }, { deviceIndex, index }) =>
    devices[deviceIndex].syncApi.setOffline(index % 3 > 0),
  sync: ({ devices }, { deviceIndex }) => syncDevices(devices[deviceIndex]),
  advanceTime: ({ devices }, { index }) =>
    devices.forEach(device => device.services.clock.advanceMinutes(index * 15)),
  async restart({ devices }, { deviceIndex }) {
    devices[deviceIndex] = await restartDevice(devices[deviceIndex]);
  },
  wipeServer: ({ server }) => server.wipeDatabase(),
};

const createStepArbitrary = writeNames =>
  fc.record({
    action: fc.constantFrom('write', 'write', 'write', 'injectFault', ...Object.keys(ACTIONS)),
    deviceIndex: fc.nat(2),
    write: fc.constantFrom(...writeNames),
    fault: fc.constantFrom(...Object.keys(FAULTS)),
    index: fc.nat(11),
  });

const createHistoryArbitrary = writeNames =>
  fc.record({
    skewMinutes: fc.array(fc.oneof(fc.constant(0), fc.integer({ min: -600, max: 600 })), {
      minLength: 3,
      maxLength: 3,
    }),
    steps: fc.array(createStepArbitrary(writeNames), { minLength: 20, maxLength: 40 }),
  });

async function createWorld(skewMinutes) {
  const server = createFakeSyncServer({ pageSize: 3 });
  const seedOwner = async services => {
    await seedPlus(services);
    await seedMedication(services, { rule: RULE, createdDaysAgo: 2 });
    await seedMedication(services, { name: 'Ramipril', rule: RULE, createdDaysAgo: 1 });
  };
  const devices = [];
  for (const scenario of [seedOwner, seedPlus, seedPlus]) {
    devices.push(await createDevice(createFakeSyncApi(server), { scenario }));
  }
  await pairDevices(...devices);
  devices.forEach(({ services: { clock } }, index) => {
    clock.setTimeZone(ZONES[index]);
    clock.setNow(clock.getNow() + skewMinutes[index] * 60_000);
  });
  await waitForDevices(...devices);
  return { server, devices };
}

/** Runs the steps, then ends all faults, aligns the clocks and syncs. */
async function runHistory({ skewMinutes, steps }, afterStep = async () => {}) {
  const world = await createWorld(skewMinutes);
  const { devices } = world;
  for (const step of steps) {
    await ACTIONS[step.action](world, step);
    await waitForDevices(...devices);
    await afterStep(devices);
  }
  for (const { syncApi, services } of devices) {
    syncApi.setInterceptor(null);
    syncApi.setOffline(false);
    services.clock.setTimeZone(ZONES[0]);
    services.clock.setLocalTime('2027-06-18T12:00');
  }
  await syncDevices(...devices, ...devices);
  return world;
}

function assertProperty(writeNames, checkHistory) {
  const property = fc.asyncProperty(createHistoryArbitrary(writeNames), checkHistory);
  return fc.assert(property.afterEach(stopDevices), {
    seed: SEED,
    numRuns: RUN_COUNT,
    endOnFailure: true,
  });
}

const TIMEOUT_MS = RUN_COUNT * 10_000;

// Retries run only when a step asks for them, which keeps a seed reproducible.
beforeAll(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterAll(() => jest.useRealTimers());

test(
  'three devices converge, and a fourth restores the same data',
  () =>
    assertProperty(['take', 'take', 'skipAll', ...Object.keys(WRITES)], async history => {
      const { server, devices } = await runHistory(history);
      const restored = await createDevice(createFakeSyncApi(server), { now: '2027-06-18T12:00' });
      await pairDevices(devices[0], restored);

      const expected = await readSyncedData(devices[0], ALL_DATES);
      for (const device of [...devices, restored]) {
        expect(await readSyncedData(device, ALL_DATES)).toEqual(expected);
        expect(device.services.logger.getErrors()).toEqual([]);
        expect(getSyncStatus(device)).toMatchObject({
          failure: null,
          summary: { queuedCount: 0, unreadableCount: 0 },
        });
      }
    }),
  TIMEOUT_MS,
);

test(
  'neither an automatic missed nor "Skip all" replaces a taken',
  () =>
    assertProperty(['take', 'take', 'skipAll', 'edit', 'toggleArchived'], async history => {
      const takenIds = new Set();
      const { devices } = await runHistory(history, async currentDevices => {
        const records = (await Promise.all(currentDevices.map(readLiveRecords))).flat();
        records.forEach(({ data }) => data.recordedStatus === 'taken' && takenIds.add(data.id));
      });
      for (const device of devices) {
        const events = await device.readEvents(ALL_DATES.from, ALL_DATES.to);
        const takenEvents = events.filter(event => event.status === 'taken');
        expect(new Set(takenEvents.map(event => event.id))).toEqual(takenIds);
      }
    }),
  TIMEOUT_MS,
);
