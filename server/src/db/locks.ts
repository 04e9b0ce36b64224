/**
 * A transaction that writes several rows of an album or an account first locks the users involved,
 * in one statement and in id order. Such transactions then wait for each other without a deadlock.
 */
import { inArray, type SQL, type SQLWrapper } from 'drizzle-orm';

import { ApiError } from '../http/errors.ts';
import type { Transaction } from './database.ts';
import { pets } from './schema/pets.ts';
import { users } from './schema/users.ts';

/** Returns the number of locked rows. */
export async function lockUsersWhere(tx: Transaction, condition: SQL): Promise<number> {
  const rows = await tx
    .select({ id: users.id })
    .from(users)
    .where(condition)
    .orderBy(users.id)
    .for('no key update');
  return rows.length;
}

/** Throws if one of the accounts was deleted during the request. */
export async function lockUsers(tx: Transaction, userIds: string[]): Promise<void> {
  if ((await lockUsersWhere(tx, inArray(users.id, userIds))) < new Set(userIds).size) {
    throw new ApiError('not_found', 'an account was deleted during the request');
  }
}

export async function lockPetOwners(tx: Transaction, petIds: string[] | SQLWrapper): Promise<void> {
  const ownerIds = tx.select({ id: pets.ownerId }).from(pets).where(inArray(pets.id, petIds));
  await lockUsersWhere(tx, inArray(users.id, ownerIds));
}
