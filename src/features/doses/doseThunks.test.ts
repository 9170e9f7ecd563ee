import { v4 as createUuid } from 'uuid';

import { getSeedMedicationId } from '../../../dev/scenarios/seedMedication';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { getDoseEventId } from './doseEvent';
import { confirmDoses, correctTakenTime, skipMissedDoses, takeDose, undoDoses } from './doseThunks';
import { readExtraDoses, readLastTakenAt } from './extraDoseRepository';
import { removeExtraDose, saveExtraDose } from './extraDoseThunks';
import { FutureTimeError } from './takenTime';

const medicationId = getSeedMedicationId('Metformin');
const MORNING_ID = getDoseEventId({ medicationId, scheduledAt: '2027-06-10T08:00' });

const createAppAt = time => createTestApp({ scenario: 'two-doses', now: `2027-06-10T${time}` });
const readMorningDose = async app => (await app.readEvents('2027-06-10'))[0];

test('a second Taken keeps the first time', async () => {
  const app = await createAppAt('08:05');
  await app.run(takeDose(MORNING_ID));
  await app.setLocalTime('2027-06-10T08:20');
  await app.run(takeDose(MORNING_ID));
  expect(await readMorningDose(app)).toMatchObject({ actionAt: '2027-06-10T08:05' });
});

test('a late Skip from a notification does not replace Taken', async () => {
  const app = await createAppAt('08:05');
  await app.run(takeDose(MORNING_ID));
  await app.run(confirmDoses([MORNING_ID], 'skipped'));
  expect(await readMorningDose(app)).toMatchObject({ status: 'taken' });
});

test('the taken time can be corrected', async () => {
  const app = await createAppAt('08:05');
  await app.run(takeDose(MORNING_ID));
  await app.run(correctTakenTime(MORNING_ID, '2027-06-10T07:45'));
  expect(await readMorningDose(app)).toMatchObject({ actionAt: '2027-06-10T07:45' });
});

test('a taken time in the future is rejected', async () => {
  const app = await createAppAt('08:05');
  await expect(app.run(takeDose(MORNING_ID, '2027-06-10T08:06'))).rejects.toThrow(FutureTimeError);
});

test.each([
  ['07:30', 'pending'],
  ['08:05', 'missed'],
])('Undo at %s makes an 08:00 dose %s', async (time, status) => {
  const app = await createAppAt(time);
  await app.run(takeDose(MORNING_ID));
  await app.run(undoDoses([MORNING_ID]));
  expect(await readMorningDose(app)).toMatchObject({ status, actionAt: null });
});

test('an undone pending dose goes on following the clock', async () => {
  const app = await createAppAt('07:30');
  await app.run(takeDose(MORNING_ID));
  await app.run(undoDoses([MORNING_ID]));
  await app.setLocalTime('2027-06-10T10:00');
  expect(await readMorningDose(app)).toMatchObject({ status: 'missed' });
});

test('confirming after midnight logs the dose of the day before', async () => {
  const app = await createAppAt('19:00');
  await app.setLocalTime('2027-06-11T00:20');
  await app.run(takeDose(getDoseEventId({ medicationId, scheduledAt: '2027-06-10T20:00' })));
  const events = await app.readEvents('2027-06-10', '2027-06-11');
  expect(events.map(event => event.status)).toEqual(['missed', 'taken', 'pending', 'pending']);
});

test('a dose of a day on which the app has not run yet can be logged', async () => {
  const app = await createAppAt('07:00');
  app.runtime.stop();
  await app.setLocalTime('2027-06-30T08:01');
  const eventId = getDoseEventId({ medicationId, scheduledAt: '2027-06-30T08:00' });
  expect(await app.run(confirmDoses([eventId], 'taken'))).toEqual([eventId]);
});

test('Skip all uses the lowest possible updatedAt', async () => {
  const app = await createAppAt('12:00');
  await app.run(skipMissedDoses([MORNING_ID]));
  expect(await readMorningDose(app)).toMatchObject({ status: 'skipped', updatedAt: 1 });
});

test('a failed write leaves the dose pending', async () => {
  const app = await createAppAt('08:05');
  app.services.database.failNext('commit');
  await expect(app.run(takeDose(MORNING_ID))).rejects.toThrow();
  expect(await readMorningDose(app)).toMatchObject({ status: 'pending' });
});

describe('extra doses', () => {
  const RANGE = { from: '2027-06-10', to: '2027-06-10' };
  const input = {
    id: createUuid(),
    medicationId,
    takenAt: '2027-06-10T11:00',
    amount: 250,
    unit: 'mg',
  };

  test('saving twice logs one dose', async () => {
    const app = await createAppAt('12:00');
    await Promise.all([app.run(saveExtraDose(input)), app.run(saveExtraDose(input))]);
    expect(await readExtraDoses(app.services.database, RANGE)).toMatchObject([input]);
  });

  test('a removed dose is not listed', async () => {
    const app = await createAppAt('12:00');
    await app.run(saveExtraDose(input));
    await app.run(removeExtraDose(input.id));
    expect(await readExtraDoses(app.services.database, RANGE)).toEqual([]);
  });

  test('an extra dose counts as the last one taken', async () => {
    const app = await createAppAt('12:00');
    await app.run(takeDose(MORNING_ID, '2027-06-10T08:00'));
    await app.run(saveExtraDose(input));
    expect(await readLastTakenAt(app.services.database, medicationId)).toBe(input.takenAt);
  });
});
