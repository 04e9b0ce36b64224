import type { AppContext } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import { ApiError } from '../../http/errors.ts';
import { lockPlanLimits } from './plan.ts';
import {
  listGivenSeatItems,
  listHeldSeatItems,
  listOwnPetItems,
  markKeptItems,
} from './repository.ts';
import type { KeepGroup, KeepSelection } from './schemas.ts';

async function findExceededGroups(
  tx: Transaction,
  userId: string,
  now: Date,
): Promise<KeepGroup[]> {
  const { ownPetCount, givenSeatCounts, heldSeatCount } = await lockPlanLimits(tx, userId, now);
  const groups: KeepGroup[] = [
    { kind: 'pets', limit: ownPetCount, items: await listOwnPetItems(tx, userId, now) },
    {
      kind: 'familySeats',
      limit: givenSeatCounts.family,
      items: await listGivenSeatItems(tx, userId, 'family', now),
    },
    {
      kind: 'friendsSeats',
      limit: givenSeatCounts.friends,
      items: await listGivenSeatItems(tx, userId, 'friends', now),
    },
    { kind: 'heldSeats', limit: heldSeatCount, items: await listHeldSeatItems(tx, userId, now) },
  ];
  return groups.filter(({ items, limit }) => items.length > limit);
}

/** Returns the kinds of pet and seat of which the user has more than the plan allows. */
export function listKeepGroups({ db, clock }: AppContext, userId: string): Promise<KeepGroup[]> {
  return db.transaction((tx) => findExceededGroups(tx, userId, clock.now()));
}

function assertValidSelection({ kind, limit, items }: KeepGroup, keptIds: string[]): void {
  if (keptIds.length !== limit) {
    throw new ApiError(
      'invalid_request',
      `${kind}: expected ${limit} ids, received ${keptIds.length}`,
    );
  }
  const unknownId = keptIds.find((keptId) => !items.some(({ id }) => id === keptId));
  if (unknownId !== undefined) {
    throw new ApiError('not_found', `${kind}: id ${unknownId} is not in the caller's group`);
  }
}

/** Ignores a group that is within the plan, since all of its items are writable already. */
export async function saveKeepSelection(
  { db, clock }: AppContext,
  userId: string,
  selection: KeepSelection,
): Promise<void> {
  await db.transaction(async (tx) => {
    for (const group of await findExceededGroups(tx, userId, clock.now())) {
      const keptIds = selection[group.kind];
      if (keptIds) {
        assertValidSelection(group, keptIds);
        await markKeptItems(tx, group, keptIds);
      }
    }
  });
}
