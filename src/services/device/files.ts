import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { Files } from '../types';
import { getErrorCode } from './getErrorCode';
import { prepareTemporaryFile } from './temporaryFiles';

const JSON_MIME_TYPE = 'application/json';

/** Some Android document providers give a JSON file one of the generic types. */
const PICKABLE_MIME_TYPES = [JSON_MIME_TYPE, 'application/octet-stream', 'text/plain'];

/** The codes of iOS and Android. */
const PICKER_CANCELED_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (PICKER_CANCELED_CODES.includes(getErrorCode(error))) return null;
    throw error;
  }
}

function findUnusedFileName(directory: Directory, fileName: string): string {
  const baseName = fileName.replace(/\.json$/, '');
  let candidateName = fileName;
  for (let copyNumber = 1; new File(directory, candidateName).exists; copyNumber += 1) {
    candidateName = `${baseName} (${copyNumber}).json`;
  }
  return candidateName;
}

export const files: Files = {
  async createFile(fileName) {
    const directory = await pickDirectory();
    if (!directory) return null;
    // iOS rejects a name that is in use. Android's document provider numbers it.
    const unusedName = Platform.OS === 'ios' ? findUnusedFileName(directory, fileName) : fileName;
    const file = directory.createFile(unusedName, JSON_MIME_TYPE);
    return {
      append: async (text) => file.write(text, { append: true }),
      delete: async () => file.delete(),
    };
  },

  async pickFile() {
    const { result: file } = await File.pickFileAsync({ mimeTypes: PICKABLE_MIME_TYPES });
    if (!file) return null;
    // iOS returns a copy, which the app must delete. Android returns the user's own file.
    if (Platform.OS === 'ios') {
      await file.move(prepareTemporaryFile('picked.json'), { overwrite: true });
    }
    return { byteCount: file.size, readText: () => file.text() };
  },
};
