import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { MediaLibrary } from '../MediaLibrary';

export const phoneMediaLibrary: MediaLibrary = {
  async requestSavePermission() {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly);
    return granted;
  },
  async saveFile({ uri }) {
    await Asset.create(uri);
  },
};
