import { useSyncExternalStore } from 'react';

import type { UserData } from '../storage/records';
import { useStore } from './StoreContext';

/** Renders again when the selected value changes. `select` must not create an object. */
export function useUserData<Value>(select: (data: UserData) => Value): Value {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => select(store.getData()));
}
