import { createSeededGenerator } from '../../../test/fakes/random';
import { shuffleItems, toggleItem, upsertItem } from '../collections';

test('upsertItem replaces the first match in its position', () => {
  expect(upsertItem([1, 2, 4], 9, (item) => item % 2 === 0)).toEqual([1, 9, 4]);
});

test('upsertItem appends when nothing matches', () => {
  expect(upsertItem([1, 3], 9, (item) => item % 2 === 0)).toEqual([1, 3, 9]);
});

test.each([
  [[1, 2], 2, [1]],
  [[1, 2], 3, [1, 2, 3]],
])('toggleItem(%j, %i) gives %j', (items, item, expected) => {
  expect(toggleItem(items, item)).toEqual(expected);
});

test('shuffleItems produces every permutation and nothing else', () => {
  const getRandom = createSeededGenerator(1);
  const orders = Array.from({ length: 100 }, () => shuffleItems([1, 2, 3], getRandom).join(''));

  expect(new Set(orders)).toEqual(new Set(['123', '132', '213', '231', '312', '321']));
});
