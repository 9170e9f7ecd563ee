import type { Page } from '@playwright/test';

import { openPreview } from '../support/preview';
import { expect, test } from '../support/test';
import { SMALL_PHONE_VIEWPORT } from '../support/viewports';

const getSelectedDay = (page: Page) => page.getByRole('radio', { checked: true });

async function swipeDays(page: Page, distance: number) {
  const box = await getSelectedDay(page).boundingBox();
  const y = (box?.y ?? 0) + 20;
  await page.mouse.move(160, y);
  await page.mouse.down();
  await page.mouse.move(160 + distance, y, { steps: 10 });
  await page.mouse.up();
}

test.use({ viewport: SMALL_PHONE_VIEWPORT });

test.beforeEach(async ({ page }) => {
  await openPreview(page, { scenario: 'typical' });
  await page.getByRole('tab', { name: 'Calendar' }).click();
});

test('a swipe changes the month in either direction', async ({ page }) => {
  await swipeDays(page, -140);
  await expect(getSelectedDay(page)).toHaveAccessibleName(/^1 July/);
  await swipeDays(page, 140);
  await expect(getSelectedDay(page)).toHaveAccessibleName(/^Today, 10 June/);
});

test('scrolling collapses the month to a week, which pages across months', async ({ page }) => {
  await getSelectedDay(page).hover();
  await page.mouse.wheel(0, 700);
  for (const date of ['17 June', '24 June', '1 July']) {
    await page.getByRole('button', { name: 'Next week' }).click();
    await expect(getSelectedDay(page)).toHaveAccessibleName(new RegExp(`^${date}`));
    await expect(getSelectedDay(page)).toBeInViewport();
  }
  await expect(page.getByRole('heading', { name: /1 July/ })).toBeInViewport();

  await page.mouse.move(160, 350);
  await page.mouse.wheel(0, -2000);
  await expect(page.getByRole('button', { name: 'Next month' })).toBeVisible();
});

test('pressing a day on a short screen brings its doses into view', async ({ page }) => {
  await page.getByRole('radio', { name: /^8 June/ }).click();
  await expect(page.getByRole('button', { name: /^07:00, Levothyroxine/ })).toBeInViewport();
  await expect(getSelectedDay(page)).toBeInViewport();
});
