import type { Page } from '@playwright/test';

import backupVersion1 from '../../dev/fixtures/backup-v1.json';
import type { CatalogEntry } from '../support/catalog';
import { waitUntilStable } from '../support/preview';

const BACKUP_TEXT = JSON.stringify(backupVersion1);

type FileOverrides = { name?: string; text?: string; sizeInBytes?: number };

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();

async function openBackup(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^Backup and restore/);
}

async function openRestore(page: Page) {
  await openBackup(page);
  await pressButton(page, /^Restore a backup/);
}

async function pickFile(page: Page, overrides: FileOverrides = {}) {
  await openRestore(page);
  const file = { name: 'doseday-backup-2027-06-10.json', text: BACKUP_TEXT, ...overrides };
  await page.evaluate(value => window.doseday.services.files.setPickedFile(value), file);
  await pressButton(page, 'Choose a file');
}

async function chooseFile(page: Page, overrides?: FileOverrides) {
  await pickFile(page, overrides);
  await page.getByRole('button', { name: 'Choose another file' }).waitFor();
}

async function restoreFile(page: Page) {
  await chooseFile(page);
  await pressButton(page, 'Restore');
  await page.getByRole('button', { name: 'Done' }).waitFor();
}

function createRejectedEntry(name: string, overrides: FileOverrides): CatalogEntry {
  return {
    name: `restore-${name}`,
    params: { scenario: 'empty' },
    prepare: page => chooseFile(page, overrides),
  };
}

export const entries: CatalogEntry[] = [
  { name: 'backup', params: { scenario: 'two-doses' }, prepare: openBackup },
  { name: 'backup-empty', params: { scenario: 'empty' }, prepare: openBackup },
  {
    name: 'backup-writing',
    params: { scenario: 'two-doses' },
    async prepare(page) {
      await openBackup(page);
      await page.evaluate(() => window.doseday.services.files.pause());
      await pressButton(page, 'Save a backup');
    },
  },
  {
    name: 'backup-saved',
    params: { scenario: 'two-doses' },
    async prepare(page) {
      await openBackup(page);
      await pressButton(page, 'Save a backup');
      await page.getByRole('heading', { name: /^Last backup/ }).waitFor();
    },
  },
  {
    name: 'backup-failed',
    params: { scenario: 'two-doses' },
    async prepare(page) {
      await openBackup(page);
      await page.evaluate(() => window.doseday.services.files.failNext('append'));
      await pressButton(page, 'Save a backup');
    },
  },
  { name: 'restore', params: { scenario: 'empty' }, prepare: openRestore },
  { name: 'restore-review', params: { scenario: 'empty' }, prepare: page => chooseFile(page) },
  {
    name: 'restore-progress',
    params: { scenario: 'empty' },
    async prepare(page) {
      await chooseFile(page);
      await waitUntilStable(page);
      await page.evaluate(() => window.doseday.services.database.pause());
      await pressButton(page, 'Restore');
    },
  },
  {
    name: 'restore-failed',
    params: { scenario: 'empty' },
    async prepare(page) {
      await chooseFile(page);
      await page.evaluate(() => window.doseday.services.database.failNext('commit'));
      await pressButton(page, 'Restore');
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'restore-done', params: { scenario: 'empty' }, prepare: restoreFile },
  { name: 'restore-duplicate', params: { scenario: 'same-name-as-backup' }, prepare: restoreFile },
  {
    name: 'restore-unchanged',
    params: { scenario: 'empty' },
    async prepare(page) {
      await restoreFile(page);
      await pressButton(page, 'Done');
      await pressButton(page, 'Back');
      await restoreFile(page);
    },
  },
  {
    name: 'restore-reading',
    params: { scenario: 'empty' },
    async prepare(page) {
      await page.evaluate(() => window.doseday.services.files.pause());
      await pickFile(page);
    },
  },
  {
    name: 'restore-unreadable',
    params: { scenario: 'empty' },
    async prepare(page) {
      await page.evaluate(() => window.doseday.services.files.failNext('readText'));
      await chooseFile(page);
    },
  },
  createRejectedEntry('truncated', { text: BACKUP_TEXT.slice(0, 900) }),
  createRejectedEntry('foreign', { name: 'Dose log.csv', text: 'date,medication' }),
  createRejectedEntry('newer-version', {
    text: JSON.stringify({ ...backupVersion1, version: 99 }),
  }),
  createRejectedEntry('too-large', { sizeInBytes: 300_000_000 }),
  createRejectedEntry('invalid', { text: BACKUP_TEXT.replace('"Metformin"', '""') }),
  createRejectedEntry('empty', { text: JSON.stringify({ ...backupVersion1, records: [] }) }),
];
