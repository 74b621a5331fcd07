import type { Sharing } from '../../src/services/types';
import type { DevStateStore } from '../devState';

export function createDevSharing(sharing: Sharing, devState: DevStateStore): Sharing {
  return {
    ...sharing,
    async captureImage(view) {
      if (devState.getValue().isCaptureFailing) {
        throw new Error('Capture failure: isCaptureFailing is true.');
      }
      return sharing.captureImage(view);
    },
  };
}
