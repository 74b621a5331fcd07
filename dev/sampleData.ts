import { findCard } from '../src/data/cardLibrary';
import { addActiveDate } from '../src/features/progress/activeDays';
import { advanceStreak } from '../src/features/progress/streak';
import { awardXp, XP_AWARDS } from '../src/features/progress/xp';
import { adjustThemeWeight } from '../src/features/themes/themePrefs';
import { PRODUCT_IDS, type StoreEntitlement } from '../src/services/billing';
import { getPageKey, getRecordKey } from '../src/storage/keys';
import {
  DEFAULT_RECORDS,
  RECORD_NAMES,
  type CardState,
  type CardView,
  type Progress,
  type Records,
  type Settings,
  type UserData,
  type ViewPages,
} from '../src/storage/records';
import { serializeValue } from '../src/storage/storedValue';
import { addViews } from '../src/storage/viewPages';
import { getMonth, type LocalMonth } from '../src/utils/localDate';
import { createSampleViews, type SampleViewOptions } from './sampleViews';

/** `settings` and `progress` are merged into the derived records. The others replace them. */
export interface RecordOverrides extends Partial<Omit<Records, 'settings' | 'progress'>> {
  settings?: Partial<Settings>;
  progress?: Partial<Progress>;
}

export interface SampleOptions extends Partial<SampleViewOptions> {
  /** Replaces the generated Views. Oldest first. */
  views?: readonly CardView[];
  records?: RecordOverrides;
}

/** The stored entitlement of a premium sample. Give the fake store the same one. */
export const SAMPLE_ENTITLEMENT: StoreEntitlement = {
  premium: true,
  productId: PRODUCT_IDS.year,
  expiresAt: null,
};

const DEFAULT_OPTIONS: SampleViewOptions = {
  viewCount: 120,
  viewsPerDay: 3,
  endDate: '2027-01-10',
  premium: false,
  missedDayRate: 0.1,
  seed: 1,
};

function paginateViews(views: readonly CardView[]): ViewPages {
  const viewsByMonth = new Map<LocalMonth, CardView[]>();
  for (const view of views) {
    const month = getMonth(view.localDate);
    const monthViews = viewsByMonth.get(month) ?? [];
    monthViews.push(view);
    viewsByMonth.set(month, monthViews);
  }
  return [...viewsByMonth].reduce<ViewPages>(
    (pages, [month, monthViews]) => addViews(pages, month, monthViews),
    {},
  );
}

function addViewProgress(data: UserData, view: CardView): UserData {
  const { localDate, isCompleted } = view;
  const xp =
    (isCompleted ? XP_AWARDS.completedView : 0) +
    (view.rating === null ? 0 : XP_AWARDS.firstRating) +
    (view.nextStep === null ? 0 : XP_AWARDS.firstStep);
  const progress = awardXp(data.progress, xp, localDate);
  if (!isCompleted) return { ...data, progress };
  const activeMonths = addActiveDate(data.activeMonths, localDate);
  return { ...data, progress: advanceStreak(progress, localDate), activeMonths };
}

/** Derives the records that the app would hold after `views`. Cards rated +3 are favorites. */
function replayViews(views: readonly CardView[]): UserData {
  const states = new Map<string, CardState>();
  let data: UserData = { ...DEFAULT_RECORDS, viewPages: paginateViews(views) };
  for (const view of views) {
    const { cardId, rating } = view;
    const state = states.get(cardId);
    const card = findCard(cardId);
    if (card && rating !== null) {
      data = adjustThemeWeight(data, card.themeId, rating - (state?.learnedRating ?? 0));
    }
    const lastRating = rating ?? state?.lastRating ?? null;
    states.set(cardId, {
      cardId,
      lastRating,
      learnedRating: lastRating ?? 0,
      favorite: lastRating === 3,
      lastSeenAt: view.viewedAt,
      seenCount: (state?.seenCount ?? 0) + 1,
    });
    data = addViewProgress(data, view);
  }
  return { ...data, cardStates: [...states.values()] };
}

/** The data of an onboarded user. The same `options` give the same data. */
export function createSampleData({ views, records, ...options }: SampleOptions = {}): UserData {
  const data = replayViews(views ?? createSampleViews({ ...DEFAULT_OPTIONS, ...options }));
  return {
    ...data,
    entitlement: { ...data.entitlement, ...(options.premium && SAMPLE_ENTITLEMENT) },
    ...records,
    settings: { ...data.settings, onboarded: true, ...records?.settings },
    progress: { ...data.progress, ...records?.progress },
  };
}

/** The storage keys and values that hold `data`. */
export function serializeUserData(data: UserData): Record<string, string> {
  return Object.fromEntries([
    ...Object.entries(data.viewPages).map(([id, page]) => [getPageKey(id), serializeValue(page)]),
    ...RECORD_NAMES.map((name) => [getRecordKey(name), serializeValue(data[name])]),
  ]);
}

export function createSampleEntries(options?: SampleOptions): Record<string, string> {
  return serializeUserData(createSampleData(options));
}
