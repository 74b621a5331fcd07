import { DAILY_XP_LIMIT, type Progress } from '../../storage/records';
import type { LocalDate } from '../../utils/localDate';
import { getDayChange } from './dayChange';

export const XP_AWARDS = { completedView: 5, firstRating: 3, firstStep: 5 } as const;

export function getDailyXp(progress: Progress, today: LocalDate): number {
  return getDayChange(progress.dailyXpDate, today) === 'same' ? progress.dailyXp : 0;
}

/** Awards `amount`, or as much of it as the day's limit leaves. */
export function awardXp(progress: Progress, amount: number, today: LocalDate): Progress {
  const dailyXp = getDailyXp(progress, today);
  const award = Math.min(amount, DAILY_XP_LIMIT - dailyXp);
  if (award === 0) return progress;
  const isSameDay = getDayChange(progress.dailyXpDate, today) === 'same';
  return {
    ...progress,
    xp: progress.xp + award,
    dailyXp: dailyXp + award,
    dailyXpDate: isSameDay ? progress.dailyXpDate : today,
  };
}
