import { secondsInHour } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';

import { enqueueJob } from '../src/jobs/job.ts';
import { deleteOrphanFilesJob } from '../src/modules/uploads/jobs.ts';
import {
  advanceClock,
  createJpeg,
  createOwnedAlbum,
  createTestPhoto,
  createTestUser,
  postPhoto,
} from './support/factories.ts';
import { listStoredFiles, runQueuedJobs, testContext } from './support/testServer.ts';
import {
  runBeforeNextCommit,
  stageStill,
  startUpload,
  waitForStoredFileCount,
} from './support/uploads.ts';

async function runOrphanJob() {
  await enqueueJob(testContext.db, deleteOrphanFilesJob, {});
  await runQueuedJobs();
}

async function listFilesUnder(prefix: string) {
  const directory = `${testContext.config.MEDIA_DIRECTORY}/${prefix}/`;
  return (await listStoredFiles()).filter((filePath) => filePath.startsWith(directory));
}

describe('the orphan job', () => {
  it.each(['photos', 'staged', 'tmp'])(
    'deletes an old file under %s that has no row',
    async (prefix) => {
      await testContext.storage.write(`${prefix}/orphan/original`, Buffer.from('bytes'));
      await advanceClock(6 * secondsInHour);

      await runOrphanJob();

      expect(await listFilesUnder(`${prefix}/orphan`)).toEqual([]);
    },
  );

  it('deletes an expired staged upload', async () => {
    const stillUploadId = await stageStill(await createTestUser());
    await advanceClock(7 * secondsInHour);

    await runOrphanJob();

    expect(await listFilesUnder(`staged/${stillUploadId}`)).toEqual([]);
  });

  it('keeps an expired staged upload while its video can still be uploading', async () => {
    const stillUploadId = await stageStill(await createTestUser());
    await advanceClock(5 * secondsInHour);

    await runOrphanJob();

    expect(await listFilesUnder(`staged/${stillUploadId}`)).toHaveLength(4);
  });

  it('keeps the files of an old photo', async () => {
    const { owner, pet } = await createOwnedAlbum();
    const photo = await createTestPhoto(owner, pet);
    await advanceClock(24 * secondsInHour);

    await runOrphanJob();

    expect(await listFilesUnder(`photos/${photo.id}`)).toHaveLength(4);
  });

  it('keeps the temporary file of an upload that started 4 hours ago', async () => {
    const { owner, pet } = await createOwnedAlbum();
    const filesBefore = await listStoredFiles();
    const upload = startUpload(owner, pet, await createJpeg());
    await waitForStoredFileCount(filesBefore.length + 1);
    await advanceClock(4 * secondsInHour);

    await runOrphanJob();
    upload.finish();

    expect(await upload.result).toMatchObject({ status: 'approved' });
  });

  it('keeps the stored files of an upload that has not committed yet', async () => {
    const { owner, pet } = await createOwnedAlbum();
    runBeforeNextCommit(runOrphanJob);

    const response = await postPhoto(owner, pet, await createJpeg()).expect(201);

    expect(await listFilesUnder(`photos/${response.body.id}`)).toHaveLength(4);
  });
});
