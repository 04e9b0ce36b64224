import { and, eq } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import { seats } from '../../db/schema/seats.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { getPetAccess, type PetAccess } from './petAccess.ts';

/**
 * Returns the access for reading an album: the caller's own, or with `asSeatId` that of one of
 * the owner's seats. URLs stay signed for the caller.
 */
export async function getAlbumAccess(
  context: AppContext,
  userId: string,
  petId: string,
  asSeatId: string | undefined,
): Promise<PetAccess> {
  if (asSeatId === undefined) {
    return getPetAccess(context, userId, petId);
  }
  await getPetAccess(context, userId, petId, 'manage');
  const [seat] = await context.db
    .select()
    .from(seats)
    .where(and(eq(seats.id, asSeatId), eq(seats.petId, petId), eq(seats.status, 'active')));
  if (!seat?.holderUserId) {
    throw createNotFoundError();
  }
  const holderAccess = await getPetAccess(context, seat.holderUserId, petId);
  // The holder's own reason would reveal their plan to the owner.
  return { ...holderAccess, userId, readOnlyReason: holderAccess.readOnlyReason && 'paused' };
}
