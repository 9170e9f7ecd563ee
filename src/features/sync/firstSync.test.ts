import { createFakeSyncApi } from '../../../dev/fakes/createFakeSyncApi';
import { createFakeSyncServer } from '../../../dev/fakes/createFakeSyncServer';
import { seedMedication } from '../../../dev/scenarios/seedMedication';
import { createDevice, pairDevices, stopDevices } from '../../../dev/testing/syncDevices';
import { selectIsDownloading } from './syncSlice';

const OLD_DAYS = { from: '2027-01-01', to: '2027-02-28' };

afterEach(stopDevices);

/** 200 days, each taken except 2027-02-01, downloaded in pages of 50 with a refresh before each. */
async function downloadWithRefreshes() {
  const server = createFakeSyncServer({ pageSize: 50 });
  const getOutcome = ({ date }) => (date === '2027-02-01' ? null : 0);
  const first = await createDevice(createFakeSyncApi(server), {
    scenario: async services =>
      void (await seedMedication(services, { createdDaysAgo: 200, getOutcome })),
  });
  const second = await createDevice(createFakeSyncApi(server));
  const readMissedTimes = async () =>
    (await second.readEvents(OLD_DAYS.from, OLD_DAYS.to))
      .filter(event => event.status === 'missed')
      .map(event => event.scheduledAt);

  const missedTimesByPage = [];
  second.syncApi.setInterceptor(async (_operation, send) => {
    if (selectIsDownloading(second.store.getState())) {
      await second.runtime.refresh();
      await new Promise(resolve => setImmediate(resolve));
      missedTimesByPage.push(await readMissedTimes());
    }
    return send();
  });
  await pairDevices(first, second);
  return { missedTimesByPage, missedTimes: await readMissedTimes() };
}

test('a refresh during a download does not fill the gaps in old history', async () => {
  expect((await downloadWithRefreshes()).missedTimesByPage).toEqual([[], [], [], []]);
});

test('old missed doses appear after the last page', async () => {
  expect((await downloadWithRefreshes()).missedTimes).toEqual(['2027-02-01T08:00']);
});
