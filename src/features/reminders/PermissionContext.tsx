import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { useIsForeground } from '../../contexts/useIsForeground';
import { useRequiredContext } from '../../contexts/useRequiredContext';
import type { NotificationPermission } from '../../services/notifier';

interface PermissionState {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  requestPermission: () => void;
}

const PermissionContext = createContext<PermissionState | null>(null);

/** Reads the permission at each foreground, because the user can change it in system settings. */
export function PermissionProvider({ children }: { children: ReactNode }): ReactNode {
  const { notifier } = useServices();
  const showToast = useToast();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  useEffect(() => {
    if (!isForeground) return;
    // After a failure the Reminders screen offers the request again.
    notifier.getPermission().then(setPermission, () => setPermission('undetermined'));
  }, [notifier, isForeground]);

  const state = useMemo<PermissionState>(
    () => ({
      permission,
      requestPermission() {
        notifier
          .requestPermission()
          .then(setPermission, () =>
            showToast('Couldn’t ask to send notifications. Your reminder is saved.'),
          );
      },
    }),
    [permission, notifier, showToast],
  );
  return <PermissionContext value={state}>{children}</PermissionContext>;
}

export function useNotificationPermission(): PermissionState {
  return useRequiredContext(PermissionContext, 'PermissionContext');
}
