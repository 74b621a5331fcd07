import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getChoiceStyle, getSurfaceStyle } from '../../components/Surface';
import { SwitchTrack } from '../../components/SwitchTrack';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useCalendar } from '../../contexts/CalendarContext';
import type { Reminder } from '../../storage/records';
import { GAP, layout, RADIUS, TOUCH_TARGET } from '../../theme/spacing';
import { formatTime } from '../../utils/format';
import { listWeekdays } from '../../utils/weekdays';
import { getMinuteOfDay } from './reminders';
import { ReminderTime } from './ReminderTime';

export const MODE_NAMES: Record<Reminder['mode'], string> = {
  surprise: 'Surprise me',
  favorite: 'A favorite card',
};

function getStatusText({ enabled, scheduledIds }: Reminder): string {
  if (!enabled) return 'Off';
  return scheduledIds.length > 0 ? 'On' : 'Inactive';
}

interface ReminderCardProps {
  reminder: Reminder;
  onEdit: () => void;
  onToggle: () => void;
}

export function ReminderCard({ reminder, onEdit, onToggle }: ReminderCardProps): ReactNode {
  const { palette } = useAppearance();
  const { uses24HourClock, firstWeekday } = useCalendar();
  const timeText = formatTime(getMinuteOfDay(reminder), uses24HourClock);
  const caption = `${MODE_NAMES[reminder.mode]} · ${getStatusText(reminder)}`;
  const weekdays = listWeekdays(firstWeekday);
  const dayNames = weekdays
    .filter(({ index }) => reminder.weekdays.includes(index))
    .map(({ name }) => name);

  return (
    <View>
      <Touchable
        label={`Edit reminder at ${timeText}`}
        aria-valuetext={[caption, ...dayNames].join(', ')}
        onPress={onEdit}
        style={[getSurfaceStyle(palette), styles.card]}
      >
        <ReminderTime text={timeText} />
        <ThemedText variant="caption" tone="secondaryText">
          {caption}
        </ThemedText>
        <View style={styles.weekdays}>
          {weekdays.map(({ index, name }) => {
            const isIncluded = reminder.weekdays.includes(index);
            const isFilled = isIncluded && reminder.enabled;
            return (
              <View
                key={index}
                style={[
                  layout.centered,
                  styles.weekday,
                  isIncluded && getChoiceStyle(palette, isFilled),
                ]}
              >
                <ThemedText
                  variant="captionStrong"
                  tone={isFilled ? 'onAccent' : 'secondaryText'}
                  isCompact
                >
                  {name[0]}
                </ThemedText>
              </View>
            );
          })}
        </View>
      </Touchable>
      <Touchable
        label={`Reminder at ${timeText}`}
        role="switch"
        aria-checked={reminder.enabled}
        onPress={onToggle}
        style={[layout.centered, styles.switch]}
      >
        <SwitchTrack isOn={reminder.enabled} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: GAP.large, borderRadius: RADIUS.card },
  weekdays: { flexDirection: 'row', gap: 6, marginTop: GAP.medium },
  weekday: { flex: 1, maxWidth: 36, aspectRatio: 1, borderRadius: RADIUS.pill },
  switch: { position: 'absolute', top: 18, right: GAP.small, width: 66, height: TOUCH_TARGET },
});
