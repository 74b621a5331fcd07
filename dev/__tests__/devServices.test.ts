import { PRODUCT_IDS } from '../../src/services/billing';
import { eraseStorage } from '../../src/storage/eraseStorage';
import { createFakeClock } from '../../test/fakes/clock';
import { createFakeStorage } from '../../test/fakes/storage';
import { DEV_STATE_KEY, openDevState } from '../devState';
import { createDevBilling } from '../services/billing';
import { createDevStorage } from '../services/storage';

describe('development storage', () => {
  async function setUpStorage() {
    const deviceStorage = createFakeStorage({ [DEV_STATE_KEY]: '{}', record: 'old' });
    return {
      deviceStorage,
      storage: createDevStorage(deviceStorage, await openDevState(deviceStorage)),
    };
  }

  test('keeps the development state through an erase', async () => {
    const { deviceStorage, storage } = await setUpStorage();

    await eraseStorage(storage);

    expect(deviceStorage.getSnapshot()).toEqual({ [DEV_STATE_KEY]: '{}' });
  });

  test('ignores writes of the app after its entries are replaced', async () => {
    const { deviceStorage, storage } = await setUpStorage();

    await storage.replaceEntries({ sample: 'new' });
    await storage.setItem('record', 'late');

    expect(deviceStorage.getSnapshot()).toEqual({ [DEV_STATE_KEY]: '{}', sample: 'new' });
  });
});

test.each(['purchased', 'pending'])(
  'the fake store keeps a %s purchase and its switches through a restart',
  async (outcome) => {
    const storage = createFakeStorage();
    const billing = createDevBilling(createFakeClock(), await openDevState(storage));
    billing.setPurchaseOutcome(outcome);
    await billing.purchase(PRODUCT_IDS.year);
    billing.setPurchaseOutcome('refused');
    billing.setOffline(true);

    const restarted = createDevBilling(createFakeClock(), await openDevState(storage));

    expect(restarted.getState()).toEqual(billing.getState());
  },
);
