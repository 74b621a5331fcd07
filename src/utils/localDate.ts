/** A calendar date, `YYYY-MM-DD`. */
export type LocalDate = string;

/** A calendar month, `YYYY-MM`. */
export type LocalMonth = string;

/** One instant, with the date and time that the device showed for it. */
export interface Timestamp {
  isoTime: string;
  localDate: LocalDate;
  /** Minutes since local midnight. */
  localMinutes: number;
}

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

// Creating a formatter is slow on Hermes, and Date's local getters can keep a stale time zone.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

export function createTimestamp(time: number, timeZone: string): Timestamp {
  // The en-US pattern is "MM/DD/YYYY, HH:mm". With hour12 off, midnight can be hour 24.
  const [month, day, year, hour, minute] = getFormatter(timeZone).format(time).split(/\D+/);
  return {
    isoTime: new Date(time).toISOString(),
    localDate: `${year}-${month}-${day}`,
    localMinutes: (Number(hour) % 24) * 60 + Number(minute),
  };
}

export function getLocalDate(time: number, timeZone: string): LocalDate {
  return createTimestamp(time, timeZone).localDate;
}

/** Calendar days from `start` to `end`. Date-only strings parse as UTC, so DST has no effect. */
export function getDayDifference(start: LocalDate, end: LocalDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function getMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function addMonths(month: LocalMonth, monthCount: number): LocalMonth {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(date.toISOString());
}
