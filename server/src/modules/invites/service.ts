import { and, eq, not } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import type { Executor, Transaction } from '../../db/database.ts';
import { lockUsers } from '../../db/locks.ts';
import { pets, type PetRow } from '../../db/schema/pets.ts';
import { seats, type SeatRow } from '../../db/schema/seats.ts';
import { users } from '../../db/schema/users.ts';
import { ApiError } from '../../http/errors.ts';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { hasBlockBetween } from '../access/blockAccess.ts';
import { getAccount } from '../account/service.ts';
import { createNotification } from '../notifications/createNotification.ts';
import type { Pet } from '../pets/schemas.ts';
import { getPet } from '../pets/service.ts';
import { lockPlanLimits } from '../plans/plan.ts';
import { getSeatPermissions } from '../seats/permissions.ts';
import type { Invite } from './schemas.ts';

const LOOKUP_RATE_LIMIT: RateLimit = {
  name: 'failed_invite_lookups',
  maxCount: 10,
  windowSeconds: 15 * 60,
};

interface InviteRow {
  seat: SeatRow;
  pet: PetRow;
  ownerName: string;
}

/** The invite of a suspended owner, or across a block, is indistinguishable from a wrong code. */
async function getInviteRow(db: Executor, userId: string, code: string): Promise<InviteRow> {
  const [invite] = await db
    .select({ seat: seats, pet: pets, ownerName: users.displayName })
    .from(seats)
    .innerJoin(pets, eq(pets.id, seats.petId))
    .innerJoin(users, eq(users.id, pets.ownerId))
    .where(
      and(
        eq(seats.inviteCode, code),
        eq(users.isSuspended, false),
        not(hasBlockBetween(userId, pets.ownerId)),
      ),
    );
  if (!invite) {
    throw new ApiError('invite_not_found', 'code matches no invite');
  }
  return invite;
}

async function getInviteRowWithRateLimit(
  context: AppContext,
  userId: string,
  code: string,
): Promise<InviteRow> {
  // Counted first and refunded on success, so that parallel guesses cannot pass the limit.
  await consumeRateLimit(context, LOOKUP_RATE_LIMIT, userId);
  const invite = await getInviteRow(context.db, userId, code);
  await refundRateLimit(context, LOOKUP_RATE_LIMIT, userId);
  return invite;
}

async function getOpenInvite(
  context: AppContext,
  userId: string,
  code: string,
): Promise<InviteRow> {
  const invite = await getInviteRowWithRateLimit(context, userId, code);
  const { seat, pet } = invite;
  const details = { petId: pet.id };
  if (pet.ownerId === userId) {
    throw new ApiError('own_invite', 'caller owns the pet', { details });
  }
  if (seat.status === 'active' && seat.holderUserId === userId) {
    throw new ApiError('already_holder', 'caller has accepted this invite', { details });
  }
  if (seat.status !== 'invited') {
    throw new ApiError('invite_used', 'invite is no longer open');
  }
  if (seat.inviteExpiresAt <= context.clock.now()) {
    throw new ApiError('invite_expired', `invite expired at ${seat.inviteExpiresAt.toISOString()}`);
  }
  return invite;
}

/** Counts the user's active seats. Throws if one of them is on `petId`. */
async function countOtherHeldSeats(db: Executor, userId: string, petId: string): Promise<number> {
  const heldSeats = await db
    .select({ petId: seats.petId })
    .from(seats)
    .where(and(eq(seats.holderUserId, userId), eq(seats.status, 'active')));
  if (heldSeats.some((seat) => seat.petId === petId)) {
    throw new ApiError('already_holder', `caller already holds a seat on pet ${petId}`, {
      details: { petId },
    });
  }
  return heldSeats.length;
}

/** Of two concurrent requests for one invite, only the first passes the status condition. */
async function consumeInvite(
  tx: Transaction,
  code: string,
  update: Partial<SeatRow>,
): Promise<void> {
  const { rowCount } = await tx
    .update(seats)
    .set(update)
    .where(and(eq(seats.inviteCode, code), eq(seats.status, 'invited')));
  if (rowCount === 0) {
    throw new ApiError('invite_used', 'invite is no longer open');
  }
}

export async function getInvite(
  context: AppContext,
  userId: string,
  code: string,
): Promise<Invite> {
  const { seat, pet, ownerName } = await getOpenInvite(context, userId, code);
  const { limits } = await getAccount(context, userId);
  const heldSeatCount = await countOtherHeldSeats(context.db, userId, pet.id);
  return {
    petName: pet.name,
    species: pet.species,
    ownerName,
    level: seat.level,
    permissions: getSeatPermissions(seat),
    canAccept: heldSeatCount < limits.heldSeatCount,
  };
}

export async function acceptInvite(
  context: AppContext,
  userId: string,
  code: string,
): Promise<Pet> {
  const { pet } = await getOpenInvite(context, userId, code);
  const now = context.clock.now();
  await context.db.transaction(async (tx) => {
    await lockUsers(tx, [userId, pet.ownerId]);
    const limits = await lockPlanLimits(tx, userId, now);
    // Blocking takes the same lock, so this sees a block that committed after the first lookup.
    await getInviteRow(tx, userId, code);
    if ((await countOtherHeldSeats(tx, userId, pet.id)) >= limits.heldSeatCount) {
      throw new ApiError(
        'held_seat_limit_reached',
        `held seat count is at the plan maximum ${limits.heldSeatCount}`,
      );
    }
    await consumeInvite(tx, code, { status: 'active', holderUserId: userId, acceptedAt: now });
    await createNotification(tx, pet.ownerId, {
      type: 'invite_accepted',
      actorId: userId,
      petId: pet.id,
    });
  });
  return getPet(context, userId, pet.id);
}

export async function declineInvite(
  context: AppContext,
  userId: string,
  code: string,
): Promise<void> {
  const { pet } = await getOpenInvite(context, userId, code);
  await context.db.transaction(async (tx) => {
    await lockUsers(tx, [userId, pet.ownerId]);
    await consumeInvite(tx, code, { status: 'declined' });
    await createNotification(tx, pet.ownerId, {
      type: 'invite_declined',
      actorId: userId,
      petId: pet.id,
    });
  });
}
