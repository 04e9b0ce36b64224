import { secondsInDay } from 'date-fns/constants';
import { afterEach, describe, expect, it } from 'vitest';

import { createFakeReceipt } from '../dev/fakeStoreVerifier.ts';
import { billingConfigShape } from '../src/modules/billing/config.ts';
import { createAppleSigner } from './support/appStore.ts';
import { advanceClock, createTestUser } from './support/factories.ts';
import {
  getEntitlement,
  getPlan,
  installProductionVerifiers,
  postPurchase,
} from './support/purchases.ts';
import { anonymous, testContext } from './support/testServer.ts';

const developmentVerifiers = testContext.storeVerifiers;

afterEach(() => {
  testContext.storeVerifiers = developmentVerifiers;
});

async function createSubscriber() {
  const subscriber = await createTestUser();
  const receipt = createFakeReceipt(new Date());
  await postPurchase(subscriber, receipt).expect(200);
  return { subscriber, receipt };
}

describe('GET /plans', () => {
  it('returns the limits of both plans', async () => {
    const user = await createTestUser();

    const response = await user.get('/plans');

    expect(response.body).toEqual({
      free: {
        ownPetCount: 1,
        heldSeatCount: 5,
        givenSeatCounts: { family: 1, friends: 2 },
        storageBytes: 50_000_000,
        allowsVideo: false,
        palettes: ['teal', 'green', 'gray'],
      },
      member: {
        ownPetCount: 10,
        heldSeatCount: 10,
        givenSeatCounts: { family: 3, friends: 7 },
        storageBytes: 10_000_000_000,
        allowsVideo: true,
        palettes: ['teal', 'green', 'gray', 'orange', 'pink', 'purple', 'blue', 'brown'],
      },
    });
  });
});

describe('POST /purchases', () => {
  it('gives the member plan for a verified receipt', async () => {
    const { subscriber } = await createSubscriber();

    expect(await getPlan(subscriber)).toBe('member');
  });

  it('ends the member plan when the period expires', async () => {
    const { subscriber } = await createSubscriber();

    await advanceClock(31 * secondsInDay, subscriber);

    expect(await getPlan(subscriber)).toBe('free');
    expect(await getEntitlement(subscriber)).toBeNull();
  });

  it('accepts the same receipt again from its account', async () => {
    const { subscriber, receipt } = await createSubscriber();

    const response = await postPurchase(subscriber, receipt, { allowsTransfer: false });

    expect(response.body.entitlement).toMatchObject({ store: 'apple', status: 'renewing' });
  });

  it('returns no entitlement for an expired receipt', async () => {
    const response = await postPurchase(
      await createTestUser(),
      createFakeReceipt(new Date('2020-01-01')),
    );

    expect(response.body).toEqual({ entitlement: null });
  });

  it('keeps a current subscription when an expired one is also sent', async () => {
    const { subscriber } = await createSubscriber();

    await postPurchase(subscriber, createFakeReceipt(new Date('2020-01-01'))).expect(200);

    expect(await getPlan(subscriber)).toBe('member');
  });

  it.each([
    ['is empty', ''],
    ['contains NUL', 'a\0b'],
    ['is too long', 'a'.repeat(20_001)],
  ])('returns 400 for a receipt that %s', async (_description, receipt) => {
    const response = await postPurchase(await createTestUser(), receipt);

    expect(response.status).toBe(400);
  });
});

describe('one subscription on one account', () => {
  it('moves the subscription when the request allows a transfer', async () => {
    const { subscriber, receipt } = await createSubscriber();
    const otherUser = await createTestUser();

    await postPurchase(otherUser, receipt, { allowsTransfer: true }).expect(200);

    expect([await getPlan(subscriber), await getPlan(otherUser)]).toEqual(['free', 'member']);
  });

  it('leaves the subscription on its account when the request allows no transfer', async () => {
    const { subscriber, receipt } = await createSubscriber();
    const otherUser = await createTestUser();

    const response = await postPurchase(otherUser, receipt, { allowsTransfer: false });

    expect(response.body.code).toBe('subscription_in_use');
    expect([await getPlan(subscriber), await getPlan(otherUser)]).toEqual(['member', 'free']);
  });

  it('makes one member of two accounts that send a receipt concurrently', async () => {
    const users = [await createTestUser(), await createTestUser()];
    const receipt = createFakeReceipt(new Date());

    await Promise.all(users.map((user) => postPurchase(user, receipt).expect(200)));

    expect((await Promise.all(users.map(getPlan))).sort()).toEqual(['free', 'member']);
  });

  it('releases the subscription when its account is deleted', async () => {
    const { subscriber, receipt } = await createSubscriber();
    const newUser = await createTestUser();
    await subscriber.delete('/me').expect(204);

    await postPurchase(newUser, receipt, { allowsTransfer: false }).expect(200);

    expect(await getPlan(newUser)).toBe('member');
  });
});

describe('a store without settings', () => {
  it.each(['apple', 'google'] as const)('refuses a receipt from %s', async (store) => {
    installProductionVerifiers({});

    const response = await postPurchase(await createTestUser(), createFakeReceipt(new Date()), {
      store,
    });

    expect([response.status, response.body.code]).toEqual([503, 'store_not_configured']);
  });

  it('refuses a notification, so that the store sends it again', async () => {
    installProductionVerifiers({});

    const response = await anonymous
      .post('/store-notifications/apple')
      .send({ signedPayload: 'a' });

    expect(response.status).toBe(503);
  });
});

describe('store settings', () => {
  it('accepts a root certificate as base64 DER', async () => {
    const { rootCertificate } = await createAppleSigner();

    expect(billingConfigShape.APP_STORE_ROOT_CERTIFICATE.safeParse(rootCertificate).success).toBe(
      true,
    );
  });

  it.each(['APP_STORE_ROOT_CERTIFICATE', 'PLAY_SERVICE_ACCOUNT'] as const)(
    'rejects a file path as %s',
    (name) => {
      expect(billingConfigShape[name].safeParse('/etc/lapful/key').success).toBe(false);
    },
  );
});
