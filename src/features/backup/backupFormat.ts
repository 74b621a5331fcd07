import type { CardView, Records } from '../../storage/records';

export const BACKUP_FORMAT = 'stillstep-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 50_000_000;

/** The entitlement and the step draft are never in a backup. */
export type BackupRecords = Omit<Records, 'entitlement' | 'stepDraft'>;

export interface Backup extends BackupRecords {
  createdAt: string;
  views: readonly CardView[];
}

export type ProgressListener = (fraction: number) => void;

export type BackupErrorCode =
  | 'tooLarge'
  | 'unreadable'
  | 'empty'
  | 'wrongEncoding'
  | 'notBackup'
  | 'malformed'
  | 'newerVersion'
  | 'invalidRecord';

export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    /** The top-level field that failed validation, for `invalidRecord`. */
    readonly field?: keyof Backup,
  ) {
    super(`Backup rejected with code "${code}"${field ? ` in field "${field}"` : ''}.`);
  }
}
