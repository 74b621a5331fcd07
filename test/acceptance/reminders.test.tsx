import { fireEvent, screen } from '@testing-library/react-native';

import {
  doubleTapButton,
  pickTime,
  pressButton,
  pressControl,
  resumeApp,
} from '../support/actions';
import { createReminderAt } from '../support/builders';
import {
  getButton,
  getHeading,
  getStoredRecord,
  listScheduled,
  queryButton,
} from '../support/queries';
import { launchApp, relaunchApp, runAction, type AppOptions } from '../support/renderApp';
import { DAILY_REMINDER } from '../support/scenarios';

async function openReminders(options?: AppOptions) {
  const services = await launchApp(options);
  await pressButton('Settings', 'Reminders');
  return services;
}

describe('editing', () => {
  test('a double-tapped Save and five launches give one Monday-to-Saturday schedule', async () => {
    await openReminders();
    await pressButton('Add reminder');
    await pressControl('checkbox', 'Sunday');

    await doubleTapButton('Save');
    expect(getHeading('Reminders')).toBeOnTheScreen();
    for (let launchCount = 0; launchCount < 5; launchCount += 1) await relaunchApp();

    expect(getStoredRecord('reminders')).toHaveLength(1);
    expect(listScheduled().map((item) => item.weekday)).toEqual([1, 2, 3, 4, 5, 6]);
  });

  test('a new time keeps the weekdays and replaces both notifications', async () => {
    await openReminders({ records: { reminders: [createReminderAt(8, { weekdays: [1, 3] })] } });
    const previousIds = listScheduled().map((item) => item.id);

    await pressButton('Edit reminder at 8:00 AM');
    await pickTime('09:15');
    await pressButton('Save');

    expect(listScheduled()).toMatchObject([
      { weekday: 1, hour: 9, minute: 15 },
      { weekday: 3, hour: 9, minute: 15 },
    ]);
    expect(listScheduled().filter((item) => previousIds.includes(item.id))).toEqual([]);
  });

  test('Save is disabled without a weekday', async () => {
    await openReminders({ records: { reminders: [createReminderAt(8, { weekdays: [1] })] } });
    await pressButton(/^Edit reminder/);

    await pressControl('checkbox', 'Monday');

    expect(getButton('Save')).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent('Pick at least one day.');
  });

  test('switching off cancels the notifications and keeps the reminder', async () => {
    await openReminders(DAILY_REMINDER);

    await pressControl('switch', 'Reminder at 8:00 AM');

    expect(listScheduled()).toEqual([]);
    expect(getStoredRecord('reminders')).toMatchObject([{ enabled: false, scheduledIds: [] }]);
  });

  test('deleting removes the reminder and its notifications', async () => {
    await openReminders(DAILY_REMINDER);

    await pressButton(/^Edit reminder/, 'Delete reminder', 'Delete');

    expect(listScheduled()).toEqual([]);
    expect(getHeading('No reminders yet')).toBeOnTheScreen();
  });
});

describe('the device region', () => {
  test.each([
    { uses24HourClock: true, hour: 20, expectedText: '20:05' },
    { uses24HourClock: false, hour: 0, expectedText: '12:05 AM' },
  ])('gives the time $expectedText', async ({ uses24HourClock, hour, expectedText }) => {
    const reminders = [createReminderAt(hour, { minute: 5 })];

    await openReminders({ region: { uses24HourClock }, records: { reminders } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('makes the first chip weekday 1 in a week that starts on Monday', async () => {
    const reminders = [createReminderAt(8, { weekdays: [5] })];
    await openReminders({ region: { firstWeekday: 1 }, records: { reminders } });
    await pressButton(/^Edit reminder/);

    await runAction(() => fireEvent.press(screen.getAllByRole('checkbox')[0]));
    await pressButton('Save');

    expect(getStoredRecord('reminders')).toMatchObject([{ weekdays: [1, 5] }]);
  });
});

describe('limits', () => {
  test('a reminder that is off counts when a free user adds one', async () => {
    await openReminders({ records: { reminders: [createReminderAt(8, { enabled: false })] } });

    await pressButton('Add reminder');

    expect(getButton('Subscribe')).toBeOnTheScreen();
  });

  test('a free user who switches on a second reminder is sent to Premium', async () => {
    const reminders = [createReminderAt(8), createReminderAt(9, { enabled: false })];
    await openReminders({ records: { reminders } });

    await pressControl('switch', 'Reminder at 9:00 AM');

    expect(getButton('Subscribe')).toBeOnTheScreen();
    expect(getStoredRecord('reminders')).toMatchObject([{ enabled: true }, { enabled: false }]);
  });

  test('a premium user can add a fifth and gets a message at the sixth', async () => {
    const reminders = [9, 10, 11, 12].map((hour) => createReminderAt(hour));
    await openReminders({ premium: true, records: { reminders } });

    await pressButton('Add reminder', 'Save', 'Add reminder');

    expect(listScheduled()).toHaveLength(35);
    expect(screen.getByText(/up to 5 reminders/)).toBeOnTheScreen();
    expect(getHeading('Reminders')).toBeOnTheScreen();
  });
});

describe('permission', () => {
  test('is requested at the first save, not before', async () => {
    const { notifier } = await openReminders({ permission: 'undetermined' });
    await pressButton('Add reminder');
    expect(notifier.getState().promptCount).toBe(0);

    await pressButton('Save');

    expect(notifier.getState().promptCount).toBe(1);
    expect(listScheduled()).toHaveLength(7);
  });

  test('a declined prompt saves the reminder as inactive', async () => {
    const { notifier } = await openReminders({ permission: 'undetermined' });
    notifier.setPromptAnswer('denied');

    await pressButton('Add reminder', 'Save');

    expect(getButton(/^Edit reminder/)).toHaveTextContent(/Inactive/);
  });

  test('the banner opens the system settings', async () => {
    const { notifier } = await openReminders({ permission: 'denied' });

    await pressButton('Open settings');

    expect(notifier.getState().settingsOpenCount).toBe(1);
  });

  test('granted in the system settings, it activates the reminder at the next foreground', async () => {
    const { notifier } = await openReminders({ ...DAILY_REMINDER, permission: 'denied' });

    notifier.setPermission('granted');
    await resumeApp();

    expect(listScheduled()).toHaveLength(7);
    expect(queryButton('Open settings')).toBeNull();
  });

  test('revoked in the system settings, it marks the reminder inactive', async () => {
    const { notifier } = await openReminders(DAILY_REMINDER);

    notifier.setPermission('denied');
    await resumeApp();

    expect(getButton(/^Edit reminder/)).toHaveTextContent(/Inactive/);
    expect(getButton('Open settings')).toBeOnTheScreen();
  });
});
