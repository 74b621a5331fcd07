import type { Clock } from '../../services/types';

export interface Stopwatch {
  start(): void;
  pause(): void;
  getElapsedMs(): number;
}

/** Runs on the monotonic clock, so a change of the device's time has no effect. */
export function createStopwatch(clock: Clock): Stopwatch {
  let accumulatedMs = 0;
  let startTime: number | null = null;

  function getElapsedMs(): number {
    const runningMs = startTime === null ? 0 : clock.getMonotonicTime() - startTime;
    return Math.round(accumulatedMs + runningMs);
  }

  return {
    start() {
      startTime ??= clock.getMonotonicTime();
    },
    pause() {
      accumulatedMs = getElapsedMs();
      startTime = null;
    },
    getElapsedMs,
  };
}
