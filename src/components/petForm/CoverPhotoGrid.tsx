import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { SignedImage } from '@/components/common/SignedImage';
import { Skeleton } from '@/components/common/Skeleton';
import { HStack } from '@/components/common/stacks';
import { Touchable } from '@/components/common/Touchable';
import { radii } from '@/design/tokens';
import { usePhotoListQuery } from '@/hooks/album';
import { describePhoto } from '@/i18n/describePhoto';
import type { Photo } from '@/network/generated';
import { loadNextPage } from '@/query/pagination';

interface CoverPhotoGridProps {
  petId: string;
  onSelect: (photo: Photo) => void;
}

export function CoverPhotoGrid({ petId, onSelect }: CoverPhotoGridProps): ReactElement {
  const { t } = useTranslation();
  const photosQuery = usePhotoListQuery(petId, {});

  function renderPhoto(photo: Photo): ReactElement {
    return (
      <Cell key={photo.id}>
        <Tile aria-label={describePhoto(photo)} onPress={() => onSelect(photo)}>
          <SignedImage image={photo} variant="thumbnail" />
        </Tile>
      </Cell>
    );
  }

  return (
    <QueryBoundary query={photosQuery} skeleton={<Skeleton aspectRatio={1} />}>
      {(photos) => (
        <>
          <HStack $wrap>{photos.filter(({ thumbhash }) => thumbhash).map(renderPhoto)}</HStack>
          <ErrorNotice error={photosQuery.error} />
          {photosQuery.hasNextPage && (
            <Button
              label={t('petForm.showOlder')}
              variant="outlined"
              isBusy={photosQuery.isFetchingNextPage}
              onPress={() => loadNextPage(photosQuery)}
            />
          )}
        </>
      )}
    </QueryBoundary>
  );
}

const Cell = styled.View`
  width: 33.33%;
  padding: 2px;
`;

const Tile = styled(Touchable)`
  aspect-ratio: 1;
  overflow: hidden;
  border-radius: ${radii.thumbnail}px;
`;
