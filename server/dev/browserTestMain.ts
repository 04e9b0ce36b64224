/** The development server on a temporary database and media directory, for the browser tests. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runEntryPoint, stopOnSignal } from '../src/process.ts';
import { createDevContext } from './context.ts';
import { dropDatabase, getDatabaseUrl } from './database.ts';
import { startMailCatcher } from './mailCatcher.ts';
import { startDevServer } from './startDevServer.ts';

const { PORT, PREVIEW_URL } = process.env;
const databaseName = `lapful_browser_test_${PORT}`;

await runEntryPoint(async () => {
  await dropDatabase(databaseName);
  const environment = {
    PORT,
    PREVIEW_URL,
    PUBLIC_URL: `http://localhost:${PORT}`,
    DATABASE_URL: getDatabaseUrl(databaseName),
    MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'lapful-media-')),
    LOG_LEVEL: 'error',
  };
  const stopServer = await startDevServer(createDevContext(environment, await startMailCatcher()));
  stopOnSignal(async () => {
    await stopServer();
    await dropDatabase(databaseName);
    await rm(environment.MEDIA_DIRECTORY, { recursive: true });
  });
});
