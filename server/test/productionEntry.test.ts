import { beforeAll, describe, expect, it } from 'vitest';

import { TEST_LOGIN_CODE, TEST_LOGINS } from '../dev/testLogins.ts';
import { startServer } from '../src/startServer.ts';
import {
  holdRowLock,
  POLL_OPTIONS,
  startRequest,
  waitForBlockedQueries,
} from './support/databaseLocks.ts';
import { createJpeg, createOwnedAlbum, postPhoto } from './support/factories.ts';
import {
  spawnServerProcess,
  startServerProcess,
  type ServerProcess,
} from './support/serverProcess.ts';
import { startTcpProxy } from './support/tcpProxy.ts';
import { testContext } from './support/testServer.ts';

describe('start-up', () => {
  it('fails without the secrets, and names both', async () => {
    const { exit } = spawnServerProcess({ AUTH_SECRET: undefined, URL_SIGNING_SECRET: undefined });

    expect(await exit).toEqual({
      exitCode: 1,
      errorOutput: expect.stringMatching(
        /^Invalid configuration.*AUTH_SECRET.*URL_SIGNING_SECRET/s,
      ),
    });
  });

  it('fails if MEDIA_DIRECTORY is not a writable directory', async () => {
    const config = { ...testContext.config, MEDIA_DIRECTORY: import.meta.filename };

    const result = startServer({ ...testContext, config }, () => {});

    await expect(result).rejects.toThrow(/^Cannot write to MEDIA_DIRECTORY .*ENOTDIR/);
  });

  it('fails with one line if the database is unreachable', async () => {
    const databaseProxy = await startTcpProxy(testContext.config.DATABASE_URL);
    databaseProxy.stopForwarding();

    const { exit } = spawnServerProcess({ DATABASE_URL: databaseProxy.url });

    expect(await exit).toEqual({
      exitCode: 1,
      errorOutput: `Cannot connect to PostgreSQL (connect ECONNREFUSED ${new URL(databaseProxy.url).host}). Start it or correct DATABASE_URL.\n`,
    });
  });
});

describe('the running server', () => {
  let server: ServerProcess;

  beforeAll(async () => {
    server = await startServerProcess();
  });

  it.each([
    ['get', '/dev'],
    ['get', '/dev/mail'],
    ['post', '/dev/sessions'],
    ['put', '/dev/entitlement'],
    ['post', '/dev/clock'],
    ['post', '/dev/media-faults'],
    ['post', '/dev/push-events'],
    ['post', '/dev/store/purchases'],
  ] as const)('has no route %s %s', async (method, path) => {
    const response = await server.anonymous[method](path);

    expect(response.status).toBe(404);
  });

  it('refuses the fixed code of a test login', async () => {
    const { email, displayName } = TEST_LOGINS.paidOwner;
    await server.anonymous.post('/auth/code/request').send({ email }).expect(204);

    const response = await server.anonymous
      .post('/auth/code/verify')
      .send({ email, displayName, code: TEST_LOGIN_CODE });

    expect(response.body.code).toBe('invalid_code');
  });
});

describe('SIGTERM', () => {
  it('closes the port, finishes the upload in progress and exits with status 0', async () => {
    const server = await startServerProcess();
    const { owner, pet } = await createOwnedAlbum();
    const releaseLock = await holdRowLock('users', owner.id);
    const upload = startRequest(postPhoto(server.createClient(owner), pet, await createJpeg()));
    await waitForBlockedQueries(1);

    const exit = server.sendSignal('SIGTERM');
    await expect.poll(() => startRequest(server.anonymous.get('/health')), POLL_OPTIONS).toBeNull();
    await releaseLock();

    expect(await upload).toBe(201);
    expect(await exit).toEqual({ exitCode: 0, errorOutput: '' });
  });
});
