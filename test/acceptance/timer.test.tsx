import { screen } from '@testing-library/react-native';

import { createPalette } from '../../src/theme/colors';
import { HOUR_MS } from '../../src/utils/localDate';
import {
  enterBackground,
  enterForeground,
  finishTimer,
  pressButton,
  pressControl,
  resumeApp,
  saveStep,
  swipeUp,
} from '../support/actions';
import {
  countAnnouncements,
  getButton,
  getCardOffset,
  getProgressHeader,
  getStoredRecord,
  listStoredViews,
  queryButton,
} from '../support/queries';
import { advanceTime, launchApp } from '../support/renderApp';
import { STEP_TEXT, TIMER_OFF } from '../support/scenarios';

const TIMER_END_ANNOUNCEMENT = 'You can rate this card now';

describe('the reflection timer', () => {
  test('pauses in the background and resumes', async () => {
    await launchApp();
    await advanceTime(3000);

    await enterBackground();
    await advanceTime(10_000);
    await enterForeground();
    await advanceTime(4999);
    expect(queryButton('Rate 0')).toBeNull();

    await advanceTime(1);
    expect(getButton('Rate 0')).toBeOnTheScreen();
  });

  test('pauses under another screen', async () => {
    await launchApp();
    await advanceTime(3000);

    await pressButton('Settings');
    await advanceTime(10_000);
    await pressButton('Back');

    expect(screen.getByRole('timer')).toHaveAccessibleName('5 seconds left');
  });

  test('ignores a change of the device clock', async () => {
    const { clock } = await launchApp();

    clock.shiftTime(HOUR_MS);
    await advanceTime(2000);

    expect(screen.getByRole('timer')).toHaveAccessibleName('6 seconds left');
  });

  test('starts again for the next card', async () => {
    await launchApp();
    await finishTimer();

    await swipeUp();

    expect(screen.getByRole('timer')).toHaveAccessibleName('8 seconds left');
    expect(queryButton('Rate 0')).toBeNull();
  });

  test('takes a new duration from Settings for the displayed card', async () => {
    await launchApp();
    await advanceTime(3000);

    await pressButton('Settings');
    await pressControl('radio', '15 seconds');
    await pressButton('Back');

    expect(screen.getByRole('timer')).toHaveAccessibleName('12 seconds left');
  });

  test('its end is announced once', async () => {
    await launchApp();
    await finishTimer();

    await pressButton('Rate +1', 'Settings', 'Back');
    await resumeApp();
    await finishTimer();

    expect(countAnnouncements(TIMER_END_ANNOUNCEMENT)).toBe(1);
  });
});

describe('with the timer off', () => {
  test('the View completes on display', async () => {
    await launchApp({ records: TIMER_OFF });

    expect(listStoredViews()).toMatchObject([{ isCompleted: true }]);
    expect(getProgressHeader()).toHaveAccessibleName('Streak 1 day, 5 XP');
  });

  test('there is no ring and no hint', async () => {
    await launchApp({ records: TIMER_OFF });

    expect(screen.queryByRole('timer')).toBeNull();
    expect(screen.queryByText('Take a moment')).toBeNull();
  });
});

describe('a blocked swipe', () => {
  test('announces the hint', async () => {
    await launchApp();

    await swipeUp();

    expect(countAnnouncements('Take a moment')).toBe(1);
  });

  test('emphasizes the hint with the accent', async () => {
    await launchApp();
    const accentStyle = { color: createPalette('light', 'violet').accent };
    expect(screen.getByText('Take a moment')).not.toHaveStyle(accentStyle);

    await swipeUp();

    expect(screen.getByText('Take a moment')).toHaveStyle(accentStyle);
  });

  test('returns the card to its position', async () => {
    await launchApp();
    await advanceTime(2000);

    await swipeUp();
    const offsetAtRelease = getCardOffset();
    await advanceTime(2000);

    expect(offsetAtRelease).toBeLessThan(0);
    expect(offsetAtRelease).toBeGreaterThan(-100);
    expect(getCardOffset()).toBeCloseTo(0);
  });
});

describe('the stored View', () => {
  test('does not exist before the timer ends', async () => {
    await launchApp();

    await advanceTime(7000);
    await enterBackground();

    expect(listStoredViews()).toEqual([]);
    expect(getStoredRecord('cardStates')).toEqual([]);
  });

  test('counts only foreground time as dwell time', async () => {
    await launchApp();
    await advanceTime(3000);
    await enterBackground();
    await advanceTime(20_000);
    await enterForeground();
    await advanceTime(7000);

    await swipeUp();

    expect(listStoredViews()).toMatchObject([{ dwellMs: 10_000 }]);
  });

  test('is stored early by a step, without completing', async () => {
    await launchApp();

    await saveStep(STEP_TEXT);

    expect(listStoredViews()).toMatchObject([{ nextStep: STEP_TEXT, isCompleted: false }]);
    expect(queryButton('Rate 0')).toBeNull();
  });

  test('counts its card as seen once when a step precedes completion', async () => {
    await launchApp();
    await saveStep(STEP_TEXT);
    const [{ lastSeenAt }] = getStoredRecord('cardStates');

    await finishTimer();

    expect(getStoredRecord('cardStates')).toMatchObject([{ seenCount: 1, lastSeenAt }]);
  });
});
