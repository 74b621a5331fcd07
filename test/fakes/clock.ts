import type { Clock, Region } from '../../src/services/types';

export const DEFAULT_TIME = '2027-01-11T09:00:00.000Z';

export const DEFAULT_REGION: Region = {
  languageTag: 'en-US',
  timeZone: 'UTC',
  uses24HourClock: false,
  firstWeekday: 0,
};

export interface FakeClock extends Clock {
  /** Sets the device clock to an ISO time or epoch milliseconds. Monotonic time is unaffected. */
  setTime(time: string | number): void;
  /** Moves the device clock. Monotonic time is unaffected. */
  shiftTime(durationMs: number): void;
  setRegion(changes: Partial<Region>): void;
}

/** Runs on `Date.now` and `performance.now`: install fake timers first, and they advance it. */
export function createFakeClock(
  initialTime: string | number = DEFAULT_TIME,
  initialRegion: Partial<Region> = {},
): FakeClock {
  let offsetMs = new Date(initialTime).getTime() - Date.now();
  let region = { ...DEFAULT_REGION, ...initialRegion };

  return {
    getTime: () => Date.now() + offsetMs,
    getMonotonicTime: () => performance.now(),
    getRegion: () => region,

    setTime(time) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
    shiftTime(durationMs) {
      offsetMs += durationMs;
    },
    setRegion(changes) {
      region = { ...region, ...changes };
    },
  };
}
