import { addHours } from 'date-fns/addHours';
import { and, eq, gt } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import type { Executor } from '../../db/database.ts';
import { consoleSessions } from '../../db/schema/consoleSessions.ts';
import { users, type UserRow } from '../../db/schema/users.ts';
import { ApiError } from '../../http/errors.ts';
import { generateToken, hashToken } from '../../tokens.ts';
import { isActiveModerator } from '../access/moderatorAccess.ts';
import { redeemSignInCode } from '../auth/signInCodes.ts';

const SESSION_LIFETIME_HOURS = 12;

/** Returns a new session token. The role is checked after the code, so nobody can probe for it. */
export function createConsoleSession(
  context: AppContext,
  credentials: { email: string; code: string },
): Promise<string> {
  return redeemSignInCode(context, credentials, async (tx) => {
    const [moderator] = await tx
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.email, credentials.email), isActiveModerator));
    if (!moderator) {
      throw new ApiError('forbidden', 'email belongs to no active moderator');
    }
    const sessionToken = generateToken();
    await tx.insert(consoleSessions).values({
      tokenHash: hashToken(sessionToken),
      userId: moderator.id,
      expiresAt: addHours(context.clock.now(), SESSION_LIFETIME_HOURS),
    });
    return sessionToken;
  });
}

/** Reads the role on every request, so that removing it takes effect at once. */
export async function findSessionModerator(
  { db, clock }: AppContext,
  sessionToken: string,
): Promise<UserRow | undefined> {
  const [row] = await db
    .select({ moderator: users })
    .from(consoleSessions)
    .innerJoin(users, and(eq(users.id, consoleSessions.userId), isActiveModerator))
    .where(
      and(
        eq(consoleSessions.tokenHash, hashToken(sessionToken)),
        gt(consoleSessions.expiresAt, clock.now()),
      ),
    );
  return row?.moderator;
}

export async function deleteConsoleSession(db: Executor, sessionToken: string): Promise<void> {
  await db.delete(consoleSessions).where(eq(consoleSessions.tokenHash, hashToken(sessionToken)));
}
