import AsyncStorage from '@react-native-async-storage/async-storage';

import { Offline } from '../../billing';
import { createDeviceServices } from '../createDeviceServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

it('stores values in AsyncStorage', async () => {
  await createDeviceServices().storage.setItem('key', 'value');
  expect(await AsyncStorage.getItem('key')).toBe('value');
});

it('reports the store as offline in a binary without the native module', async () => {
  await expect(createDeviceServices().billing.getEntitlement()).rejects.toThrow(Offline);
});
