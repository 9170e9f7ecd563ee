import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import Share from 'react-native-share';

import { createFiles } from './createFiles';

jest.mock('@dr.pogodin/react-native-fs', () => {
  const fs = require('node:fs');
  return {
    ...fs.promises,
    CachesDirectoryPath: fs.mkdtempSync(`${require('node:os').tmpdir()}/doseday-files-`),
    exists: async path => fs.existsSync(path),
    mkdir: path => fs.promises.mkdir(path, { recursive: true }),
    moveFile: (source, path) => fs.promises.rename(source.replace('file://', ''), path),
    unlink: path => fs.promises.rm(path, { recursive: true }),
  };
});
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const { CachesDirectoryPath } = jest.requireMock('@dr.pogodin/react-native-fs');
const files = createFiles();
const createExport = () => files.createTemporaryFile({ name: 'my log.csv', mimeType: 'text/csv' });

function pickDocument(text) {
  const path = `${CachesDirectoryPath}/local copy`;
  writeFileSync(path, text);
  jest.mocked(pick).mockResolvedValue([{ uri: 'content://1', name: 'backup.json' }]);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'success', localUri: pathToFileURL(path).href }]);
  return files.pickFile();
}

beforeEach(() => mkdirSync(CachesDirectoryPath, { recursive: true }));
afterEach(() => rmSync(CachesDirectoryPath, { recursive: true }));

test('shares only the text of the latest file with a name', async () => {
  jest.mocked(Share.open).mockResolvedValue({ success: true });
  await (await createExport()).append('old');
  const file = await createExport();
  await file.append('new');

  expect(await file.share()).toBe('shared');
  const [{ url }] = jest.mocked(Share.open).mock.lastCall;
  expect(readFileSync(fileURLToPath(url), 'utf8')).toBe('new');
});

test('reports a dismissed share sheet as cancelled', async () => {
  jest.mocked(Share.open).mockResolvedValue({ success: false, dismissedAction: true });

  expect(await (await createExport()).share()).toBe('cancelled');
});

test('reads a picked file', async () => {
  const file = await pickDocument('é');

  expect([file.name, file.sizeInBytes, await file.readText()]).toEqual(['backup.json', 2, 'é']);
});

test('resolves null when the picker is cancelled', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await files.pickFile()).toBeNull();
});

test('deletes exports and copies of picked files', async () => {
  await createExport();
  await pickDocument('{}');

  await files.deleteTemporaryFiles();

  expect(readdirSync(CachesDirectoryPath)).toEqual([]);
});
