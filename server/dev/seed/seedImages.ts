import { readdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const IMAGE_DIRECTORY =
  process.env.SEED_PHOTOS_DIRECTORY ?? path.join(import.meta.dirname, '../../demo');
const IMAGE_SIZE = 1200;

/** Prefers the files whose path names the species. */
async function listImageNames(species: string): Promise<string[]> {
  const fileNames = await readdir(IMAGE_DIRECTORY, { recursive: true });
  const imageNames = fileNames.filter((name) => /\.(jpe?g|svg)$/i.test(name)).sort();
  const speciesImageNames = imageNames.filter((name) => name.includes(species));
  return speciesImageNames.length > 0 ? speciesImageNames : imageNames;
}

/** Cycles through the directory. The EXIF description keeps a repeated picture from being a duplicate. */
export async function createSeedJpeg(species: string, index: number): Promise<Buffer> {
  const imageNames = await listImageNames(species);
  const imageName = imageNames[index % imageNames.length];
  if (imageName === undefined) {
    throw new Error(`SEED_PHOTOS_DIRECTORY ${IMAGE_DIRECTORY} contains no JPEG file`);
  }
  return sharp(path.join(IMAGE_DIRECTORY, imageName), { autoOrient: true, failOn: 'none' })
    .resize(IMAGE_SIZE, IMAGE_SIZE, { fit: 'inside' })
    .withExif({ IFD0: { ImageDescription: `seed ${index}` } })
    .jpeg({ quality: 90 })
    .toBuffer();
}
