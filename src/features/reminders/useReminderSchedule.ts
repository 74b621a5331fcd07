import { useEffect, useRef, useState } from 'react';

import { useCalendar } from '../../contexts/CalendarContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSessionActions } from '../../contexts/SessionContext';
import { useStore } from '../../contexts/StoreContext';
import { useToast } from '../../contexts/ToastContext';
import { useUserData } from '../../contexts/useUserData';
import type { UserData } from '../../storage/records';
import { isDisliked, listFavoriteIds } from '../cards/cardStates';
import { listEnabledThemeIds } from '../themes/themePrefs';
import { useNotificationPermission } from './PermissionContext';
import { reconcileReminders } from './reconcileReminders';
import { listEnabledReminders } from './reminders';

/** Changes exactly when a change of `data` requires a new schedule. */
function getScheduleKey(data: UserData): string {
  const reminders = listEnabledReminders(data.reminders);
  if (reminders.length === 0) return '';
  return JSON.stringify([
    reminders.map(({ scheduledIds, ...reminder }) => reminder),
    listFavoriteIds(data.cardStates),
    data.cardStates.filter(isDisliked).map((state) => state.cardId),
    listEnabledThemeIds(data),
    data.entitlement.premium,
  ]);
}

/** Keeps the system schedule equal to the stored reminders, and renews their cards each day. */
export function useReminderSchedule(): void {
  const services = useServices();
  const store = useStore();
  const showToast = useToast();
  const { runNotifierTask } = useSessionActions();
  const { permission } = useNotificationPermission();
  const { today, timeZone } = useCalendar();
  const scheduleKey = useUserData(getScheduleKey);
  const [retryCount, setRetryCount] = useState(0);
  const hasHadReminder = useRef(false);

  useEffect(() => {
    if (permission === null) return;
    if (scheduleKey !== '') hasHadReminder.current = true;
    let isCurrent = true;
    let hasFailed = false;

    runNotifierTask(async () => {
      if (isCurrent) await reconcileReminders(store, services);
    }).catch(() => {
      hasFailed = true;
      if (!isCurrent || !hasHadReminder.current) return;
      showToast('Couldn’t update your reminders. We’ll try again when you come back.');
    });
    const unsubscribe = services.lifecycle.subscribeToForeground((isForeground) => {
      if (isForeground && hasFailed) setRetryCount((count) => count + 1);
    });

    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [
    services,
    store,
    showToast,
    runNotifierTask,
    permission,
    today,
    timeZone,
    scheduleKey,
    retryCount,
  ]);
}
