import { listWeekdays } from '../weekdays';

test.each([
  [0, 'Sunday', [0, 1, 2, 3, 4, 5, 6]],
  [1, 'Monday', [1, 2, 3, 4, 5, 6, 0]],
  [6, 'Saturday', [6, 0, 1, 2, 3, 4, 5]],
])('a week with first weekday %i starts on %s', (firstWeekday, name, indexes) => {
  const weekdays = listWeekdays(firstWeekday);

  expect(weekdays[0].name).toBe(name);
  expect(weekdays.map((weekday) => weekday.index)).toEqual(indexes);
});
