import path from 'node:path';

import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';

import type { Database } from './database.ts';
import { createConnectionError } from './errors.ts';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

export async function migrateDatabase(db: Database): Promise<void> {
  const lockClient = await db.$client.connect().catch((error: Error) => {
    throw createConnectionError(error);
  });
  try {
    // Serializes instances that start together. Closing the connection releases the lock.
    await lockClient.query("select pg_advisory_lock(hashtext('migrations'))");
    // The job queue comes first, because a migration can enqueue jobs.
    await runMigrations({ pgPool: db.$client });
    await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    lockClient.release(true);
  }
}
