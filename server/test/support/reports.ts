import type { Report } from '../../src/modules/reports/schemas.ts';
import { createSharedAlbum, type TestUser } from './factories.ts';

export async function createTestReport(
  reporter: TestUser,
  photo: { id: string },
  input = {},
): Promise<Report> {
  const response = await reporter
    .post(`/photos/${photo.id}/reports`)
    .send({ reason: 'inappropriate', ...input })
    .expect(201);
  return response.body;
}

/** A shared album whose holder has reported the owner's photo. */
export async function createReportedAlbum(input = {}) {
  const album = await createSharedAlbum();
  return { ...album, report: await createTestReport(album.holder, album.photo, input) };
}

export async function listOwnReports(user: TestUser): Promise<Report[]> {
  return (await user.get('/reports').expect(200)).body.items;
}
