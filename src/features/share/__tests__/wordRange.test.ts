import { CARDS } from '../../../data/cardLibrary';
import { getSelectedText, selectAllWords, selectWord, splitWords } from '../wordRange';

const TEXT = 'Stop,  breathe 🙂\nand start again.';

test('the default selection of every card is its whole text', () => {
  const texts = CARDS.map((card) => card.text);

  expect(texts.map((text) => getSelectedText(text, selectAllWords(splitWords(text))))).toEqual(
    texts,
  );
});

test.each([
  ['one tap selects one word', [1], 'breathe'],
  ['two taps select the exact substring', [0, 3], 'Stop,  breathe 🙂\nand'],
  ['the second tap may come before the first', [5, 4], 'start again.'],
  ['a range that ends on an emoji keeps it whole', [1, 2], 'breathe 🙂'],
  ['a third tap starts a new range', [0, 3, 4], 'start'],
])('%s', (_name, wordIndexes, expected) => {
  const range = wordIndexes.reduce(selectWord, selectAllWords(splitWords(TEXT)));

  expect(getSelectedText(TEXT, range)).toBe(expected);
});
