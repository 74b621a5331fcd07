import { screen } from '@testing-library/react-native';

import { Offline } from '../../src/services/billing';
import { pressButton, resumeApp } from '../support/actions';
import { createCardState, listLibraryCards, NOW } from '../support/builders';
import {
  countAnnouncements,
  getDisplayedCard,
  getHeading,
  getStoredRecord,
} from '../support/queries';
import {
  advanceTime,
  createAppServices,
  launchApp,
  relaunchApp,
  renderApp,
} from '../support/renderApp';
import { createSingleThemeRecords } from '../support/scenarios';

describe('verification', () => {
  test('stores its time at launch', async () => {
    await launchApp({ premium: true });

    expect(getStoredRecord('entitlement').lastVerifiedAt).toBe(NOW.isoTime);
  });

  test('does not hold up the first card', async () => {
    const services = createAppServices();
    jest.spyOn(services.billing, 'getEntitlement').mockReturnValue(new Promise(() => undefined));

    await renderApp(services);

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  test('ignores an answer that was requested before a purchase', async () => {
    const services = createAppServices();
    const freeEntitlement = await services.billing.getEntitlement();
    jest
      .spyOn(services.billing, 'getEntitlement')
      .mockImplementation(
        () => new Promise((resolve) => setTimeout(resolve, 1000, freeEntitlement)),
      );
    await renderApp(services);

    await pressButton('Settings', 'Premium', 'Subscribe');
    await advanceTime(1000);

    expect(getHeading('You have Premium')).toBeOnTheScreen();
  });

  test('keeps premium past its expiry date while the store is unreachable', async () => {
    const { billing } = await launchApp();
    await pressButton('Settings', 'Premium', 'Subscribe');
    billing.expireSubscription();
    billing.setOffline(true);

    await relaunchApp('2029-01-11T09:00:00Z');

    expect(getStoredRecord('entitlement').premium).toBe(true);
  });

  test('keeps premium when an offline store answers from a stale cache', async () => {
    const { billing } = await launchApp({ premium: true });
    billing.expireSubscription();
    jest.spyOn(billing, 'getProducts').mockRejectedValue(new Offline());

    await resumeApp();

    expect(getStoredRecord('entitlement').premium).toBe(true);
  });

  test('reports a lapse at the next foreground, once', async () => {
    const { billing } = await launchApp({ premium: true });
    billing.expireSubscription();

    await resumeApp();
    expect(getHeading('Premium has ended')).toBeOnTheScreen();

    await pressButton('OK');
    await resumeApp();
    await relaunchApp();
    expect(countAnnouncements('Premium has ended')).toBe(1);
  });

  function launchOnPremiumCard() {
    const dislikedStates = listLibraryCards('calm').map((card) =>
      createCardState(card.id, { lastRating: -3, lastSeenAt: NOW.isoTime }),
    );
    return launchApp({
      premium: true,
      records: { ...createSingleThemeRecords('calm'), cardStates: dislikedStates },
    });
  }

  test('replaces a lapsed card under the step sheet once the sheet closes', async () => {
    const { billing } = await launchOnPremiumCard();
    await pressButton('Next step');

    billing.expireSubscription();
    await resumeApp();
    await pressButton('OK', 'Cancel');

    expect(screen.queryByTestId('card-text')).toBeNull();
  });

  test('replaces a displayed premium card after a lapse', async () => {
    const { billing } = await launchOnPremiumCard();
    expect(getDisplayedCard().tier).toBe('premium');
    await pressButton('Settings');

    billing.expireSubscription();
    await resumeApp();
    await pressButton('OK', 'Back');

    expect(screen.queryByTestId('card-text')).toBeNull();
  });
});
