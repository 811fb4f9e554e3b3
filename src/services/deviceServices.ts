import { randomUUID } from 'expo-crypto';

import { createDeviceConnectivity } from './deviceConnectivity';
import { createDeviceNotifications } from './notifications/deviceNotifications';
import type { Services } from './services';
import { deviceStorage } from './storage/deviceStorage';

export function createDeviceServices(): Pick<
  Services,
  'storage' | 'connectivity' | 'notifications' | 'createId'
> {
  return {
    storage: deviceStorage,
    connectivity: createDeviceConnectivity(),
    notifications: createDeviceNotifications(),
    createId: randomUUID,
  };
}
