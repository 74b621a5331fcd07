import type { Card } from '../../data/cardLibrary';
import type { Rating, UserData } from '../../storage/records';
import { updateView, type ViewKey } from '../../storage/viewPages';
import { adjustThemeWeight } from '../themes/themePrefs';
import { getCardState, updateCardState } from './cardStates';

/** Rates `card` and, where there is one, `view`. The theme's weight changes by the difference. */
export function applyRating(
  data: UserData,
  card: Card,
  rating: Rating,
  view: ViewKey | undefined,
): UserData {
  const ratingDifference = rating - getCardState(data, card.id).learnedRating;
  const viewPages = view ? updateView(data.viewPages, view, { rating }) : data.viewPages;
  const learned = adjustThemeWeight({ ...data, viewPages }, card.themeId, ratingDifference);
  return updateCardState(learned, card.id, { lastRating: rating, learnedRating: rating });
}

/** "-2", "0", "+2": the form in accessible names. */
export function formatRating(rating: number): string {
  return rating > 0 ? `+${rating}` : String(rating);
}

/** As `formatRating`, with a minus sign as wide as the plus sign. */
export function formatRatingGlyphs(rating: number): string {
  return formatRating(rating).replace('-', '−');
}
