import { useCallback } from 'react';

import { useStore } from '../../contexts/StoreContext';
import { useToast } from '../../contexts/ToastContext';
import { findView, type ViewKey } from '../../storage/viewPages';
import { deleteView, insertView } from '../cards/views';

/** Deletes a View at once and offers Undo. */
export function useDeleteView(): (key: ViewKey) => void {
  const store = useStore();
  const showToast = useToast();
  return useCallback(
    (key) => {
      const view = findView(store.getData().viewPages, key);
      if (!view) return;
      store.update((data) => deleteView(data, view));
      showToast('Removed from History', {
        label: 'Undo',
        onPress: () => store.update((data) => insertView(data, view)),
      });
    },
    [store, showToast],
  );
}
