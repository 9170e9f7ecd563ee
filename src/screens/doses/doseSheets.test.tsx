import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, type RenderedApp } from '../../../dev/testing/renderApp';
import { readExtraDoses } from '../../features/doses/extraDoseRepository';
import { navigationRequested } from '../../shared/navigation/navigationRequestSlice';

const TODAY = '2027-06-10';

const renderTwoDoses = (time: string) =>
  renderApp({ scenario: 'two-doses', now: `${TODAY}T${time}` });

const requestSheet = (app: RenderedApp, eventId = '') =>
  app.perform(() => app.store.dispatch(navigationRequested({ screen: 'DoseSheet', eventId })));

const readFirstEvent = async (app: RenderedApp, date = TODAY) => (await app.readEvents(date))[0];

const readExtras = (app: RenderedApp) =>
  readExtraDoses(app.services.database, { from: TODAY, to: TODAY });

describe('the dose sheet', () => {
  it('reads 23:40 at 00:15 as yesterday, and shows the date', async () => {
    const app = await renderTwoDoses('20:00');
    await app.setLocalTime('2027-06-11T00:15');
    await app.press(/^20:00, Metformin, 500 mg, Missed/);
    await app.press('Other time');
    await app.pickDateTime('23:40');
    expect(screen.getByRole('button', { name: 'Date taken, Yesterday' })).toBeOnTheScreen();
    await app.press('Taken');
    expect((await app.readEvents(TODAY))[1]?.actionAt).toBe('2027-06-10T23:40');
  });

  it('refuses a date and time in the future', async () => {
    const app = await renderTwoDoses('09:00');
    await app.press(/^08:00, Metformin/);
    await app.press('Other time');
    await app.pickDateTime('09:30');
    await app.press(/^Date taken/);
    await app.pickDateTime(TODAY);
    expect(screen.getByText(/still ahead/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Taken' })).toBeDisabled();
  });

  it('acts once when Taken and Skip are pressed together', async () => {
    const app = await renderTwoDoses('09:00');
    await app.press(/^08:00, Metformin/);
    await app.perform(() => {
      fireEvent.press(screen.getByRole('button', { name: 'Taken' }));
      fireEvent.press(screen.getByRole('button', { name: 'Skip' }));
    });
    expect(await readFirstEvent(app)).toMatchObject({ status: 'taken' });
  });

  it('corrects the time of a taken dose', async () => {
    const app = await renderTwoDoses('09:00');
    await app.press('Mark Metformin at 08:00 as taken');
    await app.press(/^08:00, Metformin/);
    await app.press('Time taken, 09:00');
    await app.pickDateTime('08:10');
    await app.press('Save time');
    expect((await readFirstEvent(app))?.actionAt).toBe('2027-06-10T08:10');
  });

  it('puts an undone dose back with its time', async () => {
    const app = await renderTwoDoses('08:05');
    await app.press('Mark Metformin at 08:00 as taken');
    await app.advanceMinutes(20);
    await app.press(/^08:00, Metformin/);
    await app.press('Undo');
    expect(await readFirstEvent(app)).toMatchObject({ status: 'missed' });
    await app.press('Put back');
    expect((await readFirstEvent(app))?.actionAt).toBe('2027-06-10T08:05');
  });

  it('stays open with the chosen time when the write fails', async () => {
    const app = await renderTwoDoses('09:00');
    await app.press(/^08:00, Metformin/);
    await app.press('At 08:00');
    app.services.database.failNext('commit');
    await app.press('Taken');
    expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
    expect(app.services.logger.takeErrors()).toHaveLength(1);
    await app.press('Taken');
    expect((await readFirstEvent(app))?.actionAt).toBe('2027-06-10T08:00');
  });

  it('sets and cancels a reminder', async () => {
    const app = await renderTwoDoses('08:05');
    const listFireTimes = () => app.services.notifier.listTriggers().map(({ fireAt }) => fireAt);
    const expected = Date.parse('2027-06-10T09:15+02:00');
    await app.press(/^08:00, Metformin/);
    await app.press('Remind me at…');
    await app.pickDateTime('09:15');
    expect(listFireTimes()).toContain(expected);
    await app.press('Cancel reminder');
    expect(listFireTimes()).not.toContain(expected);
  });

  it('asks before it logs a later day’s dose as taken', async () => {
    const app = await renderTwoDoses('09:00');
    await requestSheet(app, (await readFirstEvent(app, '2027-06-11'))?.id);
    await app.press('Taken early…');
    expect(await readFirstEvent(app, '2027-06-11')).toMatchObject({ status: 'pending' });
    await app.press('Log as taken');
    expect((await readFirstEvent(app, '2027-06-11'))?.actionAt).toBe('2027-06-10T09:00');
  });

  it('discards the chosen time when another dose replaces the open one', async () => {
    const app = await renderTwoDoses('20:30');
    await app.press(/^08:00, Metformin/);
    await app.press('At 08:00');
    await requestSheet(app, (await app.readEvents())[1]?.id);
    await app.press('Taken');
    expect((await app.readEvents()).map(e => e.actionAt)).toEqual([null, '2027-06-10T20:30']);
  });

  it('explains an event that no longer exists', async () => {
    const app = await renderTwoDoses('09:00');
    await requestSheet(app, 'unknown');
    expect(screen.getByText('This dose is no longer planned')).toBeOnTheScreen();
  });
});

describe('the extra-dose sheet', () => {
  const renderAsNeeded = () => renderApp({ scenario: 'as-needed', now: `${TODAY}T12:00` });

  it('logs the chosen medication and amount without changing the ring', async () => {
    const app = await renderAsNeeded();
    await app.press('Log a dose');
    await app.press('Ramipril, 5 mg');
    await app.advanceTimers(500);
    await app.type(/^Amount taken/, '2,5');
    await app.press('Log dose');
    expect((await readExtras(app))[1]).toMatchObject({ amount: 2.5, takenAt: `${TODAY}T12:00` });
    expect(screen.getByLabelText('1 of 1 dose taken')).toBeOnTheScreen();
  });

  it('keeps an ambiguous amount and names the cause', async () => {
    const app = await renderAsNeeded();
    await app.press(/^Log a dose of Ibuprofen, Last taken today at 09:00/);
    await app.type(/^Amount taken/, '1,000');
    await app.press('Log dose');
    expect(screen.getByText(/Do you mean 1000 or 1\?/)).toBeOnTheScreen();
    expect(await readExtras(app)).toHaveLength(1);
  });

  it('edits an entry', async () => {
    const app = await renderAsNeeded();
    await app.press(/^09:00, Ibuprofen/);
    await app.type(/^Amount taken/, '200');
    await app.press('Save');
    expect(await readExtras(app)).toMatchObject([{ amount: 200, takenAt: `${TODAY}T09:00` }]);
  });

  it('removes an entry and restores it with Undo', async () => {
    const app = await renderAsNeeded();
    await app.press(/^09:00, Ibuprofen/);
    await app.press('Remove');
    expect(await readExtras(app)).toEqual([]);
    await app.press('Undo');
    expect(await readExtras(app)).toMatchObject([{ amount: 400 }]);
  });

  it('offers the scheduled dose that is still unlogged', async () => {
    const app = await renderTwoDoses('08:05');
    await app.press('Log a dose');
    await app.press('Log the 08:00 dose instead');
    await app.press('Taken');
    expect(await readFirstEvent(app)).toMatchObject({ status: 'taken' });
  });
});
