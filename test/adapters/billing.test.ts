import { findStoreBillingModule } from '../../modules/store-billing';
import { storeBilling } from '../../src/services/expo/billing';

jest.mock('../../modules/store-billing', () => ({ findStoreBillingModule: jest.fn() }));

const mockStore = (store: object | null) => jest.mocked(findStoreBillingModule).mockReturnValue(store as any);

test.each(['getPrice', 'getEntitlement', 'buy', 'restore'] as const)(
  '%s rejects without the native module',
  async (method) => {
    mockStore(null);
    await expect(storeBilling[method]()).rejects.toThrow('not in this build');
  },
);

test('an empty offline cache is not a definite response', async () => {
  mockStore({ isOwned: async () => false, getPrice: () => Promise.reject(new Error('offline')) });
  await expect(storeBilling.getEntitlement()).rejects.toThrow('offline');
});

test.each([
  ['purchased', { status: 'completed', entitlement: { productId: 'jp.mekiki.app.pro', pro: true } }],
  ['pending', { status: 'pending' }],
  ['cancelled', { status: 'cancelled' }],
])('buy maps the native status %s', async (status, expected) => {
  mockStore({ purchase: async () => status });
  expect(await storeBilling.buy()).toEqual(expected);
});

test('a cancelled sign-in cancels restore', async () => {
  mockStore({ syncPurchases: async () => false });
  expect(await storeBilling.restore()).toEqual({ status: 'cancelled' });
});
