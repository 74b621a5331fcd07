import { useCallback, useRef } from 'react';

/**
 * Returns a function that starts `task` unless an earlier one is still running. State cannot guard
 * this, because the second press of a double tap can precede the next render.
 */
export function useExclusiveTask(): (task: () => Promise<void>) => void {
  const isRunning = useRef(false);
  return useCallback((task) => {
    if (isRunning.current) return;
    isRunning.current = true;
    void task().finally(() => {
      isRunning.current = false;
    });
  }, []);
}
