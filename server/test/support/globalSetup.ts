import { randomBytes } from 'node:crypto';

import type { TestProject } from 'vitest/node';

import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/database.ts';
import { createDatabase } from '../../src/db/database.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { createLogger } from '../../src/logger.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const name = `lapful_test_${randomBytes(4).toString('hex')}`;
  await createDatabaseIfMissing(name);
  const db = createDatabase(getDatabaseUrl(name), createLogger('silent'));
  await migrateDatabase(db);
  await db.$client.end();
  project.provide('templateDatabaseName', name);
  return () => dropDatabase(name);
}
