import { createView, listLibraryCards } from '../../../../test/support/builders';
import { createHistoryMatcher } from '../historyFilter';

const [calmCard] = listLibraryCards('calm');
const [focusCard] = listLibraryCards('focus');

const views = [
  createView('a', { cardId: calmCard.id, rating: 2 }),
  createView('b', { cardId: calmCard.id, rating: 1, nextStep: 'Meet Zoë at the Café' }),
  createView('c', { cardId: focusCard.id }),
  createView('d', { cardId: 'retired', rating: 3, nextStep: 'Don’t reply to Zoe (yet)' }),
];

function listMatchingIds(filter, query) {
  const matchesView = createHistoryMatcher(filter, query, new Set([focusCard.id]));
  return views.filter(matchesView).map((view) => view.id);
}

test.each([
  [{ kind: 'all' }, ['a', 'b', 'c', 'd']],
  [{ kind: 'favorites' }, ['c']],
  [{ kind: 'helpful' }, ['a', 'd']],
  [{ kind: 'steps' }, ['b', 'd']],
  [{ kind: 'theme', themeId: 'calm' }, ['a', 'b']],
])('filter %j matches %j', (filter, expectedIds) => {
  expect(listMatchingIds(filter, '')).toEqual(expectedIds);
});

test.each([
  ['card text in any case', focusCard.text.toUpperCase(), ['c']],
  ['a step without its accents', 'zoe', ['b', 'd']],
  ['a step with accents that it lacks', 'ZOË', ['b', 'd']],
  ['words in any order', ' cafe  zoe ', ['b']],
  ['either kind of apostrophe', "don't zoe", ['d']],
  ['punctuation literally', '(yet', ['d']],
  ['everything for blank text', '  ', ['a', 'b', 'c', 'd']],
  ['nothing when one word is missing', 'zoe xylophone', []],
])('search matches %s', (_name, query, expectedIds) => {
  expect(listMatchingIds({ kind: 'all' }, query)).toEqual(expectedIds);
});

test('search combines with the filter', () => {
  expect(listMatchingIds({ kind: 'helpful' }, 'zoe')).toEqual(['d']);
});
