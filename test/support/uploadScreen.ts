import type { Pet } from '@/network/generated';

import { createPhotoPage, createTestGallery, createTestPet } from './factories';
import { createPickerServices, mockUploadChecks } from './fakeMedia';
import { createJpegFixture } from './mediaFixtures';
import { mockResponse } from './mockApi';
import { advanceTime, pressControl, renderApp } from './renderApp';

export const APRIL_JPEG = createJpegFixture({ dateTimeOriginal: '2023:04:21 19:55:33' });

/** Answers what the forms of this pet request, and the empty album that they lead to. */
export function mockUploadTarget(pet: Pet = createTestPet()) {
  mockResponse('GET /pets/biscuit', pet);
  mockResponse('GET /pets/biscuit/galleries', { items: [createTestGallery()] });
  mockResponse('GET /pets/biscuit/photos', createPhotoPage([]));
  mockResponse('GET /pets/biscuit/memory', { memory: null });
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
