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
import { getThemePref } from '../themes/themePrefs';
import type { BackupRecords } from './backupFormat';

/** A setting that the user changed on this phone stays. */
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

function countRatedCards(states: readonly CardState[], themeId: string): number {
  return states.filter(
    (state) => state.lastRating !== null && findCard(state.cardId)?.themeId === themeId,
  ).length;
}

/** Each weight comes from the side with more rated cards. Switches changed on this phone stay. */
function mergeThemePrefs(local: BackupRecords, backup: BackupRecords): ThemePref[] {
  const hasLocalChoice =
    local.settings.themeMode === 'manual' || local.themePrefs.some((pref) => !pref.manualEnabled);
  const themeIds = new Set([...local.themePrefs, ...backup.themePrefs].map((pref) => pref.themeId));
  return [...themeIds].map((themeId) => {
    const pref = getThemePref(local.themePrefs, themeId);
    const restored = getThemePref(backup.themePrefs, themeId);
    const hasMoreRatings =
      countRatedCards(backup.cardStates, themeId) > countRatedCards(local.cardStates, themeId);
    return {
      themeId,
      manualEnabled: (hasLocalChoice ? pref : restored).manualEnabled,
      learnedWeight: (hasMoreRatings ? restored : pref).learnedWeight,
    };
  });
}

/** The number of consecutive active days that end on `lastDate`. */
function countConsecutiveDays(activeMonths: readonly ActiveMonth[], lastDate: string): number {
  const dates = listActiveDates(activeMonths).filter((date) => date <= lastDate);
  const gapIndex = dates
    .reverse()
    .findIndex((date, index) => getDayDifference(date, lastDate) !== index);
  return gapIndex === -1 ? dates.length : gapIndex;
}

function mergeProgress(
  local: Progress,
  backup: Progress,
  activeMonths: readonly ActiveMonth[],
): Progress {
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
    xp: Math.max(local.xp, backup.xp),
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
    progress: mergeProgress(data.progress, backup.progress, activeMonths),
    activeMonths,
    cardStates: mergeCardStates(data.cardStates, backup.cardStates, viewCounts),
    themePrefs: mergeThemePrefs(data, backup),
    reminders: mergeReminders(data, backup.reminders),
  };
}
