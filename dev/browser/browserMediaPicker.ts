import type { MediaPicker } from '@/platform/MediaPicker';
import { phoneMediaPicker } from '@/platform/phone/phoneMediaPicker';

import { isMediaPermissionDenied } from './browserMediaPermission';

/** In a browser expo-image-picker opens the file dialog, and grants every permission. */
export const browserMediaPicker: MediaPicker = {
  ...phoneMediaPicker,
  pickAssets: async (request) =>
    isMediaPermissionDenied() ? 'denied' : phoneMediaPicker.pickAssets(request),
};
