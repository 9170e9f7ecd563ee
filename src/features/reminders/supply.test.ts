import { v4 as createUuid } from 'uuid';

import { seedPlus } from '../../../dev/scenarios/seedMedication';
import { buildMedicationInput } from '../../../dev/testing/medicationInputs';
import { createReminderTestApp, restartApp } from '../../../dev/testing/reminderTestApp';
import { updateMedication } from '../medications/saveMedication';
import { saveSupplyEntry, saveSupplySettings } from '../supply/supplyThunks';

const TABLET_SUPPLY = {
  unit: 'tablet',
  quantityPerDose: 1,
  doseAmount: 500,
  doseUnit: 'mg',
  warningDays: 7,
};

const isSupplyNotice = ({ id }) => id.startsWith('supply-');

async function addCountedMedication(app, quantity: number, overrides = {}) {
  const id = await app.addMedication(overrides);
  await app.run(saveSupplySettings(id, TABLET_SUPPLY, { id: createUuid(), quantity }));
  return id;
}

/** One tablet a day, with a warning 7 days before they run out. */
async function createCountedApp(quantity: number, overrides = {}) {
  const app = await createReminderTestApp({ scenario: seedPlus, platform: 'android' });
  return { app, medicationId: await addCountedMedication(app, quantity, overrides) };
}

const listDeliveredNotices = app => app.notifier.getDeliveries().filter(isSupplyNotice);

test('the notice is set for 10:00 on the warning date, within the budget', async () => {
  const { app } = await createCountedApp(20);

  expect(app.findTrigger('2027-06-23T10:00')).toMatchObject({
    title: 'Metformin is running low',
    body: expect.stringMatching(/^By your count, it runs out on Wednesday,? 30 June\.$/),
  });
  expect(app.listTriggerTimes()).toHaveLength(64);
  expect(app.listTriggerTimes()[0]).toBe('2027-06-10T08:00');
});

test('it fires once, across restarts and a clock that is set back', async () => {
  let { app } = await createCountedApp(3);
  await app.advanceMinutes(4 * 60);
  await app.notifier.dismissNotifications(app.notifier.listDisplayed().map(({ id }) => id));

  app = await restartApp(app, () => app.services.clock.setLocalTime('2027-06-10T09:00'));
  await app.advanceMinutes(3 * 24 * 60);

  expect(listDeliveredNotices(app)).toHaveLength(1);
});

test('an overdue notice is not postponed', async () => {
  const { app } = await createCountedApp(3);
  app.notifier.setDeliveryDelayMinutes(9);

  await app.advanceMinutes(182);
  await app.advanceMinutes(10);

  expect(listDeliveredNotices(app)).toHaveLength(1);
});

test('a notice that a force-stop silenced fires the next day', async () => {
  let { app } = await createCountedApp(3);

  app = await restartApp(app, () => {
    app.notifier.wipeAlarms();
    app.services.clock.setLocalTime('2027-06-10T11:00');
  });

  expect(app.findTrigger('2027-06-11T10:00').title).toBe('Metformin is running low');
});

test('a refill removes the displayed notice and sets the next one', async () => {
  const { app, medicationId } = await createCountedApp(3);
  await app.advanceMinutes(4 * 60);

  const refill = { id: createUuid(), medicationId, quantity: 30, unit: 'tablet' };
  await app.run(saveSupplyEntry({ ...refill, kind: 'refill' }));

  expect(app.notifier.listDisplayed().filter(isSupplyNotice)).toEqual([]);
  expect(app.notifier.listTriggers().filter(isSupplyNotice)).toHaveLength(1);
});

test('private wording hides the name, also in a displayed notice', async () => {
  const { app, medicationId } = await createCountedApp(3);
  await app.advanceMinutes(4 * 60);

  await app.run(updateMedication(medicationId, buildMedicationInput({ privateWording: true })));

  expect(app.notifier.listDisplayed().filter(isSupplyNotice)).toMatchObject([
    { title: 'Time for your scheduled reminder', body: '' },
  ]);
});

test('five low supplies take three triggers at a time, and each fires once', async () => {
  const { app } = await createCountedApp(3);
  for (const name of ['B', 'C', 'D', 'E']) {
    await addCountedMedication(app, 3, { name });
  }
  expect(app.notifier.listTriggers().filter(isSupplyNotice)).toHaveLength(3);

  await app.advanceMinutes(3 * 24 * 60);

  const titles = listDeliveredNotices(app).map(({ title }) => title);
  expect([titles.length, new Set(titles).size]).toEqual([5, 5]);
});

test('a warm refresh with a tracked supply writes no row and schedules nothing', async () => {
  const { app } = await createCountedApp(20);
  app.services.database.resetCounters();
  app.notifier.clearCalls();

  await app.advanceMinutes(1);

  expect(app.services.database.getCounters().writtenRowCount).toBe(0);
  expect(app.notifier.getCalls('schedule')).toEqual([]);
});
