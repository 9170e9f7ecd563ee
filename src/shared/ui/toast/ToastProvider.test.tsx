import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderControl } from '../../../../dev/testing/renderControl';
import { useToast } from './useToast';

const MESSAGE = 'Metformin taken';

function renderToasts() {
  let api;
  function ToastConsumer() {
    api = useToast();
    return null;
  }
  const control = renderControl(<ToastConsumer />);
  return {
    ...control,
    showToast: options => act(() => api.showToast({ message: MESSAGE, ...options })),
  };
}

const advanceSeconds = seconds => act(() => jest.advanceTimersByTime(seconds * 1000));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it('announces the message and its action', () => {
  renderToasts().showToast({ actionLabel: 'Undo' });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(`${MESSAGE}, Undo`);
});

it('runs the action and hides the toast', () => {
  const onAction = jest.fn();
  renderToasts().showToast({ actionLabel: 'Undo', onAction });

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onAction).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(MESSAGE)).toBeNull();
});

it('gives a replacing toast its own full timeout', () => {
  const { showToast } = renderToasts();
  showToast({ message: 'Saved' });
  advanceSeconds(2);
  showToast({ actionLabel: 'Undo' });

  advanceSeconds(10);
  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();

  advanceSeconds(5);
  expect(screen.queryByText(MESSAGE)).toBeNull();
});

it('neither shows nor announces a toast while content is hidden', () => {
  const { showToast, setContentVisible } = renderToasts();
  setContentVisible(false);

  showToast();

  expect(screen.queryByText(MESSAGE, { includeHiddenElements: true })).toBeNull();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
