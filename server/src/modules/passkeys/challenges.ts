import { addMilliseconds } from 'date-fns/addMilliseconds';
import { eq } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import { passkeyChallenges } from '../../db/schema/passkeys.ts';

export const CHALLENGE_LIFETIME_MS = 5 * 60 * 1000;

/** `userId` is the user who is adding a passkey, or null for a sign-in. */
export async function saveChallenge(
  { db, clock }: AppContext,
  challenge: string,
  userId: string | null,
): Promise<void> {
  const expiresAt = addMilliseconds(clock.now(), CHALLENGE_LIFETIME_MS);
  await db.insert(passkeyChallenges).values({ challenge, userId, expiresAt });
}

/** Deletes the challenge, and returns whether it was unexpired and issued for `userId`. */
export async function consumeChallenge(
  { db, clock }: AppContext,
  challenge: string,
  userId: string | null,
): Promise<boolean> {
  const [row] = await db
    .delete(passkeyChallenges)
    .where(eq(passkeyChallenges.challenge, challenge))
    .returning();
  return row?.userId === userId && row.expiresAt > clock.now();
}
