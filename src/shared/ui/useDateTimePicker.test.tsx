import { act } from '@testing-library/react-native';

import { renderControl } from '../../../dev/testing/renderControl';
import { useDateTimePicker } from './useDateTimePicker';

function openTimePicker() {
  let hookResult;
  function PickerHost() {
    hookResult = useDateTimePicker();
    return hookResult.picker;
  }
  const { services, setContentVisible } = renderControl(<PickerHost />);
  let selection;
  act(() => {
    selection = hookResult.pickTime({ title: 'Reminder time', value: '08:00' });
  });
  return { picker: services.DateTimePicker, selection, setContentVisible };
}

it('resolves to the confirmed value and closes', async () => {
  const { picker, selection } = openTimePicker();
  expect(picker.getOpenProps()).toMatchObject({ mode: 'time', value: '08:00' });

  act(() => picker.confirm('09:30'));

  await expect(selection).resolves.toBe('09:30');
  expect(picker.getOpenProps()).toBeNull();
});

it('resolves to null on cancel', async () => {
  const { picker, selection } = openTimePicker();

  act(() => picker.cancel());

  await expect(selection).resolves.toBeNull();
});

it('unmounts the picker while content is hidden', () => {
  const { picker, setContentVisible } = openTimePicker();

  setContentVisible(false);

  expect(picker.getOpenProps()).toBeNull();
});
