import { getCalendars, getLocales, Weekday } from 'expo-localization';

import { getLocalDate } from '../../utils/localDate';
import type { Clock, Region } from '../types';

/** Hermes has its own list of time zone names and throws a RangeError for any other. */
function isSupportedTimeZone(timeZone: string): boolean {
  try {
    getLocalDate(0, timeZone);
    return true;
  } catch {
    return false;
  }
}

function resolveTimeZone(deviceTimeZone: string | null): string {
  if (deviceTimeZone && isSupportedTimeZone(deviceTimeZone)) return deviceTimeZone;
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function getRegion(): Region {
  const [{ regionCode }] = getLocales();
  const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTag: regionCode ? `en-${regionCode}` : 'en',
    timeZone: resolveTimeZone(timeZone),
    uses24HourClock: uses24hourClock ?? false,
    firstWeekday: (firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
  };
}

export const clock: Clock = {
  getTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  getRegion,
};
