import { eq } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import { lockUsers } from '../../db/locks.ts';
import { photos, type PhotoRow } from '../../db/schema/photos.ts';
import { stagedUploads } from '../../db/schema/stagedUploads.ts';
import { getVisibleGallery } from '../access/galleryAccess.ts';
import { getPetAccess } from '../access/petAccess.ts';
import { addStorageUsage } from '../account/repository.ts';
import { createNotification } from '../notifications/createNotification.ts';
import { notifyPhotosAdded } from '../notifications/notifyPhotosAdded.ts';
import { createDuplicateError } from './duplicates.ts';
import { assertUploadAllowed } from './quota.ts';
import { deleteStagedUploads } from './staging.ts';

type PhotoValues = Omit<typeof photos.$inferInsert, 'status'>;

async function notifyUpload(tx: Transaction, ownerId: string, photo: PhotoRow): Promise<void> {
  if (photo.status === 'pending') {
    await createNotification(tx, ownerId, {
      type: 'contribution_pending',
      actorId: photo.uploaderId,
      petId: photo.petId,
      photoId: photo.id,
    });
  } else {
    await notifyPhotosAdded(tx, { petId: photo.petId, photoIds: [photo.id] });
  }
}

/**
 * Inserts the photo and adds its size to the owner's usage in one transaction. Access and limits
 * can change while files are stored, so both are checked again under the owner's lock.
 */
export function commitPhoto(
  { db, clock }: AppContext,
  ownerId: string,
  values: PhotoValues,
  stillUploadId: string | undefined,
): Promise<string> {
  return db.transaction(async (tx) => {
    await lockUsers(tx, [ownerId, values.uploaderId]);
    const access = await getPetAccess({ db: tx, clock }, values.uploaderId, values.petId, 'upload');
    await assertUploadAllowed(tx, access, values);
    const gallery = values.galleryId ? await getVisibleGallery(tx, access, values.galleryId) : null;

    const isOwner = access.role === 'owner';
    const [photo] = await tx
      .insert(photos)
      .values({
        ...values,
        audience: gallery?.audience,
        status: isOwner ? 'approved' : 'pending',
        approvedAt: isOwner ? clock.now() : null,
      })
      .onConflictDoNothing()
      .returning();
    if (!photo) {
      throw createDuplicateError(values.petId);
    }
    await addStorageUsage(tx, ownerId, photo.sizeBytes);
    if (stillUploadId) {
      await deleteStagedUploads(tx, eq(stagedUploads.id, stillUploadId));
    }
    await notifyUpload(tx, ownerId, photo);
    return photo.id;
  });
}
