import { useState, type RefObject } from 'react';
import type { View } from 'react-native';

import { useDialog } from '../../contexts/DialogContext';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { useExclusiveTask } from '../../utils/useExclusiveTask';

interface ShareActions {
  isBusy: boolean;
  shareText: (text: string) => void;
  shareImage: (view: RefObject<View | null>) => void;
}

/** The system does not tell a cancel from a share, so success shows no message. */
export function useShare(onChooseText: () => void): ShareActions {
  const { sharing } = useServices();
  const showToast = useToast();
  const showDialog = useDialog();
  const [isBusy, setIsBusy] = useState(false);
  // Android rejects a second share while one is open.
  const runExclusively = useExclusiveTask();

  function runShare(share: () => Promise<void>): void {
    runExclusively(async () => {
      setIsBusy(true);
      await share().catch(() => showToast('Couldn’t open the share sheet. Please try again.'));
      setIsBusy(false);
    });
  }

  async function captureAndShare(view: RefObject<View | null>): Promise<void> {
    // A receiving app can read an image after its sheet closes, so it is deleted only now.
    // After a failure the next share or launch tries again.
    await sharing.deleteTemporaryFiles().catch(() => undefined);
    const uri = await sharing.captureImage(view).catch(() => null);
    if (uri !== null) return sharing.shareImage(uri);
    showDialog({
      title: "Couldn't create image",
      message: 'You can still share this card as text.',
      confirmation: { label: 'Share as text', onConfirm: onChooseText },
    });
  }

  return {
    isBusy,
    shareText: (text) => runShare(() => sharing.shareText(text)),
    shareImage: (view) => runShare(() => captureAndShare(view)),
  };
}
