import { eq } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import { getSingleRow } from '../../db/database.ts';
import { pets } from '../../db/schema/pets.ts';
import { users } from '../../db/schema/users.ts';
import { PLAN_LIMITS } from '../plans/limits.ts';
import { selectPlan } from '../plans/plan.ts';
import type { Account, AccountUpdate } from './schemas.ts';

export async function getAccount({ db, clock }: AppContext, userId: string): Promise<Account> {
  const { ownPetCount, ...account } = await db
    .select({
      id: users.id,
      email: users.email,
      displayName: users.displayName,
      locale: users.locale,
      hideDemos: users.hideDemos,
      isSuspended: users.isSuspended,
      storageUsedBytes: users.storageUsedBytes,
      plan: selectPlan(users.id, clock.now()),
      ownPetCount: db.$count(pets, eq(pets.ownerId, userId)),
    })
    .from(users)
    .where(eq(users.id, userId))
    .then(getSingleRow);
  const limits = PLAN_LIMITS[account.plan];
  return {
    ...account,
    limits,
    canAddPet: !account.isSuspended && ownPetCount < limits.ownPetCount,
  };
}

export async function updateAccount(
  context: AppContext,
  userId: string,
  update: AccountUpdate,
): Promise<Account> {
  await context.db.update(users).set(update).where(eq(users.id, userId));
  return getAccount(context, userId);
}
