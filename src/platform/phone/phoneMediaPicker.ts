import {
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { MediaPicker, PickedAsset, PickRequest } from '../MediaPicker';

// With any other values the picker re-encodes the file, which can drop its capture date.
const ORIGINAL_BYTES_OPTIONS: ImagePickerOptions = {
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};

function listAssets({ assets }: ImagePickerResult): PickedAsset[] {
  return (assets ?? []).map(({ uri, pairedVideoAsset }) => ({
    uri,
    liveClipUri: pairedVideoAsset?.uri,
  }));
}

async function pickFromCamera({ includesVideo }: PickRequest): Promise<PickedAsset[] | 'denied'> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) {
    return 'denied';
  }
  const result = await launchCameraAsync({
    ...ORIGINAL_BYTES_OPTIONS,
    mediaTypes: includesVideo ? ['images', 'videos'] : ['images'],
  });
  return listAssets(result);
}

/** The system picker needs no permission, so denied access is reported only when a pick fails. */
async function pickFromLibrary({
  maxCount,
  includesVideo,
}: PickRequest): Promise<PickedAsset[] | 'denied'> {
  try {
    const result = await launchImageLibraryAsync({
      ...ORIGINAL_BYTES_OPTIONS,
      mediaTypes: includesVideo ? ['images', 'videos', 'livePhotos'] : ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      shouldDownloadFromNetwork: true,
    });
    return listAssets(result);
  } catch (error) {
    const { status } = await getMediaLibraryPermissionsAsync();
    if (status === PermissionStatus.DENIED) {
      return 'denied';
    }
    throw error;
  }
}

export const phoneMediaPicker: MediaPicker = {
  pickAssets: (request) =>
    request.source === 'camera' ? pickFromCamera(request) : pickFromLibrary(request),
  async recoverAssets() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? listAssets(result) : [];
  },
};
