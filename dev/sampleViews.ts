import { CARDS } from '../src/data/cardLibrary';
import type { ThemeId } from '../src/data/themes';
import type { CardView, Rating } from '../src/storage/records';
import { addDays, type LocalDate } from '../src/utils/localDate';
import { createSeededGenerator, formatSequentialId } from '../test/fakes/random';

export interface SampleViewOptions {
  viewCount: number;
  viewsPerDay: number;
  /** The date of the newest View. Times are in UTC. */
  endDate: LocalDate;
  /** Premium histories include premium cards. */
  premium: boolean;
  /** The probability that an earlier day has no View. */
  missedDayRate: number;
  seed: number;
}

const MINUTE_MS = 60_000;
const DAY_START_MINUTES = 7 * 60;
const DAY_LENGTH_MINUTES = 14 * 60;
const STEP_RATE = 0.2;

const PREFERRED_THEME_IDS: readonly ThemeId[] = ['calm', 'overthinking', 'focus'];
const PREFERRED_RATINGS: readonly (Rating | null)[] = [null, 0, 1, 1, 2, 2, 3, 3];
const OTHER_RATINGS: readonly (Rating | null)[] = [null, null, -3, -2, -1, -1, 0, 0, 1, 1, 2, 3];

const STEPS = [
  'Walk around the block before opening email',
  'Write the first paragraph, badly',
  'Tell Sam that Thursday doesn’t work for me',
  'Leave the phone in the kitchen tonight',
  'Book the dentist',
  'Close the laptop at six',
  'Ask Priya what she meant instead of guessing',
  'Eat lunch away from the desk',
  'Put the running shoes by the door',
  'Call Dad on the way home',
];

/** Oldest first. */
export function createSampleViews(options: SampleViewOptions): CardView[] {
  const { viewCount, viewsPerDay, premium, missedDayRate, seed } = options;
  const getRandom = createSeededGenerator(seed);
  const cards = CARDS.filter((card) => premium || card.tier === 'free');

  function pickItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(getRandom() * items.length)] as Item;
  }

  function createView(index: number, localDate: LocalDate, slotIndex: number): CardView {
    const card = pickItem(cards);
    const minutes =
      DAY_START_MINUTES + ((slotIndex + getRandom() / 4) * DAY_LENGTH_MINUTES) / viewsPerDay;
    const viewedAt = new Date(Date.parse(localDate) + minutes * MINUTE_MS).toISOString();
    const isPreferred = PREFERRED_THEME_IDS.includes(card.themeId);
    const hasStep = getRandom() < STEP_RATE;
    return {
      id: formatSequentialId(seed, index),
      cardId: card.id,
      viewedAt,
      localDate,
      localMinutes: Math.floor(minutes),
      dwellMs: 8000 + Math.floor(getRandom() * 30_000),
      isCompleted: true,
      rating: pickItem(isPreferred ? PREFERRED_RATINGS : OTHER_RATINGS),
      nextStep: hasStep ? pickItem(STEPS) : null,
      stepStatus: hasStep ? pickItem(['open', 'done', 'done', 'dismissed'] as const) : 'open',
      stepSavedAt: hasStep ? viewedAt : null,
    };
  }

  const views: CardView[] = [];
  let date = options.endDate;
  for (let index = 0; index < viewCount; index += 1) {
    const indexInDay = index % viewsPerDay;
    if (index > 0 && indexInDay === 0) date = addDays(date, getRandom() < missedDayRate ? -2 : -1);
    views.push(createView(index, date, viewsPerDay - 1 - indexInDay));
  }
  return views.reverse();
}
