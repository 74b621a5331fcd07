import type { Page } from '@playwright/test';

import type { RecordOverrides } from '../../../dev/sampleData';
import { CARDS, type Card } from '../../../src/data/cardLibrary';
import {
  createCardState,
  createManualRecords,
  listLibraryCards,
  NOW,
} from '../../support/builders';
import { openPreview, pressControls, type Device, type PreviewState } from '../preview';

/** One state of one screen. The layout tests and the screenshots visit each. */
export interface Scene extends PreviewState {
  /** Accessible names to press, and functions to run, in order. */
  steps?: (string | RegExp | ((page: Page) => Promise<unknown>))[];
  /** Text that is visible once the state is reached. */
  expectedText: string | RegExp;
}

export async function openScene(page: Page, device: Device, scene: Scene) {
  await openPreview(page, device, scene);
  for (const step of scene.steps ?? []) {
    await (typeof step === 'function' ? step(page) : pressControls(page, step));
  }
  await page.getByText(scene.expectedText).filter({ visible: true }).first().waitFor();
}

export function typeText(label: string, text: string) {
  return (page: Page) => page.getByRole('textbox', { name: label }).fill(text);
}

/** Records under which the Feed can select only `card`, or no card when it is excluded too. */
export function createSingleCardRecords(card: Card, isExcluded = false): RecordOverrides {
  const dislikedCards = listLibraryCards(card.themeId).filter(
    (other) => isExcluded || other !== card,
  );
  return {
    themePrefs: createManualRecords(card.themeId).themePrefs,
    cardStates: dislikedCards.map(({ id }) =>
      createCardState(id, { lastRating: -3, lastSeenAt: NOW.isoTime }),
    ),
    settings: { themeMode: 'manual', reflectSeconds: 0 },
  };
}

// The bundler escapes other characters, so only plain text can be found and replaced.
const plainCard = CARDS.find(
  (card) =>
    card.themeId === 'self-compassion' && card.tier === 'free' && /^[\w .,?]+$/.test(card.text),
)!;

export const MAXIMUM_LENGTH_TEXT =
  'When the afternoon has wandered somewhere you never planned, and every unfinished message seems to be waiting with its arms folded, choose whichever one would take the least explaining, answer it in two dry sentences, and notice how much smaller the remaining ones look afterward.';

/** A user whose Feed shows one card of 280 characters. */
export function createMaximumLengthState(settings: RecordOverrides['settings'] = {}): PreviewState {
  const records = createSingleCardRecords(plainCard);
  return {
    sample: {
      viewCount: 0,
      records: { ...records, settings: { ...records.settings, ...settings } },
    },
    textReplacement: { original: plainCard.text, replacement: MAXIMUM_LENGTH_TEXT },
  };
}
