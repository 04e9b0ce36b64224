import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { stripJpegMetadata } from '../src/modules/media/metadata/stripJpegMetadata.ts';
import {
  createJpegWithLocation,
  createSegment,
  createSolidImage,
  insertSegments,
} from './support/jpegFixtures.ts';
import { createVideoWithLocation } from './support/videoFixtures.ts';

const PROPERTY_OPTIONS = { seed: 20_240_501, numRuns: 100 };
const APP1 = 0xe1;
const APP15 = 0xef;
const COMMENT = 0xfe;
const START_OF_SCAN = Buffer.from([0xff, 0xda]);

const imageArbitrary = fc
  .record({ pixels: fc.uint8Array({ minLength: 768, maxLength: 768 }), progressive: fc.boolean() })
  .map(({ pixels, progressive }) =>
    sharp(pixels, { raw: { width: 16, height: 16, channels: 3 } }).jpeg({
      progressive,
      quality: 100,
    }),
  );

const bytesArbitrary = fc
  .uint8Array({ maxLength: 300, size: 'max' })
  .map((bytes) => Buffer.from(bytes));

const metadataSegmentArbitrary = fc
  .tuple(fc.oneof(fc.integer({ min: APP1, max: APP15 }), fc.constant(COMMENT)), bytesArbitrary)
  .map(([marker, payload]) => createSegment(marker, payload));

function stripJpeg(jpeg: Buffer, chunkBytes = jpeg.length) {
  const chunks = Array.from({ length: Math.ceil(jpeg.length / chunkBytes) }, (_value, index) =>
    jpeg.subarray(index * chunkBytes, (index + 1) * chunkBytes),
  );
  return buffer(stripJpegMetadata(Readable.from(chunks)));
}

describe('stripJpegMetadata', () => {
  it('removes any metadata segments, before or between scans, at any chunk size', async () => {
    const property = fc.asyncProperty(
      imageArbitrary,
      fc.array(metadataSegmentArbitrary),
      fc.integer({ min: 1, max: 500 }),
      async (image, segments, chunkBytes) => {
        const jpeg = await image.toBuffer();
        const withLateSegments = insertSegments(jpeg, segments, jpeg.lastIndexOf(START_OF_SCAN));

        const strippedJpeg = await stripJpeg(
          insertSegments(withLateSegments, segments),
          chunkBytes,
        );

        expect(strippedJpeg).toEqual(jpeg);
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('removes any malformed EXIF segment', async () => {
    const jpeg = await createSolidImage().toBuffer();
    const prefixArbitrary = fc.constantFrom('Exif\0\0', 'Exif\0\0MM\0*\0\0\0\x08');
    const property = fc.asyncProperty(prefixArbitrary, bytesArbitrary, async (prefix, bytes) => {
      const segment = createSegment(APP1, Buffer.concat([Buffer.from(prefix), bytes]));

      expect(await stripJpeg(insertSegments(jpeg, [segment]))).toEqual(jpeg);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('removes the secondary image and the clip of a motion photo', async () => {
    const jpeg = await createSolidImage().toBuffer();
    const trailers = [await createJpegWithLocation(), createVideoWithLocation()];

    const strippedJpeg = await stripJpeg(Buffer.concat([jpeg, ...trailers]));

    expect(strippedJpeg).toEqual(jpeg);
  });

  it('gives the same bytes for a photo with and without GPS tags', async () => {
    const jpegWithoutLocation = await createSolidImage().withExif({}).toBuffer();

    const strippedJpeg = await stripJpeg(await createJpegWithLocation());

    expect(strippedJpeg).toEqual(await stripJpeg(jpegWithoutLocation));
  });

  it.each([2, 3, 4, 5, 6, 7, 8])('keeps orientation %i', async (orientation) => {
    const jpeg = await createSolidImage().withMetadata({ orientation }).toBuffer();

    const metadata = await sharp(await stripJpeg(jpeg)).metadata();

    expect(metadata.orientation).toBe(orientation);
  });

  it('keeps the colour profile', async () => {
    const jpeg = await createSolidImage().withIccProfile('p3').toBuffer();

    expect(await stripJpeg(jpeg)).toEqual(jpeg);
  });
});
