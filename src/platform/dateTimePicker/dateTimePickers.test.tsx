import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { createFakeLocale } from '../../../dev/fakes/createFakeLocale';
import { ServicesContext } from '../../shared/services/ServicesContext';
import { createTheme } from '../../shared/theme/theme';
import { ThemeContext } from '../../shared/theme/useTheme';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));
jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: key => key }) }));

const services = { locale: createFakeLocale('en-GB') };
const theme = createTheme({ colorScheme: 'light', fontScale: 1, isReducedMotion: true });
const selectedDate = new Date('2000-01-01T21:30:00Z');
const props = {
  mode: 'time',
  value: '08:00',
  title: 'Time',
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

const wrapper = ({ children }) => (
  <ServicesContext value={services}>
    <ThemeContext value={theme}>{children}</ThemeContext>
  </ServicesContext>
);

beforeEach(() => jest.clearAllMocks());

test('the iOS picker confirms the selected value', () => {
  render(<IosDateTimePicker {...props} />, { wrapper });

  fireEvent(screen.UNSAFE_getByType('NativePicker'), 'valueChange', {}, selectedDate);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(props.onConfirm.mock.calls).toEqual([['21:30']]);
});

test('the Android dialog stays open across renders and calls the latest handler', () => {
  const onConfirm = jest.fn();
  render(<AndroidDateTimePicker {...props} />, { wrapper });
  screen.rerender(<AndroidDateTimePicker {...props} onConfirm={onConfirm} />);

  jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onValueChange({}, selectedDate);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(onConfirm).toHaveBeenCalledWith('21:30');
});

test('unmounting dismisses the Android dialog without cancelling', () => {
  render(<AndroidDateTimePicker {...props} />, { wrapper }).unmount();

  jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onDismiss();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  expect(props.onCancel).not.toHaveBeenCalled();
});
