import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { Clock, Region } from '../types';

function getRegion(): Region {
  const [{ regionCode }] = getLocales();
  const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTag: regionCode ? `en-${regionCode}` : 'en',
    timeZone: timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
    uses24HourClock: uses24hourClock ?? false,
    firstWeekday: (firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
  };
}

export const clock: Clock = {
  getTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  getRegion,
};
