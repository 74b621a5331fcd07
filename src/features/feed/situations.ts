import { CARDS, type Card } from '../../data/cardLibrary';
import type { ThemeId } from '../../data/themes';
import type { UserData } from '../../storage/records';
import { listEnabledThemeIds } from '../themes/themePrefs';

/** A choice of "Right now". The first theme supplies its icon and color. */
export interface Situation {
  name: string;
  themeIds: readonly [ThemeId, ...ThemeId[]];
}

export const SITUATIONS: readonly Situation[] = [
  { name: 'Overthinking', themeIds: ['overthinking', 'uncertainty'] },
  { name: 'Stuck', themeIds: ['unstuck', 'confidence', 'purpose'] },
  { name: 'Depleted', themeIds: ['burnout', 'self-compassion', 'boundaries'] },
  { name: 'Distracted', themeIds: ['focus', 'habits'] },
  { name: 'Need a reset', themeIds: ['calm', 'resilience'] },
];

/** Every card fits when no situation is chosen. */
export function isInSituation(card: Card, situation: Situation | null): boolean {
  return situation?.themeIds.includes(card.themeId) ?? true;
}

export function listSituationCards(situation: Situation | null): readonly Card[] {
  return CARDS.filter((card) => isInSituation(card, situation));
}

/** The themes of `situation` that are switched on. */
export function listSituationThemeIds(data: UserData, situation: Situation): ThemeId[] {
  const enabledThemeIds = listEnabledThemeIds(data);
  return situation.themeIds.filter((themeId) => enabledThemeIds.includes(themeId));
}
