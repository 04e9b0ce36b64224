import type { PlatformServices } from '../PlatformServices';
import { phoneBilling } from './phoneBilling';
import { phoneDatePicker } from './phoneDatePicker';
import { phoneFileTransfer } from './phoneFileTransfer';
import { phoneMediaLibrary } from './phoneMediaLibrary';
import { phoneSecureStorage } from './phoneSecureStorage';
import { phoneShareSheet } from './phoneShareSheet';

export const phoneServices: PlatformServices = {
  secureStorage: phoneSecureStorage,
  fileTransfer: phoneFileTransfer,
  shareSheet: phoneShareSheet,
  mediaLibrary: phoneMediaLibrary,
  datePicker: phoneDatePicker,
  billing: phoneBilling,
};
