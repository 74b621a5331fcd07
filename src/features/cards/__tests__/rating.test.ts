import {
  createCard,
  createData,
  createManualRecords,
  createView,
  getWeight,
  listViews,
} from '../../../../test/support/builders';
import { resetLearning } from '../../themes/themePrefs';
import { applyRating, formatRating, formatRatingGlyphs } from '../rating';

const card = createCard('calm-001');

function rateDistinctCards(ratings, initial = createData()) {
  return ratings.reduce(
    (data, rating, index) => applyRating(data, createCard(`card-${index}`), rating, undefined),
    initial,
  );
}

describe('the theme weight', () => {
  test.each([
    ['is exactly 1.6 after four ratings of +3', [3, 3, 3, 3], 1.6],
    ['falls by 0.05 a point', [-1, -2], 0.85],
    ['ignores a rating of 0', [0], 1],
    ['stops at 3', Array(20).fill(3), 3],
    ['stops at 0.2', Array(20).fill(-3), 0.2],
    ['leaves a limit at the next rating', [...Array(20).fill(3), -1], 2.95],
  ])('%s', (_name, ratings, expected) => {
    expect(getWeight(rateDistinctCards(ratings), 'calm')).toBe(expected);
  });

  test('of other themes stays', () => {
    expect(getWeight(rateDistinctCards([3]), 'focus')).toBe(1);
  });

  test('is also recorded in manual mode', () => {
    const initial = createData(createManualRecords('calm'));

    expect(getWeight(rateDistinctCards([2], initial), 'calm')).toBe(1.1);
  });

  test.each([
    [3, 3, 1.15],
    [3, 1, 1.05],
    [-3, 2, 1.1],
  ])('after rating a card %i and then %i is %d', (firstRating, secondRating, expected) => {
    const rated = applyRating(createData(), card, firstRating, undefined);

    expect(getWeight(applyRating(rated, card, secondRating, undefined), 'calm')).toBe(expected);
  });

  test('counts a rating after a reset as a first rating', () => {
    const reset = resetLearning(applyRating(createData(), card, 3, undefined));

    expect(getWeight(applyRating(reset, card, 2, undefined), 'calm')).toBe(1.1);
  });
});

describe('a rating outside the Feed', () => {
  const views = [createView('older', { rating: 1 }), createView('newest')];
  const initial = createData({ viewPages: { '2027-01/0': views } });

  test('updates the card and the given View only', () => {
    const data = applyRating(initial, card, -2, views[1]);

    expect(data.cardStates).toMatchObject([{ cardId: card.id, lastRating: -2 }]);
    expect(listViews(data).map((view) => view.rating)).toEqual([1, -2]);
  });

  test('earns no XP or streak', () => {
    expect(applyRating(initial, card, 3, views[1]).progress).toBe(initial.progress);
  });

  test('creates no View', () => {
    expect(listViews(applyRating(createData(), card, 3, undefined))).toEqual([]);
  });
});

test.each([
  [2, '+2', '+2'],
  [0, '0', '0'],
  [-3, '-3', '\u22123'],
])('rating %i is named %s and drawn as %s', (rating, name, glyphs) => {
  expect([formatRating(rating), formatRatingGlyphs(rating)]).toEqual([name, glyphs]);
});
