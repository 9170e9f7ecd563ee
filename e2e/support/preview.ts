import type { FrameLocator, Page } from '@playwright/test';

import type {} from '../../dev/preview/PreviewHandle';
import type { PreviewParams } from '../../dev/preview/previewParams';
import type { LocalDateTime } from '../../src/shared/datetime/types';

const DEFAULT_PARAMS: PreviewParams = {
  now: '2027-06-10T07:00',
  zone: 'Europe/Berlin',
  locale: 'en-GB',
  motion: 'reduced',
};

export const waitUntilIdle = (page: Page) => page.evaluate(() => window.doseday.waitUntilIdle());

async function waitForApp(page: Page) {
  await page.waitForFunction(() => window.doseday ?? document.querySelector('.startup-error'));
  const [startupError] = await page.locator('.startup-error').allTextContents();
  if (startupError) {
    throw new Error(startupError);
  }
  // An app that waits for a paused fake never becomes idle.
  if (!page.url().includes('=paused')) {
    await waitUntilIdle(page);
  }
}

/** Opens the preview with a frozen clock. A parameter set to `undefined` is left out. */
export async function openPreview(page: Page, params: PreviewParams = {}) {
  const entries = Object.entries({ ...DEFAULT_PARAMS, ...params })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, String(value)]);
  await page.goto(`/?${new URLSearchParams(entries)}`);
  await waitForApp(page);
}

/** Restarts the app. Only a preview without a scenario keeps its data. */
export async function reloadPreview(page: Page) {
  await waitUntilIdle(page);
  await page.reload();
  await waitForApp(page);
}

export async function setLocalTime(page: Page, localTime: LocalDateTime) {
  await page.evaluate(value => window.doseday.services.clock.setLocalTime(value), localTime);
  await waitUntilIdle(page);
}

export async function setTheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.evaluate(
    value => window.doseday.services.display.setSettings({ colorScheme: value }),
    colorScheme,
  );
}

/** Confirms the open picker with an `HH:mm` or `YYYY-MM-DD` value. */
export async function pickDateTime(page: Page | FrameLocator, value: string) {
  const input = page.getByTestId('date-time-picker');
  await input.fill(value);
  await input.press('Enter');
  await input.waitFor({ state: 'detached' });
}

/** Waits for the fonts, and until the DOM stops changing or an endless animation is evident. */
export async function waitUntilStable(page: Page) {
  await page.evaluate(
    async ({ quietMs, timeoutMs }) => {
      let lastChangeAt = performance.now();
      const deadline = lastChangeAt + timeoutMs;
      const observer = new MutationObserver(() => (lastChangeAt = performance.now()));
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      do {
        await document.fonts.ready;
        await new Promise(requestAnimationFrame);
        await new Promise(resolve => setTimeout(resolve, quietMs / 3));
      } while (performance.now() < Math.min(lastChangeAt + quietMs, deadline));
      observer.disconnect();
    },
    { quietMs: 200, timeoutMs: 2500 },
  );
}
