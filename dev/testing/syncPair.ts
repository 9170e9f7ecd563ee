import { readMedications } from '../../src/features/medications/medicationRepository';
import { createFakeSyncApi } from '../fakes/createFakeSyncApi';
import { createFakeSyncServer } from '../fakes/createFakeSyncServer';
import type { TestApp } from './createTestApp';
import { createDevice, pairDevices, syncDevices } from './syncDevices';

/** Two paired devices at 07:00, with one medication at 08:00 that has follow-ups. */
export async function createPair(server = createFakeSyncServer()) {
  const first = await createDevice(createFakeSyncApi(server));
  const second = await createDevice(createFakeSyncApi(server));
  const medicationId = await first.addMedication({ repeatMinutes: 10, repeatMax: 3 });
  await pairDevices(first, second);
  const eventId = (await first.readEvents())[0]?.id;
  const setOffline = (isOffline: boolean) =>
    [first, second].forEach(device => device.syncApi.setOffline(isOffline));
  async function reconnect(...order: TestApp[]) {
    setOffline(false);
    await syncDevices(...order, ...order);
  }
  return { server, first, second, medicationId, eventId, setOffline, reconnect };
}

export const readNames = async (device: TestApp) =>
  (await readMedications(device.services.database)).map(({ name }) => name).sort();
