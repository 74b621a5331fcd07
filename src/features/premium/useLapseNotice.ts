import { useEffect } from 'react';

import { useDialog } from '../../contexts/DialogContext';
import { useStore } from '../../contexts/StoreContext';
import type { UserData } from '../../storage/records';
import { listEnabledReminders } from '../reminders/reminders';

function describeLapse(beforeLapse: UserData): string {
  const historyText = 'Every card you’ve seen stays in History.';
  return listEnabledReminders(beforeLapse.reminders).length > 1
    ? `${historyText} Your earliest reminder is still on; the others are saved and switched off.`
    : historyText;
}

/** Shows a dialog when the stored entitlement stops being premium. */
export function useLapseNotice(): void {
  const store = useStore();
  const showDialog = useDialog();

  useEffect(() => {
    let previous = store.getData();
    return store.subscribe(() => {
      const current = store.getData();
      if (previous.entitlement.premium && !current.entitlement.premium) {
        showDialog({ title: 'Premium has ended', message: describeLapse(previous) });
      }
      previous = current;
    });
  }, [store, showDialog]);
}
