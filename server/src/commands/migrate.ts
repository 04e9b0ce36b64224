import { parseConfig } from '../config.ts';
import { createDatabase } from '../db/database.ts';
import { migrateDatabase } from '../db/migrate.ts';
import { createLogger } from '../logger.ts';
import { runEntryPoint } from '../process.ts';

await runEntryPoint(async () => {
  const config = parseConfig(process.env);
  const db = createDatabase(config.DATABASE_URL, createLogger(config.LOG_LEVEL));
  await migrateDatabase(db);
  await db.$client.end();
  console.log('The database is up to date.');
});
