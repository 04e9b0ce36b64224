import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import type { PhotoFilter } from '@/hooks/album';
import type { Pet } from '@/network/generated';

interface AddPhotoButtonProps {
  pet: Pet;
  filter: PhotoFilter;
}

export function AddPhotoButton({ pet, filter }: AddPhotoButtonProps): ReactElement | null {
  const { t } = useTranslation();
  if (!pet.capabilities.upload || filter.asSeatId) {
    return null;
  }
  const params = { id: pet.id, galleryId: filter.galleryId };
  return (
    <Button
      label={t(pet.role === 'owner' ? 'pets.addPhoto' : 'album.contribute')}
      icon="add"
      shape="floating"
      onPress={() => router.navigate({ pathname: '/pets/[id]/upload', params })}
    />
  );
}
