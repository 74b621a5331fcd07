import { createCardState, listLibraryCards } from '../../../../test/support/builders';
import { listMostHelpfulCards, listMostHelpfulThemes } from '../mostHelpful';

function createRatedStates(themeId, ratings) {
  const cards = listLibraryCards(themeId);
  return ratings.map((lastRating, index) => createCardState(cards[index].id, { lastRating }));
}

describe('listMostHelpfulCards', () => {
  test.each([
    [
      [1, 3, 2, 1],
      [3, 2, 1],
    ],
    [[0, -1, null, 1], [1]],
  ])('from ratings %j lists %j', (ratings, expected) => {
    const cards = listMostHelpfulCards(createRatedStates('calm', ratings));

    expect(cards.map(({ rating }) => rating)).toEqual(expected);
  });

  test('breaks a tie by favorite, then by the most recently seen', () => {
    const [older, newer, favorite] = createRatedStates('calm', [2, 2, 2]);
    const states = [
      { ...older, lastSeenAt: '2027-01-01T09:00:00.000Z' },
      { ...newer, lastSeenAt: '2027-01-02T09:00:00.000Z' },
      { ...favorite, favorite: true },
    ];

    expect(listMostHelpfulCards(states).map(({ card }) => card.id)).toEqual(
      [favorite, newer, older].map((state) => state.cardId),
    );
  });

  test('leaves out a retired card', () => {
    expect(listMostHelpfulCards([createCardState('retired', { lastRating: 3 })])).toEqual([]);
  });
});

describe('listMostHelpfulThemes', () => {
  test('orders themes by their count of helpful cards', () => {
    const states = [...createRatedStates('calm', [3]), ...createRatedStates('focus', [1, 1, 0])];

    expect(listMostHelpfulThemes(states)).toMatchObject([
      { themeId: 'focus', helpfulCount: 2 },
      { themeId: 'calm', helpfulCount: 1 },
    ]);
  });

  test('leaves out a theme that did not help on balance', () => {
    expect(listMostHelpfulThemes(createRatedStates('calm', [1, 2, -3]))).toEqual([]);
  });
});
