import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { NotificationPermission, Notifier } from '../notifier';

const CHANNEL_ID = 'reminders';

/** Android keeps the user's settings for a channel that already exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
    showBadge: false,
  });
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

/** Ignores `status`, which Android 13 reports as `denied` before the first request. */
async function getPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return (await isChannelBlocked()) ? 'denied' : 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<NotificationPermission> {
  await createChannel();
  const permission = await getPermission();
  if (permission !== 'undetermined') return permission;
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return (await getPermission()) === 'granted' ? 'granted' : 'denied';
}

export function createNotifier(): Notifier {
  // Without a handler, a reminder that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  const reportedTapKeys = new Set<string>();

  return {
    getPermission,
    requestPermission,

    async scheduleWeekly(hour, minute, weekday, body, cardId) {
      if ((await getPermission()) !== 'granted') return [];
      await createChannel();
      const id = await Notifications.scheduleNotificationAsync({
        content: { body, data: { cardId }, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
          channelId: CHANNEL_ID,
          // expo-notifications numbers Sunday 1.
          weekday: weekday + 1,
          hour,
          minute,
        },
      });
      return [id];
    },

    async getScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    async cancel(ids) {
      await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
    },

    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    subscribeToTaps(listener) {
      function reportTap({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        // The launch tap can arrive both as the last response and as an event. A weekly
        // notification keeps its identifier, so the key includes the delivery date.
        const tapKey = `${notification.request.identifier}@${notification.date}`;
        if (reportedTapKeys.has(tapKey)) return;
        reportedTapKeys.add(tapKey);
        const cardId = notification.request.content.data?.cardId;
        if (typeof cardId === 'string') listener(cardId);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      return () => subscription.remove();
    },

    openSettings: () => Linking.openSettings(),
  };
}
