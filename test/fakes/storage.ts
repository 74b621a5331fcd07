import type { KeyValueStorage } from '../../src/services/types';

/** Android writes a larger value without error and then fails on every read of it. */
export const MAX_READABLE_BYTES = 2 * 1024 * 1024;
export const CAPACITY_BYTES = 64 * 1024 * 1024;

export type StorageEntries = Record<string, string>;

/** A function decides for each operation. `getAllKeys` passes it the empty string. */
export type KeyOption<Value> = Value | ((key: string) => Value);

export interface FakeStorage extends KeyValueStorage {
  /** Every key passed to `getItem`, in order. */
  readonly readKeys: string[];
  /** Every key that `setItem` stored, in order. */
  readonly writtenKeys: string[];
  clearLogs(): void;
  setReadFailure(shouldFail: KeyOption<boolean>): void;
  /** Applies to `setItem` and to each key of `multiRemove`, which stops at the first failure. */
  setWriteFailure(shouldFail: KeyOption<boolean>): void;
  setReadDelay(delayMs: KeyOption<number>): void;
  setWriteDelay(delayMs: KeyOption<number>): void;
  getSnapshot(): StorageEntries;
  /**
   * Simulates a process kill: pending and later operations never take effect or settle. Returns
   * the storage of the next process, with no failures or delays.
   */
  kill(): FakeStorage;
}

interface Faults {
  shouldFail: KeyOption<boolean>;
  delayMs: KeyOption<number>;
}

function resolveOption<Value extends boolean | number>(
  option: KeyOption<Value>,
  key: string,
): Value {
  return typeof option === 'function' ? option(key) : option;
}

export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function createFakeStorage(initialEntries: StorageEntries = {}): FakeStorage {
  const rows = new Map<string, { value: string; byteCount: number }>();
  const readFaults: Faults = { shouldFail: false, delayMs: 0 };
  const writeFaults: Faults = { shouldFail: false, delayMs: 0 };
  const readKeys: string[] = [];
  const writtenKeys: string[] = [];
  let totalBytes = 0;
  let isKilled = false;

  function setRow(key: string, value: string): void {
    const byteCount = countBytes(value);
    const nextTotalBytes = totalBytes - (rows.get(key)?.byteCount ?? 0) + byteCount;
    if (nextTotalBytes > CAPACITY_BYTES) throw new Error(`Cannot write "${key}": disk is full.`);
    rows.set(key, { value, byteCount });
    totalBytes = nextTotalBytes;
  }

  async function runOperation<Result>(
    faults: Faults,
    key: string,
    operation: () => Result,
  ): Promise<Result> {
    const delayMs = resolveOption(faults.delayMs, key);
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (isKilled) return new Promise(() => undefined);
    if (resolveOption(faults.shouldFail, key)) throw new Error(`Storage failure for key "${key}".`);
    return operation();
  }

  function getSnapshot(): StorageEntries {
    return Object.fromEntries([...rows].map(([key, row]) => [key, row.value]));
  }

  for (const [key, value] of Object.entries(initialEntries)) setRow(key, value);

  return {
    getAllKeys: () => runOperation(readFaults, '', () => [...rows.keys()]),
    getItem(key) {
      readKeys.push(key);
      return runOperation(readFaults, key, () => {
        const row = rows.get(key);
        if (row && row.byteCount > MAX_READABLE_BYTES) {
          throw new Error(`Row "${key}" is too big to fit into CursorWindow.`);
        }
        return row?.value ?? null;
      });
    },
    setItem: (key, value) =>
      runOperation(writeFaults, key, () => {
        setRow(key, value);
        writtenKeys.push(key);
      }),
    async multiRemove(keys) {
      if (keys.length === 0) throw new Error('multiRemove requires a non-empty array of keys.');
      for (const key of keys) {
        await runOperation(writeFaults, key, () => {
          totalBytes -= rows.get(key)?.byteCount ?? 0;
          rows.delete(key);
        });
      }
    },

    readKeys,
    writtenKeys,
    clearLogs() {
      readKeys.length = 0;
      writtenKeys.length = 0;
    },
    setReadFailure(shouldFail) {
      readFaults.shouldFail = shouldFail;
    },
    setWriteFailure(shouldFail) {
      writeFaults.shouldFail = shouldFail;
    },
    setReadDelay(delayMs) {
      readFaults.delayMs = delayMs;
    },
    setWriteDelay(delayMs) {
      writeFaults.delayMs = delayMs;
    },
    getSnapshot,
    kill() {
      isKilled = true;
      return createFakeStorage(getSnapshot());
    },
  };
}
