import { readBackup } from '../../src/features/backup/readBackup';
import { restoreBackup } from '../../src/features/backup/restoreBackup';
import { writeBackup } from '../../src/features/backup/writeBackup';
import type { UserData } from '../../src/storage/records';
import type { UserDataStore } from '../../src/storage/userDataStore';
import { createFakeFiles, createReadableFile } from '../fakes/files';
import { NOW } from './builders';
import { openStoreWith } from './store';

export function ignoreProgress(): void {}

export async function writeBackupText(store: UserDataStore): Promise<string> {
  const files = createFakeFiles();
  await writeBackup(store, (await files.createFile('backup.json'))!, NOW.isoTime, ignoreProgress);
  return files.savedFiles.get('backup.json')!;
}

export async function createBackupText(data: UserData): Promise<string> {
  return writeBackupText((await openStoreWith(data)).store);
}

export function readBackupText(text: string) {
  return readBackup(createReadableFile(text), ignoreProgress);
}

/** Returns the number of Views added. */
export async function restoreBackupText(store: UserDataStore, text: string): Promise<number> {
  return restoreBackup(store, await readBackupText(text), ignoreProgress);
}
