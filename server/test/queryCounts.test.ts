import pg from 'pg';
import type { Test } from 'supertest';
import { describe, expect, it, vi } from 'vitest';

import {
  createOwnedAlbum,
  createTestGallery,
  createTestPet,
  createTestPhoto,
  createTestSeat,
  createTestUser,
} from './support/factories.ts';
import { createTestReport } from './support/reports.ts';

async function countQueries(request: Test) {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  const response = await request;
  const queryCount = querySpy.mock.calls.length;
  querySpy.mockRestore();
  expect(response.ok).toBe(true);
  return queryCount;
}

/** An album with `rowCount` seats, galleries, approved photos and pending contributions. */
async function createFilledAlbum(rowCount: number) {
  const { owner, pet } = await createOwnedAlbum({ plan: 'member' });
  const pendingPhotoIds: string[] = [];
  for (let index = 0; index < rowCount; index++) {
    const { holder } = await createTestSeat(owner, pet);
    const gallery = await createTestGallery(owner, pet);
    await createTestPhoto(owner, pet, { galleryId: gallery.id, takenDate: `202${index}-05-01` });
    pendingPhotoIds.push((await createTestPhoto(holder, pet)).id);
  }
  return { owner, pet, pendingPhotoIds };
}

/** Also gives the album's owner `rowCount` more pets, reports and blocks. */
async function createFilledAccount(rowCount: number) {
  const { owner, pet } = await createFilledAlbum(rowCount);
  for (let index = 0; index < rowCount; index++) {
    await createTestPet(owner);
    const otherAlbum = await createOwnedAlbum();
    await createTestSeat(otherAlbum.owner, otherAlbum.pet, { holder: owner });
    await createTestReport(owner, await createTestPhoto(otherAlbum.owner, otherAlbum.pet));
    await owner.post('/blocks').send({ petId: otherAlbum.pet.id }).expect(201);
  }
  return { owner, pet };
}

describe('a list', async () => {
  const smallAccount = await createFilledAccount(2);
  const largeAccount = await createFilledAccount(4);

  it.each([
    '/pets',
    '/pets/:id/photos',
    '/pets/:id/photos?status=pending',
    '/pets/:id/months',
    '/pets/:id/memory?date=2025-05-01',
    '/pets/:id/galleries',
    '/pets/:id/seats',
    '/pets/:id/viewers',
    '/notifications',
    '/reports',
    '/blocks',
  ])('from GET %s takes as many queries for 4 rows as for 2', async (path) => {
    const expectedCount = await countQueries(
      smallAccount.owner.get(path.replace(':id', smallAccount.pet.id)),
    );

    const actualCount = await countQueries(
      largeAccount.owner.get(path.replace(':id', largeAccount.pet.id)),
    );

    expect(actualCount).toBe(expectedCount);
  });
});

describe('a bulk action', () => {
  async function countBulkQueries(method: 'post' | 'patch', path: string, photoCount: number) {
    const { owner, pet, pendingPhotoIds } = await createFilledAlbum(photoCount);
    const body = { photoIds: pendingPhotoIds, update: { takenDate: '2024-01-01' } };
    return countQueries(owner[method](path.replace(':id', pet.id)).send(body));
  }

  it.each([
    ['post', '/pets/:id/photo-approvals'],
    ['post', '/pets/:id/photo-rejections'],
    ['post', '/pets/:id/photo-deletions'],
    ['patch', '/pets/:id/photos'],
  ] as const)('by %s %s takes as many queries for 4 photos as for 2', async (method, path) => {
    const expectedCount = await countBulkQueries(method, path, 2);

    const actualCount = await countBulkQueries(method, path, 4);

    expect(actualCount).toBe(expectedCount);
  });
});

describe('a block', () => {
  async function countBlockQueries(seatCount: number) {
    const owner = await createTestUser({ plan: 'member' });
    const holder = await createTestUser();
    const seatIds: string[] = [];
    for (let index = 0; index < seatCount; index++) {
      const pet = await createTestPet(owner);
      const { seat } = await createTestSeat(owner, pet, { holder });
      await createTestPhoto(holder, pet);
      seatIds.push(seat.id);
    }
    return countQueries(owner.post('/blocks').send({ seatId: seatIds[0] }));
  }

  it('takes as many queries to end 3 seats as to end 1', async () => {
    const expectedCount = await countBlockQueries(1);

    const actualCount = await countBlockQueries(3);

    expect(actualCount).toBe(expectedCount);
  });
});
