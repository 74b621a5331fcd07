import {
  type Billing,
  Offline,
  type Product,
  PRODUCT_IDS,
  Refused,
  type StoreEntitlement,
} from '../../src/services/billing';

/** How the store answers a purchase. `refused` also applies to a restore. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'canceled' | 'refused';

export interface FakeStoreState {
  isOffline: boolean;
  purchaseOutcome: PurchaseOutcome;
  entitlement: StoreEntitlement;
  pendingProductId: string | null;
  subscriptionSettingsOpenCount: number;
}

export interface FakeBilling extends Billing {
  /** Reads the store's side, also while it is offline. */
  getState(): FakeStoreState;
  setOffline(isOffline: boolean): void;
  setPurchaseOutcome(outcome: PurchaseOutcome): void;
  /** Replaces the entitlement and notifies subscribers. */
  setEntitlement(entitlement: StoreEntitlement): void;
  /** Grants the pending purchase, if there is one, and notifies subscribers. */
  approvePendingPurchase(): void;
  /** Ends the subscription. The stores send no update for this, so the next query reveals it. */
  expireSubscription(): void;
}

const NO_ENTITLEMENT: StoreEntitlement = { premium: false, productId: null, expiresAt: null };

const PRODUCTS: Product[] = [
  { productId: PRODUCT_IDS.month, period: 'month', localizedPrice: '$3.99' },
  { productId: PRODUCT_IDS.year, period: 'year', localizedPrice: '$24.99' },
];

/** An in-memory store. `getTime` dates the expiry of a purchase. */
export function createFakeBilling(getTime: () => number = Date.now): FakeBilling {
  const listeners = new Set<() => void>();
  const state: FakeStoreState = {
    isOffline: false,
    purchaseOutcome: 'purchased',
    entitlement: NO_ENTITLEMENT,
    pendingProductId: null,
    subscriptionSettingsOpenCount: 0,
  };

  function assertOnline(): void {
    if (state.isOffline) throw new Offline('The fake store is offline.');
  }

  function assertNotRefused(): void {
    if (state.purchaseOutcome === 'refused') throw new Refused('purchaseOutcome is "refused".');
  }

  function createEntitlement(productId: string): StoreEntitlement {
    const expiryDate = new Date(getTime());
    expiryDate.setUTCMonth(expiryDate.getUTCMonth() + (productId === PRODUCT_IDS.year ? 12 : 1));
    return { premium: true, productId, expiresAt: expiryDate.toISOString() };
  }

  function setEntitlement(entitlement: StoreEntitlement): void {
    state.entitlement = entitlement;
    state.pendingProductId = null;
    listeners.forEach((listener) => listener());
  }

  return {
    async getProducts() {
      assertOnline();
      return PRODUCTS;
    },
    async purchase(productId) {
      assertOnline();
      if (state.entitlement.premium) return { status: 'purchased', ...state.entitlement };
      assertNotRefused();
      if (!PRODUCTS.some((product) => product.productId === productId)) {
        throw new Refused(`Unknown productId "${productId}".`);
      }
      if (state.purchaseOutcome === 'canceled') return { status: 'canceled' };
      if (state.purchaseOutcome === 'pending') {
        state.pendingProductId = productId;
        return { status: 'pending' };
      }
      state.entitlement = createEntitlement(productId);
      state.pendingProductId = null;
      return { status: 'purchased', ...state.entitlement };
    },
    async restore() {
      assertOnline();
      assertNotRefused();
      return state.entitlement;
    },
    async getEntitlement() {
      assertOnline();
      return state.entitlement;
    },
    subscribeToUpdates(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    async openSubscriptionSettings() {
      state.subscriptionSettingsOpenCount += 1;
    },

    getState: () => ({ ...state }),
    setOffline(isOffline) {
      state.isOffline = isOffline;
    },
    setPurchaseOutcome(outcome) {
      state.purchaseOutcome = outcome;
    },
    setEntitlement,
    approvePendingPurchase() {
      if (state.pendingProductId) setEntitlement(createEntitlement(state.pendingProductId));
    },
    expireSubscription() {
      state.entitlement = NO_ENTITLEMENT;
    },
  };
}
