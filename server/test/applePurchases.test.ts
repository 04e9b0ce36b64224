import { secondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';

import { createFakeReceipt } from '../dev/fakeStoreVerifier.ts';
import { createAppleSigner, createAppleTransaction, getTimestamp } from './support/appStore.ts';
import { advanceClock, createTestUser } from './support/factories.ts';
import {
  getEntitlement,
  getPlan,
  installProductionVerifiers,
  postPurchase,
} from './support/purchases.ts';
import { anonymous } from './support/testServer.ts';

interface StoreEvent {
  dayOffset: number;
  transaction?: object;
  renewalInfo?: object;
}

const NEXT_PERIOD = { purchaseDate: getTimestamp(20), expiresDate: getTimestamp(50) };

const RENEWAL = { dayOffset: 20, transaction: NEXT_PERIOD };
const CANCELLATION = { dayOffset: 0, renewalInfo: { autoRenewStatus: 0 } };
const FAILED_RENEWAL = { dayOffset: 20, renewalInfo: { gracePeriodExpiresDate: getTimestamp(36) } };
const REFUND = { dayOffset: 0, transaction: { revocationDate: getTimestamp(0) } };

const signer = await createAppleSigner();

beforeEach(() =>
  installProductionVerifiers({ APP_STORE_ROOT_CERTIFICATE: signer.rootCertificate }),
);

async function getPurchaseErrorCode(receipt: string) {
  const response = await postPurchase(await createTestUser(), receipt);
  return response.body.code;
}

async function createSubscriber() {
  const user = await createTestUser();
  const transaction = createAppleTransaction();
  const receipt = await signer.signPayload(transaction);
  await postPurchase(user, receipt).expect(200);
  return { user, transaction, receipt };
}

function postNotification(signedPayload: string) {
  return anonymous.post('/store-notifications/apple').send({ signedPayload });
}

async function sendEvent(transaction: object, event: StoreEvent) {
  const signedDate = getTimestamp(event.dayOffset);
  const data = {
    signedTransactionInfo: await signer.signPayload({
      ...transaction,
      ...event.transaction,
      signedDate,
    }),
    signedRenewalInfo: await signer.signPayload({
      autoRenewStatus: 1,
      ...event.renewalInfo,
      signedDate,
    }),
  };
  await postNotification(await signer.signPayload({ data, signedDate })).expect(204);
}

describe('App Store receipts', () => {
  it('gives an entitlement until the transaction expires', async () => {
    const { user } = await createSubscriber();

    expect(await getEntitlement(user)).toEqual({
      store: 'apple',
      productId: 'app.lapful.member.monthly',
      status: 'renewing',
      expiresAt: new Date(getTimestamp(20)).toISOString(),
    });
  });

  it.each([
    ['another bundle', { bundleId: 'app.other' }],
    ['another product', { productId: 'app.lapful.other' }],
    ['the sandbox', { environment: 'Sandbox' }],
    ['a signing date after its certificate expired', { signedDate: getTimestamp(400) }],
  ])('refuses a transaction of %s', async (_description, overrides) => {
    const receipt = await signer.signPayload(createAppleTransaction(overrides));

    expect(await getPurchaseErrorCode(receipt)).toBe('invalid_receipt');
  });

  it('accepts the sandbox with ACCEPT_TEST_PURCHASES', async () => {
    installProductionVerifiers({
      APP_STORE_ROOT_CERTIFICATE: signer.rootCertificate,
      ACCEPT_TEST_PURCHASES: true,
    });
    const user = await createTestUser();

    await postPurchase(
      user,
      await signer.signPayload(createAppleTransaction({ environment: 'Sandbox' })),
    );

    expect(await getPlan(user)).toBe('member');
  });

  it.each([
    ['leaf lacks the receipt signer OID', { leafOid: '1.2.3' }],
    ['intermediate lacks the WWDR OID', { intermediateOid: '1.2.3' }],
    ['intermediate is not a CA', { isIntermediateCa: false }],
  ])('refuses a chain whose %s', async (_description, chainOptions) => {
    const { rootCertificate, signPayload } = await createAppleSigner(chainOptions);
    installProductionVerifiers({ APP_STORE_ROOT_CERTIFICATE: rootCertificate });

    const receipt = await signPayload(createAppleTransaction());

    expect(await getPurchaseErrorCode(receipt)).toBe('invalid_receipt');
  });

  it.each([
    ['a signature that is not from the leaf', 0],
    ['a leaf that is not from the intermediate', 1],
    ['a chain that ends at another root', 3],
  ])('refuses %s', async (_description, untrustedCount) => {
    const otherSigner = await createAppleSigner();
    const chain = [
      ...otherSigner.chain.slice(0, untrustedCount),
      ...signer.chain.slice(untrustedCount),
    ];

    const receipt = await otherSigner.signPayload(createAppleTransaction(), chain);

    expect(await getPurchaseErrorCode(receipt)).toBe('invalid_receipt');
  });

  it('refuses the fake store’s receipt', async () => {
    expect(await getPurchaseErrorCode(createFakeReceipt(new Date()))).toBe('invalid_receipt');
  });
});

describe('App Store notifications', () => {
  it('extends the plan on renewal', async () => {
    const { user, transaction } = await createSubscriber();

    await sendEvent(transaction, RENEWAL);

    await advanceClock(49 * secondsInDay, user);
    expect(await getPlan(user)).toBe('member');
  });

  it.each([
    [19, 'member'],
    [21, 'free'],
  ])(
    'on day %i of 20, gives a cancelled subscription the %s plan',
    async (dayCount, expectedPlan) => {
      const { user, transaction } = await createSubscriber();

      await sendEvent(transaction, CANCELLATION);

      await advanceClock(dayCount * secondsInDay, user);
      expect(await getPlan(user)).toBe(expectedPlan);
    },
  );

  it.each([
    [35, 'member'],
    [37, 'free'],
  ])('on day %i, with grace until day 36, gives the %s plan', async (dayCount, expectedPlan) => {
    const { user, transaction } = await createSubscriber();

    await sendEvent(transaction, FAILED_RENEWAL);

    await advanceClock(dayCount * secondsInDay, user);
    expect(await getPlan(user)).toBe(expectedPlan);
  });

  it('keeps the grace period when the phone sends a newly signed receipt', async () => {
    const { user, transaction } = await createSubscriber();
    await sendEvent(transaction, FAILED_RENEWAL);
    await advanceClock(25 * secondsInDay, user);

    const receipt = await signer.signPayload({ ...transaction, signedDate: getTimestamp(25) });
    const response = await postPurchase(user, receipt);

    expect(response.body.entitlement).toMatchObject({
      status: 'grace',
      expiresAt: new Date(getTimestamp(36)).toISOString(),
    });
  });

  it('ends the grace period when the phone sends the next period’s receipt', async () => {
    const { user, transaction } = await createSubscriber();
    await sendEvent(transaction, FAILED_RENEWAL);

    await postPurchase(user, await signer.signPayload({ ...transaction, ...NEXT_PERIOD }));

    expect(await getEntitlement(user)).toMatchObject({ status: 'renewing' });
  });

  it('ends the plan at once on a refund', async () => {
    const { user, transaction } = await createSubscriber();

    await sendEvent(transaction, REFUND);

    expect(await getPlan(user)).toBe('free');
  });

  it('gives nothing for a receipt that was signed before its refund', async () => {
    const { user, transaction, receipt } = await createSubscriber();
    await sendEvent(transaction, REFUND);

    await postPurchase(user, receipt).expect(200);

    expect(await getPlan(user)).toBe('free');
  });

  it('restores the plan when a refund is reversed', async () => {
    const { user, transaction } = await createSubscriber();
    await sendEvent(transaction, REFUND);

    await sendEvent(transaction, { dayOffset: 1 });

    expect(await getPlan(user)).toBe('member');
  });

  it('keeps the current period when an earlier one is refunded', async () => {
    const { user, transaction } = await createSubscriber();
    await sendEvent(transaction, RENEWAL);

    await sendEvent(transaction, { ...REFUND, dayOffset: 25 });

    await advanceClock(26 * secondsInDay, user);
    expect(await getPlan(user)).toBe('member');
  });

  it('applies a notification that arrived before the receipt', async () => {
    const user = await createTestUser();
    const transaction = createAppleTransaction();
    await sendEvent(transaction, CANCELLATION);

    await postPurchase(user, await signer.signPayload(transaction), { allowsTransfer: false });

    expect(await getEntitlement(user)).toMatchObject({ status: 'cancelled' });
  });

  it('reaches the same entitlement for any order of repeated notifications', async () => {
    const events: StoreEvent[] = [
      FAILED_RENEWAL,
      { ...RENEWAL, dayOffset: 22 },
      { ...REFUND, dayOffset: 23 },
      { ...CANCELLATION, dayOffset: 24, transaction: NEXT_PERIOD },
    ];
    const deliveryOrders = fc.shuffledSubarray([...events, ...events], { minLength: 8 });

    const property = fc.asyncProperty(deliveryOrders, async (deliveredEvents) => {
      const { user, transaction } = await createSubscriber();
      for (const event of deliveredEvents) {
        await sendEvent(transaction, event);
      }
      expect(await getEntitlement(user)).toMatchObject({
        status: 'cancelled',
        expiresAt: new Date(getTimestamp(50)).toISOString(),
      });
    });

    await fc.assert(property, { numRuns: 5 });
  });

  it('accepts a TEST notification, which has no transaction', async () => {
    const payload = { notificationType: 'TEST', data: {}, signedDate: getTimestamp(0) };

    const response = await postNotification(await signer.signPayload(payload));

    expect(response.status).toBe(204);
  });

  it('refuses a notification that the App Store did not sign', async () => {
    const { signPayload } = await createAppleSigner();

    const response = await postNotification(await signPayload({ signedDate: getTimestamp(0) }));

    expect(response.status).toBe(422);
  });
});
