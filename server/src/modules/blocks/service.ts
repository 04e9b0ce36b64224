import { and, desc, eq, type SQL } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import { getSingleRow, type Executor, type Transaction } from '../../db/database.ts';
import { lockUsers } from '../../db/locks.ts';
import { blocks } from '../../db/schema/blocks.ts';
import { pets } from '../../db/schema/pets.ts';
import { seats } from '../../db/schema/seats.ts';
import { users } from '../../db/schema/users.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import { getPetAccess } from '../access/petAccess.ts';
import { endSeats } from '../seats/endSeats.ts';
import { getOwnedSeat } from '../seats/service.ts';
import type { Block, BlockTarget } from './schemas.ts';

async function getTargetUserId(
  context: AppContext,
  blockerId: string,
  target: BlockTarget,
): Promise<string> {
  if ('petId' in target) {
    const { pet } = await getPetAccess(context, blockerId, target.petId, 'leave');
    return pet.ownerId;
  }
  const { seat } = await getOwnedSeat(context, blockerId, target.seatId);
  if (seat.holderUserId === null) {
    throw new ApiError('invalid_request', `seat ${seat.id} has no holder`);
  }
  return seat.holderUserId;
}

async function endHeldSeats(
  tx: Transaction,
  { ownerId, holderId }: { ownerId: string; holderId: string },
  status: 'revoked' | 'declined',
): Promise<void> {
  const heldSeats = await tx
    .select({ id: seats.id })
    .from(seats)
    .innerJoin(pets, eq(pets.id, seats.petId))
    .where(
      and(eq(pets.ownerId, ownerId), eq(seats.holderUserId, holderId), eq(seats.status, 'active')),
    );
  const seatIds = heldSeats.map(({ id }) => id);
  await endSeats(tx, seatIds, status);
}

export async function listBlocks(
  db: Executor,
  blockerId: string,
  condition?: SQL,
): Promise<Block[]> {
  const rows = await db
    .select({ id: blocks.id, displayName: users.displayName, createdAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedUserId))
    .where(and(eq(blocks.blockerId, blockerId), condition))
    .orderBy(desc(blocks.createdAt), desc(blocks.id));
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

/** To the blocked user it looks like an ordinary revocation, or a holder who left. */
export async function createBlock(
  context: AppContext,
  blockerId: string,
  target: BlockTarget,
): Promise<Block> {
  const blockedUserId = await getTargetUserId(context, blockerId, target);
  return context.db.transaction(async (tx) => {
    await lockUsers(tx, [blockerId, blockedUserId]);
    await tx
      .insert(blocks)
      .values({ blockerId, blockedUserId, createdAt: context.clock.now() })
      .onConflictDoNothing();
    await endHeldSeats(tx, { ownerId: blockerId, holderId: blockedUserId }, 'revoked');
    await endHeldSeats(tx, { ownerId: blockedUserId, holderId: blockerId }, 'declined');
    return getSingleRow(await listBlocks(tx, blockerId, eq(blocks.blockedUserId, blockedUserId)));
  });
}

export async function deleteBlock(db: Executor, blockerId: string, blockId: string): Promise<void> {
  const { rowCount } = await db
    .delete(blocks)
    .where(and(eq(blocks.id, blockId), eq(blocks.blockerId, blockerId)));
  if (rowCount === 0) {
    throw createNotFoundError();
  }
}
