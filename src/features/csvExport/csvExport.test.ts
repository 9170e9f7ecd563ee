import { parse } from 'csv-parse/sync';
import { v4 as createUuid } from 'uuid';

import { seedDataSet } from '../../../dev/scenarios/seedDataSet';
import { createTestApp, launchTestApp, type TestApp } from '../../../dev/testing/createTestApp';
import { invalidateDoseEvents } from '../../shared/database/doseEventInvalidations';
import { skipDose, takeDose } from '../doses/doseThunks';
import { removeExtraDose, saveExtraDose } from '../doses/extraDoseThunks';
import { archiveMedication, deleteMedication } from '../medications/medicationThunks';
import { countDoseLogRows, readFirstDoseLogDate } from './doseLogRepository';
import { formatCsvRows } from './formatCsv';
import { getPresetRange } from './rangePresets';
import { CSV_PAGE_SIZE, writeCsvFile } from './writeCsvFile';

const TODAY = { from: '2027-06-10', to: '2027-06-10' };
const ALL_DATES = { from: '2000-01-01', to: '2099-12-31' };

async function exportFile({ services }: TestApp, range = TODAY) {
  await (await writeCsvFile(services, range)).share();
  return services.files.getSharedFiles().pop();
}

async function exportRecords(app: TestApp, range = TODAY) {
  return parse((await exportFile(app, range)).text, { bom: true, columns: true });
}

async function addExtraDose(app: TestApp, medicationId: string, takenAt: string) {
  const id = createUuid();
  await app.run(saveExtraDose({ id, medicationId, takenAt, amount: 2, unit: 'tablet' }));
  return id;
}

/** Seven medications share each time, so a page ends inside a group of equal times. */
const createAppWithHistory = () =>
  createTestApp({
    scenario: services =>
      seedDataSet(services, { medicationCount: 14, timeCount: 2, dayCount: 40 }),
  });

test('writes a byte-order mark, the header, CRLF and a decimal point in any locale', async () => {
  const app = await createTestApp({ locale: 'de-DE' });
  await app.addMedication({ rule: { amount: 0.125, times: ['08:00', '20:00'] } });
  await app.setLocalTime('2027-06-10T08:05');
  await app.run(takeDose((await app.readEvents())[0].id));

  expect(await exportFile(app)).toEqual({
    name: 'doseday-log-2027-06-10-to-2027-06-10.csv',
    mimeType: 'text/csv',
    text:
      '\uFEFFdate,time scheduled,medication,amount,unit,status,time recorded,placebo\r\n' +
      '2027-06-10,08:00,Metformin,0.125,mg,taken,2027-06-10 08:05,no\r\n' +
      '2027-06-10,20:00,Metformin,0.125,mg,pending,,no\r\n',
  });
});

test('quotes, commas and emoji read back unchanged', async () => {
  const name = 'Mum’s "blue" one, small 💊';
  const app = await createTestApp();
  await app.addMedication({ name, rule: { unit: 'spoon, "level"' } });

  expect(await exportRecords(app)).toMatchObject([{ medication: name, unit: 'spoon, "level"' }]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('neutralizes the name and unit %s', async text => {
  const app = await createTestApp();
  await app.addMedication({ name: text, rule: { unit: text } });

  expect(await exportRecords(app)).toMatchObject([{ medication: `'${text}`, unit: `'${text}` }]);
});

test.each([
  ['first\r\nsecond\nthird', 'first\r\nsecond\nthird'],
  ['=1+1\nsecond', "'=1+1\nsecond"],
  ['\t=1+1', "'\t=1+1"],
])('the cell %j reads back as %j', (medicationName, expectedCell) => {
  const text = formatCsvRows([{ dateTime: '2027-06-10T08:00', medicationName, amount: 1 }]);

  expect(parse(text).map(cells => cells[2])).toEqual([expectedCell]);
});

test('the range selects by scheduled time, not by recorded time', async () => {
  const app = await createTestApp({ now: '2027-07-31T12:00' });
  await app.addMedication({ rule: { times: ['00:00', '23:30'] } });
  await app.setLocalTime('2027-08-01T00:10');
  await app.run(takeDose((await app.readEvents('2027-07-31'))[1].id));

  expect(await exportRecords(app, { from: '2027-07-01', to: '2027-07-31' })).toMatchObject([
    { date: '2027-07-31', 'time scheduled': '00:00', status: 'missed', 'time recorded': '' },
    { date: '2027-07-31', 'time scheduled': '23:30', 'time recorded': '2027-08-01 00:10' },
  ]);
});

test('flags placebo doses', async () => {
  const app = await createTestApp({ plus: true });
  const cycle = { activeDays: 1, pauseDays: 1, pauseKind: 'placebo' } as const;
  await app.addMedication({ rule: { type: 'cycle', cycle } });

  const records = await exportRecords(app, { from: '2027-06-10', to: '2027-06-11' });

  expect(records.map(record => record.placebo)).toEqual(['no', 'yes']);
});

test('an extra dose has no scheduled time and sorts by when it was taken', async () => {
  const app = await createTestApp({ now: '2027-06-10T12:00' });
  const id = await app.addMedication({ rule: { times: ['08:00', '20:00'] } });
  await addExtraDose(app, id, '2027-06-10T11:00');

  const [, extraDose] = await exportRecords(app);

  expect(Object.values(extraDose).join()).toBe(
    '2027-06-10,,Metformin,2,tablet,taken,2027-06-10 11:00,no',
  );
});

test('keeps archived history and omits what was deleted', async () => {
  const app = await createTestApp();
  const archivedId = await app.addMedication({ name: 'Archived' });
  const deletedId = await app.addMedication({ name: 'Deleted' });
  await app.run(skipDose((await app.readEvents())[0].id));
  await app.run(removeExtraDose(await addExtraDose(app, archivedId, '2027-06-10T06:00')));
  await app.run(archiveMedication(archivedId));
  await app.run(deleteMedication(deletedId));

  expect(await exportRecords(app)).toMatchObject([{ medication: 'Archived', status: 'skipped' }]);
});

test('pages hold every counted row once, in order', async () => {
  const app = await createAppWithHistory();
  await addExtraDose(app, (await app.readEvents())[0].medicationId, '2027-06-01T07:00');

  const records = await exportRecords(app, ALL_DATES);

  const expectedRowCount = 14 * 2 * (40 + 7) + 1;
  const dates = records.map(record => record.date);
  expect(await countDoseLogRows(app.services.database, ALL_DATES)).toBe(expectedRowCount);
  expect(new Set(records.map(JSON.stringify)).size).toBe(expectedRowCount);
  expect(records).toHaveLength(expectedRowCount);
  expect(dates).toEqual([...dates].sort());
});

test('reports progress after each page', async () => {
  const app = await createAppWithHistory();
  const onProgress = jest.fn();

  await writeCsvFile(app.services, ALL_DATES, { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([CSV_PAGE_SIZE, 2 * CSV_PAGE_SIZE, 1316]);
});

test('stops at the next page when aborted', async () => {
  const app = await createAppWithHistory();
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  const file = await writeCsvFile(app.services, ALL_DATES, {
    signal: controller.signal,
    onProgress,
  });

  expect(file).toBeNull();
  expect(onProgress).toHaveBeenCalledTimes(1);
});

test('includes missed doses whose rows have not been generated yet', async () => {
  const app = await createTestApp();
  const id = await app.addMedication();
  await app.services.database.execute('DELETE FROM dose_events');
  await invalidateDoseEvents(app.services.database, id, TODAY);
  app.runtime.stop();
  app.services.clock.setLocalTime('2027-09-01T07:00');

  expect(await exportRecords(app)).toMatchObject([{ status: 'missed' }]);
});

test('the next launch deletes the file', async () => {
  const app = await createTestApp({ scenario: 'two-doses' });
  await exportFile(app);
  expect(app.services.files.getTemporaryFileNames()).toHaveLength(1);
  app.runtime.stop();

  await launchTestApp(app.services);

  expect(app.services.files.getTemporaryFileNames()).toEqual([]);
});

test('the log can begin with an extra dose', async () => {
  const app = await createTestApp();
  await addExtraDose(app, await app.addMedication(), '2027-05-01T09:00');

  expect(await readFirstDoseLogDate(app.services.database)).toBe('2027-05-01');
});

test.each([
  ['last30Days', null, '2027-03-02', '2027-03-31'],
  ['last90Days', null, '2027-01-01', '2027-03-31'],
  ['lastMonth', null, '2027-02-01', '2027-02-28'],
  ['everything', '2020-05-06', '2020-05-06', '2027-03-31'],
  ['everything', '2027-04-02', '2027-03-31', '2027-03-31'],
  ['everything', null, '2027-03-31', '2027-03-31'],
] as const)('%s with the first log date %s is %s to %s', (preset, firstLogDate, from, to) => {
  expect(getPresetRange(preset, '2027-03-31', firstLogDate)).toEqual({ from, to });
});
