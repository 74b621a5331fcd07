import * as fc from 'fast-check';

import { createSeededGenerator } from '../../../../test/fakes/random';
import {
  createCard,
  createCardState,
  createData,
  createSettings,
  NOW,
  PREMIUM,
  PROPERTY_OPTIONS,
} from '../../../../test/support/builders';
import { RATINGS } from '../../../storage/records';
import { HOUR_MS } from '../../../utils/localDate';
import { selectCard } from '../selection';

const THEME_IDS = ['calm', 'focus', 'habits'];
const time = Date.parse(NOW.isoTime);

const cardArbitrary = fc.record({
  themeId: fc.constantFrom(...THEME_IDS),
  tier: fc.constantFrom('free', 'free', 'premium'),
  lastRating: fc.constantFrom(null, -3, ...RATINGS),
  hoursAgo: fc.option(fc.nat(250)),
});

const scenarioArbitrary = fc.record({
  cards: fc
    .array(cardArbitrary, { maxLength: 24, size: 'max' })
    .map((cards) => cards.map((card, index) => ({ ...card, id: `card-${index}` }))),
  weights: fc.tuple(...THEME_IDS.map(() => fc.integer({ min: 2, max: 30 }).map((n) => n / 10))),
  enabledThemeIds: fc.subarray(THEME_IDS, { minLength: 1 }),
  themeMode: fc.constantFrom('auto', 'manual'),
  premium: fc.boolean(),
  currentCardId: fc.nat(8).map((index) => `card-${index}`),
  seed: fc.nat(),
});

function createInput(scenario, newCardsFirst) {
  const { cards, weights, enabledThemeIds, themeMode, premium, currentCardId, seed } = scenario;
  const data = createData({
    settings: createSettings({ themeMode, newCardsFirst }),
    entitlement: { ...PREMIUM, premium },
    themePrefs: THEME_IDS.map((themeId, index) => ({
      themeId,
      manualEnabled: enabledThemeIds.includes(themeId),
      learnedWeight: weights[index],
    })),
    cardStates: cards.map(({ id, lastRating, hoursAgo }) => {
      const lastSeenAt = hoursAgo === null ? null : new Date(time - hoursAgo * HOUR_MS).toJSON();
      return createCardState(id, { lastRating, lastSeenAt });
    }),
  });
  return {
    cards: cards.map(({ id, themeId, tier }) => createCard(id, { themeId, tier })),
    data,
    currentCardId,
    time,
    getRandom: createSeededGenerator(seed),
  };
}

/** The documented steps of selection, applied to the scenario's own fields. */
function listExpectedPool({ cards, premium, themeMode, enabledThemeIds, currentCardId }) {
  const wasSeenWithin = (card, hours) => card.hoursAgo !== null && card.hoursAgo < hours;
  const allowed = cards
    .filter((card) => premium || card.tier === 'free')
    .filter((card) => themeMode === 'auto' || enabledThemeIds.includes(card.themeId))
    .filter((card) => !(card.lastRating === -3 && wasSeenWithin(card, 168)));
  const others = allowed.filter((card) => card.id !== currentCardId);
  if (others.length === 0) return allowed;
  const notRecent = others.filter((card) => !wasSeenWithin(card, 72));
  return notRecent.length < 5 ? others : notRecent;
}

function getExpectedScore({ themeMode, weights }, card) {
  const themeWeight = themeMode === 'auto' ? weights[THEME_IDS.indexOf(card.themeId)] : 1;
  return themeWeight * (1 + 0.25 * (card.lastRating ?? 0));
}

test('a card comes from the documented pool, and is missing only when that is empty', () => {
  fc.assert(
    fc.property(scenarioArbitrary, fc.boolean(), (scenario, newCardsFirst) => {
      const poolIds = listExpectedPool(scenario).map((card) => card.id);

      const card = selectCard(createInput(scenario, newCardsFirst));

      expect(poolIds.length > 0 ? poolIds : [undefined]).toContain(card?.id);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 2000 },
  );
});

test('pick frequencies follow the score', () => {
  const drawCount = 4000;
  // The 0.8 to 1.2 factor is inside a ratio, which shifts a share by less than this.
  const jitterBias = 0.003;

  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const pool = listExpectedPool(scenario);
      fc.pre(pool.length >= 2);
      const input = createInput(scenario, false);
      const pickedIds = Array.from({ length: drawCount }, () => selectCard(input).id);

      const totalScore = pool.reduce((sum, card) => sum + getExpectedScore(scenario, card), 0);
      for (const card of pool) {
        const expectedShare = getExpectedScore(scenario, card) / totalScore;
        const share = pickedIds.filter((id) => id === card.id).length / drawCount;
        const standardError = Math.sqrt((expectedShare * (1 - expectedShare)) / drawCount);
        expect(Math.abs(share - expectedShare)).toBeLessThan(4 * standardError + jitterBias);
      }
    }),
    { ...PROPERTY_OPTIONS, numRuns: 30 },
  );
});
