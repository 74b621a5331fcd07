import { useEffect } from 'react';

import { useCalendar } from '../../contexts/CalendarContext';
import { useServices } from '../../contexts/ServicesContext';
import { useStore } from '../../contexts/StoreContext';
import { useIsForeground } from '../../contexts/useIsForeground';
import { applyEntitlement, confirmAnswer } from './entitlement';

/** Asks the store at launch, at each foreground and on its updates. */
export function useEntitlementVerification(): void {
  const { billing } = useServices();
  const store = useStore();
  const { getTimestamp } = useCalendar();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return;
    let newestRequestId = 0;

    async function verifyEntitlement(): Promise<void> {
      const requestId = ++newestRequestId;
      const entitlementAtRequest = store.getData().entitlement;
      // An error is not an answer, so the stored entitlement stays.
      const answer = await billing
        .getEntitlement()
        .then((entitlement) => confirmAnswer(billing, entitlementAtRequest.premium, entitlement))
        .catch(() => null);
      // A newer request, a purchase or a restore makes this answer stale.
      const isStale =
        requestId !== newestRequestId || store.getData().entitlement !== entitlementAtRequest;
      if (!answer || isStale) return;
      store.update((data) => applyEntitlement(data, answer, getTimestamp().isoTime));
    }

    void verifyEntitlement();
    const unsubscribe = billing.subscribeToUpdates(() => void verifyEntitlement());
    return () => {
      newestRequestId += 1;
      unsubscribe();
    };
  }, [billing, store, getTimestamp, isForeground]);
}
