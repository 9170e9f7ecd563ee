import { createTestApp } from '../../../dev/testing/createTestApp';
import { buildMedicationInput } from '../../../dev/testing/medicationInputs';
import { archiveMedication, deleteMedication } from '../medications/medicationThunks';
import { updateMedication } from '../medications/saveMedication';
import { confirmDoses, undoDoses } from './doseThunks';
import { restoreDoseStatus } from './restoreDoseStatus';

async function createAppWithConfirmedDose(status: 'taken' | 'skipped') {
  const app = await createTestApp({ now: '2027-06-10T07:30' });
  const id = await app.addMedication();
  await app.run(confirmDoses([(await app.readEvents())[0].id], status));
  const [event] = await app.readEvents();
  return { app, id, event };
}

test.each([
  ['travel to the west', app => app.setTimeZone('America/New_York')],
  [
    'a change of its amount',
    (app, id) => app.run(updateMedication(id, buildMedicationInput({ rule: { amount: 850 } }))),
  ],
  ['archiving', (app, id) => app.run(archiveMedication(id))],
  [
    'a change of its time',
    (app, id) =>
      app.run(updateMedication(id, buildMedicationInput({ rule: { times: ['09:00'] } }))),
  ],
])('restores a taken dose that was undone after %s', async (_title, applyChange) => {
  const { app, id, event } = await createAppWithConfirmedDose('taken');
  await applyChange(app, id);
  await app.run(undoDoses([event.id]));
  await app.run(restoreDoseStatus(event));
  expect(await app.readEvents()).toMatchObject([
    { id: event.id, status: 'taken', actionAt: '2027-06-10T07:30', amount: 500 },
  ]);
});

test('restores the time at which a dose was skipped', async () => {
  const { app, event } = await createAppWithConfirmedDose('skipped');
  await app.setLocalTime('2027-06-10T12:00');
  await app.run(undoDoses([event.id]));
  await app.run(restoreDoseStatus(event));
  expect(await app.readEvents()).toMatchObject([{ actionAt: '2027-06-10T07:30' }]);
});

test('restores nothing for a deleted medication', async () => {
  const { app, id, event } = await createAppWithConfirmedDose('taken');
  await app.run(deleteMedication(id));
  expect(await app.run(restoreDoseStatus(event))).toEqual([]);
});
