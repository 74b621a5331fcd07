import { findCard } from '../../data/cardLibrary';
import type { ThemeId } from '../../data/themes';
import type { CardView } from '../../storage/records';

export type HistoryFilter =
  { kind: 'all' | 'favorites' | 'helpful' | 'steps' } | { kind: 'theme'; themeId: ThemeId };

type MatchFields = Pick<CardView, 'cardId' | 'rating' | 'nextStep'>;

const MINIMUM_HELPFUL_RATING = 2;

/** Folds case, accents and typographic quotation marks, which keyboards insert unasked. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

function matchesFilter(
  view: MatchFields,
  filter: HistoryFilter,
  favoriteIds: ReadonlySet<string>,
): boolean {
  switch (filter.kind) {
    case 'all':
      return true;
    case 'favorites':
      return favoriteIds.has(view.cardId);
    case 'helpful':
      return (view.rating ?? 0) >= MINIMUM_HELPFUL_RATING;
    case 'steps':
      return view.nextStep !== null;
    case 'theme':
      return findCard(view.cardId)?.themeId === filter.themeId;
  }
}

/** A View matches when it passes `filter` and its card or step holds each word of `query`. */
export function createHistoryMatcher(
  filter: HistoryFilter,
  query: string,
  favoriteIds: ReadonlySet<string>,
): (view: MatchFields) => boolean {
  const terms = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  const cardTextsById = new Map<string, string>();

  function matchesQuery({ cardId, nextStep }: MatchFields): boolean {
    const cardText = cardTextsById.get(cardId) ?? normalizeSearchText(findCard(cardId)?.text ?? '');
    cardTextsById.set(cardId, cardText);
    const stepText = nextStep === null ? '' : normalizeSearchText(nextStep);
    return terms.every((term) => cardText.includes(term) || stepText.includes(term));
  }

  return (view) =>
    matchesFilter(view, filter, favoriteIds) && (terms.length === 0 || matchesQuery(view));
}
