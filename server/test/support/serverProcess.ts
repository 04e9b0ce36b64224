/** The production entry as a child process, on the test file's database and media directory. */
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import supertest from 'supertest';
import { afterAll } from 'vitest';

import { DEV_SETTINGS } from '../../dev/context.ts';
import { writeManifest } from './demoDirectory.ts';
import { createUserClient, type TestUser } from './factories.ts';
import { testContext } from './testServer.ts';

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

const emptyDemoDirectory = await mkdtemp(path.join(tmpdir(), 'lapful-demo-'));
await writeManifest(emptyDemoDirectory, []);
const children: ChildProcess[] = [];

afterAll(async () => {
  children.forEach((child) => child.kill('SIGKILL'));
  await rm(emptyDemoDirectory, { recursive: true });
});

export function spawnServerProcess(settings: NodeJS.ProcessEnv = {}) {
  const { DATABASE_URL, PUBLIC_URL, MEDIA_DIRECTORY, SMTP_URL } = testContext.config;
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: path.join(import.meta.dirname, '../..'),
    env: {
      ...DEV_SETTINGS,
      DATABASE_URL,
      PUBLIC_URL,
      MEDIA_DIRECTORY,
      SMTP_URL,
      DEMO_DIRECTORY: emptyDemoDirectory,
      PORT: '0',
      TMPDIR: tmpdir(),
      ...settings,
    },
  });
  children.push(child);
  const exit = Promise.all([once(child, 'exit'), text(child.stderr)]).then(
    ([[exitCode], errorOutput]) => ({ exitCode, errorOutput }),
  );
  return { child, exit };
}

export async function startServerProcess(settings?: NodeJS.ProcessEnv) {
  const { child, exit } = spawnServerProcess(settings);
  const logLines: string[] = [];
  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      if (line.includes('server listening')) {
        resolve(JSON.parse(line).port);
      }
    });
    void exit.then(({ errorOutput }) => reject(new Error(`server exited: ${errorOutput}`)));
  });
  const url = `http://127.0.0.1:${port}`;
  return {
    anonymous: supertest(url),
    getLog: () => logLines.join('\n'),
    createClient: (user: TestUser) => createUserClient(url, user),
    /** Resolves once the process has exited. */
    sendSignal(signal: NodeJS.Signals) {
      child.kill(signal);
      return exit;
    },
  };
}
