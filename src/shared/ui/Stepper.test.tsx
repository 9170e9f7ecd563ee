import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderControl } from '../../../dev/testing/renderControl';
import { Stepper } from './Stepper';

function renderStepper(initialValue) {
  const onChange = jest.fn();
  function ControlledStepper() {
    const [value, setValue] = useState(initialValue);
    onChange.mockImplementation(setValue);
    return <Stepper label="Days" value={value} onChange={onChange} min={2} max={30} />;
  }
  renderControl(<ControlledStepper />);
  return onChange;
}

function typeDays(text) {
  fireEvent(screen.getByLabelText('Days'), 'focus');
  fireEvent.changeText(screen.getByLabelText('Days'), text);
  fireEvent(screen.getByLabelText('Days'), 'blur');
}

it('steps from the typed value', () => {
  const onChange = renderStepper(2);
  typeDays('14');

  fireEvent.press(screen.getByRole('button', { name: 'Increase Days' }));

  expect(onChange).toHaveBeenLastCalledWith(15);
  expect(screen.getByLabelText('Days')).toHaveDisplayValue('15');
});

it.each([
  [2, 'Decrease Days'],
  [30, 'Increase Days'],
])('at %d disables "%s"', (value, name) => {
  renderStepper(value);
  expect(screen.getByRole('button', { name })).toBeDisabled();
});

it('keeps invalid text, names the range and reports null', () => {
  const onChange = renderStepper(2);

  typeDays('45');

  expect(onChange).toHaveBeenLastCalledWith(null);
  expect(screen.getByLabelText('Days')).toHaveDisplayValue('45');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 2 to 30.');
});
