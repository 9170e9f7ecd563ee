import { fireEvent, screen } from '@testing-library/react-native';
import Archive from 'lucide-react-native/icons/archive';

import { renderControl } from '../../../dev/testing/renderControl';
import { SwipeableRow } from './SwipeableRow';

it('offers each swipe action as an accessibility action', () => {
  const actions = ['Archive', 'Delete'].map(label => ({
    label,
    icon: Archive,
    onPress: jest.fn(),
  }));
  renderControl(
    <SwipeableRow accessibilityLabel="Metformin" onPress={jest.fn()} actions={actions} />,
  );
  const row = screen.getByRole('button');

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Delete' } });

  expect(row.props.accessibilityActions.map(({ label }) => label)).toEqual(['Archive', 'Delete']);
  expect(actions.map(({ onPress }) => onPress.mock.calls.length)).toEqual([0, 1]);
});
