import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { openStore, readAllViews } from '../../../test/support/store';
// Phones hold values in this form. Never edit the file: add one for each new format version.
import entries from './formatVersion1.json';

function getStoredData(name) {
  return JSON.parse(entries[`stillstep/${name}`]).data;
}

test.each([
  'settings',
  'progress',
  'activeMonths',
  'cardStates',
  'themePrefs',
  'reminders',
  'entitlement',
  'stepDraft',
])('the %s record of format version 1 opens whole', async (name) => {
  const { store } = await openStore(createFakeServices({ entries }));

  expect(store.getData()[name]).toEqual(getStoredData(name));
});

test('the Views of format version 1 open whole', async () => {
  const { store } = await openStore(createFakeServices({ entries }));

  expect(await readAllViews(store)).toEqual(
    ['views/2027-01/1', 'views/2027-01/0', 'views/2026-12/0'].flatMap(getStoredData),
  );
});

test('format version 1 needs no repair', async () => {
  const { store, events } = await openStore(createFakeServices({ entries }));

  await readAllViews(store);

  expect(events).toEqual([]);
});
