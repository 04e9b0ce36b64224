import { getDeviceStore } from '@/config/deviceStore';
import { client } from '@/network/generated/client.gen';
import type { Billing, StoreEntitlement } from '@/platform/Billing';

interface StoreAccount {
  isAvailable: boolean;
  receipt: string | null;
}

type StorePurchase =
  { outcome: 'purchased'; receipt: string } | { outcome: 'cancelled' | 'pending' | 'failed' };

async function requestStore<Body>(method: 'GET' | 'POST', url: string): Promise<Body> {
  const security = [{ scheme: 'bearer', type: 'http' }] as const;
  const { data } = await client.request({ method, url, security, throwOnError: true });
  return data as Body;
}

function getStoreAccount(): Promise<StoreAccount> {
  return requestStore('GET', '/dev/store');
}

async function assertStoreAvailable(): Promise<void> {
  const { isAvailable } = await getStoreAccount();
  if (!isAvailable) {
    throw new Error('the fake store is set to unavailable');
  }
}

async function getEntitlement(): Promise<StoreEntitlement | null> {
  const { receipt } = await getStoreAccount();
  return receipt ? { store: getDeviceStore(), receipt } : null;
}

/** The development server holds the store's state, and its `/dev` page changes it. */
export const fakeBilling: Billing = {
  async getProducts() {
    await assertStoreAvailable();
    return [{ id: 'development', displayPrice: '$2.99', period: { unit: 'month', count: 1 } }];
  },

  async purchase() {
    const purchase = await requestStore<StorePurchase>('POST', '/dev/store/purchases');
    if (purchase.outcome === 'purchased') {
      const entitlement = { store: getDeviceStore(), receipt: purchase.receipt };
      return { status: 'purchased', entitlement };
    }
    if (purchase.outcome === 'failed') {
      throw new Error('the fake store is set to fail this purchase');
    }
    return { status: purchase.outcome };
  },

  async restore() {
    await assertStoreAvailable();
    return getEntitlement();
  },

  getEntitlement,
};
