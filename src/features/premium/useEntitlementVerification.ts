import { useEffect } from 'react';

import { useCalendar } from '../../contexts/CalendarContext';
import { useDialog } from '../../contexts/DialogContext';
import { useServices } from '../../contexts/ServicesContext';
import { useStore } from '../../contexts/StoreContext';
import { useIsForeground } from '../../contexts/useIsForeground';
import { listEnabledReminders } from '../reminders/reminders';
import { applyEntitlement, confirmAnswer } from './entitlement';

/** Asks the store at launch, at each foreground and on its updates, and reports a lapse once. */
export function useEntitlementVerification(): void {
  const { billing } = useServices();
  const store = useStore();
  const showDialog = useDialog();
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

  useEffect(() => {
    let previous = store.getData();
    return store.subscribe(() => {
      const { entitlement, reminders } = previous;
      previous = store.getData();
      if (!entitlement.premium || previous.entitlement.premium) return;
      const reminderText =
        listEnabledReminders(reminders).length > 1
          ? ' Your earliest reminder is still on; the others are saved and switched off.'
          : '';
      showDialog({
        title: 'Premium has ended',
        message: `Every card you’ve seen stays in History.${reminderText}`,
      });
    });
  }, [store, showDialog]);
}
