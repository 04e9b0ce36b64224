/** A phone streams one file per request, so a still or poster is staged ahead of its clip. */
import { randomUUID } from 'node:crypto';

import { addHours } from 'date-fns/addHours';
import { and, desc, eq, gt, inArray, type SQL } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import type { Executor, Transaction } from '../../db/database.ts';
import { lockUsers } from '../../db/locks.ts';
import { stagedUploads, type StagedUploadRow } from '../../db/schema/stagedUploads.ts';
import { ApiError } from '../../http/errors.ts';
import { enqueueFileDeletion } from '../media/jobs.ts';
import { MAX_STAGED_UPLOADS_PER_USER } from './limits.ts';
import type { StagedUpload } from './schemas.ts';
import { storeJpeg, withFileRollback } from './storeFiles.ts';
import { inspectFile } from './uploadedFile.ts';

export const STAGED_PREFIX = 'staged';

const STAGED_UPLOAD_LIFETIME_HOURS = 1;

/** Deletes the rows and, once `tx` commits, their files. */
export async function deleteStagedUploads(tx: Transaction, condition: SQL): Promise<void> {
  const rows = await tx.delete(stagedUploads).where(condition).returning();
  const prefixes = rows.map(({ storageKey }) => storageKey);
  await enqueueFileDeletion(tx, prefixes);
}

// A refusal instead would let the stills of cancelled uploads block new ones for an hour.
async function evictOldestUploads(tx: Transaction, uploaderId: string): Promise<void> {
  const excessIds = tx
    .select({ id: stagedUploads.id })
    .from(stagedUploads)
    .where(eq(stagedUploads.uploaderId, uploaderId))
    .orderBy(desc(stagedUploads.expiresAt))
    .offset(MAX_STAGED_UPLOADS_PER_USER);
  await deleteStagedUploads(tx, inArray(stagedUploads.id, excessIds));
}

export async function stageUpload(
  context: AppContext,
  uploaderId: string,
  filePath: string,
): Promise<StagedUpload> {
  const { format, sizeBytes } = await inspectFile(filePath);
  if (format !== 'jpg') {
    throw new ApiError('unsupported_media_type', `staged file has format ${format}, expected jpg`);
  }
  const id = randomUUID();
  const storageKey = `${STAGED_PREFIX}/${id}`;
  return withFileRollback(context, storageKey, async () => {
    const image = await storeJpeg(context.storage, storageKey, filePath);
    const expiresAt = addHours(context.clock.now(), STAGED_UPLOAD_LIFETIME_HOURS);
    await context.db.transaction(async (tx) => {
      await lockUsers(tx, [uploaderId]);
      await tx
        .insert(stagedUploads)
        .values({ ...image, id, uploaderId, storageKey, sizeBytes, expiresAt });
      await evictOldestUploads(tx, uploaderId);
    });
    return { id, expiresAt: expiresAt.toISOString() };
  });
}

export async function getStagedUpload(
  db: Executor,
  uploaderId: string,
  id: string,
  validAt: Date,
): Promise<StagedUploadRow> {
  const [stagedUpload] = await db
    .select()
    .from(stagedUploads)
    .where(
      and(
        eq(stagedUploads.id, id),
        eq(stagedUploads.uploaderId, uploaderId),
        gt(stagedUploads.expiresAt, validAt),
      ),
    );
  if (!stagedUpload) {
    throw new ApiError('upload_expired', `stillUploadId ${id} is unknown, used or expired`);
  }
  return stagedUpload;
}
