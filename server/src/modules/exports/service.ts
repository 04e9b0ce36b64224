import { addHours } from 'date-fns/addHours';
import { and, desc, eq } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import { getSingleRow } from '../../db/database.ts';
import { exportJobs, type ExportJobRow } from '../../db/schema/exportJobs.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { signUrl } from '../media/signedUrls.ts';
import { buildExportJob } from './jobs.ts';
import type { ExportJob } from './schemas.ts';
import { ARCHIVE_LIFETIME_HOURS } from './transitions.ts';

const LISTED_EXPORT_COUNT = 10;

function serializeExport(context: AppContext, row: ExportJobRow): ExportJob {
  const { id, userId, status, progress, readyAt, sizeBytes } = row;
  const summary = { id, progress, createdAt: row.createdAt.toISOString() };
  if (status !== 'ready') {
    return { ...summary, status };
  }
  const expiresAt = readyAt && addHours(readyAt, ARCHIVE_LIFETIME_HOURS);
  // The sweep updates the row up to a minute after the expiry.
  if (!expiresAt || expiresAt <= context.clock.now()) {
    return { ...summary, status: 'expired' };
  }
  return {
    ...summary,
    status,
    sizeBytes,
    url: signUrl(context, `/exports/${id}/archive`, userId, expiresAt.getTime()),
    readyAt: readyAt.toISOString(),
    expiresAt: expiresAt.toISOString(),
  };
}

export async function listExports(context: AppContext, userId: string): Promise<ExportJob[]> {
  const rows = await context.db
    .select()
    .from(exportJobs)
    .where(eq(exportJobs.userId, userId))
    .orderBy(desc(exportJobs.createdAt))
    .limit(LISTED_EXPORT_COUNT);
  return rows.map((row) => serializeExport(context, row));
}

export async function getExport(
  context: AppContext,
  userId: string,
  exportId: string,
): Promise<ExportJob> {
  const [row] = await context.db
    .select()
    .from(exportJobs)
    .where(and(eq(exportJobs.id, exportId), eq(exportJobs.userId, userId)));
  if (!row) {
    throw createNotFoundError();
  }
  return serializeExport(context, row);
}

export async function createExport(context: AppContext, userId: string): Promise<ExportJob> {
  await context.db.transaction(async (tx) => {
    // A unique index allows one queued export per user.
    const [row] = await tx.insert(exportJobs).values({ userId }).onConflictDoNothing().returning();
    if (row) {
      await enqueueJob(tx, buildExportJob, { exportId: row.id });
    }
  });
  return getSingleRow(await listExports(context, userId));
}
