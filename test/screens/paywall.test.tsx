import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Entitlement } from '@/network/generated';

import { createSharedPet, createTestAccount, createTestPet } from '../support/factories';
import { createFakeServices } from '../support/fakeServices';
import { getRequests, mockError, mockResponse, onRoute } from '../support/mockApi';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const PURCHASE_LABEL = 'Purchase · $2.99 a month';
const ENTITLEMENT: Entitlement = {
  store: 'google',
  productId: 'member',
  status: 'renewing',
  expiresAt: new Date(2027, 1, 9).toISOString(),
};

beforeEach(() => {
  const { limits } = createTestAccount();
  const memberLimits = { ...limits, storageBytes: 10_000_000_000, allowsVideo: true };
  mockResponse('GET /plans', { free: limits, member: memberLimits });
  mockResponse('GET /pets', { items: [createTestPet()] });
  mockResponse('GET /me', createTestAccount({ canAddPet: false }));
  mockResponse('GET /me/entitlement', { entitlement: ENTITLEMENT });
  onRoute('POST /purchases').reply(() => {
    mockResponse('GET /me', createTestAccount({ plan: 'member' }));
    return [200, { entitlement: ENTITLEMENT }];
  });
});

async function openPaywallFromMyPets() {
  const app = await renderApp('/');
  await pressControl(/Upgrade to add another pet/);
  return app;
}

describe('Paywall', () => {
  it.each([
    'Storage. Free: 50 MB. Member: 10 GB.',
    'Video and live photos. Free: not included. Member: included.',
  ])('compares the server’s limits: %s', async (expectedLabel) => {
    await renderApp('/paywall');

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('names the user’s own pet', async () => {
    await renderApp('/paywall');

    expect(await screen.findByText('More room for Biscuit')).toBeOnTheScreen();
  });

  it('names no pet for a user who only holds seats', async () => {
    mockResponse('GET /pets', { items: [createSharedPet()] });

    await renderApp('/paywall');
    await screen.findByText('10 GB');

    expect(screen.getByText('More room for your pets')).toBeOnTheScreen();
  });

  it('returns to the previous screen with the new limits after a purchase', async () => {
    const { getPathname } = await openPaywallFromMyPets();

    await pressControl(PURCHASE_LABEL);

    expect(await screen.findByRole('button', { name: 'Add pet' })).toBeOnTheScreen();
    expect(getPathname()).toBe('/');
  });

  it.each([
    ['cancelled', /You haven’t been charged/],
    ['pending', /waiting for approval/],
  ] as const)('explains a %s purchase', async (status, expectedMessage) => {
    const { services } = await renderApp('/paywall');
    services.billing.purchase.mockResolvedValue({ status });

    await pressControl(PURCHASE_LABEL);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('explains a purchase that failed in the store', async () => {
    const { services } = await renderApp('/paywall');
    services.billing.purchase.mockRejectedValue(new Error('payment declined'));

    await pressControl(PURCHASE_LABEL);

    expect(await screen.findByText(/didn’t go through/)).toBeOnTheScreen();
  });

  it('says that a paid purchase is safe when the server is unreachable', async () => {
    onRoute('POST /purchases').networkError();
    await renderApp('/paywall');

    await pressControl(PURCHASE_LABEL);

    expect(await screen.findByText(/Your purchase is safe/)).toBeOnTheScreen();
  });

  it('explains a receipt that the server refused', async () => {
    mockError('POST /purchases', 422, 'invalid_receipt');
    await renderApp('/paywall');

    await pressControl(PURCHASE_LABEL);

    expect(await screen.findByText(/The store didn’t confirm/)).toBeOnTheScreen();
  });

  it('lets Restore take the subscription from another account', async () => {
    const { services } = await openPaywallFromMyPets();
    services.billing.restore.mockResolvedValue({ store: 'google', receipt: 'receipt-2' });

    await pressControl('Restore');

    expect(getRequests('POST /purchases')).toMatchObject([
      { body: { store: 'google', receipt: 'receipt-2', allowsTransfer: true } },
    ]);
  });

  it('says when there is nothing to restore', async () => {
    await renderApp('/paywall');

    await pressControl('Restore');

    expect(await screen.findByText(/Nothing to restore/)).toBeOnTheScreen();
  });

  it('loads the price on retry after the store was unavailable', async () => {
    const services = createFakeServices();
    services.billing.getProducts.mockResolvedValueOnce([]);
    await renderApp('/paywall', { services });
    await screen.findByText(/The store isn’t available/);

    await pressControl('Try again');

    expect(await screen.findByText(PURCHASE_LABEL)).toBeOnTheScreen();
  });

  it('disables Purchase while offline', async () => {
    await renderApp('/paywall');
    await screen.findByText(PURCHASE_LABEL);

    act(() => onlineManager.setOnline(false));
    await advanceTime(0);

    expect(screen.getByRole('button', { name: PURCHASE_LABEL })).toBeDisabled();
  });

  it('hides Purchase from a suspended account', async () => {
    mockResponse('GET /me', createTestAccount({ isSuspended: true }));

    await renderApp('/paywall');

    expect(await screen.findByText(/Your account is suspended/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Purchase/ })).toBeNull();
  });
});

describe('Paywall for a member', () => {
  beforeEach(() => mockResponse('GET /me', createTestAccount({ plan: 'member' })));

  it.each([
    ['renewing', /renews on 9 February 2027/],
    ['cancelled', /ends on 9 February 2027/],
    ['grace', /Update your payment method in the store by 9 February 2027/],
  ])('describes the status %s', async (status, expectedMessage) => {
    mockResponse('GET /me/entitlement', { entitlement: { ...ENTITLEMENT, status } });

    await renderApp('/paywall');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('opens the store that sold the subscription', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderApp('/paywall');
    await screen.findByText(/renews on/);

    await pressControl('Manage subscription');

    expect(openUrl).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
  });
});
