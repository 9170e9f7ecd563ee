import { openPreview, reloadPreview, setLocalTime } from '../support/preview';
import { syncServerTest } from '../support/syncServerTest';
import { expect, test } from '../support/test';
import { DESKTOP_VIEWPORT } from '../support/viewports';

test('keeps a moved clock across a reload', async ({ page }) => {
  await openPreview(page);
  await setLocalTime(page, '2027-06-11T09:30');
  await reloadPreview(page);
  expect(await page.evaluate(() => window.doseday.services.clock.getLocalTime())).toBe(
    '2027-06-11T09:30',
  );
});

test('moves the clock from the control panel', async ({ page }) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openPreview(page, { scenario: 'two-doses' });
  await page.getByRole('button', { name: '+1 hour' }).click();
  await expect(page.frameLocator('iframe').locator('.status-bar-shapes')).toHaveText('08:00');
});

test('names an invalid URL parameter', async ({ page, consoleProblems }) => {
  await page.goto('/?theme=sepia');
  await expect(page.getByText('The preview did not start')).toContainText('theme');
  expect(consoleProblems.splice(0)).toEqual([expect.stringContaining('Invalid URL parameters')]);
});

syncServerTest('proxies requests to the sync server', async ({ request }) => {
  await expect(await request.get('/healthz')).toBeOK();
});
