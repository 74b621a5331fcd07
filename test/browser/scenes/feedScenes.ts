import type { SampleOptions } from '../../../dev/sampleData';
import { CARDS, type Card } from '../../../src/data/cardLibrary';
import { createView, listLibraryCards, TODAY } from '../../support/builders';
import { dragPointer, getControl } from '../preview';
import { createMaximumLengthState, createSingleCardRecords, typeText, type Scene } from './scene';

const card = listLibraryCards('unstuck')[3]!;
const getLongestWordLength = ({ text }: Card) =>
  Math.max(...text.split(/[\s-]/).map((word) => word.length));
const longestWordCard = CARDS.filter(({ tier }) => tier === 'free').reduce((longest, other) =>
  getLongestWordLength(other) > getLongestWordLength(longest) ? other : longest,
);
const singleCard = createSingleCardRecords(card);
const STEP = 'After lunch, I’ll write the first line of the email';
const yesterday = { viewCount: 12, endDate: '2027-01-10', missedDayRate: 0 };

const streak = { xp: 120, currentStreak: 3, longestStreak: 3, lastActiveDate: '2027-01-10' };
const timerOff: SampleOptions = { viewCount: 0, records: { ...singleCard, progress: streak } };
const timerOn: SampleOptions = {
  viewCount: 0,
  records: {
    ...createSingleCardRecords(listLibraryCards('overthinking')[5]!),
    progress: streak,
    settings: { themeMode: 'manual', reflectSeconds: 15 },
  },
};

export const FEED_SCENES: Record<string, Scene> = {
  'onboarding-pause': { expectedText: 'First, pause' },
  'onboarding-rate': { steps: ['Continue'], expectedText: 'Then rate it' },
  'onboarding-step': { steps: ['Continue', 'Continue'], expectedText: 'Choose a step' },
  'onboarding-themes': {
    steps: ['Skip', 'Overthinking', 'Burnout', 'Calm'],
    expectedText: 'Continue with 3 themes',
  },
  'onboarding-reminder': {
    steps: ['Skip', 'Continue', 'Daily reminder'],
    expectedText: 'Before you begin',
  },
  'feed-timer': { sample: timerOn, expectedText: /in (1[01]|\d) seconds/ },
  'feed-blocked-swipe': {
    sample: timerOn,
    steps: [
      async (page) => {
        const hint = (await page.getByText('Take a moment').boundingBox())!;
        await dragPointer(page, { x: hint.x + 5, y: hint.y }, { x: 0, y: -150 });
      },
    ],
    expectedText: 'Take a moment',
  },
  'feed-rated': { sample: timerOff, steps: ['Rate +2', 'Favorite'], expectedText: '128 XP' },
  'feed-step-sheet': {
    sample: timerOff,
    steps: ['Next step', typeText('Your next step', STEP)],
    expectedText: `${STEP.length} / 140`,
  },
  'feed-step-too-long': {
    sample: timerOff,
    steps: ['Next step', typeText('Your next step', `${STEP}. `.repeat(3))],
    expectedText: 'too long',
  },
  'feed-step-discard': {
    sample: timerOff,
    steps: ['Next step', typeText('Your next step', STEP), 'Cancel'],
    expectedText: 'Discard what you typed?',
  },
  'feed-follow-up': {
    sample: {
      views: [createView('earlier', { localDate: '2027-01-10', nextStep: STEP })],
      records: singleCard,
    },
    expectedText: 'Let go',
  },
  'feed-daily-limit': {
    sample: {
      ...timerOff,
      records: { ...singleCard, progress: { ...streak, dailyXp: 32, dailyXpDate: TODAY } },
    },
    steps: ['Rate +1'],
    expectedText: 'plenty for today',
  },
  'feed-welcome-back': {
    sample: { ...yesterday, viewCount: 300, endDate: '2026-12-20', records: singleCard },
    expectedText: /1 day ·/,
  },
  'feed-right-now-sheet': {
    sample: timerOff,
    steps: ['Right now'],
    expectedText: 'How is it right now?',
  },
  'feed-right-now': {
    sample: {
      viewCount: 0,
      records: { progress: { ...streak, xp: 12_480 }, settings: { reflectSeconds: 0 } },
    },
    steps: ['Right now', 'Need a reset'],
    expectedText: 'Next card',
  },
  'feed-themes-off': {
    sample: timerOff,
    steps: ['Right now', 'Distracted'],
    expectedText: 'Those themes are off',
  },
  'feed-empty': {
    sample: { viewCount: 0, records: createSingleCardRecords(card, true) },
    expectedText: 'Nothing fits right now',
  },
  'feed-longest-card': {
    ...createMaximumLengthState({ fontSize: 'L' }),
    expectedText: 'Next card',
  },
  'feed-longest-word': {
    sample: { viewCount: 0, records: createSingleCardRecords(longestWordCard) },
    expectedText: 'Next card',
  },
  'feed-write-failed': {
    sample: timerOff,
    devState: { storageFailure: 'writes' },
    expectedText: 'Couldn’t save to this phone',
  },
  'share-image': { sample: timerOff, steps: ['Share'], expectedText: 'Only what you see' },
  'share-image-longest-card': {
    ...createMaximumLengthState(),
    steps: ['Share', 'Aurora'],
    expectedText: 'Only what you see',
  },
  'share-text': {
    sample: timerOff,
    steps: [
      'Share',
      'Text',
      (page) => getControl(page, card.text.split(' ')[1]!).click(),
      (page) => getControl(page, card.text.split(' ')[6]!).click(),
    ],
    expectedText: 'Select all',
  },
  'share-failed': {
    sample: timerOff,
    devState: { isCaptureFailing: true },
    steps: ['Share', 'Paper', 'Share image'],
    expectedText: "Couldn't create image",
  },
};
