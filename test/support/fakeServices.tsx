import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/platform/DatePicker';
import type { PlatformServices } from '@/platform/PlatformServices';

import { createByteSource } from './fakeFiles';

function FakeDatePicker({ value, onChange }: DatePickerProps) {
  return <TextInput aria-label="Date picker" value={value} onChangeText={onChange} />;
}

/** Every method is a Jest mock with a working default. */
export function createFakeServices() {
  const storedValues = new Map<string, string>();
  const services: PlatformServices = {
    secureStorage: {
      getItem: jest.fn(async (key) => storedValues.get(key) ?? null),
      setItem: jest.fn(async (key, value) => void storedValues.set(key, value)),
      removeItem: jest.fn(async (key) => void storedValues.delete(key)),
    },
    fileTransfer: {
      upload: jest.fn(async () => ({ status: 201, body: '{}' })),
      download: jest.fn(async ({ fileName }) => ({
        uri: `file:///cache/${fileName}`,
        name: fileName,
      })),
      deleteDownload: jest.fn(async () => undefined),
      openFile: jest.fn(async () => createByteSource(new Uint8Array())),
      writeBase64: jest.fn(async (fileName) => ({
        uri: `file:///cache/${fileName}`,
        name: fileName,
      })),
      deleteFile: jest.fn(async () => undefined),
    },
    shareSheet: {
      shareText: jest.fn(async () => undefined),
      shareFile: jest.fn(async () => undefined),
    },
    mediaLibrary: {
      requestSavePermission: jest.fn(async () => true),
      saveFile: jest.fn(async () => undefined),
    },
    mediaPicker: { pickAssets: jest.fn(async () => []), recoverAssets: jest.fn(async () => []) },
    mediaConverter: {
      convertToJpeg: jest.fn(async (imageUri) => `${imageUri}.converted.jpg`),
      createPosterFrame: jest.fn(async (videoUri) => `${videoUri}.poster.jpg`),
    },
    datePicker: { presentation: 'dialog', Component: FakeDatePicker },
    push: {
      getPermission: jest.fn(async () => 'denied'),
      requestPermission: jest.fn(async () => 'granted'),
      register: jest.fn(async () => ({ platform: 'ios' as const, token: 'device-1' })),
      unregister: jest.fn(async () => undefined),
      onMessage: jest.fn(() => jest.fn()),
      onOpen: jest.fn(() => jest.fn()),
      setBadgeCount: jest.fn(async () => undefined),
    },
    passkeys: {
      isSupported: jest.fn(() => true),
      createCredential: jest.fn(async () => null),
      getAssertion: jest.fn(async () => null),
    },
    billing: {
      getProducts: jest.fn(async () => [
        { id: 'member', displayPrice: '$2.99', period: { unit: 'month' as const, count: 1 } },
      ]),
      purchase: jest.fn(async () => ({
        status: 'purchased' as const,
        entitlement: { store: 'apple' as const, receipt: 'receipt-1' },
      })),
      restore: jest.fn(async () => null),
      getEntitlement: jest.fn(async () => null),
    },
  };
  return jest.mocked(services);
}
