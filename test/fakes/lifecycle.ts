import type { Lifecycle } from '../../src/services/types';

export interface FakeLifecycle extends Lifecycle {
  /** Notifies subscribers when `isForeground` is a change. */
  setForeground(isForeground: boolean): void;
  /** Returns false when no listener consumed the press. */
  pressBackButton(): boolean;
}

export function createFakeLifecycle(): FakeLifecycle {
  const foregroundListeners = new Set<(isForeground: boolean) => void>();
  const backListeners: (() => void)[] = [];
  let isInForeground = true;

  return {
    isForeground: () => isInForeground,
    subscribeToForeground(listener) {
      foregroundListeners.add(listener);
      return () => {
        foregroundListeners.delete(listener);
      };
    },
    subscribeToBackButton(listener) {
      backListeners.push(listener);
      return () => {
        const index = backListeners.lastIndexOf(listener);
        if (index !== -1) backListeners.splice(index, 1);
      };
    },

    setForeground(isForeground) {
      if (isForeground === isInForeground) return;
      isInForeground = isForeground;
      [...foregroundListeners].forEach((listener) => listener(isForeground));
    },
    pressBackButton() {
      const listener = backListeners[backListeners.length - 1];
      listener?.();
      return listener !== undefined;
    },
  };
}
