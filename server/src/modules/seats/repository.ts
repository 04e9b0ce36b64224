import { and, count, eq, inArray, type SQL } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import type { Executor } from '../../db/database.ts';
import { pets } from '../../db/schema/pets.ts';
import { seats, type SeatLevel } from '../../db/schema/seats.ts';
import { users } from '../../db/schema/users.ts';
import { isExcessGivenSeat } from '../plans/excess.ts';
import { getSeatPermissions } from './permissions.ts';
import type { Seat } from './schemas.ts';

/** Invited and active seats count toward the owner's limit. */
export const isSeatOccupied = inArray(seats.status, ['invited', 'active']);

export async function findSeats({ db, clock, config }: AppContext, where: SQL): Promise<Seat[]> {
  const now = clock.now();
  const rows = await db
    .select({ seat: seats, holderName: users.displayName, isReadOnly: isExcessGivenSeat(now) })
    .from(seats)
    .innerJoin(pets, eq(pets.id, seats.petId))
    .leftJoin(users, eq(users.id, seats.holderUserId))
    .where(where)
    .orderBy(seats.createdAt, seats.id);
  return rows.map(({ seat, holderName, isReadOnly }) => ({
    id: seat.id,
    petId: seat.petId,
    displayName: seat.displayName,
    contact: seat.contact,
    level: seat.level,
    status: seat.status,
    permissions: getSeatPermissions(seat),
    holderUserId: seat.holderUserId,
    holderName,
    inviteCode: seat.inviteCode,
    inviteUrl: `${config.PUBLIC_URL}/invite/${seat.inviteCode}`,
    inviteExpiresAt: seat.inviteExpiresAt.toISOString(),
    isInviteExpired: seat.status === 'invited' && seat.inviteExpiresAt <= now,
    acceptedAt: seat.acceptedAt?.toISOString() ?? null,
    isReadOnly,
  }));
}

export async function countGivenSeats(
  db: Executor,
  ownerId: string,
): Promise<Record<SeatLevel, number>> {
  const rows = await db
    .select({ level: seats.level, seatCount: count() })
    .from(seats)
    .innerJoin(pets, eq(pets.id, seats.petId))
    .where(and(eq(pets.ownerId, ownerId), isSeatOccupied))
    .groupBy(seats.level);
  const seatCounts = { family: 0, friends: 0 };
  for (const { level, seatCount } of rows) {
    seatCounts[level] = seatCount;
  }
  return seatCounts;
}
