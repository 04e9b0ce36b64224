import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';

import type { Request, Response } from 'express';
import multer from 'multer';

import { ApiError } from '../../http/errors.ts';

const parseMultipart = promisify(multer({ storage: multer.diskStorage({}) }).single('file'));

/** Streams the request's `file` part to a temporary file that exists while `use` runs. */
export async function withUploadedFile<Result>(
  request: Request,
  response: Response,
  use: (filePath: string) => Promise<Result>,
): Promise<Result> {
  await parseMultipart(request, response);
  if (!request.file) {
    throw new ApiError('invalid_request', 'multipart body has no file part');
  }
  try {
    return await use(request.file.path);
  } finally {
    await rm(request.file.path, { force: true });
  }
}
