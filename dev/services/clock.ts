import type { Clock } from '../../src/services/types';
import type { DevStateStore } from '../devState';

export function createDevClock(clock: Clock, devState: DevStateStore): Clock {
  return {
    getTime: () => clock.getTime() + devState.getValue().clockOffsetMs,
    getMonotonicTime: () => clock.getMonotonicTime(),
    getRegion: () => ({ ...clock.getRegion(), ...devState.getValue().region }),
  };
}
