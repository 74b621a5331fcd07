import * as Notifications from 'expo-notifications';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { ButtonRow, ControlButton, Note, Section } from '../controls/primitives';
import type { NotificationControlsProps } from '../host';

export function NotificationControls({
  closeControls,
}: NotificationControlsProps): React.JSX.Element {
  const [requests, setRequests] = useState<Notifications.NotificationRequest[]>([]);
  const [firstRequest] = requests;

  useEffect(() => {
    void Notifications.getAllScheduledNotificationsAsync().then(setRequests);
  }, []);

  function deliverCopy({ content: { body, data } }: Notifications.NotificationRequest): void {
    closeControls();
    void Notifications.scheduleNotificationAsync({ content: { body, data }, trigger: null });
  }

  return (
    <Section title="Notifications">
      <Note>{requests.length} scheduled</Note>
      <ButtonRow>
        <ControlButton label="Change permission" onPress={() => void Linking.openSettings()} />
        {firstRequest && (
          <ControlButton label="Deliver one now" onPress={() => deliverCopy(firstRequest)} />
        )}
      </ButtonRow>
    </Section>
  );
}
