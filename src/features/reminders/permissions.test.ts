import { seedPlus } from '../../../dev/scenarios/seedMedication';
import {
  createReminderTestApp,
  getEventId,
  restartApp,
} from '../../../dev/testing/reminderTestApp';
import { confirmDoses } from '../doses/doseThunks';
import { selectReminderProblems } from './reminderProblems';
import { requestTestReminder } from './reminderThunks';

async function createApp(options = {}) {
  const app = await createReminderTestApp({ scenario: seedPlus, platform: 'android', ...options });
  return { app, eventId: getEventId(await app.addMedication()) };
}

const setPermission = (app, permission) =>
  app.leaveAndReturn(() => app.notifier.setPermission(permission));

describe('without the notification permission', () => {
  test.each(['denied', 'undetermined'])('scheduling is skipped when it is %s', async permission => {
    const { app } = await createApp({ permission });

    expect(app.notifier.getCalls('schedule')).toEqual([]);
    expect(selectReminderProblems(app.store.getState())).toEqual([permission]);
  });

  test('existing triggers stay, the top-up notice included', async () => {
    const { app } = await createApp();
    const expectedTriggers = app.notifier.listTriggers().slice(2);

    await setPermission(app, 'denied');
    await app.advanceMinutes(48 * 60);
    await restartApp(app);

    expect(app.notifier.listTriggers()).toEqual(expectedTriggers);
  });

  test('the trigger of a confirmed dose is still cancelled', async () => {
    const { app, eventId } = await createApp();
    await setPermission(app, 'denied');

    await app.run(confirmDoses([eventId], 'taken'));

    expect(app.listTriggerTimes(eventId)).toEqual([]);
  });

  test('granting it schedules every trigger', async () => {
    const { app } = await createApp({ permission: 'denied' });

    await setPermission(app, 'granted');

    expect(app.notifier.listTriggers()).toHaveLength(64);
  });

  test('granting it does not replay the reminders that were skipped', async () => {
    const { app } = await createApp({ permission: 'denied' });
    await app.advanceMinutes(90);

    await setPermission(app, 'granted');

    expect(app.notifier.getDeliveries()).toEqual([]);
  });
});

describe('restrictions', () => {
  test('allowing exact alarms recreates every trigger', async () => {
    const { app } = await createApp();
    await app.leaveAndReturn(() => app.notifier.setRestrictions({ exactAlarms: 'restricted' }));
    app.notifier.clearCalls();

    await app.leaveAndReturn(() => app.notifier.setRestrictions({ exactAlarms: 'allowed' }));

    expect(app.notifier.getCalls('schedule')).toHaveLength(64);
  });

  test('a blocked channel does not stop scheduling', async () => {
    const { app } = await createApp();
    app.notifier.setRestrictions({ channel: 'restricted' });

    const eventId = getEventId(await app.addMedication({ name: 'Ramipril' }));

    expect(app.listTriggerTimes(eventId)).toEqual(['2027-06-10T08:00']);
  });
});

describe('the test reminder', () => {
  const listTitles = app => app.notifier.getDeliveries().map(({ title }) => title);

  test('is a trigger that survives a refresh and a restart, and fires once', async () => {
    const { app } = await createApp();
    await app.run(requestTestReminder());
    await app.runtime.refresh();
    const restartedApp = await restartApp(app);
    expect(listTitles(app)).toEqual([]);

    await restartedApp.advanceMinutes(5);

    expect(listTitles(app)).toEqual(['Test reminder']);
  });

  test('survives a refresh while its alarm is late', async () => {
    const { app } = await createApp();
    app.notifier.setDeliveryDelayMinutes(3);
    await app.run(requestTestReminder());

    await app.advanceMinutes(1);
    await app.advanceMinutes(4);

    expect(listTitles(app)).toEqual(['Test reminder']);
  });

  test('does not displace the nearest reminder from a full budget', async () => {
    const { app, eventId } = await createApp({ platform: 'ios' });

    await app.run(requestTestReminder());

    expect(app.listTriggerTimes(eventId)).toEqual(['2027-06-10T08:00']);
  });
});
