import { formatCount, formatDay, formatFullDate, formatMonth, formatTime } from '../format';

test.each([
  [20 * 60 + 5, true, '20:05'],
  [5, true, '00:05'],
  [5, false, '12:05 AM'],
  [12 * 60, false, '12:00 PM'],
  [20 * 60 + 5, false, '8:05 PM'],
])('minute %i with uses24HourClock %s reads %s', (minutes, uses24HourClock, expected) => {
  expect(formatTime(minutes, uses24HourClock)).toBe(expected);
});

test.each([
  ['2027-01-11', 'en-US', 'Today'],
  ['2027-01-10', 'en-US', 'Yesterday'],
  ['2027-01-09', 'en-US', 'Jan 9'],
  ['2027-01-09', 'en-GB', '9 Jan'],
  ['2027-01-12', 'en-US', 'Jan 12'],
  ['2026-12-31', 'en-US', 'Dec 31, 2026'],
])('on 2027-01-11 the day %s in %s reads %s', (date, languageTag, expected) => {
  expect(formatDay(date, '2027-01-11', languageTag)).toBe(expected);
});

test('a full date includes the year', () => {
  expect(formatFullDate('2027-05-10', 'en-US')).toBe('May 10, 2027');
});

test('a month reads as its name and year', () => {
  expect(formatMonth('2027-01', 'en-US')).toBe('January 2027');
});

test.each([
  [0, '0 days'],
  [1, '1 day'],
  [999, '999 days'],
  [1_234_567, '1,234,567 days'],
])('a count of %i reads %s', (count, expected) => {
  expect(formatCount(count, 'day')).toBe(expected);
});
