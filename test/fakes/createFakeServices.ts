import { createFakeBilling, type FakeBilling } from '../../dev/fakes/billing';
import type { NotificationPermission } from '../../src/services/notifier';
import type { Region, Services } from '../../src/services/types';
import { createFakeClock, type FakeClock } from './clock';
import { createFakeFiles, type FakeFiles } from './files';
import { createFakeLifecycle, type FakeLifecycle } from './lifecycle';
import { createFakeNotifier, type FakeNotifier } from './notifier';
import { createFakeRandom } from './random';
import { createFakeSharing, type FakeSharing } from './sharing';
import { createFakeStorage, type FakeStorage, type StorageEntries } from './storage';
import { TimePicker } from './TimePicker';

export interface FakeServices extends Services {
  storage: FakeStorage;
  clock: FakeClock;
  lifecycle: FakeLifecycle;
  notifier: FakeNotifier;
  billing: FakeBilling;
  sharing: FakeSharing;
  files: FakeFiles;
}

export interface FakeServicesOptions {
  entries?: StorageEntries;
  /** An ISO time or epoch milliseconds. */
  time?: string | number;
  region?: Partial<Region>;
  seed?: number;
  permission?: NotificationPermission;
}

export function createFakeServices(options: FakeServicesOptions = {}): FakeServices {
  const clock = createFakeClock(options.time, options.region);
  return {
    storage: createFakeStorage(options.entries),
    clock,
    random: createFakeRandom(options.seed),
    lifecycle: createFakeLifecycle(),
    notifier: createFakeNotifier({ permission: options.permission ?? 'undetermined' }),
    billing: createFakeBilling(clock.getTime),
    sharing: createFakeSharing(),
    files: createFakeFiles(),
    TimePicker,
  };
}

/**
 * Kills the process that uses `services` and returns the services of the next one. Completed
 * writes, the system schedule, the clock, the store account and files carry over.
 */
export function killProcess(services: FakeServices): FakeServices {
  return {
    ...services,
    storage: services.storage.kill(),
    notifier: services.notifier.kill(),
    lifecycle: createFakeLifecycle(),
  };
}
