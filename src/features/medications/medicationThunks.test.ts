import { getSeedMedicationId } from '../../../dev/scenarios/seedMedication';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { buildMedicationInput } from '../../../dev/testing/medicationInputs';
import { takeDose } from '../doses/doseThunks';
import { countLoggedEvents } from './medicationRepository';
import { archiveMedication, deleteMedication, unarchiveMedication } from './medicationThunks';
import { updateMedication } from './saveMedication';

const METFORMIN_ID = getSeedMedicationId('Metformin');

const getDateTimes = events => events.map(event => event.scheduledAt);

async function createAppWithTakenDose() {
  const app = await createTestApp({ scenario: 'two-doses', now: '2027-06-10T08:05' });
  const [event] = await app.readEvents();
  await app.run(takeDose(event.id));
  return { app, event };
}

test('archiving keeps the history and removes the doses ahead', async () => {
  const { app } = await createAppWithTakenDose();
  await app.run(archiveMedication(METFORMIN_ID));
  expect(await app.readEvents('2027-06-10', '2027-06-30')).toMatchObject([{ status: 'taken' }]);
});

test('archiving removes a dose that is due and pending', async () => {
  const app = await createTestApp({ scenario: 'two-doses', now: '2027-06-10T08:05' });
  await app.run(archiveMedication(METFORMIN_ID));
  expect(await app.readEvents()).toEqual([]);
});

test('unarchiving creates no doses for the archived period', async () => {
  const app = await createTestApp({ scenario: 'two-doses' });
  await app.run(archiveMedication(METFORMIN_ID));
  await app.setLocalTime('2027-06-13T12:00');
  await app.run(unarchiveMedication(METFORMIN_ID));
  expect(getDateTimes(await app.readEvents('2027-06-10', '2027-06-13'))).toEqual([
    '2027-06-13T20:00',
  ]);
});

test('unarchiving keeps the start of a change that lies ahead', async () => {
  const app = await createTestApp();
  const id = await app.addMedication();
  await app.run(
    updateMedication(id, buildMedicationInput({ rule: { times: ['20:00'] } }), '2027-06-11'),
  );
  await app.run(archiveMedication(id));
  await app.run(unarchiveMedication(id));
  expect(getDateTimes(await app.readEvents('2027-06-10', '2027-06-11'))).toEqual([
    '2027-06-10T08:00',
    '2027-06-11T20:00',
  ]);
});

test('unarchiving counts against the free limit', async () => {
  const app = await createTestApp({ scenario: 'free-limit' });
  await app.run(archiveMedication(METFORMIN_ID));
  await app.addMedication({ name: 'Aspirin' });
  await expect(app.run(unarchiveMedication(METFORMIN_ID))).rejects.toMatchObject({
    feature: 'medications',
  });
});

test('the count of events to delete leaves out doses ahead', async () => {
  const { app } = await createAppWithTakenDose();
  expect(await countLoggedEvents(app.services.database, METFORMIN_ID, '2027-06-10T08:05')).toBe(1);
});

test('deleting removes every dose event', async () => {
  const { app } = await createAppWithTakenDose();
  await app.run(deleteMedication(METFORMIN_ID));
  expect(await app.services.database.query('SELECT id FROM dose_events')).toEqual([]);
});

test('deleting queues a tombstone for each synced record', async () => {
  const { app } = await createAppWithTakenDose();
  await app.run(deleteMedication(METFORMIN_ID));
  expect(
    await app.services.database.query('SELECT type, tombstone FROM sync_queue ORDER BY type'),
  ).toEqual([
    { type: 'doseEvent', tombstone: 1 },
    { type: 'medication', tombstone: 1 },
    { type: 'schedule', tombstone: 1 },
  ]);
});

test('logging a deleted medication’s dose creates nothing', async () => {
  const { app, event } = await createAppWithTakenDose();
  await app.run(deleteMedication(METFORMIN_ID));
  expect(await app.run(takeDose(event.id))).toEqual([]);
});
