import { screen } from '@testing-library/react-native';

import { renderApp, type RenderedApp } from '../../../dev/testing/renderApp';
import { confirmDoses } from '../../features/doses/doseThunks';

const getDay = (name: string | RegExp) => screen.getByRole('radio', { name });

async function openMissedReview(now: string): Promise<RenderedApp> {
  const app = await renderApp({ scenario: 'long-absence', now });
  await app.press('Calendar');
  await app.press(/^Missed in 30 days/);
  return app;
}

describe('Calendar', () => {
  test('Today, the day mark and the adherence figures agree', async () => {
    const app = await renderApp({ scenario: 'two-doses', now: '2027-06-10T20:05' });
    const eveningIds = (await app.readEvents()).slice(1).map(({ id }) => id);
    await app.run(confirmDoses(eveningIds, 'taken'));
    expect(screen.getByLabelText('1 of 2 doses taken')).toBeOnTheScreen();

    await app.press('Calendar');
    expect(getDay('Today, 10 June, 1 taken, 1 missed')).toBeChecked();
    expect(screen.getByText(/10 June · 1 of 2 taken/)).toBeOnTheScreen();
    expect(screen.getByText('50%')).toBeOnTheScreen();

    await app.press('Medications');
    await app.press(/^Metformin.*Today, 1 of 2, Last 30 days, 50%$/);
    expect(screen.getByText('50%')).toBeOnTheScreen();
    expect(screen.getByText('1 missed')).toBeOnTheScreen();
  });

  test('the selection follows today across midnight into a new month', async () => {
    const app = await renderApp({ scenario: 'two-doses', now: '2027-06-30T23:59' });
    await app.press('Calendar');
    await app.advanceMinutes(1);
    expect(getDay('Today, 1 July, 2 planned')).toBeChecked();
  });

  test('a day that the user chose stays selected across midnight', async () => {
    const app = await renderApp({ scenario: 'two-doses', now: '2027-06-10T23:59' });
    await app.press('Calendar');
    await app.press(/^15 June/);
    await app.advanceMinutes(1);
    expect(getDay(/^15 June/)).toBeChecked();
  });

  test('the pickers open a projected month, and Today returns from it', async () => {
    const app = await renderApp({ scenario: 'two-doses' });
    await app.press('Calendar');
    await app.press('Year, 2027');
    await app.press('2031');
    await app.press('Month, June');
    await app.press('February');
    expect(screen.getByText(/1 February 2031 · 2 planned/)).toBeOnTheScreen();
    expect(screen.getByLabelText('20:00, Metformin, 500 mg, Upcoming')).toBeOnTheScreen();

    await app.press('Go to today');
    expect(getDay(/^Today, 10 June/)).toBeChecked();
  });

  test('a failed read can be retried', async () => {
    const app = await renderApp({ scenario: 'two-doses' });
    app.services.database.failAlways('read');
    await app.press('Calendar');
    expect(app.services.logger.takeErrors()).not.toHaveLength(0);

    app.services.database.clearFaults();
    await app.press('Try again');
    expect(getDay('Today, 10 June, 2 planned')).toBeChecked();
  });
});

describe('Missed review', () => {
  test('a dose that is logged as taken leaves the list', async () => {
    const app = await openMissedReview('2027-06-10T11:00');
    expect(screen.getByText(/^39 missed doses/)).toBeOnTheScreen();
    await app.press(screen.getAllByRole('button', { name: /^08:00, Metformin/ })[0]!);
    await app.press('Taken');
    await app.advanceTimers(1000);
    expect(screen.getByText(/^38 missed doses/)).toBeOnTheScreen();
  });

  test('skipping a day changes only that day, and Undo restores it', async () => {
    const app = await openMissedReview('2027-06-10T07:00');
    await app.press('Skip all, Yesterday');
    await app.press('Log as skipped');
    expect(screen.getByText(/^36 missed doses/)).toBeOnTheScreen();
    expect(await app.readEvents('2027-06-09')).toMatchObject(Array(2).fill({ status: 'skipped' }));

    await app.press('Undo');
    expect(screen.getByText(/^38 missed doses/)).toBeOnTheScreen();
  });

  test('a day is logged as taken at its scheduled times, and Undo restores it', async () => {
    const app = await openMissedReview('2027-06-10T07:00');
    await app.press('I took these, Yesterday');
    await app.press('Log as taken');
    expect(await app.readEvents('2027-06-09')).toMatchObject([
      { status: 'taken', actionAt: '2027-06-09T08:00' },
      { status: 'taken', actionAt: '2027-06-09T20:00' },
    ]);

    await app.press('Undo');
    expect(screen.getByText(/^38 missed doses/)).toBeOnTheScreen();
  });

  test('Skip all leaves a dose that became missed after the confirmation opened', async () => {
    const app = await openMissedReview('2027-06-10T09:59');
    await app.press('Skip all 38 doses');
    await app.advanceMinutes(2);
    await app.press('Log as skipped');
    expect(screen.getByText('38 doses logged as skipped')).toBeOnTheScreen();
    expect(screen.getByText(/^1 missed dose in/)).toBeOnTheScreen();
  });
});
