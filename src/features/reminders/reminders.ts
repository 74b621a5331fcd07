import type { TimeOfDay } from '../../services/types';
import type { Reminder, UserData } from '../../storage/records';
import { upsertItem } from '../../utils/collections';
import { WEEKDAY_INDEXES } from '../../utils/weekdays';

export const REMINDER_LIMITS = { free: 1, premium: 5 } as const;
export const DEFAULT_REMINDER_TIME: TimeOfDay = { hour: 8, minute: 0 };

export function getReminderLimit(data: UserData): number {
  return data.entitlement.premium ? REMINDER_LIMITS.premium : REMINDER_LIMITS.free;
}

export function getMinuteOfDay({ hour, minute }: TimeOfDay): number {
  return hour * 60 + minute;
}

export function createReminder(id: string, { hour, minute }: TimeOfDay): Reminder {
  const weekdays = WEEKDAY_INDEXES;
  return { id, hour, minute, weekdays, mode: 'surprise', enabled: true, scheduledIds: [] };
}

/** Earliest time of day first; ties keep their list order. */
export function sortReminders(reminders: readonly Reminder[]): Reminder[] {
  return [...reminders].sort((first, second) => getMinuteOfDay(first) - getMinuteOfDay(second));
}

export function listEnabledReminders(reminders: readonly Reminder[]): Reminder[] {
  return sortReminders(reminders.filter((reminder) => reminder.enabled));
}

export function canAddReminder(data: UserData): boolean {
  return data.reminders.length < getReminderLimit(data);
}

export function canEnableReminder(data: UserData): boolean {
  return listEnabledReminders(data.reminders).length < getReminderLimit(data);
}

/** Adds or replaces `reminder`. Returns `data` unchanged when that would exceed a limit. */
export function saveReminder(data: UserData, reminder: Reminder): UserData {
  const hasSameId = (other: Reminder): boolean => other.id === reminder.id;
  if (!data.reminders.some(hasSameId) && !canAddReminder(data)) return data;
  const reminders = upsertItem(data.reminders, reminder, hasSameId);
  if (listEnabledReminders(reminders).length > getReminderLimit(data)) return data;
  return { ...data, reminders };
}

export function deleteReminder(data: UserData, reminderId: string): UserData {
  return { ...data, reminders: data.reminders.filter((reminder) => reminder.id !== reminderId) };
}

/** Disables the enabled reminders beyond the limit, keeping the earliest. */
export function enforceReminderLimit(data: UserData): UserData {
  const excess = listEnabledReminders(data.reminders).slice(getReminderLimit(data));
  if (excess.length === 0) return data;
  const reminders = data.reminders.map((reminder) =>
    excess.includes(reminder) ? { ...reminder, enabled: false } : reminder,
  );
  return { ...data, reminders };
}

export function findReminder(data: UserData, reminderId: string | undefined): Reminder | undefined {
  return data.reminders.find((reminder) => reminder.id === reminderId);
}
