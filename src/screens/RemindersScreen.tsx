import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { InnerScreen } from '../components/InnerScreen';
import { useUserData } from '../contexts/useUserData';
import { PermissionBanner } from '../features/reminders/PermissionBanner';
import { ReminderCard } from '../features/reminders/ReminderCard';
import { sortReminders } from '../features/reminders/reminders';
import { useReminderActions } from '../features/reminders/useReminderActions';
import { layout } from '../theme/spacing';

export function RemindersScreen(): ReactNode {
  const navigation = useNavigation();
  const reminders = sortReminders(useUserData((data) => data.reminders));
  const { addReminder, toggleReminder } = useReminderActions(
    () => navigation.navigate('ReminderEditor', {}),
    () => navigation.navigate('Premium'),
  );

  return (
    <InnerScreen
      title="Reminders"
      footer={<Button label="Add reminder" icon="plus" onPress={addReminder} />}
    >
      <View style={[layout.stack, styles.content]}>
        <PermissionBanner />
        {reminders.length === 0 && (
          <EmptyState
            icon="bell"
            title="No reminders yet"
            message="Pick a time, and one card will come to you. Just the card, never a nudge about streaks."
          />
        )}
        {reminders.map((reminder) => (
          <ReminderCard
            key={reminder.id}
            reminder={reminder}
            onEdit={() => navigation.navigate('ReminderEditor', { reminderId: reminder.id })}
            onToggle={() => toggleReminder(reminder)}
          />
        ))}
      </View>
    </InnerScreen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
