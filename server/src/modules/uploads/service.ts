import { hash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { eq, sql } from 'drizzle-orm';

import { assertNotFutureDate } from '../../calendarDates.ts';
import type { AppContext } from '../../context.ts';
import { photos } from '../../db/schema/photos.ts';
import { users } from '../../db/schema/users.ts';
import { getVisibleGallery } from '../access/galleryAccess.ts';
import { getPetAccess } from '../access/petAccess.ts';
import { createDerivedImages } from '../media/derivedImages.ts';
import { getCaptionColumns } from '../photos/captions.ts';
import { getPhotoById } from '../photos/repository.ts';
import type { Photo } from '../photos/schemas.ts';
import { assertUploadAllowed } from './quota.ts';
import type { PhotoFields, UploadCheck } from './schemas.ts';

export async function checkUpload(
  context: AppContext,
  userId: string,
  petId: string,
  check: UploadCheck,
): Promise<void> {
  const access = await getPetAccess(context, userId, petId, 'upload');
  await assertUploadAllowed(context.db, access, check);
}

export async function createPhoto(
  context: AppContext,
  userId: string,
  filePath: string,
  fields: PhotoFields,
): Promise<Photo> {
  const now = context.clock.now();
  const access = await getPetAccess(context, userId, fields.petId, 'upload');
  assertNotFutureDate('takenDate', fields.takenDate, now);
  const original = await readFile(filePath);
  const media: UploadCheck = { mediaType: 'jpg', sizeBytes: original.length };
  await assertUploadAllowed(context.db, access, media);

  const id = randomUUID();
  const storageKey = `photos/${id}`;
  const { files, ...image } = await createDerivedImages(filePath);
  for (const [name, body] of Object.entries({ ...files, original })) {
    await context.storage.write(`${storageKey}/${name}`, body);
  }

  const isOwner = access.role === 'owner';
  await context.db.transaction(async (tx) => {
    await assertUploadAllowed(tx, access, media);
    const gallery = fields.galleryId ? await getVisibleGallery(tx, access, fields.galleryId) : null;
    await tx.insert(photos).values({
      ...fields,
      ...media,
      ...image,
      ...getCaptionColumns(fields.caption ?? null),
      id,
      storageKey,
      uploaderId: userId,
      audience: gallery?.audience,
      checksum: hash('sha256', original),
      status: isOwner ? 'approved' : 'pending',
      approvedAt: isOwner ? now : null,
    });
    await tx
      .update(users)
      .set({ storageUsedBytes: sql`${users.storageUsedBytes} + ${media.sizeBytes}` })
      .where(eq(users.id, access.pet.ownerId));
  });
  return getPhotoById(context, access, id);
}
