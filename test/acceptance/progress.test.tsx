import { screen } from '@testing-library/react-native';

import { finishTimer, pressButton, saveStep, swipeUp } from '../support/actions';
import { createView, TODAY } from '../support/builders';
import { getDisplayedCard, getHeading, getProgressHeader } from '../support/queries';
import { launchApp, relaunchApp } from '../support/renderApp';
import { TIMER_OFF } from '../support/scenarios';

const THREE_DAY_STREAK = { viewCount: 3, viewsPerDay: 1, missedDayRate: 0 };

function createDailyXpRecords(dailyXp: number) {
  return { progress: { xp: dailyXp, dailyXp, dailyXpDate: TODAY } };
}

describe('the header', () => {
  test('shows the stored streak late on the next day, and adds to it after a view', async () => {
    const views = ['2027-01-09', '2027-01-10', '2027-01-11'].map((localDate) =>
      createView(localDate, { localDate, viewedAt: `${localDate}T07:00:00.000Z` }),
    );
    await launchApp({ views, time: '2027-01-12T22:00:00Z' });
    expect(getProgressHeader()).toHaveAccessibleName('Streak 3 days, 15 XP');

    await finishTimer();

    expect(getProgressHeader()).toHaveAccessibleName('Streak 4 days, 20 XP');
  });

  test('reads "Welcome back" with no count after a gap', async () => {
    await launchApp({ ...THREE_DAY_STREAK, endDate: '2027-01-08' });

    expect(getProgressHeader()).toHaveAccessibleName(/^Welcome back, \d+ XP$/);
    expect(getProgressHeader()).not.toHaveTextContent(/day/);
  });

  test('counts a view just after midnight for the new day', async () => {
    await launchApp({ ...THREE_DAY_STREAK, endDate: TODAY, time: `${TODAY}T23:59:55Z` });

    await finishTimer();

    expect(getProgressHeader()).toHaveAccessibleName(/^Streak 4 days/);
  });

  test('has no "Welcome back" for a new user', async () => {
    await launchApp();
    expect(screen.queryByText('Welcome back')).toBeNull();

    await finishTimer();

    expect(screen.queryByText('Welcome back')).toBeNull();
  });
});

describe('XP', () => {
  test('a second rating of a View earns none', async () => {
    await launchApp({ records: TIMER_OFF });

    await pressButton('Rate 0', 'Rate +3');

    expect(getProgressHeader()).toHaveAccessibleName(/, 8 XP/);
  });

  test('only the first saved step of a View earns 5', async () => {
    await launchApp({ records: TIMER_OFF });

    await saveStep('First');
    await saveStep('Second');

    expect(getProgressHeader()).toHaveAccessibleName(/, 10 XP/);
  });

  test('an award is cut to what is left of the 40 a day', async () => {
    await launchApp({ records: createDailyXpRecords(39) });

    await finishTimer();
    await pressButton('Rate +1');

    expect(getProgressHeader()).toHaveAccessibleName(/, 40 XP/);
  });
});

describe('the note at 40 XP', () => {
  const NOTE_PATTERN = /plenty for today/;

  test('appears when the limit is reached and does not block the Feed', async () => {
    await launchApp({ records: createDailyXpRecords(32) });
    await finishTimer();
    const card = getDisplayedCard();
    expect(screen.queryByText(NOTE_PATTERN)).toBeNull();

    await pressButton('Rate +1');
    expect(screen.getByText(NOTE_PATTERN)).toBeOnTheScreen();

    await swipeUp();
    expect(getDisplayedCard()).not.toBe(card);
  });

  test('does not return once dismissed', async () => {
    await launchApp({ records: { ...TIMER_OFF, ...createDailyXpRecords(35) } });

    await pressButton('Dismiss', 'Next card', 'Rate +1');

    expect(screen.queryByText(NOTE_PATTERN)).toBeNull();
  });

  test('does not return after a relaunch on the same day', async () => {
    await launchApp({ records: { ...TIMER_OFF, ...createDailyXpRecords(35) } });

    await relaunchApp();

    expect(screen.queryByText(NOTE_PATTERN)).toBeNull();
  });
});

describe('Look back', () => {
  const views = [
    createView('a', { localDate: '2026-12-29', cardId: 'focus-001', rating: -1 }),
    createView('b', { localDate: '2026-12-30', nextStep: 'Done step', stepStatus: 'done' }),
    createView('c', { localDate: '2026-12-31', nextStep: 'Open step' }),
    createView('d', { localDate: '2027-01-09', cardId: 'calm-002', rating: 3 }),
    createView('e', { localDate: '2027-01-10', cardId: 'calm-003', rating: 2 }),
  ];

  async function openLookBack() {
    await launchApp({ views });
    await pressButton(/^Streak/);
  }

  test('shows the streaks, the total days and the steps done', async () => {
    await openLookBack();

    for (const label of ['2 day streak', '3 longest streak', '5 days in all', '1 step done']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('marks only the active days of each month', async () => {
    await openLookBack();
    expect(screen.getByRole('img', { name: '2 active days: 9, 10' })).toBeOnTheScreen();

    await pressButton('Previous month');

    expect(getHeading('December 2026')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: '3 active days: 29, 30, 31' })).toBeOnTheScreen();
  });

  test('lists the themes that helped, and no other', async () => {
    await openLookBack();

    expect(screen.getByText('2 cards helped')).toBeOnTheScreen();
    expect(screen.queryByText('Focus')).toBeNull();
  });

  test('opens a card that helped', async () => {
    await openLookBack();

    await pressButton(/, rated \+3$/);

    expect(getDisplayedCard().id).toBe('calm-002');
  });

  test('has a first-day state that leads back to the card', async () => {
    await launchApp();

    await pressButton(/^Streak/, 'Back to your card');

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });
});
