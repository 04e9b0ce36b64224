import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import { definePreparedQuery, getSingleRow } from '../../db/database.ts';
import { galleries } from '../../db/schema/galleries.ts';
import { photos } from '../../db/schema/photos.ts';
import type { PetAccess } from '../access/petAccess.ts';
import { isGalleryVisible, isPhotoVisible, placeholderScope } from '../access/visibility.ts';
import { createPhotoImage } from '../media/signedUrls.ts';
import { newestFirst } from '../photos/order.ts';
import type { Gallery } from './schemas.ts';

const getGalleryListQuery = definePreparedQuery((db) => {
  const isInGallery = and(
    eq(photos.galleryId, galleries.id),
    eq(photos.status, 'approved'),
    isPhotoVisible(placeholderScope),
  );
  const cover = db
    .select({ id: photos.id, thumbhash: photos.thumbhash })
    .from(photos)
    .where(and(isInGallery, isNotNull(photos.thumbhash)))
    .orderBy(...newestFirst)
    .limit(1)
    .as('cover');

  return db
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
    .where(and(eq(galleries.petId, sql.placeholder('petId')), isGalleryVisible(placeholderScope)))
    .orderBy(galleries.position, galleries.createdAt)
    .prepare('list_galleries');
});

/** Reads the galleries that the viewer can see, with that viewer's counts and covers. */
export async function findGalleries(context: AppContext, access: PetAccess): Promise<Gallery[]> {
  const rows = await getGalleryListQuery(context.db).execute({
    ...access.scope,
    petId: access.pet.id,
  });
  return rows.map((row) => ({
    ...row,
    cover: row.cover && createPhotoImage(context, access.userId, row.cover),
  }));
}

export async function getGalleryById(
  context: AppContext,
  access: PetAccess,
  galleryId: string,
): Promise<Gallery> {
  const visibleGalleries = await findGalleries(context, access);
  return getSingleRow(visibleGalleries.filter(({ id }) => id === galleryId));
}
