import type { Clock } from '../../src/services/types';
import { waitIfStalled, type DevStateStore } from '../devState';
import { createFakeBilling, type FakeBilling } from '../fakes/billing';

/** The fake store, with its state kept in `devState` so that it survives a restart. */
export function createDevBilling(clock: Clock, devState: DevStateStore): FakeBilling {
  const billing = createFakeBilling(clock.getTime);
  const storedState = { ...billing.getState(), ...devState.getValue().store };

  billing.setEntitlement(storedState.entitlement);
  if (storedState.pendingProductId) {
    billing.setPurchaseOutcome('pending');
    void billing.purchase(storedState.pendingProductId);
  }
  billing.setPurchaseOutcome(storedState.purchaseOutcome);
  billing.setOffline(storedState.isOffline);

  function saveState(): Promise<void> {
    return devState.update({ store: billing.getState() });
  }

  function saveAfter<Args extends unknown[]>(method: (...args: Args) => void): typeof method {
    return (...args) => {
      method(...args);
      void saveState();
    };
  }

  return {
    ...billing,
    getProducts: () => waitIfStalled(devState, 'store').then(billing.getProducts),
    purchase: (productId) => billing.purchase(productId).finally(saveState),
    setOffline: saveAfter(billing.setOffline),
    setPurchaseOutcome: saveAfter(billing.setPurchaseOutcome),
    setEntitlement: saveAfter(billing.setEntitlement),
    approvePendingPurchase: saveAfter(billing.approvePendingPurchase),
    expireSubscription: saveAfter(billing.expireSubscription),
  };
}
