import type { KeyValueStorage, Region } from '../src/services/types';
import type { FakeNotifierState } from '../test/fakes/notifier';
import type { FakeStoreState } from './fakes/billing';
import { createObservable, type Observable } from './observable';

/** Holds a JSON `Partial<DevState>`. In a browser it is a `localStorage` key. */
export const DEV_STATE_KEY = 'stillstep-dev/state';

export interface DevState {
  clockOffsetMs: number;
  /** Replaces fields of the device's region. */
  region: Partial<Region>;
  storageFailure: 'none' | 'reads' | 'writes';
  /** Its reads never answer, which holds the app in a loading state. */
  stalledService: 'none' | 'storage' | 'store';
  store: Partial<FakeStoreState>;
  /** Browser only. A phone uses its own notifications. */
  notifier: Partial<FakeNotifierState>;
  /** Makes the capture of a share image fail. */
  isCaptureFailing: boolean;
}

export interface DevStateStore extends Observable<DevState> {
  /** Applies `changes` at once and resolves when they are stored. */
  update(changes: Partial<DevState>): Promise<void>;
}

const DEFAULT_STATE: DevState = {
  clockOffsetMs: 0,
  region: {},
  storageFailure: 'none',
  stalledService: 'none',
  store: {},
  notifier: {},
  isCaptureFailing: false,
};

/** Never settles while `service` is the stalled one. */
export async function waitIfStalled(
  devState: DevStateStore,
  service: DevState['stalledService'],
): Promise<void> {
  if (devState.getValue().stalledService === service) await new Promise(() => undefined);
}

export async function openDevState(storage: KeyValueStorage): Promise<DevStateStore> {
  const storedState: Partial<DevState> = JSON.parse((await storage.getItem(DEV_STATE_KEY)) ?? '{}');
  const state = createObservable<DevState>({ ...DEFAULT_STATE, ...storedState });
  return {
    ...state,
    update(changes) {
      state.setValue({ ...state.getValue(), ...changes });
      return storage.setItem(DEV_STATE_KEY, JSON.stringify(state.getValue()));
    },
  };
}
