import * as fc from 'fast-check';

import { createProgress, PROPERTY_OPTIONS, TODAY } from '../../../../test/support/builders';
import { addDays } from '../../../utils/localDate';
import { awardXp } from '../xp';

test.each([
  [0, 5, 5],
  [35, 5, 40],
  [39, 5, 40],
  [40, 3, 40],
])('%i XP today plus an award of %i gives %i', (dailyXp, amount, expected) => {
  const progress = createProgress({ xp: 100 + dailyXp, dailyXp, dailyXpDate: TODAY });

  expect(awardXp(progress, amount, TODAY)).toMatchObject({ xp: 100 + expected, dailyXp: expected });
});

test.each([
  [30, 5],
  [1, 5],
  [0, 0],
  [-1, 0],
  [-2, 0],
  [-3, 5],
])('%i days after a day at the limit, an award of 5 gives %i', (dayCount, expected) => {
  const progress = createProgress({ xp: 40, dailyXp: 40, dailyXpDate: TODAY });

  expect(awardXp(progress, 5, addDays(TODAY, dayCount)).xp - 40).toBe(expected);
});

describe('for any sequence of awards', () => {
  const amountsArbitrary = fc.array(fc.constantFrom(3, 5), { maxLength: 14, size: 'max' });

  function awardAll(progress, amounts, date) {
    return amounts.reduce((current, amount) => awardXp(current, amount, date), progress);
  }

  function getCappedSum(amounts) {
    return Math.min(
      40,
      amounts.reduce((sum, amount) => sum + amount, 0),
    );
  }

  test('each new date earns the sum of its awards, up to 40', () => {
    const daysArbitrary = fc.array(fc.tuple(fc.integer({ min: 1, max: 40 }), amountsArbitrary));

    fc.assert(
      fc.property(daysArbitrary, (days) => {
        let progress = createProgress();
        let date = TODAY;
        for (const [dayCount, amounts] of days) {
          date = addDays(date, dayCount);
          const previousXp = progress.xp;
          progress = awardAll(progress, amounts, date);
          expect(progress.xp - previousXp).toBe(getCappedSum(amounts));
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('travel back and forth over earlier dates shares one allowance', () => {
    const visitsArbitrary = fc.array(fc.tuple(fc.integer({ min: -2, max: 0 }), amountsArbitrary));

    fc.assert(
      fc.property(visitsArbitrary, (visits) => {
        const progress = visits.reduce(
          (current, [dayCount, amounts]) => awardAll(current, amounts, addDays(TODAY, dayCount)),
          awardXp(createProgress(), 5, TODAY),
        );

        expect(progress.xp).toBe(getCappedSum([5, ...visits.flatMap(([, amounts]) => amounts)]));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
