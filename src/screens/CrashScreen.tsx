import type { ReactNode } from 'react';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { ScrollBody } from '../components/ScrollBody';

export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          icon="refresh-cw"
          title="Something went wrong"
          message="That’s on us. What you’ve saved is still on this phone."
        >
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
