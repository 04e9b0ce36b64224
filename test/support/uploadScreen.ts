import type { Pet } from '@/network/generated';

import { mockAlbum } from './albumApi';
import { createTestPet } from './factories';
import { createPickerServices, mockUploadChecks } from './fakeMedia';
import { createJpegFixture } from './mediaFixtures';
import { mockResponse } from './mockApi';
import { advanceTime, pressControl, renderApp } from './renderApp';

export const APRIL_JPEG = createJpegFixture({ dateTimeOriginal: '2023:04:21 19:55:33' });

/** Mocks the requests of the edit and upload forms of `pet`, and of its empty album. */
export function mockUploadTarget(pet: Pet = createTestPet()) {
  mockAlbum({ pet, photos: [] });
  mockResponse('GET /pets/biscuit/viewers', { items: [] });
  mockUploadChecks();
}

export async function pickFromLibrary() {
  await pressControl('Choose from library');
  // The import and then the server's check each notify React on a timer.
  await advanceTime(1);
  await advanceTime(1);
}

export async function renderPickedFiles(services = createPickerServices({ 'a.jpg': APRIL_JPEG })) {
  const app = await renderApp('/pets/biscuit/upload', { services });
  await pickFromLibrary();
  const listUploads = () => services.fileTransfer.upload.mock.calls.map(([request]) => request);
  return { ...app, listUploads };
}
