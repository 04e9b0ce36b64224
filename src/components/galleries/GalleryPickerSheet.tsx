import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/common/ChoiceRow';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { RowGroup } from '@/components/common/RowGroup';
import { RowGroupSkeleton } from '@/components/common/RowGroupSkeleton';
import { Sheet } from '@/components/common/Sheet';
import { sizes } from '@/design/tokens';
import { useGalleryListQuery } from '@/hooks/galleries';
import type { Pet } from '@/network/generated';

import { GalleryThumbnail } from './GalleryThumbnail';

interface GalleryPickerSheetProps {
  pet: Pet;
  title: string;
  /** Null is "No gallery"; undefined marks no option. */
  selectedGalleryId?: string | null;
  onSelect: (galleryId: string | null) => void;
  onClose: () => void;
}

export function GalleryPickerSheet({
  pet,
  title,
  selectedGalleryId,
  onSelect,
  onClose,
}: GalleryPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const galleriesQuery = useGalleryListQuery(pet.id);

  function selectGallery(galleryId: string | null): void {
    onClose();
    onSelect(galleryId);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <QueryBoundary query={galleriesQuery} skeleton={<RowGroupSkeleton rowCount={3} />}>
        {(galleries) => (
          <RowGroup>
            {/* Only All shows a photo that is in no gallery. */}
            {(pet.capabilities.viewAll || galleries.length === 0) && (
              <ChoiceRow
                icon="albums-outline"
                title={t('galleries.none')}
                subtitle={t('galleries.noneHint')}
                isSelected={selectedGalleryId === null}
                onPress={() => selectGallery(null)}
              />
            )}
            {galleries.map((gallery) => (
              <ChoiceRow
                key={gallery.id}
                leading={<GalleryThumbnail gallery={gallery} size={sizes.iconTile} />}
                title={gallery.name}
                subtitle={t(`galleries.audiences.${gallery.audience}`)}
                isSelected={gallery.id === selectedGalleryId}
                onPress={() => selectGallery(gallery.id)}
              />
            ))}
          </RowGroup>
        )}
      </QueryBoundary>
    </Sheet>
  );
}
