import { createTimestamp, type Timestamp } from '../utils/localDate';
import type { Clock } from './types';

/** The current instant in the device's current time zone. */
export function readTimestamp(clock: Clock): Timestamp {
  return createTimestamp(clock.getTime(), clock.getRegion().timeZone);
}
