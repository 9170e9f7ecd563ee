import { buildMedicationInput } from '../../../dev/testing/medicationInputs';
import {
  getSyncStatus,
  readLiveRecords,
  readStoreKeys,
  restartDevice,
  stopDevices,
  syncDevices,
  waitForDevices,
} from '../../../dev/testing/syncDevices';
import { createPair, readNames } from '../../../dev/testing/syncPair';
import { confirmDoses } from '../doses/doseThunks';
import { updateMedication } from '../medications/saveMedication';
import { upsertDeferredRecords } from './deferredRecordRepository';
import { encryptPayload } from './recordCipher';

afterEach(stopDevices);

describe('a record that cannot be applied', () => {
  test('is counted, replaces nothing and does not block its page when tampered with', async () => {
    const { server, first, second, medicationId, eventId } = await createPair();
    second.syncApi.setOffline(true);
    await first.run(updateMedication(medicationId, buildMedicationInput({ name: 'Renamed' })));
    await first.run(confirmDoses([eventId], 'taken'));
    const stored = server.listRecords().find(record => record.id === medicationId);
    stored.payload = [...stored.payload.slice(0, 40)].reverse().join('') + stored.payload.slice(40);

    second.syncApi.setOffline(false);
    await syncDevices(second);
    expect(await readNames(second)).toEqual(['Metformin']);
    expect(await second.readEvents()).toMatchObject([{ status: 'taken' }]);
    expect(getSyncStatus(second).summary.unreadableCount).toBe(1);

    await first.run(updateMedication(medicationId, buildMedicationInput({ name: 'Repaired' })));
    await waitForDevices(second);
    expect(getSyncStatus(second).summary.unreadableCount).toBe(0);
  });

  test('is kept when it has a newer version', async () => {
    const { server, first, medicationId } = await createPair();
    const { storeKey, encryptionKey } = await readStoreKeys(first);
    const envelope = {
      id: medicationId,
      type: 'medication',
      updatedAt: '2027-06-11T00:00:00.000Z',
    };
    server.push(storeKey, [encryptPayload(encryptionKey, envelope, '{"version":2}')]);

    await waitForDevices(first);
    expect(await readNames(first)).toEqual(['Metformin']);
    expect(getSyncStatus(first).summary).toMatchObject({
      hasDeferredRecords: true,
      unreadableCount: 0,
    });
  });

  test('is applied by the first build that can read it', async () => {
    const { first, medicationId } = await createPair();
    const { data } = (await readLiveRecords(first)).find(({ type }) => type === 'medication');
    const updatedAt = '2027-06-11T00:00:00.000Z';
    const newData = { ...data, name: 'Renamed', updatedAt: Date.parse(updatedAt) };
    const json = JSON.stringify({ version: 1, type: 'medication', data: newData });
    await upsertDeferredRecords(first.services.database, [
      { id: medicationId, type: 'medication', updatedAt, json },
    ]);

    first.services.appInfo.buildNumber = '2';
    const updated = await restartDevice(first);
    expect(await readNames(updated)).toEqual(['Renamed']);
    expect(getSyncStatus(updated).summary.hasDeferredRecords).toBe(false);
  });
});
