import type { LocalMonth } from '../utils/localDate';
import { createSerialQueue } from '../utils/scheduling';
import { getPageKey, getRecordKey } from './keys';
import { readUserData, readViewPages, type StorageServices } from './readUserData';
import { RECORD_NAMES, type UserData } from './records';
import { NewerFormatError } from './storedValue';
import { listMonthPageIds } from './viewPages';
import { createWriteQueue } from './writeQueue';

export type StoreEvent = 'writeFailed' | 'repaired' | 'newerFormat';

export interface UserDataStore {
  getData(): UserData;
  /** Increases when a View is added, changed or removed, and not when a page is read. */
  getViewRevision(): number;
  subscribe(listener: () => void): () => void;
  /** Applies a pure transition and writes the keys whose values it replaced. */
  update(transition: (data: UserData) => UserData): void;
  /** Reads the unread pages of `month`. Rejects when a read fails or the store is closed. */
  loadMonth(month: LocalMonth): Promise<void>;
  /** Resolves to true when every change so far is written. */
  flush(): Promise<boolean>;
  /** Drops unwritten changes, ignores later updates and resolves when storage is idle. */
  close(): Promise<void>;
}

/** Rejects when a read fails, with `NewerFormatError` when a newer app wrote the data. */
export async function openUserDataStore(
  services: StorageServices,
  onEvent: (event: StoreEvent) => void,
): Promise<UserDataStore> {
  const initial = await readUserData(services);
  if (initial.wasRepaired) onEvent('repaired');

  const writeQueue = createWriteQueue(services.storage, () => onEvent('writeFailed'));
  const readSerially = createSerialQueue();
  const listeners = new Set<() => void>();
  let data = initial.value;
  let viewRevision = 0;
  let isClosed = false;

  function enqueueChanges(previous: UserData, next: UserData): void {
    if (next.viewPages !== previous.viewPages) {
      viewRevision += 1;
      for (const pageId of Object.keys(next.viewPages)) {
        const page = next.viewPages[pageId];
        if (page !== previous.viewPages[pageId]) writeQueue.enqueue(getPageKey(pageId), page);
      }
    }
    for (const name of RECORD_NAMES) {
      if (next[name] === previous[name]) continue;
      // The stored draft is the only copy of a saved step until the step's page is written.
      if (name === 'stepDraft') writeQueue.enqueueLast(getRecordKey(name), next[name]);
      else writeQueue.enqueue(getRecordKey(name), next[name]);
    }
  }

  async function readMonth(month: LocalMonth): Promise<void> {
    if (isClosed) throw new Error(`Cannot load month ${month}: the store is closed.`);
    const unreadPageIds = listMonthPageIds(data.viewPages, month).filter(
      (pageId) => data.viewPages[pageId] === null,
    );
    if (unreadPageIds.length === 0) return;
    const { value, wasRepaired } = await readViewPages(services, unreadPageIds);
    data = { ...data, viewPages: { ...data.viewPages, ...value } };
    if (wasRepaired) onEvent('repaired');
  }

  async function close(): Promise<void> {
    isClosed = true;
    await Promise.all([writeQueue.close(), readSerially(async () => undefined)]);
  }

  return {
    getData: () => data,
    getViewRevision: () => viewRevision,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    update(transition) {
      if (isClosed) return;
      const previous = data;
      data = transition(previous);
      if (data === previous) return;
      enqueueChanges(previous, data);
      void writeQueue.flush();
      listeners.forEach((listener) => listener());
    },

    async loadMonth(month) {
      try {
        await readSerially(() => readMonth(month));
      } catch (error) {
        if (error instanceof NewerFormatError) {
          void close();
          onEvent('newerFormat');
        }
        throw error;
      }
    },

    flush: writeQueue.flush,
    close,
  };
}
