import { CARDS, type Card } from '../../data/cardLibrary';
import type { Reminder, UserData } from '../../storage/records';
import { shuffleItems } from '../../utils/collections';
import { indexCardStates, isDisliked } from '../cards/cardStates';
import { isTierAllowed, listEligibleCards } from '../cards/eligibility';

function listCandidates(data: UserData, mode: Reminder['mode']): Card[] {
  const states = indexCardStates(data.cardStates);
  const favorites = CARDS.filter(
    (card) => states.get(card.id)?.favorite && isTierAllowed(card, data),
  );
  if (mode === 'favorite' && favorites.length > 0) return favorites;

  const eligible = listEligibleCards(CARDS, data);
  const notDisliked = eligible.filter((card) => !isDisliked(states.get(card.id)));
  return notDisliked.length > 0 ? notDisliked : eligible;
}

/** One card for each weekday of `reminder`. A card repeats only when there are too few. */
export function selectReminderCards(
  data: UserData,
  reminder: Reminder,
  getRandom: () => number,
): { weekday: number; card: Card }[] {
  const cards = shuffleItems(listCandidates(data, reminder.mode), getRandom);
  return reminder.weekdays.flatMap((weekday, index) => {
    const card = cards[index % cards.length];
    return card ? [{ weekday, card }] : [];
  });
}
