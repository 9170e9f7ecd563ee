import type { Page } from '@playwright/test';

import type { CatalogEntry } from '../support/catalog';
import { waitUntilIdle, waitUntilStable } from '../support/preview';

type Step = (page: Page) => Promise<unknown>;

const press =
  (role: 'tab' | 'button' | 'radio', name: string | RegExp): Step =>
  async page => {
    await page.getByRole(role, { name }).first().click();
    await waitUntilStable(page);
  };

/** Does not wait for the app to become idle, which a paused database prevents. */
const pressWhilePaused =
  (role: 'tab' | 'button', name: string | RegExp): Step =>
  async page => {
    await waitUntilIdle(page);
    await page.evaluate(() => window.doseday.services.database.pause());
    await page.getByRole(role, { name }).first().click();
  };

const failReads: Step = page =>
  page.evaluate(() => window.doseday.services.database.failAlways('read'));

const scrollCalendar: Step = async page => {
  await page.getByRole('radiogroup', { name: 'Days' }).hover();
  await page.mouse.wheel(0, 700);
  await page.getByRole('button', { name: 'Next week' }).waitFor();
};

const swipeMedication: Step = async page => {
  await page.getByRole('button', { name: /^Levothyroxine/ }).hover();
  const box = await page.getByRole('button', { name: /^Levothyroxine/ }).boundingBox();
  await page.mouse.down();
  await page.mouse.move(0, (box?.y ?? 0) + (box?.height ?? 0) / 2, { steps: 10 });
  await page.mouse.up();
};

const calendar = press('tab', 'Calendar');
const medications = press('tab', 'Medications');
const archived = press('radio', /^Archived/);
const REVIEW_LINK = /^Missed in 30 days/;
const review = [calendar, press('button', REVIEW_LINK)];
const openDetail = (name: string) => [medications, press('button', new RegExp(`^${name}`))];

function createEntry(
  name: string,
  scenario: CatalogEntry['params']['scenario'],
  steps: Step[],
  params: CatalogEntry['params'] = {},
): CatalogEntry {
  return {
    name,
    params: { scenario, now: '2027-06-19T12:35', ...params },
    async prepare(page) {
      for (const step of steps) {
        await step(page);
      }
    },
  };
}

export const entries: CatalogEntry[] = [
  createEntry('calendar', 'typical', [calendar]),
  createEntry('calendar-extra-dose', 'schedule-states', [calendar, press('radio', /^June 18/)], {
    locale: 'en-US',
  }),
  createEntry('calendar-projected', 'typical', [calendar, press('button', 'Next month')], {
    now: '2027-08-19T12:35',
  }),
  createEntry('calendar-week', 'long-text', [calendar, scrollCalendar]),
  createEntry('calendar-empty-day', 'two-doses', [calendar, press('radio', /^3 June/)]),
  createEntry('calendar-empty', 'empty', [calendar]),
  createEntry('calendar-month-picker', 'typical', [calendar, press('button', /^Month/)]),
  createEntry('calendar-year-picker', 'typical', [calendar, press('button', /^Year/)]),
  createEntry('calendar-loading', 'two-doses', [pressWhilePaused('tab', 'Calendar')]),
  createEntry('calendar-error', 'two-doses', [failReads, calendar]),

  createEntry('missed-review', 'typical', review),
  createEntry('missed-review-skip-all', 'long-absence', [...review, press('button', /all \d+/)]),
  createEntry('missed-review-week', 'supply-week-away', review),
  createEntry('missed-review-take-day', 'long-absence', [...review, press('button', /^I took/)]),
  createEntry('missed-review-empty', 'two-doses', review, { now: '2027-06-19T07:00' }),
  createEntry('missed-review-loading', 'two-doses', [
    calendar,
    pressWhilePaused('button', REVIEW_LINK),
  ]),
  createEntry('missed-review-error', 'two-doses', [
    calendar,
    failReads,
    press('button', REVIEW_LINK),
  ]),

  createEntry('medications', 'typical', [medications]),
  createEntry('medications-states', 'schedule-states', [medications]),
  createEntry('medications-supply', 'supply-as-needed', [medications]),
  createEntry('medications-swipe', 'typical', [medications, swipeMedication]),
  createEntry('medications-lapsed', 'lapsed', [medications]),
  createEntry('medications-long-text', 'long-text', [medications]),
  createEntry('medications-archived', 'typical', [medications, archived]),
  createEntry('medications-archived-empty', 'two-doses', [medications, archived]),
  createEntry('medications-empty', 'empty', [medications]),
  createEntry('medications-error', 'two-doses', [failReads, medications]),

  createEntry('medication', 'typical', openDetail('Metformin')),
  createEntry('medication-7-days', 'typical', [
    ...openDetail('Prednisolone'),
    press('radio', '7 days'),
  ]),
  createEntry('medication-90-days', 'schedule-states', [
    ...openDetail('Microgynon'),
    press('radio', '90 days'),
  ]),
  createEntry('medication-supply', 'supply-low', openDetail('Metformin')),
  createEntry('medication-as-needed', 'schedule-states', openDetail('Ibuprofen')),
  createEntry('medication-later-change', 'schedule-states', openDetail('Sertraline')),
  createEntry('medication-long-text', 'long-text', openDetail('Carbidopa')),
  createEntry('medication-archived', 'typical', [
    medications,
    archived,
    press('button', /^Amoxicillin/),
  ]),
  createEntry('medication-archive', 'typical', [
    ...openDetail('Metformin'),
    press('button', /^Archive, /),
  ]),
  createEntry('medication-delete', 'typical', [
    ...openDetail('Metformin'),
    press('button', /^Delete, /),
  ]),
  createEntry('medication-deleted', 'two-doses', [
    ...openDetail('Metformin'),
    page =>
      page.evaluate(async () => {
        await window.doseday.services.database.execute('UPDATE medications SET deleted = 1');
        await window.doseday.runtime.refresh();
      }),
  ]),
  createEntry('medication-loading', 'two-doses', [
    medications,
    pressWhilePaused('button', /^Metformin/),
  ]),
  createEntry('medication-error', 'two-doses', [
    medications,
    failReads,
    press('button', /^Metformin/),
  ]),
];
