import { screen } from '@testing-library/react-native';

import { findCard } from '../../src/data/cardLibrary';
import {
  draftStep,
  pressButton,
  pressControl,
  resumeApp,
  tapNotification,
} from '../support/actions';
import { createCardState, createReminderAt, listLibraryCards } from '../support/builders';
import {
  getButton,
  getDisplayedCard,
  getHeading,
  getStoredRecord,
  listScheduled,
  listStoredViews,
} from '../support/queries';
import {
  advanceTime,
  createAppServices,
  launchApp,
  relaunchApp,
  renderApp,
} from '../support/renderApp';
import {
  createSingleThemeRecords,
  DAILY_REMINDER,
  STEP_TEXT,
  TIMER_OFF,
} from '../support/scenarios';

function listScheduledCards() {
  return listScheduled().map((item) => findCard(item.cardId)!);
}

describe('the schedule', () => {
  test('has 7 distinct bodies a week, which change from week to week', async () => {
    await launchApp(DAILY_REMINDER);
    const weeks = [];

    for (const date of ['01-18', '01-25', '02-01', '02-08']) {
      await resumeApp(`2027-${date}T09:00:00Z`);
      weeks.push(listScheduled().map((item) => item.body));
    }

    expect(weeks.map((bodies) => new Set(bodies).size)).toEqual([7, 7, 7, 7]);
    expect(new Set(weeks.map(String)).size).toBe(4);
  });

  test('drops a card that is rated below 0', async () => {
    await launchApp(DAILY_REMINDER);
    const { cardId } = listScheduled()[0];
    await tapNotification(cardId);

    await pressButton('Rate -1');

    expect(listScheduled().map((item) => item.cardId)).not.toContain(cardId);
  });

  test('is left alone by a second foreground on the same day', async () => {
    await launchApp(DAILY_REMINDER);
    const scheduled = listScheduled();

    await resumeApp('2027-01-11T18:00:00Z');

    expect(listScheduled()).toEqual(scheduled);
  });

  test('is renewed for 08:00 local after a change of time zone', async () => {
    const { clock } = await launchApp({ ...DAILY_REMINDER, region: { timeZone: 'Europe/Berlin' } });
    const previousIds = listScheduled().map((item) => item.id);

    clock.setRegion({ timeZone: 'America/New_York' });
    await resumeApp();

    expect(listScheduled()).toMatchObject(Array(7).fill({ hour: 8, minute: 0 }));
    expect(listScheduled().filter((item) => previousIds.includes(item.id))).toEqual([]);
  });

  test('is rebuilt at launch when the system lost it', async () => {
    const { notifier } = await launchApp(DAILY_REMINDER);
    await notifier.cancelAll();

    await relaunchApp();

    expect(listScheduled()).toHaveLength(7);
    expect(getStoredRecord('reminders')[0].scheduledIds).toEqual(
      listScheduled().map((item) => item.id),
    );
  });

  test('takes a new favorite in favorite mode', async () => {
    await launchApp({ records: { reminders: [createReminderAt(8, { mode: 'favorite' })] } });
    const { id, text } = getDisplayedCard();

    await pressButton('Favorite');

    expect(listScheduled()).toMatchObject(Array(7).fill({ cardId: id, body: text }));
  });

  test('follows a change of themes', async () => {
    await launchApp({
      records: { ...createSingleThemeRecords('focus'), ...DAILY_REMINDER.records },
    });
    await pressButton('Settings', 'Themes');

    await pressControl('switch', 'Calm');
    await pressControl('switch', 'Focus');

    expect(listScheduledCards().map((card) => card.themeId)).toEqual(Array(7).fill('calm'));
  });

  test('drops a premium favorite at a lapse', async () => {
    const [premiumCard] = listLibraryCards('calm', 'premium');
    const { billing } = await launchApp({
      premium: true,
      records: {
        reminders: [createReminderAt(8, { mode: 'favorite' })],
        cardStates: [createCardState(premiumCard.id, { favorite: true })],
      },
    });
    expect(listScheduledCards()).toContain(premiumCard);

    billing.expireSubscription();
    await resumeApp();

    expect(listScheduledCards().map((card) => card.tier)).toEqual(Array(7).fill('free'));
  });
});

describe('a tap', () => {
  test('opens Card Detail above the Feed, from any screen', async () => {
    await launchApp();
    const feedCard = getDisplayedCard();
    await pressButton('Settings', 'Themes');

    await tapNotification('focus-002');
    expect(getDisplayedCard().id).toBe('focus-002');

    await pressButton('Back');
    expect(getDisplayedCard()).toBe(feedCard);
  });

  test('replaces the card of an earlier tap', async () => {
    await launchApp();
    await tapNotification('focus-001');

    await tapNotification('focus-002');
    expect(getDisplayedCard().id).toBe('focus-002');

    await pressButton('Back');
    expect(getButton('Next step')).toBeOnTheScreen();
  });

  test('opens Card Detail on a cold start, and not on the launch after it', async () => {
    const services = createAppServices();
    services.notifier.tapNotification('focus-002');

    await renderApp(services);
    expect(getHeading('Card')).toBeOnTheScreen();
    expect(getDisplayedCard().id).toBe('focus-002');

    await relaunchApp();
    expect(getButton('Next step')).toBeOnTheScreen();
  });

  test('on a cold start completes no View of the covered Feed', async () => {
    const services = createAppServices({ records: TIMER_OFF });
    services.notifier.tapNotification('focus-002');

    await renderApp(services);
    await advanceTime(1000);

    expect(listStoredViews()).toEqual([]);
  });

  test('keeps a step that is being typed for the Feed’s card', async () => {
    await launchApp();
    const feedCard = getDisplayedCard();
    await draftStep(STEP_TEXT);

    await tapNotification('focus-002');
    await pressButton('Save');

    expect(listStoredViews()).toMatchObject([{ cardId: feedCard.id, nextStep: STEP_TEXT }]);
  });

  test('for a retired card says that it is gone', async () => {
    await launchApp();

    await tapNotification('retired-001');

    expect(screen.getByText('This card is no longer available')).toBeOnTheScreen();
  });
});
