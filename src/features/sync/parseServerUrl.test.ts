import { parseServerUrl } from './parseServerUrl';

test.each([
  ['sync.example.com', 'https://sync.example.com'],
  [' HTTPS://Sync.Example.com/ \n', 'https://sync.example.com'],
  ['example.com:8443/Doseday/', 'https://example.com:8443/Doseday'],
  ['localhost:8080', 'http://localhost:8080'],
  ['http://127.0.0.1:8080', 'http://127.0.0.1:8080'],
  ['http://[::1]:8080', 'http://[::1]:8080'],
])('%j is read as %s', (text, url) => {
  expect(parseServerUrl(text)).toEqual({ ok: true, url });
});

test.each([
  ['  ', 'empty'],
  ['http://sync.example.com', 'insecure'],
  ['http://localhost.example.com', 'insecure'],
  ['http://127.0.0.1.example.com', 'insecure'],
  ['http://localhost@example.com', 'invalid'],
  ['ftp://example.com', 'invalid'],
  ['https://', 'invalid'],
  ['my server', 'invalid'],
  ['example.com:99999', 'invalid'],
  ['example.com/?page=1', 'invalid'],
])('%j is rejected as %s', (text, reason) => {
  expect(parseServerUrl(text)).toEqual({ ok: false, reason });
});
