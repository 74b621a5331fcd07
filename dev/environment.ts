import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { Services } from '../src/services/types';
import { createBrowserHost } from './browser/createBrowserHost';
import { openDevState, type DevStateStore } from './devState';
import type { FakeBilling } from './fakes/billing';
import type { Host } from './host';
import { createObservable, type Observable } from './observable';
import { createDevBilling } from './services/billing';
import { createDevClock } from './services/clock';
import { createDevLifecycle } from './services/lifecycle';
import { createDevSharing } from './services/sharing';
import { createDevStorage, type DevStorage } from './services/storage';

export interface DevEnvironment {
  host: Host;
  services: Services & { storage: DevStorage; billing: FakeBilling };
  devState: DevStateStore;
  areControlsOpen: Observable<boolean>;
}

async function createHost(devState: DevStateStore): Promise<Host> {
  if (Platform.OS === 'web') return createBrowserHost(devState);
  // Imported on demand, because the device libraries log warnings when a browser loads them.
  const { createPhoneHost } = await import('./phone/createPhoneHost');
  return createPhoneHost();
}

export async function createDevEnvironment(): Promise<DevEnvironment> {
  const devState = await openDevState(AsyncStorage);
  const host = await createHost(devState);
  const areControlsOpen = createObservable(false);
  const clock = createDevClock(host.services.clock, devState);
  const services = {
    ...host.services,
    clock,
    storage: createDevStorage(AsyncStorage, devState),
    lifecycle: createDevLifecycle(host.services.lifecycle, areControlsOpen),
    billing: createDevBilling(clock, devState),
    sharing: createDevSharing(host.services.sharing, devState),
  };
  return { host, services, devState, areControlsOpen };
}
