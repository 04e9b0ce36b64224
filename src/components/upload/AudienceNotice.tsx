import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import type { Pet } from '@/network/generated';

import { ViewerListNotice } from './ViewerListNotice';

interface AudienceNoticeProps {
  pet: Pet;
  galleryId: string | null;
}

/** Tells the owner who will see the photos, and a contributor that the owner approves them. */
export function AudienceNotice({ pet, galleryId }: AudienceNoticeProps): ReactElement {
  const { t } = useTranslation();
  if (pet.role === 'owner') {
    return <ViewerListNotice petId={pet.id} galleryId={galleryId} />;
  }
  const approvalText = t('upload.approvalFirst', { name: pet.ownerName });
  return (
    <Notice icon="shield-checkmark" message={`${approvalText} ${t('upload.locationPrivate')}`} />
  );
}
