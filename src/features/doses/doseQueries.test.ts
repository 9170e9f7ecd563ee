import { createTestApp } from '../../../dev/testing/createTestApp';
import { readTodayDoses } from './doseQueries';

async function createAppWithFailingWrites(now: string) {
  const app = await createTestApp({ scenario: 'two-doses' });
  app.services.database.failAlways('write');
  await app.setLocalTime(now);
  return app;
}

test('the last stored day stays readable while writes fail', async () => {
  const { services } = await createAppWithFailingWrites('2027-06-17T07:00');
  expect((await readTodayDoses(services, '2027-06-17')).events).toHaveLength(4);
});

test('a day whose rows could not be written is an error, not a day without doses', async () => {
  const { services } = await createAppWithFailingWrites('2027-06-18T07:00');
  await expect(readTodayDoses(services, '2027-06-18')).rejects.toThrow('has no dose events');
});

test('the next refresh that can write fills in the day', async () => {
  const { services, runtime } = await createAppWithFailingWrites('2027-06-18T07:00');
  services.database.clearFaults();
  await runtime.refresh();
  expect((await readTodayDoses(services, '2027-06-18')).events).toHaveLength(6);
});
