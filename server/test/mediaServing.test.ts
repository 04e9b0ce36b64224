import { PassThrough } from 'node:stream';

import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';

import {
  createJpeg,
  createOwnedAlbum,
  createSharedAlbum,
  getSignedUrl,
  postPhoto,
} from './support/factories.ts';
import { createJpegWithLocation, JPEG_SERIAL_NUMBER } from './support/jpegFixtures.ts';
import { testContext } from './support/testServer.ts';
import { fetchVariant, readBody } from './support/uploads.ts';
import { createVideo, createVideoWithLocation, VIDEO_LOCATION } from './support/videoFixtures.ts';

async function createVideoUrl() {
  const { owner, pet } = await createOwnedAlbum({ plan: 'member' });
  const video = createVideo();
  const { body: photo } = await postPhoto(owner, pet, video).expect(201);
  return { video, url: await getSignedUrl(owner, photo.id, 'video') };
}

describe('a media response', () => {
  it.each(['thumbnail', 'preview', 'display', 'download'])(
    'for %s is a JPEG that no cache stores',
    async (variant) => {
      const { holder, photo } = await createSharedAlbum({ level: 'family' });

      const response = await fetch(await getSignedUrl(holder, photo.id, variant));

      expect(Object.fromEntries(response.headers)).toMatchObject({
        'content-type': 'image/jpeg',
        'cache-control': 'no-store',
      });
    },
  );

  it('to HEAD describes the file', async () => {
    const { video, url } = await createVideoUrl();

    const response = await fetch(url, { method: 'HEAD' });

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'video/mp4',
      'content-length': String(video.length),
      'accept-ranges': 'bytes',
      'cache-control': 'no-store',
    });
  });

  it('closes the stored file when the client disconnects', async () => {
    const { url } = await createVideoUrl();
    const storedFile = new PassThrough();
    storedFile.write('first bytes');
    vi.spyOn(testContext.storage, 'openStream').mockResolvedValue(storedFile);
    const response = await fetch(url);

    await response.body?.cancel();

    await expect.poll(() => storedFile.destroyed, { timeout: 10_000 }).toBe(true);
  });
});

describe('a range request', () => {
  it('gets 206 with Content-Range', async () => {
    const { video, url } = await createVideoUrl();

    const response = await fetch(url, { headers: { Range: 'bytes=0-1' } });

    expect(response.status).toBe(206);
    expect(response.headers.get('Content-Range')).toBe(`bytes 0-1/${video.length}`);
  });

  it.each([
    { range: 'bytes=100-199', start: 100, end: 200 },
    { range: 'bytes=1000-', start: 1000, end: undefined },
    { range: 'bytes=-50', start: -50, end: undefined },
    { range: 'bytes=1000-999999', start: 1000, end: undefined },
  ])('for $range gets those bytes', async ({ range, start, end }) => {
    const { video, url } = await createVideoUrl();

    const response = await fetch(url, { headers: { Range: range } });

    expect(await readBody(response)).toEqual(video.subarray(start, end));
  });

  it('past the end gets 416 with the size', async () => {
    const { video, url } = await createVideoUrl();

    const response = await fetch(url, { headers: { Range: `bytes=${video.length}-` } });

    expect(response.status).toBe(416);
    expect(response.headers.get('Content-Range')).toBe(`bytes */${video.length}`);
  });

  it.each(['malformed', 'frames=0-1', 'bytes=0-1,10-11'])(
    'for %s gets the whole file',
    async (range) => {
      const { video, url } = await createVideoUrl();

      const response = await fetch(url, { headers: { Range: range } });

      expect(await readBody(response)).toEqual(video);
    },
  );

  it.each(['display', 'download'])(
    'for a holder’s %s image matches the whole image',
    async (variant) => {
      const { owner, holder, pet } = await createSharedAlbum({ level: 'family' });
      const { body: photo } = await postPhoto(owner, pet, await createJpeg(600, 600));
      const image = await fetchVariant(holder, photo.id, variant);
      const url = await getSignedUrl(holder, photo.id, variant);

      const response = await fetch(url, { headers: { Range: 'bytes=130000-131999' } });

      expect(await readBody(response)).toEqual(image.subarray(130_000, 132_000));
    },
  );
});

describe('metadata', () => {
  it('stays in the uploader’s download', async () => {
    const { owner, pet } = await createOwnedAlbum();
    const original = await createJpegWithLocation();
    const { body: photo } = await postPhoto(owner, pet, original);

    const download = await fetchVariant(owner, photo.id, 'download');

    expect(download.includes(JPEG_SERIAL_NUMBER)).toBe(true);
    expect(download).toEqual(original);
  });

  it.each(['thumbnail', 'preview', 'display'])('is absent from %s', async (variant) => {
    const { owner, holder, pet } = await createSharedAlbum();
    const { body: photo } = await postPhoto(owner, pet, await createJpegWithLocation());

    const image = await fetchVariant(holder, photo.id, variant);

    expect((await sharp(image).metadata()).exif).toBeUndefined();
  });

  it('is absent from a holder’s download', async () => {
    const { owner, holder, pet } = await createSharedAlbum({ level: 'family' });
    const { body: photo } = await postPhoto(owner, pet, await createJpegWithLocation());

    const download = await fetchVariant(holder, photo.id, 'download');

    expect(download.includes(JPEG_SERIAL_NUMBER)).toBe(false);
  });

  it('is absent from the owner’s download of a contribution', async () => {
    const { owner, holder, pet } = await createSharedAlbum();
    const { body: photo } = await postPhoto(holder, pet, await createJpegWithLocation());

    const download = await fetchVariant(owner, photo.id, 'download');

    expect(download.includes(JPEG_SERIAL_NUMBER)).toBe(false);
  });

  it.each([
    ['video', 'isom'],
    ['download', 'qt  '],
  ] as const)('is absent from a holder’s %s of a video of brand %j', async (variant, brand) => {
    const { owner, holder, pet } = await createSharedAlbum({ plan: 'member', level: 'family' });
    const { body: photo } = await postPhoto(owner, pet, createVideoWithLocation(brand));

    const video = await fetchVariant(holder, photo.id, variant);

    expect(video.includes(VIDEO_LOCATION)).toBe(false);
  });
});
