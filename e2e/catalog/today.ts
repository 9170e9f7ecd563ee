import type { Page } from '@playwright/test';

import type { CatalogEntry } from '../support/catalog';
import { pickDateTime, setLocalTime } from '../support/preview';

const at = (time: string) => `2027-06-10T${time}`;

const typical = { scenario: 'typical', now: at('12:35') } as const;
const asNeeded = { scenario: 'as-needed', now: at('12:35') } as const;

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).last().click();

const openMissedDose = (page: Page) => pressButton(page, /^09:00, Prednisolone/);

async function setSnooze(page: Page) {
  await pressButton(page, /^13:00, Vitamin D/);
  await pressButton(page, 'Remind me at…');
  await pickDateTime(page, '14:15');
  await page.getByRole('button', { name: 'Cancel reminder' }).waitFor();
}

function requestDoseSheet(page: Page, dayOffset: number) {
  return page.evaluate(async offset => {
    const { services, runtime } = window.doseday;
    const [event] = await services.database.query<{ id: string }>(
      "SELECT id FROM dose_events WHERE scheduled_at LIKE date('2027-06-10', ?) || '%'",
      [`${offset} days`],
    );
    runtime.store.dispatch({
      type: 'navigationRequest/navigationRequested',
      payload: { screen: 'DoseSheet', eventId: event?.id ?? 'unknown' },
    });
  }, dayOffset);
}

/** Moves only the displayed date, so that Today's query starts without a previous result. */
function showNextDay(page: Page, queryState: 'pending' | 'rejected') {
  return page.evaluate(state => {
    const { services, runtime } = window.doseday;
    if (state === 'pending') {
      services.database.pause();
    } else {
      services.database.failAlways('read');
    }
    const reading = { date: '2027-06-11', dateTime: '2027-06-11T00:00', timeZone: 'Europe/Berlin' };
    runtime.store.dispatch({ type: 'clock/clockRead', payload: { ...reading, instant: 0 } });
  }, queryState);
}

export const entries: CatalogEntry[] = [
  { name: 'onboarding-welcome', params: {} },
  {
    name: 'onboarding-permission',
    params: {},
    prepare: page => pressButton(page, 'I understand, continue'),
  },
  { name: 'today', params: typical },
  { name: 'today-12-hour', params: { ...typical, locale: 'en-US' } },
  { name: 'today-empty', params: { scenario: 'empty' } },
  { name: 'today-due-together', params: { scenario: 'due-together', now: at('08:05') } },
  {
    name: 'today-undo-toast',
    params: { scenario: 'due-together', now: at('08:05') },
    async prepare(page) {
      await pressButton(page, /^Mark all as taken/);
      await page.getByRole('button', { name: 'Undo' }).waitFor();
    },
  },
  { name: 'today-last-night', params: { scenario: 'due-together', now: at('00:20') } },
  { name: 'today-after-midnight', params: { scenario: 'night-shift', now: at('23:25') } },
  { name: 'today-all-done-as-needed', params: asNeeded },
  { name: 'today-nothing-due', params: { scenario: 'nothing-due', now: at('12:35') } },
  { name: 'today-cycle-break', params: { scenario: 'cycle-break' } },
  { name: 'today-question', params: { scenario: 'just-added', now: at('12:35') } },
  { name: 'today-plan-changes', params: { scenario: 'plan-changes' } },
  { name: 'today-paused', params: { ...typical, scenario: 'lapsed' } },
  { name: 'today-long-text', params: { ...typical, scenario: 'long-text' } },
  {
    name: 'today-snoozed',
    params: typical,
    async prepare(page) {
      await setSnooze(page);
      await page.mouse.click(160, 10);
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },
  },
  { name: 'today-loading', params: typical, prepare: page => showNextDay(page, 'pending') },
  { name: 'today-error', params: typical, prepare: page => showNextDay(page, 'rejected') },
  { name: 'dose-sheet', params: typical, prepare: openMissedDose },
  {
    name: 'dose-sheet-other-time',
    params: typical,
    async prepare(page) {
      await openMissedDose(page);
      await page.getByRole('radio', { name: 'Other time' }).click();
      await pickDateTime(page, '10:20');
    },
  },
  {
    name: 'dose-sheet-taken',
    params: typical,
    prepare: page => pressButton(page, /^08:00, Metformin/),
  },
  {
    name: 'dose-sheet-last-night',
    params: { scenario: 'night-shift', now: at('23:00') },
    async prepare(page) {
      await setLocalTime(page, '2027-06-11T00:05');
      await pressButton(page, /^23:30, Sertraline.*Upcoming/);
    },
  },
  { name: 'dose-sheet-snoozed', params: typical, prepare: setSnooze },
  { name: 'dose-sheet-later-day', params: typical, prepare: page => requestDoseSheet(page, 1) },
  {
    name: 'dose-sheet-later-day-dialog',
    params: typical,
    async prepare(page) {
      await requestDoseSheet(page, 1);
      await pressButton(page, 'Taken early…');
    },
  },
  { name: 'dose-sheet-gone', params: typical, prepare: page => requestDoseSheet(page, 30) },
  {
    name: 'dose-sheet-save-failed',
    params: typical,
    async prepare(page) {
      await openMissedDose(page);
      await page.evaluate(() => window.doseday.services.database.failNext('write'));
      await pressButton(page, /^Taken$/);
    },
  },
  {
    name: 'dose-sheet-long-text',
    params: { ...typical, scenario: 'long-text' },
    prepare: page => pressButton(page, /^14:30, Carbidopa/),
  },
  {
    name: 'extra-dose-chooser',
    params: asNeeded,
    prepare: page => pressButton(page, /^Log a dose$/),
  },
  {
    name: 'extra-dose-new',
    params: asNeeded,
    prepare: page => pressButton(page, /^Log a dose of Ibuprofen/),
  },
  {
    name: 'extra-dose-edit',
    params: asNeeded,
    prepare: page => pressButton(page, /^09:35, Ibuprofen/),
  },
  {
    name: 'extra-dose-invalid',
    params: { scenario: 'two-doses', now: at('08:05') },
    async prepare(page) {
      await pressButton(page, /^Log a dose$/);
      await page.getByRole('textbox', { name: /^Amount taken/ }).fill('1,000');
      await pressButton(page, /^Log dose$/);
    },
  },
];
