import { AppState } from 'react-native';

import { createLifecycle } from './createLifecycle';

test.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'background'],
  [null, 'background'],
])('reads the app state %s as %s', (status, expectedState) => {
  AppState.currentState = status;

  expect(createLifecycle().getState()).toBe(expectedState);
});

test('passes each change to the listener', () => {
  const listener = jest.fn();
  createLifecycle().subscribe(listener);
  const [, emitChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

  emitChange('unknown');
  emitChange('active');

  expect(listener.mock.calls).toEqual([['background'], ['active']]);
});

test('removes its app state listener on unsubscribing', () => {
  const remove = jest.fn();
  jest.mocked(AppState.addEventListener).mockReturnValueOnce({ remove });

  createLifecycle().subscribe(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});
