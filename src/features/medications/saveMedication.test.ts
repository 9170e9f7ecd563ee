import { parse } from 'csv-parse/sync';
import { v4 as createUuid } from 'uuid';

import { seedPlus } from '../../../dev/scenarios/seedMedication';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { buildMedicationInput, buildRule } from '../../../dev/testing/medicationInputs';
import { writeCsvFile } from '../csvExport/writeCsvFile';
import { takeDose } from '../doses/doseThunks';
import { readMedication, readMedications } from './medicationRepository';
import { createMedication, updateMedication } from './saveMedication';

const getTimes = events => events.map(event => event.scheduledAt.slice(11));

const editMedication = (app, id, overrides, startsOn?) =>
  app.run(updateMedication(id, buildMedicationInput(overrides), startsOn));

describe('creating', () => {
  test('an earlier start date creates no missed doses', async () => {
    const app = await createTestApp();
    await app.addMedication({ rule: { startDate: '2027-06-01' } });
    expect(await app.readEvents('2027-06-01', '2027-06-09')).toEqual([]);
  });

  test('day 10 of a pack has doses from that day through day 21', async () => {
    const app = await createTestApp({ scenario: seedPlus });
    const cycle = { activeDays: 21, pauseDays: 7, pauseKind: 'pause' };
    await app.addMedication({ rule: { type: 'cycle', cycle, startDate: '2027-06-01' } });
    await app.setLocalTime('2027-06-16T07:00');
    const events = await app.readEvents('2027-06-01', '2027-06-23');
    expect([events[0].scheduledAt, events.pop().scheduledAt]).toEqual([
      '2027-06-10T08:00',
      '2027-06-21T08:00',
    ]);
  });

  test('a time that has passed today gets a dose', async () => {
    const app = await createTestApp({ now: '2027-06-10T15:00' });
    await app.addMedication();
    expect(await app.readEvents()).toMatchObject([{ status: 'missed' }]);
  });

  test('saving twice adds one medication', async () => {
    const app = await createTestApp();
    const thunk = createMedication(createUuid(), buildMedicationInput());
    await Promise.all([app.run(thunk), app.run(thunk)]);
    expect(await readMedications(app.services.database)).toHaveLength(1);
  });

  test('a failed commit stores nothing', async () => {
    const app = await createTestApp();
    app.services.database.failNext('commit');
    await expect(app.addMedication()).rejects.toThrow();
    expect(await readMedications(app.services.database)).toEqual([]);
  });

  test('SQL in a name is stored as text', async () => {
    const app = await createTestApp();
    const name = "'); DROP TABLE medications; -- 💊";
    const id = await app.addMedication({ name });
    expect(await readMedication(app.services.database, id)).toMatchObject({ name });
  });

  test.each([
    { type: 'weekdays', weekdays: [1, 5], endDate: '2027-12-31' },
    { type: 'interval', intervalDays: 3, timeAmounts: { '08:00': 0.125 } },
    { type: 'cycle', cycle: { activeDays: 21, pauseDays: 7, pauseKind: 'placebo' } },
    {
      type: 'phased',
      phases: [
        { lengthDays: 3, amount: 0.3333 },
        { lengthDays: 2, amount: 10 },
      ],
    },
    { type: 'asNeeded', times: [] },
  ])('a $type rule is read back unchanged', async rule => {
    const app = await createTestApp({ scenario: 'typical' });
    const id = await app.addMedication({ rule });
    const { schedule } = await readMedication(app.services.database, id);
    expect(schedule.rule).toStrictEqual(buildRule(rule));
  });
});

describe('editing', () => {
  test('a new amount applies from now and leaves earlier days', async () => {
    const app = await createTestApp({ now: '2027-06-09T07:00' });
    const rule = { startDate: '2027-06-09', amount: 5 };
    const id = await app.addMedication({ rule });
    await app.setLocalTime('2027-06-10T07:00');
    await editMedication(app, id, { rule: { ...rule, amount: 10 } });
    const events = await app.readEvents('2027-06-09', '2027-06-10');
    expect(events.map(event => event.amount)).toEqual([5, 10]);
  });

  test('after a new amount, the CSV has the old amount for earlier days', async () => {
    const app = await createTestApp({ now: '2027-06-09T07:00' });
    const rule = { startDate: '2027-06-09', amount: 5 };
    const id = await app.addMedication({ rule });
    await app.setLocalTime('2027-06-10T07:00');
    await editMedication(app, id, { rule: { ...rule, amount: 10 } });
    await (await writeCsvFile(app.services, { from: '2027-06-09', to: '2027-06-10' })).share();
    const { text } = app.services.files.getSharedFiles().pop();
    expect(parse(text, { bom: true, columns: true })).toMatchObject([
      { amount: '5' },
      { amount: '10' },
    ]);
  });

  test('a new name creates no revision', async () => {
    const app = await createTestApp();
    const id = await app.addMedication();
    await editMedication(app, id, { name: 'Glucophage' });
    expect((await readMedication(app.services.database, id)).revisions).toHaveLength(1);
  });

  test('moving a future time leaves one slot', async () => {
    const app = await createTestApp({ now: '2027-06-10T12:00' });
    const id = await app.addMedication({ rule: { times: ['16:00'] } });
    await editMedication(app, id, { rule: { times: ['17:50'] } });
    expect(getTimes(await app.readEvents())).toEqual(['17:50']);
  });

  test('a change that starts tomorrow leaves today', async () => {
    const app = await createTestApp({ now: '2027-06-10T09:00' });
    const id = await app.addMedication();
    await editMedication(app, id, { rule: { times: ['20:00'] } }, '2027-06-11');
    expect(getTimes(await app.readEvents('2027-06-10', '2027-06-11'))).toEqual(['08:00', '20:00']);
  });

  test('changing the repeats does not bring a later start forward', async () => {
    const app = await createTestApp({ now: '2027-06-10T09:00' });
    const id = await app.addMedication();
    const rule = { times: ['20:00'] };
    await editMedication(app, id, { rule }, '2027-06-11');
    await editMedication(app, id, { rule, repeatMinutes: 10, repeatMax: 3 });
    expect(getTimes(await app.readEvents())).toEqual(['08:00']);
  });

  test('a dose taken early stands in for its moved slot', async () => {
    const app = await createTestApp({ now: '2027-06-10T07:30' });
    const id = await app.addMedication({ rule: { times: ['08:00', '20:00'] } });
    await app.run(takeDose((await app.readEvents())[0].id));
    await editMedication(app, id, { rule: { times: ['09:00', '20:00'] } });
    expect(getTimes(await app.readEvents())).toEqual(['08:00', '20:00']);
  });

  test('an edit made after the clock was set back is still the latest revision', async () => {
    const app = await createTestApp();
    const id = await app.addMedication();
    await app.setLocalTime('2027-06-10T06:00');
    await editMedication(app, id, { rule: { amount: 850 } });
    expect(await app.readEvents()).toMatchObject([{ amount: 850 }]);
  });
});

describe('the free tier', () => {
  test('rejects a third active medication', async () => {
    const app = await createTestApp({ scenario: 'free-limit' });
    await expect(app.addMedication()).rejects.toMatchObject({ feature: 'medications' });
  });

  test.each([
    ['plans', { rule: { type: 'phased', phases: [{ lengthDays: 3, amount: 5 }] } }],
    ['privateWording', { privateWording: true }],
    ['sounds', { sound: 'harp' }],
  ])('rejects the paid feature %s', async (feature, overrides) => {
    const app = await createTestApp();
    await expect(app.addMedication(overrides)).rejects.toMatchObject({ feature });
  });
});
