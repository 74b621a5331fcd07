import { findCard, type Card } from '../../data/cardLibrary';
import type { ThemeId } from '../../data/themes';
import type { CardState, Rating } from '../../storage/records';
import { compareStrings } from '../../utils/collections';

const LIST_LENGTH = 3;

export interface HelpfulCard {
  card: Card;
  rating: Rating;
  state: CardState;
}

export interface HelpfulTheme {
  themeId: ThemeId;
  /** The theme's cards with a last rating above 0. */
  helpfulCount: number;
}

function listRatedCards(states: readonly CardState[]): HelpfulCard[] {
  return states.flatMap((state) => {
    const card = findCard(state.cardId);
    return card && state.lastRating !== null ? [{ card, rating: state.lastRating, state }] : [];
  });
}

/** The best-rated cards. Favorites, then the most recently seen, win a tie. */
export function listMostHelpfulCards(states: readonly CardState[]): HelpfulCard[] {
  return listRatedCards(states)
    .filter(({ rating }) => rating > 0)
    .sort(
      (first, second) =>
        second.rating - first.rating ||
        Number(second.state.favorite) - Number(first.state.favorite) ||
        compareStrings(second.state.lastSeenAt ?? '', first.state.lastSeenAt ?? ''),
    )
    .slice(0, LIST_LENGTH);
}

/** The themes with a positive sum of last ratings, by their count of helpful cards. */
export function listMostHelpfulThemes(states: readonly CardState[]): HelpfulTheme[] {
  const totals = new Map<ThemeId, HelpfulTheme & { ratingSum: number }>();
  for (const { card, rating } of listRatedCards(states)) {
    const { themeId } = card;
    const total = totals.get(themeId) ?? { themeId, helpfulCount: 0, ratingSum: 0 };
    total.helpfulCount += rating > 0 ? 1 : 0;
    total.ratingSum += rating;
    totals.set(themeId, total);
  }
  return [...totals.values()]
    .filter((total) => total.ratingSum > 0)
    .sort(
      (first, second) =>
        second.helpfulCount - first.helpfulCount || second.ratingSum - first.ratingSum,
    )
    .slice(0, LIST_LENGTH);
}
