import { createSampleData } from '../../../dev/sampleData';
import { createFakeServices, killProcess } from '../../../test/fakes/createFakeServices';
import { createCard, createView, listViews, NOW, TODAY } from '../../../test/support/builders';
import { openStore, openStoreWith, readAllViews } from '../../../test/support/store';
import { createViewOrigin, insertView } from '../../features/cards/views';
import { completeView, rateView } from '../../features/feed/reflection';
import { updateSettings } from '../../features/settings/settings';
import { editStepDraft, openStepDraft, saveStepDraft } from '../../features/steps/steps';

const card = createCard('calm-001');
const origin = createViewOrigin('view-1', card.id, NOW);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function setAccent(store, accent) {
  store.update((data) => updateSettings(data, { accent }));
}

async function readAfterKill(services) {
  return (await openStore(killProcess(services))).store.getData();
}

describe('a change', () => {
  test('is written without an explicit flush', async () => {
    const { store, services } = await openStore();

    setAccent(store, 'gold');
    await jest.advanceTimersByTimeAsync(0);

    expect((await readAfterKill(services)).settings.accent).toBe('gold');
  });

  test('notifies subscribers until they unsubscribe', async () => {
    const { store } = await openStore();
    const listener = jest.fn();
    const unsubscribe = store.subscribe(listener);

    setAccent(store, 'gold');
    unsubscribe();
    setAccent(store, 'teal');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('writes one page and the changed records of a long history', async () => {
    const { store, storage } = await openStoreWith(createSampleData({ viewCount: 10_000 }));
    await readAllViews(store);
    store.update((data) => completeView(data, origin, 8000, NOW));
    await store.flush();
    storage.clearLogs();

    store.update((data) => rateView(data, origin, card, 2, TODAY));
    await store.flush();

    expect(storage.writtenKeys.sort()).toEqual([
      'stillstep/cardStates',
      'stillstep/progress',
      'stillstep/themePrefs',
      'stillstep/views/2027-01/0',
    ]);
  });

  test('is not overtaken by an earlier, slower write', async () => {
    const { store, storage, services } = await openStore();
    storage.setWriteDelay(500);
    setAccent(store, 'gold');
    await jest.advanceTimersByTimeAsync(100);

    storage.setWriteDelay(0);
    setAccent(store, 'teal');
    await jest.runAllTimersAsync();

    expect((await readAfterKill(services)).settings.accent).toBe('teal');
  });

  test('never replaces a page that is not read yet', async () => {
    const { store, services } = await openStoreWith(createSampleData());

    store.update((data) => insertView(data, createView('late', { localDate: '2026-12-15' })));
    await store.flush();

    const relaunched = await openStore(killProcess(services));
    expect(await readAllViews(relaunched.store)).toHaveLength(121);
  });
});

describe('a failed write', () => {
  async function setUpFailedWrite() {
    const context = await openStore();
    const setItem = jest.spyOn(context.storage, 'setItem');
    context.storage.setWriteFailure(true);
    setAccent(context.store, 'gold');
    await jest.advanceTimersByTimeAsync(0);
    return { ...context, setItem };
  }

  test('keeps the state in memory', async () => {
    const { store } = await setUpFailedWrite();

    expect(store.getData().settings.accent).toBe('gold');
  });

  test('is retried once and reported once', async () => {
    const { setItem, events } = await setUpFailedWrite();

    await jest.runAllTimersAsync();

    expect(setItem).toHaveBeenCalledTimes(2);
    expect(events).toEqual(['writeFailed']);
  });

  test('is reported again for a later change while storage keeps failing', async () => {
    const { store, events } = await setUpFailedWrite();
    await jest.advanceTimersByTimeAsync(60_000);

    setAccent(store, 'teal');
    await store.flush();

    expect(events).toEqual(['writeFailed', 'writeFailed']);
  });

  test('is retried with the newest state', async () => {
    const { store, storage, services } = await setUpFailedWrite();
    setAccent(store, 'teal');
    await jest.advanceTimersByTimeAsync(0);

    storage.setWriteFailure(false);
    await jest.runAllTimersAsync();

    expect((await readAfterKill(services)).settings.accent).toBe('teal');
  });

  test.each([
    [
      'the next write of another key',
      (store) => store.update((data) => ({ ...data, reminders: [] })),
    ],
    ['a flush', (store) => void store.flush()],
  ])('stays dirty after its retry, until %s', async (_name, triggerWrite) => {
    const { store, storage, services } = await setUpFailedWrite();
    await jest.runAllTimersAsync();
    storage.setWriteFailure(false);

    triggerWrite(store);
    await jest.advanceTimersByTimeAsync(0);

    expect((await readAfterKill(services)).settings.accent).toBe('gold');
  });

  test('makes flush resolve to false', async () => {
    const { store } = await setUpFailedWrite();

    expect(await store.flush()).toBe(false);
  });

  test('is reported again after a write has succeeded', async () => {
    const { store, storage, events } = await setUpFailedWrite();
    storage.setWriteFailure(false);
    await store.flush();

    storage.setWriteFailure(true);
    setAccent(store, 'teal');
    await store.flush();

    expect(events).toEqual(['writeFailed', 'writeFailed']);
  });
});

test('any subset of the writes of a change loads without a repair', async () => {
  const { store, storage } = await openStoreWith(createSampleData());
  const before = storage.getSnapshot();
  store.update((data) => rateView(completeView(data, origin, 8000, NOW), origin, card, 2, TODAY));
  await store.flush();
  const after = storage.getSnapshot();
  const subsets = storage.writtenKeys.reduce(
    (partial, key) => partial.flatMap((keys) => [keys, [...keys, key]]),
    [[]],
  );

  expect(subsets).toHaveLength(32);
  for (const keys of subsets) {
    const entries = { ...before, ...Object.fromEntries(keys.map((key) => [key, after[key]])) };
    expect((await openStore(createFakeServices({ entries }))).events).toEqual([]);
  }
});

describe('a typed step survives a kill, as a draft or on its View,', () => {
  async function setUpTypedStep() {
    const context = await openStore();
    context.store.update((data) => editStepDraft(openStepDraft(data, origin, 'feed'), 'Call Dad'));
    await context.store.flush();
    return context;
  }

  async function readStepTexts(services) {
    const data = await readAfterKill(services);
    return [data.stepDraft?.text, listViews(data)[0]?.nextStep];
  }

  test('when only the write of its page fails', async () => {
    const { store, storage, services } = await setUpTypedStep();
    storage.setWriteFailure((key) => key.startsWith('stillstep/views/'));

    store.update((data) => saveStepDraft(data, NOW));
    await jest.runAllTimersAsync();

    expect(await readStepTexts(services)).toContain('Call Dad');
  });

  test.each([0, 1, 2, 3, 4, 5])(
    'after %i writes of its save and a later change of its page',
    async (writeCount) => {
      const { store, storage, services } = await setUpTypedStep();
      storage.setWriteDelay(10);

      store.update((data) => saveStepDraft(data, NOW));
      store.update((data) => completeView(data, origin, 8000, NOW));
      await jest.advanceTimersByTimeAsync(writeCount * 10);

      expect(await readStepTexts(services)).toContain('Call Dad');
    },
  );
});
