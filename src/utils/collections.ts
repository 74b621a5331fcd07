/** Replaces the first item that matches with `item`, or appends `item`. */
export function upsertItem<Item>(
  items: readonly Item[],
  item: Item,
  isMatch: (candidate: Item) => boolean,
): Item[] {
  const matchIndex = items.findIndex(isMatch);
  if (matchIndex === -1) return [...items, item];
  return items.map((candidate, index) => (index === matchIndex ? item : candidate));
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function shuffleItems<Item>(items: readonly Item[], getRandom: () => number): Item[] {
  return items
    .map((item) => ({ item, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Orders by code unit, which is chronological for ISO dates and times. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
