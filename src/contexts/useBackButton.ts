import { useEffect, useEffectEvent } from 'react';

import { useServices } from './ServicesContext';

/** Takes Android's back button from the navigator and earlier callers while `isEnabled`. */
export function useBackButton(onBack: () => void, isEnabled: boolean): void {
  const { lifecycle } = useServices();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (isEnabled) return lifecycle.subscribeToBackButton(() => handleBack());
  }, [lifecycle, isEnabled]);
}
