import { seedPlus } from '../../../dev/scenarios/seedMedication';
import { buildMedicationInput } from '../../../dev/testing/medicationInputs';
import {
  createReminderTestApp,
  getEventId,
  restartApp,
} from '../../../dev/testing/reminderTestApp';
import { confirmDoses, snoozeDoses, undoDoses } from '../doses/doseThunks';
import { archiveMedication, deleteMedication } from '../medications/medicationThunks';
import { updateMedication } from '../medications/saveMedication';
import { selectScheduledThrough } from './remindersSlice';

const TOP_UP_TITLE = 'Open Doseday to keep your reminders coming';
const REPEATS = { repeatMinutes: 10, repeatMax: 3 } as const;
const FOUR_TIMES = ['08:00', '12:00', '16:00', '20:00'];

const createApp = (now?: string) => createReminderTestApp({ scenario: seedPlus, now });

describe('budget', () => {
  test('one dose a day gets 63 triggers and the notice at the time of the 64th dose', async () => {
    const app = await createApp();
    await app.addMedication();

    expect(app.listTriggerTimes()).toHaveLength(64);
    expect(app.listTriggerTimes().slice(-2)).toEqual(['2027-08-11T08:00', '2027-08-12T08:00']);
    expect(app.findTrigger('2027-08-12T08:00')).toMatchObject({
      title: TOP_UP_TITLE,
      eventIds: [],
    });
    expect(selectScheduledThrough(app.store.getState())).toBe('2027-08-11T08:00');
  });

  test('a course of exactly 64 doses needs no notice', async () => {
    const app = await createApp();
    await app.addMedication({ rule: { endDate: '2027-08-12' } });

    expect(app.notifier.listTriggers().map(({ category }) => category)).toEqual(
      Array(64).fill('dose'),
    );
  });

  test("four times a day with 6 repeats fits today's follow-ups and 7 more days", async () => {
    const app = await createApp();
    const id = await app.addMedication({ ...REPEATS, repeatMax: 6, rule: { times: FOUR_TIMES } });

    for (const time of FOUR_TIMES) {
      expect(app.listTriggerTimes(getEventId(id, `2027-06-10T${time}`))).toHaveLength(7);
      expect(app.listTriggerTimes(getEventId(id, `2027-06-17T${time}`))).toHaveLength(1);
    }
    expect(app.listTriggerTimes()).toHaveLength(64);
    expect(app.findTrigger('2027-06-18T08:00').title).toBe(TOP_UP_TITLE);
  });

  test('follow-ups take at most half the budget while stored doses need it', async () => {
    const app = await createApp();
    const times = Array.from({ length: 12 }, (_, index) => `${index + 10}:00`);
    await app.addMedication({ repeatMinutes: 5, repeatMax: 6, rule: { times } });

    const followUps = app.notifier.listTriggers().filter(item => item.followUpEventIds.length > 0);
    expect(followUps).toHaveLength(32);
  });

  test('the next dose of a 30-day interval has a trigger beside a dense schedule', async () => {
    const app = await createApp('2027-06-10T09:00');
    const times = Array.from({ length: 12 }, (_, index) => `${index + 10}:00`);
    await app.addMedication({ rule: { times } });
    const id = await app.addMedication({ rule: { type: 'interval', intervalDays: 30 } });

    expect(app.listTriggerTimes(getEventId(id, '2027-07-10T08:00'))).toEqual(['2027-07-10T08:00']);
  });

  test('a distant trigger lists every dose of its minute', async () => {
    const app = await createApp('2027-06-10T09:00');
    const dailyId = await app.addMedication({ rule: { times: FOUR_TIMES } });
    const rareId = await app.addMedication({ rule: { type: 'interval', intervalDays: 30 } });

    expect(app.findTrigger('2027-07-10T08:00').eventIds).toEqual(
      [dailyId, rareId].map(id => getEventId(id, '2027-07-10T08:00')),
    );
  });

  test('day 29 of a 21/7 cycle fires when the app was last opened on day 21', async () => {
    const app = await createApp('2027-06-10T09:00');
    const cycle = { activeDays: 21, pauseDays: 7, pauseKind: 'pause' } as const;
    await app.addMedication({ rule: { type: 'cycle', cycle, startDate: '2027-05-21' } });

    app.runtime.stop();
    app.services.clock.setLocalTime('2027-06-18T09:00');

    expect(app.listDeliveryTimes()).toEqual(['2027-06-18T08:00']);
  });

  test('the top-up notice stays displayed until the user opens the app', async () => {
    let app = await createApp();
    await app.addMedication();
    const listTitles = () => app.notifier.listDisplayed().map(({ title }) => title);

    app.services.lifecycle.setState('background');
    app = await restartApp(app, () => app.services.clock.setLocalTime('2027-08-12T09:00'));
    expect(listTitles()).toEqual([TOP_UP_TITLE]);

    await app.leaveAndReturn();
    expect(listTitles()).toEqual([]);
  });
});

describe('follow-ups', () => {
  test('run past midnight', async () => {
    const app = await createApp('2027-06-10T23:00');
    await app.addMedication({ ...REPEATS, rule: { times: ['23:50'] } });

    await app.advanceMinutes(120);

    expect(app.listDeliveryTimes()).toEqual([
      '2027-06-10T23:50',
      '2027-06-11T00:00',
      '2027-06-11T00:10',
      '2027-06-11T00:20',
    ]);
  });

  test('run past the missed threshold', async () => {
    const app = await createApp();
    await app.addMedication({ repeatMinutes: 60, repeatMax: 4 });

    await app.advanceMinutes(600);

    expect(app.listDeliveryTimes().at(-1)).toBe('2027-06-10T12:00');
  });

  test('continue after the notification is dismissed', async () => {
    const app = await createApp();
    await app.addMedication(REPEATS);
    await app.advanceMinutes(61);

    await app.notifier.dismissNotifications(app.notifier.listDisplayed().map(({ id }) => id));
    await app.advanceMinutes(60);

    expect(app.listDeliveryTimes()).toHaveLength(4);
    expect((await app.readEvents())[0].status).toBe('pending');
  });

  test.each(['taken', 'skipped'] as const)('stop when the dose is %s', async status => {
    const app = await createApp();
    const eventId = getEventId(await app.addMedication(REPEATS));
    await app.advanceMinutes(65);

    await app.run(confirmDoses([eventId], status));
    await app.advanceMinutes(60);

    expect(app.notifier.getCalls('cancelFollowUps').map(({ args }) => args)).toEqual([[eventId]]);
    expect(app.listDeliveryTimes()).toEqual(['2027-06-10T08:00']);
  });

  test('return after Undo, except those that have passed', async () => {
    const app = await createApp();
    const eventId = getEventId(await app.addMedication(REPEATS));
    await app.advanceMinutes(65);
    await app.run(confirmDoses([eventId], 'taken'));
    await app.advanceMinutes(10);

    await app.run(undoDoses([eventId]));

    expect(app.listTriggerTimes(eventId)).toEqual(['2027-06-10T08:20', '2027-06-10T08:30']);
  });
});

describe('shared triggers', () => {
  test("doses of one minute share a trigger with the oldest medication's sound", async () => {
    const app = await createApp();
    const firstId = await app.addMedication({ name: 'Zinc', sound: 'harp' });
    const secondId = await app.addMedication({ name: 'Aspirin', sound: 'beacon' });

    expect(app.findTrigger('2027-06-10T08:00')).toMatchObject({
      title: 'Your 08:00 doses',
      body: 'Zinc, 500 mg\nAspirin, 500 mg',
      sound: 'harp',
      category: 'doseGroup',
      eventIds: [getEventId(firstId), getEventId(secondId)],
    });
  });

  test('after A is taken at 08:05, the 08:15 follow-up names only B', async () => {
    const app = await createApp();
    const repeats = { repeatMinutes: 15, repeatMax: 1 } as const;
    const firstId = await app.addMedication({ name: 'A', ...repeats });
    const secondId = await app.addMedication({ name: 'B', ...repeats });
    await app.advanceMinutes(65);

    await app.run(confirmDoses([getEventId(firstId)], 'taken'));

    expect(app.findTrigger('2027-06-10T08:15')).toMatchObject({
      title: 'B, 500 mg',
      category: 'dose',
      eventIds: [getEventId(secondId)],
    });
  });

  test('taking one dose early leaves the first reminder of the other', async () => {
    const app = await createApp();
    const firstId = await app.addMedication({ name: 'A' });
    const secondId = await app.addMedication({ name: 'B' });

    await app.run(confirmDoses([getEventId(firstId)], 'taken'));

    expect(app.findTrigger('2027-06-10T08:00').eventIds).toEqual([getEventId(secondId)]);
  });
});

describe('"Remind me at"', () => {
  test('survives a restart and does not move the slot', async () => {
    let app = await createApp('2027-06-10T08:30');
    const eventId = getEventId(await app.addMedication());

    await app.run(snoozeDoses([eventId], Date.parse('2027-06-10T12:00+02:00')));
    app = await restartApp(app, () => app.notifier.wipeAlarms());
    await app.advanceMinutes(300);

    expect(app.listDeliveryTimes(eventId)).toEqual(['2027-06-10T12:00']);
    expect((await app.readEvents())[0].scheduledAt).toBe('2027-06-10T08:00');
  });

  test('works for a dose of last week, and names its date', async () => {
    const app = await createApp();
    const eventId = getEventId(await app.addMedication());
    await app.setLocalTime('2027-06-20T09:00');

    await app.run(snoozeDoses([eventId], Date.parse('2027-06-20T12:00+02:00')));

    expect(app.findTrigger('2027-06-20T12:00').body).toMatch(/^Thu,? 10 Jun, 08:00 dose: already/);
  });
});

describe('edits', () => {
  test('changing 16:00 to 17:50 at 12:00 leaves one trigger today', async () => {
    const app = await createApp('2027-06-10T12:00');
    const id = await app.addMedication({ rule: { times: ['16:00'] } });

    await app.run(updateMedication(id, buildMedicationInput({ rule: { times: ['17:50'] } })));

    expect(app.listTriggerTimes().slice(0, 2)).toEqual(['2027-06-10T17:50', '2027-06-11T17:50']);
  });

  test('a new name, note and sound reach every pending trigger', async () => {
    const app = await createApp();
    const id = await app.addMedication({ rule: { endDate: '2027-07-10' } });

    const changes = { name: 'Glucophage', notes: 'With food', sound: 'harp' } as const;
    const rule = { endDate: '2027-07-10' };
    await app.run(updateMedication(id, buildMedicationInput({ ...changes, rule })));

    expect(app.notifier.listTriggers()).toMatchObject(
      Array(31).fill({
        title: 'Glucophage, 500 mg',
        body: 'Your 08:00 dose\nWith food',
        sound: 'harp',
      }),
    );
  });

  test('turning repeats on applies to a dose that is already due', async () => {
    const app = await createApp();
    const id = await app.addMedication();
    await app.advanceMinutes(65);

    await app.run(updateMedication(id, buildMedicationInput(REPEATS)));

    expect(app.listTriggerTimes(getEventId(id))).toHaveLength(3);
  });

  test.each([
    ['archiving', archiveMedication],
    ['deleting', deleteMedication],
  ])('%s removes pending and displayed notifications, also of a missed dose', async (_, remove) => {
    const app = await createApp();
    const id = await app.addMedication({ repeatMinutes: 60, repeatMax: 6 });
    await app.advanceMinutes(200);

    await app.run(remove(id));

    expect(app.notifier.listTriggers()).toEqual([]);
    expect(app.notifier.listDisplayed()).toEqual([]);
  });
});

test('a warm refresh writes no row and changes no notification', async () => {
  const app = await createReminderTestApp({ scenario: 'typical', now: '2027-06-10T08:55' });
  await app.advanceMinutes(10);
  app.services.database.resetCounters();
  app.notifier.clearCalls();

  await app.advanceMinutes(1);

  expect(app.services.database.getCounters().writtenRowCount).toBe(0);
  expect(app.notifier.getCalls().map(({ method }) => method)).toEqual([
    'permission',
    'getRestrictions',
    'getPendingTriggers',
    'getDisplayedNotifications',
  ]);
});
