import { createSampleEntries } from '../../../dev/sampleData';
import { createFakeServices, killProcess } from '../../../test/fakes/createFakeServices';
import {
  createReminderAt,
  createSettings,
  createView,
  listViews,
} from '../../../test/support/builders';
import { openStore, readAllViews } from '../../../test/support/store';
import { serializeValue } from '../storedValue';

const PAGE_KEY = 'stillstep/views/2027-01/0';

describe.each([
  ['truncated JSON', '{"version":1,"data":[{"id":'],
  ['an empty string', ''],
  ['null', 'null'],
  ['a value without a version', '{"data":[]}'],
  ['data of another type', '{"version":1,"data":42}'],
])('%s', (_name, rawValue) => {
  const entries = { ...createSampleEntries(), 'stillstep/cardStates': rawValue };

  test('is copied to a separate key before any other write', async () => {
    const { storage } = await openStore(createFakeServices({ entries }));

    const [firstKey] = storage.writtenKeys;
    expect(Object.keys(entries)).not.toContain(firstKey);
    expect(storage.getSnapshot()[firstKey]).toBe(rawValue);
  });

  test('is reported at the first launch only', async () => {
    const first = await openStore(createFakeServices({ entries }));
    const second = await openStore(killProcess(first.services));

    expect([first.events, second.events]).toEqual([['repaired'], []]);
  });

  test('does not affect other keys', async () => {
    const { store } = await openStore(createFakeServices({ entries }));

    expect(await readAllViews(store)).toHaveLength(120);
  });
});

test('an invalid value is not overwritten when its copy cannot be written', async () => {
  const services = createFakeServices({ entries: { [PAGE_KEY]: '{' } });
  services.storage.setWriteFailure((key) => key !== PAGE_KEY);

  await expect(openStore(services)).rejects.toThrow('Storage failure');

  expect(services.storage.getSnapshot()).toEqual({ [PAGE_KEY]: '{' });
});

test('a second repair of a key keeps the first copy', async () => {
  const { services } = await openStore(createFakeServices({ entries: { [PAGE_KEY]: 'first' } }));
  await services.storage.setItem(PAGE_KEY, 'second');

  const { storage } = await openStore(killProcess(services));

  expect(Object.values(storage.getSnapshot())).toEqual(expect.arrayContaining(['first', 'second']));
});

test('an old page is repaired when it is first read', async () => {
  const entries = { 'stillstep/views/2026-12/0': '{' };
  const { store, events, storage } = await openStore(createFakeServices({ entries }));

  await store.loadMonth('2026-12');

  expect(events).toEqual(['repaired']);
  expect(Object.values(storage.getSnapshot())).toContain('{');
});

test.each([
  ['a rating out of range', { rating: 4 }],
  ['a rating as text', { rating: '2' }],
  ['a date that does not exist', { localDate: '2027-02-30' }],
  ['a time without a zone', { viewedAt: '2027-01-11T09:00:00' }],
  ['a negative dwell time', { dwellMs: -1 }],
  ['a step of 141 characters', { nextStep: 'a'.repeat(141) }],
  ['a blank step', { nextStep: ' ' }],
  ['a missing field', { cardId: undefined }],
  ['a repeated id', { id: 'valid' }],
])('a View with %s is dropped and the rest of its page loads', async (_name, fields) => {
  const page = [createView('valid'), { ...createView('invalid'), ...fields }];
  const entries = { [PAGE_KEY]: serializeValue(page) };

  const { store, events } = await openStore(createFakeServices({ entries }));

  expect(listViews(store.getData())).toEqual([createView('valid')]);
  expect(events).toEqual(['repaired']);
});

test.each([
  { hour: 24 },
  { minute: 1.5 },
  { weekdays: [] },
  { weekdays: [7] },
  { weekdays: [1, 1] },
])('a reminder with %j is dropped and the others load', async (fields) => {
  const reminders = [createReminderAt(8), createReminderAt(9, fields)];
  const entries = { 'stillstep/reminders': serializeValue(reminders) };

  const { store } = await openStore(createFakeServices({ entries }));

  expect(store.getData().reminders).toEqual([createReminderAt(8)]);
});

test('an invalid setting takes its default and the others load', async () => {
  const settings = createSettings({ onboarded: true, accent: 'gold' });
  const entries = { 'stillstep/settings': serializeValue({ ...settings, reflectSeconds: 7 }) };

  const { store } = await openStore(createFakeServices({ entries }));

  expect(store.getData().settings).toEqual({ ...settings, reflectSeconds: 8 });
});
