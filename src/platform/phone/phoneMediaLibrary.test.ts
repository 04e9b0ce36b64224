import { Platform } from 'react-native';

import { phoneMediaLibrary } from './phoneMediaLibrary';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

const { Asset, requestPermissionsAsync } = jest.requireMock('expo-media-library');

afterEach(() => jest.restoreAllMocks());

describe('phoneMediaLibrary', () => {
  it('requests write-only access', async () => {
    await phoneMediaLibrary.requestSavePermission();

    expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  });

  it.each([
    [29, 1],
    [30, 0],
  ])('on Android API level %i, makes %i permission requests', async (apiLevel, expectedCount) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

    expect(await phoneMediaLibrary.requestSavePermission()).toBe(true);
    expect(requestPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
  });

  it('reports denied access', async () => {
    requestPermissionsAsync.mockResolvedValueOnce({ granted: false });

    expect(await phoneMediaLibrary.requestSavePermission()).toBe(false);
  });

  it('creates an asset from the file', async () => {
    await phoneMediaLibrary.saveFile({ uri: 'file:///cache/a.jpg', name: 'a.jpg' });

    expect(Asset.create).toHaveBeenCalledWith('file:///cache/a.jpg');
  });
});
