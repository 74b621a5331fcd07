import { createContext } from 'react';

import type { SerialQueue } from '../utils/scheduling';
import { useRequiredContext } from './useRequiredContext';

export interface SessionActions {
  /** Reads the stored data again. */
  reload: () => void;
  eraseAllData: () => void;
  /** Marks the current notice as shown. */
  clearNotice: () => void;
  /** Orders every change of the system schedule, across an erase too. */
  runNotifierTask: SerialQueue;
}

export const SessionContext = createContext<SessionActions | null>(null);

export function useSessionActions(): SessionActions {
  return useRequiredContext(SessionContext, 'SessionContext');
}
