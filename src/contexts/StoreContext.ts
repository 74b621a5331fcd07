import { createContext } from 'react';

import type { UserDataStore } from '../storage/userDataStore';
import { useRequiredContext } from './useRequiredContext';

export const StoreContext = createContext<UserDataStore | null>(null);

export function useStore(): UserDataStore {
  return useRequiredContext(StoreContext, 'StoreContext');
}
