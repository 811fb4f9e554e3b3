import { unavailableBilling } from '../src/services/billing';

export function createFakeBilling() {
  return unavailableBilling;
}
