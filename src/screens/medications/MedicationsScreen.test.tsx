import { fireEvent, screen } from '@testing-library/react-native';

import { getSeedMedicationId } from '../../../dev/scenarios/seedMedication';
import type { TestAppOptions } from '../../../dev/testing/createTestApp';
import { renderApp } from '../../../dev/testing/renderApp';
import { archiveMedication, deleteMedication } from '../../features/medications/medicationThunks';

const METFORMIN_ID = getSeedMedicationId('Metformin');

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
const getFilter = (name: string) => screen.getByRole('radio', { name });

async function openMedications(scenario: TestAppOptions['scenario']) {
  const app = await renderApp({ scenario });
  await app.press('Medications');
  return app;
}

async function openDeleteDialog() {
  const app = await openMedications('long-absence');
  await app.press(/^Metformin/);
  await app.press(/^Delete, /);
  return app;
}

test('each card states where its schedule stands', async () => {
  await openMedications('schedule-states');
  expect(getButton(/^Ibuprofen, .*As needed, Last taken, Yesterday at 15:20$/)).toBeOnTheScreen();
  expect(getButton(/^Microgynon, .*Placebo, Day 2 of 7$/)).toBeOnTheScreen();
  expect(getButton(/^Sertraline, 50 mg, .*Changes Mon,? 14 Jun/)).toBeOnTheScreen();
  expect(getButton(/^Doxycycline, .*Ended Fri,? 4 Jun/)).toBeOnTheScreen();
  expect(getButton(/^Folic acid, .*Starts Sun,? 20 Jun/)).toBeOnTheScreen();
});

test('a tracked supply replaces the adherence figure', async () => {
  await openMedications('supply-low');
  expect(getButton(/^Metformin, .*Today, 0 of 2, Low supply, 4 days$/)).toBeOnTheScreen();
});

test('a swipe action archives after a confirmation', async () => {
  const app = await openMedications('two-doses');
  const nativeEvent = { actionName: 'Archive' };
  await app.perform(() =>
    fireEvent(getButton(/^Metformin/), 'accessibilityAction', { nativeEvent }),
  );
  expect(screen.getByText('Archive Metformin?')).toBeOnTheScreen();
  await app.press('Archive');
  expect(getFilter('Archived (1)')).toBeOnTheScreen();
});

test('deleting states the number of log entries and returns to the list', async () => {
  const app = await openDeleteDialog();
  expect(screen.getByText(/removes 80 entries/)).toBeOnTheScreen();
  await app.press('Delete medication');
  expect(screen.getByText('No medications yet')).toBeOnTheScreen();
});

test('archiving from the delete dialog keeps the history', async () => {
  const app = await openDeleteDialog();
  await app.press('Archive instead');
  expect(getButton(/^Unarchive/)).toBeOnTheScreen();
  expect(await app.readEvents('2027-01-01', '2027-12-31')).toHaveLength(80);
});

test('a failed delete is shown and keeps the medication', async () => {
  const app = await openDeleteDialog();
  app.services.database.failNext('write');
  await app.press('Delete medication');
  expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Metformin' })).toBeOnTheScreen();
  expect(app.services.logger.takeErrors()).toHaveLength(1);
});

test('unarchiving at the free limit opens the Paywall and continues after a purchase', async () => {
  const app = await openMedications('free-limit');
  await app.run(archiveMedication(METFORMIN_ID));
  await app.addMedication({ name: 'Aspirin' });
  await app.press('Archived (1)');
  await app.press(/^Metformin/);
  await app.press(/^Unarchive/);
  await app.press('Get Plus');
  await app.advanceTimers(1000);
  expect(screen.getByText('Metformin is active again')).toBeOnTheScreen();
});

test('the detail screen reports a deletion made elsewhere and closes its dialog', async () => {
  const app = await openDeleteDialog();
  await app.run(deleteMedication(METFORMIN_ID));
  expect(screen.getByText('This medication was deleted')).toBeOnTheScreen();
  expect(screen.queryByText('Delete Metformin?')).toBeNull();
});

describe('supply after a week away', () => {
  test('one banner names every low supply and opens the list', async () => {
    const app = await renderApp({ scenario: 'supply-week-away' });
    expect(screen.getByText('3 medications are running low')).toBeOnTheScreen();
    await app.press('See what’s left');
    expect(
      screen.getByRole('button', { name: /^Ramipril, .*Low supply, 5 days$/ }),
    ).toBeOnTheScreen();
  });

  test('Dismiss hides the banner for every supply that it names', async () => {
    const app = await renderApp({ scenario: 'supply-week-away' });
    await app.press('Dismiss');
    expect(screen.queryByText(/running low/)).toBeNull();
  });

  test('the ledger states the missed doses that were not subtracted', async () => {
    const app = await renderApp({ scenario: 'supply-week-away' });
    await app.press('Medications');
    await app.press(/^Ramipril, /);
    await app.press(/5 tablets left/);
    expect(screen.getByText(/^7 missed doses aren’t subtracted/)).toBeOnTheScreen();
  });
});
