import type { Files, ReadableFile } from '../../src/services/types';
import { countBytes } from './storage';

export type FileOperation = keyof Files | 'append';

export interface FakeFiles extends Files {
  /** The text of each file in the picked directory, by name. */
  readonly savedFiles: Map<string, string>;
  /** Sets what `pickFile` returns: a file, its text, or null (the default) for a cancel. */
  setPickedFile(file: ReadableFile | string | null): void;
  setDirectoryPickerCanceled(isCanceled: boolean): void;
  setFailure(operation: FileOperation, isFailing: boolean): void;
}

export function createReadableFile(text: string): ReadableFile {
  return { byteCount: countBytes(text), readText: async () => text };
}

export function createFakeFiles(): FakeFiles {
  const savedFiles = new Map<string, string>();
  const failures: Partial<Record<FileOperation, boolean>> = {};
  let pickedFile: ReadableFile | null = null;
  let isDirectoryPickerCanceled = false;

  function throwIfFailing(operation: FileOperation): void {
    if (failures[operation]) throw new Error(`File failure in ${operation}.`);
  }

  return {
    async createFile(fileName) {
      throwIfFailing('createFile');
      if (isDirectoryPickerCanceled) return null;
      let unusedName = fileName;
      for (let copyNumber = 1; savedFiles.has(unusedName); copyNumber += 1) {
        unusedName = fileName.replace(/(\.json)?$/, ` (${copyNumber}).json`);
      }
      savedFiles.set(unusedName, '');
      return {
        async append(text) {
          throwIfFailing('append');
          savedFiles.set(unusedName, savedFiles.get(unusedName) + text);
        },
        async delete() {
          savedFiles.delete(unusedName);
        },
      };
    },
    async pickFile() {
      throwIfFailing('pickFile');
      return pickedFile;
    },

    savedFiles,
    setPickedFile(file) {
      pickedFile = typeof file === 'string' ? createReadableFile(file) : file;
    },
    setDirectoryPickerCanceled(isCanceled) {
      isDirectoryPickerCanceled = isCanceled;
    },
    setFailure(operation, isFailing) {
      failures[operation] = isFailing;
    },
  };
}
