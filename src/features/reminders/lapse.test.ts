import { seedPlus } from '../../../dev/scenarios/seedMedication';
import {
  createReminderTestApp,
  getEventId,
  restartApp,
} from '../../../dev/testing/reminderTestApp';
import { archiveMedication } from '../medications/medicationThunks';
import { appendRevision } from '../medications/appendRevision';
import { readMedication } from '../medications/medicationRepository';
import { commitChange } from '../../shared/store/thunk';

async function createLapsedApp(options = {}) {
  const app = await createReminderTestApp({ scenario: seedPlus, platform: 'android', ...options });
  const medicationIds = [];
  for (const name of ['A', 'B', 'C']) {
    medicationIds.push(await app.addMedication({ name }));
  }
  app.services.billing.lapse();
  await app.waitUntilIdle();
  return { app, medicationIds };
}

const listDeliveredTitles = app => app.notifier.getDeliveries().map(({ title }) => title);

test('a lapse stops the reminders of the third medication', async () => {
  const { app, medicationIds } = await createLapsedApp();

  expect(app.findTrigger('2027-06-10T08:00').eventIds).toEqual(
    medicationIds.slice(0, 2).map(id => getEventId(id)),
  );
});

test('one notification announces the pause, also across a restart', async () => {
  const { app } = await createLapsedApp();

  await (await restartApp(app)).advanceMinutes(5);

  expect(listDeliveredTitles(app)).toEqual(['Reminders are paused for 1 medication']);
});

test('a further paused medication is announced', async () => {
  const { app, medicationIds } = await createLapsedApp();

  // Another device turns the paused medication into a cycle plan, which displaces the second.
  await app.run(
    commitChange(async (tx, now) => {
      const { schedule } = await readMedication(tx, medicationIds[2]);
      const cycle = { activeDays: 21, pauseDays: 7, pauseKind: 'pause' } as const;
      const rule = { ...schedule.rule, type: 'cycle', cycle } as const;
      await appendRevision(tx, { ...schedule, rule }, now.instant);
    }),
  );

  expect(listDeliveredTitles(app)).toHaveLength(2);
  expect(app.listTriggerTimes(getEventId(medicationIds[1]))).toEqual([]);
});

test('the announcement waits for the notification permission', async () => {
  const { app } = await createLapsedApp({ permission: 'denied' });

  await app.leaveAndReturn(() => app.notifier.setPermission('granted'));

  expect(listDeliveredTitles(app)).toHaveLength(1);
});

test.each([
  ['a purchase', app => app.services.billing.approvePurchase()],
  ['archiving another medication', (app, id) => app.run(archiveMedication(id))],
])('%s resumes the reminders and removes the announcement', async (_, resume) => {
  const { app, medicationIds } = await createLapsedApp();

  await resume(app, medicationIds[0]);
  await app.waitUntilIdle();

  expect(app.listTriggerTimes(getEventId(medicationIds[2]))).toEqual(['2027-06-10T08:00']);
  expect(app.notifier.listDisplayed()).toEqual([]);
});
