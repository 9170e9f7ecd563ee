import { v4 as createUuid } from 'uuid';

import { createFakeSyncApi } from '../../../dev/fakes/createFakeSyncApi';
import { createFakeSyncServer } from '../../../dev/fakes/createFakeSyncServer';
import { buildMedicationInput } from '../../../dev/testing/medicationInputs';
import {
  createDevice,
  getSyncStatus,
  pairDevices,
  readLiveRecords,
  readStoreKeys,
  readSyncedData,
  stopDevices,
  syncDevices,
  waitForDevices,
} from '../../../dev/testing/syncDevices';
import { createPair, readNames } from '../../../dev/testing/syncPair';
import { confirmDoses, skipMissedDoses, snoozeDoses, undoDoses } from '../doses/doseThunks';
import { removeExtraDose, saveExtraDose } from '../doses/extraDoseThunks';
import { deleteMedication } from '../medications/medicationThunks';
import { updateMedication } from '../medications/saveMedication';
import { decryptRecord, encryptRecord } from './recordPayload';

const YEAR = { from: '2026-06-01', to: '2027-06-17' };

afterEach(stopDevices);

async function decryptStore(server, device) {
  const { encryptionKey } = await readStoreKeys(device);
  return server.listRecords().map(record => decryptRecord(encryptionKey, record).record);
}

test('an empty device restores a year of history across pages, with progress', async () => {
  const server = createFakeSyncServer();
  const first = await createDevice(createFakeSyncApi(server), { scenario: 'typical' });
  const second = await createDevice(createFakeSyncApi(server));
  const phases = [first, second].map(device => {
    const seen = new Set();
    device.store.subscribe(() => seen.add(getSyncStatus(device).progress?.phase));
    return seen;
  });
  await pairDevices(first, second);

  expect(await readSyncedData(second, YEAR)).toEqual(await readSyncedData(first, YEAR));
  expect(server.listRecords().length).toBeGreaterThan(500);
  expect(phases[0]).toContain('upload');
  expect(phases[1]).toContain('download');
  expect(second.syncApi.getRequests()).not.toContain('push');
});

test("a dose taken on one device cancels the other's follow-ups on the change notice", async () => {
  const { first, second, eventId } = await createPair();
  const countTriggers = () =>
    second.services.notifier.listTriggers().filter(trigger => trigger.eventIds.includes(eventId))
      .length;
  expect(countTriggers()).toBe(4);

  await first.run(confirmDoses([eventId], 'taken'));
  await waitForDevices(second);
  expect(countTriggers()).toBe(0);
});

test('an automatic missed does not replace a taken', async () => {
  const { first, second, eventId, setOffline, reconnect } = await createPair();
  setOffline(true);
  await first.setLocalTime('2027-06-10T08:00');
  await first.run(confirmDoses([eventId], 'taken'));
  await second.setLocalTime('2027-06-10T10:01');
  expect(await second.readEvents()).toMatchObject([{ status: 'missed' }]);

  await reconnect(second, first);
  expect(await first.readEvents()).toMatchObject([{ status: 'taken' }]);
  expect(await second.readEvents()).toMatchObject([{ status: 'taken' }]);
});

test('a later "Skip all" loses to an unsynced taken', async () => {
  const { first, second, eventId, setOffline, reconnect } = await createPair();
  setOffline(true);
  await first.run(confirmDoses([eventId], 'taken'));
  await second.setLocalTime('2027-06-10T12:00');
  await second.run(skipMissedDoses([eventId]));

  await reconnect(second, first);
  expect(await second.readEvents()).toMatchObject([{ status: 'taken' }]);
});

test('different content with the same updatedAt converges', async () => {
  const { first, second, eventId, setOffline, reconnect } = await createPair();
  setOffline(true);
  await first.run(confirmDoses([eventId], 'taken'));
  await second.run(confirmDoses([eventId], 'skipped'));
  expect((await first.readEvents())[0].updatedAt).toBe((await second.readEvents())[0].updatedAt);

  await reconnect(first, second);
  expect(await second.readEvents()).toEqual(await first.readEvents());
});

test('a device whose push is acknowledged but stale ends the attempt with the winner', async () => {
  const { server, first, second, eventId } = await createPair();
  first.services.lifecycle.setState('background');
  second.syncApi.setOffline(true);
  await second.setLocalTime('2027-06-10T07:30');
  await second.run(confirmDoses([eventId], 'skipped'));
  const { storeKey, encryptionKey } = await readStoreKeys(first);
  const winner = (await readLiveRecords(second)).find(({ data }) => data.id === eventId);
  first.syncApi.setInterceptor(async (operation, send) => {
    if (operation === 'push') {
      server.push(storeKey, [encryptRecord(encryptionKey, winner)]);
    }
    return send();
  });

  await first.run(confirmDoses([eventId], 'taken'));
  expect(await first.readEvents()).toMatchObject([{ status: 'skipped' }]);
});

test('an undo from a device with a slow clock beats the taken that it replaced', async () => {
  const { first, second, eventId } = await createPair();
  await first.setLocalTime('2027-06-10T07:50');
  await first.run(confirmDoses([eventId], 'taken'));
  await waitForDevices(second);
  await second.run(undoDoses([eventId]));
  await waitForDevices(first);
  expect(await first.readEvents()).toMatchObject([{ status: 'pending', actionAt: null }]);
});

test('an edit made during a push is pushed too', async () => {
  const { first, second, eventId } = await createPair();
  first.syncApi.setInterceptor(async (operation, send) => {
    if (operation === 'push') {
      first.syncApi.setInterceptor(null);
      await first.store.dispatch(undoDoses([eventId]));
    }
    return send();
  });
  await first.run(confirmDoses([eventId], 'taken'));
  await waitForDevices(second);
  expect(await second.readEvents()).toMatchObject([{ recordedStatus: 'pending' }]);
});

test('a snooze stays on its device', async () => {
  const { first, second, eventId } = await createPair();
  await first.run(snoozeDoses([eventId], first.services.clock.getNow() + 600_000));
  await syncDevices(first, second);
  expect(await second.readEvents()).toMatchObject([{ snoozedUntil: null }]);
});

test('a dose taken offline stands in for the slot that another device moved', async () => {
  const { first, second, medicationId, eventId, setOffline, reconnect } = await createPair();
  setOffline(true);
  await second.run(
    updateMedication(medicationId, buildMedicationInput({ rule: { times: ['09:00'] } })),
  );
  await first.run(confirmDoses([eventId], 'taken'));

  await reconnect(first, second);
  expect(await first.readEvents()).toMatchObject([{ id: eventId, status: 'taken' }]);
  expect(await second.readEvents()).toMatchObject([{ id: eventId, status: 'taken' }]);
});

test('an event that arrives a page before its medication is kept', async () => {
  const server = createFakeSyncServer({ pageSize: 1 });
  const { first, medicationId, eventId } = await createPair(server);
  await first.run(confirmDoses([eventId], 'taken'));
  await first.run(updateMedication(medicationId, buildMedicationInput({ name: 'Glucophage' })));
  const types = server.listRecords().map(record => record.type);
  expect(types.indexOf('doseEvent')).toBeLessThan(types.indexOf('medication'));

  const third = await createDevice(createFakeSyncApi(server));
  await pairDevices(first, third);
  expect(await third.readEvents()).toMatchObject([{ status: 'taken' }]);
});

test('the removal of an extra dose syncs', async () => {
  const { first, second, medicationId } = await createPair();
  const id = createUuid();
  await first.run(
    saveExtraDose({ id, medicationId, takenAt: '2027-06-10T06:30', amount: 1, unit: 'tablet' }),
  );
  await waitForDevices(second);
  await second.run(removeExtraDose(id));
  await waitForDevices(first);
  expect(await readLiveRecords(first)).toContainEqual({
    type: 'extraDose',
    data: expect.objectContaining({ id, deleted: true }),
  });
});

test('joining keeps the local medications and shares them', async () => {
  const { server, first } = await createPair();
  const third = await createDevice(createFakeSyncApi(server));
  await third.addMedication({ name: 'Ramipril' });
  await pairDevices(first, third);
  expect(await readNames(first)).toEqual(['Metformin', 'Ramipril']);
  expect(await readNames(third)).toEqual(['Metformin', 'Ramipril']);
});

describe('deletion', () => {
  test.each(['deleting', 'editing'])(
    'is final and leaves only tombstones when the %s device syncs first',
    async firstToSync => {
      const { server, first, second, medicationId, eventId, setOffline } = await createPair();
      setOffline(true);
      await first.run(deleteMedication(medicationId));
      await second.setLocalTime('2027-06-10T08:00');
      await second.run(confirmDoses([eventId], 'taken'));
      await second.run(updateMedication(medicationId, buildMedicationInput({ name: 'Renamed' })));

      setOffline(false);
      await syncDevices(...(firstToSync === 'deleting' ? [first, second] : [second, first]));
      expect(await readLiveRecords(first)).toEqual([]);
      expect(await readLiveRecords(second)).toEqual([]);
      const types = (await decryptStore(server, first)).map(record => record.type);
      // The medication, its dose event, and its schedule before and after the edit.
      expect(types).toEqual(Array(4).fill('tombstone'));
    },
  );

  test("completes when only a child's tombstone reached the server", async () => {
    const { server, first, second, medicationId } = await createPair();
    first.runtime.stop();
    const { storeKey, encryptionKey } = await readStoreKeys(first);
    const { data } = (await readLiveRecords(first)).find(({ type }) => type === 'schedule');
    const tombstone = {
      id: data.id,
      type: 'schedule',
      medicationId,
      updatedAt: data.createdAt + 1,
    };
    server.push(storeKey, [encryptRecord(encryptionKey, { type: 'tombstone', data: tombstone })]);

    await waitForDevices(second);
    expect(await readLiveRecords(second)).toEqual([]);
    const types = (await decryptStore(server, second)).map(record => record.type);
    expect(types).toEqual(['tombstone', 'tombstone']);
  });
});
