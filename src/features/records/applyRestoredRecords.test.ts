import { createTestApp } from '../../../dev/testing/createTestApp';
import { readLiveRecords } from '../../../dev/testing/syncDevices';
import { commitChange } from '../../shared/store/thunk';
import { deleteMedication } from '../medications/medicationThunks';
import { countQueuedRecords } from '../sync/syncQueueRepository';
import { applyRestoredRecords } from './applyRestoredRecords';
import { countRecords } from './readAllRecords';
import { liveRecordSchema } from './recordSchema';

const restoreRecords = records => commitChange((tx, now) => applyRestoredRecords(tx, records, now));

async function createAppWithRecords() {
  const app = await createTestApp({ scenario: 'two-doses' });
  const records = await readLiveRecords(app);
  return { app, records, medication: records.find(({ type }) => type === 'medication') };
}

test('every stored record validates, and is stored and queued once on an empty app', async () => {
  const source = await createTestApp({ scenario: 'typical' });
  const records = await readLiveRecords(source);
  expect(records.map(record => liveRecordSchema.parse(record))).toEqual(records);
  expect(await countRecords(source.services.database)).toBe(records.length);

  const app = await createTestApp();
  expect(await app.run(restoreRecords(records))).toBe(records.length);
  expect(await app.run(restoreRecords(records))).toBe(0);
  expect(await readLiveRecords(app)).toEqual(records);
  expect(await countQueuedRecords(app.services.database)).toBe(records.length);
});

test.each([
  [-1, 'Metformin'],
  [0, 'Metformin'],
  [1, 'Restored'],
])('a record whose updatedAt differs by %d ms leaves the name %s', async (offset, expectedName) => {
  const { app, medication } = await createAppWithRecords();
  const data = { ...medication.data, name: 'Restored' };
  data.updatedAt += offset;
  await app.run(restoreRecords([{ type: 'medication', data }]));
  const stored = (await readLiveRecords(app)).find(({ type }) => type === 'medication');
  expect(stored.data.name).toBe(expectedName);
});

test('the latest of two versions in one batch wins, whatever their order', async () => {
  const { medication } = await createAppWithRecords();
  const data = { ...medication.data, name: 'Later', updatedAt: medication.data.updatedAt + 1 };
  const app = await createTestApp();
  await app.run(restoreRecords([{ type: 'medication', data }, medication]));
  expect(await readLiveRecords(app)).toEqual([{ type: 'medication', data }]);
});

test('records of a deleted medication are ignored', async () => {
  const { app, records, medication } = await createAppWithRecords();
  await app.run(deleteMedication(medication.data.id));
  expect(await app.run(restoreRecords(records))).toBe(0);
});

test.each([
  ['an uppercase id', { id: 'ABCDEF00-0000-4000-8000-000000000000' }],
  ['an updatedAt after the year 9999', { updatedAt: Date.UTC(10_000, 0) }],
])('a record with %s, which the server would refuse, is invalid', async (_name, changes) => {
  const { medication } = await createAppWithRecords();
  const record = { ...medication, data: { ...medication.data, ...changes } };
  expect(liveRecordSchema.safeParse(record).success).toBe(false);
});
