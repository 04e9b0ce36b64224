import { like } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { rateLimits } from '../src/db/schema/rateLimits.ts';
import {
  createApprovedContribution,
  createSharedAlbum,
  createTestGallery,
  createTestPhoto,
  createTestSeat,
  createTestUser,
  getSignedUrl,
  listPhotoIds,
  type TestUser,
} from './support/factories.ts';
import { listInbox } from './support/inbox.ts';
import { createReportedAlbum, createTestReport, listOwnReports } from './support/reports.ts';
import { testContext } from './support/testServer.ts';

function postReport(user: TestUser, photo: { id: string }, input = {}) {
  return user.post(`/photos/${photo.id}/reports`).send({ reason: 'other', ...input });
}

describe('POST /photos/:id/reports', () => {
  it('opens a report with a deadline in 24 hours', async () => {
    const { report } = await createReportedAlbum({ reason: 'harassment', note: ' Aimed at me ' });

    expect(report).toMatchObject({ status: 'open', reason: 'harassment', note: 'Aimed at me' });
    expect(Date.parse(report.deadlineAt) - Date.parse(report.createdAt)).toBe(86_400_000);
  });

  it('hides the photo from the reporter, the owner and other holders', async () => {
    const { owner, holder, pet } = await createReportedAlbum();
    const { holder: otherHolder } = await createTestSeat(owner, pet);

    for (const viewer of [holder, owner, otherHolder]) {
      expect(await listPhotoIds(viewer, pet)).toEqual([]);
    }
  });

  it('removes the photo from the cover and the count', async () => {
    const { owner, pet } = await createReportedAlbum();

    const response = await owner.get(`/pets/${pet.id}`);

    expect(response.body).toMatchObject({ cover: null, photoCount: 0 });
  });

  it('invalidates a signed URL that was issued before the report', async () => {
    const { owner, holder, photo } = await createSharedAlbum();
    const signedUrl = await getSignedUrl(owner, photo.id);

    await createTestReport(holder, photo);

    expect((await fetch(signedUrl)).status).toBe(404);
  });

  it('prevents the owner from deleting the hidden photo', async () => {
    const { owner, photo } = await createReportedAlbum();

    await owner.delete(`/photos/${photo.id}`).expect(404);
  });

  it('notifies the owner and the uploader, without naming the reporter', async () => {
    const { owner, holder, pet } = await createSharedAlbum();
    const { holder: uploader } = await createTestSeat(owner, pet);
    const contribution = await createApprovedContribution(owner, uploader, pet);

    await createTestReport(holder, contribution, { note: 'From Priya' });

    for (const user of [owner, uploader]) {
      expect(await listInbox(user, 'photo_under_review')).toMatchObject([
        { petId: pet.id, actorName: null, note: null },
      ]);
    }
  });

  it('accepts a second holder’s report without notifying the owner again', async () => {
    const { owner, pet, photo } = await createReportedAlbum();
    const { holder: otherHolder } = await createTestSeat(owner, pet);

    await postReport(otherHolder, photo).expect(201);

    expect(await listInbox(owner, 'photo_under_review')).toHaveLength(1);
  });

  it('stores one report for two concurrent requests of one user', async () => {
    const { holder, photo } = await createSharedAlbum();

    const responses = await Promise.all([postReport(holder, photo), postReport(holder, photo)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it('lets the owner report a contribution in the review queue', async () => {
    const { owner, holder, pet } = await createSharedAlbum();

    await postReport(owner, await createTestPhoto(holder, pet)).expect(201);

    expect(await listPhotoIds(owner, pet, { status: 'pending' })).toEqual([]);
  });

  it('returns 403 for the owner’s own photo', async () => {
    const { owner, photo } = await createSharedAlbum();

    await postReport(owner, photo).expect(403);
  });

  it('returns 403 to the owner for an approved contribution', async () => {
    const { owner, holder, pet } = await createSharedAlbum();

    await postReport(owner, await createApprovedContribution(owner, holder, pet)).expect(403);
  });

  it('returns 404 to a user without a seat', async () => {
    const { photo } = await createSharedAlbum();

    await postReport(await createTestUser(), photo).expect(404);
  });

  it('returns 404 for a photo that the seat cannot see', async () => {
    const { owner, holder, pet } = await createSharedAlbum({ level: 'friends' });
    const gallery = await createTestGallery(owner, pet, { audience: 'family' });
    const photo = await createTestPhoto(owner, pet, { galleryId: gallery.id });

    await postReport(holder, photo).expect(404);
  });

  it('counts the note’s length in code points', async () => {
    const { holder, photo } = await createSharedAlbum();

    await postReport(holder, photo, { note: '🐕'.repeat(500) }).expect(201);
  });

  it.each([
    { name: 'an unknown reason', input: { reason: 'boring' } },
    { name: 'a note of 501 characters', input: { note: 'a'.repeat(501) } },
    { name: 'a note with NUL', input: { note: 'a\0' } },
  ])('refuses $name and leaves the photo visible', async ({ input }) => {
    const { holder, pet, photo } = await createSharedAlbum();

    await postReport(holder, photo, input).expect(400);

    expect(await listPhotoIds(holder, pet)).toEqual([photo.id]);
  });

  it('allows 100 reports a day', async () => {
    const { owner, holder, pet } = await createReportedAlbum();
    const isReportCounter = like(rateLimits.key, 'reports_per_user:%');
    await testContext.db.update(rateLimits).set({ points: 99 }).where(isReportCounter);

    await postReport(holder, await createTestPhoto(owner, pet)).expect(201);
    await postReport(holder, await createTestPhoto(owner, pet)).expect(429);
  });
});

describe('GET /reports', () => {
  it('lists the caller’s reports, newest first', async () => {
    const { owner, holder, pet, report } = await createReportedAlbum();
    const newerReport = await createTestReport(holder, await createTestPhoto(owner, pet));

    expect(await listOwnReports(holder)).toEqual([newerReport, report]);
  });

  it('does not show the owner a report on their photo', async () => {
    const { owner } = await createReportedAlbum();

    expect(await listOwnReports(owner)).toEqual([]);
  });
});
