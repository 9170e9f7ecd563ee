import type { Page } from '@playwright/test';

import backupVersion1 from '../../dev/fixtures/backup-v1.json';
import type { CatalogEntry } from '../support/catalog';
import { waitUntilStable } from '../support/preview';

const BACKUP_TEXT = JSON.stringify(backupVersion1);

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

async function chooseFile(page: Page, text = BACKUP_TEXT, sizeInBytes = text.length) {
  await openRestore(page);
  const file = { name: 'doseday-backup-2027-06-10.json', text, sizeInBytes };
  await page.evaluate(value => window.doseday.services.files.setPickedFile(value), file);
  await pressButton(page, 'Choose a file');
  await page.getByRole('button', { name: 'Choose another file' }).waitFor();
}

async function restoreFile(page: Page) {
  await chooseFile(page);
  await pressButton(page, 'Restore');
  await page.getByRole('button', { name: 'Done' }).waitFor();
}

function createRejectedEntry(name: string, text: string, sizeInBytes?: number): CatalogEntry {
  return {
    name: `restore-${name}`,
    params: { scenario: 'empty' },
    prepare: page => chooseFile(page, text, sizeInBytes),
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
  { name: 'restore-review', params: { scenario: 'empty' }, prepare: chooseFile },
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
  createRejectedEntry('truncated', BACKUP_TEXT.slice(0, 900)),
  createRejectedEntry('foreign', 'date,medication'),
  createRejectedEntry('newer-version', JSON.stringify({ ...backupVersion1, version: 99 })),
  createRejectedEntry('too-large', '', 300_000_000),
  createRejectedEntry('invalid', BACKUP_TEXT.replace('"Metformin"', '""')),
];
