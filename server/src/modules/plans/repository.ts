import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Executor } from '../../db/database.ts';
import { pets } from '../../db/schema/pets.ts';
import { seats, type SeatLevel } from '../../db/schema/seats.ts';
import { users } from '../../db/schema/users.ts';
import { isSeatOccupied } from '../seats/repository.ts';
import { isExcessGivenSeat, isExcessHeldSeat, isExcessPet } from './excess.ts';
import type { KeepGroup, KeepItem } from './schemas.ts';

const petColumns = { petId: pets.id, petName: pets.name };

export function listOwnPetItems(db: Executor, userId: string, now: Date): Promise<KeepItem[]> {
  return db
    .select({
      id: pets.id,
      ...petColumns,
      personName: sql<null>`null`,
      isKept: sql<boolean>`not ${isExcessPet(now)}`,
    })
    .from(pets)
    .where(and(eq(pets.ownerId, userId), eq(pets.isDemo, false)))
    .orderBy(pets.createdAt, pets.id);
}

export function listGivenSeatItems(
  db: Executor,
  userId: string,
  level: SeatLevel,
  now: Date,
): Promise<KeepItem[]> {
  return db
    .select({
      id: seats.id,
      ...petColumns,
      personName: seats.displayName,
      isKept: sql<boolean>`not ${isExcessGivenSeat(now)}`,
    })
    .from(seats)
    .innerJoin(pets, eq(pets.id, seats.petId))
    .where(and(eq(pets.ownerId, userId), eq(seats.level, level), isSeatOccupied))
    .orderBy(seats.createdAt, seats.id);
}

export function listHeldSeatItems(db: Executor, userId: string, now: Date): Promise<KeepItem[]> {
  return db
    .select({
      id: seats.id,
      ...petColumns,
      personName: users.displayName,
      isKept: sql<boolean>`not ${isExcessHeldSeat(now)}`,
    })
    .from(seats)
    .innerJoin(pets, eq(pets.id, seats.petId))
    .innerJoin(users, eq(users.id, pets.ownerId))
    .where(and(eq(seats.holderUserId, userId), eq(seats.status, 'active')))
    .orderBy(seats.acceptedAt, seats.id);
}

/** Marks the group's items in `keptIds` as kept, and clears the mark on its other items. */
export async function markKeptItems(
  db: Executor,
  { kind, items }: KeepGroup,
  keptIds: string[],
): Promise<void> {
  const itemIds = items.map(({ id }) => id);
  if (kind === 'pets') {
    await db
      .update(pets)
      .set({ isKept: inArray(pets.id, keptIds) })
      .where(inArray(pets.id, itemIds));
    return;
  }
  const isKept = inArray(seats.id, keptIds);
  await db
    .update(seats)
    .set(kind === 'heldSeats' ? { isKeptByHolder: isKept } : { isKeptByOwner: isKept })
    .where(inArray(seats.id, itemIds));
}
