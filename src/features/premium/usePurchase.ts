import { useEffect, useState } from 'react';

import { useCalendar } from '../../contexts/CalendarContext';
import { useServices } from '../../contexts/ServicesContext';
import { useStore } from '../../contexts/StoreContext';
import type { Product, StoreEntitlement } from '../../services/billing';
import { useExclusiveTask } from '../../utils/useExclusiveTask';
import { applyEntitlement, confirmAnswer } from './entitlement';
import { getErrorOutcome, type StoreOutcome } from './storeMessages';

type StoreRequest = 'purchase' | 'restore';

export interface Purchase {
  /** Null while loading; empty when the store gave none. */
  products: readonly Product[] | null;
  activeRequest: StoreRequest | null;
  outcome: StoreOutcome | null;
  reloadProducts: () => void;
  purchase: (productId: string) => void;
  restore: () => void;
  manageSubscription: () => void;
}

export function usePurchase(): Purchase {
  const { billing } = useServices();
  const store = useStore();
  const { getTimestamp } = useCalendar();
  const [products, setProducts] = useState<readonly Product[] | null>(null);
  const [activeRequest, setActiveRequest] = useState<StoreRequest | null>(null);
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);
  const runExclusively = useExclusiveTask();

  const isLoading = products === null;
  useEffect(() => {
    if (!isLoading) return;
    billing.getProducts().then(setProducts, (error: unknown) => {
      setProducts([]);
      if (!store.getData().entitlement.premium) setOutcome(getErrorOutcome(error));
    });
  }, [billing, store, isLoading]);

  function storeEntitlement(entitlement: StoreEntitlement): void {
    store.update((data) => applyEntitlement(data, entitlement, getTimestamp().isoTime));
  }

  function runRequest(request: StoreRequest, send: () => Promise<StoreOutcome>): void {
    runExclusively(async () => {
      setActiveRequest(request);
      setOutcome(null);
      setOutcome(await send().catch(getErrorOutcome));
      setActiveRequest(null);
    });
  }

  return {
    products,
    activeRequest,
    outcome,
    reloadProducts() {
      setOutcome(null);
      setProducts(null);
    },
    purchase: (productId) =>
      runRequest('purchase', async () => {
        const result = await billing.purchase(productId);
        if (result.status === 'purchased') storeEntitlement(result);
        return result.status;
      }),
    restore: () =>
      runRequest('restore', async () => {
        const isPremium = store.getData().entitlement.premium;
        const entitlement = await confirmAnswer(billing, isPremium, await billing.restore());
        storeEntitlement(entitlement);
        return entitlement.premium ? 'restored' : 'nothingToRestore';
      }),
    manageSubscription: () =>
      void billing
        .openSubscriptionSettings()
        .catch((error: unknown) => setOutcome(getErrorOutcome(error))),
  };
}
