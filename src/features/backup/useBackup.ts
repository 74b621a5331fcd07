import { useState } from 'react';

import { useCalendar } from '../../contexts/CalendarContext';
import { useDialog, type DialogRequest } from '../../contexts/DialogContext';
import { useServices } from '../../contexts/ServicesContext';
import { useStore } from '../../contexts/StoreContext';
import { formatCount } from '../../utils/format';
import { useExclusiveTask } from '../../utils/useExclusiveTask';
import type { Backup, ProgressListener } from './backupFormat';
import { describeBackup, describeReadError } from './backupMessages';
import { readBackup } from './readBackup';
import { restoreBackup } from './restoreBackup';
import { writeBackup } from './writeBackup';

/** Progress moves in this many steps, so that long work causes few renders. */
const PROGRESS_STEP_COUNT = 20;

export interface BackupProgress {
  title: string;
  fraction: number;
}

interface BackupActions {
  progress: BackupProgress | null;
  saveBackup: () => void;
  pickBackup: () => void;
}

/** The dialog that ends a task, or null when the user canceled the picker. */
type TaskResult = Promise<DialogRequest | null>;

export function useBackup(): BackupActions {
  const { files } = useServices();
  const store = useStore();
  const calendar = useCalendar();
  const showDialog = useDialog();
  const [title, setTitle] = useState<string | null>(null);
  const [fraction, setFraction] = useState(0);
  const runExclusively = useExclusiveTask();

  function startProgress(progressTitle: string): ProgressListener {
    setTitle(progressTitle);
    setFraction(0);
    return (value) => setFraction(Math.floor(value * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT);
  }

  function runTask(task: () => TaskResult, describeError: (error: unknown) => DialogRequest): void {
    runExclusively(async () => {
      const dialog = await task().catch(describeError);
      setTitle(null);
      if (dialog) showDialog(dialog);
    });
  }

  async function saveToPickedDirectory(): TaskResult {
    const { isoTime, localDate } = calendar.getTimestamp();
    const file = await files.createFile(`stillstep-backup-${localDate}.json`);
    if (!file) return null;
    const viewCount = await writeBackup(store, file, isoTime, startProgress('Saving your backup'));
    return {
      title: 'Backup saved',
      message: `It holds ${formatCount(viewCount, 'reflection')}, your ratings and your settings.`,
    };
  }

  async function mergeBackup(backup: Backup): TaskResult {
    const addedCount = await restoreBackup(store, backup, startProgress('Restoring your backup'));
    return {
      title: 'Backup restored',
      message:
        addedCount > 0
          ? `${formatCount(addedCount, 'reflection')} added to your History.`
          : 'Your History already had everything in this backup.',
    };
  }

  async function readPickedFile(): TaskResult {
    const file = await files.pickFile();
    if (!file) return null;
    const backup = await readBackup(file, startProgress('Checking the file'));
    const onConfirm = (): void =>
      runTask(
        () => mergeBackup(backup),
        () => ({
          title: 'Restore didn’t finish',
          message:
            'Stillstep couldn’t use this phone’s storage. Nothing was lost. Free up some space and restore again.',
        }),
      );
    return {
      title: 'Restore this backup?',
      message: describeBackup(backup, calendar),
      confirmation: { label: 'Restore', onConfirm },
    };
  }

  return {
    progress: title === null ? null : { title, fraction },
    saveBackup: () =>
      runTask(saveToPickedDirectory, () => ({
        title: 'Couldn’t save the backup',
        message: 'Your data is unchanged. Check that there’s free space, or try another folder.',
      })),
    pickBackup: () =>
      runTask(readPickedFile, (error) => ({
        title: 'Can’t restore this file',
        message: describeReadError(error),
      })),
  };
}
