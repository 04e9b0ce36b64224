import { open } from 'node:fs/promises';

import type { AppContext } from '../../context.ts';
import type { StagedUploadRow } from '../../db/schema/stagedUploads.ts';
import { ApiError } from '../../http/errors.ts';
import type { Storage } from '../../storage/storage.ts';
import { createDerivedImages, type DerivedImages } from '../media/derivedImages.ts';
import {
  DERIVED_IMAGE_NAMES,
  ORIGINAL_JPEG_NAME,
  ORIGINAL_VIDEO_NAME,
  STRIPPED_VIDEO_NAME,
} from '../media/files.ts';
import { stripVideoMetadata } from '../media/metadata/stripVideoMetadata.ts';
import { FILE_CHUNK_BYTES } from './uploadedFile.ts';

export type ImageColumns = Omit<DerivedImages, 'files'>;

export function throwStorageError(cause: unknown): never {
  throw new ApiError('service_unavailable', 'storage write failed', { cause });
}

/** Unlike `Promise.all`, rejects only once no write is running, so that cleanup misses no file. */
async function waitForWrites(writes: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(writes);
  await Promise.all(writes);
}

async function storeFile(storage: Storage, key: string, filePath: string): Promise<void> {
  const file = await open(filePath);
  const stream = file.createReadStream({ highWaterMark: FILE_CHUNK_BYTES });
  await storage
    .write(key, stream)
    .catch(throwStorageError)
    .finally(() => stream.destroy());
}

async function storeDerivedImages(
  storage: Storage,
  storageKey: string,
  filePath: string,
): Promise<ImageColumns> {
  const { files, ...columns } = await createDerivedImages(filePath);
  await waitForWrites(
    DERIVED_IMAGE_NAMES.map((name) => storage.write(`${storageKey}/${name}`, files[name])),
  ).catch(throwStorageError);
  return columns;
}

export async function storeJpeg(
  storage: Storage,
  storageKey: string,
  filePath: string,
): Promise<ImageColumns> {
  const columns = storeDerivedImages(storage, storageKey, filePath);
  await waitForWrites([
    columns,
    storeFile(storage, `${storageKey}/${ORIGINAL_JPEG_NAME}`, filePath),
  ]);
  return columns;
}

/** Strips the file at `filePath` in place. */
export async function storeStrippedVideo(
  storage: Storage,
  storageKey: string,
  filePath: string,
): Promise<void> {
  await stripVideoMetadata(filePath);
  await storeFile(storage, `${storageKey}/${STRIPPED_VIDEO_NAME}`, filePath);
}

/** Stores the original first, because stripping overwrites the file at `filePath`. */
export async function storeVideo(
  storage: Storage,
  storageKey: string,
  filePath: string,
): Promise<void> {
  await storeFile(storage, `${storageKey}/${ORIGINAL_VIDEO_NAME}`, filePath);
  await storeStrippedVideo(storage, storageKey, filePath);
}

export async function copyStagedFiles(
  storage: Storage,
  storageKey: string,
  still: StagedUploadRow,
  names: readonly string[],
): Promise<void> {
  await waitForWrites(
    names.map(async (name) =>
      storage.write(
        `${storageKey}/${name}`,
        await storage.openStream(`${still.storageKey}/${name}`),
      ),
    ),
  ).catch(throwStorageError);
}

/** Runs `store`, which writes under `storageKey` and commits a row. A refusal deletes the files. */
export async function withFileRollback<Result>(
  { storage, logger }: AppContext,
  storageKey: string,
  store: () => Promise<Result>,
): Promise<Result> {
  try {
    return await store();
  } catch (error) {
    // After a database error the row may have committed, so those files are left to the orphan job.
    if (error instanceof ApiError) {
      await storage
        .deletePrefix(storageKey)
        .catch((cause: unknown) => logger.warn({ err: cause, storageKey }, 'file rollback failed'));
    }
    throw error;
  }
}
