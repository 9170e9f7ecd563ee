import { screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

test('shows the app again after a restart', async () => {
  const app = await renderApp({ scenario: 'two-doses' });
  await app.restart();
  expect(screen.getByRole('tab', { name: /Today/ })).toBeSelected();
});

test('presses a control by its accessible name', async () => {
  const app = await renderApp({ scenario: 'two-doses' });
  await app.press(/^Settings/);
  expect(screen.getByRole('tab', { name: /Settings/ })).toBeSelected();
});
