import { findCard } from '../../data/cardLibrary';
import {
  DEFAULT_RECORDS,
  type ActiveMonth,
  type CardState,
  type Progress,
  type Reminder,
  type Settings,
  type ThemePref,
  type UserData,
} from '../../storage/records';
import { getDayDifference } from '../../utils/localDate';
import { indexCardStates } from '../cards/cardStates';
import { addActiveDays, listActiveDates } from '../progress/activeDays';
import { canEnableReminder, getMinuteOfDay } from '../reminders/reminders';
import { getThemePref, shiftWeight } from '../themes/themePrefs';
import type { BackupRecords } from './backupFormat';

/** A setting that is at its default takes the file's value. The others stay. */
function mergeSettings(local: Settings, backup: Settings): Settings {
  const changedEntries = Object.entries(local).filter(
    ([name, value]) => value !== DEFAULT_RECORDS.settings[name as keyof Settings],
  );
  return { ...backup, ...Object.fromEntries(changedEntries) };
}

function mergeCardStates(
  local: readonly CardState[],
  backup: readonly CardState[],
  viewCounts: ReadonlyMap<string, number>,
): CardState[] {
  const states = indexCardStates(local);
  for (const restored of backup) {
    const state = states.get(restored.cardId) ?? restored;
    const isRestoredNewer = (restored.lastSeenAt ?? '') > (state.lastSeenAt ?? '');
    states.set(restored.cardId, {
      ...(state.lastRating === null ? restored : state),
      favorite: state.favorite || restored.favorite,
      lastSeenAt: isRestoredNewer ? restored.lastSeenAt : state.lastSeenAt,
      seenCount: viewCounts.get(restored.cardId) ?? 0,
    });
  }
  return [...states.values()];
}

function listRatedStates(states: readonly CardState[], themeId: string): CardState[] {
  return states.filter(
    (state) => state.lastRating !== null && findCard(state.cardId)?.themeId === themeId,
  );
}

/** The phone's weight learns from the ratings that the file adds. Without ratings it is replaced. */
function mergeWeight(local: BackupRecords, backup: BackupRecords, themeId: string): number {
  const localStates = indexCardStates(listRatedStates(local.cardStates, themeId));
  if (localStates.size === 0) return getThemePref(backup.themePrefs, themeId).learnedWeight;
  const addedRatingSum = listRatedStates(backup.cardStates, themeId)
    .filter((state) => !localStates.has(state.cardId))
    .reduce((sum, state) => sum + state.learnedRating, 0);
  return shiftWeight(getThemePref(local.themePrefs, themeId).learnedWeight, addedRatingSum);
}

/** A choice of themes made on this phone stays. */
function mergeThemePrefs(local: BackupRecords, backup: BackupRecords): ThemePref[] {
  const hasLocalChoice =
    local.settings.themeMode === 'manual' || local.themePrefs.some((pref) => !pref.manualEnabled);
  const themeIds = new Set([...local.themePrefs, ...backup.themePrefs].map((pref) => pref.themeId));
  const switchPrefs = hasLocalChoice ? local.themePrefs : backup.themePrefs;
  return [...themeIds].map((themeId) => ({
    themeId,
    manualEnabled: getThemePref(switchPrefs, themeId).manualEnabled,
    learnedWeight: mergeWeight(local, backup, themeId),
  }));
}

/**
 * XP is summed only for a history that began on this phone: it lacks the file's first active day
 * and has less XP. Otherwise the phone's total can already include the file's.
 */
function mergeXp(local: BackupRecords, backup: BackupRecords): number {
  if (local.progress.xp >= backup.progress.xp) return local.progress.xp;
  const [firstDate] = listActiveDates(backup.activeMonths);
  const isSameHistory = !firstDate || listActiveDates(local.activeMonths).includes(firstDate);
  return backup.progress.xp + (isSameHistory ? 0 : local.progress.xp);
}

/** The number of consecutive active days that end on `lastDate`. */
function countConsecutiveDays(activeMonths: readonly ActiveMonth[], lastDate: string): number {
  const dates = listActiveDates(activeMonths).filter((date) => date <= lastDate);
  const gapIndex = dates
    .reverse()
    .findIndex((date, index) => getDayDifference(date, lastDate) !== index);
  return gapIndex === -1 ? dates.length : gapIndex;
}

function mergeDailyProgress(
  local: Progress,
  backup: Progress,
  activeMonths: readonly ActiveMonth[],
): Omit<Progress, 'xp'> {
  const { lastActiveDate, currentStreak } =
    (backup.lastActiveDate ?? '') > (local.lastActiveDate ?? '') ? backup : local;
  // A streak that began on the old phone continues with the days on this one.
  const joinedStreak = Math.max(
    currentStreak,
    backup.lastActiveDate === lastActiveDate ? backup.currentStreak : 0,
    lastActiveDate ? countConsecutiveDays(activeMonths, lastActiveDate) : 0,
  );
  const { dailyXp, dailyXpDate } =
    (backup.dailyXpDate ?? '') > (local.dailyXpDate ?? '') ? backup : local;
  return {
    dailyXp: Math.max(dailyXp, backup.dailyXpDate === dailyXpDate ? backup.dailyXp : 0),
    dailyXpDate,
    currentStreak: joinedStreak,
    longestStreak: Math.max(local.longestStreak, backup.longestStreak, joinedStreak),
    lastActiveDate,
  };
}

function isSameReminder(first: Reminder, second: Reminder): boolean {
  const describeSchedule = (reminder: Reminder): string =>
    [getMinuteOfDay(reminder), reminder.mode, ...[...reminder.weekdays].sort()].join();
  return first.id === second.id || describeSchedule(first) === describeSchedule(second);
}

/** Adds the reminders that this phone lacks, switched off once the limit is reached. */
function mergeReminders(data: UserData, backup: readonly Reminder[]): readonly Reminder[] {
  let reminders = data.reminders;
  for (const restored of backup) {
    if (data.reminders.some((reminder) => isSameReminder(reminder, restored))) continue;
    const enabled = restored.enabled && canEnableReminder({ ...data, reminders });
    reminders = [...reminders, { ...restored, enabled }];
  }
  return reminders;
}

/** Merges all but the Views. `viewCounts` is each card's number of Views after their merge. */
export function mergeRecords(
  data: UserData,
  backup: BackupRecords,
  viewCounts: ReadonlyMap<string, number>,
): UserData {
  const activeMonths = backup.activeMonths.reduce(addActiveDays, data.activeMonths);
  return {
    ...data,
    settings: mergeSettings(data.settings, backup.settings),
    progress: {
      xp: mergeXp(data, backup),
      ...mergeDailyProgress(data.progress, backup.progress, activeMonths),
    },
    activeMonths,
    cardStates: mergeCardStates(data.cardStates, backup.cardStates, viewCounts),
    themePrefs: mergeThemePrefs(data, backup),
    reminders: mergeReminders(data, backup.reminders),
  };
}
