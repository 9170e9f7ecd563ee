import { fireEvent, screen } from '@testing-library/react-native';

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
