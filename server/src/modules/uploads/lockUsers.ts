import { inArray } from 'drizzle-orm';

import type { Transaction } from '../../db/database.ts';
import { users } from '../../db/schema/users.ts';
import { createNotFoundError } from '../access/petAccess.ts';

/** Locks the users' rows in id order. Throws if an account was deleted during the upload. */
export async function lockUsers(tx: Transaction, userIds: string[]): Promise<void> {
  const rows = await tx
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');
  if (rows.length < new Set(userIds).size) {
    throw createNotFoundError();
  }
}
