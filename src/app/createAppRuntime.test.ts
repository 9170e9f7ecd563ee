import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createTestApp, launchTestApp } from '../../dev/testing/createTestApp';
import { selectMedications } from '../features/medications/medicationsSlice';
import { selectToday } from '../shared/store/clockSlice';
import { selectStartupStatus } from './startupSlice';

async function launchWithOpenFailure() {
  const services = createFakeServices();
  services.database.failAlways('open');
  return launchTestApp(services);
}

test('a database that does not open fails the startup', async () => {
  const app = await launchWithOpenFailure();
  expect(selectStartupStatus(app.store.getState())).toBe('failed');
});

test('a refresh retries a failed startup', async () => {
  const app = await launchWithOpenFailure();
  app.services.database.clearFaults();
  await app.runtime.refresh();
  expect(selectStartupStatus(app.store.getState())).toBe('ready');
});

test('a newer database is reported and left untouched', async () => {
  const services = createFakeServices();
  await services.database.execute('PRAGMA user_version = 999');
  const app = await launchTestApp(services);
  expect(selectStartupStatus(app.store.getState())).toBe('newerDatabase');
  expect(await services.database.query('SELECT name FROM sqlite_schema')).toEqual([]);
});

test('a failed step does not stop the later steps', async () => {
  const { runtime, services } = await createTestApp({ scenario: 'two-doses' });
  runtime.stop();
  services.flags.failAlways('getItem');
  const app = await launchTestApp(services);
  expect(selectMedications(app.store.getState())).toHaveLength(1);
});

test('the date changes at midnight while the app is open', async () => {
  const app = await createTestApp({ now: '2027-06-10T23:59' });
  await app.setLocalTime('2027-06-11T00:00');
  expect(selectToday(app.store.getState())).toBe('2027-06-11');
});

test('a background task rolls the dose events over', async () => {
  const app = await createTestApp({ scenario: 'two-doses' });
  app.services.lifecycle.setState('background');
  await app.setLocalTime('2027-06-11T07:00');
  await app.services.backgroundScheduler.runTask();
  expect(await app.readEvents('2027-06-18')).toHaveLength(2);
});

test('a refresh with nothing changed writes no row', async () => {
  const app = await createTestApp({ scenario: 'typical' });
  app.services.database.resetCounters();
  await app.runtime.refresh();
  await app.runtime.waitUntilIdle();
  expect(app.services.database.getCounters().writtenRowCount).toBe(0);
});
