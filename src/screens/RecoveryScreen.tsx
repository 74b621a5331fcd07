import { useState, type ReactNode } from 'react';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { ScrollBody } from '../components/ScrollBody';
import { useSessionActions } from '../contexts/SessionContext';
import { EraseDialog } from '../features/session/EraseDialog';

export function RecoveryScreen(): ReactNode {
  const { reload } = useSessionActions();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  return (
    <Screen
      overlay={isConfirmingErase && <EraseDialog onClose={() => setIsConfirmingErase(false)} />}
    >
      <ScrollBody>
        <EmptyState
          icon="alert-circle"
          title="Couldn’t open your data"
          message="Nothing has been changed or removed. Trying again, or restarting your phone, usually helps."
        >
          <Button label="Try again" onPress={reload} />
          <Button
            label="Erase all data"
            variant="destructiveLink"
            onPress={() => setIsConfirmingErase(true)}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
