import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'drizzle-orm';

import type { Job } from './job.ts';

const STALL_TIMEOUT_MINUTES = 3;

/** Work that last showed activity before this time counts as stalled. */
export function getStallThreshold(now: Date): Date {
  return subMinutes(now, STALL_TIMEOUT_MINUTES);
}

/**
 * graphile-worker keeps the jobs of a killed server locked for four hours. Unlocking a job that is
 * merely slow makes it run twice, which every job tolerates.
 */
export const unlockStalledJobsJob: Job = {
  name: 'unlock_stalled_jobs',
  schedule: '* * * * *',
  async run({ db, clock }) {
    await db.execute(sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs
        where locked_at < ${getStallThreshold(clock.now())}
      ))`);
  },
};
