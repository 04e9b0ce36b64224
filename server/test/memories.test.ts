import { describe, expect, it } from 'vitest';

import type { Pet } from '../src/modules/pets/schemas.ts';
import {
  createSharedAlbum,
  createTestPet,
  createTestPhoto,
  createTestUser,
  listPhotoIds,
  type TestUser,
} from './support/factories.ts';

async function getMemory(viewer: TestUser, pet: Pet, date: string) {
  const response = await viewer.get(`/pets/${pet.id}/memory`).query({ date }).expect(200);
  return response.body.memory;
}

async function createAlbumWithPhoto(takenDate: string, petDates = {}) {
  const owner = await createTestUser();
  const pet = await createTestPet(owner, petDates);
  return { owner, pet, photo: await createTestPhoto(owner, pet, { takenDate }) };
}

describe('GET /pets/:id/memory', () => {
  it.each([
    ['2025-01-02', { kind: 'birthday', yearCount: 3 }],
    ['2025-03-14', { kind: 'homecoming', yearCount: 2 }],
    ['2025-05-01', { kind: 'on_this_day', yearCount: 1 }],
  ])('on %s gives %o', async (date, expectedMemory) => {
    const { owner, pet } = await createAlbumWithPhoto('2024-05-01', {
      birthday: '2022-01-02',
      joinedDate: '2023-03-14',
    });

    expect(await getMemory(owner, pet, date)).toMatchObject(expectedMemory);
  });

  it('gives none for a photo from that same day', async () => {
    const { owner, pet } = await createAlbumWithPhoto('2024-05-01');

    expect(await getMemory(owner, pet, '2024-05-01')).toBeNull();
  });

  it.each([
    ['2023-02-28', 'birthday'],
    ['2024-02-28', 'on_this_day'],
    ['2024-02-29', 'birthday'],
  ])('for a birthday on 29 February gives on %s the kind %s', async (date, expectedKind) => {
    const { owner, pet } = await createAlbumWithPhoto('2023-02-28', { birthday: '2020-02-29' });

    expect(await getMemory(owner, pet, date)).toMatchObject({ kind: expectedKind });
  });

  it('gives none when the viewer cannot see its photos', async () => {
    const { holder, pet } = await createSharedAlbum({ permissions: { viewAll: false } });

    expect(await getMemory(holder, pet, '2025-05-01')).toBeNull();
  });
});

describe('memoryDate', () => {
  it('lists a photo from 29 February on the 28th of a common year', async () => {
    const { owner, pet, photo } = await createAlbumWithPhoto('2024-02-29');
    await createTestPhoto(owner, pet, { takenDate: '2024-03-01' });

    expect(await listPhotoIds(owner, pet, { memoryDate: '2025-02-28' })).toEqual([photo.id]);
  });
});

describe('DELETE /pets/:id/memory', () => {
  it('hides that day’s memory', async () => {
    const { owner, pet } = await createAlbumWithPhoto('2024-05-01');

    await owner.delete(`/pets/${pet.id}/memory?date=2025-05-01`).expect(204);

    expect(await getMemory(owner, pet, '2025-05-01')).toBeNull();
  });

  it('leaves the memory for other viewers', async () => {
    const { owner, holder, pet } = await createSharedAlbum();

    await owner.delete(`/pets/${pet.id}/memory?date=2025-05-01`).expect(204);

    expect(await getMemory(holder, pet, '2025-05-01')).toMatchObject({ photoCount: 1 });
  });
});
