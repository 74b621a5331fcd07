import { CARDS, type Card } from '../../src/data/cardLibrary';
import {
  DEFAULT_RECORDS,
  type CardState,
  type CardView,
  type Progress,
  type Reminder,
  type Settings,
  type UserData,
} from '../../src/storage/records';
import { createTimestamp } from '../../src/utils/localDate';

export const TODAY = '2027-01-11';
export const NOW = createTimestamp(Date.parse(`${TODAY}T09:00:00Z`), 'UTC');
export const PREMIUM = { ...DEFAULT_RECORDS.entitlement, premium: true };

/** Seeded, so that a failure repeats. */
export const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 300 };

export function createData(overrides: Partial<UserData> = {}): UserData {
  return { ...DEFAULT_RECORDS, viewPages: {}, ...overrides };
}

export function createSettings(overrides: Partial<Settings> = {}): Settings {
  return { ...DEFAULT_RECORDS.settings, ...overrides };
}

export function createProgress(overrides: Partial<Progress> = {}): Progress {
  return { ...DEFAULT_RECORDS.progress, ...overrides };
}

/** The records of manual mode with only `themeIds` switched on. */
export function createManualRecords(...themeIds: string[]) {
  return {
    settings: createSettings({ themeMode: 'manual' }),
    themePrefs: DEFAULT_RECORDS.themePrefs.map((pref) => ({
      ...pref,
      manualEnabled: themeIds.includes(pref.themeId),
    })),
  };
}

export function createCard(id: string, overrides: Partial<Card> = {}): Card {
  const text = `Text of ${id}`;
  return {
    id,
    themeId: 'calm',
    type: 'thought',
    text,
    tier: 'free',
    contentVersion: 1,
    ...overrides,
  };
}

export function listLibraryCards(themeId: string, tier: Card['tier'] = 'free'): Card[] {
  return CARDS.filter((card) => card.themeId === themeId && card.tier === tier);
}

export function createCardState(cardId: string, overrides: Partial<CardState> = {}): CardState {
  return {
    cardId,
    lastRating: null,
    learnedRating: overrides.lastRating ?? 0,
    favorite: false,
    lastSeenAt: null,
    seenCount: 0,
    ...overrides,
  };
}

export function createView(id: string, overrides: Partial<CardView> = {}): CardView {
  const localDate = overrides.localDate ?? TODAY;
  const viewedAt = `${localDate}T09:00:00.000Z`;
  return {
    id,
    cardId: 'calm-001',
    viewedAt,
    localDate,
    localMinutes: 540,
    dwellMs: 8000,
    isCompleted: true,
    rating: null,
    nextStep: null,
    stepStatus: 'open',
    stepSavedAt: overrides.nextStep ? viewedAt : null,
    ...overrides,
  };
}

export function createReminderAt(hour: number, overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: `reminder-${hour}`,
    hour,
    minute: 0,
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    mode: 'surprise',
    enabled: true,
    scheduledIds: [],
    ...overrides,
  };
}

/** The Views of the loaded pages, in stored order. */
export function listViews(data: UserData): CardView[] {
  return Object.values(data.viewPages).flatMap((page) => page ?? []);
}

export function getWeight(data: UserData, themeId: string): number | undefined {
  return data.themePrefs.find((pref) => pref.themeId === themeId)?.learnedWeight;
}
