import type { Page } from '@playwright/test';

import type { SampleOptions } from '../../../dev/sampleData';
import { getPageKey } from '../../../src/storage/keys';
import { createCardState, createView } from '../../support/builders';
import { dragPointer, getControl, waitForAnimations } from '../preview';
import { typeText, type Scene } from './scene';

const STEP = 'After lunch, I’ll write the first line of the email';
const settings = { reflectSeconds: 30 } as const;
const history: SampleOptions = { viewCount: 150, records: { settings } };
const noHistory: SampleOptions = { viewCount: 0, records: { settings } };
const detail: SampleOptions = {
  records: { settings },
  views: [
    createView('a', { cardId: 'unstuck-004', localDate: '2026-11-14' }),
    createView('b', { cardId: 'unstuck-004', localDate: '2026-12-28', rating: 1 }),
    createView('c', {
      cardId: 'retired-001',
      localDate: '2027-01-10',
      rating: -1,
      nextStep: 'Take the long way home',
    }),
    createView('d', { cardId: 'unstuck-004', rating: 3, nextStep: STEP, stepStatus: 'done' }),
  ],
};

async function swipeFirstRow(page: Page) {
  await waitForAnimations(page);
  const row = (await getControl(page, /rated \+3/).boundingBox())!;
  await dragPointer(page, { x: row.x + row.width - 20, y: row.y + 30 }, { x: -180, y: 0 });
}

function failOlderPageRead(page: Page) {
  return page.evaluate((failingKey) => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key === failingKey) throw new Error(`Read failed for key "${key}".`);
      return getItem.call(this, key);
    };
  }, getPageKey('2026-11/0'));
}

export const HISTORY_SCENES: Record<string, Scene> = {
  history: { sample: history, steps: ['History'], expectedText: 'Today' },
  'history-empty': {
    sample: noHistory,
    steps: ['History'],
    expectedText: 'Cards you reflect on will appear here.',
  },
  'history-retired-card': {
    sample: detail,
    steps: ['History', 'Steps'],
    expectedText: 'no longer available',
  },
  'history-deleted': { sample: detail, steps: ['History', swipeFirstRow], expectedText: 'Undo' },
  'history-no-match': {
    sample: history,
    steps: ['History', typeText('Search cards and steps', 'xylophone')],
    expectedText: 'Nothing found',
  },
  'history-no-favorites': {
    sample: noHistory,
    steps: ['History', 'Favorites'],
    expectedText: 'No favorites yet',
  },
  'history-unseen-favorite': {
    sample: {
      ...detail,
      records: {
        settings,
        cardStates: [
          createCardState('calm-002', { favorite: true }),
          createCardState('unstuck-004', { favorite: true, seenCount: 3 }),
        ],
      },
    },
    steps: ['History', 'Favorites'],
    expectedText: 'Saved for later',
  },
  'history-theme-sheet': {
    sample: history,
    steps: ['History', 'Theme'],
    expectedText: 'Show one theme',
  },
  'history-read-failed': {
    sample: detail,
    steps: [failOlderPageRead, 'History', 'Steps'],
    expectedText: 'Couldn’t read older history',
  },
  'card-detail': { sample: detail, steps: ['History', /rated \+3/], expectedText: 'Seen 3 times' },
  'card-detail-remove': {
    sample: detail,
    steps: ['History', /rated \+3/, 'Today'],
    expectedText: 'Remove this from History?',
  },
  'card-detail-retired': {
    sample: detail,
    steps: ['History', /no longer available/],
    expectedText: 'Seen once',
  },
  'look-back': { sample: history, steps: [/XP$/], expectedText: 'What helped most' },
  'look-back-first-day': {
    sample: { views: [createView('a')], records: { settings } },
    steps: [/XP$/],
    expectedText: 'day in all',
  },
  'look-back-empty': { sample: noHistory, steps: [/XP$/], expectedText: 'It starts with one card' },
};
