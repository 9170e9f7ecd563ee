import { fireEvent, screen } from '@testing-library/react-native';

import { renderControl } from '../../../dev/testing/renderControl';
import { SwitchRow } from './SwitchRow';

it('is one switch that reports the opposite value', () => {
  const onValueChange = jest.fn();
  renderControl(<SwitchRow title="Sync" value onValueChange={onValueChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Sync', checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});
