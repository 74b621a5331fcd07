import { useCalendar } from '../../contexts/CalendarContext';
import { useUserData } from '../../contexts/useUserData';
import { formatTime } from '../../utils/format';
import { getMinuteOfDay, listEnabledReminders } from './reminders';

/** "Off", "Inactive", the time of the only enabled reminder, or "3 on". */
export function useReminderSummary(): string {
  const { uses24HourClock } = useCalendar();
  const reminders = listEnabledReminders(useUserData((data) => data.reminders));
  const [earliest] = reminders;
  if (!earliest) return 'Off';
  if (earliest.scheduledIds.length === 0) return 'Inactive';
  if (reminders.length > 1) return `${reminders.length} on`;
  return formatTime(getMinuteOfDay(earliest), uses24HourClock);
}
