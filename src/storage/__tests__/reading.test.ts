import { createSampleData, createSampleEntries } from '../../../dev/sampleData';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createData, createView, listViews } from '../../../test/support/builders';
import { openStore, openStoreWith, readAllViews } from '../../../test/support/store';
import { NewerFormatError } from '../storedValue';

const CURRENT_PAGE_KEY = 'stillstep/views/2027-01/0';
const OLD_PAGE_KEY = 'stillstep/views/2026-12/0';
const entries = createSampleEntries();

function listPageKeys(keys) {
  return keys.filter((key) => key.startsWith('stillstep/views/'));
}

describe('launch', () => {
  test('gives the default records on a new phone and writes nothing', async () => {
    const { store, storage } = await openStore();

    expect(store.getData()).toEqual(createData());
    expect(storage.writtenKeys).toEqual([]);
  });

  test('reads only the pages of the current month', async () => {
    const { storage } = await openStoreWith(createSampleData({ viewCount: 3000 }));

    expect(listPageKeys(storage.readKeys)).toEqual([CURRENT_PAGE_KEY]);
  });

  test('also reads the month of a step draft', async () => {
    const view = createView('old', { localDate: '2026-03-05' });
    const stepDraft = { view, source: 'detail', text: 'Call' };

    const { store } = await openStoreWith(
      createSampleData({ views: [view], records: { stepDraft } }),
    );

    expect(listViews(store.getData())).toEqual([view]);
  });
});

test('20,000 Views load although a value above 2 MB cannot be read', async () => {
  const { store } = await openStoreWith(createSampleData({ viewCount: 20_000, viewsPerDay: 700 }));

  const views = await readAllViews(store);

  expect(new Set(views.map((view) => view.id)).size).toBe(20_000);
});

test('concurrent loads of a month read its page once', async () => {
  const { store, storage } = await openStore(createFakeServices({ entries }));
  storage.clearLogs();

  await Promise.all([store.loadMonth('2026-12'), store.loadMonth('2026-12')]);

  expect(storage.readKeys).toEqual([OLD_PAGE_KEY]);
});

describe('a failed read', () => {
  test.each(['', 'stillstep/settings', 'stillstep/cardStates', CURRENT_PAGE_KEY])(
    'of key %j rejects the launch, and not even a repair is written',
    async (failingKey) => {
      const services = createFakeServices({ entries: { ...entries, 'stillstep/progress': '{' } });
      services.storage.setReadFailure((key) => key === failingKey);

      await expect(openStore(services)).rejects.toThrow('Storage failure');

      expect(services.storage.writtenKeys).toEqual([]);
    },
  );

  test('of an old page is not taken for an empty page', async () => {
    const { store, storage } = await openStore(createFakeServices({ entries }));
    storage.setReadFailure(true);
    await expect(store.loadMonth('2026-12')).rejects.toThrow('Storage failure');

    storage.setReadFailure(false);

    expect(await readAllViews(store)).toHaveLength(120);
  });
});

describe('a newer format version', () => {
  const newerValue = '{"version":2,"data":{"layout":"unknown"}}';

  test.each(['stillstep/settings', CURRENT_PAGE_KEY])(
    'in %s rejects the launch, and nothing is written',
    async (key) => {
      const services = createFakeServices({
        entries: { ...entries, 'stillstep/progress': '{', [key]: newerValue },
      });

      await expect(openStore(services)).rejects.toBeInstanceOf(NewerFormatError);

      expect(services.storage.writtenKeys).toEqual([]);
    },
  );

  test('in an old page is reported and stops all writes', async () => {
    const { store, storage, events } = await openStore(
      createFakeServices({ entries: { ...entries, [OLD_PAGE_KEY]: newerValue } }),
    );

    await expect(store.loadMonth('2026-12')).rejects.toBeInstanceOf(NewerFormatError);
    store.update((data) => ({ ...data, reminders: [] }));
    await store.flush();

    expect(events).toEqual(['newerFormat']);
    expect(storage.writtenKeys).toEqual([]);
  });
});
