import { eq, getTableColumns } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import { pushPreferences, pushTokens } from '../../db/schema/push.ts';
import { sessions } from '../../db/schema/sessions.ts';
import { ApiError } from '../../http/errors.ts';
import type { PushPreferences, PushToken } from './schemas.ts';

const DEFAULT_PREFERENCES: PushPreferences = {
  newPhotos: true,
  contributions: true,
  reviewResults: true,
  seats: true,
  reports: true,
  exports: true,
};

/** Replaces the session's token, and takes the token from any earlier session on that device. */
export async function savePushToken(
  { db }: AppContext,
  sessionId: string,
  pushToken: PushToken,
): Promise<void> {
  await db.transaction(async (tx) => {
    // The lock serializes concurrent requests of one session, and its sign-out.
    const [session] = await tx
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.id, sessionId))
      .for('no key update');
    if (!session) {
      throw new ApiError('unauthenticated', 'session has ended');
    }
    const values = { sessionId, ...pushToken };
    await tx.delete(pushTokens).where(eq(pushTokens.sessionId, sessionId));
    await tx
      .insert(pushTokens)
      .values(values)
      .onConflictDoUpdate({ target: pushTokens.token, set: values });
  });
}

export async function getPushPreferences(
  { db }: AppContext,
  userId: string,
): Promise<PushPreferences> {
  const { userId: userIdColumn, ...kindColumns } = getTableColumns(pushPreferences);
  const [preferences] = await db
    .select(kindColumns)
    .from(pushPreferences)
    .where(eq(userIdColumn, userId));
  return preferences ?? DEFAULT_PREFERENCES;
}

export async function updatePushPreferences(
  context: AppContext,
  userId: string,
  update: Partial<PushPreferences>,
): Promise<PushPreferences> {
  await context.db
    .insert(pushPreferences)
    .values({ userId, ...update })
    .onConflictDoUpdate({ target: pushPreferences.userId, set: update });
  return getPushPreferences(context, userId);
}
