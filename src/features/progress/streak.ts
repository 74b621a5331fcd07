import type { ActiveMonth, Progress } from '../../storage/records';
import type { LocalDate } from '../../utils/localDate';
import { countActiveDays } from './activeDays';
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

export function getStreakStatus(
  progress: Progress,
  activeMonths: readonly ActiveMonth[],
  today: LocalDate,
): StreakStatus {
  const change = getDayChange(progress.lastActiveDate, today);
  if (change === 'gap') return { dayCount: 0, isReturning: true };
  const hasEarlierStreak = progress.longestStreak > 1 || countActiveDays(activeMonths) > 1;
  return {
    dayCount: progress.currentStreak,
    isReturning: change === 'same' && progress.currentStreak === 1 && hasEarlierStreak,
  };
}
