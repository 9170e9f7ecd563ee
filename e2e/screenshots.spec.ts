import { captureScreen } from './support/captureScreen';
import { loadCatalog, openCatalogEntry } from './support/catalog';
import { setTheme, waitUntilStable } from './support/preview';
import { test } from './support/test';
import { SMALL_PHONE_VIEWPORT } from './support/viewports';

for (const entry of loadCatalog()) {
  test(`${entry.area}/${entry.name} @regular`, async ({ page }) => {
    await openCatalogEntry(page, entry, { theme: 'light' });
    await captureScreen(page, 'light', entry.name);
    await setTheme(page, 'dark');
    await waitUntilStable(page);
    await captureScreen(page, 'dark', entry.name);
  });

  test(`${entry.area}/${entry.name} @large-text`, async ({ page }) => {
    await page.setViewportSize(SMALL_PHONE_VIEWPORT);
    await openCatalogEntry(page, entry, { theme: 'light', fontScale: 2 });
    await captureScreen(page, 'large-text', entry.name);
  });
}
