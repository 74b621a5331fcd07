import { createFakeBilling } from '../../../../dev/fakes/billing';
import { Offline, PRODUCT_IDS, Refused } from '../../billing';
import { createStoreBilling } from '../storeBilling';
import { createScriptedStore } from './scriptedStore';

const NO_ENTITLEMENT = { premium: false, productId: null, expiresAt: null };
const ANNUAL_ENTITLEMENT = { premium: true, productId: PRODUCT_IDS.year };

function setUpFakeBilling() {
  const fake = createFakeBilling();
  return { billing: fake, controls: fake };
}

function setUpStoreBilling() {
  const { nativeModule, controls } = createScriptedStore();
  return { billing: createStoreBilling(nativeModule), controls };
}

describe.each([
  ['createFakeBilling', setUpFakeBilling],
  ['createStoreBilling', setUpStoreBilling],
])('%s', (_name, setUpBilling) => {
  let billing;
  let controls;

  beforeEach(() => {
    ({ billing, controls } = setUpBilling());
  });

  it('lists the monthly and then the annual product with a price', async () => {
    const localizedPrice = expect.stringMatching(/\d/);
    expect(await billing.getProducts()).toEqual([
      { productId: PRODUCT_IDS.month, period: 'month', localizedPrice },
      { productId: PRODUCT_IDS.year, period: 'year', localizedPrice },
    ]);
  });

  it('has no entitlement before a purchase', async () => {
    expect(await billing.getEntitlement()).toEqual(NO_ENTITLEMENT);
  });

  it('returns the entitlement with a completed purchase', async () => {
    const result = await billing.purchase(PRODUCT_IDS.year);
    expect(result).toMatchObject(ANNUAL_ENTITLEMENT);
    expect(result).toEqual({ status: 'purchased', ...(await billing.getEntitlement()) });
  });

  it('does not sell a second plan to a subscriber', async () => {
    await billing.purchase(PRODUCT_IDS.year);
    expect(await billing.purchase(PRODUCT_IDS.month)).toMatchObject(ANNUAL_ENTITLEMENT);
  });

  it.each(['canceled', 'pending'])('grants nothing for a %s purchase', async (status) => {
    controls.setPurchaseOutcome(status);
    expect(await billing.purchase(PRODUCT_IDS.year)).toEqual({ status });
    expect(await billing.getEntitlement()).toEqual(NO_ENTITLEMENT);
  });

  it('grants nothing for a refused purchase', async () => {
    controls.setPurchaseOutcome('refused');
    await expect(billing.purchase(PRODUCT_IDS.year)).rejects.toThrow(Refused);
    expect(await billing.getEntitlement()).toEqual(NO_ENTITLEMENT);
  });

  it('refuses an unknown product', async () => {
    await expect(billing.purchase('unknown')).rejects.toThrow(Refused);
  });

  it('restores an active subscription', async () => {
    await billing.purchase(PRODUCT_IDS.year);
    expect(await billing.restore()).toMatchObject(ANNUAL_ENTITLEMENT);
  });

  it('restores nothing without a subscription', async () => {
    expect(await billing.restore()).toEqual(NO_ENTITLEMENT);
  });

  it('ends the entitlement when the subscription expires', async () => {
    await billing.purchase(PRODUCT_IDS.year);
    controls.expireSubscription();
    expect(await billing.getEntitlement()).toEqual(NO_ENTITLEMENT);
  });

  it.each([
    ['getProducts', []],
    ['purchase', [PRODUCT_IDS.year]],
    ['restore', []],
    ['getEntitlement', []],
  ])('rejects %s with Offline when the store gives no answer', async (methodName, parameters) => {
    controls.setOffline(true);
    await expect(billing[methodName](...parameters)).rejects.toThrow(Offline);
  });

  describe('approval of a pending purchase', () => {
    beforeEach(async () => {
      controls.setPurchaseOutcome('pending');
      await billing.purchase(PRODUCT_IDS.year);
    });

    it('grants the entitlement', async () => {
      controls.approvePendingPurchase();
      expect(await billing.getEntitlement()).toMatchObject(ANNUAL_ENTITLEMENT);
    });

    it('notifies a listener', () => {
      const listener = jest.fn();
      billing.subscribeToUpdates(listener);
      controls.approvePendingPurchase();
      expect(listener.mock.calls).toEqual([[]]);
    });

    it('does not notify a removed listener', () => {
      const listener = jest.fn();
      billing.subscribeToUpdates(listener)();
      controls.approvePendingPurchase();
      expect(listener).not.toHaveBeenCalled();
    });
  });
});
