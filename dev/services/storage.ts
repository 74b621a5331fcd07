import type { KeyValueStorage } from '../../src/services/types';
import { DEV_STATE_KEY, waitIfStalled, type DevState, type DevStateStore } from '../devState';

export interface DevStorage extends KeyValueStorage {
  /** Replaces all of the app's keys. The app's writes are ignored from then until a restart. */
  replaceEntries(entries: Record<string, string>): Promise<void>;
}

/** Hides the development state from the app and fails as `storageFailure` says. */
export function createDevStorage(storage: KeyValueStorage, devState: DevStateStore): DevStorage {
  let isReplaced = false;

  function throwIfFailing(operation: DevState['storageFailure']): void {
    if (devState.getValue().storageFailure !== operation) return;
    throw new Error(`Storage failure: storageFailure is "${operation}".`);
  }

  async function listAppKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key !== DEV_STATE_KEY);
  }

  return {
    async getAllKeys() {
      throwIfFailing('reads');
      await waitIfStalled(devState, 'storage');
      return listAppKeys();
    },
    async getItem(key) {
      throwIfFailing('reads');
      return storage.getItem(key);
    },
    async setItem(key, value) {
      throwIfFailing('writes');
      if (!isReplaced) await storage.setItem(key, value);
    },
    async multiRemove(keys) {
      throwIfFailing('writes');
      if (!isReplaced) await storage.multiRemove(keys);
    },

    async replaceEntries(entries) {
      isReplaced = true;
      const keys = await listAppKeys();
      if (keys.length > 0) await storage.multiRemove(keys);
      for (const [key, value] of Object.entries(entries)) await storage.setItem(key, value);
    },
  };
}
