import { getDayDifference, type LocalDate, type LocalMonth } from './localDate';

const DATE_STYLES = {
  short: { month: 'short', day: 'numeric' },
  shortWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const formatters = new Map<string, Intl.DateTimeFormat>();

function formatDate(date: LocalDate, style: keyof typeof DATE_STYLES, languageTag: string): string {
  const cacheKey = `${languageTag} ${style}`;
  const formatter =
    formatters.get(cacheKey) ??
    new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone: 'UTC' });
  formatters.set(cacheKey, formatter);
  return formatter.format(Date.parse(date));
}

export function formatFullDate(date: LocalDate, languageTag: string): string {
  return formatDate(date, 'shortWithYear', languageTag);
}

/** "Today", "Yesterday", or the date, with its year when that differs from the year of `today`. */
export function formatDay(date: LocalDate, today: LocalDate, languageTag: string): string {
  const age = getDayDifference(date, today);
  if (age === 0) return 'Today';
  if (age === 1) return 'Yesterday';
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isSameYear ? 'short' : 'shortWithYear', languageTag);
}

export function formatMonth(month: LocalMonth, languageTag: string): string {
  return formatDate(`${month}-01`, 'month', languageTag);
}

/** `minutes` counts from midnight. */
export function formatTime(minutes: number, uses24HourClock: boolean): string {
  const hour = Math.floor(minutes / 60);
  const minuteText = padTwoDigits(minutes % 60);
  if (uses24HourClock) return `${padTwoDigits(hour)}:${minuteText}`;
  return `${hour % 12 || 12}:${minuteText} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 day", "1,200 days". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
