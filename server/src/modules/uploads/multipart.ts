import { randomUUID } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';

import type { AppContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { assertFileSize } from './limits.ts';
import { throwStorageError } from './storeFiles.ts';

/** The directory under MEDIA_DIRECTORY that receives request bodies, with either storage driver. */
export const TEMPORARY_PREFIX = 'tmp';

const FIELD_LIMITS = { fields: 16, fieldSize: 4096, fieldNestingDepth: 0 };
// An upper bound on the fields, part headers and boundaries around the file.
const MAX_MULTIPART_OVERHEAD_BYTES = 100_000;

interface MultipartRequest {
  request: Request;
  response: Response;
  maxFileBytes: number;
}

function throwMultipartError(error: NodeJS.ErrnoException, maxFileBytes: number): never {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    throw new ApiError('file_too_large', `file size exceeds maximum ${maxFileBytes}`);
  }
  // Errors of the file system name a system call; those of the parser and of an abort do not.
  if (error.syscall !== undefined) {
    throwStorageError(error);
  }
  throw new ApiError('invalid_request', `multipart body is invalid: ${error.message}`);
}

/** Streams the request's `file` part to a temporary file that exists while `use` runs. */
export async function withUploadedFile<Result>(
  { config }: AppContext,
  { request, response, maxFileBytes }: MultipartRequest,
  use: (filePath: string) => Promise<Result>,
): Promise<Result> {
  const bodyBytes = Number(request.headers['content-length'] ?? 0);
  assertFileSize(bodyBytes - MAX_MULTIPART_OVERHEAD_BYTES, maxFileBytes);

  const directory = path.join(config.MEDIA_DIRECTORY, TEMPORARY_PREFIX, randomUUID());
  await mkdir(directory, { recursive: true, mode: 0o700 }).catch(throwStorageError);
  try {
    const parser = multer({ dest: directory, limits: { ...FIELD_LIMITS, fileSize: maxFileBytes } });
    await promisify(parser.single('file'))(request, response).catch((error: Error) =>
      throwMultipartError(error, maxFileBytes),
    );
    if (!request.file) {
      throw new ApiError('invalid_request', 'multipart body has no file part');
    }
    return await use(request.file.path);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
