import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';
import { secondsInDay } from 'date-fns/constants';
import { generateKeyPair } from 'jose';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { createFakeReceipt } from '../dev/fakeStoreVerifier.ts';
import { createGoogleVerifier } from '../src/modules/billing/google/googleVerifier.ts';
import { advanceClock, createTestUser, type TestUser } from './support/factories.ts';
import { startMockPlayStore } from './support/playStore.ts';
import { getEntitlement, getPlan, postPurchase } from './support/purchases.ts';
import { anonymous, runQueuedJobs, testContext } from './support/testServer.ts';

const { state, settings, signPushToken, stop } = await startMockPlayStore();

beforeEach(() => {
  Object.assign(state, { isFailing: false, tokenRequestCount: 0 });
  testContext.storeVerifiers = { google: createGoogleVerifier(settings) };
});

afterAll(stop);

function createLineItems({
  dayCount = 30,
  autoRenewEnabled = true,
  productId = settings.productId,
} = {}) {
  return [
    {
      productId,
      expiryTime: addDays(new Date(), dayCount),
      autoRenewingPlan: { autoRenewEnabled },
    },
  ];
}

function createPurchaseToken(overrides: object = {}) {
  const token = randomUUID();
  state.subscriptions.set(token, {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    startTime: new Date(),
    lineItems: createLineItems(),
    ...overrides,
  });
  return token;
}

function postPurchaseToken(user: TestUser, token: string) {
  return postPurchase(user, token, { store: 'google' });
}

async function createSubscriber(overrides: object = {}) {
  const user = await createTestUser();
  const token = createPurchaseToken(overrides);
  await postPurchaseToken(user, token).expect(200);
  return { user, token };
}

function postNotification(notification: unknown, pushToken: string) {
  const data = Buffer.from(JSON.stringify(notification)).toString('base64');
  return anonymous
    .post('/store-notifications/google')
    .auth(pushToken, { type: 'bearer' })
    .send({ message: { data } });
}

/** Changes the subscription in the store, which then notifies the server. */
async function updateSubscription(purchaseToken: string, changes: object) {
  Object.assign(state.subscriptions.get(purchaseToken)!, changes);
  const notification = { subscriptionNotification: { purchaseToken } };
  await postNotification(notification, await signPushToken()).expect(204);
}

/** Expires the subscription, which the user then buys again in the Play Store. */
async function createResubscriptionToken(expiredPurchaseToken: string) {
  await updateSubscription(expiredPurchaseToken, {
    subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED',
  });
  return createPurchaseToken({ outOfAppPurchaseContext: { expiredPurchaseToken } });
}

describe('Google Play receipts', () => {
  it('gives an entitlement for an active subscription', async () => {
    const { user } = await createSubscriber();

    expect(await getEntitlement(user)).toMatchObject({ store: 'google', status: 'renewing' });
  });

  it.each([
    ['another product', { lineItems: createLineItems({ productId: 'other' }) }],
    ['a license tester', { testPurchase: {} }],
  ])('refuses a subscription of %s', async (_description, overrides) => {
    const response = await postPurchaseToken(
      await createTestUser(),
      createPurchaseToken(overrides),
    );

    expect(response.body.code).toBe('invalid_receipt');
  });

  it('accepts a license tester when test purchases are on', async () => {
    testContext.storeVerifiers.google = createGoogleVerifier({
      ...settings,
      acceptsTestPurchases: true,
    });

    const { user } = await createSubscriber({ testPurchase: {} });

    expect(await getPlan(user)).toBe('member');
  });

  it('refuses the fake store’s receipt', async () => {
    const response = await postPurchaseToken(await createTestUser(), createFakeReceipt(new Date()));

    expect(response.body.code).toBe('invalid_receipt');
  });

  it('returns 503 while Google is failing', async () => {
    state.isFailing = true;

    const response = await postPurchaseToken(await createTestUser(), createPurchaseToken());

    expect(response.status).toBe(503);
  });

  it('reuses its OAuth token', async () => {
    await createSubscriber();
    await createSubscriber();

    expect(state.tokenRequestCount).toBe(1);
  });
});

describe('Google Play acknowledgement', () => {
  it('acknowledges a purchase once, however often it is sent', async () => {
    const { user, token } = await createSubscriber();
    await postPurchaseToken(user, token).expect(200);

    await runQueuedJobs();

    expect(state.acknowledgedTokens.filter((candidate) => candidate === token)).toHaveLength(1);
  });

  it('leaves a purchase that reached no account unacknowledged', async () => {
    const token = createPurchaseToken();
    await updateSubscription(token, {});

    await runQueuedJobs();

    expect(state.acknowledgedTokens).not.toContain(token);
  });

  it('acknowledges a resubscription from the Play Store without the app', async () => {
    const token = await createResubscriptionToken((await createSubscriber()).token);
    await updateSubscription(token, {});

    await runQueuedJobs();

    expect(state.acknowledgedTokens).toContain(token);
  });

  it('fails with the reason that Google gives', async () => {
    state.isFailing = true;

    await expect(
      createGoogleVerifier(settings).acknowledgePurchase!(createPurchaseToken()),
    ).rejects.toThrow('The service is currently unavailable.');
  });

  it('fails with the reason why Google refuses the service account', async () => {
    const serviceAccount = { ...settings.serviceAccount, client_email: 'deleted@lapful.example' };
    const verifier = createGoogleVerifier({ ...settings, serviceAccount });

    await expect(verifier.acknowledgePurchase!(createPurchaseToken())).rejects.toThrow(
      'invalid_grant',
    );
  });

  it('leaves an unpaid purchase unacknowledged', async () => {
    const { token } = await createSubscriber({ subscriptionState: 'SUBSCRIPTION_STATE_PENDING' });

    await runQueuedJobs();

    expect(state.acknowledgedTokens).not.toContain(token);
  });
});

describe('Google Play notifications', () => {
  it('extends the plan on renewal', async () => {
    const { user, token } = await createSubscriber();

    await updateSubscription(token, { lineItems: createLineItems({ dayCount: 60 }) });

    await advanceClock(59 * secondsInDay, user);
    expect(await getPlan(user)).toBe('member');
  });

  it('starts the plan when a pending purchase is paid', async () => {
    const { user, token } = await createSubscriber({
      subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
      startTime: undefined,
    });
    expect(await getPlan(user)).toBe('free');

    await updateSubscription(token, {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      startTime: new Date(),
    });

    expect(await getPlan(user)).toBe('member');
  });

  it('keeps a cancelled subscription until it expires', async () => {
    const { user, token } = await createSubscriber();

    await updateSubscription(token, {
      subscriptionState: 'SUBSCRIPTION_STATE_CANCELED',
      lineItems: createLineItems({ autoRenewEnabled: false }),
    });

    expect(await getEntitlement(user)).toMatchObject({ status: 'cancelled' });
  });

  it('keeps the plan during the grace period', async () => {
    const { user, token } = await createSubscriber();
    await advanceClock(31 * secondsInDay, user);

    await updateSubscription(token, {
      subscriptionState: 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
      lineItems: createLineItems({ dayCount: 37 }),
    });

    expect(await getEntitlement(user)).toMatchObject({ status: 'grace' });
  });

  it.each(['ON_HOLD', 'PAUSED', 'EXPIRED'])('ends the plan in state %s', async (stateName) => {
    const { user, token } = await createSubscriber();

    await updateSubscription(token, { subscriptionState: `SUBSCRIPTION_STATE_${stateName}` });

    expect(await getPlan(user)).toBe('free');
  });

  it('ends the plan when a refund revokes the purchase', async () => {
    const { user, token } = await createSubscriber();
    state.subscriptions.get(token)!.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';

    await postNotification(
      { voidedPurchaseNotification: { purchaseToken: token } },
      await signPushToken(),
    );

    expect(await getPlan(user)).toBe('free');
  });

  it('follows the current state when an ON_HOLD notification arrives after recovery', async () => {
    const { user, token } = await createSubscriber();
    const subscriptionNotification = { purchaseToken: token, notificationType: 5 };

    await postNotification({ subscriptionNotification }, await signPushToken()).expect(204);

    expect(await getPlan(user)).toBe('member');
  });

  it('gives a replacement subscription to the account of the replaced one', async () => {
    const { user, token } = await createSubscriber();
    const newToken = createPurchaseToken({ linkedPurchaseToken: token });

    await updateSubscription(newToken, { lineItems: createLineItems({ dayCount: 60 }) });

    await advanceClock(59 * secondsInDay, user);
    expect(await getPlan(user)).toBe('member');
  });

  it('gives a resubscription to the account of the expired subscription', async () => {
    const { user, token } = await createSubscriber();
    const newToken = await createResubscriptionToken(token);

    await updateSubscription(newToken, {});

    expect(await getPlan(user)).toBe('member');
  });

  it('gives nothing for a token that has been replaced', async () => {
    const { token } = await createSubscriber();
    await updateSubscription(createPurchaseToken({ linkedPurchaseToken: token }), {});

    const response = await postPurchaseToken(await createTestUser(), token);

    expect(response.body).toEqual({ entitlement: null });
  });

  it.each([
    ['a test notification', 204, { testNotification: { version: '1.0' } }],
    ['an unknown token', 204, { subscriptionNotification: { purchaseToken: 'unknown' } }],
    ['malformed data', 400, 'text'],
  ])('responds to %s with %i', async (_description, expectedStatus, notification) => {
    const response = await postNotification(notification, await signPushToken());

    expect(response.status).toBe(expectedStatus);
  });

  it('returns 503 while Google is failing, so that Pub/Sub sends it again', async () => {
    const subscriptionNotification = { purchaseToken: createPurchaseToken() };
    state.isFailing = true;

    const response = await postNotification({ subscriptionNotification }, await signPushToken());

    expect(response.status).toBe(503);
  });

  it.each([
    ['another service account', { email: 'other@lapful.example' }],
    ['an unverified email', { email_verified: false }],
    ['another audience', { aud: 'https://other.example' }],
    ['another issuer', { iss: 'https://other.example' }],
    ['a past expiry', { exp: 1 }],
  ])('returns 401 for a push token with %s', async (_description, claims) => {
    const response = await postNotification({}, await signPushToken(claims));

    expect(response.status).toBe(401);
  });

  it('returns 401 for a push token that Google did not sign', async () => {
    const { privateKey } = await generateKeyPair('RS256');

    const response = await postNotification({}, await signPushToken({}, privateKey));

    expect(response.status).toBe(401);
  });
});
