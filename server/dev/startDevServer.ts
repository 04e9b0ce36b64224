import cors from 'cors';
import express from 'express';

import { createApp } from '../src/createApp.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { startServer } from '../src/startServer.ts';
import type { DevContext } from './context.ts';
import { createDatabaseIfMissing } from './database.ts';
import { createDevRouter } from './devRouter.ts';
import { seedDatabase } from './seed/seedDatabase.ts';

/** Creates and seeds the database if needed, then serves the app behind the `/dev` controls. */
export async function startDevServer(context: DevContext): Promise<() => Promise<void>> {
  const { DATABASE_URL, PUBLIC_URL } = context.config;
  await createDatabaseIfMissing(new URL(DATABASE_URL).pathname.slice(1));
  await migrateDatabase(context.db);
  await seedDatabase(context);

  // The browser preview runs on another port of this host. A phone needs no CORS.
  const previewOrigin = new RegExp(
    `^http://(localhost|127\\.0\\.0\\.1|${new URL(PUBLIC_URL).hostname}):\\d+$`,
  );
  const app = express().use(
    cors({ origin: previewOrigin, maxAge: 600 }),
    createDevRouter(context),
    createApp(context),
  );
  const stopServer = await startServer(context, app);
  return async () => {
    await stopServer();
    await context.mailCatcher.stop();
  };
}
