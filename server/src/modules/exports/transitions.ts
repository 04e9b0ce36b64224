/** The changes of an export's row. Each is conditional, since a sweep or a deletion can come first. */
import { and, eq, isNull, type SQL } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import type { Executor } from '../../db/database.ts';
import { lockUsers } from '../../db/locks.ts';
import { exportJobs, type ExportJobRow } from '../../db/schema/exportJobs.ts';
import { enqueueFileDeletion } from '../media/jobs.ts';
import { createNotification } from '../notifications/createNotification.ts';
import { getArchivePrefix } from './storageKeys.ts';

export const ARCHIVE_LIFETIME_HOURS = 24;
const PRECEDING_STATUSES = { failed: 'queued', expired: 'ready' } as const;

export const isQueued = eq(exportJobs.status, 'queued');

/** Returns undefined if the export is gone or another worker has claimed it. */
export async function claimExport(
  { db, clock }: AppContext,
  exportId: string,
): Promise<ExportJobRow | undefined> {
  const [row] = await db
    .update(exportJobs)
    .set({ heartbeatAt: clock.now() })
    .where(and(eq(exportJobs.id, exportId), isNull(exportJobs.heartbeatAt)))
    .returning();
  return row;
}

export async function updateQueuedExport(
  db: Executor,
  exportId: string,
  values: Partial<ExportJobRow>,
): Promise<void> {
  const { rowCount } = await db
    .update(exportJobs)
    .set(values)
    .where(and(eq(exportJobs.id, exportId), isQueued));
  if (rowCount === 0) {
    throw new Error(`export ${exportId} is no longer queued`);
  }
}

/** Gives the matching exports their final status and deletes their complete or partial archives. */
export async function closeExports(
  db: Executor,
  status: 'failed' | 'expired',
  condition: SQL,
): Promise<void> {
  await db.transaction(async (tx) => {
    const rows = await tx
      .update(exportJobs)
      .set({ status })
      .where(and(eq(exportJobs.status, PRECEDING_STATUSES[status]), condition))
      .returning({ id: exportJobs.id });
    const prefixes = rows.map(({ id }) => getArchivePrefix(id));
    await enqueueFileDeletion(tx, prefixes);
  });
}

/** The new archive replaces the previous one, so each user stores at most one. */
export async function completeExport(
  { db, clock }: AppContext,
  { id, userId }: ExportJobRow,
  sizeBytes: number,
): Promise<void> {
  const readyAt = clock.now();
  await db.transaction(async (tx) => {
    await lockUsers(tx, [userId]);
    await closeExports(tx, 'expired', eq(exportJobs.userId, userId));
    await updateQueuedExport(tx, id, { status: 'ready', progress: 1, sizeBytes, readyAt });
    await createNotification(tx, userId, { type: 'export_ready' });
  });
}
