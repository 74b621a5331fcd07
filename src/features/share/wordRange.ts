export interface Word {
  text: string;
  /** The offset of the word in its text, in code units. */
  offset: number;
}

/** Inclusive word indexes. `isAwaitingEnd` is true after the first of two taps. */
export interface WordRange {
  firstIndex: number;
  lastIndex: number;
  isAwaitingEnd: boolean;
}

/** Splits at white space only, so that no range ends inside a surrogate pair. */
export function splitWords(text: string): Word[] {
  return Array.from(text.matchAll(/\S+/g), (match) => ({ text: match[0], offset: match.index }));
}

export function selectAllWords(words: readonly Word[]): WordRange {
  return { firstIndex: 0, lastIndex: words.length - 1, isAwaitingEnd: false };
}

/** One tap starts a range and the next one ends it, in either direction. */
export function selectWord(range: WordRange, index: number): WordRange {
  if (!range.isAwaitingEnd) return { firstIndex: index, lastIndex: index, isAwaitingEnd: true };
  return {
    firstIndex: Math.min(range.firstIndex, index),
    lastIndex: Math.max(range.firstIndex, index),
    isAwaitingEnd: false,
  };
}

export function getSelectedText(text: string, range: WordRange): string {
  const words = splitWords(text);
  return text.slice(words[range.firstIndex]?.offset, words[range.lastIndex + 1]?.offset).trimEnd();
}
