import { describe, expect, it } from 'vitest';

import { galleries } from '../src/db/schema/galleries.ts';
import {
  createOwnedAlbum,
  createSharedAlbum,
  createTestGallery,
  listPhotoIds,
} from './support/factories.ts';
import { testContext } from './support/testServer.ts';

/** A shared album whose only photo is in a gallery with this audience. */
async function createAlbumWithGallery(audience: string) {
  const album = await createSharedAlbum();
  const gallery = await createTestGallery(album.owner, album.pet, { audience });
  await album.owner.patch(`/photos/${album.photo.id}`).send({ galleryId: gallery.id }).expect(200);
  return { ...album, gallery };
}

describe('POST /pets/:id/galleries', () => {
  it.each([
    ['free', 402],
    ['member', 201],
  ] as const)('with a paid palette on plan %s returns %i', async (plan, expectedStatus) => {
    const { owner, pet } = await createOwnedAlbum({ plan });

    const response = await owner
      .post(`/pets/${pet.id}/galleries`)
      .send({ name: 'Beach', palette: 'blue' });

    expect(response.status).toBe(expectedStatus);
  });

  it('refuses the 51st gallery', async () => {
    const { owner, pet } = await createOwnedAlbum();
    await testContext.db
      .insert(galleries)
      .values(
        Array.from({ length: 50 }, (_, position) => ({ petId: pet.id, name: 'Walks', position })),
      );

    const response = await owner.post(`/pets/${pet.id}/galleries`).send({ name: 'Beach' });

    expect(response.body.code).toBe('gallery_limit_reached');
  });
});

describe('PATCH /galleries/:id', () => {
  it('renames the gallery', async () => {
    const { owner, gallery } = await createAlbumWithGallery('everyone');

    const response = await owner.patch(`/galleries/${gallery.id}`).send({ name: 'Hikes' });

    expect(response.body.name).toBe('Hikes');
  });

  it('refuses a paid palette on the free plan', async () => {
    const { owner, gallery } = await createAlbumWithGallery('everyone');

    const response = await owner.patch(`/galleries/${gallery.id}`).send({ palette: 'pink' });

    expect(response.body.code).toBe('palette_not_in_plan');
  });

  it('hides its photos from Friends when the audience becomes Family', async () => {
    const { owner, holder, pet, gallery } = await createAlbumWithGallery('everyone');

    await owner.patch(`/galleries/${gallery.id}`).send({ audience: 'family' }).expect(200);

    expect(await listPhotoIds(holder, pet)).toEqual([]);
  });
});

describe('PUT /pets/:id/gallery-order', () => {
  it('sets the order of the list', async () => {
    const { owner, pet } = await createOwnedAlbum();
    const firstGallery = await createTestGallery(owner, pet, { name: 'Walks' });
    const secondGallery = await createTestGallery(owner, pet, { name: 'Naps' });
    await owner
      .put(`/pets/${pet.id}/gallery-order`)
      .send({ galleryIds: [secondGallery.id, firstGallery.id] })
      .expect(204);

    const response = await owner.get(`/pets/${pet.id}/galleries`);

    expect(response.body.items).toMatchObject([{ name: 'Naps' }, { name: 'Walks' }]);
  });
});

describe('DELETE /galleries/:id', () => {
  it('returns its photos to All', async () => {
    const { owner, photo, gallery } = await createAlbumWithGallery('everyone');
    await owner.delete(`/galleries/${gallery.id}`).expect(204);

    const response = await owner.get(`/photos/${photo.id}`);

    expect(response.body.galleryId).toBeNull();
  });

  it('keeps the photos of a Family gallery hidden from Friends', async () => {
    const { owner, holder, pet, gallery } = await createAlbumWithGallery('family');

    await owner.delete(`/galleries/${gallery.id}`).expect(204);

    expect(await listPhotoIds(holder, pet)).toEqual([]);
  });

  it('opens those photos to Friends with audience=everyone', async () => {
    const { owner, holder, pet, photo, gallery } = await createAlbumWithGallery('family');

    await owner.delete(`/galleries/${gallery.id}?audience=everyone`).expect(204);

    expect(await listPhotoIds(holder, pet)).toEqual([photo.id]);
  });
});
