import type { MediaType } from '@/network/generated';

import type { CaptureTime } from './captureTime';

export interface MediaFile {
  uri: string;
  sizeBytes: number;
}

/** A picked photo or video, in the form that the server accepts. */
export interface ImportedMedia extends CaptureTime {
  /** Also the upload's Idempotency-Key. */
  id: string;
  mediaType: MediaType;
  /** The JPEG, the video, or the clip of a live photo. */
  file: MediaFile;
  /** The JPEG of a live photo, or the poster frame of a video. */
  still?: MediaFile;
  durationMs?: number;
  /** The files to delete once the media is uploaded or discarded. */
  temporaryUris: string[];
}

export function sumMediaBytes(mediaList: ImportedMedia[]): number {
  return mediaList.reduce(
    (sum, { file, still }) => sum + file.sizeBytes + (still?.sizeBytes ?? 0),
    0,
  );
}

/** Returns undefined for a video without a poster frame. */
export function getPreviewUri({ mediaType, file, still }: ImportedMedia): string | undefined {
  return mediaType === 'jpg' ? file.uri : still?.uri;
}

/** Reduces a live photo to its JPEG. Other media is returned unchanged. */
export function removeLiveClip(media: ImportedMedia): ImportedMedia {
  if (media.mediaType !== 'live' || !media.still) {
    return media;
  }
  return { ...media, mediaType: 'jpg', file: media.still, still: undefined, durationMs: undefined };
}
