import { createTestApp } from '../../../dev/testing/createTestApp';
import { buildMedicationInput } from '../../../dev/testing/medicationInputs';
import { archiveMedication } from '../medications/medicationThunks';
import { updateMedication } from '../medications/saveMedication';
import { takeDose } from './doseThunks';

/** Adds a medication with `times` and, at `time`, takes the doses scheduled at `takenTimes`. */
async function createAppWithTakenDoses(times: string[], time: string, takenTimes: string[]) {
  const app = await createTestApp({ now: `2027-06-10T${time}` });
  const id = await app.addMedication({ rule: { times } });
  for (const event of await app.readEvents()) {
    if (takenTimes.includes(event.scheduledAt.slice(11))) {
      await app.run(takeDose(event.id));
    }
  }
  return {
    app,
    id,
    changeTimes: (newTimes: string[]) =>
      app.run(updateMedication(id, buildMedicationInput({ rule: { times: newTimes } }))),
    describeToday: async () =>
      (await app.readEvents()).map(event => `${event.scheduledAt.slice(11)} ${event.status}`),
  };
}

test('archiving after an early dose keeps the missed dose of that day', async () => {
  const day = await createAppWithTakenDoses(['08:00', '20:00'], '19:30', ['20:00']);
  await day.app.run(archiveMedication(day.id));
  expect(await day.describeToday()).toEqual(['08:00 missed', '20:00 taken']);
});

test('removing the time of an early dose keeps the missed dose of that day', async () => {
  const day = await createAppWithTakenDoses(['08:00', '20:00'], '19:30', ['20:00']);
  await day.changeTimes(['08:00']);
  expect(await day.describeToday()).toEqual(['08:00 missed', '20:00 taken']);
});

test('moving an early dose to a time that has passed keeps the evening dose', async () => {
  const day = await createAppWithTakenDoses(['08:00', '20:00'], '07:30', ['08:00']);
  await day.changeTimes(['07:00', '20:00']);
  expect(await day.describeToday()).toEqual(['08:00 taken', '20:00 pending']);
});

test('a time that has passed accounts for only one dose', async () => {
  const day = await createAppWithTakenDoses(['06:00', '08:00'], '07:30', ['06:00', '08:00']);
  await day.changeTimes(['07:00', '20:00']);
  expect(await day.describeToday()).toEqual(['06:00 taken', '08:00 taken']);
});

test('an early dose counts toward a schedule with fewer doses a day', async () => {
  const day = await createAppWithTakenDoses(['08:00', '20:00'], '07:30', ['08:00']);
  await day.changeTimes(['20:00']);
  expect(await day.describeToday()).toEqual(['08:00 taken']);
});
