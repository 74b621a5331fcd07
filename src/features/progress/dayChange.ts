import { getDayDifference, type LocalDate } from '../../utils/localDate';

/** Time zones span 26 hours, so travel can move the local date back by at most 2 days. */
const MAX_TRAVEL_DAYS = 2;

export type DayChange = 'first' | 'same' | 'next' | 'gap' | 'clockCorrection';

export function getDayChange(previousDate: LocalDate | null, today: LocalDate): DayChange {
  if (previousDate === null) return 'first';
  const difference = getDayDifference(previousDate, today);
  if (difference < -MAX_TRAVEL_DAYS) return 'clockCorrection';
  if (difference <= 0) return 'same';
  return difference === 1 ? 'next' : 'gap';
}
