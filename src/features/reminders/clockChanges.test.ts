import { seedPlus } from '../../../dev/scenarios/seedMedication';
import {
  createReminderTestApp,
  getEventId,
  restartApp,
} from '../../../dev/testing/reminderTestApp';
import { confirmDoses } from '../doses/doseThunks';

const REPEATS = { repeatMinutes: 10, repeatMax: 3 } as const;

const createApp = (options = {}) =>
  createReminderTestApp({ scenario: seedPlus, platform: 'android', ...options });

describe('travel', () => {
  test('west does not repeat a taken dose, and the next one follows local time', async () => {
    const app = await createApp();
    const id = await app.addMedication({ rule: { times: ['08:00', '20:00'] } });
    await app.advanceMinutes(65);
    await app.run(confirmDoses([getEventId(id)], 'taken'));
    await app.setLocalTime('2027-06-10T12:00');

    await app.setTimeZone('America/New_York');

    expect(app.notifier.listTriggers()[0].fireAt).toBe(Date.parse('2027-06-11T00:00Z'));
  });

  test('west continues the follow-ups of an unconfirmed dose, and adds one at its local time', async () => {
    let app = await createApp();
    const eventId = getEventId(await app.addMedication(REPEATS));
    await app.advanceMinutes(75);

    await app.setTimeZone('America/New_York');
    app = await restartApp(app);
    await app.advanceMinutes(12 * 60);

    expect(app.listDeliveryTimes(eventId).map(time => time.slice(11))).toEqual([
      '02:00',
      '02:10',
      '02:20',
      '02:30',
      '08:00',
    ]);
  });

  test('west with the app closed for weeks repeats an unconfirmed dose only as a check', async () => {
    let app = await createApp({ platform: 'ios' });
    const eventId = getEventId(await app.addMedication(), '2027-06-30T08:00');

    app = await restartApp(app, () => {
      app.services.clock.setLocalTime('2027-06-30T12:00');
      app.services.clock.setTimeZone('America/New_York');
    });
    await app.advanceMinutes(6 * 60);

    const deliveries = app.notifier.getDeliveries().filter(item => item.eventIds.includes(eventId));
    expect(deliveries.map(({ body }) => body)).toEqual([
      'Your 08:00 dose',
      '08:00 dose: already taken?',
    ]);
  });

  test('west reminds of a dose that was added after its time', async () => {
    const app = await createApp();
    await app.addMedication();
    await app.setLocalTime('2027-06-10T12:00');
    const eventId = getEventId(await app.addMedication({ name: 'Ramipril' }));

    await app.setTimeZone('America/New_York');

    const { eventIds, followUpEventIds } = app.findTrigger('2027-06-10T08:00');
    expect(eventIds.filter(id => !followUpEventIds.includes(id))).toEqual([eventId]);
  });

  test('east announces, once, the doses that moved into the past', async () => {
    let app = await createApp({ zone: 'America/New_York', now: '2027-06-10T05:00' });
    await app.addMedication({ name: 'A', ...REPEATS });
    await app.addMedication({ name: 'B', rule: { times: ['09:00'] } });

    await app.setTimeZone('Europe/Berlin');
    app = await restartApp(app);
    await app.advanceMinutes(12 * 60);

    expect(app.notifier.getDeliveries()).toMatchObject([
      {
        title: 'Your time zone changed',
        body: expect.stringContaining('\n08:00 · A, 500 mg\n09:00 · B, 500 mg'),
      },
    ]);
  });

  test('east and back again checks on the announced dose at its local time', async () => {
    const app = await createApp({ zone: 'America/New_York', now: '2027-06-10T05:00' });
    await app.addMedication();

    await app.setTimeZone('Europe/Berlin');
    await app.setTimeZone('America/New_York');
    await app.advanceMinutes(12 * 60);

    expect(app.notifier.getDeliveries()).toMatchObject([
      { title: 'Your time zone changed' },
      { body: '08:00 dose: already taken?' },
    ]);
  });

  test('east retries an announcement that failed', async () => {
    const app = await createApp({ zone: 'America/New_York', now: '2027-06-10T05:00' });
    await app.addMedication();

    app.notifier.failNext('display');
    await app.setTimeZone('Europe/Berlin');
    await restartApp(app);

    expect(app.notifier.getDeliveries()).toMatchObject([{ title: 'Your time zone changed' }]);
  });

  test.each([
    ['2027-03-28', '01:30'],
    ['2027-10-31', '00:30'],
  ])('02:30 on the daylight-saving date %s fires once, at %sZ', async (date, utcTime) => {
    const app = await createApp({ now: `${date}T00:00` });
    await app.addMedication({ rule: { startDate: date, times: ['02:30'] } });

    await app.advanceMinutes(6 * 60);

    expect(app.notifier.getDeliveries()).toMatchObject([
      { deliveredAt: Date.parse(`${date}T${utcTime}Z`) },
    ]);
  });
});

describe('a clock that is set back', () => {
  test('repeats neither the reminder nor its follow-ups', async () => {
    let app = await createApp();
    await app.addMedication(REPEATS);
    await app.advanceMinutes(75);

    await app.setLocalTime('2027-06-10T07:15');
    app = await restartApp(app);
    await app.advanceMinutes(120);

    expect(app.listDeliveryTimes()).toHaveLength(4);
  });

  test('repeats nothing that fired while the app was closed', async () => {
    let app = await createApp({ platform: 'ios' });
    await app.addMedication();

    app = await restartApp(app, () => {
      app.services.clock.setLocalTime('2027-06-10T08:05');
      app.services.clock.setLocalTime('2027-06-10T07:05');
    });
    await app.advanceMinutes(120);

    expect(app.listDeliveryTimes()).toHaveLength(1);
  });

  test('from a wrong date restores the reminders that fired prematurely', async () => {
    const app = await createApp();
    await app.addMedication();
    await app.setLocalTime('2027-06-11T09:00');
    await app.waitUntilIdle();

    await app.setLocalTime('2027-06-10T07:00');
    await app.advanceMinutes(1);

    expect(app.listTriggerTimes().slice(0, 2)).toEqual(['2027-06-10T08:00', '2027-06-11T08:00']);
    expect(app.notifier.listDisplayed()).toEqual([]);
  });
});
