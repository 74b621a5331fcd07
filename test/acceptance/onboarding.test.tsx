import { screen } from '@testing-library/react-native';

import {
  completeOnboarding,
  dragGesture,
  pickTime,
  pressButton,
  pressControl,
} from '../support/actions';
import { getButton, getHeading, getStoredRecord, queryButton } from '../support/queries';
import { launchApp, relaunchApp } from '../support/renderApp';

const FRESH_INSTALL = { entries: {}, permission: 'undetermined' } as const;
const DISCLAIMER_PATTERN = /not medical advice, therapy, diagnosis, treatment or crisis care/;

describe('the tutorial', () => {
  test('Continue leads through pause, rate and step', async () => {
    await launchApp(FRESH_INSTALL);
    expect(getHeading(/pause/)).toBeOnTheScreen();

    await pressButton('Continue');
    expect(getHeading(/rate/)).toBeOnTheScreen();

    await pressButton('Continue');
    expect(getHeading(/step/)).toBeOnTheScreen();
  });

  test('a horizontal swipe moves forward and back', async () => {
    await launchApp(FRESH_INSTALL);

    await dragGesture('tutorial-swipe', { translationX: -120 });
    expect(getHeading(/rate/)).toBeOnTheScreen();

    await dragGesture('tutorial-swipe', { translationX: 120 });
    expect(getHeading(/pause/)).toBeOnTheScreen();
  });

  test('Skip leads to the theme step', async () => {
    await launchApp(FRESH_INSTALL);

    await pressButton('Skip');

    expect(screen.getByRole('radio', { name: 'Learn automatically' })).toBeChecked();
  });

  test('the last step has the disclaimer and cannot be skipped', async () => {
    await launchApp(FRESH_INSTALL);

    await pressButton('Skip', 'Continue');

    expect(screen.getByText(DISCLAIMER_PATTERN)).toBeOnTheScreen();
    expect(queryButton('Skip')).toBeNull();
  });

  test('it is not shown on the next launch', async () => {
    await launchApp(FRESH_INSTALL);
    await completeOnboarding();

    await relaunchApp();

    expect(getButton('Next step')).toBeOnTheScreen();
  });
});

describe('the theme step', () => {
  test('picks give manual mode with only those themes', async () => {
    await launchApp(FRESH_INSTALL);
    await pressButton('Skip');
    await pressControl('checkbox', 'Calm');
    await pressControl('checkbox', 'Habits');

    await pressButton('Continue', 'Start reflecting');

    const enabledPrefs = getStoredRecord('themePrefs').filter((pref) => pref.manualEnabled);
    expect(enabledPrefs.map((pref) => pref.themeId)).toEqual(['habits', 'calm']);
    expect(getStoredRecord('settings').themeMode).toBe('manual');
  });

  test('"Learn automatically" overrides earlier picks', async () => {
    await launchApp(FRESH_INSTALL);
    await pressButton('Skip');
    await pressControl('checkbox', 'Calm');

    await pressControl('radio', 'Learn automatically');
    await pressButton('Continue', 'Start reflecting');

    expect(getStoredRecord('settings').themeMode).toBe('auto');
  });
});

describe('the optional reminder', () => {
  test('a chosen time asks for permission and is scheduled daily', async () => {
    const { notifier } = await launchApp(FRESH_INSTALL);
    await pressButton('Skip', 'Continue');
    await pressControl('switch', 'Daily reminder');
    await pickTime('21:30');

    await pressButton('Start reflecting');

    expect(notifier.getState().promptCount).toBe(1);
    expect(notifier.getScheduled()).toMatchObject(Array(7).fill({ hour: 21, minute: 30 }));
  });

  test('without a time, no permission is asked', async () => {
    const { notifier } = await launchApp(FRESH_INSTALL);

    await completeOnboarding();

    expect(notifier.getState()).toMatchObject({ promptCount: 0, scheduled: [] });
  });
});
