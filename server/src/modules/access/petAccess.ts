import { and, desc, eq, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';

import type { AppContext, Clock } from '../../context.ts';
import { definePreparedQuery, type Executor } from '../../db/database.ts';
import { pets, type PetRow } from '../../db/schema/pets.ts';
import { seats, type SeatRow } from '../../db/schema/seats.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import type { Locale } from '../../locale.ts';
import { isExcessGivenSeat, isExcessHeldSeat, isExcessPet } from '../plans/excess.ts';
import type { Plan } from '../plans/limits.ts';
import { selectPlan } from '../plans/plan.ts';
import { assertPetCapability, getPetCapabilities } from './capabilities.ts';
import type { PetCapabilities, ReadOnlyReason, Role } from './schemas.ts';
import { isViewerSeat, joinedScope, owners, viewers, type ViewerScope } from './visibility.ts';

/** What one user may see and do in one album. It is computed per request and never cached. */
export interface PetAccess {
  /** The caller. It differs from `scope.viewerId` only when an owner previews a seat. */
  userId: string;
  pet: PetRow;
  seat: SeatRow | null;
  role: Role;
  scope: ViewerScope & { viewerId: string };
  capabilities: PetCapabilities;
  readOnlyReason: ReadOnlyReason | null;
  ownerName: string;
  ownerLocale: Locale;
  ownerPlan: Plan;
}

/** The app's context, or a transaction with the clock. */
interface AccessContext {
  db: Executor;
  clock: Clock;
}

interface Restrictions {
  isSuspended: boolean;
  exceedsOwnerPlan: boolean;
  exceedsHolderPlan: boolean;
}

const getAccessQuery = definePreparedQuery((db) => {
  const now = sql.placeholder('now');
  return db
    .select({
      pet: pets,
      seat: seats,
      scope: joinedScope,
      ownerName: owners.displayName,
      ownerLocale: owners.locale,
      ownerPlan: selectPlan(owners.id, now),
      restrictions: {
        isSuspended: viewers.isSuspended,
        exceedsOwnerPlan: sql<boolean>`${isExcessPet(now)} or ${isExcessGivenSeat(now)}`,
        exceedsHolderPlan: isExcessHeldSeat(now),
      },
    })
    .from(pets)
    .innerJoin(owners, eq(owners.id, pets.ownerId))
    .innerJoin(viewers, eq(viewers.id, sql.placeholder('userId')))
    .leftJoin(seats, isViewerSeat)
    .where(and(sql`${pets.id} = any(${sql.placeholder('petIds')})`, joinedScope.canOpenAlbum))
    .orderBy(pets.createdAt, pets.id)
    .prepare('get_pet_access');
});

function getRole(userId: string, pet: PetRow, seat: SeatRow | null): Role {
  return pet.ownerId === userId ? 'owner' : (seat?.level ?? 'demo');
}

function getReadOnlyReason(role: Role, restrictions: Restrictions): ReadOnlyReason | null {
  if (role === 'demo') return 'demo';
  if (restrictions.isSuspended) return 'suspended';
  if (restrictions.exceedsHolderPlan) return 'own_plan';
  if (restrictions.exceedsOwnerPlan) return role === 'owner' ? 'own_plan' : 'paused';
  return null;
}

async function findPetAccesses(
  { db, clock }: AccessContext,
  userId: string,
  petIds: string[],
): Promise<PetAccess[]> {
  const rows = await getAccessQuery(db).execute({ userId, petIds, now: clock.now() });
  return rows.map(({ restrictions, ...row }) => {
    const role = getRole(userId, row.pet, row.seat);
    const readOnlyReason = getReadOnlyReason(role, restrictions);
    const capabilities = getPetCapabilities(role, row.seat, readOnlyReason !== null);
    return { ...row, userId, role, readOnlyReason, capabilities };
  });
}

/** A revoked or suspended seat gets its own error code. Any other caller gets not_found. */
async function createNoAccessError(db: Executor, userId: string, petId: string): Promise<ApiError> {
  const [latestSeat] = await db
    .select({ status: seats.status })
    .from(seats)
    .where(and(eq(seats.petId, petId), eq(seats.holderUserId, userId)))
    .orderBy(desc(seats.acceptedAt))
    .limit(1);
  const details = { petId };
  switch (latestSeat?.status) {
    case 'revoked':
      return new ApiError('seat_revoked', `seat on pet ${petId} was revoked`, { details });
    case 'active':
      return new ApiError('album_closed', `pet ${petId} is closed to this seat`, { details });
    default:
      return createNotFoundError();
  }
}

/** Returns the user's access to the pet. Throws without access or without `capability`. */
export async function getPetAccess(
  context: AccessContext,
  userId: string,
  petId: string,
  capability?: keyof PetCapabilities,
): Promise<PetAccess> {
  const [access] = await findPetAccesses(context, userId, [petId]);
  if (!access) {
    throw await createNoAccessError(context.db, userId, petId);
  }
  if (capability) {
    assertPetCapability(access, capability);
  }
  return access;
}

/** Returns the user's access to their own, shared and demo pets, oldest first. */
export async function listPetAccesses(context: AppContext, userId: string): Promise<PetAccess[]> {
  const { db } = context;
  const candidates = await unionAll(
    db.select({ id: pets.id }).from(pets).where(eq(pets.ownerId, userId)),
    db.select({ id: pets.id }).from(pets).where(eq(pets.isDemo, true)),
    db.select({ id: seats.petId }).from(seats).where(eq(seats.holderUserId, userId)),
  );
  const petIds = candidates.map(({ id }) => id);
  return findPetAccesses(context, userId, petIds);
}
