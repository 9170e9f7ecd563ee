import { screen } from '@testing-library/react-native';

import { type RenderedApp, renderApp } from '../../../dev/testing/renderApp';
import { navigationRequested } from '../../shared/navigation/navigationRequestSlice';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function openSettings(options) {
  const app = await renderApp(options);
  await app.press('Settings');
  return app;
}

async function openSettingsRow(name: RegExp, options) {
  const app = await openSettings(options);
  await app.press(name);
  return app;
}

const openPaywall = () => openSettingsRow(/^Doseday Plus/, { scenario: 'empty' });
const openExport = (scenario = 'two-doses') =>
  openSettingsRow(/Export dose log/, { scenario, plus: true });

const getLockSwitch = () => screen.getByRole('switch', { name: /App lock/ });

async function leaveAndReturn(app: RenderedApp, minuteCount: number) {
  await app.perform(() => app.services.lifecycle.setState('background'));
  await app.advanceMinutes(minuteCount);
  await app.perform(() => app.services.lifecycle.setState('active'));
}

async function relock(app: RenderedApp) {
  app.services.authenticator.setResult('cancelled');
  await leaveAndReturn(app, 2);
}

async function unlock(app: RenderedApp) {
  app.services.authenticator.setResult('success');
  await app.press('Unlock');
}

describe('Paywall', () => {
  test('buys the chosen product and shows that Plus is active', async () => {
    const app = await openPaywall();

    await app.press('Monthly, $1.99 a month');
    await app.press('Get Plus');

    expect(app.services.billing.getPurchaseRequests()).toEqual(['com.doseday.app.plus.monthly']);
    expect(screen.getByText('Plus is active. Thank you.')).toBeOnTheScreen();
  });

  test.each([
    ['refuse', /declined this purchase/],
    ['offline', /can’t be reached/],
    ['pending', /waiting for approval/],
  ])('explains the outcome %s inline', async (outcome, expectedText) => {
    const app = await openPaywall();
    app.services.billing.setOutcome(outcome);

    await app.press('Get Plus');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a cancelled purchase shows no error and can be repeated', async () => {
    const app = await openPaywall();
    app.services.billing.setOutcome('cancel');

    await app.press('Get Plus');
    await app.press('Get Plus');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(app.services.billing.getPurchaseRequests()).toHaveLength(2);
  });

  test('a slow purchase is requested once', async () => {
    const app = await openPaywall();
    app.services.billing.pause();

    await app.press('Get Plus');
    await app.press('Get Plus');
    await app.perform(() => app.services.billing.resume());

    expect(app.services.billing.getPurchaseRequests()).toHaveLength(1);
  });

  test('loads the prices on retry', async () => {
    const app = await openSettings({ scenario: 'empty' });
    app.services.billing.setOutcome('offline');
    await app.press(/^Doseday Plus/);
    app.services.billing.setOutcome('grant');

    await app.press('Try again');

    expect(screen.getByText('$14.99 a year. Renews until you cancel.')).toBeOnTheScreen();
  });

  test('offers no purchase where the store is unavailable', async () => {
    const app = await openSettings({ scenario: 'empty' });
    app.services.billing.setOutcome('unavailable');

    await app.press(/^Doseday Plus/);

    expect(screen.getByText(/can’t be bought on this phone/)).toBeOnTheScreen();
    expect(screen.queryByText('Get Plus')).toBeNull();
  });

  test.each([
    ['a purchase', (app: RenderedApp) => app.press('Get Plus')],
    ['an approval', (app: RenderedApp) => app.perform(app.services.billing.approvePurchase)],
    [
      'a restore',
      (app: RenderedApp) => {
        app.services.billing.setRestorable(true);
        return app.press('Restore purchase');
      },
    ],
  ])('continues to the tried feature after %s', async (_title, grantPlus) => {
    const app = await openSettingsRow(/Export dose log/, { scenario: 'two-doses' });

    await grantPlus(app);

    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeOnTheScreen();
  });

  test('at the free limit, Add opens the editor after the purchase', async () => {
    const app = await renderApp({ scenario: 'free-limit' });
    await app.press('Add medication');
    expect(screen.getByText('The free plan covers 2 active medications')).toBeOnTheScreen();

    await app.press('Get Plus');

    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });

  test('closing it drops the tried feature', async () => {
    const app = await openSettingsRow(/Export dose log/, { scenario: 'two-doses' });
    await app.press('Close');

    await app.press(/^Doseday Plus/);
    await app.press('Get Plus');
    await app.press('Done');

    expect(screen.queryByText('Export CSV')).toBeNull();
  });
});

test('Settings reports that there is nothing to restore', async () => {
  await openSettingsRow(/Restore purchase/, { scenario: 'empty' });

  expect(screen.getByText(/No active Plus purchase/)).toBeOnTheScreen();
});

describe('CSV export', () => {
  test('shows the row count and shares the file', async () => {
    const app = await openExport();
    expect(screen.getByText('2 doses')).toBeOnTheScreen();

    await app.press('Export CSV');

    expect(app.services.files.getSharedFiles()).toMatchObject([
      { name: 'doseday-log-2027-05-12-to-2027-06-10.csv' },
    ]);
  });

  test('an empty range has a message and cannot be exported', async () => {
    const app = await openExport();

    await app.press('Last month');

    expect(screen.getByText('No doses on these dates')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
  });

  test('a reversed range has a message and cannot be exported', async () => {
    const app = await openExport();

    await app.press(/^From, /);
    await app.pickDateTime('2027-06-11');

    expect(screen.getByText(/is after the “To” date/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
  });

  test('a dismissed share sheet is not an error', async () => {
    const app = await openExport();
    app.services.files.setShareResult('cancelled');

    await app.press('Export CSV');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: 'Export CSV' })).not.toBeBusy();
  });

  test.each(['append', 'share'])('shows a failed %s', async operation => {
    const app = await openExport();
    app.services.files.failNext(operation);

    await app.press('Export CSV');

    expect(screen.getByText(/The export didn’t finish/)).toBeOnTheScreen();
    expect(app.services.logger.takeErrors()).toHaveLength(1);
  });

  test.each(['Cancel', 'Back'])('%s stops an export in progress', async buttonName => {
    const app = await openExport();
    app.services.files.pause();
    await app.press('Export CSV');

    await app.press(buttonName);
    await app.perform(() => app.services.files.resume());

    expect(app.services.files.getSharedFiles()).toEqual([]);
  });

  test('an export that finishes while the app is locked is shared after unlocking', async () => {
    const app = await openExport('locked');
    app.services.files.pause();
    await app.press('Export CSV');
    await relock(app);

    await app.perform(() => app.services.files.resume());
    expect(app.services.files.getSharedFiles()).toEqual([]);

    await unlock(app);
    expect(app.services.files.getSharedFiles()).toHaveLength(1);
  });
});

describe('app lock', () => {
  async function launchLocked(whileStopped?: (app: RenderedApp) => void) {
    const app = await renderApp({ scenario: 'locked' });
    return app.restart(() => {
      app.services.authenticator.setResult('cancelled');
      whileStopped?.(app);
    });
  }

  test('a locked cold start renders no data', async () => {
    await launchLocked();

    expect(screen.getByText('Doseday is locked')).toBeOnTheScreen();
    expect(screen.queryByText(/Metformin|Settings/, INCLUDE_HIDDEN)).toBeNull();
  });

  test('a background launch prompts once the app is active', async () => {
    const app = await launchLocked(({ services }) => services.lifecycle.setState('background'));
    const { authenticator, lifecycle } = app.services;
    expect(authenticator.getPromptCount()).toBe(1);

    await app.perform(() => lifecycle.setState('active'));

    expect(authenticator.getPromptCount()).toBe(2);
  });

  test('content is hidden as soon as the app is in the background', async () => {
    const app = await openSettings({ scenario: 'locked' });

    await app.perform(() => app.services.lifecycle.setState('background'));

    expect(screen.queryByText('Your data')).toBeNull();
    expect(screen.getByText('Your data', INCLUDE_HIDDEN)).not.toBeVisible();
  });

  test('a short absence needs no prompt', async () => {
    const app = await openSettings({ scenario: 'locked' });

    await leaveAndReturn(app, 0.5);

    expect(screen.getByText('Your data')).toBeVisible();
    expect(app.services.authenticator.getPromptCount()).toBe(1);
  });

  test('a relock closes a picker until the app is unlocked', async () => {
    const app = await openExport('locked');
    await app.press(/^From, /);

    await relock(app);
    expect(app.services.DateTimePicker.getOpenProps()).toBeFalsy();

    await unlock(app);
    expect(app.services.DateTimePicker.getOpenProps()).toMatchObject({ title: 'From' });
  });

  test('an unsaved draft is hidden by a relock and survives it', async () => {
    const app = await renderApp({ scenario: 'locked' });
    await app.press('Add medication');
    await app.type('Name', 'Sertra');

    await relock(app);
    expect(screen.queryByDisplayValue('Sertra')).toBeNull();

    await unlock(app);
    expect(screen.getByDisplayValue('Sertra')).toBeOnTheScreen();
  });

  test('a notification’s destination opens after unlocking', async () => {
    const app = await openSettings({ scenario: 'locked' });
    const [{ id: eventId }] = await app.readEvents();
    await relock(app);

    await app.perform(() =>
      app.store.dispatch(navigationRequested({ screen: 'DoseSheet', eventId })),
    );
    expect(screen.queryByText('Skip', INCLUDE_HIDDEN)).toBeNull();

    await unlock(app);
    expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
  });

  test('without Plus, it turns on after the purchase', async () => {
    const app = await openSettingsRow(/App lock/, { scenario: 'empty' });

    await app.press('Get Plus');

    expect(getLockSwitch()).toBeChecked();
  });

  test('a phone without a passcode gets an explanation', async () => {
    const app = await openSettings({ scenario: 'empty', plus: true });
    app.services.authenticator.setDeviceSecure(false);

    await app.press(getLockSwitch());

    expect(screen.getByText('Set a phone passcode first')).toBeOnTheScreen();
  });

  test('it stays on after a lapse and can be turned off', async () => {
    const app = await openSettings({ scenario: 'locked' });
    await app.perform(app.services.billing.lapse);
    expect(getLockSwitch()).toBeChecked();

    await app.press(getLockSwitch());

    expect(getLockSwitch()).not.toBeChecked();
  });
});

test('the lapse banner names the paused medications until Plus is renewed', async () => {
  const app = await renderApp({ scenario: 'lapsed' });
  expect(screen.getByText('Reminders are paused for Metformin and Vitamin D')).toBeOnTheScreen();

  await app.press('Renew Plus');
  await app.press('Get Plus');

  expect(screen.queryByText(/Reminders are paused/)).toBeNull();
});
