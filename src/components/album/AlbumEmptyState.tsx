import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageState } from '@/components/common/MessageState';
import type { Pet } from '@/network/generated';

interface AlbumEmptyStateProps {
  pet: Pet;
  isGallery: boolean;
}

export function AlbumEmptyState({ pet, isGallery }: AlbumEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const ownerKind = isGallery ? 'gallery' : 'own';
  const kind = pet.role === 'owner' ? ownerKind : 'shared';
  return (
    <MessageState
      icon="images-outline"
      title={t(`album.empty.${kind}Title`)}
      message={t(`album.empty.${kind}Message`, { name: pet.name, ownerName: pet.ownerName })}
    />
  );
}
