import type { Card } from '../../data/cardLibrary';
import type { Rating, UserData, ViewOrigin } from '../../storage/records';
import { findView, updateView, type ViewKey } from '../../storage/viewPages';
import type { LocalDate, Timestamp } from '../../utils/localDate';
import { applyRating } from '../cards/rating';
import { storeView } from '../cards/views';
import { addActiveDate } from '../progress/activeDays';
import { advanceStreak } from '../progress/streak';
import { awardXp, XP_AWARDS } from '../progress/xp';

/** The transition at the end of the timer. It applies once to a View. */
export function completeView(
  data: UserData,
  origin: ViewOrigin,
  dwellMs: number,
  { isoTime, localDate }: Timestamp,
): UserData {
  if (findView(data.viewPages, origin)?.isCompleted) return data;
  const stored = storeView(data, origin, isoTime);
  return {
    ...stored,
    viewPages: updateView(stored.viewPages, origin, { isCompleted: true, dwellMs }),
    progress: awardXp(advanceStreak(data.progress, localDate), XP_AWARDS.completedView, localDate),
    activeMonths: addActiveDate(data.activeMonths, localDate),
  };
}

/** A rating in the Feed: it needs a completed View, and the View's first one earns XP. */
export function rateView(
  data: UserData,
  key: ViewKey,
  card: Card,
  rating: Rating,
  today: LocalDate,
): UserData {
  const view = findView(data.viewPages, key);
  if (!view?.isCompleted) return data;
  const rated = applyRating(data, card, rating, view);
  if (view.rating !== null) return rated;
  return { ...rated, progress: awardXp(data.progress, XP_AWARDS.firstRating, today) };
}

export function recordDwellTime(data: UserData, key: ViewKey, dwellMs: number): UserData {
  const view = findView(data.viewPages, key);
  if (!view || view.dwellMs >= dwellMs) return data;
  return { ...data, viewPages: updateView(data.viewPages, key, { dwellMs }) };
}
