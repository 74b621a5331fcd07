import {
  createCard,
  createData,
  createProgress,
  listViews,
  NOW,
  TODAY,
} from '../../../../test/support/builders';
import { formatDay } from '../../../utils/format';
import { createTimestamp, getLocalDate } from '../../../utils/localDate';
import { createViewOrigin, storeView } from '../../cards/views';
import { completeView, rateView, recordDwellTime } from '../reflection';

const card = createCard('calm-001');
const origin = createViewOrigin('view-1', card.id, NOW);
const completed = completeView(createData(), origin, 8000, NOW);

function completeViewAt(data, isoTime, timeZone) {
  const timestamp = createTimestamp(Date.parse(isoTime), timeZone);
  const id = `view-${listViews(data).length}`;
  return completeView(data, createViewOrigin(id, card.id, timestamp), 8000, timestamp);
}

function createStreakData(currentStreak, lastActiveDate, dailyXp = 5) {
  const streak = { currentStreak, longestStreak: currentStreak, lastActiveDate };
  return createData({
    progress: createProgress({ ...streak, xp: 100, dailyXp, dailyXpDate: lastActiveDate }),
  });
}

describe('completeView', () => {
  test('stores the View', () => {
    expect(listViews(completed)).toMatchObject([
      { ...origin, isCompleted: true, dwellMs: 8000, rating: null, nextStep: null },
    ]);
  });

  test('counts the card as seen', () => {
    expect(completed.cardStates).toMatchObject([{ seenCount: 1, lastSeenAt: NOW.isoTime }]);
  });

  test('awards 5 XP and makes the day active', () => {
    expect(completed.progress).toMatchObject({ xp: 5, currentStreak: 1, lastActiveDate: TODAY });
    expect(completed.activeMonths).toEqual([{ month: '2027-01', days: [11] }]);
  });

  test('applies once to a View', () => {
    expect(completeView(completed, origin, 9000, NOW)).toBe(completed);
  });

  test('does not count a View again that was stored before the timer ended', () => {
    const storedAt = '2027-01-11T08:59:55.000Z';

    const data = completeView(storeView(createData(), origin, storedAt), origin, 8000, NOW);

    expect(listViews(data)).toMatchObject([{ isCompleted: true }]);
    expect(data.cardStates).toMatchObject([{ seenCount: 1, lastSeenAt: storedAt }]);
  });
});

describe('rateView', () => {
  test('awards 3 XP for the first rating', () => {
    const data = rateView(completed, origin, card, 2, TODAY);

    expect(listViews(data)[0].rating).toBe(2);
    expect(data.progress.xp).toBe(8);
  });

  test.each([0, 2])('awards nothing for changing a rating of %i', (firstRating) => {
    const rated = rateView(completed, origin, card, firstRating, TODAY);

    expect(rateView(rated, origin, card, -1, TODAY).progress.xp).toBe(8);
  });

  test('is refused before the timer ends', () => {
    const data = storeView(createData(), origin, NOW.isoTime);

    expect(rateView(data, origin, card, 2, TODAY)).toBe(data);
  });

  test('gives each View of a card its own rating and XP', () => {
    const secondOrigin = { ...origin, id: 'view-2' };
    const rated = rateView(completed, origin, card, 3, TODAY);

    const data = rateView(completeView(rated, secondOrigin, 0, NOW), secondOrigin, card, 1, TODAY);

    expect(listViews(data).map((view) => view.rating)).toEqual([3, 1]);
    expect(data.progress.xp).toBe(16);
  });
});

test.each([
  [12_000, 12_000],
  [3000, 8000],
])('recording a dwell time of %i ms after 8000 ms stores %i ms', (dwellMs, expected) => {
  expect(listViews(recordDwellTime(completed, origin, dwellMs))[0].dwellMs).toBe(expected);
});

describe('clock and time zone changes', () => {
  test('the streak continues ten minutes after a 23-hour day', () => {
    const initial = createStreakData(5, '2027-03-28');

    const data = completeViewAt(initial, '2027-03-29T00:10+02:00', 'Europe/Berlin');

    expect(data.progress.currentStreak).toBe(6);
  });

  test('a 25-hour day has one streak increment and one XP allowance', () => {
    const times = [
      ...Array(8).fill('2027-11-07T00:30-04:00'),
      '2027-11-07T01:30-05:00',
      '2027-11-07T23:30-05:00',
    ];

    const data = times.reduce(
      (current, time) => completeViewAt(current, time, 'America/New_York'),
      createStreakData(2, '2027-11-06'),
    );

    expect(data.progress).toMatchObject({ currentStreak: 3, xp: 140 });
  });

  test('39 hours between consecutive dates continue the streak', () => {
    const monday = completeViewAt(createStreakData(2, '2027-01-10'), '2027-01-11T07:00Z', 'UTC');

    expect(completeViewAt(monday, '2027-01-12T22:00Z', 'UTC').progress.currentStreak).toBe(4);
  });

  describe('after travel from Tokyo to Honolulu', () => {
    const initial = createStreakData(10, '2027-05-10', 40);
    const arrived = completeViewAt(initial, '2027-05-09T20:00-10:00', 'Pacific/Honolulu');

    test('the earlier date changes neither the streak nor the XP allowance', () => {
      expect(arrived.progress).toEqual(initial.progress);
    });

    test('the next new date increments the streak', () => {
      const data = completeViewAt(arrived, '2027-05-11T08:00-10:00', 'Pacific/Honolulu');

      expect(data.progress).toMatchObject({ currentStreak: 11, xp: 105 });
    });
  });

  test('a View keeps its date when the time zone changes', () => {
    const data = completeViewAt(createData(), '2027-05-10T08:00+12:00', 'Pacific/Auckland');
    const today = getLocalDate(Date.parse('2027-05-20T12:00Z'), 'Europe/London');

    expect(formatDay(listViews(data)[0].localDate, today, 'en-US')).toBe('May 10');
  });

  describe('after a clock that was years ahead is corrected', () => {
    const initial = createStreakData(7, '2030-01-01', 40);
    const corrected = completeViewAt(initial, '2027-01-11T09:00Z', 'UTC');

    test('the streak stays and XP is earned', () => {
      expect(corrected.progress).toMatchObject({
        currentStreak: 7,
        xp: 105,
        lastActiveDate: '2027-01-11',
        dailyXpDate: '2027-01-11',
      });
    });

    test('the next day increments the streak', () => {
      expect(completeViewAt(corrected, '2027-01-12T09:00Z', 'UTC').progress.currentStreak).toBe(8);
    });
  });
});
