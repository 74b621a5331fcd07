import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadStoreBillingModule } from '../../../modules/store-billing';
import type { Services } from '../types';
import { clock } from './clock';
import { files } from './files';
import { lifecycle } from './lifecycle';
import { createNotifier } from './notifier';
import { random } from './random';
import { sharing } from './sharing';
import { createStoreBilling } from './storeBilling';
import { TimePicker } from './TimePicker';

export function createDeviceServices(): Services {
  return {
    storage: AsyncStorage,
    clock,
    random,
    lifecycle,
    notifier: createNotifier(),
    billing: createStoreBilling(loadStoreBillingModule()),
    sharing,
    files,
    TimePicker,
  };
}
