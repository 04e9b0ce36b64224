import { and, count, eq, inArray, max, sql } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import { getSingleRow } from '../../db/database.ts';
import type { Audience } from '../../db/schema/audience.ts';
import { lockUsers } from '../../db/locks.ts';
import { galleries, type GalleryRow } from '../../db/schema/galleries.ts';
import { photos } from '../../db/schema/photos.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import { assertPetCapability } from '../access/capabilities.ts';
import { getPetAccess, type PetAccess } from '../access/petAccess.ts';
import { getAlbumAccess } from '../access/seatPreview.ts';
import { PLAN_LIMITS, type Plan } from '../plans/limits.ts';
import { findGalleries, getGalleryById } from './repository.ts';
import {
  MAX_GALLERY_COUNT,
  type Gallery,
  type GalleryInput,
  type GalleryUpdate,
} from './schemas.ts';

async function getOwnedGallery(
  context: AppContext,
  userId: string,
  galleryId: string,
): Promise<{ gallery: GalleryRow; access: PetAccess }> {
  const [gallery] = await context.db.select().from(galleries).where(eq(galleries.id, galleryId));
  if (!gallery) {
    throw createNotFoundError();
  }
  return { gallery, access: await getPetAccess(context, userId, gallery.petId, 'manage') };
}

function assertPaletteInPlan(palette: GalleryRow['palette'], plan: Plan): void {
  if (!PLAN_LIMITS[plan].palettes.includes(palette)) {
    throw new ApiError('palette_not_in_plan', `palette ${palette} is not in plan ${plan}`);
  }
}

function isAudienceWidened(gallery: GalleryRow, audience: Audience | undefined): boolean {
  return gallery.audience === 'family' && audience === 'everyone';
}

export async function listGalleries(
  context: AppContext,
  userId: string,
  petId: string,
  asSeatId?: string,
): Promise<Gallery[]> {
  return findGalleries(context, await getAlbumAccess(context, userId, petId, asSeatId));
}

export async function createGallery(
  context: AppContext,
  userId: string,
  petId: string,
  input: GalleryInput,
): Promise<Gallery> {
  const access = await getPetAccess(context, userId, petId, 'edit');
  if (input.palette) {
    assertPaletteInPlan(input.palette, access.ownerPlan);
  }
  const gallery = await context.db.transaction(async (tx) => {
    await lockUsers(tx, [userId]);
    const { galleryCount, lastPosition } = await tx
      .select({ galleryCount: count(), lastPosition: max(galleries.position) })
      .from(galleries)
      .where(eq(galleries.petId, petId))
      .then(getSingleRow);
    if (galleryCount >= MAX_GALLERY_COUNT) {
      throw new ApiError(
        'gallery_limit_reached',
        `gallery count is at the maximum ${MAX_GALLERY_COUNT}`,
      );
    }
    const position = (lastPosition ?? -1) + 1;
    return tx
      .insert(galleries)
      .values({ ...input, petId, position })
      .returning()
      .then(getSingleRow);
  });
  return getGalleryById(context, access, gallery.id);
}

export async function updateGallery(
  context: AppContext,
  userId: string,
  galleryId: string,
  update: GalleryUpdate,
): Promise<Gallery> {
  const { gallery, access } = await getOwnedGallery(context, userId, galleryId);
  const { name, palette, audience } = { ...gallery, ...update };
  // Narrowing the audience is the only change that a read-only album allows.
  if (
    name !== gallery.name ||
    palette !== gallery.palette ||
    isAudienceWidened(gallery, audience)
  ) {
    assertPetCapability(access, 'edit');
  }
  if (palette !== gallery.palette) {
    assertPaletteInPlan(palette, access.ownerPlan);
  }
  await context.db.transaction(async (tx) => {
    await lockUsers(tx, [userId]);
    await tx.update(galleries).set(update).where(eq(galleries.id, galleryId));
  });
  return getGalleryById(context, access, galleryId);
}

/** A gallery that `galleryIds` omits, such as one just made on another device, keeps its position. */
export async function reorderGalleries(
  context: AppContext,
  userId: string,
  petId: string,
  galleryIds: string[],
): Promise<void> {
  await getPetAccess(context, userId, petId, 'edit');
  await context.db.transaction(async (tx) => {
    await lockUsers(tx, [userId]);
    await tx
      .update(galleries)
      .set({ position: sql`array_position(${sql.param(galleryIds)}::uuid[], ${galleries.id}) - 1` })
      .where(and(eq(galleries.petId, petId), inArray(galleries.id, galleryIds)));
  });
}

export async function deleteGallery(
  context: AppContext,
  userId: string,
  galleryId: string,
  audience?: Audience,
): Promise<void> {
  const { gallery, access } = await getOwnedGallery(context, userId, galleryId);
  if (isAudienceWidened(gallery, audience)) {
    assertPetCapability(access, 'edit');
  }
  await context.db.transaction(async (tx) => {
    // The lock keeps new photos out of the gallery between the next two statements.
    await lockUsers(tx, [userId]);
    await tx
      .update(photos)
      .set({ galleryId: null, audience })
      .where(eq(photos.galleryId, galleryId));
    await tx.delete(galleries).where(eq(galleries.id, galleryId));
  });
}
