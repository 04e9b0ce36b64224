import { describe, expect, it } from 'vitest';

import type { SeatPermissions } from '../src/modules/seats/schemas.ts';
import {
  createSharedAlbum,
  createTestGallery,
  createTestPhoto,
  createTestSeat,
  listPhotoIds,
} from './support/factories.ts';

/** One photo in a Family gallery, one in an open gallery and one in none, in that order. */
async function createMixedAlbum(permissions?: Partial<SeatPermissions>) {
  const album = await createSharedAlbum({ permissions });
  const { owner, pet } = album;
  const openGallery = await createTestGallery(owner, pet, { name: 'Walks' });
  const familyGallery = await createTestGallery(owner, pet, {
    name: 'At home',
    audience: 'family',
  });
  const openPhoto = await createTestPhoto(owner, pet, {
    galleryId: openGallery.id,
    caption: 'Muddy paws',
  });
  const familyPhoto = await createTestPhoto(owner, pet, { galleryId: familyGallery.id });
  return { ...album, familyGallery, openPhoto, familyPhoto };
}

describe('viewFamilyGalleries', () => {
  it('shows every photo when on', async () => {
    const { holder, pet, photo, openPhoto, familyPhoto } = await createMixedAlbum({
      viewFamilyGalleries: true,
    });

    expect(await listPhotoIds(holder, pet)).toEqual([familyPhoto.id, openPhoto.id, photo.id]);
  });

  it('omits Family photos from All when off', async () => {
    const { holder, pet, photo, openPhoto } = await createMixedAlbum();

    expect(await listPhotoIds(holder, pet)).toEqual([openPhoto.id, photo.id]);
  });

  it('omits Family galleries when off', async () => {
    const { holder, pet } = await createMixedAlbum();

    const response = await holder.get(`/pets/${pet.id}/galleries`);

    expect(response.body.items).toMatchObject([{ name: 'Walks', photoCount: 1 }]);
  });

  it('omits Family photos from the month counts when off', async () => {
    const { holder, pet } = await createMixedAlbum();

    const response = await holder.get(`/pets/${pet.id}/months`);

    expect(response.body.items).toEqual([{ month: '2024-05', photoCount: 2 }]);
  });

  it('returns 404 for the URL of a Family photo when off', async () => {
    const { holder, familyPhoto } = await createMixedAlbum();

    const response = await holder.get(`/photos/${familyPhoto.id}/url`);

    expect(response.status).toBe(404);
  });
});

describe('viewAll', () => {
  it('leaves only the photos of open galleries when off', async () => {
    const { holder, pet, openPhoto } = await createMixedAlbum({ viewAll: false });

    expect(await listPhotoIds(holder, pet)).toEqual([openPhoto.id]);
  });
});

describe('seeCaptions off', () => {
  it('omits another person’s caption', async () => {
    const { holder, openPhoto } = await createMixedAlbum({ seeCaptions: false });

    const response = await holder.get(`/photos/${openPhoto.id}`);

    expect(response.body.caption).toBeNull();
  });

  it('excludes another person’s caption from search', async () => {
    const { holder, pet } = await createMixedAlbum({ seeCaptions: false });

    expect(await listPhotoIds(holder, pet, { search: 'muddy' })).toEqual([]);
  });

  it('keeps the holder’s own caption', async () => {
    const { holder, pet } = await createSharedAlbum({ permissions: { seeCaptions: false } });

    const contribution = await createTestPhoto(holder, pet, { caption: 'Mine' });

    expect(contribution.caption).toBe('Mine');
  });
});

describe('asSeatId', () => {
  it('lists for the owner what the holder gets', async () => {
    const { owner, holder, pet, seat } = await createMixedAlbum({ viewAll: false });

    const previewIds = await listPhotoIds(owner, pet, { asSeatId: seat.id });

    expect(previewIds).toEqual(await listPhotoIds(holder, pet));
  });

  it('gives the holder’s role and counts', async () => {
    const { owner, pet, seat } = await createMixedAlbum();

    const response = await owner.get(`/pets/${pet.id}`).query({ asSeatId: seat.id });

    expect(response.body).toMatchObject({ role: 'friends', photoCount: 2 });
  });

  it('returns 403 to a holder', async () => {
    const { owner, holder, pet } = await createSharedAlbum();
    const { seat: familySeat } = await createTestSeat(owner, pet, { level: 'family' });

    const response = await holder.get(`/pets/${pet.id}/photos`).query({ asSeatId: familySeat.id });

    expect(response.status).toBe(403);
  });

  it('returns 404 for a seat on another pet', async () => {
    const { owner, pet } = await createSharedAlbum();
    const otherAlbum = await createSharedAlbum();

    const response = await owner
      .get(`/pets/${pet.id}/photos`)
      .query({ asSeatId: otherAlbum.seat.id });

    expect(response.status).toBe(404);
  });
});

describe('GET /pets/:id/viewers', () => {
  it('lists only Family seats for a Family gallery', async () => {
    const { owner, pet, familyGallery } = await createMixedAlbum();
    const { seat: familySeat } = await createTestSeat(owner, pet, { level: 'family' });

    const response = await owner
      .get(`/pets/${pet.id}/viewers`)
      .query({ galleryId: familyGallery.id });

    expect(response.body.items).toMatchObject([{ id: familySeat.id }]);
  });

  it('omits a seat without viewAll for a photo in no gallery', async () => {
    const { owner, pet } = await createSharedAlbum({ permissions: { viewAll: false } });

    const response = await owner.get(`/pets/${pet.id}/viewers`);

    expect(response.body.items).toEqual([]);
  });
});
