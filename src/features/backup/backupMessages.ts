import { formatCount, formatFullDate } from '../../utils/format';
import { getLocalDate } from '../../utils/localDate';
import type { Region } from '../../services/types';
import { listFavoriteIds } from '../cards/cardStates';
import { BackupError, MAX_BACKUP_BYTES, type Backup, type BackupErrorCode } from './backupFormat';

const FIELD_NAMES: Record<keyof Backup, string> = {
  createdAt: 'date',
  settings: 'settings',
  progress: 'streak and XP',
  activeMonths: 'calendar',
  cardStates: 'ratings and favorites',
  themePrefs: 'themes',
  reminders: 'reminders',
  views: 'history',
};

const ERROR_CAUSES: Record<BackupErrorCode, string> = {
  tooLarge: `This file is larger than ${MAX_BACKUP_BYTES / 1_000_000} MB, the most that Stillstep can restore.`,
  unreadable:
    'This file couldn’t be opened as text. Check that it’s a Stillstep backup and fully downloaded.',
  empty: 'This file is empty.',
  wrongEncoding: 'This file was saved with another text encoding. Save it as UTF-8 and try again.',
  notBackup: 'This file isn’t a Stillstep backup, or wasn’t saved as UTF-8 text.',
  malformed: 'This backup is cut short or damaged. Try another copy of it.',
  newerVersion:
    'This backup comes from a newer version of Stillstep. Update the app and try again.',
  invalidRecord: 'This backup has an entry that isn’t valid.',
};

export function describeReadError(error: unknown): string {
  const { code, field } = error instanceof BackupError ? error : new BackupError('unreadable');
  const location = field ? ` It’s in the ${FIELD_NAMES[field]}.` : '';
  return `${ERROR_CAUSES[code]}${location} Nothing on this phone was changed.`;
}

export function describeBackup(backup: Backup, { timeZone, languageTag }: Region): string {
  const date = formatFullDate(getLocalDate(Date.parse(backup.createdAt), timeZone), languageTag);
  const stepCount = backup.views.filter((view) => view.nextStep !== null).length;
  const contents = [
    formatCount(backup.views.length, 'reflection'),
    formatCount(stepCount, 'step'),
    formatCount(listFavoriteIds(backup.cardStates).length, 'favorite'),
  ].join(', ');
  const reminders = formatCount(backup.reminders.length, 'reminder');
  return `Saved on ${date}, with ${contents} and ${reminders}.\n\nIt will be added to what’s on this phone. Nothing here is removed.`;
}
