import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform } from 'react-native';

import { TimePicker } from '../TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const onChange = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  render(
    <TimePicker
      time={{ hour: 20, minute: 5 }}
      uses24HourClock
      colorScheme="dark"
      onChange={onChange}
      renderButton={(openDialog) => <Button title="Change time" onPress={openDialog} />}
    />,
  );
});

/** Returns the props that the library received. */
function showPicker() {
  if (Platform.OS === 'ios') return jest.mocked(DateTimePicker).mock.lastCall[0];
  fireEvent.press(screen.getByRole('button'));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

it('renders the inline picker on iOS and the button on Android', () => {
  expect({
    pickerCount: jest.mocked(DateTimePicker).mock.calls.length,
    buttonCount: screen.queryAllByRole('button').length,
  }).toEqual(
    Platform.select({
      ios: { pickerCount: 1, buttonCount: 0 },
      android: { pickerCount: 0, buttonCount: 1 },
    }),
  );
});

it('opens no dialog before a press', () => {
  expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
});

it('passes the time in UTC', () => {
  expect(showPicker()).toEqual({
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date('2001-01-01T20:05:00Z'),
    onValueChange: expect.any(Function),
    ...Platform.select({
      ios: { display: 'spinner', themeVariant: 'dark' },
      android: { is24Hour: true },
    }),
  });
});

it('reports the picked time in UTC', () => {
  showPicker().onValueChange({}, new Date('2001-01-01T00:45:00Z'));
  expect(onChange.mock.calls).toEqual([[{ hour: 0, minute: 45 }]]);
});
