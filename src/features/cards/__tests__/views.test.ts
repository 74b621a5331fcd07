import { createSampleData } from '../../../../dev/sampleData';
import { createData, createView, listViews } from '../../../../test/support/builders';
import { listFavoriteIds, toggleFavorite } from '../cardStates';
import { deleteView, insertView } from '../views';

const keptView = createView('kept');
const view = createView('deleted', { rating: 3, nextStep: 'Call Dad' });
const initial = createSampleData({ views: [keptView, view] });

describe('deleteView', () => {
  const data = deleteView(initial, view);

  test('removes the View with its step', () => {
    expect(listViews(data)).toEqual([keptView]);
  });

  test('decrements seenCount and keeps the rest of the card state', () => {
    expect(data.cardStates).toEqual([{ ...initial.cardStates[0], seenCount: 1 }]);
  });

  test.each(['progress', 'activeMonths', 'themePrefs'])('keeps %s', (name) => {
    expect(data[name]).toBe(initial[name]);
  });

  test('applies once', () => {
    expect(deleteView(data, view)).toBe(data);
  });
});

describe('insertView', () => {
  test('undoes a deletion', () => {
    expect(insertView(deleteView(initial, view), view)).toEqual(initial);
  });

  test('never duplicates a View', () => {
    expect(insertView(initial, view)).toBe(initial);
  });
});

test('toggleFavorite adds a card to the favorites and removes it again', () => {
  const added = toggleFavorite(createData(), 'calm-001');

  expect(listFavoriteIds(added.cardStates)).toEqual(['calm-001']);
  expect(listFavoriteIds(toggleFavorite(added, 'calm-001').cardStates)).toEqual([]);
});
