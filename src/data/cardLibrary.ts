import boundaries from './cards/boundaries.json';
import burnout from './cards/burnout.json';
import calm from './cards/calm.json';
import confidence from './cards/confidence.json';
import focus from './cards/focus.json';
import habits from './cards/habits.json';
import overthinking from './cards/overthinking.json';
import purpose from './cards/purpose.json';
import resilience from './cards/resilience.json';
import selfCompassion from './cards/self-compassion.json';
import uncertainty from './cards/uncertainty.json';
import unstuck from './cards/unstuck.json';
import type { ThemeId } from './themes';

export interface Card {
  id: string;
  themeId: ThemeId;
  type: 'thought' | 'question' | 'reframe' | 'action';
  text: string;
  tier: 'free' | 'premium';
  contentVersion: number;
}

// JSON imports widen literals to `string`. The library test checks each record against `Card`.
export const CARDS = [
  focus,
  overthinking,
  confidence,
  boundaries,
  burnout,
  habits,
  selfCompassion,
  resilience,
  uncertainty,
  calm,
  purpose,
  unstuck,
].flat() as readonly Card[];

const cardsById = new Map(CARDS.map((card) => [card.id, card]));

/** Returns undefined for a retired card. */
export function findCard(cardId: string): Card | undefined {
  return cardsById.get(cardId);
}
