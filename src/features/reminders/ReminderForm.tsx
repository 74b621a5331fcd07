import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CircleOptions } from '../../components/CircleOptions';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Surface } from '../../components/Surface';
import { ThemedText } from '../../components/ThemedText';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useCalendar } from '../../contexts/CalendarContext';
import type { Reminder } from '../../storage/records';
import { layout } from '../../theme/spacing';
import { toggleItem } from '../../utils/collections';
import { listWeekdays } from '../../utils/weekdays';
import { MODE_NAMES } from './ReminderCard';
import { TimeField } from './TimeField';

const MODE_SEGMENTS = (['surprise', 'favorite'] as const).map((value) => ({
  value,
  label: MODE_NAMES[value],
}));

const MODE_DESCRIPTIONS: Record<Reminder['mode'], string> = {
  surprise: 'A card from your themes, different each day.',
  favorite: 'One of your favorites, or a surprise until you have one.',
};

interface ReminderFormProps {
  reminder: Reminder;
  onChange: (reminder: Reminder) => void;
}

export function ReminderForm({ reminder, onChange }: ReminderFormProps): ReactNode {
  const { firstWeekday } = useCalendar();
  const weekdayError = reminder.weekdays.length === 0 ? 'Pick at least one day.' : null;
  useAnnouncement(weekdayError);
  const weekdayOptions = listWeekdays(firstWeekday).map(({ index, name }) => ({
    label: name,
    text: name.slice(0, 1),
    isSelected: reminder.weekdays.includes(index),
    onPress: () => onChange({ ...reminder, weekdays: toggleItem(reminder.weekdays, index).sort() }),
  }));

  return (
    <>
      <Section title="Time">
        <Surface style={[layout.centered, styles.time]}>
          <TimeField time={reminder} onChange={(time) => onChange({ ...reminder, ...time })} />
        </Surface>
      </Section>
      <Section title="Days">
        <CircleOptions role="checkbox" options={weekdayOptions} />
        {weekdayError && (
          <ThemedText role="alert" variant="caption" tone="destructive">
            {weekdayError}
          </ThemedText>
        )}
      </Section>
      <Section title="Card">
        <SegmentedControl
          segments={MODE_SEGMENTS}
          value={reminder.mode}
          onChange={(mode) => onChange({ ...reminder, mode })}
        />
        <ThemedText variant="caption" tone="secondaryText">
          {`${MODE_DESCRIPTIONS[reminder.mode]} Its text can show on your lock screen.`}
        </ThemedText>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ time: { padding: 0, overflow: 'hidden' } });
