import { addDays, addMonths, createTimestamp, getDayDifference } from '../localDate';

describe('createTimestamp', () => {
  test.each([
    ['2027-05-09T20:00:00.000Z', 'Pacific/Auckland', '2027-05-10', 8 * 60],
    ['2027-05-10T06:00:00.000Z', 'Pacific/Honolulu', '2027-05-09', 20 * 60],
    ['2027-01-10T18:15:00.000Z', 'Asia/Kathmandu', '2027-01-11', 0],
    ['2027-03-28T22:10:00.000Z', 'Europe/Berlin', '2027-03-29', 10],
    ['2027-11-07T05:30:00.000Z', 'America/New_York', '2027-11-07', 90],
    ['2027-11-07T06:30:00.000Z', 'America/New_York', '2027-11-07', 90],
    ['2027-12-31T23:59:59.999Z', 'UTC', '2027-12-31', 1439],
  ])('reads %s in %s as %s, minute %i', (isoTime, timeZone, localDate, localMinutes) => {
    expect(createTimestamp(Date.parse(isoTime), timeZone)).toEqual({
      isoTime,
      localDate,
      localMinutes,
    });
  });
});

test.each([
  ['2027-01-11', '2027-01-11', 0],
  ['2027-03-28', '2027-03-29', 1],
  ['2027-11-07', '2027-11-08', 1],
  ['2028-02-28', '2028-03-01', 2],
  ['2027-01-01', '2026-12-31', -1],
])('the day difference from %s to %s is %i', (start, end, expected) => {
  expect(getDayDifference(start, end)).toBe(expected);
});

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
])('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test.each([
  ['2027-01', -1, '2026-12'],
  ['2027-01', 1, '2027-02'],
  ['2027-12', 13, '2029-01'],
])('%s plus %i months is %s', (month, monthCount, expected) => {
  expect(addMonths(month, monthCount)).toBe(expected);
});
