import { createFakeBilling } from '../../../dev/fakeBilling';
import * as productionFunctions from '../index';

jest.mock('firebase-admin/app');
jest.mock('../platform/callers', () => ({ requireCaller: async () => ({ id: 'user1' }) }));

test('the production verifyPurchase refuses a receipt from the fake store', async () => {
  const { entitlement } = await createFakeBilling().purchase('team');

  const response = await productionFunctions.verifyPurchase.run({
    data: { receipt: entitlement.receipt },
  });

  expect(response).toEqual({ status: 'invalid' });
});
