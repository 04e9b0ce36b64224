import { parseConfig } from '../config.ts';
import { createContext } from '../context.ts';
import { migrateDatabase } from '../db/migrate.ts';
import { runEntryPoint } from '../process.ts';

await runEntryPoint(async () => {
  const { db } = createContext(parseConfig(process.env));
  await migrateDatabase(db);
  await db.$client.end();
  console.log('The database is up to date.');
});
