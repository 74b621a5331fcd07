import { screen } from '@testing-library/react-native';

import {
  draftStep,
  finishTimer,
  pressButton,
  pressControl,
  resumeApp,
  saveStep,
  swipeRow,
} from '../support/actions';
import { createCardState, listLibraryCards, NOW } from '../support/builders';
import {
  getButton,
  getDisplayedCard,
  getHeading,
  getRowName,
  listStoredViews,
} from '../support/queries';
import { advanceTime, launchApp, relaunchApp } from '../support/renderApp';
import { createSingleThemeRecords, STEP_TEXT, TIMER_OFF } from '../support/scenarios';

const NEXT_MORNING = '2027-01-12T08:00:00Z';

describe('card replacement', () => {
  test('a resume on a later date replaces a completed card', async () => {
    await launchApp();
    await finishTimer();
    const card = getDisplayedCard();

    await resumeApp(NEXT_MORNING);

    expect(getDisplayedCard()).not.toBe(card);
    expect(screen.getByRole('timer')).toHaveAccessibleName('8 seconds left');
  });

  test('a short absence across midnight replaces a completed card', async () => {
    await launchApp({ time: '2027-01-11T23:58:00Z', records: TIMER_OFF });
    const card = getDisplayedCard();

    await resumeApp('2027-01-12T00:01:00Z');

    expect(getDisplayedCard()).not.toBe(card);
  });

  test('a resume on the same date keeps a completed card', async () => {
    await launchApp({ records: TIMER_OFF });
    const card = getDisplayedCard();

    await resumeApp('2027-01-11T21:00:00Z');

    expect(getDisplayedCard()).toBe(card);
  });

  test('a resume on a later date keeps the card while a step is being typed', async () => {
    await launchApp({ records: TIMER_OFF });
    const card = getDisplayedCard();
    await draftStep(STEP_TEXT);

    await resumeApp(NEXT_MORNING);
    await pressButton('Save');

    expect(getDisplayedCard()).toBe(card);
    expect(listStoredViews()).toMatchObject([{ cardId: card.id, nextStep: STEP_TEXT }]);
  });

  test('an unfinished card is dated by the day that finishes it', async () => {
    await launchApp();
    const card = getDisplayedCard();
    await advanceTime(3000);

    await resumeApp(NEXT_MORNING);
    await advanceTime(5000);

    expect(listStoredViews()).toMatchObject([{ cardId: card.id, localDate: '2027-01-12' }]);
  });

  test('a card whose theme was switched off is replaced on return to the Feed', async () => {
    await launchApp({ records: createSingleThemeRecords('focus') });
    await pressButton('Settings', 'Themes');
    await pressControl('switch', 'Calm');
    await pressControl('switch', 'Focus');

    await pressButton('Back', 'Back');

    expect(getDisplayedCard().themeId).toBe('calm');
  });

  test('a card whose View was deleted is replaced, and the View stays deleted', async () => {
    await launchApp();
    await finishTimer();
    const card = getDisplayedCard();
    await pressButton('History');
    await swipeRow(listStoredViews()[0].id);

    await pressButton('Back');

    expect(getDisplayedCard()).not.toBe(card);
    expect(listStoredViews()).toEqual([]);
  });

  test('every theme is on when an update retired the enabled ones', async () => {
    const themePrefs = [{ themeId: 'retired', manualEnabled: true, learnedWeight: 1 }];
    await launchApp({ records: { themePrefs, settings: { themeMode: 'manual' } } });

    await pressButton('Settings', 'Themes');

    expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(12);
  });
});

describe('when every card of the only theme was rated -3 today', () => {
  const cardStates = listLibraryCards('calm').map((card) =>
    createCardState(card.id, { lastRating: -3, lastSeenAt: NOW.isoTime }),
  );
  const records = { ...createSingleThemeRecords('calm'), cardStates };

  test('the Feed shows an empty state that links to Themes', async () => {
    await launchApp({ records });
    expect(screen.queryByTestId('card-text')).toBeNull();

    await pressButton('Choose themes');

    expect(getHeading('Themes')).toBeOnTheScreen();
  });

  test('switching another theme on brings a card', async () => {
    await launchApp({ records });
    await pressButton('Choose themes');

    await pressControl('switch', 'Focus');
    await pressButton('Back');

    expect(getDisplayedCard().themeId).toBe('focus');
  });

  test('the cards return after a week', async () => {
    await launchApp({ records });

    await resumeApp('2027-01-18T09:01:00Z');

    expect(getDisplayedCard().themeId).toBe('calm');
  });
});

describe('the card', () => {
  test('shows its theme and type', async () => {
    await launchApp({ records: createSingleThemeRecords('calm') });

    expect(screen.getByText(`Calm · ${getDisplayedCard().type}`)).toBeOnTheScreen();
  });

  test('keeps its rating, step and favorite after a restart', async () => {
    await launchApp();
    const card = getDisplayedCard();
    await finishTimer();
    await pressButton('Rate +3', 'Favorite');
    await saveStep(STEP_TEXT);

    await relaunchApp();
    await pressButton('History', getRowName(card.id));

    expect(getButton('Rate +3')).toBeSelected();
    expect(getButton('Favorite')).toBeSelected();
    expect(screen.getByText(STEP_TEXT)).toBeOnTheScreen();
  });
});
