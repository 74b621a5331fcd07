import {
  createCard,
  createCardState,
  createData,
  createManualRecords,
  createSettings,
  NOW,
  PREMIUM,
} from '../../../../test/support/builders';
import { createSeededGenerator } from '../../../../test/fakes/random';
import { HOUR_MS } from '../../../utils/localDate';
import { selectCard } from '../selection';
import { listSituationCards, SITUATIONS } from '../situations';

const time = Date.parse(NOW.isoTime);

function createCards(ids) {
  return [...ids].map((id) => createCard(id));
}

function createSeenState(cardId, hoursAgo, lastRating = null) {
  const lastSeenAt = new Date(time - hoursAgo * HOUR_MS).toISOString();
  return createCardState(cardId, { lastSeenAt, lastRating, seenCount: 1 });
}

/** The distinct ids that 500 selections return, sorted and joined. */
function collectSelectedIds(cards, records = {}, currentCardId = null) {
  const input = { cards, data: createData(records), currentCardId, time };
  const getRandom = createSeededGenerator(1);
  const ids = Array.from({ length: 500 }, () => selectCard({ ...input, getRandom })?.id);
  return [...new Set(ids)].sort().join('');
}

describe('tier and theme', () => {
  const cards = [
    createCard('a'),
    createCard('b', { tier: 'premium' }),
    createCard('c', { themeId: 'focus' }),
  ];

  test.each([
    ['a free user gets free cards only', {}, 'ac'],
    ['a premium user gets every card', { entitlement: PREMIUM }, 'abc'],
    ['manual mode gives the enabled themes only', createManualRecords('focus'), 'c'],
    [
      'automatic mode ignores the switches',
      { themePrefs: createManualRecords('focus').themePrefs },
      'ac',
    ],
    ['a theme without cards is never widened', createManualRecords('habits'), ''],
  ])('%s', (_name, records, expectedIds) => {
    expect(collectSelectedIds(cards, records)).toBe(expectedIds);
  });
});

describe('a card rated -3', () => {
  test.each([
    [167.9, 'b'],
    [168, 'ab'],
  ])('seen %d hours ago leaves the pool %j, however small', (hoursAgo, expectedIds) => {
    const cardStates = [createSeenState('a', hoursAgo, -3)];

    expect(collectSelectedIds(createCards('ab'), { cardStates })).toBe(expectedIds);
  });

  test('is not selected even when it is the only card', () => {
    const data = createData({ cardStates: [createSeenState('a', 1, -3)] });
    const input = { cards: createCards('a'), data, currentCardId: 'a', time };

    expect(selectCard({ ...input, getRandom: () => 0.5 })).toBeUndefined();
  });

  test('is the only rating that excludes a card', () => {
    const cardStates = [createSeenState('a', 1, -2)];

    expect(collectSelectedIds(createCards('ab'), { cardStates })).toBe('ab');
  });
});

describe('the current card', () => {
  test('is not selected again', () => {
    expect(collectSelectedIds(createCards('abc'), {}, 'a')).toBe('bc');
  });

  test('is selected again when it is the only one left', () => {
    const cardStates = [createSeenState('b', 1, -3)];

    expect(collectSelectedIds(createCards('ab'), { cardStates }, 'a')).toBe('a');
  });
});

describe('a recently seen card', () => {
  test.each([
    ['is excluded when 5 others remain', 'abcdef', 71.9, null, 'bcdef'],
    ['returns after 72 hours', 'abcdef', 72, null, 'abcdef'],
    ['stays when only 4 others would remain', 'abcde', 1, null, 'abcde'],
    ['stays when the current card would be the fifth', 'abcdef', 1, 'f', 'abcde'],
    ['is not excluded by a time from a clock set a year ahead', 'abcdef', -8760, null, 'abcdef'],
  ])('%s', (_name, ids, hoursAgo, currentCardId, expectedIds) => {
    const cardStates = [createSeenState('a', hoursAgo)];

    expect(collectSelectedIds(createCards(ids), { cardStates }, currentCardId)).toBe(expectedIds);
  });
});

describe('new cards first', () => {
  const settings = createSettings({ newCardsFirst: true });
  const cardStates = [createSeenState('a', 500)];

  test('is off by default', () => {
    expect(collectSelectedIds(createCards('ab'), { cardStates })).toBe('ab');
  });

  test('replaces a seen card with an unseen card of its theme', () => {
    expect(collectSelectedIds(createCards('ab'), { settings, cardStates })).toBe('b');
  });

  test('keeps a seen card when its theme has no unseen card that is allowed', () => {
    const cards = [
      createCard('a'),
      createCard('b', { tier: 'premium' }),
      createCard('c', { themeId: 'focus' }),
    ];

    expect(collectSelectedIds(cards, { settings, cardStates })).toBe('ac');
  });
});

describe('Right now', () => {
  test.each([
    ['Overthinking', ['overthinking', 'uncertainty']],
    ['Stuck', ['unstuck', 'confidence', 'purpose']],
    ['Depleted', ['burnout', 'self-compassion', 'boundaries']],
    ['Distracted', ['focus', 'habits']],
    ['Need a reset', ['calm', 'resilience']],
  ])('%s narrows the cards to %j', (name, themeIds) => {
    const cards = listSituationCards(SITUATIONS.find((situation) => situation.name === name));

    expect(new Set(cards.map((card) => card.themeId))).toEqual(new Set(themeIds));
  });

  test('gives no card when all of its themes are off', () => {
    const cards = listSituationCards(SITUATIONS.find(({ name }) => name === 'Distracted'));

    expect(collectSelectedIds(cards, createManualRecords('calm'))).toBe('');
  });
});
