import type { Gallery, Pet, Photo } from '@/network/generated';

import { createPhotoPage, createTestGallery, createTestPet, createTestPhoto } from './factories';
import { mockResponse } from './mockApi';

interface AlbumData {
  pet?: Pet;
  photos?: Photo[];
  galleries?: Gallery[];
}

/** Mocks every request that opening Biscuit's album makes. */
export function mockAlbum({
  pet = createTestPet(),
  photos = [createTestPhoto()],
  galleries = [createTestGallery()],
}: AlbumData = {}) {
  mockResponse('GET /pets/biscuit', pet);
  mockResponse('GET /pets/biscuit/photos', createPhotoPage(photos));
  mockResponse('GET /pets/biscuit/galleries', { items: galleries });
  mockResponse('GET /pets/biscuit/memory', { memory: null });
  mockResponse('GET /photos/[^/]+/url', {
    url: 'http://localhost/media/renewed',
    fileExtension: 'jpg',
  });
}
