import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import type { Config } from '../../config.ts';
import { throwStorageError } from './storeFiles.ts';

/** The directory under MEDIA_DIRECTORY for files in progress, with either storage driver. */
export const TEMPORARY_PREFIX = 'tmp';

/** Creates that directory, so that a wrong MEDIA_DIRECTORY fails the start and not an upload. */
export async function prepareTemporaryDirectory({ MEDIA_DIRECTORY }: Config): Promise<void> {
  const directory = path.join(MEDIA_DIRECTORY, TEMPORARY_PREFIX);
  try {
    await mkdir(directory, { recursive: true, mode: 0o700 });
    await access(directory, constants.W_OK);
  } catch (cause) {
    throw new Error(`Cannot write to MEDIA_DIRECTORY (${String(cause)}).`, { cause });
  }
}

/** Gives `callback` a path to write to, and deletes that file afterwards. */
export async function withTemporaryFile<Result>(
  config: Config,
  callback: (filePath: string) => Promise<Result>,
): Promise<Result> {
  const directory = path.join(config.MEDIA_DIRECTORY, TEMPORARY_PREFIX, randomUUID());
  await mkdir(directory, { recursive: true, mode: 0o700 }).catch(throwStorageError);
  try {
    return await callback(path.join(directory, 'file'));
  } finally {
    // After an aborted upload the file can still be opening, which makes the first attempt fail.
    await rm(directory, { recursive: true, force: true, maxRetries: 1 });
  }
}
