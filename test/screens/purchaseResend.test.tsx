import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { createTestAccount, createTestPet } from '../support/factories';
import { createFakeServices } from '../support/fakeServices';
import { getRequests, mockError, mockResponse, onRoute } from '../support/mockApi';
import { advanceTime, renderApp } from '../support/renderApp';

const STORE_ENTITLEMENT = { store: 'apple', receipt: 'receipt-1' } as const;

function launchWithSubscription() {
  const services = createFakeServices();
  services.billing.getEntitlement.mockResolvedValue(STORE_ENTITLEMENT);
  return renderApp('/', { services });
}

async function returnToForeground() {
  act(() => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
  await advanceTime(0);
}

beforeEach(() => {
  mockResponse('GET /pets', { items: [createTestPet()] });
  mockResponse('GET /me', createTestAccount({ canAddPet: false }));
  onRoute('POST /purchases').reply(() => {
    mockResponse('GET /me', createTestAccount({ plan: 'member' }));
    return [200, { entitlement: { status: 'renewing' } }];
  });
});

describe('a purchase that the server missed', () => {
  it('is sent at launch without allowing a transfer', async () => {
    await launchWithSubscription();
    await screen.findByText('Biscuit');

    expect(getRequests('POST /purchases')).toMatchObject([
      { body: { ...STORE_ENTITLEMENT, allowsTransfer: false } },
    ]);
  });

  it('shows no error when another account has the subscription', async () => {
    mockError('POST /purchases', 409, 'subscription_in_use');

    await launchWithSubscription();
    await screen.findByText('Upgrade to add another pet');

    expect(getRequests('POST /purchases')).toHaveLength(1);
    expect(screen.queryByText(/another Lapful account/)).toBeNull();
  });

  it('applies the member limits when the user returns after a pending payment completed', async () => {
    const { services } = await renderApp('/');
    await screen.findByText('Upgrade to add another pet');
    services.billing.getEntitlement.mockResolvedValue(STORE_ENTITLEMENT);

    await returnToForeground();

    expect(await screen.findByRole('button', { name: 'Add pet' })).toBeOnTheScreen();
  });

  it('is not sent again when a member returns', async () => {
    await launchWithSubscription();
    await screen.findByRole('button', { name: 'Add pet' });

    await returnToForeground();

    expect(getRequests('POST /purchases')).toHaveLength(1);
  });
});
