import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { TimePickerProps } from '../types';

export function TimePicker({
  time,
  uses24HourClock,
  colorScheme,
  onChange,
  renderButton,
}: TimePickerProps): React.JSX.Element {
  // The picker edits a Date. In UTC every time of day exists, whatever the device's time zone.
  const pickerProps = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(Date.UTC(2001, 0, 1, time.hour, time.minute)),
    onValueChange: (_event: DateTimePickerChangeEvent, date: Date) =>
      onChange({ hour: date.getUTCHours(), minute: date.getUTCMinutes() }),
  } as const;

  if (Platform.OS === 'android') {
    return renderButton(() =>
      DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourClock }),
    );
  }

  // The iOS picker reads the 12 or 24 hour format from the device.
  return <DateTimePicker {...pickerProps} display="spinner" themeVariant={colorScheme} />;
}
