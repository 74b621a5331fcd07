import { THEME_IDS } from '../data/themes';
import type { LocalDate, LocalMonth } from '../utils/localDate';

export const RATINGS = [-3, -2, -1, 0, 1, 2, 3] as const;
export type Rating = (typeof RATINGS)[number];

export const REFLECT_SECONDS = [0, 5, 8, 15, 30] as const;
export const ACCENTS = ['violet', 'teal', 'rose', 'sky', 'gold', 'ember'] as const;
export type Accent = (typeof ACCENTS)[number];

export const THEME_WEIGHT = { minimum: 0.2, initial: 1, maximum: 3 } as const;
export const DAILY_XP_LIMIT = 40;

/** The fields of a View that are fixed when its card is displayed. */
export interface ViewOrigin {
  id: string;
  cardId: string;
  viewedAt: string;
  localDate: LocalDate;
  localMinutes: number;
}

export type StepStatus = 'open' | 'done' | 'dismissed';

export interface CardView extends ViewOrigin {
  dwellMs: number;
  isCompleted: boolean;
  rating: Rating | null;
  nextStep: string | null;
  stepStatus: StepStatus;
  /** The first save of a step. It outlives the step, so that step XP is awarded once. */
  stepSavedAt: string | null;
}

export interface CardState {
  cardId: string;
  lastRating: Rating | null;
  /** The rating that the theme's weight includes: 0 when unrated and after "Reset learning". */
  learnedRating: Rating;
  favorite: boolean;
  lastSeenAt: string | null;
  seenCount: number;
}

export interface ThemePref {
  themeId: string;
  manualEnabled: boolean;
  learnedWeight: number;
}

export interface Reminder {
  id: string;
  hour: number;
  minute: number;
  /** 0 is Sunday. */
  weekdays: readonly number[];
  mode: 'favorite' | 'surprise';
  enabled: boolean;
  scheduledIds: readonly string[];
}

export interface Progress {
  xp: number;
  /** The XP earned on `dailyXpDate`. */
  dailyXp: number;
  dailyXpDate: LocalDate | null;
  currentStreak: number;
  longestStreak: number;
  lastActiveDate: LocalDate | null;
}

export interface ActiveMonth {
  month: LocalMonth;
  /** The days of the month that have a completed view, ascending. */
  days: readonly number[];
}

export interface Settings {
  onboarded: boolean;
  themeMode: 'manual' | 'auto';
  newCardsFirst: boolean;
  reflectSeconds: (typeof REFLECT_SECONDS)[number];
  colorScheme: 'system' | 'light' | 'dark';
  accent: Accent;
  fontSize: 'S' | 'M' | 'L';
  cardFont: 'serif' | 'sans';
}

export interface Entitlement {
  premium: boolean;
  productId: string | null;
  expiresAt: string | null;
  lastVerifiedAt: string | null;
}

/** The content of the open next-step sheet. */
export interface StepDraft {
  view: ViewOrigin;
  source: 'feed' | 'detail';
  text: string;
}

/** The record types that have one storage key each. */
export interface Records {
  settings: Settings;
  progress: Progress;
  activeMonths: readonly ActiveMonth[];
  cardStates: readonly CardState[];
  themePrefs: readonly ThemePref[];
  reminders: readonly Reminder[];
  entitlement: Entitlement;
  stepDraft: StepDraft | null;
}

/** Pages by page id. A page that is stored but not yet read is null. */
export type ViewPages = Readonly<Record<string, readonly CardView[] | null>>;

export interface UserData extends Records {
  viewPages: ViewPages;
}

export const DEFAULT_RECORDS: Records = {
  settings: {
    onboarded: false,
    themeMode: 'auto',
    newCardsFirst: false,
    reflectSeconds: 8,
    colorScheme: 'system',
    accent: 'violet',
    fontSize: 'M',
    cardFont: 'serif',
  },
  progress: {
    xp: 0,
    dailyXp: 0,
    dailyXpDate: null,
    currentStreak: 0,
    longestStreak: 0,
    lastActiveDate: null,
  },
  activeMonths: [],
  cardStates: [],
  themePrefs: THEME_IDS.map((themeId) => ({
    themeId,
    manualEnabled: true,
    learnedWeight: THEME_WEIGHT.initial,
  })),
  reminders: [],
  entitlement: { premium: false, productId: null, expiresAt: null, lastVerifiedAt: null },
  stepDraft: null,
};

export const RECORD_NAMES = Object.keys(DEFAULT_RECORDS) as readonly (keyof Records)[];
