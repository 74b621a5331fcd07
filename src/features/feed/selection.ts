import type { Card } from '../../data/cardLibrary';
import type { CardState, UserData } from '../../storage/records';
import { HOUR_MS } from '../../utils/localDate';
import { indexCardStates } from '../cards/cardStates';
import { listEligibleCards } from '../cards/eligibility';
import { getThemePref } from '../themes/themePrefs';

const DISLIKED_EXCLUSION_MS = 168 * HOUR_MS;
const RECENT_EXCLUSION_MS = 72 * HOUR_MS;
const MINIMUM_POOL_SIZE = 5;

export interface SelectionInput {
  cards: readonly Card[];
  data: UserData;
  currentCardId: string | null;
  time: number;
  getRandom: () => number;
}

type CardStates = ReadonlyMap<string, CardState>;

function listCandidates(input: SelectionInput, states: CardStates): Card[] {
  const { cards, data, currentCardId, time } = input;

  // The absolute value keeps a time from a clock that was set far ahead from excluding a card.
  function wasSeenWithin(card: Card, durationMs: number): boolean {
    const lastSeenAt = states.get(card.id)?.lastSeenAt;
    return !!lastSeenAt && Math.abs(time - Date.parse(lastSeenAt)) < durationMs;
  }

  const allowed = listEligibleCards(cards, data).filter(
    (card) => states.get(card.id)?.lastRating !== -3 || !wasSeenWithin(card, DISLIKED_EXCLUSION_MS),
  );
  const others = allowed.length > 1 ? allowed.filter((card) => card.id !== currentCardId) : allowed;
  const notRecent = others.filter((card) => !wasSeenWithin(card, RECENT_EXCLUSION_MS));
  return notRecent.length >= MINIMUM_POOL_SIZE ? notRecent : others;
}

function sampleCard(
  candidates: readonly Card[],
  { data, getRandom }: SelectionInput,
  states: CardStates,
): Card | undefined {
  const isAutomatic = data.settings.themeMode === 'auto';
  const scores = candidates.map((card) => {
    const themeWeight = isAutomatic ? getThemePref(data.themePrefs, card.themeId).learnedWeight : 1;
    const cardFactor = 1 + 0.25 * (states.get(card.id)?.lastRating ?? 0);
    return themeWeight * cardFactor * (0.8 + 0.4 * getRandom());
  });

  let remainder = getRandom() * scores.reduce((sum, score) => sum + score, 0);
  for (const [index, score] of scores.entries()) {
    remainder -= score;
    if (remainder < 0) return candidates[index];
  }
  return candidates[candidates.length - 1];
}

/** Returns undefined when no card is eligible or every eligible card was rated -3 this week. */
export function selectCard(input: SelectionInput): Card | undefined {
  const states = indexCardStates(input.data.cardStates);
  const candidates = listCandidates(input, states);
  const sampled = sampleCard(candidates, input, states);

  const isUnseen = (card: Card): boolean => !states.get(card.id)?.lastSeenAt;
  if (!sampled || !input.data.settings.newCardsFirst || isUnseen(sampled)) return sampled;
  const unseen = candidates.filter((card) => card.themeId === sampled.themeId && isUnseen(card));
  return sampleCard(unseen, input, states) ?? sampled;
}
