import { getSeedMedicationId } from '../../../dev/scenarios/seedMedication';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { buildMedicationInput } from '../../../dev/testing/medicationInputs';
import { takeDose } from '../doses/doseThunks';
import { countLoggedEvents, readMedication } from './medicationRepository';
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

test('an edit made while archived keeps archivedAt', async () => {
  const app = await createTestApp({ scenario: 'two-doses' });
  const archivedAt = app.services.clock.getNow();
  await app.run(archiveMedication(METFORMIN_ID));
  await app.setLocalTime('2027-06-13T12:00');
  await app.run(updateMedication(METFORMIN_ID, buildMedicationInput({ rule: { amount: 850 } })));
  expect(await readMedication(app.services.database, METFORMIN_ID)).toMatchObject({ archivedAt });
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

describe('unarchiving after archiving at 08:05', () => {
  test.each([
    ['restores the dose that is still due', '08:06', ['08:00', '09:00']],
    ['creates no dose that fell in the archived period', '09:30', ['08:00']],
    ['does not restore a dose that would be missed', '10:00', []],
  ])('%s', async (_title, time, expectedTimes) => {
    const app = await createTestApp({ now: '2027-06-10T08:05' });
    const id = await app.addMedication({ rule: { times: ['08:00', '09:00'] } });
    await app.run(archiveMedication(id));
    await app.setLocalTime(`2027-06-10T${time}`);
    await app.run(unarchiveMedication(id));
    expect(getDateTimes(await app.readEvents())).toEqual(
      expectedTimes.map(expectedTime => `2027-06-10T${expectedTime}`),
    );
  });
});

test('an archived medication has no reminder after the clock is set back', async () => {
  const app = await createTestApp({ scenario: 'two-doses' });
  await app.setLocalTime('2027-06-13T07:00');
  await app.run(archiveMedication(METFORMIN_ID));
  await app.setLocalTime('2027-06-10T07:00');
  expect(await app.services.notifier.getPendingTriggers()).toEqual([]);
});

describe('unarchiving after a taken dose and an edit made while archived', () => {
  const onWeekday = weekday => ({ type: 'weekdays', weekdays: [weekday] });

  test.each([
    ['does not repeat the daily dose', {}, { times: ['20:00'] }, '2027-06-11T20:00'],
    ['does not repeat the weekly dose', onWeekday(4), onWeekday(5), '2027-06-18T08:00'],
    ['keeps a slightly earlier dose', {}, { times: ['07:00'] }, '2027-06-11T07:00'],
    ['keeps an added evening dose', {}, { times: ['08:00', '20:00'] }, '2027-06-10T20:00'],
  ])('%s', async (_title, oldRule, newRule, expectedDateTime) => {
    const app = await createTestApp({ now: '2027-06-10T08:05' });
    const id = await app.addMedication({ rule: oldRule });
    await app.run(takeDose((await app.readEvents())[0].id));
    await app.run(archiveMedication(id));
    await app.run(updateMedication(id, buildMedicationInput({ rule: newRule })));
    await app.setLocalTime('2027-06-10T12:00');
    await app.run(unarchiveMedication(id));
    await app.setLocalTime('2027-06-11T06:00');
    const [, nextEvent] = await app.readEvents('2027-06-10', '2027-06-18');
    expect(nextEvent.scheduledAt).toBe(expectedDateTime);
  });
});
