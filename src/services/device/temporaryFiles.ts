import { Directory, File, Paths } from 'expo-file-system';

/** One fixed directory, so that a later process finds the files of an earlier one. */
function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'temporary');
}

/** Creates the temporary directory and returns the location of `fileName` in it. */
export function prepareTemporaryFile(fileName: string): File {
  const directory = getTemporaryDirectory();
  directory.create({ idempotent: true, intermediates: true });
  return new File(directory, fileName);
}

export async function deleteTemporaryFiles(): Promise<void> {
  const directory = getTemporaryDirectory();
  if (directory.exists) directory.delete();
}
