import { fireEvent, screen } from '@testing-library/react-native';

import backupVersion1 from '../../dev/fixtures/backup-v1.json';
import { renderApp } from '../../dev/testing/renderApp';

const BACKUP_FILE = { name: 'doseday-backup.json', text: JSON.stringify(backupVersion1) };

describe('supply', () => {
  it('is set up from the medication, and keeps the typed count after a failed save', async () => {
    const app = await renderApp({ scenario: 'two-doses' });
    await app.press('Medications');
    await app.press(/^Metformin, /);
    await app.press(/^Track your supply/);
    await app.type('You have now', '56');
    app.services.database.failNext('write');
    await app.press('Start tracking');
    expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
    expect(app.services.logger.takeErrors()).toHaveLength(1);

    await app.press('Start tracking');
    expect(screen.getByText('56 tablets left')).toBeOnTheScreen();
    expect(screen.getByText(/^Runs out in 28 days/)).toBeOnTheScreen();
  });

  it('saves a new reminder setting without a new count', async () => {
    const app = await renderApp({ scenario: 'supply' });
    await app.press('Medications');
    await app.press(/^Metformin, /);
    await app.press(/36 tablets left/);
    await app.press(/^Refill reminder/);
    await app.press(/^Increase/);
    await app.press('Save');
    expect(screen.getByText('8 days before it runs out')).toBeOnTheScreen();
    expect(screen.getByText('+56 tablets')).toBeOnTheScreen();
  });

  it('records one refill from the banner on a double tap', async () => {
    const app = await renderApp({ scenario: 'supply-low' });
    await app.press('Record a refill');
    await app.type('Amount added', '56');
    const button = screen.getByRole('button', { name: 'Add to supply' });
    await app.perform(() => [button, button].forEach(element => fireEvent.press(element)));
    await app.advanceTimers(500);
    expect(screen.queryByText('Metformin is running low')).toBeNull();
    expect(
      await app.services.database.query("SELECT quantity FROM supply_counts WHERE kind = 'refill'"),
    ).toEqual([{ quantity: 56 }]);
  });
});

describe('backup', () => {
  it.each([
    ['shared', 'Last backup: today at 07:00'],
    ['cancelled', 'No backup yet'],
  ] as const)('after the share result "%s" reads "%s"', async (shareResult, text) => {
    const app = await renderApp({ scenario: 'two-doses' });
    app.services.files.setShareResult(shareResult);
    await app.press('Settings');
    await app.press(/^Backup and restore/);
    await app.press('Save a backup');
    await app.advanceTimers(100);
    expect(app.services.files.getTemporaryFileNames()).toEqual(['doseday-backup-2027-06-10.json']);
    expect(screen.getByRole('heading', { name: text })).toBeOnTheScreen();
  });

  it('is restored from Onboarding after a rejected file and a review', async () => {
    const app = await renderApp();
    await app.press('Restore a backup');
    app.services.files.setPickedFile({ ...BACKUP_FILE, text: BACKUP_FILE.text.slice(0, 900) });
    await app.press('Choose a file');
    expect(screen.getByText('This backup is incomplete')).toBeOnTheScreen();

    app.services.files.setPickedFile(BACKUP_FILE);
    await app.press('Choose another file');
    await app.advanceTimers(100);
    expect(screen.getByText('4 medications')).toBeOnTheScreen();
    expect(await app.readEvents()).toEqual([]);

    await app.press('Restore');
    await app.advanceTimers(100);
    await app.press('Done');
    expect(screen.getByText('4 medications are back on this phone.')).toBeOnTheScreen();
  });
});
