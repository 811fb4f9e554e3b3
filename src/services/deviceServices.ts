import { randomUUID } from 'expo-crypto';

import { createDeviceConnectivity } from './deviceConnectivity';
import type { Services } from './services';
import { deviceStorage } from './storage/deviceStorage';

export function createDeviceServices(): Pick<Services, 'storage' | 'connectivity' | 'createId'> {
  return { storage: deviceStorage, connectivity: createDeviceConnectivity(), createId: randomUUID };
}
