import type { Page } from '@playwright/test';

import type { CatalogEntry } from '../support/catalog';
import { setLocalTime, waitUntilIdle } from '../support/preview';

const twoDoses = { scenario: 'two-doses' } as const;
const restrictedAndroid = {
  ...twoDoses,
  platform: 'android',
  exactAlarms: 'restricted',
  battery: 'restricted',
} as const;
const blockedChannel = { ...twoDoses, platform: 'android', channel: 'restricted' } as const;

async function openSettingsRow(page: Page, name: RegExp) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name }).click();
}

const openCheck = (page: Page) => openSettingsRow(page, /^Reminder check/);
const openDefaultSound = (page: Page) => openSettingsRow(page, /^Default sound/);

async function failScheduling(page: Page) {
  await page.evaluate(() => window.doseday.services.notifier.failAlways('schedule'));
  await setLocalTime(page, '2027-06-10T08:01');
}

export const entries: CatalogEntry[] = [
  { name: 'reminder-check', params: twoDoses, prepare: openCheck },
  { name: 'reminder-check-empty', params: { scenario: 'empty' }, prepare: openCheck },
  {
    name: 'reminder-check-android',
    params: { ...twoDoses, platform: 'android' },
    prepare: openCheck,
  },
  { name: 'reminder-check-restricted', params: restrictedAndroid, prepare: openCheck },
  {
    name: 'reminder-check-denied',
    params: { ...twoDoses, permission: 'denied' },
    prepare: openCheck,
  },
  { name: 'reminder-check-channel', params: blockedChannel, prepare: openCheck },
  {
    name: 'reminder-check-test',
    params: twoDoses,
    async prepare(page) {
      await openCheck(page);
      await page.getByRole('button', { name: 'Send a test reminder' }).click();
      await page.getByText(/^The test arrives/).waitFor();
    },
  },
  {
    name: 'reminder-check-failed',
    params: twoDoses,
    async prepare(page) {
      await failScheduling(page);
      await openCheck(page);
    },
  },
  { name: 'reminder-sound-free', params: twoDoses, prepare: openDefaultSound },
  { name: 'reminder-sound-plus', params: { scenario: 'typical' }, prepare: openDefaultSound },
  { name: 'reminder-banner-denied', params: { ...twoDoses, permission: 'denied' } },
  { name: 'reminder-banner-channel', params: blockedChannel },
  { name: 'reminder-banner-inexact', params: restrictedAndroid },
  { name: 'reminder-banner-failed', params: twoDoses, prepare: failScheduling },
  {
    name: 'reminder-action-result',
    params: { scenario: 'shared-reminders', platform: 'ios' },
    async prepare(page) {
      await setLocalTime(page, '2027-06-10T08:01');
      await page.evaluate(() => {
        const { notifier } = window.doseday.services;
        return notifier.pressAction(notifier.listDisplayed()[0]?.id ?? '', 'taken');
      });
      await waitUntilIdle(page);
    },
  },
];
