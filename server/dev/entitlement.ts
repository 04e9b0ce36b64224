import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { Executor } from '../src/db/database.ts';
import { entitlements } from '../src/db/schema/entitlements.ts';

/** Sets a user's plan without a purchase. The paid plan then lasts until it is switched off. */
export async function setEntitlement(db: Executor, userId: string, active: boolean): Promise<void> {
  if (!active) {
    await db.update(entitlements).set({ active }).where(eq(entitlements.userId, userId));
    return;
  }
  const now = new Date();
  await db.insert(entitlements).values({
    store: 'apple',
    subscriptionId: randomUUID(),
    userId,
    active,
    productId: 'development',
    purchasedAt: now,
    periodReportedAt: now,
  });
}
