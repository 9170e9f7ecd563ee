import { screen } from '@testing-library/react-native';

import { renderControl } from '../../../dev/testing/renderControl';
import { Text } from '../ui/Text';
import { colorsByScheme } from './colors';

it('follows a change of the system color scheme', () => {
  const { setDisplaySettings } = renderControl(<Text>Today</Text>);
  expect(screen.getByText('Today')).toHaveStyle({ color: colorsByScheme.light.textPrimary });

  setDisplaySettings({ colorScheme: 'dark' });

  expect(screen.getByText('Today')).toHaveStyle({ color: colorsByScheme.dark.textPrimary });
});
