import { getDeviceStore } from '@/config/deviceStore';

import { storeBilling } from '../../../modules/store-billing';
import type { Billing, BillingPeriod, StoreEntitlement } from '../Billing';

/** The same in both stores and in the server's MEMBER_PRODUCT_ID. */
const MEMBER_PRODUCT_ID = 'app.lapful.member.monthly';

const PERIOD_UNITS: Record<string, BillingPeriod['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

function parsePeriod(isoDuration: string): BillingPeriod {
  const [, count, designator = ''] = /^P(\d+)([DWMY])$/.exec(isoDuration) ?? [];
  const unit = PERIOD_UNITS[designator];
  if (!unit) {
    throw new Error(`period ${isoDuration} is not an ISO 8601 duration of one unit`);
  }
  return { unit, count: Number(count) };
}

function toEntitlement(receipt: string): StoreEntitlement {
  return { store: getDeviceStore(), receipt };
}

export const phoneBilling: Billing = {
  async getProducts() {
    const products = await storeBilling.getProducts([MEMBER_PRODUCT_ID]);
    return products.map((product) => ({ ...product, period: parsePeriod(product.period) }));
  },

  async purchase(productId) {
    const result = await storeBilling.purchase(productId);
    return result.status === 'purchased'
      ? { status: 'purchased', entitlement: toEntitlement(result.receipt) }
      : result;
  },

  async restore() {
    const receipt = await storeBilling.restore(MEMBER_PRODUCT_ID);
    return receipt ? toEntitlement(receipt) : null;
  },

  async getEntitlement() {
    const receipt = await storeBilling.getEntitlement(MEMBER_PRODUCT_ID);
    return receipt ? toEntitlement(receipt) : null;
  },
};
