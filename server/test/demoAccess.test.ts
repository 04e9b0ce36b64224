import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { getSingleRow } from '../src/db/database.ts';
import { pets } from '../src/db/schema/pets.ts';
import { users } from '../src/db/schema/users.ts';
import { createDemoAlbum, listDemoPets } from './support/demoDirectory.ts';
import {
  createJpeg,
  createOwnedAlbum,
  createTestInvite,
  createTestUser,
  getSignedUrl,
  listPhotoIds,
  postPhoto,
} from './support/factories.ts';
import { createHeldSeats } from './support/invites.ts';
import { anonymous, testContext } from './support/testServer.ts';
import { getStorageUsedBytes } from './support/uploads.ts';

const READ_ONLY_RESPONSE = { status: 403, body: { code: 'read_only' } };

describe('viewing a demo album', () => {
  it.each(['free', 'member'] as const)('lists it for a user on the %s plan', async (plan) => {
    await createDemoAlbum();
    const user = await createTestUser({ plan });

    expect(await listDemoPets(user)).toMatchObject([{ role: 'demo', readOnlyReason: 'demo' }]);
  });

  it('serves its images', async () => {
    const { viewer, photoId } = await createDemoAlbum();

    const response = await fetch(await getSignedUrl(viewer, photoId));

    expect(response.headers.get('content-type')).toBe('image/jpeg');
  });

  it('omits it for a user with hideDemos', async () => {
    const { viewer } = await createDemoAlbum();

    await viewer.patch('/me').send({ hideDemos: true }).expect(200);

    expect(await listDemoPets(viewer)).toEqual([]);
  });
});

describe('the language of a demo album', () => {
  const LOCALIZED_ALBUM = {
    galleries: [{ name: { en: 'Walks', es: 'Paseos' }, palette: 'green' }],
    photos: [
      {
        file: 'park.jpg',
        takenDate: '2026-03-01',
        gallery: 'Walks',
        caption: { en: 'Muddy paws', es: 'Patas con barro' },
      },
    ],
  };

  it.each([
    ['en', 'Walks'],
    ['es', 'Paseos'],
  ] as const)('for locale %s names the gallery %s', async (locale, expectedName) => {
    const { viewer, pet } = await createDemoAlbum(LOCALIZED_ALBUM, locale);

    const response = await viewer.get(`/pets/${pet.id}/galleries`);

    expect(response.body.items).toMatchObject([{ name: expectedName, photoCount: 1 }]);
  });

  it('applies to search', async () => {
    const { viewer, pet, photoId } = await createDemoAlbum(LOCALIZED_ALBUM, 'es');

    expect(await listPhotoIds(viewer, pet, { search: 'barro' })).toEqual([photoId]);
  });

  it('follows a change of the account’s locale', async () => {
    const pet = { name: 'Olive', species: 'cat', breed: { en: 'Calico', es: 'Calicó' } };
    const { viewer } = await createDemoAlbum({ pet });

    await viewer.patch('/me').send({ locale: 'es' }).expect(200);

    expect(await listDemoPets(viewer)).toMatchObject([{ breed: 'Calicó' }]);
  });

  it('does not close an album that is on screen during that change', async () => {
    const { viewer, pet, photoId } = await createDemoAlbum();

    await viewer.patch('/me').send({ locale: 'es' }).expect(200);

    expect(await listPhotoIds(viewer, pet)).toEqual([photoId]);
  });

  it('does not affect a text that has no translation', async () => {
    const { pet } = await createDemoAlbum(
      { pet: { name: 'Olive', species: 'dog', breed: 'Corgi' } },
      'es',
    );

    expect(pet.breed).toBe('Corgi');
  });
});

describe('changing a demo album', () => {
  it.each([
    ['patch', '/pets/:petId', { name: 'Olive' }],
    ['delete', '/pets/:petId', undefined],
    ['post', '/pets/:petId/seats', { displayName: 'Sam', level: 'friends' }],
    ['post', '/pets/:petId/galleries', { name: 'Naps' }],
    ['patch', '/photos/:photoId', { caption: 'Mine' }],
    ['delete', '/photos/:photoId', undefined],
    ['post', '/photos/:photoId/reports', { reason: 'inappropriate' }],
  ] as const)('refuses %s %s', async (method, route, body) => {
    const { viewer, pet, photoId } = await createDemoAlbum();
    const url = route.replace(':petId', pet.id).replace(':photoId', photoId);

    const response = await viewer[method](url).send(body);

    expect(response).toMatchObject(READ_ONLY_RESPONSE);
  });

  it('refuses an upload', async () => {
    const { viewer, pet } = await createDemoAlbum();

    const response = await postPhoto(viewer, pet, await createJpeg());

    expect(response).toMatchObject(READ_ONLY_RESPONSE);
  });

  it.each(['en', 'es'] as const)('refuses a sign-in code for its %s owner', async (locale) => {
    const { pet } = await createDemoAlbum({}, locale);
    const { email } = await testContext.db
      .select({ email: users.email })
      .from(pets)
      .innerJoin(users, eq(users.id, pets.ownerId))
      .where(eq(pets.id, pet.id))
      .then(getSingleRow);

    const response = await anonymous.post('/auth/code/request').send({ email });

    expect(response.status).toBe(400);
  });
});

describe('the limits of the free plan', () => {
  it('does not count a demo album as an own pet', async () => {
    const { viewer } = await createDemoAlbum();

    const response = await viewer.post('/pets').send({ name: 'Olive', species: 'cat' });

    expect(response.status).toBe(201);
  });

  it('leaves all five held seats available beside a demo album', async () => {
    const { viewer } = await createDemoAlbum();
    await createHeldSeats(viewer, 4);
    const { owner, pet } = await createOwnedAlbum();
    const { inviteCode } = await createTestInvite(owner, pet);

    const response = await viewer.post(`/invites/${inviteCode}/accept`);

    expect(response.status).toBe(200);
  });

  it('does not count demo photos as used storage', async () => {
    const { viewer } = await createDemoAlbum();

    expect(await getStorageUsedBytes(viewer)).toBe(0);
  });
});
