import AxeBuilder from '@axe-core/playwright';

import { loadCatalog, openCatalogEntry } from './support/catalog';
import { setTheme, waitUntilStable } from './support/preview';
import { expect, test } from './support/test';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function findViolations(axe: AxeBuilder): Promise<string[]> {
  // The app has no frames, so axe needs no second page to merge their results in.
  const { violations } = await axe.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary}\n${html}`),
  );
}

for (const entry of loadCatalog()) {
  test(`${entry.area}/${entry.name} meets WCAG AA`, async ({ page }) => {
    await openCatalogEntry(page, entry, { theme: 'light' });
    expect.soft(await findViolations(new AxeBuilder({ page }).withTags(WCAG_AA_TAGS))).toEqual([]);

    await setTheme(page, 'dark');
    await waitUntilStable(page);
    expect(await findViolations(new AxeBuilder({ page }).withRules('color-contrast'))).toEqual([]);
  });
}
