import { THEME_IDS, type ThemeId } from '../../data/themes';
import { THEME_WEIGHT, type ThemePref, type UserData } from '../../storage/records';
import { upsertItem } from '../../utils/collections';

const WEIGHT_PER_RATING_POINT = 0.05;

/** A theme that an update added has no record and starts switched off in manual mode. */
export function getThemePref(prefs: readonly ThemePref[], themeId: string): ThemePref {
  return (
    prefs.find((pref) => pref.themeId === themeId) ?? {
      themeId,
      manualEnabled: false,
      learnedWeight: THEME_WEIGHT.initial,
    }
  );
}

/** Never empty: when no switched-on theme exists in this version, every theme counts as on. */
export function listManualThemeIds(prefs: readonly ThemePref[]): readonly ThemeId[] {
  const themeIds = THEME_IDS.filter((themeId) => getThemePref(prefs, themeId).manualEnabled);
  return themeIds.length > 0 ? themeIds : THEME_IDS;
}

export function listEnabledThemeIds(data: UserData): readonly ThemeId[] {
  return data.settings.themeMode === 'auto' ? THEME_IDS : listManualThemeIds(data.themePrefs);
}

/** Returns `data` unchanged when `themeIds` is empty: one theme must stay on. */
export function setManualThemes(data: UserData, themeIds: readonly ThemeId[]): UserData {
  if (themeIds.length === 0) return data;
  const themePrefs = THEME_IDS.map((themeId) => ({
    ...getThemePref(data.themePrefs, themeId),
    manualEnabled: themeIds.includes(themeId),
  }));
  return { ...data, themePrefs };
}

export function shiftWeight(weight: number, ratingDifference: number): number {
  const shifted = weight + WEIGHT_PER_RATING_POINT * ratingDifference;
  const clamped = Math.min(THEME_WEIGHT.maximum, Math.max(THEME_WEIGHT.minimum, shifted));
  return Math.round(clamped * 100) / 100;
}

export function adjustThemeWeight(
  data: UserData,
  themeId: ThemeId,
  ratingDifference: number,
): UserData {
  if (ratingDifference === 0) return data;
  const pref = getThemePref(data.themePrefs, themeId);
  const nextPref = { ...pref, learnedWeight: shiftWeight(pref.learnedWeight, ratingDifference) };
  return {
    ...data,
    themePrefs: upsertItem(data.themePrefs, nextPref, (other) => other.themeId === themeId),
  };
}

export function resetLearning(data: UserData): UserData {
  return {
    ...data,
    themePrefs: data.themePrefs.map((pref) => ({ ...pref, learnedWeight: THEME_WEIGHT.initial })),
    cardStates: data.cardStates.map((state) => ({ ...state, learnedRating: 0 })),
  };
}
