import { describe, expect, it } from 'vitest';

import type { Photo } from '../src/modules/photos/schemas.ts';
import {
  createOwnedAlbum,
  createSharedAlbum,
  createTestPhoto,
  listPhotoIds,
} from './support/factories.ts';

/** Returns a reader of pages, with each photo reduced to its date. */
async function createPageReader() {
  const { owner, pet } = await createOwnedAlbum();
  for (const takenDate of ['2023-04-30', '2025-01-01', '2020-06-15', '2023-05-01', '2023-04-01']) {
    await createTestPhoto(owner, pet, { takenDate });
  }
  return async (query: object) => {
    const { body } = await owner
      .get(`/pets/${pet.id}/photos`)
      .query({ limit: 2, ...query })
      .expect(200);
    return { ...body, dates: body.items.map((photo: Photo) => photo.takenDate) };
  };
}

describe('album order', () => {
  it('sorts one day by time, with photos that have none last', async () => {
    const { owner, pet } = await createOwnedAlbum();
    const eveningPhoto = await createTestPhoto(owner, pet, { takenTime: '19:55:33' });
    const untimedPhoto = await createTestPhoto(owner, pet);
    const morningPhoto = await createTestPhoto(owner, pet, { takenTime: '08:00:00' });

    expect(await listPhotoIds(owner, pet)).toEqual([
      eveningPhoto.id,
      morningPhoto.id,
      untimedPhoto.id,
    ]);
  });

  it('sorts photos of the same date and time by upload, newest first', async () => {
    const { owner, pet } = await createOwnedAlbum();
    const firstPhoto = await createTestPhoto(owner, pet);
    const secondPhoto = await createTestPhoto(owner, pet);

    expect(await listPhotoIds(owner, pet)).toEqual([secondPhoto.id, firstPhoto.id]);
  });
});

describe('paging', () => {
  it('continues with older photos from nextCursor', async () => {
    const getPage = await createPageReader();
    const firstPage = await getPage({});

    const secondPage = await getPage({ cursor: firstPage.nextCursor });

    expect(secondPage.dates).toEqual(['2023-04-30', '2023-04-01']);
  });

  it('has no cursor on a page that holds the whole album', async () => {
    const getPage = await createPageReader();

    expect(await getPage({ limit: 5 })).toMatchObject({ nextCursor: null, previousCursor: null });
  });

  it('starts at the last day of the requested month', async () => {
    const getPage = await createPageReader();

    const page = await getPage({ month: '2023-04' });

    expect(page.dates).toEqual(['2023-04-30', '2023-04-01']);
  });

  it('continues with newer photos from previousCursor', async () => {
    const getPage = await createPageReader();
    const monthPage = await getPage({ month: '2023-04' });

    const newerPage = await getPage({ month: '2023-04', before: monthPage.previousCursor });

    expect(newerPage).toMatchObject({ dates: ['2025-01-01', '2023-05-01'], previousCursor: null });
  });

  it('gives the oldest photos for a month before the album begins', async () => {
    const getPage = await createPageReader();

    const page = await getPage({ month: '2010-01' });

    expect(page).toMatchObject({ dates: ['2023-04-01', '2020-06-15'], nextCursor: null });
  });

  it('returns 400 for a limit over 200', async () => {
    const { owner, pet } = await createOwnedAlbum();

    const response = await owner.get(`/pets/${pet.id}/photos?limit=201`);

    expect(response.status).toBe(400);
  });
});

describe('search', () => {
  it.each([
    ['Outside the Café', 'CAFE'],
    ['Outside the cafe', 'afé'],
    ['Große Pfote', 'grosse'],
    ['Ο ΣΚΎΛΟΣ μου', 'σκυλος'],
    ['Мой ПЁС', 'пес'],
    ['公園でお散歩', '散歩'],
    ['Biscuit’s  bed', "biscuit's bed"],
    ['100% good', '%'],
    ['snake_case', '_'],
    ['He said "woof"', '"'],
    ['Biscuit at the beach', 'beach biscuit'],
    ['\u200fשלום\u200f עולם', 'שלום עולם'],
  ])('finds only the caption %s for %s', async (caption, search) => {
    const { owner, pet } = await createOwnedAlbum();
    await createTestPhoto(owner, pet, { caption: 'Unrelated' });
    const photo = await createTestPhoto(owner, pet, { caption });

    expect(await listPhotoIds(owner, pet, { search })).toEqual([photo.id]);
  });

  it('finds an edited caption', async () => {
    const { owner, pet, photo } = await createSharedAlbum();
    await owner.patch(`/photos/${photo.id}`).send({ caption: 'Snow day' }).expect(200);

    expect(await listPhotoIds(owner, pet, { search: 'snow' })).toEqual([photo.id]);
  });
});

describe('filters', () => {
  it('narrows by uploader', async () => {
    const { holder, pet } = await createSharedAlbum();
    const contribution = await createTestPhoto(holder, pet);

    expect(await listPhotoIds(holder, pet, { uploaderId: holder.id })).toEqual([contribution.id]);
  });

  it.each([
    ['jpg', 1],
    ['video', 0],
  ])('narrows an album of one JPEG to mediaType %s', async (mediaType, expectedCount) => {
    const { owner, pet } = await createSharedAlbum();

    expect(await listPhotoIds(owner, pet, { mediaType })).toHaveLength(expectedCount);
  });

  it('offers only the uploaders of photos in the album', async () => {
    const { owner, holder, pet } = await createSharedAlbum();
    await createTestPhoto(holder, pet);

    const response = await owner.get(`/pets/${pet.id}/uploaders`);

    expect(response.body.items).toEqual([{ id: owner.id, displayName: 'Maya' }]);
  });
});
