import { screen } from '@testing-library/react-native';

import { createSampleData } from '../../dev/sampleData';
import type { FakeFiles } from '../fakes/files';
import { completeOnboarding, eraseAllData, pressButton, saveStep } from '../support/actions';
import { createBackupText } from '../support/backup';
import { createReminderAt, createView, PREMIUM } from '../support/builders';
import {
  getHeading,
  getHistoryRow,
  getStoredRecord,
  listScheduled,
  listStoredViews,
} from '../support/queries';
import { advanceTime, getServices, launchApp, type AppOptions } from '../support/renderApp';
import { DAILY_REMINDER, STEP_TEXT, STEP_VIEW } from '../support/scenarios';

async function openBackup(options?: AppOptions) {
  const services = await launchApp(options);
  await pressButton('Settings', 'Backup');
  return services;
}

/** Saves a backup through the screen and returns the file's text. */
async function saveBackup() {
  await pressButton('Save a backup', 'OK');
  return [...getServices().files.savedFiles.values()].at(-1)!;
}

async function pickBackup(file: Parameters<FakeFiles['setPickedFile']>[0]) {
  getServices().files.setPickedFile(file);
  await pressButton('Restore');
}

async function restoreBackup(text: string) {
  await pickBackup(text);
  await pressButton('Restore', 'OK');
}

function createSampleBackup() {
  return createBackupText(createSampleData({ views: [STEP_VIEW] }));
}

describe('saving', () => {
  test('is preceded by a warning that the file is readable', async () => {
    await openBackup();

    expect(screen.getByText(/holds your history.*anyone who opens it can read/)).toBeOnTheScreen();
  });

  test('writes one versioned JSON file', async () => {
    const { files } = await openBackup({ views: [STEP_VIEW] });

    const text = await saveBackup();

    expect(files.savedFiles.size).toBe(1);
    expect(JSON.parse(text)).toMatchObject({ version: 1, views: [STEP_VIEW] });
  });

  test('does nothing when the picker is canceled', async () => {
    const { files } = await openBackup();
    files.setDirectoryPickerCanceled(true);

    await pressButton('Save a backup');

    expect(files.savedFiles.size).toBe(0);
    expect(getHeading('Backup')).toBeOnTheScreen();
  });

  test('shows progress during long work', async () => {
    const { storage } = await openBackup({ viewCount: 300 });
    storage.setReadDelay(500);

    await pressButton('Save a backup');
    await advanceTime(500);
    expect(screen.getByRole('progressbar', { name: 'Saving your backup' })).toBeOnTheScreen();

    await advanceTime(3000);
    expect(getHeading('Backup saved')).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  test('returns a 140-character step identically, and adds nothing the second time', async () => {
    const stepText = 'Say "no"\nскажи нет 断る '.padEnd(140, 'é');
    await launchApp();
    await saveStep(stepText);
    await pressButton('Settings', 'Backup');
    const text = await saveBackup();
    await pressButton('Back');
    await eraseAllData();
    await completeOnboarding();
    await pressButton('Settings', 'Backup');

    await restoreBackup(text);
    const restoredEntries = getServices().storage.getSnapshot();
    await restoreBackup(text);

    expect(listStoredViews()).toMatchObject([{ nextStep: stepText }]);
    expect(getServices().storage.getSnapshot()).toEqual(restoredEntries);
  });

  test('shows what the file holds and changes nothing until confirmed', async () => {
    const text = await createSampleBackup();
    await openBackup();

    await pickBackup(text);
    expect(screen.getByText(/1 reflection, 1 step/)).toBeOnTheScreen();

    await pressButton('Cancel');
    expect(listStoredViews()).toEqual([]);
  });

  test('adds to the history on the phone', async () => {
    const text = await createSampleBackup();
    await openBackup({ views: [createView('local', { cardId: 'focus-001' })] });

    await restoreBackup(text);
    await pressButton('Back', 'Back', 'History');

    expect(getHistoryRow('focus-001')).toBeOnTheScreen();
    expect(screen.getByText(STEP_TEXT)).toBeOnTheScreen();
  });

  test('accepts a file saved again with a byte-order mark, CRLF and indentation', async () => {
    const indentedText = JSON.stringify(JSON.parse(await createSampleBackup()), null, 4);
    await openBackup();

    await restoreBackup(`\uFEFF${indentedText.replace(/\n/g, '\r\n')}`);

    expect(listStoredViews()).toEqual([STEP_VIEW]);
  });

  test('grants no premium that a file claims', async () => {
    const backup = { ...JSON.parse(await createSampleBackup()), entitlement: PREMIUM };
    await openBackup();

    await restoreBackup(JSON.stringify(backup));

    expect(listStoredViews()).toEqual([STEP_VIEW]);
    expect(getStoredRecord('entitlement').premium).toBe(false);
  });

  test('schedules nothing for a disabled reminder with foreign ids', async () => {
    const reminders = [createReminderAt(8, { enabled: false, scheduledIds: ['foreign'] })];
    const backup = { ...JSON.parse(await createSampleBackup()), reminders };
    await openBackup();

    await restoreBackup(JSON.stringify(backup));

    expect(getStoredRecord('reminders')).toMatchObject([{ enabled: false, scheduledIds: [] }]);
    expect(listScheduled()).toEqual([]);
  });

  test('schedules an enabled reminder on this phone', async () => {
    const text = await createBackupText(createSampleData({ viewCount: 0, ...DAILY_REMINDER }));
    await openBackup();

    await restoreBackup(text);

    expect(listScheduled()).toHaveLength(7);
  });

  test.each([
    ['truncated', (text: string) => text.slice(0, -40), /cut short/],
    ['unrelated', () => '{"name": "shopping list"}', /isn’t a Stillstep backup/],
    ['newer', (text: string) => text.replace('"version": 1', '"version": 2'), /newer version/],
    ['oversized', () => ({ byteCount: 60_000_000, readText: jest.fn() }), /larger than 50 MB/],
  ])('names the cause and changes nothing when the file is %s', async (_, createFile, cause) => {
    const file = createFile(await createSampleBackup());
    const { storage } = await openBackup({ viewCount: 5 });
    const entries = storage.getSnapshot();

    await pickBackup(file);

    expect(screen.getByText(cause)).toBeOnTheScreen();
    expect(storage.getSnapshot()).toEqual(entries);
  });
});
