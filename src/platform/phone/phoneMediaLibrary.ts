import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import type { MediaLibrary } from '../MediaLibrary';

const ANDROID_11_API_LEVEL = 30;

export const phoneMediaLibrary: MediaLibrary = {
  async requestSavePermission() {
    // From Android 11, Asset.create needs no permission, but the library still asks up to 12.
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) {
      return true;
    }
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly);
    return granted;
  },
  async saveFile({ uri }) {
    await Asset.create(uri);
  },
};
