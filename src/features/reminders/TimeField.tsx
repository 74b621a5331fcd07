import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useCalendar } from '../../contexts/CalendarContext';
import { useServices } from '../../contexts/ServicesContext';
import type { TimePickerProps } from '../../services/types';
import { GAP, layout } from '../../theme/spacing';
import { formatTime } from '../../utils/format';
import { getMinuteOfDay } from './reminders';
import { ReminderTime } from './ReminderTime';

/** The platform's time picker: inline on iOS, behind a button on Android. */
export function TimeField({
  time,
  onChange,
}: Pick<TimePickerProps, 'time' | 'onChange'>): ReactNode {
  const { TimePicker } = useServices();
  const { palette } = useAppearance();
  const { uses24HourClock } = useCalendar();
  const timeText = formatTime(getMinuteOfDay(time), uses24HourClock);

  return (
    <TimePicker
      time={time}
      uses24HourClock={uses24HourClock}
      colorScheme={palette.scheme}
      onChange={onChange}
      renderButton={(openDialog) => (
        <Touchable
          label="Change time"
          aria-valuetext={timeText}
          onPress={openDialog}
          style={[layout.row, styles.button]}
        >
          <ReminderTime text={timeText} />
          <Icon name="edit-3" size={18} color={palette.accent} />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', gap: GAP.medium, paddingVertical: GAP.large },
});
