import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { files } from '../files';
import { deleteTemporaryFiles } from '../temporaryFiles';

const directory = new Directory(Paths.document, 'picked');

function writeFile(fileName, text) {
  const file = new File(directory, fileName);
  file.write(text);
  return file;
}

beforeEach(() => directory.create());

afterEach(async () => {
  jest.restoreAllMocks();
  directory.delete();
  await deleteTemporaryFiles();
});

describe('createFile', () => {
  let pickDirectory;

  beforeEach(() => {
    pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  });

  it('creates a JSON file in the picked directory', async () => {
    const createFile = jest.spyOn(directory, 'createFile');
    await files.createFile('backup.json');
    expect(createFile.mock.calls).toEqual([['backup.json', 'application/json']]);
  });

  it('appends chunks in order', async () => {
    const file = await files.createFile('backup.json');
    await file.append('["é",');
    await file.append('"🙂"]');
    expect(await new File(directory, 'backup.json').text()).toBe('["é","🙂"]');
  });

  it('deletes an incomplete file', async () => {
    const file = await files.createFile('backup.json');
    await file.delete();
    expect(directory.list()).toEqual([]);
  });

  it('numbers a used name on iOS and leaves that to the provider on Android', async () => {
    writeFile('backup.json', 'first');
    writeFile('backup (1).json', 'second');
    const createFile = jest.spyOn(directory, 'createFile').mockImplementation();
    await files.createFile('backup.json');
    const expectedName = Platform.select({ ios: 'backup (2).json', android: 'backup.json' });
    expect(createFile).toHaveBeenCalledWith(expectedName, 'application/json');
  });

  it('resolves to null when the picker is canceled', async () => {
    pickDirectory.mockRejectedValue({
      code: Platform.select({ ios: 'ERR_FILE_PICKING_CANCELLED', android: 'ERR_PICKER_CANCELLED' }),
    });
    expect(await files.createFile('backup.json')).toBeNull();
  });

  it('rejects when the picker fails', async () => {
    pickDirectory.mockRejectedValue(new Error('No activity'));
    await expect(files.createFile('backup.json')).rejects.toThrow('No activity');
  });
});

describe('pickFile', () => {
  function mockPicker(file) {
    return jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file, canceled: !file });
  }

  it('offers JSON and the generic types that a provider can give it', async () => {
    const pickFile = mockPicker(null);
    await files.pickFile();
    expect(pickFile).toHaveBeenCalledWith({
      mimeTypes: ['application/json', 'application/octet-stream', 'text/plain'],
    });
  });

  it('resolves to null when the picker is canceled', async () => {
    mockPicker(null);
    expect(await files.pickFile()).toBeNull();
  });

  it('gives the size and the text of the picked file', async () => {
    mockPicker(writeFile('backup.json', '["é"]'));
    const file = await files.pickFile();
    expect(file.byteCount).toBe(6);
    expect(await file.readText()).toBe('["é"]');
  });

  it('reads the second of two picked files', async () => {
    mockPicker(writeFile('first.json', 'first'));
    await files.pickFile();
    mockPicker(writeFile('second.json', 'second'));
    expect(await (await files.pickFile()).readText()).toBe('second');
  });

  it("treats the copy on iOS as temporary and keeps the user's file on Android", async () => {
    const file = writeFile('backup.json', '{}');
    mockPicker(file);
    await files.pickFile();
    await deleteTemporaryFiles();
    expect(file.exists).toBe(Platform.OS === 'android');
  });
});
