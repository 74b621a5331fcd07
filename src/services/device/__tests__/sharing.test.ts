import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { sharing } from '../sharing';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const view = { current: null };

beforeEach(() => jest.mocked(captureRef).mockResolvedValue(btoa('image bytes')));

it('gives the share sheet the text and nothing else', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await sharing.shareText('one breath');
  expect(share.mock.calls).toEqual([[{ message: 'one breath' }]]);
});

it('requests 1080 × 1350 pixels in the unit of the platform', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  await sharing.captureImage(view);
  expect(captureRef).toHaveBeenLastCalledWith(view, {
    format: 'png',
    result: 'base64',
    ...Platform.select({
      ios: { width: 360, height: 450 },
      android: { width: 1080, height: 1350 },
    }),
  });
});

it('writes the decoded image to a PNG file', async () => {
  const uri = await sharing.captureImage(view);
  expect(uri).toMatch(/^file:\/\/.+\.png$/);
  expect(await new File(uri).text()).toBe('image bytes');
});

it('gives each image its own URI', async () => {
  expect(await sharing.captureImage(view)).not.toBe(await sharing.captureImage(view));
});

it('rejects when the view cannot be rendered', async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error('No view found'));
  await expect(sharing.captureImage(view)).rejects.toThrow('No view found');
});

it('shares an image with its PNG type', async () => {
  await sharing.shareImage('file:///card.png');
  expect(shareAsync).toHaveBeenCalledWith('file:///card.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});

describe('deleteTemporaryFiles', () => {
  it('deletes a captured image', async () => {
    const uri = await sharing.captureImage(view);
    await sharing.deleteTemporaryFiles();
    expect(new File(uri).exists).toBe(false);
  });

  it('deletes a file that an earlier process left', async () => {
    const file = new File(Paths.cache, 'temporary', 'earlier.png');
    file.create({ intermediates: true });
    await sharing.deleteTemporaryFiles();
    expect(file.exists).toBe(false);
  });

  it('keeps the rest of the cache', async () => {
    await sharing.captureImage(view);
    const file = new File(Paths.cache, 'font.ttf');
    file.create();
    await sharing.deleteTemporaryFiles();
    expect(file.exists).toBe(true);
  });

  it('succeeds when the directory does not exist', async () => {
    await sharing.deleteTemporaryFiles();
    expect(new Directory(Paths.cache, 'temporary').exists).toBe(false);
    await expect(sharing.deleteTemporaryFiles()).resolves.toBeUndefined();
  });
});
