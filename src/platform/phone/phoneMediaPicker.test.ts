import { phoneMediaPicker } from './phoneMediaPicker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const imagePicker = jest.requireMock('expo-image-picker');
const libraryRequest = { source: 'library', maxCount: 100, includesVideo: true } as const;
const cameraRequest = { source: 'camera', maxCount: 1, includesVideo: false } as const;

describe('phoneMediaPicker', () => {
  it('requests the original bytes of up to maxCount files', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [] });

    await phoneMediaPicker.pickAssets(libraryRequest);

    expect(imagePicker.launchImageLibraryAsync.mock.lastCall).toMatchObject([
      { quality: 1, preferredAssetRepresentationMode: 'current', selectionLimit: 100 },
    ]);
  });

  it('returns a live photo with its clip', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: 'a.heic', pairedVideoAsset: { uri: 'a.mov' } }],
    });

    const assets = await phoneMediaPicker.pickAssets(libraryRequest);

    expect(assets).toEqual([{ uri: 'a.heic', liveClipUri: 'a.mov' }]);
  });

  it('returns no assets when the user closes the camera', async () => {
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    imagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await phoneMediaPicker.pickAssets(cameraRequest)).toEqual([]);
  });

  it('reports denied camera access', async () => {
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await phoneMediaPicker.pickAssets(cameraRequest)).toBe('denied');
  });

  it('reports denied library access when a pick fails', async () => {
    imagePicker.launchImageLibraryAsync.mockRejectedValue(new Error('read failed'));
    imagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'denied' });

    expect(await phoneMediaPicker.pickAssets(libraryRequest)).toBe('denied');
  });

  it('rethrows a failure that has another cause', async () => {
    imagePicker.launchImageLibraryAsync.mockRejectedValue(new Error('read failed'));
    imagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

    await expect(phoneMediaPicker.pickAssets(libraryRequest)).rejects.toThrow('read failed');
  });

  it('recovers the assets of a pending result', async () => {
    imagePicker.getPendingResultAsync.mockResolvedValue({ assets: [{ uri: 'shot.jpg' }] });

    expect(await phoneMediaPicker.recoverAssets()).toEqual([{ uri: 'shot.jpg' }]);
  });

  it.each([null, { code: 'ERR_FAILED_TO_PICK_MEDIA' }])(
    'recovers no assets from the pending result %j',
    async (pendingResult) => {
      imagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

      expect(await phoneMediaPicker.recoverAssets()).toEqual([]);
    },
  );
});
