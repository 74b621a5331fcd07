import type { KeyValueStorage } from '../services/types';
import { createSerialQueue } from '../utils/scheduling';
import { serializeValue } from './storedValue';

export const RETRY_DELAY_MS = 1000;

export interface WriteQueue {
  /** Marks `key` dirty. A newer `value` replaces one that is not written yet. */
  enqueue(key: string, value: unknown): void;
  /** As `enqueue`, for a key that is written only while no key from `enqueue` is dirty. */
  enqueueLast(key: string, value: unknown): void;
  /** Writes the dirty keys. Resolves to false when a write failed or the queue is closed. */
  flush(): Promise<boolean>;
  /** Drops the dirty keys and resolves when no write is in flight. */
  close(): Promise<void>;
}

/** `onFailure` runs once for each run of consecutive failed flushes. */
export function createWriteQueue(storage: KeyValueStorage, onFailure: () => void): WriteQueue {
  const dirtyValues = new Map<string, unknown>();
  const lastKeys = new Set<string>();
  const runSerially = createSerialQueue();
  let isFailing = false;
  let isClosed = false;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  function enqueue(key: string, value: unknown): void {
    // Reinsertion keeps the keys in the order of their newest change.
    dirtyValues.delete(key);
    dirtyValues.set(key, value);
  }

  function findNextKey(failedKeys: ReadonlySet<string>): string | undefined {
    const dirtyKeys = [...dirtyValues.keys()];
    const priorityKeys = dirtyKeys.filter((key) => !lastKeys.has(key));
    return (priorityKeys.length > 0 ? priorityKeys : dirtyKeys).find((key) => !failedKeys.has(key));
  }

  async function writeDirtyKeys(): Promise<boolean> {
    const failedKeys = new Set<string>();
    for (let key = findNextKey(failedKeys); key && !isClosed; key = findNextKey(failedKeys)) {
      const value = dirtyValues.get(key);
      try {
        await storage.setItem(key, serializeValue(value));
        if (dirtyValues.get(key) === value) dirtyValues.delete(key);
      } catch {
        failedKeys.add(key);
      }
    }
    if (isClosed) return false;
    const isSuccessful = failedKeys.size === 0;
    if (!isSuccessful && !isFailing) onFailure();
    isFailing = !isSuccessful;
    return isSuccessful;
  }

  return {
    enqueue,

    enqueueLast(key, value) {
      lastKeys.add(key);
      enqueue(key, value);
    },

    async flush() {
      const isSuccessful = await runSerially(writeDirtyKeys);
      clearTimeout(retryTimeout);
      if (!isSuccessful && !isClosed) {
        retryTimeout = setTimeout(() => void runSerially(writeDirtyKeys), RETRY_DELAY_MS);
      }
      return isSuccessful;
    },

    async close() {
      isClosed = true;
      clearTimeout(retryTimeout);
      await runSerially(async () => dirtyValues.clear());
    },
  };
}
