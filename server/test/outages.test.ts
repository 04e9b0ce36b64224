import { afterEach, beforeAll, describe, expect, it } from 'vitest';

import {
  holdLock,
  holdRowLock,
  POLL_OPTIONS,
  startRequest,
  waitForBlockedQueries,
} from './support/databaseLocks.ts';
import { getExport, startExport } from './support/exports.ts';
import {
  createJpeg,
  createOwnedAlbum,
  createTestUser,
  listPhotoIds,
  postPhoto,
} from './support/factories.ts';
import { createReportedAlbum } from './support/reports.ts';
import { startServerProcess, type ServerProcess } from './support/serverProcess.ts';
import { startTcpProxy } from './support/tcpProxy.ts';
import { testContext } from './support/testServer.ts';

const APPLICATION_NAME = 'server_process';
const POOL_SIZE = 10;

const databaseProxy = await startTcpProxy(testContext.config.DATABASE_URL);
const smtpProxy = await startTcpProxy(testContext.config.SMTP_URL);
let server: ServerProcess;

// One process serves every test, so each test also depends on recovery without a restart.
beforeAll(async () => {
  server = await startServerProcess({
    DATABASE_URL: databaseProxy.url,
    SMTP_URL: smtpProxy.url,
    PGAPPNAME: APPLICATION_NAME,
  });
  return () => {
    databaseProxy.stopForwarding();
    smtpProxy.stopForwarding();
  };
});

afterEach(endOutage);

async function endOutage() {
  await databaseProxy.resumeForwarding();
  await smtpProxy.resumeForwarding();
  await expect.poll(() => startRequest(server.anonymous.get('/health')), POLL_OPTIONS).toBe(204);
}

async function terminateServerConnections() {
  await testContext.db.$client.query(
    `select pg_terminate_backend(pid, 10000) from pg_stat_activity
     where datname = current_database() and application_name = $1`,
    [APPLICATION_NAME],
  );
}

async function expectExportToComplete() {
  const client = server.createClient(await createTestUser());
  const exportId = await startExport(client);
  await expect
    .poll(() => getExport(client, exportId), POLL_OPTIONS)
    .toMatchObject({ status: 'ready' });
}

async function countFailedMailJobs() {
  const { rowCount } = await testContext.db.$client.query(
    "select from graphile_worker.jobs where last_error = 'SMTP delivery failed'",
  );
  return rowCount;
}

describe('PostgreSQL terminating connections', () => {
  it('while they are idle affects no later request or job', async () => {
    await terminateServerConnections();
    await endOutage();

    await expectExportToComplete();
  });

  it('during a query gives 503', async () => {
    const client = server.createClient(await createTestUser());
    await holdLock('lock table blocks');
    const request = startRequest(client.get('/blocks'));
    await waitForBlockedQueries(1);

    await terminateServerConnections();

    expect(await request).toBe(503);
  });

  it('during the transaction of an upload gives 503 and adds no photo', async () => {
    const { owner, pet } = await createOwnedAlbum();
    await holdRowLock('users', owner.id);
    const upload = startRequest(postPhoto(server.createClient(owner), pet, await createJpeg()));
    await waitForBlockedQueries(1);

    await terminateServerConnections();

    expect(await upload).toBe(503);
    expect(await listPhotoIds(owner, pet)).toEqual([]);
  });

  it('at the start of transactions does not exhaust the pool', async () => {
    const client = server.createClient(await createTestUser());
    databaseProxy.disconnectOnText('begin');

    for (let requestCount = 0; requestCount < POOL_SIZE; requestCount += 1) {
      await client.post('/exports').expect(503);
    }
    await endOutage();

    await expectExportToComplete();
  });
});

describe('PostgreSQL being unreachable', () => {
  it.each([
    ['get', '/health'],
    ['get', '/pets'],
    ['post', '/auth/code/request'],
    ['post', '/auth/code/verify'],
  ] as const)('gives service_unavailable for %s %s', async (method, path) => {
    const client = server.createClient(await createTestUser());
    databaseProxy.stopForwarding();

    const response = await client[method](path).send({ email: client.email, code: '000000' });

    expect(response).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
  });

  it('while a job runs stops no later job', async () => {
    const releaseLock = await holdLock('lock table galleries');
    await startExport(server.createClient(await createTestUser()));
    await waitForBlockedQueries(1);

    databaseProxy.stopForwarding();
    await expect.poll(server.getLog, POLL_OPTIONS).toContain('job result was not recorded');
    await releaseLock();
    await endOutage();

    await expectExportToComplete();
  });
});

describe('SMTP being unreachable', () => {
  const requestCode = (email: string) =>
    server.anonymous.post('/auth/code/request').send({ email });

  it('gives mail_unavailable for a code request', async () => {
    smtpProxy.stopForwarding();

    const response = await requestCode('first@example.com');

    expect(response).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
  });

  it('does not use up the 5 code requests of an email', async () => {
    smtpProxy.stopForwarding();
    for (let requestCount = 0; requestCount < 5; requestCount += 1) {
      await requestCode('second@example.com').expect(503);
    }
    await endOutage();

    await requestCode('second@example.com').expect(204);

    expect(testContext.mailCatcher.listMail('second@example.com')).toHaveLength(1);
  });

  it('only delays the mail to a moderator', async () => {
    const { email } = await createTestUser({ isModerator: true });
    smtpProxy.stopForwarding();
    await createReportedAlbum();
    await expect.poll(countFailedMailJobs, POLL_OPTIONS).toBe(1);

    await endOutage();

    await expect.poll(() => testContext.mailCatcher.listMail(email), POLL_OPTIONS).toHaveLength(1);
  });
});
