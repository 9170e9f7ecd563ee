import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp } from '../../../dev/testing/renderApp';

async function openScreen(scenario) {
  const app = await renderApp({ scenario, now: '2027-06-10T09:10' });
  await app.press('Settings');
  await app.press(/Home-screen widget/);
  return app;
}

const getPreviewLabel = () => {
  const { props } = screen.getByLabelText(/^Widget preview/);
  return props['aria-label'] ?? props.accessibilityLabel;
};

test('the preview follows the clock', async () => {
  const app = await openScreen('typical');
  expect(getPreviewLabel()).toContain('09:00, Prednisolone, 10 mg, Due now');

  await app.setLocalTime('2027-06-10T11:00');

  expect(getPreviewLabel()).toContain('09:00, Prednisolone, 10 mg, Missed');
});

test('the small preview lists only the next dose', async () => {
  const app = await openScreen('typical');
  expect(getPreviewLabel()).toContain('Vitamin D');

  await app.press('Small');

  expect(getPreviewLabel()).toContain('Prednisolone');
  expect(getPreviewLabel()).not.toContain('Vitamin D');
});

test('the guide is for the user’s platform', async () => {
  await openScreen('empty-plus');

  const expectedStep = Platform.OS === 'ios' ? /Tap Edit, then Add Widget/ : /Tap Widgets/;
  expect(screen.getByText(expectedStep)).toBeOnTheScreen();
});

test('the free tier previews its doses, and the widget gets them only with Plus', async () => {
  const app = await openScreen('two-doses');
  expect(getPreviewLabel()).toContain('Metformin');
  expect(app.services.homeWidgetStorage.getSnapshot()).not.toContain('Metformin');

  await app.press('Get the widget with Plus');
  await app.press('Get Plus');

  expect(app.services.homeWidgetStorage.getSnapshot()).toContain('Metformin');
});

test('a failed update is shown and can be retried', async () => {
  const app = await openScreen('widget-private');
  app.services.homeWidgetStorage.failAlways('writeSnapshot');
  await app.addMedication({ name: 'Ramipril', rule: { times: ['09:30'] } });
  expect(screen.getByText('The widget couldn’t be updated')).toBeOnTheScreen();
  app.services.logger.takeErrors();
  app.services.homeWidgetStorage.clearFaults();

  await app.press('Try again');

  expect(getPreviewLabel()).toContain('Ramipril');
});
