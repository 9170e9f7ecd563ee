import type { Page } from '@playwright/test';

import type { PreviewParams } from '../../dev/preview/previewParams';
import type { CatalogEntry } from '../support/catalog';
import { waitUntilStable } from '../support/preview';

type Step = (page: Page) => Promise<unknown>;

const press =
  (name: string | RegExp): Step =>
  async page => {
    await page.getByRole('button', { name }).last().click();
    await waitUntilStable(page);
  };

const fill =
  (name: string, text: string): Step =>
  page =>
    page.getByRole('textbox', { name }).fill(text);

const failNextWrite: Step = page =>
  page.evaluate(() => window.doseday.services.database.failNext('write'));

const failReads: Step = page =>
  page.evaluate(() => window.doseday.services.database.failAlways('read'));

const deleteMedications: Step = page =>
  page.evaluate(async () => {
    await window.doseday.services.database.execute('UPDATE medications SET deleted = 1');
    await window.doseday.runtime.refresh();
  });

const openDetail: Step = async page => {
  await page.getByRole('tab', { name: 'Medications' }).click();
  await press(/^(Metformin|Carbidopa)/)(page);
};

const openSupply: Step = async page => {
  await openDetail(page);
  await press(/ left|^Track your supply|^Count again/)(page);
};

const openWhilePaused: Step = async page => {
  await page.evaluate(() => window.doseday.services.database.pause());
  await page.getByRole('button', { name: /^Track your supply/ }).click();
};

function createEntry(
  name: string,
  scenario: PreviewParams['scenario'],
  ...steps: Step[]
): CatalogEntry {
  return {
    name: `supply-${name}`,
    params: { scenario },
    async prepare(page) {
      for (const step of steps) {
        await step(page);
      }
    },
  };
}

export const entries: CatalogEntry[] = [
  createEntry('banner-low', 'supply-low'),
  createEntry('banner-empty', 'supply-overdrawn'),
  createEntry('banner-unit-changed', 'supply-unit-changed'),
  createEntry('banner-several', 'supply-week-away'),
  createEntry('loading', 'two-doses', openDetail, openWhilePaused),
  createEntry('error', 'two-doses', openDetail, failReads, press(/^Track your supply/)),
  createEntry('setup', 'two-doses', openSupply),
  createEntry('setup-invalid', 'two-doses', openSupply, press('Start tracking')),
  createEntry('setup-discard', 'two-doses', openSupply, fill('You have now', '56'), press('Back')),
  createEntry('overview', 'supply', openSupply),
  createEntry('overdrawn', 'supply-overdrawn', openSupply),
  createEntry('missed-doses', 'supply-week-away', openSupply),
  createEntry('as-needed', 'supply-as-needed', openSupply),
  createEntry('long-text', 'supply-long-text', openSupply),
  createEntry('unit-changed', 'supply-unit-changed', openSupply),
  createEntry('unit-changed-invalid', 'supply-unit-changed', openSupply, press('Save')),
  createEntry('deleted', 'supply', openSupply, deleteMedications),
  createEntry('settings', 'supply', openSupply, press(/^Refill reminder/)),
  createEntry('stop', 'supply', openSupply, press('Stop tracking')),
  createEntry('refill', 'supply', openSupply, press('Record a refill')),
  createEntry(
    'refill-failed',
    'supply',
    openSupply,
    press('Record a refill'),
    failNextWrite,
    press('Add to supply'),
  ),
  createEntry('refill-edit', 'supply', openSupply, press(/^Refill, /)),
  createEntry('count', 'supply', openSupply, press('Correct the count')),
];
