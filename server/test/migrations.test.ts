import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { createSharedAlbum, postPhoto } from './support/factories.ts';
import { listStoredFiles, runQueuedJobs, testContext } from './support/testServer.ts';
import { fetchVariant } from './support/uploads.ts';
import { createVideoWithLocation, VIDEO_LOCATION } from './support/videoFixtures.ts';

async function applyMigration(name: string) {
  const filePath = path.join(import.meta.dirname, '../migrations', `${name}.sql`);
  await testContext.db.$client.query(await readFile(filePath, 'utf8'));
}

describe('0001_strip_stored_videos', () => {
  async function createVideoWithUnstrippedCopy() {
    const { owner, holder, pet } = await createSharedAlbum({ plan: 'member' });
    const original = createVideoWithLocation('isom');
    const { body: video } = await postPhoto(owner, pet, original).expect(201);
    await testContext.storage.write(`photos/${video.id}/video-stripped`, original);
    return { owner, holder, video, original };
  }

  it('removes the location from the copy that a holder receives', async () => {
    const { holder, video } = await createVideoWithUnstrippedCopy();

    await applyMigration('0001_strip_stored_videos');
    await runQueuedJobs();

    expect((await fetchVariant(holder, video.id, 'video')).includes(VIDEO_LOCATION)).toBe(false);
  });

  it('leaves the uploader’s original unchanged', async () => {
    const { owner, video, original } = await createVideoWithUnstrippedCopy();

    await applyMigration('0001_strip_stored_videos');
    await runQueuedJobs();

    expect(await fetchVariant(owner, video.id, 'download')).toEqual(original);
  });

  it('stores nothing for a video that is deleted before its job runs', async () => {
    const { owner, video } = await createVideoWithUnstrippedCopy();
    await applyMigration('0001_strip_stored_videos');
    await owner.delete(`/photos/${video.id}`).expect(204);

    await runQueuedJobs();

    expect((await listStoredFiles()).join()).not.toContain(video.id);
  });
});
