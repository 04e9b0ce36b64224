import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import { galleries } from '../../db/schema/galleries.ts';
import { photos } from '../../db/schema/photos.ts';
import type { PetAccess } from '../access/petAccess.ts';
import { isGalleryVisible, isPhotoVisible } from '../access/visibility.ts';
import { createPhotoImage } from '../media/signedUrls.ts';
import { newestFirst } from '../photos/order.ts';
import type { Gallery } from './schemas.ts';

/** Reads the galleries that the viewer can see, with that viewer's counts and covers. */
export async function findGalleries(
  context: AppContext,
  access: PetAccess,
  where?: SQL,
): Promise<Gallery[]> {
  const { db } = context;
  const isInGallery = and(
    eq(photos.galleryId, galleries.id),
    eq(photos.status, 'approved'),
    isPhotoVisible(access.scope),
  );
  const cover = db
    .select({ id: photos.id, thumbhash: photos.thumbhash })
    .from(photos)
    .where(and(isInGallery, isNotNull(photos.thumbhash)))
    .orderBy(...newestFirst)
    .limit(1)
    .as('cover');

  const rows = await db
    .select({
      id: galleries.id,
      petId: galleries.petId,
      name: galleries.name,
      position: galleries.position,
      audience: galleries.audience,
      palette: galleries.palette,
      photoCount: db.$count(photos, isInGallery),
      cover: { id: cover.id, thumbhash: cover.thumbhash },
    })
    .from(galleries)
    .leftJoinLateral(cover, sql`true`)
    .where(and(eq(galleries.petId, access.pet.id), isGalleryVisible(access.scope), where))
    .orderBy(galleries.position, galleries.createdAt);
  return rows.map((row) => ({
    ...row,
    cover: row.cover && createPhotoImage(context, access.userId, row.cover),
  }));
}
