import { eq, inArray } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';

import type { Database, Transaction } from '../../db/database.ts';
import { lockUsersWhere } from '../../db/locks.ts';
import { exportJobs } from '../../db/schema/exportJobs.ts';
import { pets } from '../../db/schema/pets.ts';
import { photos } from '../../db/schema/photos.ts';
import { seats } from '../../db/schema/seats.ts';
import { signInCodes } from '../../db/schema/signInCodes.ts';
import { stagedUploads } from '../../db/schema/stagedUploads.ts';
import { users } from '../../db/schema/users.ts';
import { getArchivePrefix } from '../exports/storageKeys.ts';
import { enqueueFileDeletion } from '../media/jobs.ts';
import { deletePhotoRows } from '../photos/deletion.ts';
import { eraseReportNotes } from '../reports/service.ts';
import { deleteStagedUploads } from '../uploads/staging.ts';

/**
 * An upload locks the album's owner, so none by or for this user commits during the deletion.
 * One statement in id order lets two users who share albums delete their accounts at once.
 */
async function lockUserAndAlbumOwners(tx: Transaction, userId: string): Promise<void> {
  const ownId = tx.select({ id: users.id }).from(users).where(eq(users.id, userId));
  const ownerIds = tx
    .select({ id: pets.ownerId })
    .from(seats)
    .innerJoin(pets, eq(pets.id, seats.petId))
    .where(eq(seats.holderUserId, userId));
  await lockUsersWhere(tx, inArray(users.id, unionAll(ownId, ownerIds)));
}

/** A running export fails at its next heartbeat, and removes whatever it wrote after this. */
async function deleteExports(tx: Transaction, userId: string): Promise<void> {
  const rows = await tx.delete(exportJobs).where(eq(exportJobs.userId, userId)).returning();
  const prefixes = rows.map(({ id }) => getArchivePrefix(id));
  await enqueueFileDeletion(tx, prefixes);
}

/** Removes files, report notes and sign-in codes. Foreign key actions delete or unlink the rest. */
export async function deleteAccount(db: Database, userId: string): Promise<void> {
  await db.transaction(async (tx) => {
    const ownPetIds = tx.select({ id: pets.id }).from(pets).where(eq(pets.ownerId, userId));
    const email = tx.select({ email: users.email }).from(users).where(eq(users.id, userId));

    await lockUserAndAlbumOwners(tx, userId);
    await deletePhotoRows(tx, inArray(photos.petId, ownPetIds));
    await deletePhotoRows(tx, eq(photos.uploaderId, userId));
    await deleteStagedUploads(tx, eq(stagedUploads.uploaderId, userId));
    await deleteExports(tx, userId);
    await eraseReportNotes(tx, userId);
    await tx.delete(signInCodes).where(inArray(signInCodes.email, email));
    await tx.delete(users).where(eq(users.id, userId));
  });
}
