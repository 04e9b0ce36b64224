import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { describe, expect, it } from 'vitest';

import { createDerivedImages } from '../src/modules/media/derivedImages.ts';
import { createSolidImage } from './support/jpegFixtures.ts';

async function getDimensions(image: Buffer) {
  const { width, height } = await sharp(image).metadata();
  return `${width}x${height}`;
}

/** The first pixel, converted to sRGB through the image's own profile. */
async function getColor(image: Buffer) {
  const pixels = await sharp(image).withIccProfile('srgb').raw().toBuffer();
  return [...pixels.subarray(0, 3)];
}

describe('createDerivedImages', () => {
  it.each([
    ['a photo', 3200, 2400, ['2048x1536', '1024x768', '533x400']],
    ['a panorama', 8000, 1000, ['2048x256', '1024x128', '2048x256']],
    ['a small image', 60, 40, ['60x40', '60x40', '60x40']],
    ['a single row of pixels', 5000, 1, ['2048x1', '1024x1', '2048x1']],
  ])('sizes the images of %s', async (_description, width, height, expectedDimensions) => {
    const { files } = await createDerivedImages(await createSolidImage(width, height).toBuffer());

    const images = [files.display, files.preview, files.thumbnail];
    expect(await Promise.all(images.map(getDimensions))).toEqual(expectedDimensions);
  });

  it('applies the EXIF orientation', async () => {
    const original = await createSolidImage(60, 40).withMetadata({ orientation: 6 }).toBuffer();

    const { width, height, files } = await createDerivedImages(original);

    expect([width, height]).toEqual([40, 60]);
    expect(await getDimensions(files.thumbnail)).toBe('40x60');
  });

  it.each([
    ['Display P3', createSolidImage().withIccProfile('p3')],
    ['CMYK', createSolidImage().toColourspace('cmyk').withIccProfile('cmyk')],
    ['greyscale', createSolidImage(60, 40, '#808080').toColourspace('b-w')],
  ])('keeps the colour of a %s original', async (_description, image) => {
    const original = await image.toBuffer();
    const expectedColor = (await getColor(original)).map((value) => expect.closeTo(value, -1));

    const { files } = await createDerivedImages(original);

    expect(await getColor(files.thumbnail)).toEqual(expectedColor);
  });

  it('computes a thumbhash with the average colour', async () => {
    const original = await createSolidImage(60, 40, '#ff0000').toBuffer();

    const { thumbhash } = await createDerivedImages(original);

    const { r, g, b } = thumbHashToAverageRGBA(Buffer.from(thumbhash, 'base64'));
    expect([r, g, b].map(Math.round)).toEqual([1, 0, 0]);
  });
});
