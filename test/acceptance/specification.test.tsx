import { screen } from '@testing-library/react-native';

import {
  completeOnboarding,
  eraseAllData,
  finishTimer,
  pressButton,
  pressControl,
  resumeApp,
  swipeThroughCards,
  swipeUp,
} from '../support/actions';
import { createReminderAt, createView, listLibraryCards } from '../support/builders';
import {
  getButton,
  getDisplayedCard,
  getHeading,
  getHistoryRow,
  getProgressHeader,
  getStoredRecord,
  queryButton,
} from '../support/queries';
import {
  advanceTime,
  createAppServices,
  launchApp,
  relaunchApp,
  renderApp,
} from '../support/renderApp';
import { createSingleThemeRecords, TIMER_OFF } from '../support/scenarios';

describe('acceptance checks', () => {
  test('fresh install, no network', async () => {
    const services = createAppServices({ entries: {} });
    services.billing.setOffline(true);
    await renderApp(services);

    await completeOnboarding();
    await advanceTime(1000);

    expect(getDisplayedCard().tier).toBe('free');
    expect(screen.getByRole('timer')).toHaveAccessibleName('7 seconds left');
  });

  test('timer blocks swiping', async () => {
    await launchApp();
    const card = getDisplayedCard();

    await advanceTime(3000);
    await swipeUp();
    expect(getDisplayedCard()).toBe(card);
    expect(screen.getByText('Take a moment')).toBeOnTheScreen();

    await advanceTime(4999);
    expect(queryButton('Rate 0')).toBeNull();
    await advanceTime(1);
    expect(screen.getAllByRole('button', { name: /^Rate / })).toHaveLength(7);
    await swipeUp();
    expect(getDisplayedCard()).not.toBe(card);
  });

  test('rating is saved and XP awarded', async () => {
    await launchApp();
    const card = getDisplayedCard();
    await finishTimer();

    await pressButton('Rate +2');

    expect(getProgressHeader()).toHaveAccessibleName('Streak 1 day, 8 XP');
    await pressButton('History');
    expect(getHistoryRow(card.id)).toHaveTextContent(/\+2/);
  });

  test('automatic learning', async () => {
    await launchApp({ records: TIMER_OFF });
    await pressButton('Right now');
    await pressControl('radio', 'Need a reset');

    const ratedCardIds = new Set();
    for (let swipeCount = 0; swipeCount < 40 && ratedCardIds.size < 4; swipeCount += 1) {
      const card = getDisplayedCard();
      if (card.themeId === 'calm') {
        await pressButton('Rate +3');
        ratedCardIds.add(card.id);
      }
      await swipeUp();
    }
    await pressButton('Settings', 'Themes');

    expect(screen.getByLabelText('Calm, weight 1.6')).toHaveTextContent(/1\.6$/);
  });

  test('manual mode filters the feed', async () => {
    await launchApp({ records: createSingleThemeRecords('focus', { reflectSeconds: 0 }) });

    const cards = await swipeThroughCards(10);

    expect(cards.map((card) => card.themeId)).toEqual(Array(10).fill('focus'));
    expect(new Set(cards).size).toBe(10);
  });

  test('last theme cannot be disabled', async () => {
    await launchApp({ records: createSingleThemeRecords('focus') });
    await pressButton('Settings', 'Themes');

    await pressControl('switch', 'Focus');

    expect(screen.getByRole('switch', { name: 'Focus' })).toBeChecked();
    expect(screen.getByText(/at least one theme must stay on/i)).toBeOnTheScreen();
  });

  test('streak continues and resets', async () => {
    await launchApp({ viewCount: 3, viewsPerDay: 1, missedDayRate: 0, endDate: '2027-01-10' });

    await finishTimer();
    expect(getProgressHeader()).toHaveAccessibleName(/^Streak 4 days/);

    await resumeApp('2027-01-13T09:00:00Z');
    await finishTimer();
    expect(getProgressHeader()).toHaveAccessibleName(/Streak 1 day,/);
    expect(screen.getByText('Welcome back')).toBeOnTheScreen();
  });

  test('free reminder limit', async () => {
    await launchApp({ records: { reminders: [createReminderAt(8)] } });

    await pressButton('Settings', 'Reminders', 'Add reminder');

    expect(getButton('Subscribe')).toBeOnTheScreen();
    expect(getStoredRecord('reminders')).toHaveLength(1);
  });

  test('notification permission denied', async () => {
    await launchApp({ permission: 'denied' });

    await pressButton('Settings', 'Reminders', 'Add reminder', 'Save');

    expect(getStoredRecord('reminders')).toMatchObject([{ enabled: true, scheduledIds: [] }]);
    expect(getButton(/^Edit reminder/)).toHaveTextContent(/Inactive/);
    expect(getButton('Open settings')).toBeOnTheScreen();
  });

  test('text sharing stays private', async () => {
    const { sharing } = await launchApp({ records: TIMER_OFF });
    const words = getDisplayedCard().text.split(' ');
    await pressButton('Rate +3', 'Share');
    await pressControl('radio', 'Text');

    const uniqueWords = words.filter((word) => words.indexOf(word) === words.lastIndexOf(word));
    const [, firstWord, , lastWord] = uniqueWords;
    await pressButton(firstWord, lastWord, 'Share text');

    const selectedWords = words.slice(words.indexOf(firstWord), words.indexOf(lastWord) + 1);
    expect(sharing.sharedTexts).toEqual([selectedWords.join(' ')]);
  });

  test('premium lapse', async () => {
    const [premiumCard] = listLibraryCards('calm', 'premium');
    const { billing } = await launchApp({
      premium: true,
      views: [createView('premium', { cardId: premiumCard.id })],
      records: { ...TIMER_OFF, reminders: [20, 7, 12].map((hour) => createReminderAt(hour)) },
    });

    billing.expireSubscription();
    const { notifier } = await relaunchApp();
    await pressButton('OK');

    const reminders = getStoredRecord('reminders');
    expect(reminders.map((reminder) => reminder.enabled)).toEqual([false, true, false]);
    expect(notifier.getScheduled().map((item) => item.hour)).toEqual(Array(7).fill(7));
    await pressButton('History');
    expect(getHistoryRow(premiumCard.id)).toBeOnTheScreen();
    await pressButton('Back');
    const cards = [getDisplayedCard(), ...(await swipeThroughCards(9))];
    expect(cards.map((card) => card.tier)).toEqual(Array(10).fill('free'));
  });

  test('erase all data', async () => {
    const { storage, notifier } = await launchApp({
      viewCount: 20,
      records: { reminders: [createReminderAt(8)] },
    });
    expect(notifier.getScheduled()).toHaveLength(7);

    await pressButton('Settings');
    await eraseAllData();

    expect(storage.getSnapshot()).toEqual({});
    expect(notifier.getScheduled()).toEqual([]);
    expect(getHeading('First, pause')).toBeOnTheScreen();
  });
});
