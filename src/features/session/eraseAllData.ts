import type { Services } from '../../services/types';
import { eraseStorage } from '../../storage/eraseStorage';
import type { UserDataStore } from '../../storage/userDataStore';
import type { SerialQueue } from '../../utils/scheduling';

/** Attempts every part even when one fails. Resolves to true when all succeeded. */
export async function eraseAllData(
  store: UserDataStore | null,
  { storage, notifier, sharing }: Pick<Services, 'storage' | 'notifier' | 'sharing'>,
  runNotifierTask: SerialQueue,
): Promise<boolean> {
  await store?.close();
  const results = await Promise.allSettled([
    runNotifierTask(() => notifier.cancelAll()),
    sharing.deleteTemporaryFiles(),
    eraseStorage(storage),
  ]);
  return results.every((result) => result.status === 'fulfilled');
}
