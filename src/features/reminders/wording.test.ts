import { seedPlus } from '../../../dev/scenarios/seedMedication';
import { buildMedicationInput } from '../../../dev/testing/medicationInputs';
import { createReminderTestApp, getEventId } from '../../../dev/testing/reminderTestApp';
import { confirmDoses } from '../doses/doseThunks';
import { updateMedication } from '../medications/saveMedication';

const PRIVATE_TEXT = { title: 'Time for your scheduled reminder', body: '' };
const PLACEBO_CYCLE = {
  type: 'cycle',
  cycle: { activeDays: 21, pauseDays: 7, pauseKind: 'placebo' },
} as const;

const createApp = (options = {}) => createReminderTestApp({ scenario: seedPlus, ...options });

describe('text', () => {
  test('a reminder names its time, and a follow-up reads as a check', async () => {
    const app = await createApp();
    await app.addMedication({ repeatMinutes: 10, repeatMax: 1 });

    expect(app.notifier.listTriggers().slice(0, 2)).toMatchObject([
      { title: 'Metformin, 500 mg', body: 'Your 08:00 dose' },
      { title: 'Metformin, 500 mg', body: '08:00 dose: already taken?' },
    ]);
  });

  test('a follow-up that meets a first reminder gives each dose its own time', async () => {
    const app = await createApp();
    await app.addMedication({ name: 'A', repeatMinutes: 30, repeatMax: 1 });
    await app.addMedication({ name: 'B', rule: { times: ['08:30'] } });

    expect(app.findTrigger('2027-06-10T08:30')).toMatchObject({
      title: '2 doses',
      body: '08:00 · A, 500 mg: already taken?\n08:30 · B, 500 mg',
    });
  });

  test('cycle days and placebo days are named', async () => {
    const app = await createApp();
    await app.addMedication({ rule: PLACEBO_CYCLE });

    expect(app.findTrigger('2027-06-18T08:00').body).toBe('Your 08:00 dose · Day 9 of 21');
    expect(app.findTrigger('2027-07-01T08:00').body).toBe('Your 08:00 dose · Placebo day 1 of 7');
  });

  test('a phased plan names the amount of the day', async () => {
    const app = await createApp();
    const phases = [5, 10].map(amount => ({ lengthDays: 10, amount }));
    await app.addMedication({ rule: { type: 'phased', phases } });

    expect(app.findTrigger('2027-06-20T08:00').title).toBe('Metformin, 10 mg');
  });

  test("the time follows the device's locale", async () => {
    const app = await createApp({ locale: 'en-US' });
    await app.addMedication({ rule: { times: ['20:00'] } });

    expect(app.findTrigger('2027-06-10T20:00').body).toMatch(/^Your 8:00\sPM dose$/);
  });

  test('a name that looks like a template stays text', async () => {
    const app = await createApp();
    const name = '{{amount}} {{time}} $t(common:save) $& <b>';
    await app.addMedication({ name, rule: PLACEBO_CYCLE, repeatMinutes: 30, repeatMax: 1 });
    await app.addMedication({ rule: { times: ['08:30'] } });

    expect(app.findTrigger('2027-06-10T08:00').title).toBe(`${name}, 500 mg`);
    expect(app.findTrigger('2027-06-10T08:30').body).toContain(
      `08:00 · ${name}, 500 mg · Day 1 of 21: already taken?`,
    );
  });
});

describe('private wording', () => {
  test('no trigger says more than the private title', async () => {
    const app = await createApp();
    const rule = { ...PLACEBO_CYCLE, endDate: '2027-07-05' };
    await app.addMedication({
      rule,
      notes: 'With food',
      privateWording: true,
      repeatMinutes: 10,
      repeatMax: 1,
    });

    expect(app.notifier.listTriggers()).toMatchObject(
      Array(52).fill({ ...PRIVATE_TEXT, category: 'dose' }),
    );
  });

  test('a shared trigger with one private dose names none and offers only Snooze', async () => {
    const app = await createApp();
    await app.addMedication();
    await app.addMedication({ name: 'Sertraline', privateWording: true });

    const trigger = app.findTrigger('2027-06-10T08:00');
    expect(trigger).toMatchObject(PRIVATE_TEXT);
    expect(app.notifier.getLabels().actions[trigger.category]).toEqual([
      { id: 'snooze', title: 'Snooze' },
    ]);
  });

  test('turning it on removes the name from a displayed notification, silently', async () => {
    const app = await createApp({ platform: 'android' });
    const id = await app.addMedication();
    await app.advanceMinutes(65);

    await app.run(updateMedication(id, buildMedicationInput({ privateWording: true })));
    await app.waitUntilIdle();

    expect(app.notifier.listDisplayed()).toMatchObject([PRIVATE_TEXT]);
    expect(app.notifier.getCalls('replaceDisplayed')).toHaveLength(1);
    expect(app.listDeliveryTimes()).toHaveLength(1);
  });

  test('it covers the zone-change announcement', async () => {
    const app = await createApp({ zone: 'America/New_York', now: '2027-06-10T05:00' });
    await app.addMedication({ privateWording: true });

    await app.setTimeZone('Europe/Berlin');

    expect(app.notifier.getDeliveries()).toMatchObject([PRIVATE_TEXT]);
  });
});

describe('displayed notifications', () => {
  test('confirming a dose removes its notification', async () => {
    const app = await createApp();
    const eventId = getEventId(await app.addMedication());
    await app.advanceMinutes(65);

    await app.run(confirmDoses([eventId], 'taken'));

    expect(app.notifier.listDisplayed()).toEqual([]);
  });

  test('confirming one dose of a shared notification leaves the other', async () => {
    const app = await createApp();
    const repeats = { repeatMinutes: 10, repeatMax: 1 } as const;
    const firstId = await app.addMedication({ name: 'A', ...repeats });
    const secondId = await app.addMedication({ name: 'B' });
    await app.advanceMinutes(65);

    await app.run(confirmDoses([getEventId(firstId)], 'taken'));

    expect(app.notifier.listDisplayed()).toMatchObject([
      { title: 'B, 500 mg', category: 'dose', eventIds: [getEventId(secondId)] },
    ]);
    expect(app.listDeliveryTimes()).toHaveLength(1);
  });

  test('a follow-up replaces the earlier notifications of its dose', async () => {
    const app = await createApp({ platform: 'android' });
    await app.addMedication({ repeatMinutes: 5, repeatMax: 6 });
    app.services.lifecycle.setState('background');

    await app.advanceMinutes(120);

    expect(app.listDeliveryTimes()).toHaveLength(7);
    expect(app.notifier.listDisplayed()).toEqual([
      expect.objectContaining({ id: app.notifier.getDeliveries()[6].id }),
    ]);
  });

  test("yesterday's notification is gone when today's arrives", async () => {
    const app = await createApp();
    const id = await app.addMedication();

    await app.advanceMinutes(25 * 60);

    expect(app.notifier.listDisplayed()).toMatchObject([
      { eventIds: [getEventId(id, '2027-06-11T08:00')] },
    ]);
  });

  test('only the newest 20 stay', async () => {
    const app = await createApp();
    for (const minutes of ['00', '30']) {
      const times = Array.from({ length: 12 }, (_, index) => `${index + 10}:${minutes}`);
      await app.addMedication({ rule: { times } });
    }

    await app.setLocalTime('2027-06-10T22:00');

    expect(app.notifier.listDisplayed()).toHaveLength(20);
    expect(app.notifier.listDisplayed()[0].body).toBe('Your 12:00 dose');
  });
});
