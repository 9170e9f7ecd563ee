import { fireEvent, screen } from '@testing-library/react-native';

import { getSeedMedicationId } from '../../../dev/scenarios/seedMedication';
import { renderApp, type RenderedApp } from '../../../dev/testing/renderApp';
import { archiveMedication } from '../../features/medications/medicationThunks';
import * as doseRowLayout from '../../widgets/doses/DoseRowLayout';
import * as planNotes from '../../widgets/today/PlanNotes';
import * as todayHeader from '../../widgets/today/TodayHeader';

const DOUBLE_TAP_MS = 500;

const readStatuses = async (app: RenderedApp) => (await app.readEvents()).map(e => e.status);

const listRowTimesAndNames = () =>
  screen
    .getAllByRole('button', { name: /^\d\d:\d\d, / })
    .map(row => row.props.accessibilityLabel.split(', ').slice(0, 2).join(' '));

afterEach(() => jest.restoreAllMocks());

describe('Onboarding', () => {
  it('continues to Today when the permission is denied', async () => {
    const app = await renderApp({ permission: 'undetermined' });
    app.services.notifier.setPermissionResponse('denied');
    expect(screen.getByText(/does not check prescriptions/)).toBeOnTheScreen();
    await app.press('I understand, continue');
    await app.press('Allow notifications');
    expect(await app.services.notifier.permission()).toBe('denied');
    expect(screen.getByText('No medications yet')).toBeOnTheScreen();
  });

  it('shows the disclaimer with the permission request once restored data arrives', async () => {
    const app = await renderApp({ permission: 'undetermined' });
    await app.addMedication();
    expect(screen.getByText(/does not check prescriptions/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Allow notifications' })).toBeOnTheScreen();
  });
});

describe('Today', () => {
  it('logs a due dose with one tap and reverts it from the toast', async () => {
    const app = await renderApp({ scenario: 'two-doses', now: '2027-06-10T07:30' });
    await app.press('Mark Metformin at 08:00 as taken');
    expect(screen.getByLabelText('1 of 2 doses taken')).toBeOnTheScreen();
    await app.advanceTimers(DOUBLE_TAP_MS);
    await app.press('Undo');
    expect(await readStatuses(app)).toEqual(['pending', 'pending']);
  });

  it('re-renders only the logged row and the header', async () => {
    const rowSpy = jest.spyOn(doseRowLayout, 'DoseRowLayout');
    const bannerSpy = jest.spyOn(planNotes, 'PlanNotes');
    const headerSpy = jest.spyOn(todayHeader, 'TodayHeader');
    const app = await renderApp({ scenario: 'due-together', now: '2027-06-10T08:05' });
    expect(bannerSpy).toHaveBeenCalled();
    [rowSpy, bannerSpy, headerSpy].forEach(spy => spy.mockClear());

    await app.press('Mark Ramipril at 08:00 as taken');
    await app.advanceTimers(DOUBLE_TAP_MS);

    expect(rowSpy.mock.calls.map(([props]) => props.medication.name)).toEqual(['Ramipril']);
    expect(headerSpy).toHaveBeenCalledTimes(1);
    expect(bannerSpy).not.toHaveBeenCalled();
  });

  it('ignores the second tap of a double tap on a check button', async () => {
    const app = await renderApp({ scenario: 'two-doses', now: '2027-06-10T08:00' });
    await app.press('Mark Metformin at 08:00 as taken');
    await app.press('Change Metformin at 08:00');
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
    expect(await readStatuses(app)).toEqual(['taken', 'pending']);
  });

  it('marks the doses of one time as taken and keeps every row in position', async () => {
    const app = await renderApp({ scenario: 'due-together', now: '2027-06-10T08:05' });
    const expectedRows = listRowTimesAndNames();
    await app.press(/^Mark all as taken/);
    expect(await readStatuses(app)).toEqual(['taken', 'taken', 'taken', 'pending', 'pending']);
    expect(listRowTimesAndNames()).toEqual(expectedRows);
    expect(screen.getByText('3 of 3 taken at 08:00')).toBeOnTheScreen();
  });

  it('shows an error and changes nothing when the write fails', async () => {
    const app = await renderApp({ scenario: 'two-doses', now: '2027-06-10T08:00' });
    app.services.database.failNext('commit');
    await app.press('Mark Metformin at 08:00 as taken');
    expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
    expect(app.services.logger.takeErrors()).toHaveLength(1);
    expect(await readStatuses(app)).toEqual(['pending', 'pending']);
  });

  it('starts a new ring at midnight and keeps last night’s dose', async () => {
    const app = await renderApp({ scenario: 'two-doses', now: '2027-06-10T20:00' });
    await app.press('Mark Metformin at 20:00 as taken');
    await app.setLocalTime('2027-06-11T00:00');
    expect(screen.getByLabelText('0 of 2 doses taken')).toBeOnTheScreen();
    expect(screen.getByText('Last night')).toBeOnTheScreen();
    expect(listRowTimesAndNames()).toHaveLength(3);
  });

  it('names the next day’s dose and links to earlier missed doses when nothing is due', async () => {
    await renderApp({ scenario: 'nothing-due' });
    expect(screen.getByText(/^Next dose Sat.* 12 Jun at 08:00$/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Review 1 missed dose/ })).toBeOnTheScreen();
  });

  it('offers no extra reminder without the notification permission', async () => {
    const app = await renderApp({ scenario: 'two-doses', permission: 'denied' });
    await app.press(/^08:00, Metformin/);
    expect(screen.getByRole('button', { name: 'Taken' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remind me at…' })).toBeNull();
  });

  it('names the day of a cycle’s break', async () => {
    await renderApp({ scenario: 'cycle-break' });
    expect(screen.getByText('Drospirenone: Break day 4 of 7')).toBeOnTheScreen();
  });

  it('leads from tonight’s dose to the unlogged one of last night', async () => {
    const app = await renderApp({ scenario: 'night-shift', now: '2027-06-10T23:00' });
    await app.setLocalTime('2027-06-11T00:05');
    await app.press(/^23:30, Sertraline.*Upcoming/);
    await app.press('Open last night’s dose');
    await app.advanceTimers(DOUBLE_TAP_MS);
    expect(screen.getByText(/Yesterday at 23:30/)).toBeOnTheScreen();
  });

  it('keeps the missed dose of a medication that is archived', async () => {
    const app = await renderApp({ scenario: 'two-doses', now: '2027-06-10T12:00' });
    await app.run(archiveMedication(getSeedMedicationId('Metformin')));
    expect(listRowTimesAndNames()).toEqual(['08:00 Metformin']);
  });
});

describe('two taps on different controls', () => {
  let timeStamp = 0;

  async function tapButton(app: RenderedApp, name: string, pageY: number, delayMs: number) {
    timeStamp += delayMs;
    const button = screen.getByRole('button', { name });
    await app.perform(() =>
      fireEvent.press(button, { nativeEvent: { pageX: 350, pageY }, timeStamp }),
    );
  }

  it.each([
    { kind: 'at one position log one dose', distance: 10, delayMs: 200, expected: 'pending' },
    { kind: 'a row apart log both doses', distance: 66, delayMs: 200, expected: 'taken' },
    { kind: 'with a pause log both doses', distance: 0, delayMs: DOUBLE_TAP_MS, expected: 'taken' },
  ])('$kind', async ({ distance, delayMs, expected }) => {
    const app = await renderApp({ scenario: 'due-together', now: '2027-06-10T08:05' });
    await tapButton(app, 'Mark Metformin at 08:00 as taken', 300, DOUBLE_TAP_MS);
    await tapButton(app, 'Mark Ramipril at 08:00 as taken', 300 + distance, delayMs);
    expect((await readStatuses(app)).slice(0, 2)).toEqual(['taken', expected]);
  });

  it('at one position open a sheet without logging its dose', async () => {
    const app = await renderApp({ scenario: 'two-doses' });
    await tapButton(app, 'Log Metformin at 20:00', 700, DOUBLE_TAP_MS);
    await tapButton(app, 'Taken', 700, 300);
    expect(await readStatuses(app)).toEqual(['pending', 'pending']);
  });
});

describe('a dose just after midnight', () => {
  async function renderAt(time: string) {
    const app = await renderApp({ scenario: 'empty', now: '2027-06-10T00:00' });
    await app.addMedication({ rule: { times: ['00:15'] } });
    await app.setLocalTime(`2027-06-10T${time}`);
    return app;
  }
  const readTomorrowsStatus = async app => (await app.readEvents('2027-06-11'))[0].status;

  it('is not listed more than an hour ahead', async () => {
    await renderAt('23:14');
    expect(screen.queryByText('After midnight')).toBeNull();
  });

  it('is logged with one tap before midnight, outside today’s ring', async () => {
    const app = await renderAt('23:15');
    await app.press('Mark Metformin at 00:15 as taken');
    expect(await readTomorrowsStatus(app)).toBe('taken');
    expect(screen.getByLabelText('0 of 1 dose taken')).toBeOnTheScreen();
  });

  it('is offered in place of an extra dose, and needs no confirmation', async () => {
    const app = await renderAt('23:50');
    await app.press('Log a dose');
    await app.press('Log the 00:15 dose instead');
    await app.advanceTimers(DOUBLE_TAP_MS);
    await app.press('Taken');
    expect(await readTomorrowsStatus(app)).toBe('taken');
  });
});

describe('the question about a dose before the medication was added', () => {
  async function renderWithNewMedication() {
    const app = await renderApp({ scenario: 'empty', now: '2027-06-10T12:00' });
    await app.addMedication({ rule: { times: ['07:00', '08:00', '20:00'] } });
    return app;
  }

  it('logs only that dose, at its scheduled time, on a double tap', async () => {
    const app = await renderWithNewMedication();
    await app.press(/^Yes, taken/);
    fireEvent.press(screen.getByRole('button', { name: /^Yes, taken/ }));
    await app.advanceTimers(DOUBLE_TAP_MS);
    expect((await app.readEvents()).map(e => e.actionAt)).toEqual(['2027-06-10T07:00', null, null]);
  });

  it('keeps its space during a double tap on the dose’s check button', async () => {
    const app = await renderApp({ scenario: 'just-added', now: '2027-06-10T08:30' });
    await app.press('Mark Metformin at 08:00 as taken');
    expect(screen.getByRole('button', { name: /^Yes, taken/ })).toBeDisabled();
    await app.advanceTimers(DOUBLE_TAP_MS);
    expect(screen.queryByRole('button', { name: /^Yes, taken/ })).toBeNull();
  });

  it('is not asked again after No and a restart', async () => {
    const app = await renderWithNewMedication();
    await app.press('No, not taken: Metformin at 07:00');
    await app.advanceTimers(DOUBLE_TAP_MS);
    await app.restart();
    expect(screen.getByText('Did you already take today’s 08:00 dose?')).toBeOnTheScreen();
  });
});
