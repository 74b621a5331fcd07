import type { Sharing } from '../../src/services/types';

type CapturedView = Parameters<Sharing['captureImage']>[0]['current'];

export interface FakeSharing extends Sharing {
  readonly sharedTexts: string[];
  readonly sharedImageUris: string[];
  readonly capturedViews: CapturedView[];
  /** The captured images that are not deleted yet. */
  readonly temporaryUris: string[];
  setFailure(method: keyof Sharing, isFailing: boolean): void;
}

export function createFakeSharing(): FakeSharing {
  const sharedTexts: string[] = [];
  const sharedImageUris: string[] = [];
  const capturedViews: CapturedView[] = [];
  const temporaryUris: string[] = [];
  const failures: Partial<Record<keyof Sharing, boolean>> = {};

  function throwIfFailing(method: keyof Sharing): void {
    if (failures[method]) throw new Error(`Sharing failure in ${method}.`);
  }

  return {
    async shareText(text) {
      throwIfFailing('shareText');
      sharedTexts.push(text);
    },
    async captureImage(view) {
      throwIfFailing('captureImage');
      if (!view.current) throw new Error('Cannot capture a view that is not mounted.');
      capturedViews.push(view.current);
      const uri = `file:///cache/temporary/image-${capturedViews.length}.png`;
      temporaryUris.push(uri);
      return uri;
    },
    async shareImage(uri) {
      throwIfFailing('shareImage');
      if (!temporaryUris.includes(uri)) throw new Error(`File "${uri}" does not exist.`);
      sharedImageUris.push(uri);
    },
    async deleteTemporaryFiles() {
      throwIfFailing('deleteTemporaryFiles');
      temporaryUris.length = 0;
    },

    sharedTexts,
    sharedImageUris,
    capturedViews,
    temporaryUris,
    setFailure(method, isFailing) {
      failures[method] = isFailing;
    },
  };
}
