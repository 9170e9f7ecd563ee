import { seedPlus } from '../../../dev/scenarios/seedMedication';
import {
  createReminderTestApp,
  getEventId,
  restartApp,
} from '../../../dev/testing/reminderTestApp';
import { selectNavigationRequest } from '../../shared/navigation/navigationRequestSlice';
import { skipDose } from '../doses/doseThunks';
import { archiveMedication, deleteMedication } from '../medications/medicationThunks';
import { selectActionResult } from './remindersSlice';

const REPEATS = { repeatMinutes: 30, repeatMax: 2 } as const;

/** An app in the background at 08:05, with the 08:00 reminder of `names` displayed. */
async function createRemindedApp({ names = ['Metformin'], platform = 'android' } = {}) {
  const app = await createReminderTestApp({ scenario: seedPlus, platform });
  const medicationIds = [];
  for (const name of names) {
    medicationIds.push(await app.addMedication({ name, ...REPEATS }));
  }
  app.services.lifecycle.setState('background');
  await app.advanceMinutes(65);
  const [notification] = app.notifier.listDisplayed();
  return { app, medicationIds, notification, eventId: getEventId(medicationIds[0]) };
}

const readStatuses = async app => (await app.readEvents()).map(({ status }) => status);

describe('action buttons', () => {
  test('a dose offers Taken, Skip and Snooze, and a group All taken and Snooze', async () => {
    const { app } = await createRemindedApp();
    const { dose, doseGroup } = app.notifier.getLabels().actions;

    expect(dose.map(({ title }) => title)).toEqual(['Taken', 'Skip', 'Snooze']);
    expect(doseGroup.map(({ title }) => title)).toEqual(['All taken', 'Snooze']);
  });

  test.each([
    ['taken', 'taken'],
    ['skip', 'skipped'],
  ] as const)(
    '%s logs the dose and cancels its follow-ups before it resolves',
    async (action, status) => {
      const { app, eventId, notification } = await createRemindedApp();

      await app.notifier.pressAction(notification.id, action);

      expect(app.listTriggerTimes(eventId)).toEqual([]);
      expect(await app.readEvents()).toMatchObject([{ status, actionAt: '2027-06-10T08:05' }]);
    },
  );

  test('Snooze reminds again in 10 minutes, also after a restart', async () => {
    const { app, eventId } = await createRemindedApp();

    await app.pressLatest('snooze');
    await (await restartApp(app, () => app.notifier.wipeAlarms())).advanceMinutes(15);

    expect(app.listDeliveryTimes(eventId)).toEqual(['2027-06-10T08:00', '2027-06-10T08:15']);
    expect(await readStatuses(app)).toEqual(['pending']);
  });

  test('All taken logs only the listed doses', async () => {
    const { app } = await createRemindedApp({ names: ['A', 'B'] });
    await app.addMedication({ name: 'C' });

    await app.pressLatest('taken');

    expect(await readStatuses(app)).toEqual(['taken', 'taken', 'pending']);
  });

  test('All taken leaves a dose that was skipped meanwhile', async () => {
    const { app, eventId, notification } = await createRemindedApp({ names: ['A', 'B'] });
    await app.run(skipDose(eventId));

    await app.notifier.emitEvent({ type: 'action', actionId: 'taken', notification });

    expect(await readStatuses(app)).toEqual(['skipped', 'taken']);
  });

  test("confirming the 23:00 reminder at 00:20 leaves the new day's dose", async () => {
    const app = await createReminderTestApp();
    await app.addMedication({ rule: { times: ['23:00'] } });
    await app.setLocalTime('2027-06-11T00:20');

    await app.pressLatest('taken');

    expect(await app.readEvents('2027-06-10', '2027-06-11')).toMatchObject([
      { status: 'taken' },
      { status: 'pending' },
    ]);
    expect(app.listTriggerTimes()[0]).toBe('2027-06-11T23:00');
  });

  test('an action that launches the app logs a dose that has no row yet', async () => {
    let app = await createReminderTestApp();
    await app.addMedication();

    app = await restartApp(app, () => {
      app.services.clock.setLocalTime('2027-07-20T08:01');
      return app.notifier.pressAction(app.notifier.listDisplayed().at(-1).id, 'taken');
    });

    expect(await readStatuses(app)).toEqual(['taken']);
  });

  test('an action that arrives twice acts and reports once', async () => {
    const { app, eventId, notification } = await createRemindedApp({ platform: 'ios' });
    const event = { type: 'action', actionId: 'taken', notification } as const;

    await Promise.all([app.notifier.emitEvent(event), app.notifier.emitEvent(event)]);

    expect(selectActionResult(app.store.getState())).toEqual({
      actionId: 'taken',
      changedEventIds: [eventId],
      medicationName: 'Metformin',
    });
  });

  test('a headless action leaves no result to show later', async () => {
    const { app } = await createRemindedApp();

    await app.pressLatest('taken');

    expect(selectActionResult(app.store.getState())).toBeNull();
  });

  test.each([
    ['archived', archiveMedication],
    ['deleted', deleteMedication],
  ])('an action for an %s medication creates nothing', async (_, remove) => {
    const { app, medicationIds, notification } = await createRemindedApp();
    await app.run(remove(medicationIds[0]));

    for (const actionId of ['taken', 'skip', 'snooze'] as const) {
      await app.notifier.emitEvent({ type: 'action', actionId, notification });
    }

    expect(await app.services.database.query('SELECT id FROM dose_events')).toEqual([]);
    expect(app.notifier.listTriggers()).toEqual([]);
  });
});

describe('a failed write', () => {
  const listTitles = app => app.notifier.listDisplayed().map(({ title }) => title);

  test('is announced, and the follow-ups continue', async () => {
    const { app, eventId } = await createRemindedApp();

    app.services.database.failNext('commit');
    await app.pressLatest('taken');

    expect(listTitles(app)).toEqual(['That wasn’t saved']);
    expect(await readStatuses(app)).toEqual(['pending']);
    expect(app.listTriggerTimes(eventId)).toHaveLength(2);
  });

  test('is announced when the database does not open', async () => {
    const { app, notification } = await createRemindedApp();

    await restartApp(app, () => {
      app.services.database.failAlways('open');
      return app.notifier.pressAction(notification.id, 'taken');
    });

    expect(listTitles(app)).toEqual(['That wasn’t saved']);
  });

  test('can be retried at once, which removes the announcement', async () => {
    const { app, notification } = await createRemindedApp();
    app.services.database.failNext('commit');
    await app.pressLatest('taken');

    await app.notifier.emitEvent({ type: 'action', actionId: 'taken', notification });

    expect(await readStatuses(app)).toEqual(['taken']);
    expect(listTitles(app)).toEqual([]);
  });
});

describe('tapping the body', () => {
  const getRequest = app => selectNavigationRequest(app.store.getState());

  test("opens the dose's sheet and logs nothing", async () => {
    const { app, eventId } = await createRemindedApp();

    await app.pressLatest();

    expect(getRequest(app)).toEqual({ screen: 'DoseSheet', eventId });
    expect(await readStatuses(app)).toEqual(['pending']);
  });

  test('opens the sheet of a dose that had no row when it launched the app', async () => {
    let app = await createReminderTestApp();
    const eventId = getEventId(await app.addMedication(), '2027-07-20T08:00');

    app = await restartApp(app, () => {
      app.services.clock.setLocalTime('2027-07-20T08:01');
      return app.notifier.press(app.notifier.listDisplayed().at(-1).id);
    });

    expect(getRequest(app)).toEqual({ screen: 'DoseSheet', eventId });
  });

  test('of a shared notification opens Today', async () => {
    const { app } = await createRemindedApp({ names: ['A', 'B'] });

    await app.pressLatest();

    expect(getRequest(app)).toEqual({ screen: 'Today' });
  });

  test('of a stale notification opens Today', async () => {
    const { app, medicationIds, notification } = await createRemindedApp();
    await app.run(deleteMedication(medicationIds[0]));

    await app.notifier.emitEvent({ type: 'pressed', notification });

    expect(getRequest(app)).toEqual({ screen: 'Today' });
  });
});
