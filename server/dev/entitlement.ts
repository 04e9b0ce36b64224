import type { Executor } from '../src/db/database.ts';
import { entitlements } from '../src/db/schema/entitlements.ts';

/** Sets a user's plan without a purchase. */
export async function setEntitlement(db: Executor, userId: string, active: boolean): Promise<void> {
  const values = { active, productId: 'development', expiresAt: null };
  await db
    .insert(entitlements)
    .values({ userId, ...values })
    .onConflictDoUpdate({ target: entitlements.userId, set: values });
}
