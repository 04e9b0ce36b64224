import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Transaction } from '../../db/database.ts';
import { lockPetOwners } from '../../db/locks.ts';
import { photos } from '../../db/schema/photos.ts';
import { seats } from '../../db/schema/seats.ts';
import { createNotifications } from '../notifications/createNotification.ts';
import { deletePhotoRows } from '../photos/deletion.ts';
import { isSeatOccupied } from './repository.ts';

async function deletePendingContributions(tx: Transaction, seatIds: string[]): Promise<void> {
  const contributors = tx
    .select({ petId: seats.petId, uploaderId: seats.holderUserId })
    .from(seats)
    .where(inArray(seats.id, seatIds));
  await deletePhotoRows(
    tx,
    sql`(${photos.petId}, ${photos.uploaderId}) in ${contributors}`,
    eq(photos.status, 'pending'),
  );
}

/** Ends invited or active seats. Approved contributions stay; pending ones are deleted. */
export async function endSeats(
  tx: Transaction,
  seatIds: string[],
  status: 'revoked' | 'declined',
): Promise<void> {
  const isSelected = inArray(seats.id, seatIds);
  await lockPetOwners(tx, tx.select({ id: seats.petId }).from(seats).where(isSelected));
  const endedSeats = await tx
    .update(seats)
    .set({ status })
    .where(and(isSelected, isSeatOccupied))
    .returning();
  const endedSeatIds = endedSeats.map(({ id }) => id);
  await deletePendingContributions(tx, endedSeatIds);
  if (status === 'revoked') {
    await createNotifications(
      tx,
      endedSeats.flatMap(({ holderUserId, petId }) =>
        holderUserId === null ? [] : { userId: holderUserId, type: 'seat_revoked', petId },
      ),
    );
  }
}
