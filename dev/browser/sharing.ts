import { captureRef } from 'react-native-view-shot';

import { SHARE_IMAGE_PIXELS, type Sharing } from '../../src/services/types';
import type { Observable } from '../observable';

type SharedContent = { text: string } | { imageUri: string };

export interface ShareRequest {
  content: SharedContent;
  close: () => void;
}

/** Passes each share to `ShareSheet` through `shareRequest` and resolves when that closes. */
export function createSharing(shareRequest: Observable<ShareRequest | null>): Sharing {
  function showShareSheet(content: SharedContent): Promise<void> {
    return new Promise((resolve) => {
      function close(): void {
        shareRequest.setValue(null);
        resolve();
      }
      shareRequest.setValue({ content, close });
    });
  }

  return {
    shareText: (text) => showShareSheet({ text }),
    captureImage: (view) =>
      captureRef(view, { format: 'png', result: 'data-uri', ...SHARE_IMAGE_PIXELS }),
    shareImage: (imageUri) => showShareSheet({ imageUri }),
    // A data URI has no file to delete.
    deleteTemporaryFiles: () => Promise.resolve(),
  };
}
