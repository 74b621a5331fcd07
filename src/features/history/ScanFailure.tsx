import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';

export function ScanFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <Banner
      icon="alert-circle"
      tone="warning"
      title="Couldn’t read older history"
      message="It’s still on this phone, and nothing was changed."
      actions={[{ label: 'Try again', onPress: onRetry }]}
    />
  );
}
