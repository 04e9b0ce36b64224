import type { AppContext } from '../../context.ts';
import type { PhotoRow } from '../../db/schema/photos.ts';
import { ApiError } from '../../http/errors.ts';
import type { RangedContent } from '../../http/sendContent.ts';
import type { ByteRange, Storage } from '../../storage/storage.ts';
import { createPlaceholderImage } from './derivedImages.ts';
import {
  listOriginalFiles,
  STRIPPED_VIDEO_NAME,
  type DerivedImageName,
  type OriginalFile,
} from './files.ts';
import { stripJpegMetadata } from './metadata/stripJpegMetadata.ts';
import type { FileExtension, Variant } from './schemas.ts';

function isDerivedImage(variant: Variant): variant is DerivedImageName {
  return variant !== 'video' && variant !== 'download';
}

function getOriginalFile(photo: PhotoRow, variant: 'video' | 'download'): OriginalFile {
  const file = listOriginalFiles(photo).find(
    ({ fileExtension }) => variant === 'download' || fileExtension !== 'jpg',
  );
  if (!file) {
    throw new ApiError('not_found', `mediaType ${photo.mediaType} has no variant ${variant}`);
  }
  return file;
}

export function getFileExtension(photo: PhotoRow, variant: Variant): FileExtension {
  return isDerivedImage(variant) ? 'jpg' : getOriginalFile(photo, variant).fileExtension;
}

async function openDerivedImage(
  storage: Storage,
  photo: PhotoRow,
  name: DerivedImageName,
): Promise<RangedContent> {
  const image = await (photo.thumbhash === null
    ? createPlaceholderImage()
    : storage.read(`${photo.storageKey}/${name}`));
  return {
    sizeBytes: image.length,
    read: ({ start, end }) => Promise.resolve(image.subarray(start, end + 1)),
  };
}

function openStoredFile(storage: Storage, key: string, sizeBytes: number): RangedContent {
  return { sizeBytes, read: (range) => storage.openStream(key, range) };
}

async function* sliceChunks(
  chunks: AsyncIterable<Buffer>,
  { start, end }: ByteRange,
): AsyncGenerator<Buffer> {
  let position = 0;
  for await (const chunk of chunks) {
    yield chunk.subarray(Math.max(start - position, 0), end + 1 - position);
    position += chunk.length;
    if (position > end) {
      return;
    }
  }
}

/** Downloads are rare, so the copy is not stored. A first pass measures it for Content-Length. */
async function openStrippedJpeg(storage: Storage, key: string): Promise<RangedContent> {
  let sizeBytes = 0;
  for await (const chunk of stripJpegMetadata(await storage.openStream(key))) {
    sizeBytes += chunk.length;
  }
  return {
    sizeBytes,
    read: async (range) => sliceChunks(stripJpegMetadata(await storage.openStream(key)), range),
  };
}

/** Only the uploader receives original bytes. Every other viewer gets a copy without metadata. */
export async function openVariant(
  { storage }: AppContext,
  photo: PhotoRow,
  variant: Variant,
  viewerId: string | undefined,
): Promise<RangedContent> {
  if (isDerivedImage(variant)) {
    return openDerivedImage(storage, photo, variant);
  }
  const { storageKey, fileExtension, sizeBytes } = getOriginalFile(photo, variant);
  if (viewerId === photo.uploaderId) {
    return openStoredFile(storage, storageKey, sizeBytes);
  }
  return fileExtension === 'jpg'
    ? openStrippedJpeg(storage, storageKey)
    : openStoredFile(storage, `${photo.storageKey}/${STRIPPED_VIDEO_NAME}`, sizeBytes);
}
