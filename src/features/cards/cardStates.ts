import type { CardState, UserData } from '../../storage/records';
import { upsertItem } from '../../utils/collections';

export function findCardState(data: UserData, cardId: string): CardState | undefined {
  return data.cardStates.find((state) => state.cardId === cardId);
}

export function getCardState(data: UserData, cardId: string): CardState {
  return (
    findCardState(data, cardId) ?? {
      cardId,
      lastRating: null,
      learnedRating: 0,
      favorite: false,
      lastSeenAt: null,
      seenCount: 0,
    }
  );
}

export function indexCardStates(states: readonly CardState[]): Map<string, CardState> {
  return new Map(states.map((state) => [state.cardId, state]));
}

export function updateCardState(
  data: UserData,
  cardId: string,
  changes: Partial<CardState>,
): UserData {
  const state = { ...getCardState(data, cardId), ...changes };
  return {
    ...data,
    cardStates: upsertItem(data.cardStates, state, (other) => other.cardId === cardId),
  };
}

export function toggleFavorite(data: UserData, cardId: string): UserData {
  return updateCardState(data, cardId, { favorite: !getCardState(data, cardId).favorite });
}

export function listFavoriteIds(states: readonly CardState[]): string[] {
  return states.filter((state) => state.favorite).map((state) => state.cardId);
}

export function isDisliked(state: CardState | undefined): boolean {
  return (state?.lastRating ?? 0) < 0;
}
