import { seedMedication, seedPlus } from '../../dev/scenarios/seedMedication';
import { createTestApp, launchTestApp, type TestApp } from '../../dev/testing/createTestApp';
import { buildMedicationInput, type MedicationOverrides } from '../../dev/testing/medicationInputs';
import { readDoseEventsByIds } from '../features/doses/doseEventRepository';
import { takeDose } from '../features/doses/doseThunks';
import { PlusRequiredError } from '../features/medications/freeTier';
import { selectMedications } from '../features/medications/medicationsSlice';
import {
  archiveMedication,
  deleteMedication,
  unarchiveMedication,
} from '../features/medications/medicationThunks';
import { updateMedication } from '../features/medications/saveMedication';
import { PAUSE_NOTICE_ID } from '../features/reminders/buildNotices';

const CYCLE = { type: 'cycle', cycle: { activeDays: 21, pauseDays: 7, pauseKind: 'pause' } };
const PHASED = { type: 'phased', phases: [{ lengthDays: 7, amount: 500 }] };

const getMedications = (app: TestApp) => selectMedications(app.store.getState());
const getId = (app: TestApp, name: string) =>
  getMedications(app).find(item => item.name === name).id;

async function endPlus(app: TestApp) {
  app.services.billing.lapse();
  await app.runtime.waitUntilIdle();
}

/** Adds the medications, oldest first and named A, B, C and so on, then ends Plus. */
async function createLapsedApp(medications: MedicationOverrides[]) {
  const app = await createTestApp({ scenario: seedPlus });
  for (const [index, overrides] of medications.entries()) {
    await app.addMedication({ name: 'ABCDE'[index], ...overrides });
  }
  await endPlus(app);
  return app;
}

/** The names of the medications whose dose of today has a trigger. */
async function getRemindedNames(app: TestApp) {
  const eventIds = app.services.notifier.listTriggers().flatMap(trigger => trigger.eventIds);
  const events = await readDoseEventsByIds(app.services.database, eventIds);
  return getMedications(app)
    .filter(({ id }) => events.some(event => event.medicationId === id))
    .map(({ name }) => name);
}

const countPauseNotices = ({ services }: TestApp) =>
  services.notifier.getDeliveries().filter(({ id }) => id === PAUSE_NOTICE_ID).length;

test.each([
  ['the two oldest medications keep their reminders', [{}, {}, {}], ['A', 'B']],
  ['a plan keeps its reminders and counts toward the two', [{}, {}, { rule: CYCLE }], ['A', 'C']],
  [
    'more than two plans all keep their reminders',
    [{}, { rule: CYCLE }, { rule: PHASED }, { rule: CYCLE }],
    ['B', 'C', 'D'],
  ],
  [
    'a finished course does not count toward the two',
    [{ rule: { startDate: '2027-06-01', endDate: '2027-06-09' } }, {}, {}],
    ['B', 'C'],
  ],
  [
    'a finished plan does not count toward the two',
    [{ rule: { ...PHASED, startDate: '2027-06-01' } }, {}, {}],
    ['B', 'C'],
  ],
])('%s', async (_title, medications, expectedNames) => {
  expect(await getRemindedNames(await createLapsedApp(medications))).toEqual(expectedNames);
});

test('a paused medication can still be logged', async () => {
  const app = await createLapsedApp([{}, {}, {}]);
  const readPausedDose = async () =>
    (await app.readEvents()).find(event => event.medicationId === getId(app, 'C'));

  await app.run(takeDose((await readPausedDose()).id));

  expect((await readPausedDose()).status).toBe('taken');
});

test('one notification announces the pause, also across a restart', async () => {
  const app = await createLapsedApp([{}, {}, {}]);
  app.runtime.stop();

  await launchTestApp(app.services);

  expect(countPauseNotices(app)).toBe(1);
});

test('a lapse that pauses nothing is not announced', async () => {
  expect(countPauseNotices(await createLapsedApp([{}, {}]))).toBe(0);
});

test('a second lapse is announced again', async () => {
  const app = await createLapsedApp([{}, {}, {}]);
  app.services.billing.approvePurchase();
  await app.runtime.waitUntilIdle();
  await app.setLocalTime('2027-06-10T07:30');

  await endPlus(app);

  expect(countPauseNotices(app)).toBe(2);
});

test('renewing resumes the paused reminders', async () => {
  const app = await createLapsedApp([{}, {}, {}]);

  app.services.billing.approvePurchase();
  await app.runtime.waitUntilIdle();

  expect(await getRemindedNames(app)).toEqual(['A', 'B', 'C']);
});

test('archiving a medication resumes the next oldest', async () => {
  const app = await createLapsedApp([{}, {}, {}, {}]);

  await app.run(archiveMedication(getId(app, 'A')));

  expect(await getRemindedNames(app)).toEqual(['B', 'C']);
});

test('without a lapse on this device, medications over the limit keep their reminders', async () => {
  const app = await createTestApp({
    async scenario(services) {
      for (const [index, name] of ['A', 'B', 'C'].entries()) {
        await seedMedication(services, { name, createdDaysAgo: 3 - index });
      }
    },
  });

  expect(await getRemindedNames(app)).toEqual(['A', 'B', 'C']);
});

test('a medication that arrives after the lapse keeps its reminders', async () => {
  const app = await createLapsedApp([{}, {}]);
  await app.setLocalTime('2027-06-11T07:00');

  await seedMedication(app.services, { name: 'Synced' });
  await app.runtime.refresh();

  expect(await getRemindedNames(app)).toEqual(['A', 'B', 'Synced']);
});

test('the free limit blocks adding', async () => {
  const app = await createLapsedApp([{}, {}]);

  await expect(app.addMedication()).rejects.toThrow(PlusRequiredError);
});

test('the free limit blocks unarchiving', async () => {
  const app = await createLapsedApp([{}, {}, {}]);
  await app.run(archiveMedication(getId(app, 'C')));

  await expect(app.run(unarchiveMedication(getId(app, 'C')))).rejects.toThrow(PlusRequiredError);
});

describe('a plan', () => {
  const editPlan = (app: TestApp, overrides: MedicationOverrides) =>
    app.run(updateMedication(getId(app, 'A'), buildMedicationInput({ rule: CYCLE, ...overrides })));

  test('has a read-only schedule', async () => {
    const app = await createLapsedApp([{ rule: CYCLE }]);

    await expect(editPlan(app, { rule: { ...CYCLE, times: ['09:00'] } })).rejects.toThrow(
      PlusRequiredError,
    );
  });

  test('accepts a new name, notes and sound', async () => {
    const app = await createLapsedApp([{ rule: CYCLE }]);
    const details = { name: 'Renamed', notes: 'With food', sound: 'system' } as const;

    await editPlan(app, details);

    expect(getMedications(app)).toMatchObject([details]);
  });

  test('can be archived and deleted', async () => {
    const app = await createLapsedApp([{ rule: CYCLE }]);

    await app.run(archiveMedication(getId(app, 'A')));
    expect(getMedications(app)).toMatchObject([{ active: false }]);
    await app.run(deleteMedication(getId(app, 'A')));
    expect(getMedications(app)).toEqual([]);
  });
});

test('private wording stays on', async () => {
  const app = await createLapsedApp([{ name: 'Sertraline', privateWording: true }]);

  const triggerText = JSON.stringify(app.services.notifier.listTriggers());

  expect(triggerText).toContain('Time for your scheduled reminder');
  expect(triggerText).not.toContain('Sertraline');
});
