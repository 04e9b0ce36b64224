import { and, desc, eq, ne } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { AppContext } from '../../context.ts';
import type { Database, Executor } from '../../db/database.ts';
import { accountActions, type AccountActionType } from '../../db/schema/accountActions.ts';
import { users, type UserRow } from '../../db/schema/users.ts';
import { ApiError } from '../../http/errors.ts';
import { getUserById } from '../account/repository.ts';

const MAX_LISTED_ACTION_COUNT = 50;

const moderators = alias(users, 'moderators');

interface AccountAction {
  type: AccountActionType;
  createdAt: Date;
  account: UserRow | null;
  moderatorName: string | null;
}

export function listSuspendedUsers(db: Executor): Promise<UserRow[]> {
  return db.select().from(users).where(eq(users.isSuspended, true)).orderBy(users.email);
}

/** The latest suspensions and reinstatements of one account or, without `userId`, of all. */
export function listAccountActions(db: Executor, userId?: string): Promise<AccountAction[]> {
  return db
    .select({
      type: accountActions.type,
      createdAt: accountActions.createdAt,
      account: users,
      moderatorName: moderators.displayName,
    })
    .from(accountActions)
    .leftJoin(users, eq(users.id, accountActions.userId))
    .leftJoin(moderators, eq(moderators.id, accountActions.moderatorId))
    .where(userId === undefined ? undefined : eq(accountActions.userId, userId))
    .orderBy(desc(accountActions.createdAt))
    .limit(MAX_LISTED_ACTION_COUNT);
}

/** Suspends or reinstates an account. An action that changes nothing is not recorded. */
export async function applyAccountAction(
  { db, clock }: AppContext,
  moderatorId: string,
  userId: string,
  type: AccountActionType,
): Promise<void> {
  const user = await getUserById(db, userId);
  if (user.id === moderatorId) {
    throw new ApiError('forbidden', 'userId is the moderator’s own account');
  }
  const isSuspended = type === 'suspended';
  await db.transaction(async (tx) => {
    const { rowCount } = await tx
      .update(users)
      .set({ isSuspended })
      .where(and(eq(users.id, userId), ne(users.isSuspended, isSuspended)));
    if (rowCount === 1) {
      await tx.insert(accountActions).values({ type, userId, moderatorId, createdAt: clock.now() });
    }
  });
}

export async function setModeratorRole(
  db: Database,
  email: string,
  isModerator: boolean,
): Promise<void> {
  const { rowCount } = await db.update(users).set({ isModerator }).where(eq(users.email, email));
  if (rowCount === 0) {
    throw new Error(`email ${email} has no account; sign up in the app first`);
  }
}
