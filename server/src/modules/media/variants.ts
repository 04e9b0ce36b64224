import type { AppContext } from '../../context.ts';
import type { PhotoRow } from '../../db/schema/photos.ts';
import { ApiError } from '../../http/errors.ts';
import type { ByteRange } from '../../storage/storage.ts';
import { createPlaceholderImage } from './derivedImages.ts';
import { listOriginalFiles, type DerivedImageName, type OriginalFile } from './files.ts';
import type { FileExtension, Variant } from './schemas.ts';

export interface VariantContent {
  sizeBytes: number;
  read(range: ByteRange): Promise<Buffer | AsyncIterable<Buffer>>;
}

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

export async function openVariant(
  { storage }: AppContext,
  photo: PhotoRow,
  variant: Variant,
  _viewerId: string | undefined,
): Promise<VariantContent> {
  if (isDerivedImage(variant)) {
    const image = await (photo.thumbhash === null
      ? createPlaceholderImage()
      : storage.read(`${photo.storageKey}/${variant}`));
    return {
      sizeBytes: image.length,
      read: ({ start, end }) => Promise.resolve(image.subarray(start, end + 1)),
    };
  }
  const { storageKey, sizeBytes } = getOriginalFile(photo, variant);
  return { sizeBytes, read: (range) => storage.openStream(storageKey, range) };
}
