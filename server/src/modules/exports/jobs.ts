import { subHours } from 'date-fns/subHours';
import { and, eq, isNull, lt, lte } from 'drizzle-orm';

import type { Executor } from '../../db/database.ts';
import { exportJobs } from '../../db/schema/exportJobs.ts';
import { enqueueJob, type Job } from '../../jobs/job.ts';
import { getStallThreshold } from '../../jobs/stalledJobs.ts';
import { writeArchive } from './archive.ts';
import { getArchivePrefix } from './storageKeys.ts';
import {
  ARCHIVE_LIFETIME_HOURS,
  claimExport,
  closeExports,
  completeExport,
  isQueued,
} from './transitions.ts';

export const buildExportJob: Job<{ exportId: string }> = {
  name: 'build_export',
  async run(context, { exportId }) {
    const exportJob = await claimExport(context, exportId);
    if (!exportJob) {
      return;
    }
    try {
      const sizeBytes = await writeArchive(context, exportJob);
      await completeExport(context, exportJob, sizeBytes);
    } catch (error) {
      context.logger.error({ err: error, exportId }, 'export failed');
      // The row is gone if the account was deleted meanwhile, so `closeExports` is not enough.
      await context.storage.deletePrefix(getArchivePrefix(exportId));
      await closeExports(context.db, 'failed', eq(exportJobs.id, exportId));
    }
  },
};

/** The first job is locked or behind a long queue. Of two jobs, the later fails to claim and ends. */
async function requeueUnclaimedExports(db: Executor, createdBefore: Date): Promise<void> {
  const unclaimedExports = await db
    .select({ exportId: exportJobs.id })
    .from(exportJobs)
    .where(and(isQueued, isNull(exportJobs.heartbeatAt), lt(exportJobs.createdAt, createdBefore)));
  for (const payload of unclaimedExports) {
    await enqueueJob(db, buildExportJob, payload);
  }
}

/** Expires old archives, and fails or restarts the exports of a killed server. */
export const sweepExportsJob: Job = {
  name: 'sweep_exports',
  schedule: '* * * * *',
  async run({ db, clock }) {
    const now = clock.now();
    const expiryThreshold = subHours(now, ARCHIVE_LIFETIME_HOURS);
    const stallThreshold = getStallThreshold(now);
    await closeExports(db, 'expired', lte(exportJobs.readyAt, expiryThreshold));
    await closeExports(db, 'failed', lt(exportJobs.heartbeatAt, stallThreshold));
    await requeueUnclaimedExports(db, stallThreshold);
  },
};
