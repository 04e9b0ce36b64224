import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../support/fakeServices';
import { getRequests, mockError, mockResponse, onRoute } from '../support/mockApi';
import { advanceTime, enterText, pressControl, renderApp, TEST_TOKENS } from '../support/renderApp';

async function openCodeScreen() {
  const app = await renderApp('/', { isSignedIn: false });
  await enterText('Email', ' Maya@Example.com ');
  await pressControl('Email me a code');
  return app;
}

beforeEach(() => {
  mockResponse('POST /auth/code/request');
  mockResponse('POST /auth/code/verify', TEST_TOKENS);
});

describe('Sign in', () => {
  it('refuses a malformed email beside the field', async () => {
    await renderApp('/', { isSignedIn: false });
    await enterText('Email', 'maya@');

    await pressControl('Email me a code');

    expect(screen.getByText('Enter an email like you@example.com.')).toBeOnTheScreen();
  });

  it('shows the offline banner without a connection', async () => {
    onlineManager.setOnline(false);

    await renderApp('/', { isSignedIn: false });

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });

  it('submits a pasted code automatically', async () => {
    await openCodeScreen();

    await enterText('6-digit code', '123 456');

    expect(getRequests('POST /auth/code/verify')[0]?.body).toEqual({
      email: 'maya@example.com',
      code: '123456',
    });
  });

  it('keeps the tokens in secure storage', async () => {
    const { services } = await openCodeScreen();

    await enterText('6-digit code', '123456');

    expect(services.secureStorage.setItem).toHaveBeenCalledWith(
      'tokens',
      JSON.stringify(TEST_TOKENS),
    );
  });

  it('clears the input after a wrong code', async () => {
    mockError('POST /auth/code/verify', 401, 'invalid_code');
    await openCodeScreen();

    await enterText('6-digit code', '000000');

    await screen.findByText(/That code isn’t right/);
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('submits the same code on retry after a network error', async () => {
    onRoute('POST /auth/code/verify').networkError();
    await openCodeScreen();
    await enterText('6-digit code', '123456');

    await pressControl('Try again');

    expect(getRequests('POST /auth/code/verify')).toMatchObject([
      { body: { code: '123456' } },
      { body: { code: '123456' } },
    ]);
  });

  it('counts down the time left of a lockout', async () => {
    mockError('POST /auth/code/verify', 429, 'email_locked', { retryAfterSeconds: 900 });
    await openCodeScreen();
    await enterText('6-digit code', '000000');

    await advanceTime(61_000);

    expect(screen.getByText('Too many wrong codes. Try again in 14 minutes.')).toBeOnTheScreen();
  });

  it('sends a new code once the resend timer has expired', async () => {
    await openCodeScreen();
    await advanceTime(31_000);

    await pressControl('Send a new code');

    expect(getRequests('POST /auth/code/request')).toHaveLength(2);
  });

  it('creates an account with the same code when the email has none', async () => {
    mockError('POST /auth/code/verify', 404, 'account_not_found');
    await openCodeScreen();
    await enterText('6-digit code', '123456');
    await enterText('Your name', 'Maya');

    await pressControl('Create an account');

    expect(getRequests('POST /auth/code/verify')[1]?.body).toEqual({
      email: 'maya@example.com',
      code: '123456',
      displayName: 'Maya',
    });
  });
});

describe('Sign up', () => {
  it('sends the name with the code', async () => {
    await renderApp('/sign-up', { isSignedIn: false });
    await enterText('Your name', 'Ana 100% & Co');
    await enterText('Email', 'ana+pets@example.com');
    await pressControl('Email me a code');

    await enterText('6-digit code', '123456');

    expect(getRequests('POST /auth/code/verify')[0]?.body).toEqual({
      email: 'ana+pets@example.com',
      code: '123456',
      displayName: 'Ana 100% & Co',
    });
  });
});

describe('launch', () => {
  it('keeps the session through a keychain error', async () => {
    const services = createFakeServices();
    services.secureStorage.getItem.mockRejectedValue(new Error('keychain is locked'));
    await renderApp('/', { services });
    services.secureStorage.getItem.mockResolvedValue(JSON.stringify(TEST_TOKENS));

    await pressControl('Try again');

    expect(await screen.findByText('My Pets')).toBeOnTheScreen();
  });

  it('navigates from an unknown link to My Pets', async () => {
    const { getPathname } = await renderApp('/no/such/screen');

    await pressControl('Go to My Pets');

    expect(getPathname()).toBe('/');
  });
});
