import { Platform } from 'react-native';

import { phoneBilling } from './phoneBilling';
import { storeBilling } from '../../../modules/store-billing';

jest.mock('../../../modules/store-billing', () => ({
  storeBilling: {
    getProducts: jest.fn(),
    purchase: jest.fn(),
    restore: jest.fn(),
    getEntitlement: jest.fn(),
  },
}));

const nativeModule = jest.mocked(storeBilling);

afterEach(() => jest.restoreAllMocks());

describe('phoneBilling', () => {
  it.each([
    ['P7D', { unit: 'day', count: 7 }],
    ['P1W', { unit: 'week', count: 1 }],
    ['P3M', { unit: 'month', count: 3 }],
    ['P1Y', { unit: 'year', count: 1 }],
  ])('parses the period %s', async (period, expectedPeriod) => {
    nativeModule.getProducts.mockResolvedValue([{ id: 'member', displayPrice: '2,99 €', period }]);

    expect(await phoneBilling.getProducts()).toEqual([
      { id: 'member', displayPrice: '2,99 €', period: expectedPeriod },
    ]);
  });

  it('rejects a period that it cannot display', async () => {
    nativeModule.getProducts.mockResolvedValue([
      { id: 'member', displayPrice: '$1', period: 'P1M2D' },
    ]);

    await expect(phoneBilling.getProducts()).rejects.toThrow('P1M2D');
  });

  it.each([
    ['ios', 'apple'],
    ['android', 'google'],
  ] as const)('labels a receipt on %s with the store %s', async (os, expectedStore) => {
    jest.replaceProperty(Platform, 'OS', os);
    nativeModule.purchase.mockResolvedValue({ status: 'purchased', receipt: 'receipt-1' });

    expect(await phoneBilling.purchase('member')).toEqual({
      status: 'purchased',
      entitlement: { store: expectedStore, receipt: 'receipt-1' },
    });
  });

  it.each(['cancelled', 'pending'] as const)('reports a %s purchase', async (status) => {
    nativeModule.purchase.mockResolvedValue({ status });

    expect(await phoneBilling.purchase('member')).toEqual({ status });
  });

  describe.each(['restore', 'getEntitlement'] as const)('%s', (method) => {
    it('returns the receipt of the member product', async () => {
      nativeModule[method].mockImplementation(async (productId) => `receipt of ${productId}`);

      expect(await phoneBilling[method]()).toMatchObject({
        receipt: 'receipt of app.lapful.member.monthly',
      });
    });

    it('returns null without a subscription', async () => {
      nativeModule[method].mockResolvedValue(null);

      expect(await phoneBilling[method]()).toBeNull();
    });
  });
});
