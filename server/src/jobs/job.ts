import { sql } from 'drizzle-orm';

import type { AppContext } from '../context.ts';
import type { Executor } from '../db/database.ts';

/** Background work. A job that throws is retried with backoff, so `run` must be idempotent. */
export interface Job<Payload = unknown> {
  name: string;
  /** Crontab schedule in UTC, for a recurring job. */
  schedule?: string;
  run(context: AppContext, payload: Payload): Promise<void>;
}

/** Inside a transaction, the job exists only if that transaction commits. */
export async function enqueueJob<Payload>(
  db: Executor,
  job: Job<Payload>,
  payload: Payload,
  { maxAttempts = 25 }: { maxAttempts?: number } = {},
): Promise<void> {
  await db.execute(sql`
    select graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json, max_attempts => ${maxAttempts}
    )`);
}
