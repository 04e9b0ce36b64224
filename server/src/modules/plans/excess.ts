/**
 * SQL conditions for the pets and seats beyond a free account's limits, which are read-only.
 * The rows that the user chose to keep come first, then the oldest; the rest are the excess.
 */
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { pets } from '../../db/schema/pets.ts';
import { seats } from '../../db/schema/seats.ts';
import { PLAN_LIMITS } from './limits.ts';
import { selectPlan } from './plan.ts';

const { ownPetCount, heldSeatCount, givenSeatCounts } = PLAN_LIMITS.free;

/** For a query on `pets`. */
export function isExcessPet(now: Date | SQLWrapper): SQL<boolean> {
  const excessPetIds = sql`
    select owned.id from ${pets} owned
    where owned.owner_id = ${pets.ownerId} and not owned.is_demo
    order by owned.is_kept desc, owned.created_at, owned.id
    offset ${ownPetCount}`;
  return sql`(${selectPlan(pets.ownerId, now)} = 'free' and ${pets.id} in (${excessPetIds}))`;
}

/** For a query on `seats` joined with `pets`: the seat exceeds its owner's plan. */
export function isExcessGivenSeat(now: Date | SQLWrapper): SQL<boolean> {
  const excessSeatIds = sql`
    select given.id from ${seats} given join ${pets} owned on owned.id = given.pet_id
    where owned.owner_id = ${pets.ownerId}
      and given.level = ${seats.level} and given.status in ('invited', 'active')
    order by given.is_kept_by_owner desc, given.created_at, given.id
    offset case ${seats.level}
      when 'family' then ${givenSeatCounts.family}::int else ${givenSeatCounts.friends}::int end`;
  return sql`(${selectPlan(pets.ownerId, now)} = 'free' and ${seats.id} in (${excessSeatIds}))`;
}

/** For a query on `seats`: the seat exceeds its holder's plan. */
export function isExcessHeldSeat(now: Date | SQLWrapper): SQL<boolean> {
  const excessSeatIds = sql`
    select held.id from ${seats} held
    where held.holder_user_id = ${seats.holderUserId} and held.status = 'active'
    order by held.is_kept_by_holder desc, held.accepted_at, held.id
    offset ${heldSeatCount}`;
  return sql`(${selectPlan(seats.holderUserId, now)} = 'free' and ${seats.id} in (${excessSeatIds}))`;
}
