import { v4 as createUuid } from 'uuid';

import { createFakeSyncApi } from '../../../dev/fakes/createFakeSyncApi';
import { TABLET_SUPPLY } from '../../../dev/scenarios/supplyScenarios';
import {
  createDevice,
  pairDevices,
  stopDevices,
  syncDevices,
} from '../../../dev/testing/syncDevices';
import { readClock } from '../../shared/datetime/clockReading';
import { takeDose, undoDoses } from '../doses/doseThunks';
import { readMedications } from '../medications/medicationRepository';
import { readActiveSupplies } from '../supply/readSupplyStatus';
import { saveSupplyEntry, saveSupplySettings } from '../supply/supplyThunks';

afterEach(stopDevices);

async function readRemaining({ services: { database, clock } }) {
  const medications = await readMedications(database);
  const [{ status }] = await readActiveSupplies(database, medications, readClock(clock));
  return status.remaining;
}

/** Two devices that went offline after a count of 30 tablets at 07:00. A dose at 08:00 uses one. */
async function createOfflinePair() {
  const first = await createDevice(createFakeSyncApi());
  const second = await createDevice(createFakeSyncApi(first.syncApi.server));
  const devices = [first, second];
  const medicationId = await first.addMedication();
  const count = { id: createUuid(), quantity: 30 };
  await first.run(saveSupplySettings(medicationId, TABLET_SUPPLY, count));
  await pairDevices(first, second);
  const [{ id: eventId }] = await first.readEvents();
  const setOffline = isOffline => devices.forEach(device => device.syncApi.setOffline(isOffline));
  const setTime = time => Promise.all(devices.map(app => app.setLocalTime(`2027-06-10T${time}`)));
  setOffline(true);
  await setTime('08:05');

  return {
    first,
    second,
    eventId,
    setTime,
    saveEntry: (device, kind, quantity, id = createUuid()) =>
      device.run(saveSupplyEntry({ id, medicationId, kind, quantity, unit: 'tablet' })),
    /** Resolves what each device has left afterwards. */
    async reconnect() {
      setOffline(false);
      await syncDevices(...devices, ...devices);
      return Promise.all(devices.map(readRemaining));
    },
  };
}

test('a dose taken on both devices is subtracted once', async () => {
  const { first, second, eventId, reconnect } = await createOfflinePair();
  await first.run(takeDose(eventId));
  await second.run(takeDose(eventId));
  expect(await reconnect()).toEqual([29, 29]);
});

test('an undo on the other device returns the tablet', async () => {
  const { first, second, eventId, reconnect } = await createOfflinePair();
  await first.run(takeDose(eventId));
  expect(await reconnect()).toEqual([29, 29]);
  await second.run(undoDoses([eventId]));
  expect(await reconnect()).toEqual([30, 30]);
});

test('refills on both devices add up', async () => {
  const { first, second, saveEntry, reconnect } = await createOfflinePair();
  await saveEntry(first, 'refill', 10);
  await saveEntry(second, 'refill', 20);
  expect(await reconnect()).toEqual([60, 60]);
});

test('a refill corrected on the other device counts once', async () => {
  const { first, second, saveEntry, reconnect } = await createOfflinePair();
  const refillId = createUuid();
  await saveEntry(first, 'refill', 100, refillId);
  await reconnect();
  await saveEntry(second, 'refill', 10, refillId);
  expect(await reconnect()).toEqual([40, 40]);
});

test('a dose that arrives after a later count is not subtracted from it', async () => {
  const { first, second, eventId, setTime, saveEntry, reconnect } = await createOfflinePair();
  await first.run(takeDose(eventId));
  await setTime('09:00');
  await saveEntry(second, 'count', 12);
  expect(await reconnect()).toEqual([12, 12]);
});

test("a late dose is subtracted from the other device's earlier count", async () => {
  const { first, second, eventId, setTime, saveEntry, reconnect } = await createOfflinePair();
  await saveEntry(second, 'count', 12);
  await setTime('11:00');
  await first.run(takeDose(eventId));
  expect(await reconnect()).toEqual([11, 11]);
});
