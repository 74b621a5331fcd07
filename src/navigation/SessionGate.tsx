import type { ReactNode } from 'react';

import { CalendarProvider } from '../contexts/CalendarContext';
import { StoreContext } from '../contexts/StoreContext';
import { useUserData } from '../contexts/useUserData';
import { useEntitlementVerification } from '../features/premium/useEntitlementVerification';
import { useLapseNotice } from '../features/premium/useLapseNotice';
import { PermissionProvider } from '../features/reminders/PermissionContext';
import { useReminderSchedule } from '../features/reminders/useReminderSchedule';
import type { SessionNotice, SessionState } from '../features/session/useSession';
import { useSessionNotice } from '../features/session/useSessionNotice';
import { useTemporaryFileCleanup } from '../features/share/useTemporaryFileCleanup';
import { StepSheetHost } from '../features/steps/StepSheetHost';
import { LoadingScreen } from '../screens/LoadingScreen';
import { RecoveryScreen } from '../screens/RecoveryScreen';
import { UpdateRequiredScreen } from '../screens/UpdateRequiredScreen';
import { RootNavigator } from './RootNavigator';

function BackgroundTasks(): ReactNode {
  useEntitlementVerification();
  useLapseNotice();
  useReminderSchedule();
  useTemporaryFileCleanup();
  return null;
}

function OpenSession(): ReactNode {
  // The tasks wait for Onboarding, so that nothing is stored after an erase until it ends.
  const isOnboarded = useUserData((data) => data.settings.onboarded);
  return (
    <CalendarProvider>
      <PermissionProvider>
        <StepSheetHost>
          <RootNavigator />
        </StepSheetHost>
        {isOnboarded && <BackgroundTasks />}
      </PermissionProvider>
    </CalendarProvider>
  );
}

/** Shows the app once its data is read, and otherwise the reason that it cannot. */
export function SessionGate({
  state,
  notice,
}: {
  state: SessionState;
  notice: SessionNotice | null;
}): ReactNode {
  useSessionNotice(notice);
  switch (state.status) {
    case 'loading':
      return <LoadingScreen label="Opening Stillstep" />;
    case 'erasing':
      return <LoadingScreen label="Erasing your data" />;
    case 'readFailed':
      return <RecoveryScreen />;
    case 'newerFormat':
      return <UpdateRequiredScreen />;
    case 'ready':
      return (
        <StoreContext value={state.store}>
          <OpenSession />
        </StoreContext>
      );
  }
}
