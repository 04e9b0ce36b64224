import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';

import { reports } from '../src/db/schema/reports.ts';
import { createTestModerator, listLinkedReportIds } from './support/consoleClient.ts';
import {
  createSharedAlbum,
  createTestPhoto,
  createTestSeat,
  postPhoto,
} from './support/factories.ts';
import { createJpegWithLocation } from './support/jpegFixtures.ts';
import { createReportedAlbum, createTestReport } from './support/reports.ts';
import { testContext } from './support/testServer.ts';
import { readPlayableClip } from './support/videoFixtures.ts';

const moderator = await createTestModerator();

/** Inserts one open report for each number of minutes until its deadline. */
async function insertReports(...deadlineOffsets: number[]) {
  const rows = deadlineOffsets.map((minuteCount) => ({
    id: randomUUID(),
    photoId: randomUUID(),
    reason: 'other' as const,
    deadlineAt: addMinutes(testContext.clock.now(), minuteCount),
  }));
  await testContext.db.insert(reports).values(rows);
  return rows.map(({ id }) => id);
}

async function getPageHtml(path: string) {
  return (await moderator.get(`/console${path}`).expect(200)).text;
}

beforeEach(async () => {
  await testContext.db.delete(reports);
});

describe('the queue', () => {
  it('orders reports by deadline', async () => {
    const [latestId, earliestId, middleId] = await insertReports(600, -30, 90);

    expect(listLinkedReportIds(await getPageHtml('/'))).toEqual([earliestId, middleId, latestId]);
  });

  it.each([
    { minuteCount: 630, expectedBadge: 'tone-primary">10 h 30 min left' },
    { minuteCount: 200, expectedBadge: 'tone-warning">3 h 20 min left' },
    { minuteCount: -45, expectedBadge: 'tone-danger">Overdue by 45 min' },
  ])(
    'marks a deadline that is $minuteCount minutes away',
    async ({ minuteCount, expectedBadge }) => {
      await insertReports(minuteCount);

      expect(await getPageHtml('/')).toContain(expectedBadge);
    },
  );

  it('counts the open, due soon and overdue reports', async () => {
    await insertReports(600, 90, 60, -30);

    const html = await getPageHtml('/');

    expect(html.match(/(?<=<dd>)\d+/g)).toEqual(['4', '2', '1']);
  });

  it('continues on a second page after 50 reports', async () => {
    const reportIds = await insertReports(...Array(51).keys());

    expect(await getPageHtml('/')).toContain('href="?page=2"');
    expect(listLinkedReportIds(await getPageHtml('/?page=2'))).toEqual([reportIds[50]]);
  });

  it('follows the browser’s language', async () => {
    const { text } = await moderator.get('/console').set('Accept-Language', 'es');

    expect(text).toContain('Todo al día');
  });
});

describe('the history', () => {
  it('takes an answered report from the queue', async () => {
    const { report } = await createReportedAlbum();

    await moderator.answerReport(report, 'dismissed');

    expect(listLinkedReportIds(await getPageHtml('/'))).toEqual([]);
  });

  it('names the moderator and the time of an answer', async () => {
    const { report } = await createReportedAlbum();

    await moderator.answerReport(report, 'dismissed');

    expect(await getPageHtml('/history')).toMatch(/By Noor · .+ UTC/);
  });

  it('marks an answer that missed its deadline', async () => {
    const [reportId] = await insertReports(-1);

    await moderator.submitForm(`/console/reports/${reportId}`, { status: 'dismissed' });

    expect(await getPageHtml('/history')).toContain('Answered late');
  });
});

describe('the report page', () => {
  it('escapes HTML in the note', async () => {
    const { report } = await createReportedAlbum({ note: '<b>Rude</b>' });

    expect(await getPageHtml(`/reports/${report.id}`)).toContain('&lt;b&gt;Rude&lt;/b&gt;');
  });

  it('lists the other reports on the photo', async () => {
    const { owner, pet, photo, report } = await createReportedAlbum();
    const { holder } = await createTestSeat(owner, pet);
    const otherReport = await createTestReport(holder, photo);

    const html = await getPageHtml(`/reports/${report.id}`);

    expect(listLinkedReportIds(html)).toEqual([otherReport.id]);
  });

  it('lists the uploader’s upheld reports, and not the dismissed ones', async () => {
    const { owner, holder, pet, report } = await createReportedAlbum();
    const upheldReport = await createTestReport(holder, await createTestPhoto(owner, pet));
    const dismissedReport = await createTestReport(holder, await createTestPhoto(owner, pet));
    await moderator.answerReport(upheldReport, 'upheld');
    await moderator.answerReport(dismissedReport, 'dismissed');

    const html = await getPageHtml(`/reports/${report.id}`);

    expect(listLinkedReportIds(html)).toEqual([upheldReport.id]);
  });

  it('says that the photo is gone after its pet was deleted', async () => {
    const { owner, pet, report } = await createReportedAlbum();
    await owner.delete(`/pets/${pet.id}`).expect(204);

    expect(await getPageHtml(`/reports/${report.id}`)).toContain('The photo is gone');
  });

  it.each([
    { id: randomUUID(), expectedStatus: 404 },
    { id: 'malformed', expectedStatus: 400 },
  ])('renders an error page with status $expectedStatus', async ({ id, expectedStatus }) => {
    await moderator.get(`/console/reports/${id}`).expect(expectedStatus, /Go to the queue/);
  });
});

describe('reported media', () => {
  it('has no EXIF data', async () => {
    const { owner, holder, pet } = await createSharedAlbum();
    const file = await createJpegWithLocation();
    const { body: photo } = await postPhoto(owner, pet, file).expect(201);
    const report = await createTestReport(holder, photo);

    const { body } = await moderator.get(`/console/reports/${report.id}/media/display`).expect(200);

    expect((await sharp(body).metadata()).exif).toBeUndefined();
  });

  it('plays a video from the report page', async () => {
    const { owner, holder, pet } = await createSharedAlbum({ plan: 'member' });
    const { body: video } = await postPhoto(owner, pet, await readPlayableClip());
    const report = await createTestReport(holder, video);

    const [, videoPath] = /<video src="(.+?)"/.exec(await getPageHtml(`/reports/${report.id}`))!;

    await moderator.get(videoPath!).set('Range', 'bytes=0-99').expect(206);
  });

  it('has no download variant', async () => {
    const { report } = await createReportedAlbum();

    await moderator.get(`/console/reports/${report.id}/media/download`).expect(400);
  });

  it('is closed once the report is dismissed', async () => {
    const { report } = await createReportedAlbum();
    await moderator.answerReport(report, 'dismissed');

    await moderator.get(`/console/reports/${report.id}/media/display`).expect(404);
  });

  it('does not include a photo without a report', async () => {
    const { photo } = await createSharedAlbum();

    await moderator.get(`/console/reports/${photo.id}/media/display`).expect(404);
  });

  it('is not served to a moderator’s app token', async () => {
    const { photo } = await createReportedAlbum();

    await moderator.user.get(`/photos/${photo.id}/url`).expect(404);
  });
});
