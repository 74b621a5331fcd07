import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useCalendar } from '../../contexts/CalendarContext';
import { useStore } from '../../contexts/StoreContext';
import { useIsForeground } from '../../contexts/useIsForeground';
import { useUserData } from '../../contexts/useUserData';
import { completeView, recordDwellTime } from './reflection';
import type { Display } from './useDisplayedCard';

const SECOND_MS = 1000;

export interface ReflectionTimer {
  durationMs: number;
  remainingSeconds: number;
  isRunning: boolean;
  isFinished: boolean;
}

/**
 * Counts the time that `display` is on screen and completes its View. It runs on the clock, not on
 * an animation, which would end at once under reduced motion.
 */
export function useReflectionTimer(display: Display, isCompleted: boolean): ReflectionTimer {
  const { origin, stopwatch } = display;
  const store = useStore();
  const { getTimestamp } = useCalendar();
  const durationSeconds = useUserData((data) => data.settings.reflectSeconds);
  const durationMs = durationSeconds * SECOND_MS;
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const isRunning = isVisible && !isCompleted;
  const [tick, setTick] = useState({ stopwatch, elapsedSeconds: 0 });

  useEffect(() => {
    if (!isVisible) return;
    stopwatch.start();
    return () => {
      stopwatch.pause();
      store.update((data) => recordDwellTime(data, origin, stopwatch.getElapsedMs()));
    };
  }, [isVisible, stopwatch, origin, store]);

  useEffect(() => {
    if (!isRunning) return;
    let timeout: ReturnType<typeof setTimeout>;

    function scheduleTick(): void {
      const elapsedMs = stopwatch.getElapsedMs();
      const elapsedSeconds = Math.floor(elapsedMs / SECOND_MS) + 1;
      const delayMs = Math.min(elapsedSeconds * SECOND_MS, durationMs) - elapsedMs;
      timeout = setTimeout(() => handleTick(elapsedSeconds), Math.max(0, delayMs));
    }

    function handleTick(elapsedSeconds: number): void {
      const elapsedMs = stopwatch.getElapsedMs();
      if (elapsedMs >= durationMs) {
        store.update((data) => completeView(data, origin, elapsedMs, getTimestamp()));
        if (durationMs > 0)
          AccessibilityInfo.announceForAccessibility('You can rate this card now');
        return;
      }
      // A timeout can fire a little early; the next one then covers the rest of the second.
      if (elapsedMs >= elapsedSeconds * SECOND_MS) setTick({ stopwatch, elapsedSeconds });
      scheduleTick();
    }

    scheduleTick();
    return () => clearTimeout(timeout);
  }, [isRunning, durationMs, stopwatch, origin, store, getTimestamp]);

  const elapsedSeconds = tick.stopwatch === stopwatch ? tick.elapsedSeconds : 0;
  return {
    durationMs,
    remainingSeconds: Math.max(1, durationSeconds - elapsedSeconds),
    isRunning,
    isFinished: isCompleted || durationMs === 0,
  };
}
