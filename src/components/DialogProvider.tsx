import { useCallback, useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { DialogContext, type DialogRequest } from '../contexts/DialogContext';
import { OverlayHost } from './OverlayHost';
import { Sheet } from './Sheet';
import { SheetActions } from './SheetActions';
import { ThemedText } from './ThemedText';

function Dialog({ request, onClose }: { request: DialogRequest; onClose: () => void }): ReactNode {
  const { title, message, confirmation, closeLabel } = request;
  const isConfirmed = useRef(false);

  // A double tap can deliver two presses before the dialog unmounts.
  function confirmOnce(): void {
    if (isConfirmed.current) return;
    isConfirmed.current = true;
    onClose();
    confirmation?.onConfirm();
  }

  return (
    <Sheet
      title={title}
      isDialog
      onClose={onClose}
      footer={
        <SheetActions
          closeLabel={closeLabel}
          onClose={onClose}
          confirmation={confirmation && { ...confirmation, onConfirm: confirmOnce }}
        />
      }
    >
      <ThemedText tone="secondaryText">{message}</ThemedText>
    </Sheet>
  );
}

/** Shows dialogs one at a time, in order. A request replaces a waiting one with its title. */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [requests, setRequests] = useState<readonly DialogRequest[]>([]);
  const closeDialog = (title: string): void =>
    setRequests((current) => current.filter((request) => request.title !== title));

  const showDialog = useCallback((request: DialogRequest) => {
    Keyboard.dismiss();
    setRequests((current) => [...current.filter(({ title }) => title !== request.title), request]);
  }, []);

  const [request] = requests;
  return (
    <DialogContext value={showDialog}>
      <OverlayHost
        overlay={
          request && (
            <Dialog
              key={request.title}
              request={request}
              onClose={() => closeDialog(request.title)}
            />
          )
        }
      >
        {children}
      </OverlayHost>
    </DialogContext>
  );
}
