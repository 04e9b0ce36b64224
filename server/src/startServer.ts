import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { AppContext } from './context.ts';
import { migrateDatabase } from './db/migrate.ts';
import { startJobRunner } from './jobs/runner.ts';
import { loadDemoAlbums } from './modules/demo/service.ts';
import { prepareTemporaryDirectory } from './modules/uploads/temporaryFile.ts';

// Node's default of 5 minutes would abort a 2 GB video on a slow uplink.
const REQUEST_TIMEOUT_MS = 4 * 60 * 60 * 1000;
const IDLE_SOCKET_TIMEOUT_MS = 2 * 60 * 1000;
const SHUTDOWN_TIMEOUT_MS = 10_000;

async function closeHttpServer(server: Server): Promise<void> {
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearTimeout(timeout);
}

/** Migrates, loads the demos, listens and runs jobs. The returned function shuts down gracefully. */
export async function startServer(
  context: AppContext,
  app: RequestListener,
): Promise<() => Promise<void>> {
  const { config, db, logger } = context;
  await prepareTemporaryDirectory(config);
  await migrateDatabase(db);
  await loadDemoAlbums(context);

  const server = createServer({ requestTimeout: REQUEST_TIMEOUT_MS }, app);
  server.setTimeout(IDLE_SOCKET_TIMEOUT_MS);
  await once(server.listen(config.PORT, config.HOST), 'listening');
  const jobRunner = await startJobRunner(context);
  const { port } = server.address() as AddressInfo;
  logger.info({ host: config.HOST, port }, 'server listening');

  return async () => {
    await Promise.all([closeHttpServer(server), jobRunner.stop()]);
    await db.$client.end();
  };
}
