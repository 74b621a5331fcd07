import { createSampleData, createSampleEntries } from '../../../dev/sampleData';
import { createFakeStorage } from '../../../test/fakes/storage';
import { openStoreWith } from '../../../test/support/store';
import { toggleFavorite } from '../../features/cards/cardStates';
import { resetLearning } from '../../features/themes/themePrefs';
import { eraseStorage } from '../eraseStorage';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('eraseStorage', () => {
  const entries = {
    ...createSampleEntries({ premium: true }),
    'stillstep/quarantine/1/stillstep/progress': '{',
  };

  test.each([
    ['records, pages, the entitlement and quarantined values', entries],
    ['an empty storage', {}],
  ])('leaves no key of %s', async (_name, initialEntries) => {
    const storage = createFakeStorage(initialEntries);

    await eraseStorage(storage);

    expect(storage.getSnapshot()).toEqual({});
  });

  test('rejects and keeps the settings while any other key remains', async () => {
    const storage = createFakeStorage(entries);
    storage.setWriteFailure((key) => key === 'stillstep/entitlement');

    await expect(eraseStorage(storage)).rejects.toThrow('Storage failure');

    expect(Object.keys(storage.getSnapshot())).toContain('stillstep/settings');
  });
});

describe('nothing returns after an erase', () => {
  async function eraseAndRunTimers(store, storage) {
    const erasure = store.close().then(() => eraseStorage(storage));
    await jest.runAllTimersAsync();
    await erasure;
  }

  test('from writes that were queued or in flight', async () => {
    const { store, storage } = await openStoreWith(createSampleData());
    storage.setWriteDelay(500);
    store.update(resetLearning);
    await jest.advanceTimersByTimeAsync(100);
    storage.setWriteDelay(0);

    await eraseAndRunTimers(store, storage);

    expect(storage.getSnapshot()).toEqual({});
  });

  test('from a pending retry', async () => {
    const { store, storage } = await openStoreWith(createSampleData());
    storage.setWriteFailure(true);
    store.update(resetLearning);
    await store.flush();
    storage.setWriteFailure(false);

    await eraseAndRunTimers(store, storage);

    expect(storage.getSnapshot()).toEqual({});
  });

  test('from the repair of a page that was being read', async () => {
    const { store, storage } = await openStoreWith(createSampleData());
    await storage.setItem('stillstep/views/2026-12/0', '{');
    storage.setReadDelay((key) => (key === '' ? 0 : 500));
    void store.loadMonth('2026-12');
    await jest.advanceTimersByTimeAsync(100);

    await eraseAndRunTimers(store, storage);

    expect(storage.getSnapshot()).toEqual({});
  });

  test('from a later update of the closed store', async () => {
    const { store, storage } = await openStoreWith(createSampleData());
    await eraseAndRunTimers(store, storage);

    store.update((data) => toggleFavorite(data, 'calm-001'));
    await jest.runAllTimersAsync();

    expect(storage.getSnapshot()).toEqual({});
  });
});

test('a closed store does not report dropped changes as written', async () => {
  const { store } = await openStoreWith(createSampleData());
  store.update(resetLearning);

  await store.close();

  expect(await store.flush()).toBe(false);
});
