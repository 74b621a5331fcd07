import { useEffect } from 'react';

import { useDialog } from '../../contexts/DialogContext';
import { useSessionActions } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import type { SessionNotice } from './useSession';

/** Shows `notice` and clears it, so that a remount does not show it again. */
export function useSessionNotice(notice: SessionNotice | null): void {
  const showToast = useToast();
  const showDialog = useDialog();
  const { clearNotice } = useSessionActions();

  useEffect(() => {
    if (!notice) return;
    clearNotice();
    switch (notice.kind) {
      case 'writeFailed':
        return showToast('Couldn’t save to this phone. Your change is kept, and we’ll try again.');
      case 'repaired':
        return showDialog({
          title: 'Some data was damaged',
          message:
            'Part of what Stillstep had saved couldn’t be read. Everything else is here, and a copy of the damaged part is kept on this phone.',
        });
      case 'eraseFailed':
        return showDialog({
          title: 'Not everything was erased',
          message: 'Some data or reminders couldn’t be removed. Please erase again from Settings.',
        });
    }
  }, [notice, showToast, showDialog, clearNotice]);
}
