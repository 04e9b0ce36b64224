import { phonePush } from './phonePush';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'android', data: 'fcm-token' })),
  unregisterForNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
}));

const library = jest.requireMock('expo-notifications');

const MESSAGE = { notificationId: 'notification-1', type: 'photos_added', petId: 'biscuit' };

function createSystemNotification(data: unknown) {
  return { request: { content: { data } } };
}

describe('phonePush', () => {
  it.each([
    ['granted', { status: 'granted', granted: true, canAskAgain: true }],
    ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
    ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ])('reports the permission as %s for %j', async (expectedPermission, status) => {
    library.getPermissionsAsync.mockResolvedValueOnce(status);

    expect(await phonePush.getPermission()).toBe(expectedPermission);
  });

  it('returns the answer to a permission request', async () => {
    library.requestPermissionsAsync.mockResolvedValueOnce({ granted: true });

    expect(await phonePush.requestPermission()).toBe('granted');
  });

  it('returns the native device token', async () => {
    expect(await phonePush.register()).toEqual({ platform: 'android', token: 'fcm-token' });
  });

  it('creates the Android channel that the server names', async () => {
    await phonePush.register();

    expect(library.setNotificationChannelAsync).toHaveBeenCalledWith('default', {
      name: 'Album activity',
      importance: 5,
    });
  });

  it('clears the lock screen even if the gateway is unreachable at sign-out', async () => {
    library.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('offline'));

    await expect(phonePush.unregister()).rejects.toThrow('offline');

    expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  it('passes on a message without the gateway’s own fields', () => {
    const handler = jest.fn();
    phonePush.onMessage(handler);
    const [listener] = library.addNotificationReceivedListener.mock.calls[0];

    listener(createSystemNotification({ ...MESSAGE, 'google.ttl': 60 }));

    expect(handler).toHaveBeenCalledWith(MESSAGE);
  });

  it.each([null, { ...MESSAGE, type: 'future_type' }])('ignores the data %j', (data) => {
    const handler = jest.fn();
    phonePush.onMessage(handler);
    const [listener] = library.addNotificationReceivedListener.mock.calls[0];

    listener(createSystemNotification(data));

    expect(handler).not.toHaveBeenCalled();
  });

  it('passes on a tap', () => {
    const handler = jest.fn();
    phonePush.onOpen(handler);
    const [listener] = library.addNotificationResponseReceivedListener.mock.calls[0];

    listener({ notification: createSystemNotification(MESSAGE) });

    expect(handler).toHaveBeenCalledWith(MESSAGE);
  });

  it('consumes the tap that launched the app', () => {
    library.getLastNotificationResponse.mockReturnValueOnce({
      notification: createSystemNotification(MESSAGE),
    });
    const handler = jest.fn();

    phonePush.onOpen(handler);

    expect(handler).toHaveBeenCalledWith(MESSAGE);
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
