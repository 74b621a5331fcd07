import { createSampleData } from '../../../../dev/sampleData';
import { createBackupText, ignoreProgress, readBackupText } from '../../../../test/support/backup';
import { createReminderAt, listViews } from '../../../../test/support/builders';
import { readBackup } from '../readBackup';

const records = { reminders: [createReminderAt(8)] };

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function escapeNonAscii(text) {
  const escapeCharacter = (match) => `\\u${match.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return text.replace(/[\u0080-\uffff]/g, escapeCharacter);
}

/** The text that a UTF-8 decoder gives for `text` saved in `encoding`. */
function decodeAsUtf8(text, encoding) {
  return Buffer.from(text, encoding).toString('utf8');
}

function editDocument(text, edit) {
  const document = JSON.parse(text);
  edit(document);
  return JSON.stringify(document);
}

describe.each([
  ['one chunk', 5],
  ['several chunks', 1500],
])('a file of %s', (_size, viewCount) => {
  // The step holds every character that delimits JSON, and ends in a backslash.
  const views = listViews(createSampleData({ viewCount })).map((view) => ({
    ...view,
    nextStep: 'Café "views": [{"a"}],{ ]} \\',
  }));
  const data = createSampleData({ views, records });
  let text;

  beforeAll(async () => {
    text = await createBackupText(data);
  });

  test.each([
    ['unchanged', () => text],
    ['with a byte-order mark', () => `\uFEFF${text}`],
    ['with CRLF', () => text.replaceAll('\n', '\r\n')],
    ['without white space', () => JSON.stringify(JSON.parse(text))],
    ['indented with tabs', () => JSON.stringify(JSON.parse(text), null, '\t')],
    ['in another key order', () => JSON.stringify(JSON.parse(text), reverseKeys, 4)],
    ['with escaped non-ASCII text', () => escapeNonAscii(text)],
    ['with an unknown field', () => text.replace('{', '{"note": {"views": [1]},')],
  ])('is read whole %s', async (_name, createText) => {
    const { entitlement, stepDraft, viewPages, ...expectedRecords } = data;

    expect(await readBackupText(createText())).toMatchObject({ ...expectedRecords, views });
  });

  test.each([
    ['empty', 'blank text', () => ' \r\n'],
    ['notBackup', 'plain text', () => 'Shopping list'],
    ['notBackup', 'other JSON', () => '{"name": "stillstep-backup"}'],
    ['notBackup', 'an image', () => decodeAsUtf8('\x89PNG\r\n\x1a\n\0\0', 'latin1')],
    ['wrongEncoding', 'Latin-1', () => decodeAsUtf8(text, 'latin1')],
    ['wrongEncoding', 'UTF-16', () => decodeAsUtf8(`\uFEFF${text}`, 'utf16le')],
    ['malformed', 'a cut in the records', () => text.slice(0, 200)],
    ['malformed', 'a cut in the Views', () => text.slice(0, -100)],
    ['malformed', 'a missing last brace', () => text.trimEnd().slice(0, -1)],
    ['malformed', 'a missing comma', () => text.replace(/},(\n.*\n]\n}\n)$/, '}$1')],
    ['malformed', 'two documents', () => text + text],
    ['newerVersion', 'version 2', () => text.replace('"version": 1', '"version": 2')],
    ['newerVersion', 'a new layout', () => '{"format": "stillstep-backup", "version": 2}'],
  ])('is rejected as %s for %s', async (code, _name, createText) => {
    await expect(readBackupText(createText())).rejects.toMatchObject({ code });
  });

  test.each([
    ['createdAt', 'is no time', (file) => (file.createdAt = 'Monday')],
    ['settings', 'has an unknown accent', (file) => (file.settings.accent = 'plaid')],
    ['progress', 'exceeds the daily limit', (file) => (file.progress.dailyXp = 41)],
    ['activeMonths', 'has day 0', (file) => (file.activeMonths[0].days = [0])],
    ['cardStates', 'is missing', (file) => delete file.cardStates],
    ['themePrefs', 'has weight 9', (file) => (file.themePrefs[0].learnedWeight = 9)],
    ['reminders', 'holds null', (file) => file.reminders.push(null)],
    ['views', 'is missing', (file) => delete file.views],
    ['views', 'ends with rating 4', (file) => (file.views.at(-1).rating = 4)],
    ['views', 'repeats an id', (file) => file.views.push(file.views[0])],
  ])('is rejected as invalidRecord when %s %s', async (field, _name, edit) => {
    await expect(readBackupText(editDocument(text, edit))).rejects.toMatchObject({
      code: 'invalidRecord',
      field,
    });
  });
});

test('a file over 50 MB is rejected without being read', async () => {
  const file = { byteCount: 50_000_001, readText: jest.fn() };

  await expect(readBackup(file, ignoreProgress)).rejects.toMatchObject({ code: 'tooLarge' });

  expect(file.readText).not.toHaveBeenCalled();
});

test('a failed read is rejected as unreadable', async () => {
  const file = { byteCount: 100, readText: () => Promise.reject(new Error('permission denied')) };

  await expect(readBackup(file, ignoreProgress)).rejects.toMatchObject({ code: 'unreadable' });
});

test('a long file reports rising progress that ends at 1', async () => {
  const text = await createBackupText(createSampleData({ viewCount: 1500 }));
  const fractions = [];

  await readBackup({ byteCount: text.length, readText: async () => text }, (fraction) =>
    fractions.push(fraction),
  );

  expect(fractions.length).toBeGreaterThan(2);
  expect(fractions).toEqual([...fractions].sort());
  expect(fractions.at(-1)).toBe(1);
});
