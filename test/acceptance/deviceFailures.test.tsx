import { screen } from '@testing-library/react-native';

import { createSampleData, createSampleEntries } from '../../dev/sampleData';
import { getRecordKey } from '../../src/storage/keys';
import { eraseAllData, pressButton, pressControl, resumeApp } from '../support/actions';
import { createBackupText } from '../support/backup';
import {
  countAnnouncements,
  getButton,
  getHeading,
  getProgressHeader,
  listScheduled,
  listStoredViews,
  queryButton,
} from '../support/queries';
import { createAppServices, launchApp, renderApp, type AppOptions } from '../support/renderApp';
import { DAILY_REMINDER, STEP_VIEW } from '../support/scenarios';

describe('a failing notifier', () => {
  test('gives a message and keeps a saved reminder', async () => {
    const { notifier } = await launchApp();
    await pressButton('Settings', 'Reminders', 'Add reminder');
    notifier.setFailure(true);

    await pressButton('Save');

    expect(screen.getByText(/^Couldn’t .*reminder/)).toBeOnTheScreen();
    expect(getButton(/^Edit reminder/)).toHaveTextContent(/Inactive/);
  });

  test('is asked again at the next foreground', async () => {
    const services = createAppServices(DAILY_REMINDER);
    services.notifier.setFailure(true);
    await renderApp(services);

    services.notifier.setFailure(false);
    await resumeApp();

    expect(listScheduled()).toHaveLength(7);
  });

  test('shows no toast to a user who has no reminder', async () => {
    const services = createAppServices();
    services.notifier.setFailure(true);

    await renderApp(services);

    expect(screen.queryByText(/Couldn’t/)).toBeNull();
  });

  test('says when it cannot cancel a deleted reminder', async () => {
    const { notifier } = await launchApp(DAILY_REMINDER);
    await pressButton('Settings', 'Reminders', /^Edit reminder/);
    notifier.setFailure(true);

    await pressButton('Delete reminder', 'Delete');

    expect(screen.getByText(/Couldn’t update your reminders/)).toBeOnTheScreen();
  });

  test('says when the system settings cannot be opened', async () => {
    const { notifier } = await launchApp({ permission: 'denied' });
    await pressButton('Settings', 'Reminders');
    notifier.setFailure(true);

    await pressButton('Open settings');

    expect(screen.getByText(/Couldn’t open settings/)).toBeOnTheScreen();
  });

  test('does not stop an erase, which reports what is left', async () => {
    const { notifier, storage } = await launchApp(DAILY_REMINDER);
    await pressButton('Settings');
    notifier.setFailure(true);

    await eraseAllData();

    expect(getHeading('Not everything was erased')).toBeOnTheScreen();
    expect(storage.getSnapshot()).toEqual({});
  });
});

describe('a failing share sheet', () => {
  test.each([
    ['Image', 'shareImage', 'Share image'],
    ['Text', 'shareText', 'Share text'],
  ] as const)('gives a message in %s mode', async (modeName, method, buttonName) => {
    const { sharing } = await launchApp();
    sharing.setFailure(method, true);
    await pressButton('Share');
    await pressControl('radio', modeName);

    await pressButton(buttonName);

    expect(screen.getByText(/Couldn’t open the share sheet/)).toBeOnTheScreen();
    expect(getButton(buttonName)).not.toBeBusy();
  });

  test('a temporary file that cannot be deleted does not prevent sharing', async () => {
    const { sharing } = await launchApp();
    sharing.setFailure('deleteTemporaryFiles', true);

    await pressButton('Share', 'Share image');

    expect(sharing.sharedImageUris).toHaveLength(1);
  });
});

describe('failing files', () => {
  test.each(['createFile', 'append'] as const)(
    'a failure of %s gives a message and leaves no partial backup',
    async (operation) => {
      const { files } = await launchApp({ views: [STEP_VIEW] });
      files.setFailure(operation, true);

      await pressButton('Settings', 'Backup', 'Save a backup');

      expect(getHeading('Couldn’t save the backup')).toBeOnTheScreen();
      expect(files.savedFiles.size).toBe(0);
    },
  );

  test('a failure of the file picker gives a message', async () => {
    const { files } = await launchApp();
    files.setFailure('pickFile', true);

    await pressButton('Settings', 'Backup', 'Restore');

    expect(screen.getByText(/couldn’t be opened/)).toBeOnTheScreen();
  });
});

describe('failing storage', () => {
  test('stops a restore with a message and loses nothing', async () => {
    const text = await createBackupText(createSampleData({ viewCount: 5 }));
    const { files, storage } = await launchApp({ views: [STEP_VIEW] });
    files.setPickedFile(text);
    storage.setWriteFailure(true);

    await pressButton('Settings', 'Backup', 'Restore', 'Restore');

    expect(getHeading('Restore didn’t finish')).toBeOnTheScreen();
    expect(listStoredViews()).toEqual([STEP_VIEW]);
  });

  test('does not let an erase pass for complete', async () => {
    const { storage } = await launchApp({ views: [STEP_VIEW] });
    await pressButton('Settings');
    storage.setWriteFailure(true);

    await eraseAllData();
    expect(getHeading('Not everything was erased')).toBeOnTheScreen();

    await pressButton('OK');
    expect(getButton('Settings')).toBeOnTheScreen();
  });
});

test('a store page that cannot be opened gives a message', async () => {
  const { billing } = await launchApp({ premium: true });
  jest.spyOn(billing, 'openSubscriptionSettings').mockRejectedValue(new Error('No store.'));

  await pressButton('Settings', 'Premium', 'Manage subscription');

  expect(screen.getByText(/Can't reach the store/)).toBeOnTheScreen();
});

describe('an error during a render', () => {
  async function crashReminderEditor(options?: AppOptions) {
    const services = createAppServices(options);
    services.TimePicker = () => {
      throw new Error('TimePicker failure.');
    };
    await renderApp(services);
    if (queryButton('OK')) await pressButton('OK');
    await pressButton('Settings', 'Reminders');
    // React logs each error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    await pressButton('Add reminder');
    consoleError.mockRestore();
  }

  test('shows the error screen', async () => {
    await crashReminderEditor();

    expect(getHeading('Something went wrong')).toBeOnTheScreen();
  });

  test('"Try again" returns to the Feed with all data', async () => {
    await crashReminderEditor({ views: [STEP_VIEW] });

    await pressButton('Try again');

    expect(getProgressHeader()).toHaveAccessibleName('Streak 1 day, 10 XP');
  });

  test('"Try again" does not repeat a notice that was already read', async () => {
    const entries = { ...createSampleEntries({ viewCount: 0 }), [getRecordKey('progress')]: '{' };
    await crashReminderEditor({ entries });

    await pressButton('Try again');

    expect(countAnnouncements('Some data was damaged')).toBe(1);
  });
});
