import type { KeyValueStorage } from '../services/types';
import { getRecordKey } from './keys';

/**
 * Removes every key. `clear` is avoided because on iOS it drops the backup exclusion. Settings go
 * last, so that an interrupted erase never shows Onboarding over remaining data.
 */
export async function eraseStorage(storage: KeyValueStorage): Promise<void> {
  const settingsKey = getRecordKey('settings');
  const otherKeys = (await storage.getAllKeys()).filter((key) => key !== settingsKey);
  // AsyncStorage rejects an empty list of keys.
  if (otherKeys.length > 0) await storage.multiRemove(otherKeys);
  await storage.multiRemove([settingsKey]);
}
