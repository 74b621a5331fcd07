import { createSeededGenerator } from '../../../../test/fakes/random';
import {
  createCardState,
  createData,
  createManualRecords,
  createReminderAt,
  listLibraryCards,
} from '../../../../test/support/builders';
import { selectReminderCards } from '../reminderCards';

const calmCards = listLibraryCards('calm');

function selectCards(mode, cardStates = []) {
  const data = createData({ ...createManualRecords('calm'), cardStates });
  const selections = selectReminderCards(
    data,
    createReminderAt(8, { mode }),
    createSeededGenerator(1),
  );
  return selections.map(({ card }) => card);
}

function createFavorite(cardId) {
  return createCardState(cardId, { favorite: true });
}

describe('surprise mode', () => {
  test('gives a different eligible card for each weekday', () => {
    const cards = selectCards('surprise');

    expect(new Set(cards).size).toBe(7);
    expect(calmCards).toEqual(expect.arrayContaining(cards));
  });

  test('leaves out cards rated below 0', () => {
    const states = calmCards.map((card, index) =>
      createCardState(card.id, { lastRating: index < 2 ? 0 : -1 }),
    );

    expect(new Set(selectCards('surprise', states))).toEqual(new Set(calmCards.slice(0, 2)));
  });

  test('still fills the week when every eligible card is rated below 0', () => {
    const states = calmCards.map((card) => createCardState(card.id, { lastRating: -1 }));

    expect(selectCards('surprise', states)).toHaveLength(7);
  });
});

describe('favorite mode', () => {
  test('repeats the favorites when there are fewer than weekdays', () => {
    const favorites = calmCards.slice(0, 3);

    const cards = selectCards(
      'favorite',
      favorites.map((card) => createFavorite(card.id)),
    );

    expect(cards).toHaveLength(7);
    expect(new Set(cards)).toEqual(new Set(favorites));
  });

  test.each([
    ['there is no favorite', []],
    ['the favorite is retired', [createFavorite('retired')]],
    [
      'the favorite is premium after a lapse',
      [createFavorite(listLibraryCards('calm', 'premium')[0].id)],
    ],
  ])('selects as surprise mode when %s', (_name, states) => {
    expect(selectCards('favorite', states)).toEqual(selectCards('surprise'));
  });
});
