import { eq } from 'drizzle-orm';

import { assertNotFutureDate } from '../../calendarDates.ts';
import type { AppContext } from '../../context.ts';
import { getSingleRow } from '../../db/database.ts';
import { lockUsers } from '../../db/locks.ts';
import { pets } from '../../db/schema/pets.ts';
import { photos } from '../../db/schema/photos.ts';
import { ApiError } from '../../http/errors.ts';
import { getPetAccess, listPetAccesses, type PetAccess } from '../access/petAccess.ts';
import { getVisiblePhoto } from '../access/photoAccess.ts';
import { getAlbumAccess } from '../access/seatPreview.ts';
import { getAccount } from '../account/service.ts';
import { createPhotoImage } from '../media/signedUrls.ts';
import { deletePhotoRows } from '../photos/deletion.ts';
import { lockPlanLimits } from '../plans/plan.ts';
import { listAlbumSummaries } from './repository.ts';
import type { Pet, PetInput, PetUpdate } from './schemas.ts';

async function serializePets(
  context: AppContext,
  viewerId: string,
  accesses: PetAccess[],
): Promise<Pet[]> {
  const petIds = accesses.map(({ pet }) => pet.id);
  const summaries = await listAlbumSummaries(context.db, viewerId, petIds);
  return accesses.flatMap(({ userId, pet, role, capabilities, readOnlyReason, ownerName }) => {
    const summary = summaries.find(({ petId }) => petId === pet.id);
    if (!summary) {
      return []; // Deleted between the two queries.
    }
    return {
      id: pet.id,
      name: pet.name,
      species: pet.species,
      breed: pet.breed,
      birthday: pet.birthday,
      joinedDate: pet.joinedDate,
      isDemo: pet.isDemo,
      ownerName,
      role,
      capabilities,
      readOnlyReason,
      coverPhotoId: summary.cover?.id === pet.coverPhotoId ? pet.coverPhotoId : null,
      cover: summary.cover && createPhotoImage(context, userId, summary.cover),
      photoCount: summary.photoCount,
      pendingPhotoCount: summary.pendingPhotoCount,
      newPhotoCount: summary.newPhotoCount,
      holderCount: capabilities.manage ? summary.holderCount : null,
    };
  });
}

function assertPetDates({ birthday, joinedDate }: PetUpdate, now: Date): void {
  assertNotFutureDate('birthday', birthday, now);
  assertNotFutureDate('joinedDate', joinedDate, now);
  if (birthday && joinedDate && joinedDate < birthday) {
    throw new ApiError(
      'invalid_request',
      `joinedDate ${joinedDate} is before birthday ${birthday}`,
    );
  }
}

async function assertCoverPhoto(
  context: AppContext,
  { pet }: PetAccess,
  photoId: string,
): Promise<void> {
  const photo = await getVisiblePhoto(context, pet.ownerId, photoId);
  if (photo.petId !== pet.id || photo.status !== 'approved' || photo.thumbhash === null) {
    throw new ApiError(
      'invalid_request',
      `coverPhotoId ${photoId} is not an approved image of pet ${pet.id}`,
    );
  }
}

/** Each demo album exists once per locale. Only the account's is listed, but all can be opened. */
export async function listPets(context: AppContext, userId: string): Promise<Pet[]> {
  const [{ hideDemos, locale }, accesses] = await Promise.all([
    getAccount(context, userId),
    listPetAccesses(context, userId),
  ]);
  const listedAccesses = accesses.filter(
    ({ pet, ownerLocale }) => !pet.isDemo || (!hideDemos && ownerLocale === locale),
  );
  return serializePets(context, userId, listedAccesses);
}

export async function getPet(
  context: AppContext,
  userId: string,
  petId: string,
  asSeatId?: string,
): Promise<Pet> {
  const access = await getAlbumAccess(context, userId, petId, asSeatId);
  return getSingleRow(await serializePets(context, access.scope.viewerId, [access]));
}

export async function createPet(
  context: AppContext,
  userId: string,
  input: PetInput,
): Promise<Pet> {
  const now = context.clock.now();
  assertPetDates(input, now);
  const pet = await context.db.transaction(async (tx) => {
    const limits = await lockPlanLimits(tx, userId, now);
    const ownPetCount = await tx.$count(pets, eq(pets.ownerId, userId));
    if (ownPetCount >= limits.ownPetCount) {
      throw new ApiError(
        'pet_limit_reached',
        `own pet count is at the plan maximum ${limits.ownPetCount}`,
      );
    }
    return tx
      .insert(pets)
      .values({ ...input, ownerId: userId })
      .returning()
      .then(getSingleRow);
  });
  return getPet(context, userId, pet.id);
}

export async function updatePet(
  context: AppContext,
  userId: string,
  petId: string,
  update: PetUpdate,
): Promise<Pet> {
  const access = await getPetAccess(context, userId, petId, 'edit');
  assertPetDates({ ...access.pet, ...update }, context.clock.now());
  if (update.coverPhotoId) {
    await assertCoverPhoto(context, access, update.coverPhotoId);
  }
  await context.db.transaction(async (tx) => {
    await lockUsers(tx, [userId]);
    await tx.update(pets).set(update).where(eq(pets.id, petId));
  });
  return getPet(context, userId, petId);
}

export async function deletePet(context: AppContext, userId: string, petId: string): Promise<void> {
  await getPetAccess(context, userId, petId, 'manage');
  await context.db.transaction(async (tx) => {
    // Uploads take this lock too, so none commits between the two deletions.
    await lockUsers(tx, [userId]);
    await deletePhotoRows(tx, eq(photos.petId, petId));
    await tx.delete(pets).where(eq(pets.id, petId));
  });
}
