import { createContext, use } from 'react';

import type { Billing } from './Billing';
import type { DatePicker } from './DatePicker';
import type { FileTransfer } from './FileTransfer';
import type { MediaConverter } from './MediaConverter';
import type { MediaLibrary } from './MediaLibrary';
import type { MediaPicker } from './MediaPicker';
import type { Passkeys } from './Passkeys';
import type { Push } from './Push';
import type { SecureStorage } from './SecureStorage';
import type { ShareSheet } from './ShareSheet';

/** What the app needs from the phone. The entry point supplies the implementations. */
export interface PlatformServices {
  secureStorage: SecureStorage;
  fileTransfer: FileTransfer;
  shareSheet: ShareSheet;
  mediaLibrary: MediaLibrary;
  mediaPicker: MediaPicker;
  mediaConverter: MediaConverter;
  datePicker: DatePicker;
  push: Push;
  passkeys: Passkeys;
  billing: Billing;
}

export const PlatformServicesContext = createContext<PlatformServices | null>(null);

export function usePlatformServices(): PlatformServices {
  const services = use(PlatformServicesContext);
  if (!services) {
    throw new Error('usePlatformServices was called outside PlatformServicesContext');
  }
  return services;
}
