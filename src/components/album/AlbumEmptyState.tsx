import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageState } from '@/components/common/MessageState';
import { VStack } from '@/components/common/stacks';
import type { PhotoFilter } from '@/hooks/album';
import type { Pet } from '@/network/generated';

import { AddPhotoButton } from './AddPhotoButton';

interface AlbumEmptyStateProps {
  pet: Pet;
  filter: PhotoFilter;
}

export function AlbumEmptyState({ pet, filter }: AlbumEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const ownerKind = filter.galleryId ? 'gallery' : 'own';
  const kind = pet.role === 'owner' ? ownerKind : 'shared';
  return (
    <VStack $align="center">
      <MessageState
        icon="images-outline"
        title={t(`album.empty.${kind}Title`)}
        message={t(`album.empty.${kind}Message`, { name: pet.name, ownerName: pet.ownerName })}
      />
      <AddPhotoButton pet={pet} filter={filter} />
    </VStack>
  );
}
