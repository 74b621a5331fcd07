export interface Weekday {
  /** 0 is Sunday. */
  index: number;
  name: string;
}

const WEEKDAYS: readonly Weekday[] = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
].map((name, index) => ({ index, name }));

export const WEEKDAY_INDEXES: readonly number[] = WEEKDAYS.map((weekday) => weekday.index);

export function listWeekdays(firstWeekday: number): Weekday[] {
  return [...WEEKDAYS.slice(firstWeekday), ...WEEKDAYS.slice(0, firstWeekday)];
}
