import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';

async function openSettingsRow(name: RegExp, options = {}) {
  const app = await renderApp({ scenario: 'two-doses', ...options });
  await app.press('Settings');
  await app.press(name);
  return app;
}

async function leaveAndReturn(app, whileAway: () => void) {
  await app.perform(() => app.services.lifecycle.setState('background'));
  whileAway();
  await app.perform(() => app.services.lifecycle.setState('active'));
}

const listOpenedPages = app =>
  app.services.notifier.getCalls('openSystemSettings').map(({ args }) => args[0]);

describe('banners on Today', () => {
  test('a denied permission offers the settings, and clears on return', async () => {
    const app = await renderApp({ scenario: 'two-doses', permission: 'denied' });

    await app.press('Open settings');
    await leaveAndReturn(app, () => app.services.notifier.setPermission('granted'));

    expect(listOpenedPages(app)).toEqual(['notifications']);
    expect(screen.queryByText('Reminders are off')).toBeNull();
  });

  test('a permission that was never requested is requested', async () => {
    const app = await renderApp({ scenario: 'two-doses', permission: 'undetermined' });

    await app.press('Allow notifications');

    expect(screen.queryByText('Reminders are off')).toBeNull();
  });

  test('a blocked channel offers its settings page', async () => {
    const app = await renderApp({ scenario: 'two-doses', platform: 'android' });
    await leaveAndReturn(app, () =>
      app.services.notifier.setRestrictions({ channel: 'restricted' }),
    );

    await app.press('Open settings');

    expect(screen.getByText('Some reminders are off')).toBeOnTheScreen();
    expect(listOpenedPages(app)).toEqual(['channel']);
  });

  test('inexact alarms offer their settings page, and clear on return', async () => {
    const app = await renderApp({ scenario: 'two-doses', platform: 'android' });
    const { notifier } = app.services;
    await leaveAndReturn(app, () => notifier.setRestrictions({ exactAlarms: 'restricted' }));

    await app.press('Allow alarms');
    await leaveAndReturn(app, () => notifier.setRestrictions({ exactAlarms: 'allowed' }));

    expect(listOpenedPages(app)).toEqual(['exactAlarms']);
    expect(screen.queryByText('Reminders may be late')).toBeNull();
  });
});

describe('Reminder check', () => {
  test('shows the coverage', async () => {
    await openSettingsRow(/^Reminder check, All set/);

    expect(screen.getByText(/^Set through Sun,? 11 Jul at 08:00$/)).toBeOnTheScreen();
  });

  test('says when the test reminder will arrive', async () => {
    const app = await openSettingsRow(/^Reminder check/);

    await app.press('Send a test reminder');

    expect(screen.getByText(/^The test arrives in 10 seconds/)).toBeOnTheScreen();
  });

  test.each(['schedule', 'getPendingTriggers'])(
    'reports a test that failed in %s',
    async method => {
      const app = await openSettingsRow(/^Reminder check/);
      app.services.notifier.failNext(method);

      await app.press('Send a test reminder');

      expect(screen.getByText(/^The test reminder wasn’t set/)).toBeOnTheScreen();
      expect(app.services.logger.takeErrors()).toHaveLength(1);
    },
  );

  test('offers the battery settings when battery saving applies', async () => {
    const app = await openSettingsRow(/^Reminder check/, { platform: 'android' });
    await leaveAndReturn(app, () =>
      app.services.notifier.setRestrictions({ battery: 'restricted' }),
    );

    await app.press('Open battery settings');

    expect(screen.getByText('One thing needs attention')).toBeOnTheScreen();
    expect(listOpenedPages(app)).toEqual(['battery']);
  });
});

describe('Default sound', () => {
  test('choosing a free sound plays and stores it', async () => {
    const app = await openSettingsRow(/^Default sound/);

    await app.press('Phone default');

    expect(app.services.soundPlayer.getPlayedSounds()).toEqual(['system']);
    expect(screen.getByRole('radio', { name: 'Phone default' })).toBeChecked();
  });

  test('a paid sound can be heard, and is chosen after the purchase', async () => {
    const app = await openSettingsRow(/^Default sound/);

    await app.press('Play Harp');
    expect(screen.getByRole('radio', { name: 'Chime' })).toBeChecked();
    await app.press('Harp, needs Plus');
    await app.press('Get Plus');

    expect(app.services.soundPlayer.getPlayedSounds()).toEqual(['harp']);
    expect(screen.getByRole('radio', { name: 'Harp' })).toBeChecked();
  });
});

test('an action that opens the app shows its result, with Undo', async () => {
  const app = await renderApp({ scenario: 'two-doses', platform: 'ios' });
  const { notifier } = app.services;
  await app.setLocalTime('2027-06-10T08:01');

  await app.perform(() => notifier.pressAction(notifier.listDisplayed()[0].id, 'taken'));
  expect(screen.getByText('Metformin logged as taken')).toBeOnTheScreen();
  await app.press('Undo');

  expect(screen.getByLabelText('0 of 2 doses taken')).toBeOnTheScreen();
});

test('Reminder check needs attention while a lapse pauses reminders', async () => {
  const app = await renderApp({ scenario: 'lapsed' });
  await app.press('Settings');
  await app.press(/^Reminder check, Needs attention/i);
  expect(screen.getByText(/^Reminders are paused for/)).toBeOnTheScreen();
});
