import type { PlatformServices } from '../PlatformServices';
import { phoneBilling } from './phoneBilling';
import { phoneDatePicker } from './phoneDatePicker';
import { phoneFileTransfer } from './phoneFileTransfer';
import { phoneMediaConverter } from './phoneMediaConverter';
import { phoneMediaLibrary } from './phoneMediaLibrary';
import { phoneMediaPicker } from './phoneMediaPicker';
import { phonePasskeys } from './phonePasskeys';
import { phonePush } from './phonePush';
import { phoneSecureStorage } from './phoneSecureStorage';
import { phoneShareSheet } from './phoneShareSheet';

export const phoneServices: PlatformServices = {
  secureStorage: phoneSecureStorage,
  fileTransfer: phoneFileTransfer,
  shareSheet: phoneShareSheet,
  mediaLibrary: phoneMediaLibrary,
  mediaPicker: phoneMediaPicker,
  mediaConverter: phoneMediaConverter,
  datePicker: phoneDatePicker,
  push: phonePush,
  passkeys: phonePasskeys,
  billing: phoneBilling,
};
