import { Linking, Platform } from 'react-native';

import { Offline, PRODUCT_IDS, Refused } from '../../billing';
import { createStoreBilling } from '../storeBilling';
import { createCodedError } from './scriptedStore';

const PURCHASE = { productId: PRODUCT_IDS.month, state: 'purchased' };
const PLAY_PURCHASE = { ...PURCHASE, purchaseToken: 'token', isAcknowledged: false };
const UNVERIFIED_PURCHASE = { ...PURCHASE, state: 'unverified' };

let store;
let billing;

beforeEach(() => {
  store = {
    getProducts: jest.fn(),
    purchase: jest.fn(),
    getPurchases: jest.fn().mockResolvedValue([]),
    acknowledgePurchase: jest.fn(),
    syncPurchases: jest.fn(),
  };
  billing = createStoreBilling(store);
});

describe('products', () => {
  it('omits a plan that the store does not sell', async () => {
    store.getProducts.mockResolvedValue([{ productId: PRODUCT_IDS.year, localizedPrice: '¥3000' }]);
    expect(await billing.getProducts()).toEqual([
      { productId: PRODUCT_IDS.year, period: 'year', localizedPrice: '¥3000' },
    ]);
  });

  it('rejects with Refused when the store sells no plan', async () => {
    store.getProducts.mockResolvedValue([]);
    await expect(billing.getProducts()).rejects.toThrow(Refused);
  });
});

describe('entitlement', () => {
  it('continues after the expiry date while StoreKit lists the transaction', async () => {
    store.getPurchases.mockResolvedValue([{ ...PURCHASE, expirationTime: Date.UTC(2020, 0, 1) }]);
    expect(await billing.getEntitlement()).toEqual({
      premium: true,
      productId: PRODUCT_IDS.month,
      expiresAt: '2020-01-01T00:00:00.000Z',
    });
  });

  it('has no expiry date for a Google Play purchase', async () => {
    store.getPurchases.mockResolvedValue([PLAY_PURCHASE]);
    expect(await billing.getEntitlement()).toMatchObject({ premium: true, expiresAt: null });
  });

  it.each([{ isSuspended: true }, { state: 'unspecified' }, { productId: 'other' }])(
    'is not granted by a purchase with %j',
    async (fields) => {
      store.getPurchases.mockResolvedValue([{ ...PLAY_PURCHASE, ...fields }]);
      expect((await billing.getEntitlement()).premium).toBe(false);
    },
  );

  it('rejects with Refused when the only transaction is unverified', async () => {
    store.getPurchases.mockResolvedValue([UNVERIFIED_PURCHASE]);
    await expect(billing.getEntitlement()).rejects.toThrow(Refused);
  });

  it('is granted by a verified transaction beside an unverified one', async () => {
    store.getPurchases.mockResolvedValue([UNVERIFIED_PURCHASE, PURCHASE]);
    expect((await billing.getEntitlement()).premium).toBe(true);
  });

  it('is read without the sign-in prompt of syncPurchases', async () => {
    await billing.getEntitlement();
    expect(store.syncPurchases).not.toHaveBeenCalled();
  });

  it('is read after syncPurchases in a restore', async () => {
    store.syncPurchases.mockImplementation(async () => {
      store.getPurchases.mockResolvedValue([PURCHASE]);
    });
    expect((await billing.restore()).premium).toBe(true);
  });
});

describe('restore', () => {
  it.each([
    ['ERR_STOREKIT_USER_CANCELED', Offline],
    ['ERR_STOREKIT_OTHER', Refused],
  ])('maps the syncPurchases code %s to %p', async (code, expectedClass) => {
    store.syncPurchases.mockRejectedValue(createCodedError(code));
    await expect(billing.restore()).rejects.toThrow(expectedClass);
  });
});

describe('acknowledgement', () => {
  it('follows a purchase', async () => {
    store.purchase.mockResolvedValue([PLAY_PURCHASE]);
    await billing.purchase(PRODUCT_IDS.month);
    expect(store.acknowledgePurchase.mock.calls).toEqual([['token']]);
  });

  it.each([{ isAcknowledged: true }, { state: 'pending' }])(
    'is skipped for a purchase with %j',
    async (fields) => {
      store.getPurchases.mockResolvedValue([{ ...PLAY_PURCHASE, ...fields }]);
      await billing.getEntitlement();
      expect(store.acknowledgePurchase).not.toHaveBeenCalled();
    },
  );

  describe('when it fails', () => {
    beforeEach(() => {
      store.getPurchases.mockResolvedValue([PLAY_PURCHASE]);
      store.acknowledgePurchase.mockRejectedValue(createCodedError('ERR_PLAY_12'));
    });

    it('does not withhold premium', async () => {
      expect((await billing.getEntitlement()).premium).toBe(true);
    });

    it('is repeated at the next query', async () => {
      await billing.getEntitlement();
      await billing.getEntitlement();
      expect(store.acknowledgePurchase).toHaveBeenCalledTimes(2);
    });
  });
});

describe('purchase', () => {
  it('starts no second purchase while one is pending', async () => {
    store.getPurchases.mockResolvedValue([{ ...PLAY_PURCHASE, state: 'pending' }]);
    expect(await billing.purchase(PRODUCT_IDS.year)).toEqual({ status: 'pending' });
    expect(store.purchase).not.toHaveBeenCalled();
  });

  describe('while a plan is suspended', () => {
    beforeEach(() => {
      store.getPurchases.mockResolvedValue([{ ...PLAY_PURCHASE, isSuspended: true }]);
      store.purchase.mockResolvedValue([PLAY_PURCHASE]);
    });

    it('refuses the other plan without starting a purchase', async () => {
      await expect(billing.purchase(PRODUCT_IDS.year)).rejects.toThrow(Refused);
      expect(store.purchase).not.toHaveBeenCalled();
    });

    it('starts a purchase of the same plan', async () => {
      await billing.purchase(PRODUCT_IDS.month);
      expect(store.purchase).toHaveBeenCalledWith(PRODUCT_IDS.month);
    });
  });

  it('queries again when Google Play reports the product as already owned', async () => {
    store.getPurchases.mockResolvedValueOnce([]).mockResolvedValueOnce([PLAY_PURCHASE]);
    store.purchase.mockRejectedValue(createCodedError('ERR_PLAY_7'));
    expect((await billing.purchase(PRODUCT_IDS.month)).status).toBe('purchased');
  });

  it('rejects with Refused when the flow ends without an active purchase', async () => {
    store.purchase.mockResolvedValue([]);
    await expect(billing.purchase(PRODUCT_IDS.month)).rejects.toThrow(Refused);
  });

  it.each([
    ['ERR_STOREKIT_NETWORK', Offline],
    ['ERR_STOREKIT_SYSTEM', Offline],
    ['ERR_PLAY_-3', Offline],
    ['ERR_PLAY_-1', Offline],
    ['ERR_PLAY_2', Offline],
    ['ERR_PLAY_6', Offline],
    ['ERR_PLAY_12', Offline],
    ['ERR_STOREKIT_UNVERIFIED', Refused],
    ['ERR_PLAY_3', Refused],
    ['ERR_PLAY_4', Refused],
    [undefined, Refused],
  ])('maps the code %s to %p', async (code, expectedClass) => {
    store.purchase.mockRejectedValue(createCodedError(code));
    await expect(billing.purchase(PRODUCT_IDS.month)).rejects.toThrow(expectedClass);
  });
});

describe('subscription settings', () => {
  it("opens the page of the platform's store", async () => {
    await billing.openSubscriptionSettings();
    expect(Linking.openURL).toHaveBeenLastCalledWith(
      Platform.select({
        ios: 'https://apps.apple.com/account/subscriptions',
        android: 'https://play.google.com/store/account/subscriptions',
      }),
    );
  });

  it('rejects with Refused when no app opens the page', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity'));
    await expect(billing.openSubscriptionSettings()).rejects.toThrow(Refused);
  });
});

describe('without the native module', () => {
  it.each(['getProducts', 'purchase', 'restore', 'getEntitlement'])(
    'rejects %s with Offline',
    async (methodName) => {
      await expect(createStoreBilling(null)[methodName]()).rejects.toThrow(Offline);
    },
  );

  it('accepts and removes a listener', () => {
    expect(createStoreBilling(null).subscribeToUpdates(jest.fn())).not.toThrow();
  });
});
