import { writeFile } from 'node:fs/promises';

import { eq } from 'drizzle-orm';

import { photos } from '../../db/schema/photos.ts';
import type { Job } from '../../jobs/job.ts';
import { ORIGINAL_VIDEO_NAME } from '../media/files.ts';
import { storeStrippedVideo } from './storeFiles.ts';
import { withTemporaryFile } from './temporaryFile.ts';

/** Rebuilds a video's stripped copy from its original. Migrations enqueue it by name. */
export const stripVideoJob: Job<{ photoId: string }> = {
  name: 'strip_video',
  async run({ config, db, storage }, { photoId }) {
    const [photo] = await db.select().from(photos).where(eq(photos.id, photoId));
    if (!photo) {
      return;
    }
    await withTemporaryFile(config, async (filePath) => {
      const original = await storage.openStream(`${photo.storageKey}/${ORIGINAL_VIDEO_NAME}`);
      await writeFile(filePath, original);
      await storeStrippedVideo(storage, photo.storageKey, filePath);
    });
  },
};
