import './polyfills';

import { phonePasskeys } from '@/platform/phone/phonePasskeys';
import type { PlatformServices } from '@/platform/PlatformServices';

import { fakeBilling } from '../fakeBilling';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFileTransfer } from './browserFileTransfer';
import { browserMediaConverter } from './browserMediaConverter';
import { browserMediaPicker } from './browserMediaPicker';
import { browserPush } from './browserPush';
import { browserMediaLibrary, browserShareSheet } from './browserSharing';
import { browserStorage } from './browserStorage';

export const services: PlatformServices = {
  secureStorage: browserStorage,
  fileTransfer: browserFileTransfer,
  shareSheet: browserShareSheet,
  mediaLibrary: browserMediaLibrary,
  mediaPicker: browserMediaPicker,
  mediaConverter: browserMediaConverter,
  datePicker: { presentation: 'inline', Component: BrowserDatePicker },
  push: browserPush,
  // In a browser react-native-passkeys calls WebAuthn.
  passkeys: phonePasskeys,
  billing: fakeBilling,
};
