import type { Browser, Page } from '@playwright/test';

import { openPreview, reloadPreview, waitUntilIdle, waitUntilStable } from '../support/preview';
import { openSyncIntroduction, openSyncSettings, pressButton, submitCode } from '../support/sync';
import { syncServerTest as test } from '../support/syncServerTest';
import { expect } from '../support/test';

const NOW = '2027-06-10T09:00';

test.describe.configure({ timeout: 300_000 });

/** Resolves the recovery code, as the screen shows it. */
async function turnOnSync(page: Page): Promise<string> {
  await openPreview(page, { scenario: 'typical', now: NOW });
  await openSyncIntroduction(page);
  await pressButton(page, 'Turn on sync');
  await pressButton(page, 'Show my code');
  const code = await page.getByTestId('recovery-code').innerText();
  await pressButton(page, 'I’ve kept it safe');
  await waitUntilIdle(page);
  await expect(page.getByText('Up to date').last()).toBeVisible();
  await pressButton(page, 'Back');
  return code;
}

/** A fresh install in its own browser context, which joins from Onboarding. */
async function restoreOnNewDevice(browser: Browser, code: string): Promise<Page> {
  const page = await browser.newPage();
  await openPreview(page, { now: NOW });
  await pressButton(page, 'I already have a code');
  await submitCode(page, code.toLowerCase());
  await expect(page.getByText('5 medications are back on this phone.')).toBeVisible({
    timeout: 60_000,
  });
  await pressButton(page, 'Allow notifications');
  return page;
}

/** The labels of the dose rows and calendar days, which hold their statuses. */
async function readTab(page: Page, name: 'Today' | 'Calendar'): Promise<string[]> {
  await page.getByRole('tab', { name }).click();
  await waitUntilIdle(page);
  await waitUntilStable(page);
  return page
    .getByRole('button', { name: /^\d\d:\d\d, / })
    .or(page.getByRole('radio', { name: /\d+ June/ }))
    .evaluateAll(elements => elements.map(element => element.ariaLabel ?? ''));
}

async function readScreens(page: Page) {
  return { calendar: await readTab(page, 'Calendar'), today: await readTab(page, 'Today') };
}

test('two devices pair and show the same days, and a third restores everything', async ({
  browser,
  page: first,
}) => {
  const code = await turnOnSync(first);
  const second = await restoreOnNewDevice(browser, code);
  const initialScreens = await readScreens(first);
  expect(initialScreens.today).toHaveLength(5);
  expect(initialScreens.calendar.length).toBeGreaterThan(30);
  expect(await readScreens(second)).toEqual(initialScreens);

  // The clocks are frozen, so only the WebSocket notice can start this pull.
  await pressButton(second, 'Mark Prednisolone at 09:00 as taken');
  await expect(first.getByRole('button', { name: /^09:00, Prednisolone.*Taken/ })).toBeVisible();
  const expectedScreens = await readScreens(first);
  expect(await readScreens(second)).toEqual(expectedScreens);
  await second.close();

  const third = await restoreOnNewDevice(browser, code);
  await reloadPreview(third);
  expect(await readScreens(third)).toEqual(expectedScreens);
  await third.close();
});

test('a device uploads again after the database is wiped', async ({
  browser,
  page,
  syncServer,
}) => {
  const code = await turnOnSync(page);
  await syncServer.wipeDatabase();
  await openSyncSettings(page);
  await pressButton(page, 'Sync now');
  await waitUntilIdle(page);
  await pressButton(page, 'Back');

  const restored = await restoreOnNewDevice(browser, code);
  expect(await readScreens(restored)).toEqual(await readScreens(page));
  await restored.close();
});

test('with sync off, logging and browsing make no request', async ({ page }) => {
  const urls: string[] = [];
  page.on('request', request => urls.push(request.url()));
  page.on('websocket', socket => urls.push(socket.url()));
  const getApiUrls = () => urls.filter(url => /\/(sync\/|healthz)/.test(url));

  await openPreview(page, { scenario: 'typical', now: NOW });
  await pressButton(page, 'Mark Prednisolone at 09:00 as taken');
  await page.evaluate(() => window.doseday.services.backgroundScheduler.runTask());
  await openSyncIntroduction(page);
  await waitUntilIdle(page);
  expect(getApiUrls()).toEqual([]);

  await pressButton(page, 'Turn on sync');
  await expect.poll(getApiUrls).not.toEqual([]);
});
