import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import type { PushMessage, PushPermission } from '@/platform/Push';
import { setTokens } from '@/stores/sessionStore';

import { mockAlbum } from '../support/albumApi';
import { createSharedPet } from '../support/factories';
import { createFakeServices } from '../support/fakeServices';
import { getRequests, mockError, mockResponse, onRoute } from '../support/mockApi';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const PREFERENCES = {
  newPhotos: true,
  contributions: true,
  reviewResults: true,
  seats: true,
  reports: true,
  exports: true,
};
const REVOCATION: PushMessage = {
  notificationId: 'notification-1',
  type: 'seat_revoked',
  petId: 'biscuit',
};

function createServices(permission: PushPermission) {
  const services = createFakeServices();
  services.push.getPermission.mockResolvedValue(permission);
  return services;
}

beforeEach(() => {
  mockResponse('GET /notifications', { items: [], nextCursor: null });
  mockResponse('POST /notifications/notification-1/read');
  mockResponse('GET /me/push-preferences', PREFERENCES);
  mockResponse('PUT /me/push-token');
});

describe('push registration', () => {
  it('sends the device token at launch when permitted', async () => {
    await renderApp('/', { services: createServices('granted') });

    await waitFor(() =>
      expect(getRequests('PUT /me/push-token')).toMatchObject([
        { body: { platform: 'ios', token: 'device-1' } },
      ]),
    );
  });

  it('explains before the system asks', async () => {
    const { services } = await renderApp('/inbox', { services: createServices('undetermined') });

    await screen.findByText('Don’t miss a moment');

    expect(services.push.requestPermission).not.toHaveBeenCalled();
  });

  it('sends the device token after "Turn on"', async () => {
    await renderApp('/inbox', { services: createServices('undetermined') });

    await pressControl('Turn on');

    await waitFor(() => expect(getRequests('PUT /me/push-token')).toHaveLength(1));
  });

  it('dismisses the prompt permanently after "Not now"', async () => {
    const { services } = await renderApp('/inbox', { services: createServices('undetermined') });

    await pressControl('Not now');

    await waitFor(() => expect(screen.queryByText('Don’t miss a moment')).not.toBeOnTheScreen());
    expect(await services.secureStorage.getItem('pushPromptDismissed')).toBe('true');
  });

  it('unregisters the device when the session ends', async () => {
    const { services } = await renderApp('/', { services: createServices('granted') });

    act(() => setTokens(null));
    await advanceTime(0);

    expect(services.push.unregister).toHaveBeenCalledTimes(1);
  });

  it('shows the unread count on the app icon', async () => {
    mockResponse('GET /notifications/unread-count', { unreadCount: 4 });

    const { services } = await renderApp('/');

    await waitFor(() => expect(services.push.setBadgeCount).toHaveBeenCalledWith(4));
  });
});

describe('push messages', () => {
  it('refreshes the album that a message names', async () => {
    const { services } = await renderApp('/');
    const [handleMessage] = services.push.onMessage.mock.calls[0]!;
    mockResponse('GET /pets', { items: [createSharedPet({ newPhotoCount: 3 })] });

    act(() =>
      handleMessage({ notificationId: 'notification-1', type: 'photos_added', petId: 'biscuit' }),
    );

    expect(await screen.findByText('3 new')).toBeOnTheScreen();
  });

  it('removes a revoked pet without waiting for the server', async () => {
    mockResponse('GET /pets', { items: [createSharedPet()] });
    const { services } = await renderApp('/');
    const [handleMessage] = services.push.onMessage.mock.calls[0]!;
    await screen.findByText('Biscuit');
    onRoute('GET /pets').networkError();

    act(() => handleMessage(REVOCATION));

    await waitFor(() => expect(screen.queryByText('Biscuit')).not.toBeOnTheScreen());
  });

  it('opens the screen of the message that launched the app', async () => {
    const services = createServices('granted');
    services.push.onOpen.mockImplementationOnce((handleOpen) => {
      handleOpen({ notificationId: 'notification-1', type: 'report_upheld' });
      return jest.fn();
    });

    const { getPathname } = await renderApp('/', { services });

    await waitFor(() => expect(getPathname()).toBe('/settings/reports'));
  });

  it('marks a tapped message as read', async () => {
    const { services } = await renderApp('/');
    const [handleOpen] = services.push.onOpen.mock.calls[0]!;

    act(() => handleOpen(REVOCATION));

    await waitFor(() =>
      expect(getRequests('POST /notifications/notification-1/read')).toHaveLength(1),
    );
  });

  it('closes the viewer before it opens a tapped message', async () => {
    mockAlbum();
    const { services, getPathname } = await renderApp('/pets/biscuit');
    act(() => router.push('/pets/biscuit/viewer'));
    await advanceTime(0);
    const [handleOpen] = services.push.onOpen.mock.calls[0]!;

    act(() => handleOpen({ notificationId: 'notification-1', type: 'report_upheld' }));
    await pressControl('Back');

    expect(getPathname()).toBe('/pets/biscuit');
  });

  it('closes the open screens for a tapped revocation', async () => {
    const { services, getPathname } = await renderApp('/settings/notifications');
    const [handleOpen] = services.push.onOpen.mock.calls[0]!;

    act(() => handleOpen(REVOCATION));
    await advanceTime(0);

    expect(getPathname()).toBe('/');
    expect(router.canDismiss()).toBe(false);
  });
});

describe('Notification settings', () => {
  it('links to the system settings when the permission is denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderApp('/settings/notifications', { services: createServices('denied') });

    await pressControl('Open Settings');

    expect(openSettings).toHaveBeenCalled();
  });

  it('saves one switch', async () => {
    mockResponse('PATCH /me/push-preferences', { ...PREFERENCES, newPhotos: false });
    await renderApp('/settings/notifications');

    await pressControl(/New photos/, 'switch');

    expect(getRequests('PATCH /me/push-preferences')).toEqual([
      { query: {}, body: { newPhotos: false } },
    ]);
  });

  it('moves a switch back when saving fails', async () => {
    mockError('PATCH /me/push-preferences', 500, 'internal_error');
    await renderApp('/settings/notifications');

    await pressControl(/New photos/, 'switch');

    await screen.findByText(/went wrong on our side/);
    expect(
      await screen.findByRole('switch', { name: /New photos/, checked: true }),
    ).toBeOnTheScreen();
  });
});
