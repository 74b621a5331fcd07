import { Linking, Platform } from 'react-native';

import type { NativePurchase, StoreBillingModule } from '../../../modules/store-billing';
import {
  type Billing,
  type BillingPeriod,
  Offline,
  type Product,
  PRODUCT_IDS,
  type PurchaseResult,
  Refused,
  type StoreEntitlement,
} from '../billing';
import { convertStoreError, isAlreadyOwnedError, isCanceledError } from './storeErrors';

const PERIODS: BillingPeriod[] = ['month', 'year'];
const APP_STORE_SETTINGS_URL = 'https://apps.apple.com/account/subscriptions';
const GOOGLE_PLAY_SETTINGS_URL = 'https://play.google.com/store/account/subscriptions';

function grantsPremium({ productId, state, isSuspended }: NativePurchase): boolean {
  return Object.values(PRODUCT_IDS).includes(productId) && state === 'purchased' && !isSuspended;
}

/** Google Play refunds a purchase that is not acknowledged within three days. */
async function acknowledgePurchases(
  store: StoreBillingModule,
  purchases: NativePurchase[],
): Promise<void> {
  // A failure does not withhold premium. The next query acknowledges the purchase again.
  await Promise.allSettled(
    purchases.map(({ purchaseToken, isAcknowledged }) =>
      purchaseToken && !isAcknowledged ? store.acknowledgePurchase?.(purchaseToken) : undefined,
    ),
  );
}

async function acceptPurchases(
  store: StoreBillingModule,
  purchases: NativePurchase[],
): Promise<StoreEntitlement> {
  const activePurchases = purchases.filter(grantsPremium);
  await acknowledgePurchases(store, activePurchases);
  const [activePurchase] = activePurchases;
  if (!activePurchase) return { premium: false, productId: null, expiresAt: null };
  const { productId, expirationTime } = activePurchase;
  const expiresAt = expirationTime ? new Date(expirationTime).toISOString() : null;
  return { premium: true, productId, expiresAt };
}

async function getEntitlement(store: StoreBillingModule): Promise<StoreEntitlement> {
  const purchases = await store.getPurchases();
  const entitlement = await acceptPurchases(store, purchases);
  // Verification can fail for a paid subscription, so a failure must not end premium.
  if (!entitlement.premium && purchases.some(({ state }) => state === 'unverified')) {
    throw new Refused('StoreKit could not verify the current entitlement.');
  }
  return entitlement;
}

async function getProducts(store: StoreBillingModule): Promise<Product[]> {
  const nativeProducts = await store.getProducts(Object.values(PRODUCT_IDS));
  const products = PERIODS.flatMap((period) =>
    nativeProducts
      .filter(({ productId }) => productId === PRODUCT_IDS[period])
      .map(({ productId, localizedPrice }) => ({ productId, period, localizedPrice })),
  );
  if (products.length === 0) throw new Refused('The store sells none of PRODUCT_IDS.');
  return products;
}

/** Google Play would sell a second plan alongside the first and charge for both. */
function blocksPurchase(current: NativePurchase, productId: string): boolean {
  // A suspended plan is charged again when it resumes.
  if (current.isSuspended) return current.productId !== productId;
  return grantsPremium(current) || current.state === 'pending';
}

async function purchase(store: StoreBillingModule, productId: string): Promise<PurchaseResult> {
  let purchases = await store.getPurchases();
  if (!purchases.some((current) => blocksPurchase(current, productId))) {
    try {
      purchases = await store.purchase(productId);
    } catch (error) {
      if (isCanceledError(error)) return { status: 'canceled' };
      if (!isAlreadyOwnedError(error)) throw error;
      purchases = await store.getPurchases();
    }
  }

  const entitlement = await acceptPurchases(store, purchases);
  if (entitlement.premium) return { status: 'purchased', ...entitlement };
  if (purchases.some(({ state }) => state === 'pending')) return { status: 'pending' };
  throw new Refused(`The store reported no active purchase of productId "${productId}".`);
}

async function restore(store: StoreBillingModule): Promise<StoreEntitlement> {
  try {
    await store.syncPurchases?.();
  } catch (error) {
    // `AppStore.sync()` also throws `userCancelled` when the device has no network.
    if (isCanceledError(error)) throw new Offline('syncPurchases was canceled.', { cause: error });
    throw error;
  }
  return getEntitlement(store);
}

async function openSubscriptionSettings(): Promise<void> {
  const url = Platform.OS === 'ios' ? APP_STORE_SETTINGS_URL : GOOGLE_PLAY_SETTINGS_URL;
  try {
    await Linking.openURL(url);
  } catch (error) {
    throw new Refused(`No app opened ${url}.`, { cause: error });
  }
}

/** With a null `nativeModule`, each request to the store rejects with `Offline`. */
export function createStoreBilling(nativeModule: StoreBillingModule | null): Billing {
  async function callStore<T>(request: (store: StoreBillingModule) => Promise<T>): Promise<T> {
    if (!nativeModule) throw new Offline('This binary has no StoreBilling native module.');
    try {
      return await request(nativeModule);
    } catch (error) {
      throw convertStoreError(error);
    }
  }

  return {
    getProducts: () => callStore(getProducts),
    purchase: (productId) => callStore((store) => purchase(store, productId)),
    restore: () => callStore(restore),
    getEntitlement: () => callStore(getEntitlement),
    subscribeToUpdates(listener) {
      const subscription = nativeModule?.addListener('onPurchasesUpdated', () => listener());
      return () => subscription?.remove();
    },
    openSubscriptionSettings,
  };
}
