import type { Page } from '@playwright/test';

import type { CatalogEntry } from '../support/catalog';
import { pickDateTime, setLocalTime } from '../support/preview';

type Name = string | RegExp;

function press(
  page: Page,
  name: Name,
  role: 'button' | 'radio' | 'switch' | 'checkbox' = 'button',
) {
  return page.getByRole(role, { name, exact: true }).first().click();
}

function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function startMedication(page: Page, name = 'Metformin', amount = '500') {
  await press(page, /^Add (a )?medication$/);
  await fillField(page, 'Name', name);
  await fillField(page, 'Amount per dose', amount);
}

async function editMedication(page: Page, name: string) {
  await press(page, new RegExp(`^\\d\\d:\\d\\d, ${name}`));
  await press(page, 'Edit medication');
  await page.getByRole('textbox', { name: 'Name' }).waitFor();
}

async function pickValue(page: Page, buttonName: Name, value: string) {
  await press(page, buttonName);
  await pickDateTime(page, value);
}

async function selectType(page: Page, type: RegExp) {
  await press(page, /^Schedule, /);
  await press(page, type, 'radio');
}

/** Changes the stored medication as sync would. Moving the clock causes the refresh. */
async function changeStoredData(page: Page, sql: string) {
  await page.evaluate(statement => window.doseday.services.database.execute(statement), sql);
  await setLocalTime(page, '2027-06-10T07:01');
}

function defineEntry(
  name: string,
  params: CatalogEntry['params'],
  prepare: (page: Page) => Promise<unknown>,
): CatalogEntry {
  return {
    name: `editor-${name}`,
    params,
    prepare: async page => {
      await prepare(page);
    },
  };
}

const EMPTY = { scenario: 'empty' } as const;
const PLUS = { scenario: 'empty-plus' } as const;

export const entries: CatalogEntry[] = [
  defineEntry('new', EMPTY, async page => {
    await startMedication(page);
    await pickValue(page, 'Add a time', '20:00');
  }),
  defineEntry('suggestions', EMPTY, async page => {
    await press(page, /^Add (a )?medication$/);
    await fillField(page, 'Name', 'met');
  }),
  defineEntry('errors', EMPTY, async page => {
    await startMedication(page, '', '1,000');
    await pickValue(page, 'Add a time', '08:00');
    await press(page, 'Save');
  }),
  defineEntry('duplicate-name', { scenario: 'two-doses' }, page => startMedication(page)),
  defineEntry('save-failure', { ...EMPTY, database: 'writeFailure' }, async page => {
    await startMedication(page);
    await press(page, 'Save');
  }),
  defineEntry('unit', EMPTY, async page => {
    await startMedication(page);
    await press(page, /^Unit, /);
  }),
  defineEntry('time-amounts', { scenario: 'two-doses' }, async page => {
    await editMedication(page, 'Metformin');
    await press(page, 'Different amount at each time', 'switch');
    await fillField(page, 'Amount at 08:00', '1000');
  }),
  defineEntry('weekdays', EMPTY, async page => {
    await startMedication(page);
    await selectType(page, /^On certain weekdays/);
    await press(page, 'Monday', 'checkbox');
  }),
  defineEntry('interval', EMPTY, async page => {
    await startMedication(page);
    await selectType(page, /^Every few days/);
    await pickValue(page, /^End date, /, '2027-07-30');
  }),
  defineEntry('no-dose', EMPTY, async page => {
    await startMedication(page);
    await selectType(page, /^On certain weekdays/);
    await press(page, 'Monday', 'checkbox');
    await press(page, 'Thursday', 'checkbox');
    await pickValue(page, /^End date, /, '2027-06-12');
    await press(page, 'Done');
  }),
  defineEntry('as-needed', EMPTY, async page => {
    await startMedication(page, 'Ibuprofen', '200');
    await selectType(page, /^As needed/);
    await press(page, 'Done');
  }),
  defineEntry('cycle', PLUS, async page => {
    await startMedication(page);
    await selectType(page, /^Cycle/);
    await press(page, 'Placebo pills', 'radio');
    await fillField(page, 'Today is day', '9');
  }),
  defineEntry('long-cycle', PLUS, async page => {
    await startMedication(page);
    await selectType(page, /^Cycle/);
    await fillField(page, 'Dose days', '84');
    await fillField(page, 'Today is day', '30');
  }),
  defineEntry('phased', { scenario: 'typical' }, page => editMedication(page, 'Prednisolone')),
  defineEntry('stages', { scenario: 'typical' }, async page => {
    await editMedication(page, 'Prednisolone');
    await press(page, /^Stages, /);
  }),
  defineEntry('stage-error', PLUS, async page => {
    await startMedication(page, 'Prednisolone', '40');
    await selectType(page, /^Phased plan/);
    await press(page, 'Add a stage');
    await press(page, 'Done');
  }),
  defineEntry('repeat', { scenario: 'typical' }, async page => {
    await editMedication(page, 'Metformin');
    await press(page, /^Repeat until confirmed, /);
  }),
  defineEntry('sound', EMPTY, async page => {
    await startMedication(page);
    await press(page, /^Sound, /);
  }),
  defineEntry('notes', { scenario: 'typical' }, async page => {
    await editMedication(page, 'Metformin');
    await press(page, /^Notes, /);
  }),
  defineEntry('start-choice', { scenario: 'weekly-dose' }, async page => {
    await editMedication(page, 'Alendronate');
    await press(page, /^Schedule, /);
    await press(page, 'Friday', 'checkbox');
    await press(page, 'Thursday', 'checkbox');
    await press(page, 'Done');
    await press(page, 'Save');
  }),
  defineEntry('pending-change', { scenario: 'pending-change' }, page =>
    editMedication(page, 'Metformin'),
  ),
  defineEntry('changed-elsewhere', { scenario: 'two-doses' }, async page => {
    await editMedication(page, 'Metformin');
    await changeStoredData(page, "UPDATE medications SET name = 'Metformin XR'");
    await page.getByText(/changed on another device/).waitFor();
  }),
  defineEntry('deleted-elsewhere', { scenario: 'two-doses' }, async page => {
    await editMedication(page, 'Metformin');
    await changeStoredData(page, 'DELETE FROM medications');
    await page.getByText('Deleted on another device').waitFor();
  }),
  defineEntry('read-only', { scenario: 'lapsed' }, page => editMedication(page, 'Prednisolone')),
  defineEntry('long-text', { scenario: 'long-text' }, page => editMedication(page, 'Carbidopa')),
  defineEntry('discard', EMPTY, async page => {
    await startMedication(page);
    await press(page, 'Back');
  }),
];
