import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import WebSocket from 'ws';

import { seedMedication } from '../../../dev/scenarios/seedMedication';
import {
  createDevice,
  getSyncStatus,
  pairDevices,
  readLiveRecords,
  readSecret,
  readStoreKeys,
  stopDevices,
  syncDevices,
} from '../../../dev/testing/syncDevices';
import { startTestServer } from '../../../scripts/server/startTestServer';
import { createHttpSyncApi } from '../../shared/api/createHttpSyncApi';
import { confirmDoses } from '../doses/doseThunks';

const SERVER_START_TIMEOUT_MS = 180_000;

let server;

beforeAll(async () => {
  server = await startTestServer();
}, SERVER_START_TIMEOUT_MS);

afterEach(stopDevices);

afterAll(() => server.stop());

const createHttpDevice = scenario =>
  createDevice(createHttpSyncApi({ WebSocket }), { serverUrl: server.url, scenario });

async function createPair() {
  const first = await createHttpDevice(services =>
    seedMedication(services, {
      name: 'Levothyroxine',
      notes: 'Before breakfast',
      rule: { amount: 137.125, unit: 'capsule' },
      createdDaysAgo: 4,
      getOutcome: slot => (slot.date === '2027-06-08' ? 'skipped' : 5),
    }),
  );
  const second = await createHttpDevice('empty');
  await pairDevices(first, second);
  return { first, second };
}

async function pullStore(device) {
  const store = { serverUrl: server.url, storeKey: (await readStoreKeys(device)).storeKey };
  return { store, records: (await device.syncApi.pull(store, '')).records };
}

test('a dump of the database holds no name, note, amount, status or key', async () => {
  const { first } = await createPair();
  const { stdout: dump } = await promisify(execFile)('pg_dump', [server.databaseUrl]);
  const { store, records } = await pullStore(first);
  expect(records).toHaveLength(6);
  for (const { id, payload } of records) {
    expect(dump).toContain(id);
    expect(dump).toContain(Buffer.from(payload, 'base64').toString('hex'));
  }

  const texts = ['Levothyroxine', 'breakfast', '137.125', 'capsule', 'taken', 'skipped'];
  for (const text of [...texts, store.storeKey, await readSecret(first)]) {
    expect(dump).not.toContain(text);
    // pg_dump writes bytea columns in hex.
    expect(dump).not.toContain(Buffer.from(text).toString('hex'));
  }
});

test('a tampered payload and a replayed one are rejected', async () => {
  const { first, second } = await createPair();
  const expected = await readLiveRecords(second);
  const { store, records } = await pullStore(first);
  const updatedAt = '2028-01-01T00:00:00.000Z';
  const bytes = Buffer.from(records[0].payload, 'base64');
  bytes[30] = 255 - bytes[30];
  await first.syncApi.push(store, [
    { ...records[0], updatedAt, payload: bytes.toString('base64') },
    { ...records[1], updatedAt },
  ]);

  await syncDevices(second);
  expect(await readLiveRecords(second)).toEqual(expected);
  expect(getSyncStatus(second)).toMatchObject({ failure: null, summary: { unreadableCount: 2 } });
});

test('wiping the database loses nothing, not even a dose logged during the outage', async () => {
  const { first, second } = await createPair();
  await server.restart(async () => {
    const [event] = await second.readEvents();
    await second.run(confirmDoses([event.id], 'taken'));
    expect(getSyncStatus(second)).toMatchObject({ failure: 'network' });
  });
  const expected = await readLiveRecords(second);
  await server.wipeDatabase();

  await syncDevices(first, second, first);
  const third = await createHttpDevice('empty');
  await pairDevices(first, third);
  expect(expected).toHaveLength(7);
  for (const device of [first, second, third]) {
    expect(await readLiveRecords(device)).toEqual(expected);
  }
});
