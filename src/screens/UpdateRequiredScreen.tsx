import type { ReactNode } from 'react';

import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { ScrollBody } from '../components/ScrollBody';

export function UpdateRequiredScreen(): ReactNode {
  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          icon="arrow-up"
          title="Please update Stillstep"
          message="Your data was saved by a newer version. It’s safe, and will open once you update the app from your store."
        />
      </ScrollBody>
    </Screen>
  );
}
