import {
  ACCENTS,
  DAILY_XP_LIMIT,
  DEFAULT_RECORDS,
  RATINGS,
  REFLECT_SECONDS,
  THEME_WEIGHT,
  type ActiveMonth,
  type CardState,
  type CardView,
  type Entitlement,
  type Progress,
  type Records,
  type Reminder,
  type Settings,
  type StepDraft,
  type ThemePref,
  type ViewOrigin,
} from './records';
import {
  allowNull,
  isBoolean,
  isCount,
  isId,
  isIsoTime,
  isLocalDate,
  isLocalMonth,
  isString,
  parseFields,
  parseList,
  parseObject,
  requireIntegerRange,
  requireOneOf,
  requireRange,
  requireSet,
  type Parsed,
  type Schema,
  type Validator,
} from './validators';

export const MAX_STEP_LENGTH = 140;

/** The length of `text` in code points, after trimming. */
export function getStepLength(text: string): number {
  return Array.from(text.trim()).length;
}

const isRating = requireOneOf(RATINGS);

const isStep: Validator = (value) =>
  typeof value === 'string' &&
  value === value.trim() &&
  value !== '' &&
  getStepLength(value) <= MAX_STEP_LENGTH;

const viewOriginSchema: Schema<ViewOrigin> = {
  id: isId,
  cardId: isId,
  viewedAt: isIsoTime,
  localDate: isLocalDate,
  localMinutes: requireIntegerRange(0, 24 * 60 - 1),
};

const viewSchema: Schema<CardView> = {
  ...viewOriginSchema,
  dwellMs: isCount,
  isCompleted: isBoolean,
  rating: allowNull(isRating),
  nextStep: allowNull(isStep),
  stepStatus: requireOneOf(['open', 'done', 'dismissed']),
  stepSavedAt: allowNull(isIsoTime),
};

const cardStateSchema: Schema<CardState> = {
  cardId: isId,
  lastRating: allowNull(isRating),
  learnedRating: isRating,
  favorite: isBoolean,
  lastSeenAt: allowNull(isIsoTime),
  seenCount: isCount,
};

const themePrefSchema: Schema<ThemePref> = {
  themeId: isId,
  manualEnabled: isBoolean,
  learnedWeight: requireRange(THEME_WEIGHT.minimum, THEME_WEIGHT.maximum),
};

const reminderSchema: Schema<Reminder> = {
  id: isId,
  hour: requireIntegerRange(0, 23),
  minute: requireIntegerRange(0, 59),
  weekdays: requireSet(requireIntegerRange(0, 6), 1),
  mode: requireOneOf(['favorite', 'surprise']),
  enabled: isBoolean,
  scheduledIds: requireSet(isId, 0),
};

const progressSchema: Schema<Progress> = {
  xp: isCount,
  dailyXp: requireIntegerRange(0, DAILY_XP_LIMIT),
  dailyXpDate: allowNull(isLocalDate),
  currentStreak: isCount,
  longestStreak: isCount,
  lastActiveDate: allowNull(isLocalDate),
};

const activeMonthSchema: Schema<ActiveMonth> = {
  month: isLocalMonth,
  days: requireSet(requireIntegerRange(1, 31), 1),
};

const settingsSchema: Schema<Settings> = {
  onboarded: isBoolean,
  themeMode: requireOneOf(['manual', 'auto']),
  newCardsFirst: isBoolean,
  reflectSeconds: requireOneOf(REFLECT_SECONDS),
  colorScheme: requireOneOf(['system', 'light', 'dark']),
  accent: requireOneOf(ACCENTS),
  fontSize: requireOneOf(['S', 'M', 'L']),
  cardFont: requireOneOf(['serif', 'sans']),
};

const entitlementSchema: Schema<Entitlement> = {
  premium: isBoolean,
  productId: allowNull(isId),
  expiresAt: allowNull(isIsoTime),
  lastVerifiedAt: allowNull(isIsoTime),
};

const stepDraftSchema: Schema<StepDraft> = {
  view: (value) => parseObject(viewOriginSchema, value) !== null,
  source: requireOneOf(['feed', 'detail']),
  text: isString,
};

export type Parser<Value> = (value: unknown) => Parsed<Value>;

export const RECORD_PARSERS: { [Name in keyof Records]: Parser<Records[Name]> } = {
  settings: (value) => parseFields(settingsSchema, DEFAULT_RECORDS.settings, value),
  progress: (value) => parseFields(progressSchema, DEFAULT_RECORDS.progress, value),
  activeMonths: (value) => parseList(activeMonthSchema, 'month', value),
  cardStates: (value) => parseList(cardStateSchema, 'cardId', value),
  themePrefs: (value) => parseList(themePrefSchema, 'themeId', value),
  reminders: (value) => parseList(reminderSchema, 'id', value),
  entitlement: (value) => parseFields(entitlementSchema, DEFAULT_RECORDS.entitlement, value),
  stepDraft: (value) => {
    const draft = parseObject(stepDraftSchema, value);
    return { value: draft, isIntact: draft !== null || value === null };
  },
};

export const parseViews: Parser<CardView[]> = (value) => parseList(viewSchema, 'id', value);
