import { describeError } from '@/i18n/describeError';
import { i18n } from '@/i18n/i18n';
import { getErrorCode } from '@/network/errors';
import type { Account, Pet } from '@/network/generated';

interface RefusalText {
  message: string;
  canUpgrade: boolean;
}

/** A contributor reads only that the album is full or takes photos only, never the owner's plan. */
export function describeRefusal(error: unknown, pet: Pet, account?: Account): RefusalText {
  const code = getErrorCode(error);
  const isFull = code === 'quota_exceeded';
  if (!isFull && code !== 'media_type_not_in_plan') {
    return { message: describeError(error), canUpgrade: false };
  }
  if (pet.role !== 'owner') {
    return {
      message: i18n.t(isFull ? 'upload.albumFull' : 'upload.photosOnly'),
      canUpgrade: false,
    };
  }
  if (isFull && account?.plan === 'member') {
    return { message: i18n.t('upload.storageFull'), canUpgrade: false };
  }
  return { message: describeError(error), canUpgrade: true };
}
