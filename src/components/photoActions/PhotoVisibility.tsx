import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import { RowGroupSkeleton } from '@/components/common/RowGroupSkeleton';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useViewerListQuery } from '@/hooks/album';
import { useUpdatePhoto } from '@/hooks/photos';
import type { Person, Photo } from '@/network/generated';

interface PhotoVisibilityProps {
  photo: Photo;
}

/** Tells the owner who can see a photo. */
export function PhotoVisibility({ photo }: PhotoVisibilityProps): ReactElement {
  const { t } = useTranslation();
  const viewersQuery = useViewerListQuery(photo.petId, {
    galleryId: photo.galleryId ?? undefined,
    audience: photo.audience,
  });
  const updatePhoto = useUpdatePhoto(photo);

  function describeViewers(viewers: Person[]): string {
    const names =
      photo.status === 'pending'
        ? photo.uploaderName
        : viewers.map(({ displayName }) => displayName).join(', ');
    return names ? t('viewer.details.youAnd', { names }) : t('viewer.details.onlyYou');
  }

  return (
    <QueryBoundary query={viewersQuery} skeleton={<RowGroupSkeleton rowCount={2} />}>
      {(viewers) => (
        <RowGroup label={t('viewer.details.visibility')}>
          <Row icon="eye-outline" title={describeViewers(viewers)} />
          {photo.galleryId === null && (
            <SwitchRow
              icon="lock-closed-outline"
              title={t('galleries.audiences.family')}
              subtitle={t('viewer.details.familyOnlyHint')}
              isOn={photo.audience === 'family'}
              isDisabled={updatePhoto.isPending}
              onChange={(isOn) => updatePhoto.mutate({ audience: isOn ? 'family' : 'everyone' })}
            />
          )}
        </RowGroup>
      )}
    </QueryBoundary>
  );
}
