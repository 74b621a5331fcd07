import { addMonths, getDayDifference, type LocalMonth } from '../../utils/localDate';

const WEEK_LENGTH = 7;

/** The days of `month` in rows of seven. Cells outside the month are null. */
export function listMonthWeeks(month: LocalMonth, firstWeekday: number): (number | null)[][] {
  const firstDate = `${month}-01`;
  const dayCount = getDayDifference(firstDate, `${addMonths(month, 1)}-01`);
  const leadingCount = (new Date(firstDate).getUTCDay() - firstWeekday + WEEK_LENGTH) % WEEK_LENGTH;
  const weekCount = Math.ceil((leadingCount + dayCount) / WEEK_LENGTH);

  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: WEEK_LENGTH }, (_day, columnIndex) => {
      const day = weekIndex * WEEK_LENGTH + columnIndex - leadingCount + 1;
      return day >= 1 && day <= dayCount ? day : null;
    }),
  );
}
