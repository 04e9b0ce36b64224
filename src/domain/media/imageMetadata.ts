import { load as loadTags, type ExpandedTags } from 'exifreader';

import type { ByteSource } from './bytes';
import { selectCaptureTime, type CaptureTime } from './captureTime';
import type { ImageFormat } from './fileFormat';

/** A JPEG's metadata precedes its pixels. The other formats can hold it anywhere. */
const JPEG_HEADER_LENGTH = 1_000_000;

function parseTags(bytes: Uint8Array): ExpandedTags {
  try {
    return loadTags(bytes, { expanded: true, includeTags: { exif: true, xmp: true } });
  } catch {
    // An image with malformed metadata is still a valid upload.
    return {};
  }
}

export async function readImageCaptureTime(
  source: ByteSource,
  format: ImageFormat,
): Promise<CaptureTime> {
  const length = format === 'jpeg' ? JPEG_HEADER_LENGTH : source.sizeBytes;
  const { exif, xmp } = parseTags(await source.readBytes(0, length));
  const tags = [
    exif?.DateTimeOriginal,
    // The EXIF standard's name for CreateDate.
    exif?.DateTimeDigitized,
    xmp?.DateTimeOriginal,
    xmp?.DateCreated,
    xmp?.CreateDate,
  ];
  return selectCaptureTime(tags.map((tag) => tag?.description));
}
