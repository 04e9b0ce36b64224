import { and, eq, inArray } from 'drizzle-orm';

import { assertNotFutureDate } from '../../calendarDates.ts';
import type { AppContext } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import { lockUsers } from '../../db/locks.ts';
import { photos, type PhotoRow } from '../../db/schema/photos.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import { assertPetCapability, assertPhotoCapability } from '../access/capabilities.ts';
import { getVisibleGallery } from '../access/galleryAccess.ts';
import { getPetAccess, type PetAccess } from '../access/petAccess.ts';
import { getPhotoAccess } from '../access/photoAccess.ts';
import { isPhotoVisible } from '../access/visibility.ts';
import { createNotification } from '../notifications/createNotification.ts';
import { getCaptionColumns } from './captions.ts';
import { deletePhotoRows } from './deletion.ts';
import { getPhotoById } from './repository.ts';
import type { Photo, PhotoUpdate } from './schemas.ts';

/** Locks the album and returns every selected photo. Throws if the user cannot see one of them. */
async function lockSelectedPhotos(
  tx: Transaction,
  access: PetAccess,
  photoIds: string[],
): Promise<PhotoRow[]> {
  await lockUsers(tx, [access.pet.ownerId]);
  const selectedPhotos = await tx
    .select()
    .from(photos)
    .where(
      and(
        inArray(photos.id, photoIds),
        eq(photos.petId, access.pet.id),
        isPhotoVisible(access.scope),
      ),
    );
  if (selectedPhotos.length < new Set(photoIds).size) {
    throw createNotFoundError();
  }
  return selectedPhotos;
}

function authorizeUpdate(
  access: PetAccess,
  photo: PhotoRow,
  { audience, ...details }: PhotoUpdate,
): void {
  if (Object.keys(details).length > 0) {
    assertPhotoCapability(access, photo, 'edit');
  }
  if (photo.status === 'approved' && details.galleryId === null) {
    // Only the All tab shows a photo that is in no gallery.
    assertPetCapability(access, 'viewAll');
  }
  if (audience) {
    // Narrowing the audience is allowed in a read-only album.
    assertPetCapability(access, audience === 'family' ? 'manage' : 'edit');
    const { galleryId } = { ...photo, ...details };
    if (galleryId !== null) {
      throw new ApiError(
        'invalid_request',
        `audience of photo ${photo.id} follows gallery ${galleryId}`,
      );
    }
  }
}

async function notifyCaptionChange(
  tx: Transaction,
  access: PetAccess,
  photo: PhotoRow,
  caption: string | null,
): Promise<void> {
  if (access.role !== 'owner' && photo.status === 'approved' && caption !== photo.caption) {
    await createNotification(tx, access.pet.ownerId, {
      type: 'caption_changed',
      actorId: access.userId,
      petId: photo.petId,
      photoId: photo.id,
    });
  }
}

async function applyUpdate(
  context: AppContext,
  access: PetAccess,
  photoIds: string[],
  update: PhotoUpdate,
): Promise<void> {
  const { caption, galleryId, takenDate } = update;
  assertNotFutureDate('takenDate', takenDate, context.clock.now());
  await context.db.transaction(async (tx) => {
    for (const photo of await lockSelectedPhotos(tx, access, photoIds)) {
      authorizeUpdate(access, photo, update);
      if (caption !== undefined) {
        await notifyCaptionChange(tx, access, photo, caption);
      }
    }
    // A photo that leaves a Family gallery for no gallery stays Family-only.
    const { audience } = galleryId ? await getVisibleGallery(tx, access, galleryId) : update;
    const captionColumns = caption === undefined ? {} : getCaptionColumns(caption);
    await tx
      .update(photos)
      .set({ takenDate, galleryId, audience, ...captionColumns })
      .where(inArray(photos.id, photoIds));
  });
}

export async function getPhoto(
  context: AppContext,
  userId: string,
  photoId: string,
): Promise<Photo> {
  const { access } = await getPhotoAccess(context, userId, photoId);
  return getPhotoById(context, access, photoId);
}

export async function updatePhoto(
  context: AppContext,
  userId: string,
  photoId: string,
  update: PhotoUpdate,
): Promise<Photo> {
  const { access } = await getPhotoAccess(context, userId, photoId);
  await applyUpdate(context, access, [photoId], update);
  return getPhotoById(context, access, photoId);
}

export async function updatePhotos(
  context: AppContext,
  userId: string,
  petId: string,
  { photoIds, update }: { photoIds: string[]; update: PhotoUpdate },
): Promise<void> {
  const access = await getPetAccess(context, userId, petId);
  await applyUpdate(context, access, photoIds, update);
}

async function applyDeletion(
  { db }: AppContext,
  access: PetAccess,
  photoIds: string[],
): Promise<void> {
  await db.transaction(async (tx) => {
    for (const photo of await lockSelectedPhotos(tx, access, photoIds)) {
      assertPhotoCapability(access, photo, 'delete');
    }
    await deletePhotoRows(tx, inArray(photos.id, photoIds));
  });
}

export async function deletePhoto(
  context: AppContext,
  userId: string,
  photoId: string,
): Promise<void> {
  const { access } = await getPhotoAccess(context, userId, photoId);
  await applyDeletion(context, access, [photoId]);
}

export async function deletePhotos(
  context: AppContext,
  userId: string,
  petId: string,
  photoIds: string[],
): Promise<void> {
  const access = await getPetAccess(context, userId, petId);
  await applyDeletion(context, access, photoIds);
}
