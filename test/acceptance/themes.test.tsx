import { screen } from '@testing-library/react-native';

import {
  pressButton,
  pressControl,
  resumeApp,
  swipeThroughCards,
  tapNotification,
} from '../support/actions';
import { createCardState, createView, listLibraryCards } from '../support/builders';
import {
  getButton,
  getDisplayedCard,
  getHeading,
  getStoredRecord,
  queryButton,
} from '../support/queries';
import { launchApp } from '../support/renderApp';
import { createSingleThemeRecords, TIMER_OFF } from '../support/scenarios';

async function chooseSituation(name: string) {
  await pressButton('Right now');
  await pressControl('radio', name);
}

describe('"Right now"', () => {
  test.each([
    ['Overthinking', ['overthinking', 'uncertainty']],
    ['Stuck', ['unstuck', 'confidence', 'purpose']],
    ['Depleted', ['burnout', 'self-compassion', 'boundaries']],
    ['Distracted', ['focus', 'habits']],
    ['Need a reset', ['calm', 'resilience']],
  ])('%s narrows the Feed to %j', async (name, themeIds) => {
    await launchApp({ records: TIMER_OFF });

    await chooseSituation(name);
    const cards = [getDisplayedCard(), ...(await swipeThroughCards(6))];

    expect(cards.filter((card) => !themeIds.includes(card.themeId))).toEqual([]);
  });

  test('never adds a theme that is off', async () => {
    await launchApp({ records: createSingleThemeRecords('focus', { reflectSeconds: 0 }) });

    await chooseSituation('Distracted');
    const cards = await swipeThroughCards(8);

    expect(cards.map((card) => card.themeId)).toEqual(Array(8).fill('focus'));
  });

  test('says so when all of its themes are off', async () => {
    await launchApp({ records: createSingleThemeRecords('focus') });

    await chooseSituation('Depleted');

    expect(getHeading(/themes are off/)).toBeOnTheScreen();
    expect(screen.queryByTestId('card-text')).toBeNull();
  });

  test('is cleared by one tap', async () => {
    await launchApp({ records: createSingleThemeRecords('focus') });
    await chooseSituation('Depleted');

    await pressButton('Clear Depleted');

    expect(getDisplayedCard().themeId).toBe('focus');
  });

  test('lasts for one visit', async () => {
    await launchApp();
    await chooseSituation('Stuck');

    await resumeApp('2027-01-11T09:02:00Z');
    expect(getButton('Right now')).toHaveAccessibilityValue({ text: 'Stuck' });

    await resumeApp('2027-01-11T15:00:00Z');
    expect(queryButton('Clear Stuck')).toBeNull();
  });
});

describe('"New cards first"', () => {
  test('is off by default', async () => {
    await launchApp();

    await pressButton('Settings', 'Themes');

    expect(screen.getByRole('switch', { name: 'New cards first' })).not.toBeChecked();
  });

  test('shows the unseen cards of a theme before any repeat', async () => {
    const cards = listLibraryCards('calm');
    const cardStates = cards
      .slice(4)
      .map((card) => createCardState(card.id, { lastSeenAt: '2026-12-01T09:00:00.000Z' }));
    await launchApp({
      records: { ...createSingleThemeRecords('calm', { reflectSeconds: 0 }), cardStates },
    });
    await pressButton('Settings', 'Themes');

    await pressControl('switch', 'New cards first');
    await pressButton('Back', 'Back');

    expect(cards.slice(0, 4)).toEqual(expect.arrayContaining(await swipeThroughCards(3)));
  });
});

describe('learning', () => {
  const ratedView = createView('rated', { cardId: 'calm-001', rating: 3 });

  test('manual mode still records weights', async () => {
    await launchApp({ records: createSingleThemeRecords('calm', { reflectSeconds: 0 }) });
    await pressButton('Rate -2', 'Settings', 'Themes');

    await pressControl('radio', 'Automatic');

    expect(screen.getByLabelText('Calm, weight 0.9')).toBeOnTheScreen();
  });

  test('a changed rating moves the weight by the difference', async () => {
    await launchApp({ records: createSingleThemeRecords('calm', { reflectSeconds: 0 }) });

    await pressButton('Rate +3', 'Rate +1');

    expect(getStoredRecord('themePrefs')).toContainEqual(
      expect.objectContaining({ themeId: 'calm', learnedWeight: 1.05 }),
    );
  });

  test('a canceled reset keeps the weights', async () => {
    await launchApp({ views: [ratedView] });

    await pressButton('Settings', 'Themes', 'Reset learning', 'Cancel');

    expect(screen.getByLabelText('Calm, weight 1.15')).toBeOnTheScreen();
  });

  test('a confirmed reset clears the weights', async () => {
    await launchApp({ views: [ratedView] });

    await pressButton('Settings', 'Themes', 'Reset learning', 'Reset');

    expect(screen.getAllByLabelText(/, weight 1\.0$/)).toHaveLength(12);
  });

  test('a rating after a reset counts as a first rating', async () => {
    await launchApp({ views: [ratedView] });
    await pressButton('Settings', 'Themes', 'Reset learning', 'Reset');

    await tapNotification('calm-001');
    await pressButton('Rate +2', 'Back', 'Settings', 'Themes');

    expect(screen.getByLabelText('Calm, weight 1.1')).toBeOnTheScreen();
  });
});
