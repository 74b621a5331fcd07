import type { Lifecycle } from '../../src/services/types';
import type { Observable } from '../observable';

/**
 * Reports the app as in the background while the controls are open. Closing them then has the
 * effect of a return from the system settings: the app reads the clock, permission and store again.
 */
export function createDevLifecycle(
  lifecycle: Lifecycle,
  areControlsOpen: Observable<boolean>,
): Lifecycle {
  const isForeground = (): boolean => lifecycle.isForeground() && !areControlsOpen.getValue();

  return {
    isForeground,
    subscribeToForeground(listener) {
      let wasForeground = isForeground();
      function reportChange(): void {
        if (isForeground() === wasForeground) return;
        wasForeground = !wasForeground;
        listener(wasForeground);
      }
      const unsubscribeFromDevice = lifecycle.subscribeToForeground(reportChange);
      const unsubscribeFromControls = areControlsOpen.subscribe(reportChange);
      return () => {
        unsubscribeFromDevice();
        unsubscribeFromControls();
      };
    },
    subscribeToBackButton: lifecycle.subscribeToBackButton,
  };
}
