import { createSampleData } from '../../../../dev/sampleData';
import { killProcess } from '../../../../test/fakes/createFakeServices';
import { createBackupText, restoreBackupText } from '../../../../test/support/backup';
import {
  createManualRecords,
  createReminderAt,
  createView,
  getWeight,
  listViews,
  PREMIUM,
} from '../../../../test/support/builders';
import { openStore, openStoreWith, readAllViews } from '../../../../test/support/store';
import { reconcileReminders } from '../../reminders/reconcileReminders';
import { listEnabledThemeIds } from '../../themes/themePrefs';

/** Restores a backup of one sample onto a phone that holds another. */
async function restoreOnto(localOptions, backupOptions) {
  const { store } = await openStoreWith(createSampleData({ views: [], ...localOptions }));
  const text = await createBackupText(createSampleData({ views: [], ...backupOptions }));
  await restoreBackupText(store, text);
  return store.getData();
}

function createDailyViews(...localDates) {
  return localDates.map((localDate) => createView(localDate, { localDate }));
}

describe('a step of 140 characters with a quotation mark, a newline and non-Latin text', () => {
  const nextStep = `Say "no"\n散歩する שלום \uFFFD🙂${'a'.repeat(119)}`;
  const data = createSampleData({ views: [createView('view-1', { nextStep })] });

  test('is restored identically', async () => {
    const { store } = await openStore();

    await restoreBackupText(store, await createBackupText(data));

    expect(Array.from(nextStep)).toHaveLength(140);
    expect(listViews(store.getData())).toMatchObject([{ nextStep }]);
  });

  test('is added by the first restore only', async () => {
    const { store } = await openStore();
    const text = await createBackupText(data);

    expect(await restoreBackupText(store, text)).toBe(1);
    expect(await restoreBackupText(store, text)).toBe(0);
  });
});

describe('an edited file', () => {
  async function restoreWithFields(fields) {
    const context = await openStoreWith(createSampleData({ views: [] }));
    const document = JSON.parse(await createBackupText(createSampleData()));
    await restoreBackupText(context.store, JSON.stringify({ ...document, ...fields }));
    return context;
  }

  test('never grants premium', async () => {
    const { store } = await restoreWithFields({ entitlement: PREMIUM, premium: true });

    expect(store.getData().entitlement.premium).toBe(false);
  });

  test('schedules nothing for a disabled reminder with foreign notification ids', async () => {
    const reminder = createReminderAt(8, { enabled: false, scheduledIds: ['foreign'] });
    const { store, services } = await restoreWithFields({ reminders: [reminder] });
    expect(store.getData().reminders).toEqual([{ ...reminder, scheduledIds: [] }]);

    await reconcileReminders(store, services);

    expect(services.notifier.getScheduled()).toEqual([]);
  });
});

describe('a merge', () => {
  test('keeps the Views of both sides, unread months included', async () => {
    const data = await restoreOnto({ views: undefined }, { views: undefined, seed: 2 });

    expect(listViews(data)).toHaveLength(240);
  });

  test('counts each View once in seenCount', async () => {
    const data = await restoreOnto(
      { views: [createView('shared'), createView('local')] },
      { views: [createView('shared'), createView('restored')] },
    );

    expect(data.cardStates).toMatchObject([{ seenCount: 3 }]);
  });

  test('keeps the rating and step of this phone', async () => {
    const view = createView('shared', { rating: 0, nextStep: 'Local', stepStatus: 'done' });

    const data = await restoreOnto(
      { views: [view] },
      { views: [createView('shared', { rating: 2, nextStep: 'Restored' })] },
    );

    expect(listViews(data)).toEqual([view]);
    expect(data.cardStates).toMatchObject([{ lastRating: 0 }]);
  });

  test('adds a rating and step that this phone lacks', async () => {
    const view = createView('shared', { rating: 2, nextStep: 'Restored' });

    const data = await restoreOnto({ views: [createView('shared')] }, { views: [view] });

    expect(listViews(data)).toEqual([view]);
  });

  test('keeps the favorites of both sides', async () => {
    const data = await restoreOnto(
      { views: [createView('local', { cardId: 'calm-001', rating: 3 })] },
      { views: [createView('restored', { cardId: 'calm-002', rating: 3 })] },
    );

    expect(data.cardStates.map((state) => state.favorite)).toEqual([true, true]);
  });

  test('continues the streak of the old phone with the days on this one', async () => {
    const data = await restoreOnto(
      { views: createDailyViews('2027-01-02', '2027-01-03') },
      { views: createDailyViews('2026-12-30', '2026-12-31', '2027-01-01') },
    );

    expect(data.progress).toMatchObject({ currentStreak: 5, lastActiveDate: '2027-01-03' });
  });

  test('keeps a broken streak only as the longest', async () => {
    const data = await restoreOnto(
      { views: createDailyViews('2027-01-03') },
      { views: createDailyViews('2026-12-30', '2026-12-31', '2027-01-01') },
    );

    expect(data.progress).toMatchObject({ currentStreak: 1, longestStreak: 3 });
  });

  test('neither lowers XP nor renews the allowance of the day', async () => {
    const progress = { xp: 500, dailyXp: 40, dailyXpDate: '2027-01-11' };

    const data = await restoreOnto({ records: { progress } }, { views: [createView('restored')] });

    expect(data.progress).toMatchObject(progress);
  });

  test('keeps settings changed on this phone and restores the others', async () => {
    const data = await restoreOnto(
      { records: { settings: { accent: 'gold' } } },
      { records: { settings: { accent: 'teal', fontSize: 'L' } } },
    );

    expect(data.settings).toMatchObject({ accent: 'gold', fontSize: 'L' });
  });

  test('keeps the themes chosen on this phone', async () => {
    const data = await restoreOnto(
      { records: createManualRecords('calm') },
      { records: createManualRecords('focus') },
    );

    expect(listEnabledThemeIds(data)).toEqual(['calm']);
  });

  test('keeps a weight when the file rates only cards that this phone rated', async () => {
    const views = ['calm-001', 'calm-002'].map((cardId) =>
      createView(cardId, { cardId, rating: 3 }),
    );

    const data = await restoreOnto({ views }, { views: [createView('restored', { rating: -3 })] });

    expect(getWeight(data, 'calm')).toBe(1.3);
  });

  test('adds the ratings of the file to a weight that this phone learned', async () => {
    const data = await restoreOnto(
      { views: [createView('local', { rating: 3 })] },
      {
        views: ['calm-002', 'calm-003'].map((cardId) => createView(cardId, { cardId, rating: -1 })),
      },
    );

    expect(getWeight(data, 'calm')).toBe(1.05);
  });

  test('adds the XP of a new phone to that of the old one', async () => {
    const data = await restoreOnto(
      { views: createDailyViews('2027-01-03') },
      { views: createDailyViews('2027-01-01', '2027-01-02') },
    );

    expect(data.progress.xp).toBe(15);
  });

  test('counts the XP of shared history once', async () => {
    const data = await restoreOnto(
      { views: createDailyViews('2027-01-01') },
      { views: createDailyViews('2027-01-01', '2027-01-02') },
    );

    expect(data.progress.xp).toBe(10);
  });

  test('adds reminders beyond the limit switched off', async () => {
    const data = await restoreOnto(
      { records: { reminders: [createReminderAt(20)] } },
      { records: { reminders: [createReminderAt(8)] } },
    );

    expect(data.reminders).toEqual([createReminderAt(20), createReminderAt(8, { enabled: false })]);
  });

  test('does not repeat a reminder that was set up again on this phone', async () => {
    const reminders = [createReminderAt(8, { id: 'local' })];

    const data = await restoreOnto(
      { records: { reminders } },
      { records: { reminders: [createReminderAt(8)] } },
    );

    expect(data.reminders).toEqual(reminders);
  });
});

describe('an interrupted restore', () => {
  const data = createSampleData();

  test('is completed by running it again', async () => {
    const text = await createBackupText(data);
    const { store, storage, services } = await openStore();
    storage.setWriteFailure((key) => key.includes('2027-01'));
    await expect(restoreBackupText(store, text)).rejects.toThrow('a storage write failed');
    await store.close();
    const relaunched = await openStore(killProcess(services));

    await restoreBackupText(relaunched.store, text);

    expect(await readAllViews(relaunched.store)).toEqual(listViews(data).reverse());
    expect(relaunched.store.getData().cardStates).toEqual(data.cardStates);
  });

  test('rejects when the store is closed', async () => {
    const { store } = await openStore();
    const restoration = restoreBackupText(store, await createBackupText(data));

    await store.close();

    await expect(restoration).rejects.toThrow('Restore stopped');
  });
});
