/** Combines the request's file and its staged still into a photo, a live photo or a video. */
import type { MediaType, PhotoRow } from '../../db/schema/photos.ts';
import type { StagedUploadRow } from '../../db/schema/stagedUploads.ts';
import { ApiError } from '../../http/errors.ts';
import type { Storage } from '../../storage/storage.ts';
import { DERIVED_IMAGE_NAMES, ORIGINAL_JPEG_NAME } from '../media/files.ts';
import type { PhotoFields } from './schemas.ts';
import { copyStagedFiles, storeJpeg, storeVideo, type ImageColumns } from './storeFiles.ts';
import type { UploadedFile } from './uploadedFile.ts';

interface UploadedMedia {
  mediaType: MediaType;
  file: UploadedFile;
  still: StagedUploadRow | null;
}

type MediaColumns = Partial<ImageColumns & Pick<PhotoRow, 'videoFormat' | 'videoSizeBytes'>>;

/** The content decides; the declared type only tells a live photo's clip from a video. */
export function getMediaType(file: UploadedFile, fields: PhotoFields): MediaType {
  if (file.format === 'jpg') {
    return 'jpg';
  }
  return fields.mediaType === 'live' ? 'live' : 'video';
}

export function assertFieldsMatchMediaType(fields: PhotoFields, mediaType: MediaType): void {
  if (fields.mediaType !== undefined && fields.mediaType !== mediaType) {
    throw new ApiError(
      'unsupported_media_type',
      `mediaType ${fields.mediaType} does not match file content of type ${mediaType}`,
    );
  }
  if (mediaType === 'live' && fields.stillUploadId === undefined) {
    throw new ApiError('invalid_request', 'mediaType live requires stillUploadId');
  }
  if (mediaType === 'jpg' && fields.stillUploadId !== undefined) {
    throw new ApiError('invalid_request', 'mediaType jpg does not accept stillUploadId');
  }
}

/** The bytes that count as usage. A poster frame is a derived file, so it does not. */
export function getUsageBytes({ mediaType, file, still }: UploadedMedia): number {
  return file.sizeBytes + (still && mediaType === 'live' ? still.sizeBytes : 0);
}

/** Validates and stores every file under `storageKey`, and returns the columns that describe them. */
export async function storeMedia(
  storage: Storage,
  storageKey: string,
  { mediaType, file, still }: UploadedMedia,
): Promise<MediaColumns> {
  if (file.format === 'jpg') {
    return storeJpeg(storage, storageKey, file.path);
  }
  await storeVideo(storage, storageKey, file.path);
  const videoColumns = { videoFormat: file.format, videoSizeBytes: file.sizeBytes };
  if (!still) {
    return videoColumns;
  }
  const names =
    mediaType === 'live' ? [...DERIVED_IMAGE_NAMES, ORIGINAL_JPEG_NAME] : DERIVED_IMAGE_NAMES;
  await copyStagedFiles(storage, storageKey, still, names);
  return { ...videoColumns, width: still.width, height: still.height, thumbhash: still.thumbhash };
}
