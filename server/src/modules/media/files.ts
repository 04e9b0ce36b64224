/** The files under a photo's `storageKey`. */
import type { PhotoRow } from '../../db/schema/photos.ts';
import type { FileExtension } from './schemas.ts';

export const PHOTOS_PREFIX = 'photos';

/** The uploaded JPEG: a photo, or the still of a live photo. */
export const ORIGINAL_JPEG_NAME = 'original';
export const ORIGINAL_VIDEO_NAME = 'video';
/** The video without its metadata, which everyone but the uploader receives. */
export const STRIPPED_VIDEO_NAME = 'video-stripped';
export const DERIVED_IMAGE_NAMES = ['display', 'preview', 'thumbnail'] as const;

export type DerivedImageName = (typeof DERIVED_IMAGE_NAMES)[number];

export interface OriginalFile {
  storageKey: string;
  fileExtension: FileExtension;
  sizeBytes: number;
}

type StoredPhoto = Pick<
  PhotoRow,
  'storageKey' | 'mediaType' | 'sizeBytes' | 'videoFormat' | 'videoSizeBytes'
>;

export function getPhotoStorageKey(photoId: string): string {
  return `${PHOTOS_PREFIX}/${photoId}`;
}

/** Lists the uploaded files, a live photo's still first. A poster frame is not an original. */
export function listOriginalFiles(photo: StoredPhoto): OriginalFile[] {
  const files: OriginalFile[] = [];
  if (photo.mediaType !== 'video') {
    files.push({
      storageKey: `${photo.storageKey}/${ORIGINAL_JPEG_NAME}`,
      fileExtension: 'jpg',
      sizeBytes: photo.sizeBytes - photo.videoSizeBytes,
    });
  }
  if (photo.videoFormat !== null) {
    files.push({
      storageKey: `${photo.storageKey}/${ORIGINAL_VIDEO_NAME}`,
      fileExtension: photo.videoFormat,
      sizeBytes: photo.videoSizeBytes,
    });
  }
  return files;
}
