import { screen } from '@testing-library/react-native';

import { CARDS } from '../../src/data/cardLibrary';
import { PRODUCT_IDS } from '../../src/services/billing';
import { pressButton, pressControl, swipeThroughCards } from '../support/actions';
import { getButton, getHeading, getStoredRecord, queryButton } from '../support/queries';
import { launchApp, runAction, type AppOptions } from '../support/renderApp';
import { TIMER_OFF } from '../support/scenarios';

const OFFLINE_MESSAGE = "Can't reach the store. Try again later.";

async function openPremium(options?: AppOptions) {
  const services = await launchApp(options);
  await pressButton('Settings', 'Premium');
  return services;
}

describe('the offer', () => {
  test('lists the real card count, the reminders, both prices and the renewal terms', async () => {
    await openPremium();

    expect(screen.getByText(`All ${CARDS.length.toLocaleString('en-US')} cards`)).toBeOnTheScreen();
    expect(screen.getByText('Up to 5 reminders')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Monthly' })).toHaveTextContent(/\$3\.99 \/ month/);
    expect(screen.getByRole('radio', { name: 'Annual' })).toHaveTextContent(/\$24\.99 \/ year/);
    expect(screen.getByText(/Renews at \$24\.99 a year/)).toBeOnTheScreen();
  });

  test.each(['Terms', 'Privacy'])('opens %s in the app', async (title) => {
    await openPremium();

    await pressButton(title);

    expect(getHeading(title)).toBeOnTheScreen();
  });

  test('loads the prices again after the store was unreachable', async () => {
    const { billing } = await launchApp();
    billing.setOffline(true);
    await pressButton('Settings', 'Premium');
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();

    billing.setOffline(false);
    await pressButton('Try again');

    expect(getButton('Subscribe')).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  });

  test('gives a subscriber a link to manage the subscription', async () => {
    const { billing } = await openPremium({ premium: true });

    await pressButton('Manage subscription');

    expect(billing.getState().subscriptionSettingsOpenCount).toBe(1);
    expect(queryButton('Subscribe')).toBeNull();
  });
});

describe('a purchase', () => {
  test.each([
    ['Monthly', PRODUCT_IDS.month],
    ['Annual', PRODUCT_IDS.year],
  ])('of the %s plan grants premium', async (planName, productId) => {
    await openPremium();

    await pressControl('radio', planName);
    await pressButton('Subscribe');

    expect(screen.getByText(/Premium is yours/)).toBeOnTheScreen();
    expect(getStoredRecord('entitlement')).toMatchObject({ premium: true, productId });
  });

  test('adds premium cards to the Feed', async () => {
    await openPremium({ records: TIMER_OFF });

    await pressButton('Subscribe', 'Close', 'Back');

    expect((await swipeThroughCards(8)).map((card) => card.tier)).toContain('premium');
  });

  test.each([
    ['pending', /waiting for approval/],
    ['canceled', /Purchase canceled/],
    ['refused', /declined/],
  ] as const)('that is %s has its own message and grants nothing', async (outcome, message) => {
    const { billing } = await openPremium();
    billing.setPurchaseOutcome(outcome);

    await pressButton('Subscribe');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getStoredRecord('entitlement').premium).toBe(false);
  });

  test('that was pending grants premium on approval', async () => {
    const { billing } = await openPremium();
    billing.setPurchaseOutcome('pending');
    await pressButton('Subscribe');

    await runAction(billing.approvePendingPurchase);

    expect(getHeading('You have Premium')).toBeOnTheScreen();
    expect(screen.queryByText(/waiting for approval/)).toBeNull();
  });

  test('while offline says that the store is unreachable', async () => {
    const { billing } = await openPremium();
    billing.setOffline(true);

    await pressButton('Subscribe');

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });
});

describe('a restore', () => {
  test('grants the premium of the store account', async () => {
    const { billing } = await openPremium();
    await billing.purchase(PRODUCT_IDS.year);

    await pressButton('Restore purchases');

    expect(screen.getByText(/Premium is restored/)).toBeOnTheScreen();
    expect(getStoredRecord('entitlement').premium).toBe(true);
  });

  test('says when there is nothing to restore', async () => {
    await openPremium();

    await pressButton('Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('while offline keeps the stored entitlement', async () => {
    const { billing } = await openPremium({ premium: true });
    const entitlement = getStoredRecord('entitlement');
    billing.setOffline(true);

    await pressButton('Restore purchases');

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(getStoredRecord('entitlement')).toEqual(entitlement);
  });
});
