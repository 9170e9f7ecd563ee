import { randomBytes, randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import WebSocket from 'ws';

import { createFakeSyncApi } from '../../../dev/fakes/createFakeSyncApi';
import { startTestServer } from '../../../scripts/server/startTestServer';
import { createHttpSyncApi } from './createHttpSyncApi';

const SERVER_START_TIMEOUT_MS = 180_000;

const BACKENDS = {
  async 'the stand-in'() {
    const api = createFakeSyncApi();
    return { api, url: 'https://sync.example.com', wipeDatabase: api.server.wipeDatabase };
  },
  'the Go server': async () => ({
    ...(await startTestServer()),
    api: createHttpSyncApi({ WebSocket }),
  }),
};

const buildRecord = (overrides = {}) => ({
  id: randomUUID(),
  type: 'doseEvent',
  updatedAt: '2027-06-10T06:00:00.000Z',
  payload: randomBytes(40).toString('base64'),
  ...overrides,
});

const buildRecords = count => Array.from({ length: count }, () => buildRecord());

describe.each(Object.keys(BACKENDS))('%s', name => {
  let backend;
  let api;
  let store;

  const createStoreAddress = () => ({
    serverUrl: backend.url,
    storeKey: randomBytes(32).toString('hex'),
  });

  const pullRecords = async (cursor = '') => (await api.pull(store, cursor)).records;

  function subscribe() {
    const events = new EventEmitter();
    const unsubscribe = api.subscribe(store, {
      onChange: () => events.emit('change'),
      onClose: () => events.emit('close'),
    });
    return { unsubscribe, waitForEvent: event => once(events, event).then(() => event) };
  }

  beforeAll(async () => {
    backend = await BACKENDS[name]();
    api = backend.api;
  }, SERVER_START_TIMEOUT_MS);

  afterAll(() => backend.stop?.());

  beforeEach(() => {
    store = createStoreAddress();
  });

  test('passes the health check', async () => {
    await expect(api.checkHealth(backend.url)).resolves.toBeUndefined();
  });

  test('returns no records and no cursor for an unknown store', async () => {
    expect(await api.pull(store, '')).toEqual({ records: [], cursor: '', hasMore: false });
  });

  test('acknowledges pushed records and returns them unchanged', async () => {
    const records = [buildRecord({ updatedAt: '1970-01-01T00:00:00.001Z' }), buildRecord()];
    expect(await api.push(store, records)).toEqual(records.map(record => record.id));
    expect(new Set(await pullRecords())).toEqual(new Set(records));
  });

  test('keeps stores apart', async () => {
    await api.push(createStoreAddress(), [buildRecord()]);
    expect(await pullRecords()).toEqual([]);
  });

  test('returns a later version after the cursor', async () => {
    const record = buildRecord();
    await api.push(store, [record, buildRecord()]);
    const { cursor } = await api.pull(store, '');
    const later = buildRecord({ id: record.id, updatedAt: '2027-06-10T06:00:00.001Z' });
    await api.push(store, [later]);
    expect(await pullRecords(cursor)).toEqual([later]);
  });

  test.each([
    ['an earlier', '2027-06-10T05:59:59.999Z'],
    ['an equal', '2027-06-10T06:00:00.000Z'],
  ])('acknowledges %s updatedAt without storing it', async (_name, updatedAt) => {
    const record = buildRecord();
    await api.push(store, [record]);
    const { cursor } = await api.pull(store, '');
    expect(await api.push(store, [buildRecord({ id: record.id, updatedAt })])).toEqual([record.id]);
    expect(await pullRecords(cursor)).toEqual([]);
    expect(await pullRecords()).toEqual([record]);
  });

  test('keeps the cursor while nothing is pushed', async () => {
    await api.push(store, [buildRecord()]);
    const { cursor } = await api.pull(store, '');
    expect(await api.pull(store, cursor)).toEqual({ records: [], cursor, hasMore: false });
  });

  test('returns pages of 500', async () => {
    await api.push(store, buildRecords(500));
    await api.push(store, buildRecords(1));
    const firstPage = await api.pull(store, '');
    const secondPage = await api.pull(store, firstPage.cursor);
    expect([firstPage.records.length, firstPage.hasMore]).toEqual([500, true]);
    expect([secondPage.records.length, secondPage.hasMore]).toEqual([1, false]);
  });

  test.each([
    ['501 records', () => buildRecords(500)],
    ['an uppercase id', () => [buildRecord({ id: 'ABCDEF00-0000-4000-8000-000000000000' })]],
    ['a malformed updatedAt', () => [buildRecord({ updatedAt: '2027-06-10' })]],
    ['a payload over 16 KiB', () => [buildRecord({ payload: 'AAAA'.repeat(6000) })]],
  ])('rejects a whole batch with %s', async (_name, getRecords) => {
    await expect(api.push(store, [buildRecord(), ...getRecords()])).rejects.toMatchObject({
      kind: 'rejected',
    });
    expect(await pullRecords()).toEqual([]);
  });

  test('rejects a malformed store key', async () => {
    await expect(api.pull({ ...store, storeKey: 'abc' }, '')).rejects.toMatchObject({
      kind: 'rejected',
    });
  });

  test("rejects another store's cursor", async () => {
    const otherStore = createStoreAddress();
    await api.push(otherStore, [buildRecord()]);
    await api.push(store, [buildRecord()]);
    const { cursor } = await api.pull(otherStore, '');
    await expect(api.pull(store, cursor)).rejects.toMatchObject({ kind: 'unknownCursor' });
  });

  test('rejects a cursor from before a wipe, also once the store exists again', async () => {
    await api.push(store, [buildRecord()]);
    const { cursor } = await api.pull(store, '');
    await backend.wipeDatabase();
    await api.push(store, buildRecords(2));
    await expect(api.pull(store, cursor)).rejects.toMatchObject({ kind: 'unknownCursor' });
  });

  test("refuses every request with a deleted store's key", async () => {
    await api.push(store, [buildRecord()]);
    await api.deleteStore(store);
    const expected = { kind: 'storeDeleted' };
    await expect(api.pull(store, '')).rejects.toMatchObject(expected);
    await expect(api.push(store, [buildRecord()])).rejects.toMatchObject(expected);
    await expect(api.deleteStore(store)).rejects.toMatchObject(expected);
  });

  test('notifies a subscriber at the start and after a commit', async () => {
    const { waitForEvent, unsubscribe } = subscribe();
    await waitForEvent('change');
    const notice = waitForEvent('change');
    await api.push(store, [buildRecord()]);
    expect(await notice).toBe('change');
    unsubscribe();
  });

  test('notifies a subscriber when its store is deleted', async () => {
    const { waitForEvent, unsubscribe } = subscribe();
    await waitForEvent('change');
    const notice = waitForEvent('change');
    await api.deleteStore(store);
    expect(await notice).toBe('change');
    unsubscribe();
  });

  test('closes a new subscription to a deleted store', async () => {
    await api.deleteStore(store);
    expect(await subscribe().waitForEvent('close')).toBe('close');
  });
});
