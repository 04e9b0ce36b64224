import type { MediaType } from '../../db/schema/photos.ts';
import { ApiError } from '../../http/errors.ts';

/** The maximum size of the request's `file`, which for a live photo is its clip. */
export const MAX_FILE_BYTES: Record<MediaType, number> = {
  jpg: 50_000_000,
  live: 2_000_000_000,
  video: 2_000_000_000,
};

export const MAX_PENDING_PHOTOS_PER_SEAT = 100;
export const MAX_STAGED_UPLOADS_PER_USER = 20;

export function assertFileSize(sizeBytes: number, maxBytes: number): void {
  if (sizeBytes > maxBytes) {
    throw new ApiError('file_too_large', `file size ${sizeBytes} exceeds maximum ${maxBytes}`);
  }
}
