import { Platform } from 'react-native';

import { PRODUCT_IDS } from '../../billing';

const ERROR_CODES = Platform.select({
  ios: {
    offline: 'ERR_STOREKIT_NETWORK',
    canceled: 'ERR_STOREKIT_USER_CANCELED',
    refused: 'ERR_STOREKIT_OTHER',
  },
  android: { offline: 'ERR_PLAY_12', canceled: 'ERR_PLAY_1', refused: 'ERR_PLAY_3' },
});

export function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

function createPurchase(productId, state) {
  const platformFields = Platform.select({
    ios: state === 'purchased' ? { expirationTime: Date.UTC(2030, 0, 1) } : {},
    android: { purchaseToken: `token-${productId}`, isAcknowledged: false, isSuspended: false },
  });
  return { productId, state, ...platformFields };
}

/** Answers as the Swift or Kotlin module does, with the controls of the fake store. */
export function createScriptedStore() {
  const listeners = new Set();
  const productIdsOnSale = Object.values(PRODUCT_IDS);
  let isOffline = false;
  let purchaseOutcome = 'purchased';
  let purchases = [];

  function assertOnline() {
    if (isOffline) throw createCodedError(ERROR_CODES.offline);
  }

  const nativeModule = {
    async getProducts(productIds) {
      assertOnline();
      // The stores guarantee no order.
      return productIdsOnSale
        .filter((productId) => productIds.includes(productId))
        .map((productId) => ({ productId, localizedPrice: '3,99 €' }))
        .reverse();
    },
    async purchase(productId) {
      assertOnline();
      if (!productIdsOnSale.includes(productId)) throw createCodedError('ERR_PRODUCT_NOT_FOUND');
      if (purchaseOutcome in ERROR_CODES) throw createCodedError(ERROR_CODES[purchaseOutcome]);
      purchases = [createPurchase(productId, purchaseOutcome)];
      return purchases;
    },
    async getPurchases() {
      assertOnline();
      // StoreKit does not list a pending purchase.
      return purchases.filter(({ state }) => Platform.OS === 'android' || state === 'purchased');
    },
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    ...Platform.select({
      ios: { syncPurchases: async () => assertOnline() },
      android: {
        async acknowledgePurchase(token) {
          assertOnline();
          purchases.find(({ purchaseToken }) => purchaseToken === token).isAcknowledged = true;
        },
      },
    }),
  };

  const controls = {
    setOffline: (value) => (isOffline = value),
    setPurchaseOutcome: (outcome) => (purchaseOutcome = outcome),
    approvePendingPurchase() {
      purchases = purchases.map(({ productId }) => createPurchase(productId, 'purchased'));
      listeners.forEach((listener) => listener({}));
    },
    expireSubscription: () => (purchases = []),
  };

  return { nativeModule, controls };
}
