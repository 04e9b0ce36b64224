import { eq, type SQLWrapper } from 'drizzle-orm';

import type { Transaction } from '../../db/database.ts';
import { pets } from '../../db/schema/pets.ts';
import { users } from '../../db/schema/users.ts';

/** Changes to one album lock its owner before any seat or photo, which avoids deadlocks. */
export async function lockPetOwner(tx: Transaction, petId: string | SQLWrapper): Promise<void> {
  const ownerId = tx.select({ id: pets.ownerId }).from(pets).where(eq(pets.id, petId));
  await tx.select({ id: users.id }).from(users).where(eq(users.id, ownerId)).for('no key update');
}
