import type { Page } from '@playwright/test';

import type { BillingOutcome } from '../../dev/fakes/createFakeBilling';
import type { CatalogEntry } from '../support/catalog';
import { pickDateTime, waitUntilIdle } from '../support/preview';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).last().click();

const openSettings = (page: Page) => page.getByRole('tab', { name: 'Settings' }).click();

function openSettingsRow(name: string | RegExp) {
  return async (page: Page) => {
    await openSettings(page);
    await pressButton(page, name);
  };
}

const openPaywall = openSettingsRow(/^Doseday Plus/);
const openExport = openSettingsRow(/Export dose log/);

function createPurchaseEntry(outcome: BillingOutcome): CatalogEntry {
  return {
    name: `paywall-purchase-${outcome}`,
    params: { scenario: 'free-limit' },
    async prepare(page) {
      await openPaywall(page);
      await page.getByRole('radio', { name: /Yearly/ }).waitFor();
      await page.evaluate(value => window.doseday.services.billing.setOutcome(value), outcome);
      await pressButton(page, 'Get Plus');
    },
  };
}

const settingsEntries: CatalogEntry[] = [
  { name: 'settings-free', params: { scenario: 'free-limit' }, prepare: openSettings },
  { name: 'settings-plus', params: { scenario: 'locked' }, prepare: openSettings },
  { name: 'lapse-banner', params: { scenario: 'lapsed' } },
  { name: 'settings-lapsed', params: { scenario: 'lapsed' }, prepare: openSettings },
  {
    name: 'settings-passcode-removed',
    params: { scenario: 'locked', authentication: 'noPasscode' },
    prepare: openSettings,
  },
  {
    name: 'settings-passcode-required',
    params: { scenario: 'typical', authentication: 'noPasscode' },
    async prepare(page) {
      await openSettings(page);
      await page.getByRole('switch', { name: /App lock/ }).click();
    },
  },
  { name: 'disclaimer', params: { scenario: 'empty' }, prepare: openSettingsRow('Disclaimer') },
  { name: 'privacy', params: { scenario: 'empty' }, prepare: openSettingsRow('Privacy') },
];

const paywallEntries: CatalogEntry[] = [
  { name: 'paywall', params: { scenario: 'free-limit' }, prepare: openPaywall },
  { name: 'paywall-csv-export', params: { scenario: 'free-limit' }, prepare: openExport },
  { name: 'paywall-active', params: { scenario: 'typical' }, prepare: openPaywall },
  ...(['offline', 'unavailable'] as const).map(billing => ({
    name: `paywall-${billing}`,
    params: { scenario: 'free-limit' as const, billing },
    prepare: openPaywall,
  })),
  {
    name: 'paywall-loading',
    params: { scenario: 'free-limit', billing: 'paused' },
    prepare: openPaywall,
  },
  {
    name: 'paywall-purchasing',
    params: { scenario: 'free-limit' },
    async prepare(page) {
      await openPaywall(page);
      await page.getByRole('radio', { name: /Lifetime/ }).click();
      await page.evaluate(() => window.doseday.services.billing.pause());
      await pressButton(page, 'Get Plus');
    },
  },
  ...(['pending', 'refuse', 'offline'] as const).map(createPurchaseEntry),
  {
    name: 'paywall-nothing-to-restore',
    params: { scenario: 'free-limit' },
    async prepare(page) {
      await openPaywall(page);
      await pressButton(page, 'Restore purchase');
    },
  },
];

const exportEntries: CatalogEntry[] = [
  { name: 'export', params: { scenario: 'typical' }, prepare: openExport },
  { name: 'export-empty', params: { scenario: 'empty', plus: true }, prepare: openExport },
  {
    name: 'export-reversed-range',
    params: { scenario: 'typical' },
    async prepare(page) {
      await openExport(page);
      await pressButton(page, /^To, /);
      await pickDateTime(page, '2027-01-01');
    },
  },
  {
    name: 'export-loading',
    params: { scenario: 'typical' },
    async prepare(page) {
      await openSettings(page);
      await waitUntilIdle(page);
      await page.evaluate(() => window.doseday.services.database.pause());
      await pressButton(page, /Export dose log/);
    },
  },
  {
    name: 'export-load-error',
    params: { scenario: 'typical' },
    async prepare(page) {
      await openSettings(page);
      await waitUntilIdle(page);
      await page.evaluate(() => window.doseday.services.database.failAlways('read'));
      await pressButton(page, /Export dose log/);
    },
  },
  {
    name: 'export-progress',
    params: { scenario: 'typical' },
    async prepare(page) {
      await openExport(page);
      await page.getByRole('radio', { name: 'Everything' }).click();
      await waitUntilIdle(page);
      await page.evaluate(() => window.doseday.services.files.pause());
      await pressButton(page, 'Export CSV');
    },
  },
  {
    name: 'export-failed',
    params: { scenario: 'typical' },
    async prepare(page) {
      await openExport(page);
      await page.evaluate(() => window.doseday.services.files.failNext('append'));
      await pressButton(page, 'Export CSV');
    },
  },
];

const lockEntries: CatalogEntry[] = [
  { name: 'lock', params: { scenario: 'locked', authentication: 'cancelled' } },
  { name: 'lock-failed', params: { scenario: 'locked', authentication: 'failed' } },
  {
    name: 'lock-after-background',
    params: { scenario: 'locked' },
    async prepare(page) {
      await openSettings(page);
      await page.evaluate(() => {
        const { authenticator, clock, lifecycle } = window.doseday.services;
        authenticator.setResult('cancelled');
        lifecycle.setState('background');
        clock.advanceMinutes(2);
        lifecycle.setState('active');
      });
    },
  },
];

export const entries = [...settingsEntries, ...paywallEntries, ...exportEntries, ...lockEntries];
