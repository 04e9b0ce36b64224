import { subHours } from 'date-fns/subHours';
import { inArray, lt } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import { photos } from '../../db/schema/photos.ts';
import { stagedUploads } from '../../db/schema/stagedUploads.ts';
import type { Job } from '../../jobs/job.ts';
import { createDiskStorage } from '../../storage/diskStorage.ts';
import type { Storage } from '../../storage/storage.ts';
import { PHOTOS_PREFIX } from '../media/files.ts';
import { deleteStagedUploads, STAGED_PREFIX } from './staging.ts';
import { TEMPORARY_PREFIX } from './temporaryFile.ts';

// Longer than the request timeout, so that no upload in progress needs a file this old.
const MIN_ORPHAN_AGE_HOURS = 5;
const LOOKUP_BATCH_SIZE = 1000;

async function* batchPrefixes(prefixes: AsyncIterable<string>): AsyncGenerator<string[]> {
  let batch: string[] = [];
  for await (const prefix of prefixes) {
    batch.push(prefix);
    if (batch.length === LOOKUP_BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  yield batch;
}

async function deleteIfWrittenBefore(
  storage: Storage,
  prefix: string,
  cutoff: Date,
): Promise<void> {
  const lastWriteTime = await storage.getLastWriteTime(prefix);
  if (lastWriteTime && lastWriteTime < cutoff) {
    await storage.deletePrefix(prefix);
  }
}

async function deleteUnreferencedFiles(
  { db, storage }: AppContext,
  parentPrefix: string,
  table: typeof photos | typeof stagedUploads,
  cutoff: Date,
): Promise<void> {
  for await (const prefixes of batchPrefixes(storage.listPrefixes(parentPrefix))) {
    const rows = await db
      .select({ storageKey: table.storageKey })
      .from(table)
      .where(inArray(table.storageKey, prefixes));
    const referencedPrefixes = new Set(rows.map(({ storageKey }) => storageKey));
    for (const prefix of prefixes) {
      if (!referencedPrefixes.has(prefix)) {
        await deleteIfWrittenBefore(storage, prefix, cutoff);
      }
    }
  }
}

async function deleteTemporaryFiles({ config }: AppContext, cutoff: Date): Promise<void> {
  const diskStorage = createDiskStorage(config.MEDIA_DIRECTORY);
  for await (const prefix of diskStorage.listPrefixes(TEMPORARY_PREFIX)) {
    await deleteIfWrittenBefore(diskStorage, prefix, cutoff);
  }
}

/** Deletes expired staged uploads, and the files that a killed server left without a row. */
export const deleteOrphanFilesJob: Job = {
  name: 'delete_orphan_files',
  schedule: '30 * * * *',
  async run(context) {
    const cutoff = subHours(context.clock.now(), MIN_ORPHAN_AGE_HOURS);
    await context.db.transaction((tx) =>
      deleteStagedUploads(tx, lt(stagedUploads.expiresAt, cutoff)),
    );
    await deleteTemporaryFiles(context, cutoff);
    await deleteUnreferencedFiles(context, STAGED_PREFIX, stagedUploads, cutoff);
    await deleteUnreferencedFiles(context, PHOTOS_PREFIX, photos, cutoff);
  },
};
