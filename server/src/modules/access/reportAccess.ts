import { eq, sql } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import { photos, type PhotoRow } from '../../db/schema/photos.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { assertPhotoCapability } from './capabilities.ts';
import { getPetAccess, type PetAccess } from './petAccess.ts';
import { isPhotoVisible } from './visibility.ts';

/** The status that a photo has while no report hides it. */
export const unhiddenStatus = sql<'pending' | 'approved'>`
  (case when ${photos.approvedAt} is null then 'pending' else 'approved' end)::photo_status`;

/**
 * Returns a photo that the user may report, with their access to its pet. A photo that another
 * report has hidden qualifies, because it can still be on this user's screen.
 */
export async function getReportablePhoto(
  context: AppContext,
  userId: string,
  photoId: string,
): Promise<{ photo: PhotoRow; access: PetAccess }> {
  const { db } = context;
  const [photo] = await db.select().from(photos).where(eq(photos.id, photoId));
  if (!photo) {
    throw createNotFoundError();
  }
  const access = await getPetAccess(context, userId, photo.petId);
  const [unhiddenState] = await db
    .select({ status: unhiddenStatus, isVisible: isPhotoVisible(access.scope, unhiddenStatus) })
    .from(photos)
    .where(eq(photos.id, photoId));
  if (!unhiddenState?.isVisible) {
    throw createNotFoundError();
  }
  assertPhotoCapability(access, { ...photo, status: unhiddenState.status }, 'report');
  return { photo, access };
}
