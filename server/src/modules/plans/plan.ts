import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { getSingleRow, type Transaction } from '../../db/database.ts';
import { lockUsers } from '../../db/locks.ts';
import { entitlements } from '../../db/schema/entitlements.ts';
import { users } from '../../db/schema/users.ts';
import { PLAN_LIMITS, type Plan, type PlanLimits } from './limits.ts';

/** For a query on `entitlements`: the paid period, or the grace period after it, covers `now`. */
export function isEntitlementCurrent(now: Date | SQLWrapper): SQL<boolean> {
  const endsAt = sql`greatest(${entitlements.expiresAt}, ${entitlements.graceExpiresAt})`;
  return sql`(${entitlements.active} and coalesce(${endsAt}, 'infinity') > ${now})`;
}

/** The plan that the user's entitlements give at `now`. */
export function selectPlan(userId: SQLWrapper, now: Date | SQLWrapper): SQL<Plan> {
  const isEntitled = sql`exists (
    select from ${entitlements}
    where ${entitlements.userId} = ${userId} and ${isEntitlementCurrent(now)}
  )`;
  return sql`case when ${isEntitled} then 'member' else 'free' end`;
}

/** Locks the user's row, so that parallel requests check and fill a limit one at a time. */
export async function lockPlanLimits(
  tx: Transaction,
  userId: string,
  now: Date,
): Promise<PlanLimits> {
  await lockUsers(tx, [userId]);
  const { plan } = await tx
    .select({ plan: selectPlan(users.id, now) })
    .from(users)
    .where(eq(users.id, userId))
    .then(getSingleRow);
  return PLAN_LIMITS[plan];
}
