import type { Page } from '@playwright/test';

import type { CatalogEntry } from '../support/catalog';

async function openScreen(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Home-screen widget/ }).click();
}

async function openSmallPreview(page: Page) {
  await openScreen(page);
  await page.getByRole('radio', { name: 'Small' }).click();
}

const STATES = {
  due: { scenario: 'typical', now: '2027-06-10T09:10' },
  missed: { scenario: 'typical', now: '2027-06-10T11:30', locale: 'en-US', platform: 'android' },
  'last-night': { scenario: 'widget-all-taken', now: '2027-06-10T00:20' },
  'all-done': { scenario: 'widget-all-taken', now: '2027-06-10T22:30' },
  'nothing-due': { scenario: 'widget-nothing-due' },
  'no-medications': { scenario: 'empty-plus' },
  private: { scenario: 'widget-private' },
  'long-text': { scenario: 'long-text', now: '2027-06-10T10:00' },
  free: { scenario: 'free-limit' },
} satisfies Record<string, CatalogEntry['params']>;

export const entries: CatalogEntry[] = [
  ...Object.entries(STATES).map(([name, params]) => ({
    name: `home-widget-${name}`,
    params,
    prepare: openScreen,
  })),
  { name: 'home-widget-small', params: STATES.due, prepare: openSmallPreview },
];
