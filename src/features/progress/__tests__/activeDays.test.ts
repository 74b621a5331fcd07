import { addActiveDate, countActiveDays, listActiveDates, listActiveDays } from '../activeDays';

const activeMonths = ['2027-01-10', '2026-12-31', '2027-01-02'].reduce(addActiveDate, []);

test('the days of a month are in numeric order', () => {
  expect(listActiveDays(activeMonths, '2027-01')).toEqual([2, 10]);
});

test('a month without activity has no days', () => {
  expect(listActiveDays(activeMonths, '2027-02')).toEqual([]);
});

test('dates are listed oldest first', () => {
  expect(listActiveDates(activeMonths)).toEqual(['2026-12-31', '2027-01-02', '2027-01-10']);
});

test('the total counts the days of every month', () => {
  expect(countActiveDays(activeMonths)).toBe(3);
});

test('a date that is already active changes nothing', () => {
  expect(addActiveDate(activeMonths, '2027-01-02')).toBe(activeMonths);
});
