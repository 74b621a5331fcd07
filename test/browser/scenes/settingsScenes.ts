import type { Page } from '@playwright/test';

import type { RecordOverrides, SampleOptions } from '../../../dev/sampleData';
import { getRecordKey } from '../../../src/storage/keys';
import { createManualRecords, createReminderAt, NOW } from '../../support/builders';
import { pressControls } from '../preview';
import { typeText, type Scene } from './scene';

function createSample(records: RecordOverrides = {}, premium = false): SampleOptions {
  return {
    viewCount: 150,
    premium,
    records: { ...records, settings: { reflectSeconds: 30, ...records.settings } },
  };
}

const sample = createSample();
const weekdayReminder = createReminderAt(8, { weekdays: [1, 2, 3, 4, 5] });
const reminders = [
  weekdayReminder,
  createReminderAt(21, { minute: 30, mode: 'favorite', enabled: false }),
];
const granted = { notifier: { permission: 'granted' } } as const;

async function pickFile(
  page: Page,
  file: string | { name: string; mimeType: string; buffer: Buffer },
) {
  const chooser = page.waitForEvent('filechooser');
  await pressControls(page, 'Restore');
  await (await chooser).setFiles(file);
}

async function pickSavedBackup(page: Page) {
  const download = page.waitForEvent('download');
  await pressControls(page, 'Save a backup', 'OK');
  await pickFile(page, await (await download).path());
}

function pickTruncatedBackup(page: Page) {
  const buffer = Buffer.from(`{"format": "stillstep-backup", "createdAt": "${NOW.isoTime}`);
  return pickFile(page, { name: 'backup.json', mimeType: 'application/json', buffer });
}

function stallFileReads(page: Page) {
  return page.evaluate(() => {
    File.prototype.text = () => new Promise(() => {});
  });
}

const PURCHASE_SCENES = Object.entries({
  purchased: 'Premium is yours',
  pending: 'waiting for approval',
  canceled: 'Purchase canceled',
  refused: 'declined the request',
}).map(([purchaseOutcome, expectedText]) => [
  `premium-${purchaseOutcome}`,
  {
    sample,
    devState: { store: { purchaseOutcome } },
    steps: ['Settings', 'Premium', 'Subscribe'],
    expectedText,
  },
]);

export const SETTINGS_SCENES: Record<string, Scene> = {
  settings: {
    sample: createSample({ reminders: [weekdayReminder] }),
    devState: granted,
    steps: ['Settings'],
    expectedText: 'Make it yours',
  },
  'settings-erase': {
    sample,
    steps: ['Settings', 'Erase all data', typeText('Type ERASE to confirm', 'ERASE')],
    expectedText: 'Erase all data?',
  },
  'themes-automatic': { sample, steps: ['Settings', 'Themes'], expectedText: 'longer bars' },
  'themes-last-theme': {
    sample: createSample({ themePrefs: createManualRecords('focus').themePrefs }),
    steps: ['Settings', 'Themes', 'Manual', 'Focus'],
    expectedText: 'At least one theme must stay on.',
  },
  'themes-reset': {
    sample,
    steps: ['Settings', 'Themes', 'Reset learning'],
    expectedText: 'Reset learning?',
  },
  appearance: { sample, steps: ['Settings', 'Appearance'], expectedText: 'Color scheme' },
  'appearance-changed': {
    sample,
    steps: ['Settings', 'Appearance', 'Sans', 'Large text', 'Teal'],
    expectedText: 'Color scheme',
  },
  'reminders-empty': { sample, steps: ['Settings', 'Reminders'], expectedText: 'No reminders yet' },
  reminders: {
    sample: createSample({ reminders }, true),
    devState: granted,
    steps: ['Settings', 'Reminders'],
    expectedText: 'Surprise me · On',
  },
  'reminders-denied': {
    sample: createSample({ reminders }, true),
    devState: { notifier: { permission: 'denied' } },
    steps: ['Settings', 'Reminders'],
    expectedText: 'Notifications are off',
  },
  'reminder-editor': {
    sample: createSample({ reminders: [weekdayReminder] }),
    devState: granted,
    steps: ['Settings', 'Reminders', /^Edit reminder/],
    expectedText: 'Delete reminder',
  },
  premium: { sample, steps: ['Settings', 'Premium'], expectedText: 'Subscribe' },
  'premium-loading': {
    sample,
    devState: { stalledService: 'store' },
    steps: ['Settings', 'Premium'],
    expectedText: 'Asking the store',
  },
  'premium-offline': {
    sample,
    devState: { store: { isOffline: true } },
    steps: ['Settings', 'Premium'],
    expectedText: "Can't reach the store",
  },
  ...Object.fromEntries(PURCHASE_SCENES),
  'premium-nothing-to-restore': {
    sample,
    steps: ['Settings', 'Premium', 'Restore purchases'],
    expectedText: 'Nothing to restore',
  },
  'premium-lapsed': {
    sample: createSample({ reminders: [weekdayReminder, createReminderAt(21)] }, true),
    devState: { store: {} },
    expectedText: 'Premium has ended',
  },
  terms: { sample, steps: ['Settings', 'Premium', 'Terms'], expectedText: 'What Stillstep is' },
  privacy: { sample, steps: ['Settings', 'Privacy'], expectedText: 'What stays on this phone' },
  backup: { sample, steps: ['Settings', 'Backup'], expectedText: 'Keep a copy' },
  'backup-progress': {
    sample,
    steps: ['Settings', 'Backup', stallFileReads, pickTruncatedBackup],
    expectedText: 'Checking the file',
  },
  'backup-preview': {
    sample,
    steps: ['Settings', 'Backup', pickSavedBackup],
    expectedText: 'Restore this backup?',
  },
  'backup-rejected': {
    sample,
    steps: ['Settings', 'Backup', pickTruncatedBackup],
    expectedText: 'cut short',
  },
  loading: { devState: { stalledService: 'storage' }, expectedText: 'Opening Stillstep' },
  recovery: { devState: { storageFailure: 'reads' }, expectedText: 'Couldn’t open your data' },
  'damaged-data': {
    sample,
    entries: { [getRecordKey('reminders')]: '{' },
    expectedText: 'Some data was damaged',
  },
  'update-required': {
    entries: { [getRecordKey('settings')]: '{"version":999}' },
    expectedText: 'Please update',
  },
  crash: {
    sample,
    devState: { region: { languageTag: '?' } },
    steps: [/XP$/],
    expectedText: 'Something went wrong',
  },
};
