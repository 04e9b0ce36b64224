import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/common/SelectField';
import { useGallery } from '@/hooks/galleries';
import type { Pet } from '@/network/generated';

import { GalleryPickerSheet } from './GalleryPickerSheet';

interface GalleryFieldProps {
  pet: Pet;
  galleryId: string | null;
  onChange: (galleryId: string | null) => void;
}

export function GalleryField({ pet, galleryId, onChange }: GalleryFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const gallery = useGallery(pet.id, galleryId);
  return (
    <>
      <SelectField
        label={t('galleries.field')}
        value={gallery?.name}
        placeholder={t('galleries.none')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <GalleryPickerSheet
          pet={pet}
          title={t('galleries.choose')}
          selectedGalleryId={galleryId}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
