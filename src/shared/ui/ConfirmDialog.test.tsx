import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderControl } from '../../../dev/testing/renderControl';
import { ConfirmDialog } from './ConfirmDialog';

function renderDialog() {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  const control = renderControl(
    <ConfirmDialog isVisible title="Delete Metformin?" confirmLabel="Delete" {...handlers} />,
  );
  return { ...handlers, ...control };
}

it.each(['Cancel', 'Close'])('cancels without confirming on %s', name => {
  const { onCancel, onConfirm } = renderDialog();

  fireEvent.press(screen.getByRole('button', { name }));

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

it('is not rendered while content is hidden', () => {
  const { setContentVisible } = renderDialog();

  setContentVisible(false);
  expect(screen.queryByText('Delete Metformin?', { includeHiddenElements: true })).toBeNull();

  setContentVisible(true);
  expect(screen.getByText('Delete Metformin?')).toBeOnTheScreen();
});

it('cancels when another route opens above its own', () => {
  const Stack = createNativeStackNavigator();
  const navigation = createNavigationContainerRef();
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  renderControl(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Detail">
          {() => <ConfirmDialog isVisible title="Delete?" confirmLabel="Delete" {...handlers} />}
        </Stack.Screen>
        <Stack.Screen name="DoseSheet">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );

  act(() => navigation.navigate('DoseSheet'));

  expect(handlers.onCancel).toHaveBeenCalledTimes(1);
});
