import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import backupVersion1 from '../../../dev/fixtures/backup-v1.json';
import { readBackupText } from '../../../dev/testing/backupFiles';
import { readBackupFile } from './readBackupFile';

const services = createFakeServices();
const BACKUP_TEXT = JSON.stringify(backupVersion1);

const stringifyWith = (changes: object) => JSON.stringify({ ...backupVersion1, ...changes });

it('summarizes what the file holds', async () => {
  const { summary, createdAt } = await readBackupText(services, BACKUP_TEXT);
  expect(createdAt).toBe(Date.UTC(2027, 5, 10, 5));
  expect(summary).toMatchObject({
    doseCount: 20,
    doseRange: { from: '2027-04-11', to: '2027-06-09' },
    supplyEntryCount: 2,
  });
  expect(summary.medications.filter(({ isArchived }) => isArchived)).toMatchObject([
    { name: 'Amoxicillin' },
  ]);
});

const isDefaultValue = (value: unknown) => value === null || value === false || value === '';

it.each([
  ['a byte-order mark', `\uFEFF${BACKUP_TEXT}`],
  ['indentation and CRLF', JSON.stringify(backupVersion1, null, '\t').replace(/\n/g, '\r\n')],
  ['unknown fields', BACKUP_TEXT.replace(/\{"(format|type|id)"/g, '{"color":"red","$1"')],
  [
    'missing optional fields',
    JSON.stringify(backupVersion1, (key, value) =>
      (key === 'createdAt' && typeof value === 'string') || isDefaultValue(value)
        ? undefined
        : value,
    ),
  ],
])('accepts %s', async (_name, text) => {
  const expected = await readBackupText(services, BACKUP_TEXT);
  expect(text).not.toBe(BACKUP_TEXT);
  expect((await readBackupText(services, text)).records).toEqual(expected.records);
});

it.each([
  ['foreign', 'date,medication\r\n2027-06-10,Metformin'],
  ['foreign', '{"version":1,"records":[]}'],
  ['foreign', 'null'],
  ['newerVersion', stringifyWith({ version: 2, records: 'another layout' })],
  ['invalid', stringifyWith({ records: undefined })],
  ['empty', stringifyWith({ records: [] })],
])('rejects a file as %s (%#)', async (code, text) => {
  await expect(readBackupText(services, text)).rejects.toMatchObject({ code });
});

it.each([0, 5, 26, 900, BACKUP_TEXT.length - 1])('rejects a file cut at index %d', async length => {
  await expect(readBackupText(services, BACKUP_TEXT.slice(0, length))).rejects.toMatchObject({
    code: 'truncated',
  });
});

it('names the location of an invalid value', async () => {
  const text = BACKUP_TEXT.replace('"name":"Metformin"', '"name":""');
  await expect(readBackupText(services, text)).rejects.toMatchObject({
    code: 'invalid',
    path: 'records.2.data.name',
  });
});

it('rejects a file over 200 MB without reading it', async () => {
  const file = { name: 'video.mp4', sizeInBytes: 200_000_001, readText: jest.fn() };
  await expect(readBackupFile(file, services.lifecycle)).rejects.toMatchObject({
    code: 'tooLarge',
  });
  expect(file.readText).not.toHaveBeenCalled();
});

it('reports a file that cannot be decoded', async () => {
  const file = {
    name: 'photo.jpg',
    sizeInBytes: 1,
    readText: () => Promise.reject(new Error('Invalid UTF-8')),
  };
  await expect(readBackupFile(file, services.lifecycle)).rejects.toMatchObject({
    code: 'unreadable',
  });
});
