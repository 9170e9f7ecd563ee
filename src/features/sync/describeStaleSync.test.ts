import { createFakeSyncApi } from '../../../dev/fakes/createFakeSyncApi';
import {
  createDevice,
  getSyncStatus,
  stopDevices,
  waitForDevices,
} from '../../../dev/testing/syncDevices';
import { createPair } from '../../../dev/testing/syncPair';
import { readClock } from '../../shared/datetime/clockReading';
import { confirmDoses } from '../doses/doseThunks';
import { getFormatter } from '../localization/formatter';
import { describeStaleSync } from './describeSyncStatus';
import { enableSync } from './syncThunks';

afterEach(stopDevices);

/** The device last synced at 07:00. */
async function describeOutageUntil(device, time) {
  const { clock, locale } = device.services;
  device.syncApi.setOffline(true);
  await device.setLocalTime(`2027-06-10T${time}`);
  return describeStaleSync(getSyncStatus(device), readClock(clock), getFormatter(locale));
}

test.each([
  ['07:04', null],
  ['07:05', 'Last synced today at 07:00'],
])('a device that joined and is offline until %s reports %s', async (time, expectedText) => {
  const { second } = await createPair();
  expect(await describeOutageUntil(second, time)).toBe(expectedText);
});

test("the first device reports an outage once it has received another's change", async () => {
  const { first, second, eventId } = await createPair();
  await second.run(confirmDoses([eventId], 'taken'));
  await waitForDevices(first, second);
  expect(await describeOutageUntil(first, '09:00')).toBe('Last synced today at 07:00');
});

test('the only device of a store reports nothing', async () => {
  const device = await createDevice(createFakeSyncApi(), { scenario: 'two-doses' });
  await device.run(enableSync());
  expect(await describeOutageUntil(device, '09:00')).toBeNull();
});
