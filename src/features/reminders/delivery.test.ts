import { seedPlus } from '../../../dev/scenarios/seedMedication';
import {
  createReminderTestApp,
  getEventId,
  restartApp,
} from '../../../dev/testing/reminderTestApp';
import { confirmDoses } from '../doses/doseThunks';
import { selectReminderProblems } from './reminderProblems';

const REPEATS = { repeatMinutes: 10, repeatMax: 3 } as const;

const createApp = (options = {}) =>
  createReminderTestApp({ scenario: seedPlus, platform: 'android', ...options });

/** Runs `effect` just before the next call of a notifier method. */
function runBeforeNextCall(app, method: string, effect: () => void) {
  const original = app.notifier[method];
  jest.spyOn(app.notifier, method).mockImplementationOnce((...args) => {
    effect();
    return original(...args);
  });
}

describe('a cold start', () => {
  test('after a force-stop recreates each future trigger once', async () => {
    let app = await createApp();
    const eventId = getEventId(await app.addMedication(REPEATS));
    await app.advanceMinutes(61);

    app = await restartApp(app, () => {
      app.notifier.wipeAlarms();
      app.services.clock.setLocalTime('2027-06-10T08:05');
    });

    expect(app.notifier.getState().wipedTriggerIds).toEqual([]);
    expect(new Set(app.listTriggerTimes()).size).toBe(64);
    await app.advanceMinutes(60);
    expect(app.listDeliveryTimes(eventId).map(time => time.slice(11))).toEqual([
      '08:00',
      '08:10',
      '08:20',
      '08:30',
    ]);
  });

  test('replaces the triggers that a force-stop silenced with one notification', async () => {
    let app = await createApp();
    await app.addMedication(REPEATS);

    app = await restartApp(app, () => {
      app.notifier.wipeAlarms();
      app.services.clock.setLocalTime('2027-06-10T08:25');
    });
    app = await restartApp(app);

    expect(app.notifier.getDeliveries()).toMatchObject([{ body: '08:00 dose: already taken?' }]);
    expect(app.listTriggerTimes()[0]).toBe('2027-06-10T08:30');
  });

  test('after a force-stop of a week names only the last day', async () => {
    let app = await createApp();
    const id = await app.addMedication();

    app = await restartApp(app, () => {
      app.notifier.wipeAlarms();
      app.services.clock.setLocalTime('2027-06-17T09:00');
    });

    expect(app.notifier.getDeliveries()).toMatchObject([
      { eventIds: [getEventId(id, '2027-06-17T08:00')] },
    ]);
  });

  test('does not repeat a delivered trigger that is still listed', async () => {
    let app = await createApp();
    await app.addMedication();
    const { triggers } = app.notifier.getState();

    app = await restartApp(app, () => {
      app.services.clock.setLocalTime('2027-06-10T08:00');
      const wipedTriggerIds = [triggers[0].id];
      app.notifier.setState({ ...app.notifier.getState(), triggers, wipedTriggerIds });
    });

    expect(app.listDeliveryTimes()).toEqual(['2027-06-10T08:00']);
  });
});

describe('an overdue trigger', () => {
  async function createAppWithOverdueTrigger() {
    const app = await createApp();
    app.notifier.setDeliveryDelayMinutes(9);
    const eventIds = [
      getEventId(await app.addMedication({ name: 'A' })),
      getEventId(await app.addMedication({ name: 'B' })),
    ];
    await app.advanceMinutes(62);
    return { app, eventIds };
  }

  test('stays within the budget until it is delivered', async () => {
    const { app, eventIds } = await createAppWithOverdueTrigger();

    expect(app.listTriggerTimes()[0]).toBe('2027-06-10T08:00');
    expect(app.listTriggerTimes()).toHaveLength(64);
    await app.advanceMinutes(30);
    expect(app.notifier.getDeliveries()).toMatchObject([{ eventIds }]);
  });

  test('is delivered once across a cold start', async () => {
    const { app, eventIds } = await createAppWithOverdueTrigger();

    await (await restartApp(app)).advanceMinutes(30);

    expect(app.notifier.getDeliveries()).toMatchObject([{ eventIds }]);
  });

  test('is cancelled when its doses are confirmed', async () => {
    const { app, eventIds } = await createAppWithOverdueTrigger();

    await app.run(confirmDoses(eventIds, 'taken'));
    await app.advanceMinutes(30);

    expect(app.notifier.getDeliveries()).toEqual([]);
  });

  test('still reminds of the other dose when one is confirmed', async () => {
    const { app, eventIds } = await createAppWithOverdueTrigger();

    await app.run(confirmDoses([eventIds[0]], 'taken'));
    await app.advanceMinutes(30);

    expect(app.notifier.getDeliveries()).toMatchObject([{ eventIds: [eventIds[1]] }]);
  });
});

describe('a dose that falls due during a refresh', () => {
  test.each(['getPendingTriggers', 'getDisplayedNotifications', 'cancelTriggers', 'schedule'])(
    'is announced once when that happens before %s',
    async method => {
      const app = await createApp({ now: '2027-06-10T07:59:59' });
      const eventId = getEventId(await app.addMedication({ name: 'A' }));

      runBeforeNextCall(app, method, () => app.services.clock.setLocalTime('2027-06-10T08:00'));
      await app.addMedication({ name: 'B' });
      await app.advanceMinutes(5);

      expect(app.listDeliveryTimes(eventId)).toEqual(['2027-06-10T08:00']);
      expect(app.services.logger.getErrors()).toEqual([]);
    },
  );

  test('is announced once during a cold start', async () => {
    let app = await createApp({ now: '2027-06-10T07:59:59' });
    await app.addMedication();

    runBeforeNextCall(app, 'schedule', () => app.services.clock.setLocalTime('2027-06-10T08:00'));
    app = await restartApp(app);
    await app.advanceMinutes(5);

    expect(app.listDeliveryTimes()).toEqual(['2027-06-10T08:00']);
  });
});

describe('top-up', () => {
  test('an Android delivery tops up in the background, without recursion', async () => {
    const app = await createApp();
    await app.addMedication();
    app.services.lifecycle.setState('background');
    app.notifier.clearCalls();

    await app.advanceMinutes(60);

    expect(app.listTriggerTimes()).toHaveLength(64);
    expect(app.notifier.getCalls('getPendingTriggers')).toHaveLength(1);
  });

  test('a background task tops up', async () => {
    const app = await createApp({ platform: 'ios' });
    await app.addMedication();
    app.services.lifecycle.setState('background');
    await app.setLocalTime('2027-07-10T09:00');

    await app.services.backgroundScheduler.runTask();

    expect(app.listTriggerTimes()).toHaveLength(64);
  });
});

describe('faults', () => {
  const getProblems = app => selectReminderProblems(app.store.getState());

  test('one rejected trigger does not stop the rest, and the next refresh retries it', async () => {
    const app = await createApp();

    app.notifier.failNext('schedule');
    await app.addMedication();
    expect(app.listTriggerTimes()).toHaveLength(63);
    expect(getProblems(app)).toEqual(['scheduling']);

    await app.advanceMinutes(1);
    expect(app.listTriggerTimes()).toHaveLength(64);
    expect(getProblems(app)).toEqual([]);
  });

  test('a dose whose trigger was never accepted is announced at the next launch', async () => {
    let app = await createApp();
    app.notifier.failNext('schedule');
    await app.addMedication();

    app = await restartApp(app, () => app.services.clock.setLocalTime('2027-06-10T08:20'));

    expect(app.listDeliveryTimes()).toEqual(['2027-06-10T08:20']);
  });

  test.each(['read', 'write'] as const)('a database %s failure cancels no trigger', async fault => {
    const app = await createApp({ platform: 'ios' });
    await app.addMedication();

    app.services.database.failAlways(fault);
    await app.setLocalTime('2027-06-25T07:00');

    expect(app.listTriggerTimes()[0]).toBe('2027-06-25T08:00');
    expect(app.listTriggerTimes()).toHaveLength(49);
  });

  test('a failed cancellation schedules nothing beyond the OS limit', async () => {
    const app = await createApp();
    await app.addMedication();
    app.notifier.clearCalls();

    app.notifier.failNext('cancelTriggers');
    await app.addMedication({ rule: { times: ['20:00'] } });

    expect(app.notifier.getCalls('schedule')).toEqual([]);
    expect(getProblems(app)).toEqual(['scheduling']);
  });
});
