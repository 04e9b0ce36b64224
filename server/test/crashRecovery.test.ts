import { secondsInHour } from 'date-fns/constants';
import { beforeAll, describe, expect, it } from 'vitest';

import { registeredJobs } from '../src/jobs/registry.ts';
import { deleteOrphanFilesJob } from '../src/modules/uploads/jobs.ts';
import {
  holdLock,
  holdRowLock,
  POLL_OPTIONS,
  startRequest,
  waitForBlockedQueries,
} from './support/databaseLocks.ts';
import { getExport, listArchiveFiles, startExport } from './support/exports.ts';
import {
  advanceClock,
  createJpeg,
  createOwnedAlbum,
  createTestPhoto,
  listPhotoIds,
  postPhoto,
} from './support/factories.ts';
import { startServerProcess, type ServerProcess } from './support/serverProcess.ts';
import { listStoredFiles, testContext } from './support/testServer.ts';
import { fetchVariant, getStorageUsedBytes } from './support/uploads.ts';

const STALL_MODULE_URL = new URL('./support/stallFileDeletion.ts', import.meta.url);

let server: ServerProcess;

beforeAll(async () => {
  server = await startServerProcess();
});

async function killAndRestartServer(settings?: NodeJS.ProcessEnv) {
  await server.sendSignal('SIGKILL');
  server = await startServerProcess(settings);
}

/** The child process has the real clock, so the jobs of a later minute run in this process. */
async function runMinutelyJobsAfter(minuteCount: number) {
  await advanceClock(minuteCount * 60);
  for (const job of registeredJobs.filter(({ schedule }) => schedule === '* * * * *')) {
    await job.run(testContext, {});
  }
}

async function countRunningDeletionJobs() {
  const { rowCount } = await testContext.db.$client.query(
    "select from graphile_worker.jobs where task_identifier = 'delete_files' and locked_at is not null",
  );
  return rowCount;
}

describe('SIGKILL', { timeout: 60_000 }, () => {
  it('during an upload leaves exactly the acknowledged photo, whole', async () => {
    const { owner, pet } = await createOwnedAlbum();
    const jpeg = await createJpeg();
    const { body: photo } = await postPhoto(server.createClient(owner), pet, jpeg).expect(201);
    const acknowledgedFiles = await listStoredFiles();
    const releaseLock = await holdRowLock('users', owner.id);
    const upload = startRequest(postPhoto(server.createClient(owner), pet, await createJpeg()));
    await waitForBlockedQueries(1);

    await killAndRestartServer();
    await releaseLock();

    const client = server.createClient(owner);
    expect(await upload).toBeNull();
    expect(await listPhotoIds(client, pet)).toEqual([photo.id]);
    expect(await fetchVariant(client, photo.id, 'download')).toEqual(jpeg);
    expect(await getStorageUsedBytes(client)).toBe(jpeg.length);
    await advanceClock(6 * secondsInHour);
    await deleteOrphanFilesJob.run(testContext, {});
    expect(await listStoredFiles()).toEqual(acknowledgedFiles);
  });

  it('during an export fails it within 5 minutes, without a partial archive', async () => {
    const { owner, pet } = await createOwnedAlbum();
    await createTestPhoto(owner, pet);
    // The export reads the galleries last, for metadata.json.
    const releaseLock = await holdLock('lock table galleries');
    const exportId = await startExport(server.createClient(owner));
    await waitForBlockedQueries(1);

    await killAndRestartServer();
    await releaseLock();
    await runMinutelyJobsAfter(5);

    expect((await getExport(server.createClient(owner), exportId)).status).toBe('failed');
    await expect.poll(() => listArchiveFiles(exportId), POLL_OPTIONS).toEqual([]);
  });

  it('before a deletion commits leaves the album whole', async () => {
    const { owner, pet } = await createOwnedAlbum();
    const photo = await createTestPhoto(owner, pet);
    // The pet's row is deleted after those of its photos.
    const releaseLock = await holdRowLock('pets', pet.id);
    const deletion = startRequest(server.createClient(owner).delete(`/pets/${pet.id}`));
    await waitForBlockedQueries(1);

    await killAndRestartServer();
    await releaseLock();

    const client = server.createClient(owner);
    expect(await deletion).toBeNull();
    expect(await fetchVariant(client, photo.id, 'download')).toHaveLength(photo.sizeBytes);
    expect(await getStorageUsedBytes(client)).toBe(photo.sizeBytes);
  });

  it('while files are being deleted delays their deletion by at most 5 minutes', async () => {
    await killAndRestartServer({ NODE_OPTIONS: `--import tsx --import ${STALL_MODULE_URL}` });
    const filesBefore = await listStoredFiles();
    const { owner, pet } = await createOwnedAlbum();
    await createTestPhoto(owner, pet);
    await server.createClient(owner).delete('/me').expect(204);
    await expect.poll(countRunningDeletionJobs, POLL_OPTIONS).toBeGreaterThan(0);

    await killAndRestartServer();
    await runMinutelyJobsAfter(5);

    await expect.poll(listStoredFiles, POLL_OPTIONS).toEqual(filesBefore);
  });
});
