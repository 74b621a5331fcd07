import { CARDS, findCard, type Card } from '../cardLibrary';
import { THEME_IDS } from '../themes';

const CARD_TYPES: Card['type'][] = ['thought', 'question', 'reframe', 'action'];
const CARD_TIERS: Card['tier'][] = ['free', 'premium'];
const CARD_FIELDS: (keyof Card)[] = ['contentVersion', 'id', 'text', 'themeId', 'tier', 'type'];

// Excluded from the similarity check, so that only content words are compared.
const STOP_WORDS = new Set(
  `a about an and are as at be been but by can could did do does for from had has have how i if in
  into is it it’s its me my not of on or so than that the their them then there they this to was
  were what when where which who will with would you you’re you’ve your`.split(/\s+/),
);

// Matches "isn’t X, it’s Y" and "is not X. It is Y", also with plural and second-person subjects.
const NEGATION_CONTRAST_PATTERN =
  /(\b(is|are|was)n’t|\b(is|are|was) not|’(s|re) not)\b[^.?]*[,;.] (it|they|you|that)(’s|’re| is| are| was)\b/i;

const BANNED_PATTERNS: [string, RegExp][] = [
  ['a stock phrase', /journey|embrac|best self|you(’ve)? got this|hold(s|ing)? space/i],
  ['a clinical term', /diagnos|disorder|symptom|therap|\btreatments?\b|medicat|\bdiet/i],
  ['a crisis term', /crisis|self-harm|suicid/i],
  ['a science claim', /scien(ce|tist)|(research|studies) (shows?|says?)|dopamine|cortisol/i],
  ['an exclamation mark', /!/],
  ['an emoji', /\p{Extended_Pictographic}/u],
  ['an em dash', /—/],
  ['a straight quote', /['"]/],
];

function findCardIds(predicate: (card: Card) => boolean): string[] {
  return CARDS.filter(predicate).map((card) => card.id);
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}’]+/gu) ?? [];
}

function getContentWords(text: string): Set<string> {
  return new Set(splitWords(text).filter((word) => !STOP_WORDS.has(word)));
}

function calculateJaccardIndex(first: Set<string>, second: Set<string>): number {
  const intersectionSize = [...first].filter((word) => second.has(word)).length;
  return intersectionSize / (first.size + second.size - intersectionSize);
}

function calculateMedian(values: number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)]! + sortedValues[Math.ceil(middleIndex)]!) / 2;
}

describe('card records', () => {
  it('have exactly the fields of Card', () => {
    const expectedFields = CARD_FIELDS.join();

    expect(findCardIds((card) => Object.keys(card).sort().join() !== expectedFields)).toEqual([]);
  });

  it('have a valid themeId', () => {
    expect(findCardIds((card) => !THEME_IDS.includes(card.themeId))).toEqual([]);
  });

  it('have a valid type', () => {
    expect(findCardIds((card) => !CARD_TYPES.includes(card.type))).toEqual([]);
  });

  it('have a valid tier', () => {
    expect(findCardIds((card) => !CARD_TIERS.includes(card.tier))).toEqual([]);
  });

  it('have a non-blank string as text', () => {
    expect(findCardIds(({ text }) => typeof text !== 'string' || text.trim() === '')).toEqual([]);
  });

  it('have a positive integer as contentVersion', () => {
    expect(
      findCardIds(({ contentVersion }) => !Number.isInteger(contentVersion) || contentVersion < 1),
    ).toEqual([]);
  });

  it('have an id made of the themeId and three digits', () => {
    expect(findCardIds((card) => !new RegExp(`^${card.themeId}-\\d{3}$`).test(card.id))).toEqual(
      [],
    );
  });

  it('have unique ids', () => {
    const ids = CARDS.map((card) => card.id);

    expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
  });
});

describe('card counts', () => {
  it('total 1,440', () => {
    expect(CARDS).toHaveLength(1440);
  });

  describe.each(THEME_IDS)('in %s', (themeId) => {
    it.each([
      { tier: 'free', expectedCount: 10 },
      { tier: 'premium', expectedCount: 20 },
    ])('are $expectedCount of each type in the $tier tier', ({ tier, expectedCount }) => {
      const cards = CARDS.filter((card) => card.themeId === themeId && card.tier === tier);
      const countsByType = Object.fromEntries(
        CARD_TYPES.map((type) => [type, cards.filter((card) => card.type === type).length]),
      );

      expect(countsByType).toEqual({
        thought: expectedCount,
        question: expectedCount,
        reframe: expectedCount,
        action: expectedCount,
      });
    });
  });
});

describe('card length', () => {
  it('is at most 280 characters', () => {
    expect(findCardIds((card) => card.text.length > 280)).toEqual([]);
  });

  it('is at most 180 characters for 95% of cards', () => {
    const shortCardCount = CARDS.filter((card) => card.text.length <= 180).length;

    expect(shortCardCount / CARDS.length).toBeGreaterThanOrEqual(0.95);
  });

  it('has a median of at most 24 words', () => {
    const wordCounts = CARDS.map((card) => splitWords(card.text).length);

    expect(calculateMedian(wordCounts)).toBeLessThanOrEqual(24);
  });
});

describe('card wording', () => {
  it('includes a question mark in every question card', () => {
    expect(findCardIds((card) => card.type === 'question' && !card.text.includes('?'))).toEqual([]);
  });

  it.each(BANNED_PATTERNS)('never includes %s', (_description, pattern) => {
    expect(findCardIds((card) => pattern.test(card.text))).toEqual([]);
  });
});

describe('card variety', () => {
  it('keeps the Jaccard index of content words below 0.6 for every pair of cards', () => {
    const entries = CARDS.map((card) => ({ id: card.id, words: getContentWords(card.text) }));

    const similarPairs = entries.flatMap((first, index) =>
      entries
        .slice(index + 1)
        .filter((second) => calculateJaccardIndex(first.words, second.words) >= 0.6)
        .map((second) => [first.id, second.id]),
    );

    expect(similarPairs).toEqual([]);
  });

  it('starts at most 4% of cards with the same two words', () => {
    const countsByOpening = new Map<string, number>();
    for (const card of CARDS) {
      const opening = splitWords(card.text).slice(0, 2).join(' ');
      countsByOpening.set(opening, (countsByOpening.get(opening) ?? 0) + 1);
    }

    expect([...countsByOpening].filter(([, count]) => count / CARDS.length > 0.04)).toEqual([]);
  });

  it('uses the "isn’t X, it’s Y" pattern in at most 3% of cards', () => {
    const matchCount = CARDS.filter((card) => NEGATION_CONTRAST_PATTERN.test(card.text)).length;

    expect(matchCount / CARDS.length).toBeLessThanOrEqual(0.03);
  });
});

describe('findCard', () => {
  it('returns the card with the given id', () => {
    const expectedCard = CARDS[0]!;

    expect(findCard(expectedCard.id)).toBe(expectedCard);
  });

  it('returns undefined for an id that is not in the library', () => {
    expect(findCard('focus-000')).toBeUndefined();
  });
});
