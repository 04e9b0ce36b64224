import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import type { Request, Response } from 'express';
import multer, { type StorageEngine } from 'multer';

import type { AppContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { assertFileSize, MAX_FILE_BYTES } from './limits.ts';
import { throwStorageError } from './storeFiles.ts';
import { withTemporaryFile } from './temporaryFile.ts';
import { FILE_CHUNK_BYTES } from './uploadedFile.ts';

const PART_LIMITS = { parts: 16, fieldSize: 4096, fieldNestingDepth: 0 };
// An upper bound on the fields, part headers and boundaries around the file.
const MAX_MULTIPART_OVERHEAD_BYTES = 100_000;
// No video under 4 GB starts with this byte.
const JPEG_FIRST_BYTE = 0xff;

/** The `mediaType` field can follow the file, so the first byte selects the limit. */
async function* limitFileSize(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let maxBytes: number | undefined;
  let sizeBytes = 0;
  for await (const chunk of chunks) {
    maxBytes ??= chunk[0] === JPEG_FIRST_BYTE ? MAX_FILE_BYTES.jpg : MAX_FILE_BYTES.video;
    sizeBytes += chunk.length;
    assertFileSize(sizeBytes, maxBytes);
    yield chunk;
  }
}

function receiveFile(request: Request, response: Response, filePath: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const storage: StorageEngine = {
      _handleFile(_request, file, callback) {
        const output = createWriteStream(filePath, { highWaterMark: FILE_CHUNK_BYTES });
        pipeline(file.stream, limitFileSize, output).then(
          () => callback(null, {}),
          (error: Error) => {
            // multer reports an error only after the rest of the body, which can take hours.
            reject(error);
            callback(error);
          },
        );
      },
      // withUploadedFile removes the whole directory.
      _removeFile: (_request, _file, callback) => callback(null),
    };
    const parseBody = multer({ storage, limits: PART_LIMITS }).single('file');
    void parseBody(request, response, (error: unknown) =>
      error instanceof Error ? reject(error) : resolve(),
    );
  });
}

function throwMultipartError(error: NodeJS.ErrnoException): never {
  if (error instanceof ApiError) {
    throw error;
  }
  // Errors of the file system name a system call; those of the parser and of an abort do not.
  if (error.syscall !== undefined) {
    throwStorageError(error);
  }
  throw new ApiError('invalid_request', `multipart body is invalid: ${error.message}`);
}

/** Streams the request's `file` part to a temporary file that exists while `callback` runs. */
export async function withUploadedFile<Result>(
  { config }: AppContext,
  request: Request,
  response: Response,
  callback: (filePath: string) => Promise<Result>,
): Promise<Result> {
  const bodyBytes = Number(request.headers['content-length'] ?? 0);
  assertFileSize(bodyBytes - MAX_MULTIPART_OVERHEAD_BYTES, MAX_FILE_BYTES.video);

  return withTemporaryFile(config, async (filePath) => {
    await receiveFile(request, response, filePath).catch(throwMultipartError);
    if (!request.file) {
      throw new ApiError('invalid_request', 'multipart body has no file part');
    }
    // The socket is idle while a large video is stored. Node restores the timeout after the response.
    request.setTimeout(0);
    return callback(filePath);
  });
}
