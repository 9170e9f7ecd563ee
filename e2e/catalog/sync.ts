import type { Page } from '@playwright/test';

import { SCENARIO_SECRET } from '../../dev/scenarios/syncScenarios';
import { formatRecoveryCode } from '../../src/features/sync/recoveryCode';
import type { CatalogEntry } from '../support/catalog';
import { openSyncIntroduction, openSyncSettings, pressButton, submitCode } from '../support/sync';

const CODE = formatRecoveryCode(SCENARIO_SECRET);

function createEntry(
  name: string,
  scenario: CatalogEntry['params']['scenario'],
  ...steps: ((page: Page) => Promise<unknown>)[]
): CatalogEntry {
  return {
    name,
    params: { scenario, now: '2027-06-10T09:00' },
    async prepare(page) {
      for (const step of steps) {
        await step(page);
      }
    },
  };
}

const press = (name: string | RegExp) => (page: Page) => pressButton(page, name);
const waitForText = (text: string | RegExp) => (page: Page) =>
  page.getByText(text).last().waitFor();
const enterCode = (code: string) => (page: Page) => submitCode(page, code);

const turnOnSteps = [openSyncIntroduction, press('Turn on sync')];
const joinSteps = [openSyncIntroduction, press('I already have a code')];
const deleteSteps = [openSyncSettings, press('Delete the server’s copy')];

export const entries: CatalogEntry[] = [
  createEntry('sync-settings-row', 'sync-offline', async page => {
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: /^Sync settings/ }).scrollIntoViewIfNeeded();
  }),
  createEntry('sync-introduction', 'sync-off', openSyncIntroduction),
  createEntry('sync-turned-on', 'sync-off', ...turnOnSteps, waitForText('Up to date')),
  createEntry(
    'sync-uploading',
    'sync-stalled-upload',
    ...turnOnSteps,
    waitForText(/[1-9]\d% done/),
  ),
  createEntry('sync-up-to-date', 'sync-on', openSyncSettings),
  createEntry('sync-turned-off', 'sync-on', openSyncSettings, page =>
    page.getByRole('switch', { name: 'Sync this phone' }).click(),
  ),
  createEntry('sync-offline', 'sync-offline', openSyncSettings),
  createEntry('sync-stale-banner', 'sync-stale'),
  createEntry('sync-problems', 'sync-problems', openSyncSettings),
  createEntry('sync-store-deleted', 'sync-deleted', openSyncIntroduction),
  createEntry('sync-delete', 'sync-on', ...deleteSteps),
  createEntry('sync-delete-offline', 'sync-offline', ...deleteSteps, press(/^Delete$/)),
  createEntry('sync-recovery-code', 'sync-on', openSyncSettings, press(/^Recovery code/)),
  createEntry(
    'sync-recovery-code-error',
    'sync-on',
    openSyncSettings,
    page => page.evaluate(() => window.doseday.services.keychain.failAlways('getSecret')),
    press(/^Recovery code/),
  ),
  createEntry('sync-server', 'sync-on', openSyncSettings, press(/^Server address/)),
  createEntry('sync-server-missing', 'sync-no-server', ...turnOnSteps),
  createEntry(
    'sync-server-insecure',
    'sync-no-server',
    ...turnOnSteps,
    page => page.getByRole('textbox', { name: 'Server address' }).fill('http://example.com'),
    press('Turn on sync'),
  ),
  createEntry('sync-join', 'sync-off', ...joinSteps),
  createEntry('sync-join-typo', 'sync-off', ...joinSteps, enterCode(`X${CODE.slice(1)}`)),
  createEntry('sync-join-no-data', 'sync-off', ...joinSteps, enterCode(CODE)),
  createEntry(
    'sync-join-offline',
    'sync-offline',
    openSyncSettings,
    press(/^Use another phone’s code/),
    enterCode(CODE),
  ),
  createEntry(
    'sync-join-downloading',
    'sync-stalled-download',
    ...joinSteps,
    enterCode(CODE),
    waitForText(/so far/),
  ),
  createEntry(
    'sync-join-interrupted',
    'sync-interrupted-download',
    ...joinSteps,
    enterCode(CODE),
    waitForText('Not everything has arrived'),
  ),
  createEntry('duplicate-name-banner', 'duplicate-names'),
  createEntry('duplicate-name-sheet', 'duplicate-names', press('Archive one'), page =>
    page.getByRole('radio').last().click(),
  ),
];
