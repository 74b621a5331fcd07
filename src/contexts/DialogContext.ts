import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface DialogRequest {
  title: string;
  message: string;
  /** Without it, the dialog has only the button that closes it. */
  confirmation?: { label: string; isDestructive?: boolean; onConfirm: () => void };
  closeLabel?: string;
}

export type ShowDialog = (request: DialogRequest) => void;

export const DialogContext = createContext<ShowDialog | null>(null);

export function useDialog(): ShowDialog {
  return useRequiredContext(DialogContext, 'DialogContext');
}
