import { eq, sql } from 'drizzle-orm';

import type { Executor } from '../../db/database.ts';
import { users, type UserRow } from '../../db/schema/users.ts';
import { createNotFoundError } from '../../http/errors.ts';

export async function getUserById(db: Executor, userId: string): Promise<UserRow> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) {
    throw createNotFoundError();
  }
  return user;
}

export async function findUserByEmail(db: Executor, email: string): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

export async function addStorageUsage(
  db: Executor,
  ownerId: string,
  sizeBytes: number,
): Promise<void> {
  await db
    .update(users)
    .set({ storageUsedBytes: sql`${users.storageUsedBytes} + ${sizeBytes}` })
    .where(eq(users.id, ownerId));
}
