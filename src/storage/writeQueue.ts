import type { KeyValueStorage } from '../services/types';
import { createSerialQueue } from '../utils/scheduling';
import { serializeValue } from './storedValue';

const RETRY_DELAY_MS = 1000;
const FAILURE_REPORT_INTERVAL_MS = 10_000;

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

/** `onFailure` runs when a write fails, at most once an interval while writes keep failing. */
export function createWriteQueue(storage: KeyValueStorage, onFailure: () => void): WriteQueue {
  const dirtyValues = new Map<string, unknown>();
  const lastKeys = new Set<string>();
  const runSerially = createSerialQueue();
  let nextReportTime = 0;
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
    if (failedKeys.size === 0) {
      nextReportTime = 0;
      return true;
    }
    if (performance.now() >= nextReportTime) {
      nextReportTime = performance.now() + FAILURE_REPORT_INTERVAL_MS;
      onFailure();
    }
    return false;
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
