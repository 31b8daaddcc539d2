import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{}], getLocales: () => [] }));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

beforeEach(() => openDialog.mockClear());

it.each([
  ['date', '2027-03-14'],
  ['time', '02:30'],
] as const)('returns the %s %s unchanged if the user only confirms', (mode, value) => {
  const handleConfirm = jest.fn();
  render(<AndroidDateTimePicker mode={mode} value={value} onConfirm={handleConfirm} onCancel={jest.fn()} />);
  const [dialog] = openDialog.mock.lastCall!;

  dialog.onValueChange!({ nativeEvent: { timestamp: dialog.value.getTime(), utcOffset: 0 } }, dialog.value);

  expect(handleConfirm).toHaveBeenCalledWith(value);
});

it('does not reopen the dialog when its callbacks change', () => {
  render(<AndroidDateTimePicker mode="time" value="10:00" onConfirm={jest.fn()} onCancel={jest.fn()} />);

  screen.rerender(
    <AndroidDateTimePicker mode="time" value="10:00" onConfirm={jest.fn()} onCancel={jest.fn()} />,
  );

  expect(openDialog).toHaveBeenCalledTimes(1);
});
