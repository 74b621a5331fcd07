import type { ReadableFile } from '../../services/types';
import type { CardView } from '../../storage/records';
import { parseViews, RECORD_PARSERS } from '../../storage/schemas';
import { isIsoTime, isObject, type Parsed } from '../../storage/validators';
import { createTimeSlicer } from '../../utils/scheduling';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupError,
  MAX_BACKUP_BYTES,
  type Backup,
  type ProgressListener,
} from './backupFormat';
import { splitJsonArray } from './splitJsonArray';

async function readBackupText(file: ReadableFile): Promise<string> {
  if (file.byteCount > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
  const fileText = await file.readText().catch(() => {
    throw new BackupError('unreadable');
  });
  // `trim` also removes a byte-order mark.
  const text = fileText.trim();
  if (text === '') throw new BackupError('empty');
  // Decoded as UTF-8, a UTF-16 file has a NUL beside each ASCII character.
  if (text.includes([...BACKUP_FORMAT].join('\0'))) throw new BackupError('wrongEncoding');
  if (!text.includes(BACKUP_FORMAT)) throw new BackupError('notBackup');
  // A decoder substitutes U+FFFD for bytes that are not UTF-8; restoring them would garble steps.
  if (text.includes('\uFFFD')) throw new BackupError('wrongEncoding');
  return text;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError('malformed');
  }
}

function requireIntact<Value>(field: keyof Backup, { value, isIntact }: Parsed<Value>): Value {
  if (!isIntact) throw new BackupError('invalidRecord', field);
  return value;
}

/** Notification ids belong to one phone, so those in a file are ignored. */
function clearScheduledIds(reminders: unknown): unknown {
  return Array.isArray(reminders)
    ? reminders.map((reminder: object) => ({ ...reminder, scheduledIds: [] }))
    : reminders;
}

function parseDocument(document: unknown): Backup {
  if (!isObject(document) || document.format !== BACKUP_FORMAT) throw new BackupError('notBackup');
  const { version, createdAt } = document;
  if (Number(version) > BACKUP_VERSION) throw new BackupError('newerVersion');
  if (version !== BACKUP_VERSION) throw new BackupError('notBackup');
  if (!isIsoTime(createdAt)) throw new BackupError('invalidRecord', 'createdAt');

  const parsers = RECORD_PARSERS;
  return {
    createdAt: String(createdAt),
    settings: requireIntact('settings', parsers.settings(document.settings)),
    progress: requireIntact('progress', parsers.progress(document.progress)),
    activeMonths: requireIntact('activeMonths', parsers.activeMonths(document.activeMonths)),
    cardStates: requireIntact('cardStates', parsers.cardStates(document.cardStates)),
    themePrefs: requireIntact('themePrefs', parsers.themePrefs(document.themePrefs)),
    reminders: requireIntact('reminders', parsers.reminders(clearScheduledIds(document.reminders))),
    views: requireIntact('views', parseViews(document.views)),
  };
}

/** Validates the whole of `file` and changes nothing. Rejects with `BackupError`. */
export async function readBackup(
  file: ReadableFile,
  onProgress: ProgressListener,
): Promise<Backup> {
  const { remainder, chunks } = await splitJsonArray(await readBackupText(file), 'views');
  const backup = parseDocument(parseJson(remainder));

  const yieldIfDue = createTimeSlicer();
  const viewsById = new Map<string, CardView>(backup.views.map((view) => [view.id, view]));
  for (const [index, chunk] of chunks.entries()) {
    for (const view of requireIntact('views', parseViews(parseJson(chunk)))) {
      if (viewsById.has(view.id)) throw new BackupError('invalidRecord', 'views');
      viewsById.set(view.id, view);
    }
    onProgress((index + 1) / chunks.length);
    await yieldIfDue();
  }
  return { ...backup, views: [...viewsById.values()] };
}
