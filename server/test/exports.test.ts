import { Readable } from 'node:stream';

import { secondsInDay } from 'date-fns/constants';
import { sql } from 'drizzle-orm';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { buildExportJob, sweepExportsJob } from '../src/modules/exports/jobs.ts';
import { getArchiveKey } from '../src/modules/exports/storageKeys.ts';
import { claimExport } from '../src/modules/exports/transitions.ts';
import {
  getExport,
  interruptExport,
  listArchiveFiles,
  runExport,
  startExport,
} from './support/exports.ts';
import {
  advanceClock,
  createSharedAlbum,
  createTestPet,
  createTestUser,
  setPlan,
} from './support/factories.ts';
import { runQueuedJobs, testContext } from './support/testServer.ts';

async function sweepExports() {
  await sweepExportsJob.run(testContext, undefined);
  await runQueuedJobs();
}

afterEach(async () => {
  vi.restoreAllMocks();
  await runQueuedJobs();
});

describe('POST /exports', () => {
  it('queues an export', async () => {
    const user = await createTestUser();

    const response = await user.post('/exports');

    expect(response.body).toMatchObject({ status: 'queued', progress: 0 });
  });

  it('returns one export to concurrent requests', async () => {
    const user = await createTestUser();

    const [firstId, secondId] = await Promise.all([startExport(user), startExport(user)]);

    expect(secondId).toBe(firstId);
  });

  it.each([
    ['over quota', { storageUsedBytes: 60_000_000 }],
    ['suspended', { isSuspended: true }],
  ])('works for an account that is %s', async (_description, userOptions) => {
    const exportJob = await runExport(await createTestUser(userOptions));

    expect(exportJob.status).toBe('ready');
  });

  it('works after a downgrade left a pet read-only', async () => {
    const { owner } = await createSharedAlbum({ plan: 'member' });
    await createTestPet(owner);
    await setPlan(owner, 'free');

    expect((await runExport(owner)).status).toBe('ready');
  });
});

describe('GET /exports', () => {
  it('lists the newest export first', async () => {
    const user = await createTestUser();
    await runExport(user);
    await startExport(user);

    const response = await user.get('/exports');

    expect(response.body.items).toMatchObject([{ status: 'queued' }, { status: 'ready' }]);
  });

  it('returns 404 for the export of another user', async () => {
    const exportId = await startExport(await createTestUser());
    const otherUser = await createTestUser();

    const response = await otherUser.get(`/exports/${exportId}`);

    expect(response.status).toBe(404);
  });

  it('reports an export as expired after 24 hours, before any sweep', async () => {
    const user = await createTestUser();
    const { id } = await runExport(user);

    await advanceClock(secondsInDay, user);

    expect((await getExport(user, id)).status).toBe('expired');
  });
});

describe('buildExportJob', () => {
  it('notifies the user once, even if the job runs twice', async () => {
    const user = await createTestUser();
    const { id } = await runExport(user);

    await buildExportJob.run(testContext, { exportId: id });

    const response = await user.get('/notifications');
    expect(response.body.items).toMatchObject([{ type: 'export_ready' }]);
  });

  it('reports progress before the archive is stored', async () => {
    const { owner } = await createSharedAlbum();
    const exportId = await startExport(owner);
    let runningExport;
    interruptExport(() => advanceClock(2));
    vi.spyOn(testContext.storage, 'write').mockImplementationOnce(async (_key, body) => {
      await Readable.from(body).toArray();
      runningExport = await getExport(owner, exportId);
    });

    await runQueuedJobs();

    expect(runningExport).toMatchObject({
      status: 'queued',
      progress: expect.toSatisfy((progress: number) => progress > 0),
    });
  });

  it('deletes the previous archive once the new one is ready', async () => {
    const user = await createTestUser();
    const previousExport = await runExport(user);

    await runExport(user);

    expect(await listArchiveFiles(previousExport.id)).toEqual([]);
  });

  it('closes the previous URL once the new archive is ready', async () => {
    const user = await createTestUser();
    const previousExport = await runExport(user);

    await runExport(user);

    expect((await fetch(previousExport.url)).status).toBe(403);
  });

  it('fails without a partial archive if an original cannot be opened', async () => {
    const { owner } = await createSharedAlbum();
    vi.spyOn(testContext.storage, 'openStream').mockRejectedValueOnce(new Error('EIO'));

    const exportJob = await runExport(owner);

    expect(exportJob.status).toBe('failed');
    expect(await listArchiveFiles(exportJob.id)).toEqual([]);
  });

  it('succeeds on retry after a failure', async () => {
    const user = await createTestUser();
    vi.spyOn(testContext.storage, 'write').mockRejectedValueOnce(new Error('ENOSPC'));

    const statuses = [(await runExport(user)).status, (await runExport(user)).status];

    expect(statuses).toEqual(['failed', 'ready']);
  });
});

describe('archive URL', () => {
  it('serves a zip attachment of the reported size', async () => {
    const { url, sizeBytes } = await runExport(await createTestUser());

    const response = await fetch(url);

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'application/zip',
      'content-disposition': 'attachment; filename=lapful-export.zip',
      'content-length': String(sizeBytes),
    });
  });

  it.each([
    [200, secondsInDay - 60],
    [403, secondsInDay],
  ])('returns %i after %i seconds', async (expectedStatus, elapsedSeconds) => {
    const { url } = await runExport(await createTestUser());
    await advanceClock(elapsedSeconds);

    expect((await fetch(url)).status).toBe(expectedStatus);
  });

  it('returns 403 without its signature', async () => {
    const { url } = await runExport(await createTestUser());

    const response = await fetch(url.replace(/&signature=.*/, ''));

    expect(response.status).toBe(403);
  });
});

describe('sweepExportsJob', () => {
  it.each([
    [1, secondsInDay - 60],
    [0, secondsInDay],
  ])('leaves %i archives after %i seconds', async (expectedFileCount, elapsedSeconds) => {
    const { id } = await runExport(await createTestUser());
    await advanceClock(elapsedSeconds);

    await sweepExports();

    expect(await listArchiveFiles(id)).toHaveLength(expectedFileCount);
  });

  it('fails the export of a killed server and deletes its partial archive', async () => {
    const user = await createTestUser();
    const exportId = await startExport(user);
    await claimExport(testContext, exportId);
    await testContext.storage.write(getArchiveKey(exportId), Buffer.from('PK'));
    await advanceClock(4 * 60);

    await sweepExports();

    expect((await getExport(user, exportId)).status).toBe('failed');
    expect(await listArchiveFiles(exportId)).toEqual([]);
  });

  it('leaves an export with a recent heartbeat running', async () => {
    const user = await createTestUser();
    const exportId = await startExport(user);
    await advanceClock(10 * 60);
    await claimExport(testContext, exportId);

    await sweepExports();

    expect((await getExport(user, exportId)).status).toBe('queued');
  });

  it('completes an export whose job was lost before it started', async () => {
    const user = await createTestUser();
    const exportId = await startExport(user);
    await testContext.db.execute(
      sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`,
    );
    await advanceClock(4 * 60);

    await sweepExports();

    expect((await getExport(user, exportId)).status).toBe('ready');
  });
});
