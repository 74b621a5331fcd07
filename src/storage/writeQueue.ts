import type { KeyValueStorage } from '../services/types';
import { createSerialQueue } from '../utils/scheduling';
import { serializeValue } from './storedValue';

export const RETRY_DELAY_MS = 1000;

export interface WriteQueue {
  /** Marks `key` dirty. A newer `value` replaces one that is not written yet. */
  enqueue(key: string, value: unknown): void;
  /** Writes every dirty key once. Resolves to false when a write failed. */
  flush(): Promise<boolean>;
  /** Drops the dirty keys and resolves when no write is in flight. */
  close(): Promise<void>;
}

/** `onFailure` runs once for each run of consecutive failed flushes. */
export function createWriteQueue(storage: KeyValueStorage, onFailure: () => void): WriteQueue {
  const dirtyValues = new Map<string, unknown>();
  const runSerially = createSerialQueue();
  let isFailing = false;
  let isClosed = false;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  async function writeDirtyKeys(): Promise<boolean> {
    let isSuccessful = true;
    for (const key of [...dirtyValues.keys()]) {
      if (isClosed) return false;
      const value = dirtyValues.get(key);
      try {
        await storage.setItem(key, serializeValue(value));
        if (dirtyValues.get(key) === value) dirtyValues.delete(key);
      } catch {
        isSuccessful = false;
      }
    }
    if (!isSuccessful && !isFailing && !isClosed) onFailure();
    isFailing = !isSuccessful;
    return isSuccessful;
  }

  return {
    enqueue(key, value) {
      // Reinsertion keeps the keys in the order of their newest change.
      dirtyValues.delete(key);
      dirtyValues.set(key, value);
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
