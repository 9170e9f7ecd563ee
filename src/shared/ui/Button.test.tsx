import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderControl } from '../../../dev/testing/renderControl';
import { Button } from './Button';

const pressSave = () => fireEvent.press(screen.getByRole('button', { name: 'Save' }));

it('ignores presses until the returned promise settles', async () => {
  let resolveSave;
  const onPress = jest.fn().mockReturnValueOnce(new Promise(resolve => (resolveSave = resolve)));
  renderControl(<Button label="Save" onPress={onPress} />);

  pressSave();
  pressSave();
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button')).toBeBusy();

  await act(async () => resolveSave());
  pressSave();
  expect(onPress).toHaveBeenCalledTimes(2);
});

it('accepts consecutive presses of a synchronous handler', () => {
  const onPress = jest.fn();
  renderControl(<Button label="Save" onPress={onPress} />);

  pressSave();
  pressSave();

  expect(onPress.mock.calls).toEqual([[], []]);
});

it.each(['isLoading', 'isDisabled'])('ignores presses while %s', propName => {
  const onPress = jest.fn();
  renderControl(<Button label="Save" onPress={onPress} {...{ [propName]: true }} />);

  pressSave();

  expect(onPress).not.toHaveBeenCalled();
});
