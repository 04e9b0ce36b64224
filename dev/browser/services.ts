import './polyfills';

import type { PlatformServices } from '@/platform/PlatformServices';

import { fakeBilling } from '../fakeBilling';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFileTransfer } from './browserFileTransfer';
import { browserMediaLibrary, browserShareSheet } from './browserSharing';
import { browserStorage } from './browserStorage';

export const services: PlatformServices = {
  secureStorage: browserStorage,
  fileTransfer: browserFileTransfer,
  shareSheet: browserShareSheet,
  mediaLibrary: browserMediaLibrary,
  datePicker: { presentation: 'inline', Component: BrowserDatePicker },
  billing: fakeBilling,
};
