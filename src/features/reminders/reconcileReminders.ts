import type { Services } from '../../services/types';
import type { UserData } from '../../storage/records';
import type { UserDataStore } from '../../storage/userDataStore';
import { selectReminderCards } from './reminderCards';
import { listEnabledReminders } from './reminders';

function setScheduledIds(data: UserData, idsByReminder: ReadonlyMap<string, string[]>): UserData {
  const reminders = data.reminders.map((reminder) => ({
    ...reminder,
    scheduledIds: idsByReminder.get(reminder.id) ?? [],
  }));
  const isUnchanged = JSON.stringify(reminders) === JSON.stringify(data.reminders);
  return isUnchanged ? data : { ...data, reminders };
}

/**
 * Rebuilds the system schedule from the stored reminders, with newly selected cards. It cancels
 * what the system reports, not the stored ids, so an interrupted run leaves no duplicate.
 * Callers must not run two at once.
 */
export async function reconcileReminders(
  store: UserDataStore,
  { notifier, random }: Pick<Services, 'notifier' | 'random'>,
): Promise<void> {
  await notifier.cancel(await notifier.getScheduledIds());

  const data = store.getData();
  const idsByReminder = new Map<string, string[]>();
  try {
    for (const reminder of listEnabledReminders(data.reminders)) {
      const { hour, minute } = reminder;
      const ids: string[] = [];
      for (const { weekday, card } of selectReminderCards(data, reminder, random.getNumber)) {
        ids.push(...(await notifier.scheduleWeekly(hour, minute, weekday, card.text, card.id)));
      }
      idsByReminder.set(reminder.id, ids);
    }
  } finally {
    store.update((current) => setScheduledIds(current, idsByReminder));
  }
}
