import { Readable } from 'node:stream';

import { eq } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import type { ExportJobRow } from '../../db/schema/exportJobs.ts';
import { photos } from '../../db/schema/photos.ts';
import { listExportedPhotos, type ExportedPhoto } from './exportedPhotos.ts';
import { createMetadataFile } from './metadata.ts';
import { getArchiveKey } from './storageKeys.ts';
import { updateQueuedExport } from './transitions.ts';
import { createZipStream, type ZipEntry } from './zipStream.ts';

const HEARTBEAT_INTERVAL_MS = 1000;

/** Returns null if the photo was deleted after the export began. Any other failure throws. */
async function openOriginal(
  { db, storage }: AppContext,
  photoId: string,
  storageKey: string,
): Promise<Readable | null> {
  try {
    return await storage.openStream(storageKey);
  } catch (error) {
    if ((await db.$count(photos, eq(photos.id, photoId))) > 0) {
      throw error;
    }
    return null;
  }
}

async function* generateEntries(
  context: AppContext,
  userId: string,
  exportedPhotos: ExportedPhoto[],
): AsyncGenerator<ZipEntry> {
  const deletedPhotoIds = new Set<string>();
  for (const { photo, files } of exportedPhotos) {
    // A zip stores local time, so the wall-clock capture time is parsed as local time.
    const modifiedAt = new Date(`${photo.takenDate}T${photo.takenTime ?? '12:00'}`);
    for (const { storageKey, entryName } of files) {
      const content = await openOriginal(context, photo.id, storageKey);
      if (content) {
        yield { name: entryName, content, modifiedAt };
      } else {
        deletedPhotoIds.add(photo.id);
      }
    }
  }
  const archivedPhotos = exportedPhotos.filter(({ photo }) => !deletedPhotoIds.has(photo.id));
  const metadata = await createMetadataFile(context, userId, archivedPhotos);
  yield {
    name: 'metadata.json',
    content: Readable.from(metadata),
    modifiedAt: context.clock.now(),
  };
}

/** Streams the archive into storage and returns its size. Throws if the export stops being queued. */
export async function writeArchive(
  context: AppContext,
  { id, userId }: ExportJobRow,
): Promise<number> {
  const { db, clock, storage } = context;
  const exportedPhotos = await listExportedPhotos(db, userId);
  const mediaBytes = exportedPhotos.reduce((total, { photo }) => total + photo.sizeBytes, 0);
  let writtenBytes = 0;
  let heartbeatAt = clock.now();

  async function* generateChunks(): AsyncGenerator<Buffer> {
    const chunks: AsyncIterable<Buffer> = createZipStream(
      generateEntries(context, userId, exportedPhotos),
    );
    for await (const chunk of chunks) {
      yield chunk;
      writtenBytes += chunk.length;
      if (clock.now().getTime() - heartbeatAt.getTime() >= HEARTBEAT_INTERVAL_MS) {
        heartbeatAt = clock.now();
        const progress = Math.min(writtenBytes / mediaBytes, 1);
        await updateQueuedExport(db, id, { heartbeatAt, progress });
      }
    }
  }

  const body = Readable.from(generateChunks());
  await storage.write(getArchiveKey(id), body).finally(() => body.destroy());
  return writtenBytes;
}
