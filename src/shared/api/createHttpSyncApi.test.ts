import { once } from 'node:events';
import { createServer } from 'node:http';

import WebSocket from 'ws';

import { createHttpSyncApi } from './createHttpSyncApi';

const api = createHttpSyncApi({ WebSocket });
let server;
let store;
let handleRequest;

beforeAll(async () => {
  server = createServer((_request, response) => handleRequest(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  store = { serverUrl: `http://127.0.0.1:${server.address().port}`, storeKey: 'a'.repeat(64) };
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

function setReply(status, body, headers = {}) {
  handleRequest = response => response.writeHead(status, headers).end(body);
}

const PORTAL_PAGE = '<html><body>Sign in to continue</body></html>';

test.each([200, 204, 302, 409, 410])('an HTML reply with status %d is invalid', async status => {
  setReply(status, PORTAL_PAGE, { 'Content-Type': 'text/html' });
  const expected = { kind: 'invalidResponse' };
  await expect(api.push(store, [])).rejects.toMatchObject(expected);
  await expect(api.pull(store, '')).rejects.toMatchObject(expected);
  await expect(api.checkHealth(store.serverUrl)).rejects.toMatchObject(expected);
});

test("a captive portal's 200 does not count as a deletion", async () => {
  setReply(200, PORTAL_PAGE);
  await expect(api.deleteStore(store)).rejects.toMatchObject({ kind: 'invalidResponse' });
});

test.each([
  ['truncated', '{"records":[{"id":'],
  ['incomplete', '{"records":[]}'],
])('%s JSON is invalid', async (_name, body) => {
  setReply(200, body);
  await expect(api.pull(store, '')).rejects.toMatchObject({ kind: 'invalidResponse' });
});

test.each([
  [429, { 'Retry-After': '7' }, 7000],
  [
    503,
    { 'Retry-After': 'Thu, 10 Jun 2027 06:01:00 GMT', Date: 'Thu, 10 Jun 2027 06:00:00 GMT' },
    60_000,
  ],
  [502, {}, 0],
  [500, { 'Retry-After': 'soon' }, 0],
])('status %d with %j is unavailable for %d ms', async (status, headers, retryAfterMs) => {
  setReply(status, PORTAL_PAGE, headers);
  await expect(api.pull(store, '')).rejects.toMatchObject({ kind: 'unavailable', retryAfterMs });
});

test('a full store is told apart from other refusals', async () => {
  setReply(413, JSON.stringify({ code: 'quota_exceeded' }));
  await expect(api.push(store, [])).rejects.toMatchObject({ kind: 'quotaExceeded' });
});

test('a request without a reply times out', async () => {
  handleRequest = () => {};
  const shortTimeoutApi = createHttpSyncApi({ WebSocket, timeoutMs: 20 });
  await expect(shortTimeoutApi.pull(store, '')).rejects.toMatchObject({ kind: 'network' });
});

test('the error of a dropped connection does not hold the store key', async () => {
  handleRequest = response => response.destroy();
  const error = await api.pull(store, '').catch(reason => reason);
  expect(error.kind).toBe('network');
  expect(JSON.stringify([error, error.message, error.cause])).not.toContain(store.storeKey);
});

test('a refused upgrade closes the subscription without a change notice', async () => {
  setReply(200, PORTAL_PAGE);
  const onChange = jest.fn();
  await new Promise(onClose => api.subscribe(store, { onChange, onClose }));
  expect(onChange).not.toHaveBeenCalled();
});
