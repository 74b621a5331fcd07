import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { useUserData } from '../../contexts/useUserData';
import { useNotificationPermission } from './PermissionContext';

export function PermissionBanner(): ReactNode {
  const { notifier } = useServices();
  const showToast = useToast();
  const { permission, requestPermission } = useNotificationPermission();
  const hasEnabledReminder = useUserData((data) => data.reminders.some(({ enabled }) => enabled));
  const canRequest = permission === 'undetermined' && hasEnabledReminder;
  if (permission !== 'denied' && !canRequest) return null;

  const settingsAction = {
    label: 'Open settings',
    onPress: () => {
      notifier
        .openSettings()
        .catch(() =>
          showToast('Couldn’t open settings. Look for Stillstep in your phone’s Settings app.'),
        );
    },
  };
  const requestAction = { label: 'Allow notifications', onPress: requestPermission };

  return (
    <Banner
      icon="bell-off"
      tone="warning"
      title="Notifications are off"
      message="Your reminders are saved, but they can’t reach you yet."
      actions={canRequest ? [requestAction, settingsAction] : [settingsAction]}
    />
  );
}
