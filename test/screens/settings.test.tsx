import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createReadyExport } from '../support/exportFactories';
import { createTestAccount } from '../support/factories';
import { createFakeServices } from '../support/fakeServices';
import { getRequests, mockError, mockResponse, onRoute } from '../support/mockApi';
import { advanceTime, enterText, pressControl, renderApp } from '../support/renderApp';

beforeEach(() => {
  mockResponse('GET /passkeys', { items: [] });
  mockResponse('GET /exports', { items: [] });
  mockResponse('GET /reports', { items: [] });
  mockResponse('GET /blocks', { items: [] });
  onRoute('PATCH /me').reply(({ data }) => [200, createTestAccount(JSON.parse(data))]);
});

describe('Settings', () => {
  it.each([
    ['GET /passkeys', [{ id: 'passkey-1' }], '1 saved'],
    ['GET /exports', [createReadyExport()], 'Link lasts 23 more hours'],
    ['GET /reports', [{ status: 'open' }, { status: 'dismissed' }], '1 open'],
    ['GET /blocks', [{ id: 'block-1' }, { id: 'block-2' }], '2 people'],
  ] as const)('summarizes %s in a subtitle', async (route, items, expectedSubtitle) => {
    mockResponse(route, { items });

    await renderApp('/settings');

    expect(await screen.findByText(expectedSubtitle)).toBeOnTheScreen();
  });

  it.each([
    ['granted', 'On'],
    ['denied', 'Off'],
  ] as const)('shows the %s notification permission as %s', async (permission, expectedText) => {
    const services = createFakeServices();
    services.push.getPermission.mockResolvedValue(permission);

    await renderApp('/settings', { services });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    [/Passkeys/, '/settings/passkeys'],
    [/Notifications/, '/settings/notifications'],
    [/Export/, '/settings/export'],
    [/My reports/, '/settings/reports'],
    [/Blocked people/, '/settings/blocked'],
    [/Delete account/, '/settings/delete'],
  ])('navigates from the row %s to %s', async (rowName, expectedPathname) => {
    const { getPathname } = await renderApp('/settings');

    await pressControl(rowName);

    expect(getPathname()).toBe(expectedPathname);
  });

  it('opens the privacy policy in the browser', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderApp('/settings');

    await pressControl(/Privacy policy/);

    expect(openUrl).toHaveBeenCalledWith('http://localhost/privacy?lang=en');
  });

  it('shows the demo albums again', async () => {
    mockResponse('GET /me', createTestAccount({ hideDemos: true }));
    await renderApp('/settings');

    await pressControl(/Demo albums/, 'switch');

    expect(getRequests('PATCH /me')).toMatchObject([{ body: { hideDemos: false } }]);
  });
});

describe('display name', () => {
  async function submitName(name: string) {
    await renderApp('/settings');
    await pressControl(/maya@example.com/);
    await enterText('Your name', name);
    await pressControl('Save');
  }

  it('shows the new name after saving', async () => {
    await submitName(' Maya Rose ');

    expect(await screen.findByText('Maya Rose')).toBeOnTheScreen();
  });

  it('refuses a blank name', async () => {
    await submitName(' ');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  });

  it('keeps the typed name after a failed save', async () => {
    onRoute('PATCH /me').networkError();

    await submitName('Maya Rose');

    await screen.findByText(/This needs a connection/);
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maya Rose');
  });
});

describe('language', () => {
  async function chooseSpanish() {
    const app = await renderApp('/settings');
    await pressControl(/Language/);
    await pressControl(/Español/, 'radio');
    return app;
  }

  async function createSpanishServices() {
    const services = createFakeServices();
    await services.secureStorage.setItem('language', 'es');
    return services;
  }

  it('switches the text at once', async () => {
    await chooseSpanish();

    expect(await screen.findByText('Tus datos')).toBeOnTheScreen();
  });

  it('saves the choice on the phone', async () => {
    const { services } = await chooseSpanish();

    expect(await services.secureStorage.getItem('language')).toBe('es');
  });

  it('sends the choice to the server once', async () => {
    await chooseSpanish();

    await advanceTime(1000);

    expect(getRequests('PATCH /me')).toMatchObject([{ body: { locale: 'es' } }]);
  });

  it('applies the saved choice to the first screen', async () => {
    await renderApp('/sign-in', { services: await createSpanishServices(), isSignedIn: false });

    expect(await screen.findByText('Enviarme un código')).toBeOnTheScreen();
  });

  it('returns to the language of the phone', async () => {
    await renderApp('/settings', { services: await createSpanishServices() });
    await pressControl(/Idioma/);

    await pressControl(/El de este teléfono/, 'radio');

    expect(await screen.findByText('Your data')).toBeOnTheScreen();
  });
});

describe('sign out', () => {
  async function signOut(optionLabel: string) {
    const app = await renderApp('/settings');
    await pressControl(/Sign out/);
    await pressControl(optionLabel);
    return app;
  }

  it.each([
    ['Sign out on this phone', 'DELETE /auth/session'],
    ['Sign out everywhere', 'DELETE /auth/sessions'],
  ] as const)('ends the session after "%s" with %s', async (optionLabel, route) => {
    mockResponse(route);

    await signOut(optionLabel);

    expect(await screen.findByText('Email me a code')).toBeOnTheScreen();
    expect(getRequests(route)).toHaveLength(1);
  });

  it('removes the saved tokens without a connection', async () => {
    onRoute('DELETE /auth/session').networkError();

    const { services } = await signOut('Sign out on this phone');

    expect(await services.secureStorage.getItem('tokens')).toBeNull();
  });

  it('reports that signing out everywhere needs a connection', async () => {
    onRoute('DELETE /auth/sessions').networkError();

    await signOut('Sign out everywhere');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  });

  it('is offered when the account fails to load', async () => {
    mockError('GET /me', 500, 'internal_error');

    await renderApp('/settings');

    await screen.findByText('That didn’t load');
    expect(screen.getByRole('button', { name: /Sign out/ })).toBeOnTheScreen();
  });
});
