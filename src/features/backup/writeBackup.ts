import type { WritableFile } from '../../services/types';
import type { CardView, UserData } from '../../storage/records';
import { scanViews } from '../../storage/scanViews';
import type { UserDataStore } from '../../storage/userDataStore';
import { createTimeSlicer } from '../../utils/scheduling';
import { BACKUP_FORMAT, BACKUP_VERSION, type ProgressListener } from './backupFormat';

const VIEWS_PER_CHUNK = 400;

/** The reader takes a literal U+FFFD for a decoding error, so one in a step is escaped. */
function serializeJson(value: unknown): string {
  return JSON.stringify(value).replace(/\uFFFD/g, '\\ufffd');
}

function serializeHeader(data: UserData, createdAt: string): string {
  const fields = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    settings: data.settings,
    progress: data.progress,
    activeMonths: data.activeMonths,
    themePrefs: data.themePrefs,
    reminders: data.reminders.map(({ scheduledIds, ...reminder }) => reminder),
    cardStates: data.cardStates,
  };
  const lines = Object.entries(fields).map(([name, value]) => `"${name}": ${serializeJson(value)}`);
  return `{\n${lines.join(',\n')},\n"views": [`;
}

/** Writes every record to `file` and returns the View count. A failure deletes `file`. */
export async function writeBackup(
  store: UserDataStore,
  file: WritableFile,
  createdAt: string,
  onProgress: ProgressListener,
): Promise<number> {
  try {
    const views: CardView[] = [];
    await scanViews(store, (monthViews, fraction) => {
      for (const view of monthViews) views.push(view);
      onProgress(fraction / 2);
      return 'continue';
    });
    views.reverse();

    const yieldIfDue = createTimeSlicer();
    await file.append(serializeHeader(store.getData(), createdAt));
    for (let offset = 0; offset < views.length; offset += VIEWS_PER_CHUNK) {
      const lines = views.slice(offset, offset + VIEWS_PER_CHUNK).map(serializeJson);
      await file.append(`${offset === 0 ? '' : ','}\n${lines.join(',\n')}`);
      onProgress(0.5 + offset / views.length / 2);
      await yieldIfDue();
    }
    await file.append('\n]\n}\n');
    return views.length;
  } catch (error) {
    await file.delete();
    throw error;
  }
}
