import { and, eq } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import { getSingleRow, type Transaction } from '../../db/database.ts';
import { seats, type SeatLevel } from '../../db/schema/seats.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import { assertPetCapability } from '../access/capabilities.ts';
import { getPetAccess, type PetAccess } from '../access/petAccess.ts';
import { generateInvite } from '../invites/inviteCodes.ts';
import { PLAN_LIMITS } from '../plans/limits.ts';
import { lockPlanLimits } from '../plans/plan.ts';
import { endSeats } from './endSeats.ts';
import { DEFAULT_PERMISSIONS, grantsNewPermission } from './permissions.ts';
import { countGivenSeats, findSeats, isSeatOccupied } from './repository.ts';
import type { Seat, SeatInput, SeatList, SeatUpdate } from './schemas.ts';

async function getSeat(context: AppContext, seatId: string): Promise<Seat> {
  const [seat] = await findSeats(context, eq(seats.id, seatId));
  if (!seat) {
    throw createNotFoundError();
  }
  return seat;
}

export async function getOwnedSeat(
  context: AppContext,
  userId: string,
  seatId: string,
): Promise<{ seat: Seat; access: PetAccess }> {
  const seat = await getSeat(context, seatId);
  return { seat, access: await getPetAccess(context, userId, seat.petId, 'manage') };
}

async function assertSeatAvailable(
  tx: Transaction,
  ownerId: string,
  level: SeatLevel,
  now: Date,
): Promise<void> {
  const { givenSeatCounts } = await lockPlanLimits(tx, ownerId, now);
  const usedCounts = await countGivenSeats(tx, ownerId);
  if (usedCounts[level] >= givenSeatCounts[level]) {
    throw new ApiError(
      'seat_limit_reached',
      `${level} seat count is at the plan maximum ${givenSeatCounts[level]}`,
    );
  }
}

function assertSeatWritable(access: PetAccess, seat: Seat): void {
  assertPetCapability(access, 'edit');
  if (seat.isReadOnly) {
    throw new ApiError('read_only', `seat ${seat.id} exceeds plan ${access.ownerPlan}`);
  }
}

export async function listSeats(
  context: AppContext,
  userId: string,
  petId: string,
): Promise<SeatList> {
  const { ownerPlan } = await getPetAccess(context, userId, petId, 'manage');
  const [items, usedCounts] = await Promise.all([
    findSeats(context, eq(seats.petId, petId)),
    countGivenSeats(context.db, userId),
  ]);
  const maxCounts = PLAN_LIMITS[ownerPlan].givenSeatCounts;
  return {
    items,
    usage: {
      family: { usedCount: usedCounts.family, maxCount: maxCounts.family },
      friends: { usedCount: usedCounts.friends, maxCount: maxCounts.friends },
    },
  };
}

export async function createSeat(
  context: AppContext,
  userId: string,
  petId: string,
  input: SeatInput,
): Promise<Seat> {
  await getPetAccess(context, userId, petId, 'edit');
  const now = context.clock.now();
  const seat = await context.db.transaction(async (tx) => {
    await assertSeatAvailable(tx, userId, input.level, now);
    return tx
      .insert(seats)
      .values({ ...input, ...DEFAULT_PERMISSIONS[input.level], ...generateInvite(now), petId })
      .returning()
      .then(getSingleRow);
  });
  return getSeat(context, seat.id);
}

/** A change of level resets the permissions to that level's defaults. */
export async function updateSeat(
  context: AppContext,
  userId: string,
  seatId: string,
  update: SeatUpdate,
): Promise<Seat> {
  const { seat, access } = await getOwnedSeat(context, userId, seatId);
  const { level = seat.level } = update;
  const isLevelChanged = level !== seat.level;
  const permissions = { ...(isLevelChanged && DEFAULT_PERMISSIONS[level]), ...update.permissions };
  if (grantsNewPermission(seat.permissions, permissions)) {
    assertSeatWritable(access, seat);
  }
  const now = context.clock.now();
  await context.db.transaction(async (tx) => {
    if (isLevelChanged) {
      await assertSeatAvailable(tx, userId, level, now);
    }
    // Writing an unchanged level could undo a concurrent change without checking the limit.
    const { rowCount } = await tx
      .update(seats)
      .set({ ...(isLevelChanged && { level }), ...permissions, updatedAt: now })
      .where(and(eq(seats.id, seatId), isSeatOccupied));
    if (rowCount === 0) {
      throw new ApiError('seat_ended', `seat ${seatId} is revoked or declined`);
    }
  });
  return getSeat(context, seatId);
}

/** Replaces the code of an unaccepted invite and restarts its 7 days. */
export async function renewInvite(
  context: AppContext,
  userId: string,
  seatId: string,
): Promise<Seat> {
  const { seat, access } = await getOwnedSeat(context, userId, seatId);
  assertSeatWritable(access, seat);
  const { rowCount } = await context.db
    .update(seats)
    .set(generateInvite(context.clock.now()))
    .where(and(eq(seats.id, seatId), eq(seats.status, 'invited')));
  if (rowCount === 0) {
    throw new ApiError('invite_used', `seat ${seatId} no longer has status invited`);
  }
  return getSeat(context, seatId);
}

export async function revokeSeat(
  context: AppContext,
  userId: string,
  seatId: string,
): Promise<void> {
  await getOwnedSeat(context, userId, seatId);
  await context.db.transaction((tx) => endSeats(tx, [seatId], 'revoked'));
}

export async function leaveAlbum(
  context: AppContext,
  userId: string,
  petId: string,
): Promise<void> {
  const { seat } = await getPetAccess(context, userId, petId);
  if (!seat) {
    throw new ApiError('forbidden', `caller holds no seat on pet ${petId}`);
  }
  await context.db.transaction((tx) => endSeats(tx, [seat.id], 'declined'));
}
