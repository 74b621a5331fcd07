import type { ActiveMonth } from '../../storage/records';
import { upsertItem } from '../../utils/collections';
import { padTwoDigits } from '../../utils/format';
import { getDayOfMonth, getMonth, type LocalDate, type LocalMonth } from '../../utils/localDate';

export function listActiveDays(
  activeMonths: readonly ActiveMonth[],
  month: LocalMonth,
): readonly number[] {
  return activeMonths.find((entry) => entry.month === month)?.days ?? [];
}

/** Returns `activeMonths` itself when it holds every day of `addition`. */
export function addActiveDays(
  activeMonths: readonly ActiveMonth[],
  addition: ActiveMonth,
): readonly ActiveMonth[] {
  const { month } = addition;
  const knownDays = listActiveDays(activeMonths, month);
  const days = [...new Set([...knownDays, ...addition.days])].sort((first, last) => first - last);
  if (days.length === knownDays.length) return activeMonths;
  return upsertItem(activeMonths, { month, days }, (entry) => entry.month === month);
}

export function addActiveDate(
  activeMonths: readonly ActiveMonth[],
  date: LocalDate,
): readonly ActiveMonth[] {
  return addActiveDays(activeMonths, { month: getMonth(date), days: [getDayOfMonth(date)] });
}

export function countActiveDays(activeMonths: readonly ActiveMonth[]): number {
  return activeMonths.reduce((sum, entry) => sum + entry.days.length, 0);
}

/** Oldest first. */
export function listActiveDates(activeMonths: readonly ActiveMonth[]): LocalDate[] {
  return activeMonths
    .flatMap(({ month, days }) => days.map((day) => `${month}-${padTwoDigits(day)}`))
    .sort();
}
