import * as fc from 'fast-check';

import { createProgress, PROPERTY_OPTIONS, TODAY } from '../../../../test/support/builders';
import { addDays } from '../../../utils/localDate';
import { addActiveDate } from '../activeDays';
import { advanceStreak, getStreakStatus } from '../streak';

/** Completes a view on each day of `dayOffsets`, which count from `TODAY`. */
function recordDays(dayOffsets) {
  const dates = dayOffsets.map((offset) => addDays(TODAY, offset));
  return {
    progress: dates.reduce(advanceStreak, createProgress()),
    activeMonths: dates.reduce(addActiveDate, []),
  };
}

describe('advanceStreak', () => {
  test.each([
    [1, 4, 1],
    [2, 1, 2],
    [400, 1, 400],
    [0, 3, 0],
    [-1, 3, 0],
    [-2, 3, 0],
    [-3, 3, -3],
  ])('%i days after a streak of 3 gives %i', (dayCount, currentStreak, lastActiveOffset) => {
    const { progress } = recordDays([-2, -1, 0]);

    expect(advanceStreak(progress, addDays(TODAY, dayCount))).toMatchObject({
      currentStreak,
      lastActiveDate: addDays(TODAY, lastActiveOffset),
    });
  });

  const dayOffsetsArbitrary = fc
    .array(fc.nat(30), { minLength: 1, maxLength: 60, size: 'max' })
    .map((offsets) => offsets.sort((first, second) => first - second));

  test('measures the last and the longest run of consecutive active days', () => {
    fc.assert(
      fc.property(dayOffsetsArbitrary, (offsets) => {
        const calendar = Array.from({ length: 31 }, (_, day) =>
          offsets.includes(day) ? 'x' : ' ',
        );
        const runLengths = calendar
          .join('')
          .match(/x+/g)
          .map((run) => run.length);

        expect(recordDays(offsets).progress).toMatchObject({
          currentStreak: runLengths.at(-1),
          longestStreak: Math.max(...runLengths),
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('never changes the streak for an earlier date', () => {
    fc.assert(
      fc.property(dayOffsetsArbitrary, fc.nat(2000), (offsets, dayCount) => {
        const { progress } = recordDays(offsets);

        const next = advanceStreak(progress, addDays(progress.lastActiveDate, -dayCount));

        expect(next.currentStreak).toBe(progress.currentStreak);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getStreakStatus', () => {
  test.each([
    ['a new user before the first view', [], 0, false],
    ['a new user after the first view', [0], 1, false],
    ['a new user who then traveled west over the date line', [1, 0], 1, false],
    ['a new user whose clock was then corrected', [1000, 0], 1, false],
    ['a streak that ended yesterday', [-3, -2, -1], 3, false],
    ['a gap, before the first view', [-4, -3, -2], 0, true],
    ['a gap, after the first view', [-4, -3, -2, 0], 1, true],
    ['a gap that follows a single day', [-2, 0], 1, true],
    ['the day after a return', [-5, -1], 1, false],
    ['the second day of a new streak', [-5, -1, 0], 2, false],
  ])('for %s', (_name, dayOffsets, dayCount, isReturning) => {
    const { progress, activeMonths } = recordDays(dayOffsets);

    expect(getStreakStatus(progress, activeMonths, TODAY)).toEqual({ dayCount, isReturning });
  });
});
