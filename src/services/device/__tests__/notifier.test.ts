import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createNotifier } from '../notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { WEEKLY: 'weekly' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const GRANTED = { granted: true, canAskAgain: true, status: 'granted' };
const BLOCKED = { granted: false, canAskAgain: false, status: 'denied' };
const NOT_REQUESTED = {
  granted: false,
  canAskAgain: true,
  status: Platform.select({ ios: 'undetermined', android: 'denied' }),
};

let notifier;

beforeEach(() => {
  jest.resetAllMocks();
  library.getPermissionsAsync.mockResolvedValue(GRANTED);
  notifier = createNotifier();
});

it('shows a reminder that is due while the app is open', async () => {
  const [handler] = library.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

describe('permission', () => {
  it.each([
    ['granted', GRANTED],
    ['denied', BLOCKED],
    ['undetermined', NOT_REQUESTED],
  ])('is reported as %s', async (expected, response) => {
    library.getPermissionsAsync.mockResolvedValue(response);
    expect(await notifier.getPermission()).toBe(expected);
  });

  it('is denied by a blocked channel on Android only', async () => {
    library.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });
    const expected = Platform.select({ ios: 'granted', android: 'denied' });
    expect(await notifier.getPermission()).toBe(expected);
  });

  it('is requested for alerts and sounds', async () => {
    library.getPermissionsAsync.mockResolvedValueOnce(NOT_REQUESTED);
    expect(await notifier.requestPermission()).toBe('granted');
    expect(library.requestPermissionsAsync.mock.calls).toEqual([
      [{ ios: { allowAlert: true, allowSound: true } }],
    ]);
  });

  it('is requested after the Android channel exists', async () => {
    let channelCallsAtRequest;
    library.getPermissionsAsync.mockResolvedValueOnce(NOT_REQUESTED);
    library.requestPermissionsAsync.mockImplementation(async () => {
      channelCallsAtRequest = [...library.setNotificationChannelAsync.mock.calls];
    });
    await notifier.requestPermission();
    const importance = Notifications.AndroidImportance.DEFAULT;
    expect(channelCallsAtRequest).toEqual(
      Platform.select({
        ios: [],
        android: [['reminders', { name: 'Reminders', importance, showBadge: false }]],
      }),
    );
  });

  it('is denied after a declined prompt that the system could show again', async () => {
    library.getPermissionsAsync.mockResolvedValue(NOT_REQUESTED);
    expect(await notifier.requestPermission()).toBe('denied');
  });

  it('is not requested when the system cannot prompt', async () => {
    library.getPermissionsAsync.mockResolvedValue(BLOCKED);
    expect(await notifier.requestPermission()).toBe('denied');
    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('can be changed in the system settings', async () => {
    await notifier.openSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('schedule', () => {
  it('adds one weekly notification with the card id and returns its identifier', async () => {
    library.scheduleNotificationAsync.mockResolvedValue('id-1');
    expect(await notifier.scheduleWeekly(8, 15, 3, 'Breathe.', 'calm-001')).toEqual(['id-1']);
    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: { body: 'Breathe.', data: { cardId: 'calm-001' }, sound: true },
      trigger: { type: 'weekly', channelId: 'reminders', weekday: 4, hour: 8, minute: 15 },
    });
  });

  it.each([
    [0, 1],
    [6, 7],
  ])('passes weekday %i as %i', async (weekday, expected) => {
    await notifier.scheduleWeekly(8, 0, weekday, 'Breathe.', 'calm-001');
    expect(library.scheduleNotificationAsync.mock.lastCall[0].trigger.weekday).toBe(expected);
  });

  it.each([BLOCKED, NOT_REQUESTED])('adds nothing with the permission %j', async (response) => {
    library.getPermissionsAsync.mockResolvedValue(response);
    expect(await notifier.scheduleWeekly(8, 0, 1, 'Breathe.', 'calm-001')).toEqual([]);
    expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('lists the scheduled identifiers', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'id-1' }]);
    expect(await notifier.getScheduledIds()).toEqual(['id-1']);
  });

  it('cancels each given identifier', async () => {
    await notifier.cancel(['id-1', 'id-2']);
    expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([['id-1'], ['id-2']]);
  });

  it('removes scheduled and delivered notifications in cancelAll', async () => {
    await notifier.cancelAll();
    expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
    expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('taps', () => {
  const listener = jest.fn();
  const responseListeners = new Set();
  let lastResponse;

  function tapNotification({ date = 1000, data = { cardId: 'calm-001' } } = {}) {
    const response = { notification: { date, request: { identifier: 'id-1', content: { data } } } };
    lastResponse = response;
    responseListeners.forEach((responseListener) => responseListener(response));
  }

  beforeEach(() => {
    lastResponse = null;
    responseListeners.clear();
    library.getLastNotificationResponse.mockImplementation(() => lastResponse);
    library.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
    library.addNotificationResponseReceivedListener.mockImplementation((responseListener) => {
      responseListeners.add(responseListener);
      return { remove: () => responseListeners.delete(responseListener) };
    });
  });

  it('reports the launch tap during the subscription call', () => {
    tapNotification();
    notifier.subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([['calm-001']]);
  });

  it('reports the launch tap once when it also arrives as an event', () => {
    tapNotification();
    notifier.subscribeToTaps(listener);
    tapNotification();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not report the launch tap at the next launch', () => {
    tapNotification();
    notifier.subscribeToTaps(jest.fn())();
    createNotifier().subscribeToTaps(listener);
    expect(listener).not.toHaveBeenCalled();
  });

  it('reports a tap on a later delivery of the same weekly notification', () => {
    notifier.subscribeToTaps(listener);
    tapNotification({ date: 1000 });
    tapNotification({ date: 2000 });
    expect(listener).toHaveBeenCalledTimes(2);
  });

  it.each([null, {}, { cardId: 7 }])('ignores a notification with the data %j', (data) => {
    notifier.subscribeToTaps(listener);
    tapNotification({ data });
    expect(listener).not.toHaveBeenCalled();
  });

  it('reports nothing after unsubscribing', () => {
    notifier.subscribeToTaps(listener)();
    tapNotification();
    expect(listener).not.toHaveBeenCalled();
  });
});
