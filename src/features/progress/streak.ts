import type { ActiveMonth, Progress } from '../../storage/records';
import { addDays, type LocalDate } from '../../utils/localDate';
import { listActiveDates } from './activeDays';
import { getDayChange } from './dayChange';

/** Counts `today` as an active day. */
export function advanceStreak(progress: Progress, today: LocalDate): Progress {
  const change = getDayChange(progress.lastActiveDate, today);
  if (change === 'same') return progress;
  if (change === 'clockCorrection') return { ...progress, lastActiveDate: today };
  const currentStreak = change === 'next' ? progress.currentStreak + 1 : 1;
  return {
    ...progress,
    currentStreak,
    longestStreak: Math.max(progress.longestStreak, currentStreak),
    lastActiveDate: today,
  };
}

export interface StreakStatus {
  /** 0 before the first view and after a gap. */
  dayCount: number;
  /** True from a gap until the end of the first active day after it. */
  isReturning: boolean;
}

/** True when the last active day restarted the streak, and false when it was the user's first. */
function followsGap(progress: Progress, activeMonths: readonly ActiveMonth[]): boolean {
  const { currentStreak, longestStreak, lastActiveDate } = progress;
  if (currentStreak !== 1 || lastActiveDate === null) return false;
  // Travel or a corrected clock can add the previous day, or a later one, without any gap.
  const previousDate = addDays(lastActiveDate, -1);
  return longestStreak > 1 || listActiveDates(activeMonths).some((date) => date < previousDate);
}

export function getStreakStatus(
  progress: Progress,
  activeMonths: readonly ActiveMonth[],
  today: LocalDate,
): StreakStatus {
  const change = getDayChange(progress.lastActiveDate, today);
  if (change === 'gap') return { dayCount: 0, isReturning: true };
  return {
    dayCount: progress.currentStreak,
    isReturning: change === 'same' && followsGap(progress, activeMonths),
  };
}
