import { openPreview } from '../support/preview';
import { expect, test } from '../support/test';
import { DESKTOP_VIEWPORT } from '../support/viewports';

test.beforeEach(async ({ page }) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openPreview(page, { scenario: 'typical', now: '2027-06-10T09:10' });
});

test('a check button on the widget marks the dose as taken in the app', async ({ page }) => {
  const widget = page.getByRole('group', { name: 'medium widget' });

  await widget.getByRole('button', { name: 'Mark Prednisolone at 09:00 as taken' }).click();

  await expect(page.frameLocator('iframe').getByLabel('3 of 5 doses taken')).toBeVisible();
});

test('a dose that is more than an hour ahead opens its sheet', async ({ page }) => {
  const widget = page.getByRole('group', { name: 'medium widget' });

  await widget
    .getByRole('button', { name: /Vitamin D/ })
    .last()
    .click();

  await expect(page.frameLocator('iframe').getByText(/isn’t due until/)).toBeVisible();
});
