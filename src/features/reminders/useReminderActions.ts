import { useStore } from '../../contexts/StoreContext';
import { useToast } from '../../contexts/ToastContext';
import type { Reminder } from '../../storage/records';
import { useNotificationPermission } from './PermissionContext';
import { canAddReminder, canEnableReminder, REMINDER_LIMITS, saveReminder } from './reminders';

interface ReminderActions {
  addReminder: () => void;
  toggleReminder: (reminder: Reminder) => void;
}

/** At the limit, a free user is sent to Premium and a premium user sees a message. */
export function useReminderActions(
  onOpenEditor: () => void,
  onOpenPremium: () => void,
): ReminderActions {
  const store = useStore();
  const showToast = useToast();
  const { requestPermission } = useNotificationPermission();

  function reportLimit(): void {
    if (!store.getData().entitlement.premium) return onOpenPremium();
    showToast(`You can have up to ${REMINDER_LIMITS.premium} reminders. Delete one to make room.`);
  }

  return {
    addReminder() {
      if (canAddReminder(store.getData())) onOpenEditor();
      else reportLimit();
    },
    toggleReminder(reminder) {
      const enabled = !reminder.enabled;
      if (enabled && !canEnableReminder(store.getData())) return reportLimit();
      store.update((data) => saveReminder(data, { ...reminder, enabled }));
      if (enabled) requestPermission();
    },
  };
}
