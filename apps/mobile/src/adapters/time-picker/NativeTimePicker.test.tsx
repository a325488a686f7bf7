import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { lightTheme } from '@/theme/theme';

import { NativeTimePicker } from './NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@/components/Icon', () => ({ Icon: () => null }));

const isIos = Platform.OS === 'ios';
const props = { title: 'Start', initialTime: '22:30', onConfirm: jest.fn(), onCancel: jest.fn() };

function getNativeProps() {
  return (isIos ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall[0];
}

beforeEach(() => {
  render(<NativeTimePicker {...props} />, {
    wrapper: ({ children }) => <ThemeProvider theme={lightTheme}>{children}</ThemeProvider>,
  });
});

it('opens at the initial time', () => {
  const { mode, value } = getNativeProps();
  expect([mode, value.getHours(), value.getMinutes()]).toEqual(['time', 22, 30]);
});

it('confirms the selected time as HH:mm', () => {
  act(() => getNativeProps().onValueChange({}, new Date(2020, 0, 15, 7, 5)));
  if (isIos) fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(props.onConfirm.mock.calls).toEqual([['07:05']]);
});

it('confirms nothing when it is dismissed', () => {
  if (isIos) fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  else getNativeProps().onDismiss();
  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});

it('does not reopen the Android dialog when its parent renders', () => {
  screen.rerender(<NativeTimePicker {...props} onConfirm={jest.fn()} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isIos ? 0 : 1);
});
