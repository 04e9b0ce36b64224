import { createHash } from 'node:crypto';
import { open, stat } from 'node:fs/promises';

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

/** Reuses one buffer: with a stream, each parallel upload would leave a copy for the collector. */
export async function computeChecksum(path: string): Promise<string> {
  const hash = createHash('sha256');
  const buffer = Buffer.alloc(FILE_CHUNK_BYTES);
  const file = await open(path);
  try {
    let bytesRead: number;
    do {
      ({ bytesRead } = await file.read(buffer));
      hash.update(buffer.subarray(0, bytesRead));
    } while (bytesRead > 0);
  } finally {
    await file.close();
  }
  return hash.digest('hex');
}
