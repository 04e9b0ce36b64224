/** Importing this module starts the app for that test file, on its own database and port. */
import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { afterAll, afterEach, inject } from 'vitest';

import { createDevContext } from '../../dev/context.ts';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/database.ts';
import { startMailCatcher } from '../../dev/mailCatcher.ts';
import { createApp } from '../../src/createApp.ts';
import { createRunnerOptions } from '../../src/jobs/runner.ts';
import { listenOnLoopback } from './loopback.ts';

const templateName = inject('templateDatabaseName');
const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
await createDatabaseIfMissing(databaseName, templateName);

const server = createServer();
const port = await listenOnLoopback(server);

const environment = {
  DATABASE_URL: getDatabaseUrl(databaseName),
  PUBLIC_URL: `http://localhost:${port}`,
  MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'lapful-media-')),
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
};

export const testContext = createDevContext(environment, await startMailCatcher());
server.on('request', createApp(testContext));

export const anonymous = supertest(environment.PUBLIC_URL);

/** Runs every job that is due, including those that these jobs enqueue. */
export async function runQueuedJobs() {
  await runOnce(createRunnerOptions(testContext));
}

export function getLatestSignInCode(email: string) {
  return testContext.mailCatcher.listMail(email.toLowerCase())[0]!.subject.slice(0, 6);
}

export async function listStoredFiles() {
  const entries = await readdir(environment.MEDIA_DIRECTORY, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}

afterEach(() => testContext.clock.reset());

afterAll(async () => {
  server.close().closeAllConnections();
  await testContext.mailCatcher.stop();
  await testContext.db.$client.end();
  await dropDatabase(databaseName);
  await rm(environment.MEDIA_DIRECTORY, { recursive: true });
});
