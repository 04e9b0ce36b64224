import type { AppContext } from '../../context.ts';
import type { PhotoRow } from '../../db/schema/photos.ts';
import { getPhotoAccess, getVisiblePhoto } from '../access/photoAccess.ts';
import type { SignedUrl, Variant } from './schemas.ts';
import { createMediaUrl } from './signedUrls.ts';
import { getFileExtension } from './variants.ts';

export async function authorizeVariant(
  context: AppContext,
  viewerId: string,
  photoId: string,
  variant: Variant,
): Promise<PhotoRow> {
  if (variant === 'download') {
    const { photo } = await getPhotoAccess(context, viewerId, photoId, 'download');
    return photo;
  }
  return getVisiblePhoto(context, viewerId, photoId);
}

export async function getPhotoUrl(
  context: AppContext,
  userId: string,
  photoId: string,
  variant: Variant,
): Promise<SignedUrl> {
  const photo = await authorizeVariant(context, userId, photoId, variant);
  return {
    ...createMediaUrl(context, userId, photo.id, variant),
    fileExtension: getFileExtension(photo, variant),
  };
}
