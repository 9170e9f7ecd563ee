import { screen } from '@testing-library/react-native';
import { parse as parseCsv } from 'csv-parse/sync';

import { seedMedication, seedPlus } from '../../dev/scenarios/seedMedication';
import { renderApp, type RenderedApp } from '../../dev/testing/renderApp';
import { selectContent } from '../features/homeWidget/selectContent';
import { parseSnapshot } from '../features/homeWidget/snapshot';
import { readMedications } from '../features/medications/medicationRepository';
import { readClock } from '../shared/datetime/clockReading';

// The product's 12 acceptance checks, through the real screens and SQLite. Today is 2027-06-10.

async function startMedication(app: RenderedApp, name: string, amount: string) {
  await app.press('Add medication');
  await app.type('Name', name);
  await app.type('Amount per dose', amount);
}

async function pickValue(app: RenderedApp, buttonName: string | RegExp, value: string) {
  await app.press(buttonName);
  await app.pickDateTime(value);
}

test('1. a fresh install shows the empty state with an Add button', async () => {
  const app = await renderApp({ permission: 'undetermined' });

  await app.press('I understand, continue');
  await app.press('Allow notifications');

  expect(screen.getByText('No medications yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add medication' })).toBeOnTheScreen();
});

test('2. at the free limit, Add opens the Paywall and creates nothing', async () => {
  const app = await renderApp({ scenario: 'free-limit' });

  await app.press('Add medication');

  expect(screen.getByRole('button', { name: 'Get Plus' })).toBeOnTheScreen();
  expect(await app.perform(() => readMedications(app.services.database))).toHaveLength(2);
});

test('3. a daily medication at 08:00 and 20:00 gives two rows and 0/2', async () => {
  const app = await renderApp({ scenario: 'empty' });

  await startMedication(app, 'Metformin', '500');
  await pickValue(app, 'Add a time', '20:00');
  await app.press('Save');

  expect(screen.getAllByRole('button', { name: /^(08|20):00, Metformin, 500 mg/ })).toHaveLength(2);
  expect(screen.getByText('0/2', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('4. taking the 08:00 dose at 08:05 stops its repeats and gives 1/2', async () => {
  const app = await renderApp({ scenario: 'empty' });
  await app.addMedication({ rule: { times: ['08:00', '20:00'] }, repeatMinutes: 10, repeatMax: 3 });
  await app.setLocalTime('2027-06-10T08:05');

  await app.press('Mark Metformin at 08:00 as taken');
  await app.setLocalTime('2027-06-10T12:00');

  expect(app.services.notifier.getDeliveries()).toHaveLength(1);
  expect(screen.getByLabelText('1 of 2 doses taken')).toBeOnTheScreen();
});

test('5. at 10:01 the 08:00 dose is under Missed and Calendar marks today as missed', async () => {
  const app = await renderApp({ scenario: 'two-doses', now: '2027-06-10T10:01' });

  expect(screen.getByRole('heading', { name: 'Missed' })).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: '08:00, Metformin, 500 mg, Missed' }),
  ).toBeOnTheScreen();

  await app.press('Calendar');
  expect(screen.getByRole('radio', { name: /^Today, 10 June, 1 missed/ })).toBeOnTheScreen();
});

test('6. day 22 of a 21/7 placebo cycle is placebo, and day 29 is active', async () => {
  const app = await renderApp({ scenario: 'empty-plus' });
  await startMedication(app, 'Microgynon', '1');
  await app.press(/^Schedule, /);
  await app.press(/^Cycle/);
  await app.type('Dose days', '21');
  await app.type('Break days', '7');
  await app.press(/^Placebo pills/);
  await app.press('Done');
  await app.press('Save');

  await app.press('Calendar');
  await app.press('Next month');
  await app.press(/^1 July/);
  expect(screen.getByLabelText(/^08:00, Microgynon.*Placebo day 1 of 7/)).toBeOnTheScreen();

  await app.press(/^8 July/);
  expect(screen.getByLabelText(/^08:00, Microgynon.*, Day 1 of 21/)).toBeOnTheScreen();
});

test('7. day 8 of 7 days at 5 mg and 7 days at 10 mg has 10 mg', async () => {
  const app = await renderApp({ scenario: 'empty-plus' });
  await startMedication(app, 'Prednisolone', '5');
  await app.press(/^Schedule, /);
  await app.press(/^Phased plan/);
  await app.type('Days in stage 1', '7');
  await app.press('Add a stage');
  await app.type('Amount per dose in stage 2', '10');
  await app.type('Days in stage 2', '7');
  await app.press('Done');
  await app.press('Save');

  await app.press('Calendar');
  await app.press(/^17 June/);

  expect(screen.getByLabelText(/^08:00, Prednisolone, 10 mg/)).toBeOnTheScreen();
});

test('8. missed doses leave the start date, times and amount unchanged', async () => {
  const app = await renderApp({ scenario: 'two-doses' });
  await app.setLocalTime('2027-06-14T12:00');

  await app.press('08:00, Metformin, 500 mg, Missed');
  await app.press('Edit medication');

  expect(screen.getByLabelText('Amount per dose')).toHaveDisplayValue('500');
  expect(screen.getAllByRole('button', { name: /^Change (08|20):00$/ })).toHaveLength(2);
  expect(screen.getByRole('button', { name: /^Schedule, Every day.*10 Jun/ })).toBeOnTheScreen();
});

test('9. with private wording, the reminder holds no medication name', async () => {
  const app = await renderApp({ scenario: 'empty-plus' });
  await startMedication(app, 'Sertraline', '50');
  await app.press(/^Private wording/);
  await app.press('Save');

  await app.setLocalTime('2027-06-10T08:00');

  expect(app.services.notifier.getDeliveries()).toMatchObject([
    { title: 'Time for your scheduled reminder', body: '' },
  ]);
});

test('10. exporting a month shares a CSV with a header and one row per event', async () => {
  const app = await renderApp({
    async scenario(services) {
      await seedPlus(services);
      await seedMedication(services, { createdDaysAgo: 60, getOutcome: () => 5 });
    },
  });
  await app.press('Settings');
  await app.press(/Export dose log/);

  await pickValue(app, /^From, /, '2027-05-01');
  await pickValue(app, /^To, /, '2027-05-31');
  await app.press('Export CSV');

  const [file] = app.services.files.getSharedFiles();
  const [header, ...rows] = parseCsv(file.text, { bom: true });
  expect(header.join()).toBe(
    'date,time scheduled,medication,amount,unit,status,time recorded,placebo',
  );
  expect(rows).toHaveLength(31);
});

test('11. after 2 minutes in the background, the prompt comes before any data', async () => {
  const app = await renderApp({ scenario: 'locked' });
  const { authenticator, lifecycle } = app.services;
  const initialPromptCount = authenticator.getPromptCount();
  authenticator.setResult('cancelled');

  await app.perform(() => lifecycle.setState('background'));
  await app.advanceMinutes(2);
  await app.perform(() => lifecycle.setState('active'));

  expect(authenticator.getPromptCount()).toBe(initialPromptCount + 1);
  expect(screen.queryByText(/Metformin/)).toBeNull();
});

test('12. after midnight the widget lists the new day, and a tap is taken in the app', async () => {
  const app = await renderApp({ scenario: 'two-doses', plus: true });
  const { clock, homeWidgetStorage } = app.services;

  await app.restart(() => {
    clock.setLocalTime('2027-06-11T08:02');
    const now = readClock(clock);
    const { rows } = selectContent(parseSnapshot(homeWidgetStorage.getSnapshot()), now, 3);
    expect(rows.map(row => row.appearance.statusText)).toEqual(['Due now', 'Upcoming']);
    const tap = { eventId: rows[0].item.eventId, instant: now.instant, dateTime: now.dateTime };
    homeWidgetStorage.addActionFile({ name: 'tap.json', content: JSON.stringify(tap) });
  });

  expect(
    screen.getByRole('button', { name: '08:00, Metformin, 500 mg, Taken 08:02' }),
  ).toBeOnTheScreen();
});
