import { getErrorCode } from '@/network/errors';
import type { ErrorCode } from '@/network/generated';
import type { Upload } from '@/stores/uploadStore';

/** Refusals of the file itself, which every retry would repeat. */
const FILE_ERROR_CODES = new Set<ErrorCode | undefined>([
  'file_too_large',
  'invalid_media',
  'too_many_pixels',
  'unsupported_media_type',
]);

/** The upload failed because its gallery was deleted, or closed to the uploader's seat. */
export function isGalleryMissing({ galleryId, error }: Upload): boolean {
  return galleryId !== undefined && getErrorCode(error) === 'not_found';
}

export function isUploadRetryable(upload: Upload): boolean {
  const isFileRefused = FILE_ERROR_CODES.has(getErrorCode(upload.error));
  return upload.status === 'failed' && !isFileRefused && !isGalleryMissing(upload);
}
