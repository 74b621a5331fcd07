import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { dragGesture, pressButton, swipeUp } from '../support/actions';
import {
  getCardOffset,
  getDisplayedCard,
  getHeading,
  getRowName,
  listStoredViews,
} from '../support/queries';
import { advanceTime, launchApp, runAction } from '../support/renderApp';
import { STEP_VIEW, TIMER_OFF } from '../support/scenarios';

describe('the card swipe', () => {
  test.each([
    ['canceled', { translationY: -200 }, State.CANCELLED],
    ['short and slow', { translationY: -20, velocityY: -50 }, State.END],
    ['downward', { translationY: 200, velocityY: 900 }, State.END],
  ])('that is %s keeps the card in its position', async (_, drag, endState) => {
    await launchApp({ records: TIMER_OFF });
    const card = getDisplayedCard();

    await dragGesture('card-swipe', drag, endState);
    await advanceTime(2000);

    expect(getDisplayedCard()).toBe(card);
    expect(getCardOffset()).toBeCloseTo(0);
  });

  test('advances on a short, fast flick', async () => {
    await launchApp({ records: TIMER_OFF });
    const card = getDisplayedCard();

    await dragGesture('card-swipe', { translationY: -30, velocityY: -1500 });

    expect(getDisplayedCard()).not.toBe(card);
  });

  test('brings the next card to rest on the screen', async () => {
    await launchApp({ records: TIMER_OFF });

    await swipeUp();
    await advanceTime(2000);

    expect(getCardOffset()).toBeCloseTo(0);
  });

  test('from the horizon is blocked by the timer too', async () => {
    await launchApp();
    const card = getDisplayedCard();

    await swipeUp('horizon-swipe');

    expect(getDisplayedCard()).toBe(card);
  });
});

describe('card text that overflows', () => {
  async function launchWithOverflow() {
    await launchApp({ records: TIMER_OFF });
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    await runAction(() => {
      fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 200 } } });
      fireEvent(scrollView, 'contentSizeChange', 320, 600);
    });
    return getDisplayedCard();
  }

  test('scrolls under a drag and does not advance', async () => {
    const card = await launchWithOverflow();

    await swipeUp();

    expect(screen.UNSAFE_getByType(ScrollView).props.scrollEnabled).toBe(true);
    expect(getDisplayedCard()).toBe(card);
  });

  test('is left by a swipe from the horizon', async () => {
    const card = await launchWithOverflow();

    await swipeUp('horizon-swipe');

    expect(getDisplayedCard()).not.toBe(card);
  });
});

describe('the row swipe', () => {
  const GESTURE_ID = `row-swipe-${STEP_VIEW.id}`;

  async function openHistory() {
    await launchApp({ views: [STEP_VIEW] });
    await pressButton('History');
  }

  test.each([
    ['canceled', -200, State.CANCELLED],
    ['short', -40, State.END],
  ])('that is %s keeps the View and its row usable', async (_, translationX, endState) => {
    await openHistory();

    await dragGesture(GESTURE_ID, { translationX }, endState);
    await advanceTime(500);
    await pressButton(getRowName(STEP_VIEW.cardId));

    expect(listStoredViews()).toEqual([STEP_VIEW]);
    expect(getHeading('Card')).toBeOnTheScreen();
  });

  test('yields to a vertical scroll', async () => {
    await openHistory();

    const { failOffsetYStart, failOffsetYEnd } = getByGestureTestId(GESTURE_ID).config;

    expect(failOffsetYStart).toBeLessThan(0);
    expect(failOffsetYEnd).toBeGreaterThan(0);
  });
});

test('a canceled tutorial swipe keeps the panel', async () => {
  await launchApp({ entries: {} });

  await dragGesture('tutorial-swipe', { translationX: -200 }, State.CANCELLED);

  expect(getHeading('First, pause')).toBeOnTheScreen();
});
