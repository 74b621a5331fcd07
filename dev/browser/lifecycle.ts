import { lifecycle as deviceLifecycle } from '../../src/services/device/lifecycle';
import type { Lifecycle } from '../../src/services/types';
import { createFakeLifecycle } from '../../test/fakes/lifecycle';

/** The Escape key stands in for Android's back button. */
export function createLifecycle(): Lifecycle {
  const { subscribeToBackButton, pressBackButton } = createFakeLifecycle();
  // The capture phase is used because a focused TextInput stops the event from bubbling.
  window.addEventListener('keydown', (event) => event.key === 'Escape' && pressBackButton(), true);
  return { ...deviceLifecycle, subscribeToBackButton };
}
