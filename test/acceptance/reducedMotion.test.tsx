import '../support/enableReducedMotion';

import { swipeUp } from '../support/actions';
import { getButton, getCardOffset, getDisplayedCard, queryButton } from '../support/queries';
import { advanceTime, launchApp } from '../support/renderApp';
import { TIMER_OFF } from '../support/scenarios';

describe('under reduced motion', () => {
  test('the timer still takes its full duration', async () => {
    await launchApp();

    await advanceTime(7999);
    expect(queryButton('Rate 0')).toBeNull();

    await advanceTime(1);
    expect(getButton('Rate 0')).toBeOnTheScreen();
  });

  test('the next card appears in its position, without a spring', async () => {
    await launchApp({ records: TIMER_OFF });
    const card = getDisplayedCard();

    await swipeUp();
    await advanceTime(50);

    expect(getDisplayedCard()).not.toBe(card);
    expect(getCardOffset()).toBe(0);
  });
});
