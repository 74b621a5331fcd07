import { createDeviceServices } from '../../src/services/device/createDeviceServices';
import type { Host } from '../host';
import { NotificationControls } from './NotificationControls';

export function createPhoneHost(): Host {
  return {
    services: createDeviceServices(),
    overlay: null,
    NotificationControls,
    isHandleHidden: false,
  };
}
