import * as fc from 'fast-check';

import { createSampleData } from '../../../../dev/sampleData';
import { killProcess } from '../../../../test/fakes/createFakeServices';
import {
  createBackupText,
  restoreBackupText,
  writeBackupText,
} from '../../../../test/support/backup';
import { createView, PREMIUM, PROPERTY_OPTIONS, TODAY } from '../../../../test/support/builders';
import { openStore, openStoreWith, readAllViews } from '../../../../test/support/store';
import { THEME_IDS } from '../../../data/themes';
import { eraseStorage } from '../../../storage/eraseStorage';
import { ACCENTS, RATINGS, REFLECT_SECONDS } from '../../../storage/records';
import { addDays } from '../../../utils/localDate';
import { resetLearning, setManualThemes } from '../../themes/themePrefs';

const viewArbitrary = fc.record({
  id: fc.uuid(),
  cardId: fc.constantFrom('calm-001', 'calm-002', 'focus-001', 'habits-120', 'retired'),
  localDate: fc.nat(45).map((dayCount) => addDays(TODAY, -dayCount)),
  isCompleted: fc.boolean(),
  rating: fc.option(fc.constantFrom(...RATINGS)),
  nextStep: fc.string({ unit: 'binary', maxLength: 140 }).map((text) => text.trim() || null),
  stepStatus: fc.constantFrom('open', 'done', 'dismissed'),
});

const reminderArbitrary = fc.record({
  id: fc.uuid(),
  hour: fc.nat(23),
  minute: fc.nat(59),
  weekdays: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  mode: fc.constantFrom('favorite', 'surprise'),
  enabled: fc.boolean(),
  scheduledIds: fc.constant([]),
});

const settingsArbitrary = fc.record({
  themeMode: fc.constantFrom('auto', 'manual'),
  newCardsFirst: fc.boolean(),
  reflectSeconds: fc.constantFrom(...REFLECT_SECONDS),
  colorScheme: fc.constantFrom('system', 'light', 'dark'),
  accent: fc.constantFrom(...ACCENTS),
  fontSize: fc.constantFrom('S', 'M', 'L'),
  cardFont: fc.constantFrom('serif', 'sans'),
});

const selectId = (item) => item.id;

const dataArbitrary = fc
  .record({
    viewFields: fc.uniqueArray(viewArbitrary, { selector: selectId, maxLength: 40, size: 'max' }),
    reminders: fc.uniqueArray(reminderArbitrary, { selector: selectId, maxLength: 5 }),
    settings: settingsArbitrary,
    themeIds: fc.subarray([...THEME_IDS]),
    isLearningReset: fc.boolean(),
  })
  .map(({ viewFields, themeIds, isLearningReset, ...records }) => {
    const views = viewFields
      .map((fields) => createView(fields.id, fields))
      .sort((first, second) => first.localDate.localeCompare(second.localDate));
    const sample = createSampleData({ views, records: { ...records, entitlement: PREMIUM } });
    const data = setManualThemes(sample, themeIds);
    return isLearningReset ? resetLearning(data) : data;
  });

async function readEveryRecord(store) {
  const views = await readAllViews(store);
  const { viewPages, ...records } = store.getData();
  return { ...records, views };
}

test('backup, erase and restore return every record', async () => {
  await fc.assert(
    fc.asyncProperty(dataArbitrary, async (data) => {
      const { store, services } = await openStoreWith(data);
      const text = await writeBackupText(store);
      const expected = await readEveryRecord(store);
      await store.close();
      await eraseStorage(services.storage);

      const erased = await openStore(services);
      erased.store.update((current) => ({ ...current, entitlement: PREMIUM }));
      await restoreBackupText(erased.store, text);

      const relaunched = await openStore(killProcess(services));
      expect(await readEveryRecord(relaunched.store)).toEqual(expected);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a second restore changes nothing, whatever the phone holds', async () => {
  await fc.assert(
    fc.asyncProperty(dataArbitrary, dataArbitrary, async (localData, backupData) => {
      const { store, storage } = await openStoreWith(localData);
      const text = await createBackupText(backupData);
      await restoreBackupText(store, text);
      const expectedEntries = storage.getSnapshot();

      expect(await restoreBackupText(store, text)).toBe(0);

      expect(storage.getSnapshot()).toEqual(expectedEntries);
    }),
    PROPERTY_OPTIONS,
  );
});
