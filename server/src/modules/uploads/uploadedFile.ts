import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import { fileTypeFromFile } from 'file-type';

import { ApiError } from '../../http/errors.ts';
import type { FileExtension } from '../media/schemas.ts';
import { assertFileSize, MAX_FILE_BYTES } from './limits.ts';

/** Larger than a stream's default, because each chunk is a round trip through the libuv pool. */
export const FILE_CHUNK_BYTES = 512 * 1024;

// M4V and 3GP are brands of the MP4 container; some phones write them into `.mp4` files.
const FORMATS_BY_MIME_TYPE: Record<string, FileExtension> = {
  'image/jpeg': 'jpg',
  'video/mp4': 'mp4',
  'video/x-m4v': 'mp4',
  'video/3gpp': 'mp4',
  'video/quicktime': 'mov',
};

export interface UploadedFile {
  path: string;
  format: FileExtension;
  sizeBytes: number;
}

/** Identifies a file by its content. Throws if it is empty, of another type or too large. */
export async function inspectFile(path: string): Promise<UploadedFile> {
  const { size: sizeBytes } = await stat(path);
  if (sizeBytes === 0) {
    throw new ApiError('invalid_media', 'file is empty');
  }
  const mimeType = (await fileTypeFromFile(path))?.mime ?? 'unknown';
  const format = FORMATS_BY_MIME_TYPE[mimeType];
  if (!format) {
    throw new ApiError('unsupported_media_type', `file type ${mimeType} is not JPEG, MP4 or MOV`);
  }
  assertFileSize(sizeBytes, format === 'jpg' ? MAX_FILE_BYTES.jpg : MAX_FILE_BYTES.video);
  return { path, format, sizeBytes };
}

export async function computeChecksum(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path, { highWaterMark: FILE_CHUNK_BYTES }), hash);
  return hash.digest('hex');
}
