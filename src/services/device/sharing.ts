import { randomUUID } from 'expo-crypto';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { SHARE_IMAGE_PIXELS, type Sharing } from '../types';
import { deleteTemporaryFiles, prepareTemporaryFile } from './temporaryFiles';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async captureImage(view) {
    // view-shot takes the size in points on iOS and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    // view-shot's own temporary file would be in a directory that `Paths` does not expose.
    const base64 = await captureRef(view, {
      format: 'png',
      result: 'base64',
      width: SHARE_IMAGE_PIXELS.width / pixelsPerUnit,
      height: SHARE_IMAGE_PIXELS.height / pixelsPerUnit,
    });

    // A receiver that caches by URI would show an earlier card if the name were fixed.
    const file = prepareTemporaryFile(`stillstep-${randomUUID().slice(0, 8)}.png`);
    file.write(base64, { encoding: 'base64' });
    return file.uri;
  },

  shareImage: (uri) => shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }),

  deleteTemporaryFiles,
};
