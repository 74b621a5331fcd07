import type { Card } from '../../data/cardLibrary';
import type { UserData } from '../../storage/records';
import { listEnabledThemeIds } from '../themes/themePrefs';

export function isTierAllowed(card: Card, data: UserData): boolean {
  return card.tier === 'free' || data.entitlement.premium;
}

/** The cards whose tier and theme are allowed. No other rule adds to them. */
export function listEligibleCards(cards: readonly Card[], data: UserData): Card[] {
  const enabledThemeIds = listEnabledThemeIds(data);
  return cards.filter(
    (card) => isTierAllowed(card, data) && enabledThemeIds.includes(card.themeId),
  );
}
