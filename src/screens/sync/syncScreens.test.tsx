import { screen } from '@testing-library/react-native';

import { SCENARIO_SECRET } from '../../../dev/scenarios/syncScenarios';
import { renderApp } from '../../../dev/testing/renderApp';
import { selectMedications } from '../../features/medications/medicationsSlice';
import { updateSettings } from '../../features/settings/settingsSlice';
import { formatRecoveryCode, parseRecoveryCode } from '../../features/sync/recoveryCode';
import { disableSync } from '../../features/sync/syncThunks';

const CODE = formatRecoveryCode(SCENARIO_SECRET);

async function openIntroduction(scenario) {
  const app = await renderApp({ scenario });
  await app.press('Settings');
  await app.press(screen.getByRole('switch', { name: /^Sync/ }));
  return app;
}

async function openSyncSettings(scenario) {
  const app = await renderApp({ scenario });
  await app.press('Settings');
  await app.press(/^Sync settings/);
  return app;
}

test('turning sync on asks to keep the code until the user confirms it', async () => {
  const app = await openIntroduction('sync-off');
  await app.press('Turn on sync');
  expect(screen.getByText('Up to date')).toBeOnTheScreen();

  await app.press('Show my code');
  await app.press('Save as a file');
  const [{ text }] = app.services.files.getSharedFiles();
  const secret = await app.services.keychain.getSecret();
  expect(parseRecoveryCode(text.split('\n')[2])).toEqual({ ok: true, secret });

  await app.press('I’ve kept it safe');
  expect(screen.queryByText('Keep your recovery code')).toBeNull();
});

test('with the lock on, the code is shown only after authentication', async () => {
  const app = await openSyncSettings('sync-on');
  await app.run(updateSettings({ lockEnabled: true }));
  app.services.authenticator.setResult('cancelled');
  await app.press(/^Recovery code/);
  expect(screen.queryByText(CODE.slice(0, 4))).toBeNull();

  app.services.authenticator.setResult('success');
  await app.press(/^Recovery code/);
  expect(screen.getByText(CODE.slice(0, 4))).toBeOnTheScreen();
});

test('a build without an address asks for one and points to the backup file', async () => {
  const app = await openIntroduction('sync-no-server');
  await app.press('Turn on sync');
  expect(screen.getByText('Use a backup file instead')).toBeOnTheScreen();

  await app.type('Server address', 'http://sync.example.com');
  await app.press('Turn on sync');
  expect(screen.getByText(/must start with https/)).toBeOnTheScreen();

  await app.type('Server address', 'Sync.Example.com/');
  await app.press('Turn on sync');
  expect(screen.getByText('https://sync.example.com')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Sync this phone' })).toBeChecked();
});

test('joining names the cause of each failure and keeps the typed code', async () => {
  const app = await openIntroduction('sync-off');
  await app.press('I already have a code');
  await app.type('Recovery code', `X${CODE.slice(1)}`);
  await app.press('Connect');
  expect(screen.getByText(/has a typo/)).toBeOnTheScreen();
  expect(app.services.syncApi.getRequests()).toEqual([]);

  await app.type('Recovery code', CODE);
  await app.press('Connect');
  expect(screen.getByText(/this server has no data for it/)).toBeOnTheScreen();

  app.services.syncApi.setOffline(true);
  await app.press('Connect');
  expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Recovery code')).toHaveDisplayValue(CODE);
});

test('a successful join goes back', async () => {
  const app = await openSyncSettings('sync-on');
  await app.run(disableSync());
  await app.press(/^Use another phone’s code/);
  await app.type('Recovery code', CODE);
  await app.press('Connect');
  expect(screen.getByText('Connected. Your data is on this phone.')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Sync this phone' })).toBeChecked();
});

test('an interrupted join says so, and goes back when a retry succeeds', async () => {
  const app = await openIntroduction('sync-interrupted-download');
  await app.press('I already have a code');
  await app.type('Recovery code', CODE);
  await app.press('Connect');
  expect(screen.getByText('Not everything has arrived')).toBeOnTheScreen();

  app.services.syncApi.setInterceptor(null);
  await app.advanceTimers(3000);
  expect(screen.getByRole('switch', { name: 'Sync this phone' })).toBeChecked();
});

test('the status line shows waiting changes and the last sync while offline', async () => {
  const app = await renderApp({ scenario: 'sync-offline' });
  await app.press('Settings');
  expect(screen.getByRole('switch', { name: /^Sync/ })).toHaveTextContent(
    /Offline\s4 changes waiting\sLast synced today at 05:00/,
  );
});

test("deleting the server's copy asks first and shows a failure in the dialog", async () => {
  const app = await openSyncSettings('sync-on');
  const { syncApi } = app.services;
  await app.press('Delete the server’s copy');
  syncApi.setOffline(true);
  await app.press('Delete');
  expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen();

  syncApi.setOffline(false);
  await app.press('Delete');
  expect(syncApi.server.listRecords()).toEqual([]);
  expect(screen.getByRole('button', { name: 'Turn on sync' })).toBeOnTheScreen();
});

describe('two active medications with one name', () => {
  const getActiveAmounts = app =>
    selectMedications(app.store.getState())
      .filter(medication => medication.active)
      .map(medication => medication.schedule.rule.amount);

  test('can be reduced to one by archiving the other', async () => {
    const app = await renderApp({ scenario: 'duplicate-names' });
    await app.press('Archive one');
    await app.press(screen.getByRole('radio', { name: /850 mg/ }));
    await app.press('Archive');
    expect(getActiveAmounts(app)).toEqual([500]);
    expect(screen.queryByText(/listed more than once/)).toBeNull();
  });

  test('can both be kept, also after a restart', async () => {
    const firstLaunch = await renderApp({ scenario: 'duplicate-names' });
    await firstLaunch.press('Keep both');
    const app = await firstLaunch.restart();
    expect(getActiveAmounts(app)).toEqual([850, 500]);
    expect(screen.queryByText(/listed more than once/)).toBeNull();
  });
});

test('Today warns about doses from another phone until sync succeeds', async () => {
  const app = await renderApp({ scenario: 'sync-stale' });
  expect(screen.getByText(/logged on another phone/)).toBeOnTheScreen();

  app.services.syncApi.setOffline(false);
  await app.advanceTimers(10_000);
  expect(screen.queryByText(/logged on another phone/)).toBeNull();
});
