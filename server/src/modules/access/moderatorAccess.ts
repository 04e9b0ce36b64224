import { eq, sql } from 'drizzle-orm';

import type { Executor } from '../../db/database.ts';
import { photos, type PhotoRow } from '../../db/schema/photos.ts';
import { reports } from '../../db/schema/reports.ts';
import { users } from '../../db/schema/users.ts';
import { createNotFoundError } from '../../http/errors.ts';

export const isActiveModerator = sql<boolean>`(${users.isModerator} and not ${users.isSuspended})`;

/** Joins `photos` to `reports`. A moderator sees a photo only through an open report on it. */
export const isPhotoUnderReview = sql`
  ${photos.id} = ${reports.photoId} and ${reports.status} = 'open'`;

export async function getPhotoUnderReview(db: Executor, reportId: string): Promise<PhotoRow> {
  const [row] = await db
    .select({ photo: photos })
    .from(reports)
    .innerJoin(photos, isPhotoUnderReview)
    .where(eq(reports.id, reportId));
  if (!row) {
    throw createNotFoundError();
  }
  return row.photo;
}
