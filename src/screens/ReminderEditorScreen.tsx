import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '../components/Button';
import { InnerScreen } from '../components/InnerScreen';
import { useCloseScreen } from '../components/useCloseScreen';
import { useDialog } from '../contexts/DialogContext';
import { useServices } from '../contexts/ServicesContext';
import { useStore } from '../contexts/StoreContext';
import { useNotificationPermission } from '../features/reminders/PermissionContext';
import { ReminderForm } from '../features/reminders/ReminderForm';
import {
  createReminder,
  DEFAULT_REMINDER_TIME,
  deleteReminder,
  findReminder,
  saveReminder,
} from '../features/reminders/reminders';

export function ReminderEditorScreen({
  route,
}: StaticScreenProps<{ reminderId?: string }>): ReactNode {
  const { reminderId } = route.params;
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const store = useStore();
  const showDialog = useDialog();
  const { random } = useServices();
  const { requestPermission } = useNotificationPermission();
  const [reminder, setReminder] = useState(
    () =>
      findReminder(store.getData(), reminderId) ??
      createReminder(random.createId(), DEFAULT_REMINDER_TIME),
  );

  function saveAndClose(): void {
    if (!navigation.isFocused()) return;
    // A lapse or a rescheduling can change these two fields while the form is open.
    const { enabled, scheduledIds } = findReminder(store.getData(), reminder.id) ?? reminder;
    store.update((data) => saveReminder(data, { ...reminder, enabled, scheduledIds }));
    if (!findReminder(store.getData(), reminder.id)) return navigation.navigate('Premium');
    if (enabled) requestPermission();
    closeScreen();
  }

  function confirmDeletion(): void {
    showDialog({
      title: 'Delete this reminder?',
      message: 'To pause it instead, use its switch in the list.',
      confirmation: {
        label: 'Delete',
        isDestructive: true,
        onConfirm() {
          store.update((data) => deleteReminder(data, reminder.id));
          closeScreen();
        },
      },
    });
  }

  return (
    <InnerScreen
      title={reminderId ? 'Edit reminder' : 'New reminder'}
      footer={
        <Button label="Save" disabled={reminder.weekdays.length === 0} onPress={saveAndClose} />
      }
    >
      <ReminderForm reminder={reminder} onChange={setReminder} />
      {reminderId && (
        <Button
          label="Delete reminder"
          variant="destructiveLink"
          icon="trash-2"
          onPress={confirmDeletion}
        />
      )}
    </InnerScreen>
  );
}
