import { seedPlus } from '../../../dev/scenarios/seedMedication';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { buildMedicationInput } from '../../../dev/testing/medicationInputs';
import { getPausedMedicationIds } from './freeTier';
import { readMedications } from './medicationRepository';
import { updateMedication } from './saveMedication';

test.each([
  ['2027-06-30', 1],
  ['2027-07-01', 2],
])('with a cycle that turns daily in July, %s pauses index %i', async (today, pausedIndex) => {
  const app = await createTestApp({ scenario: seedPlus });
  const cycle = { activeDays: 21, pauseDays: 7, pauseKind: 'pause' };
  const ids = [
    await app.addMedication(),
    await app.addMedication(),
    await app.addMedication({ rule: { type: 'cycle', cycle } }),
  ];
  await app.run(updateMedication(ids[2], buildMedicationInput(), '2027-07-01'));

  const medications = await readMedications(app.services.database);
  const settings = { plus: false, lapsedAt: Date.parse('2027-06-20T00:00Z') };
  expect(getPausedMedicationIds(medications, settings, today)).toEqual([ids[pausedIndex]]);
});
