import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import { Sheet } from '@/components/common/Sheet';
import { PICK_SOURCE_ICONS, PICK_SOURCES } from '@/components/upload/pickSources';
import type { Pet, Photo } from '@/network/generated';
import type { PickSource } from '@/platform/MediaPicker';

import { CoverPhotoGrid } from './CoverPhotoGrid';
import type { CoverChoice } from './useCoverChoice';

interface CoverSourceSheetProps {
  pet?: Pet;
  choice: CoverChoice;
  onClose: () => void;
}

export function CoverSourceSheet({ pet, choice, onClose }: CoverSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isBrowsingAlbum, setIsBrowsingAlbum] = useState(false);

  function pickNewMedia(source: PickSource): void {
    onClose();
    choice.pickNewMedia(source);
  }

  function setAlbumPhoto(photo?: Photo): void {
    onClose();
    choice.setAlbumPhoto(photo);
  }

  return (
    <Sheet title={t('petForm.cover')} onClose={onClose}>
      {pet && isBrowsingAlbum ? (
        <CoverPhotoGrid petId={pet.id} onSelect={setAlbumPhoto} />
      ) : (
        <RowGroup>
          {pet?.cover && (
            <Row
              icon="paw-outline"
              title={t('petForm.chooseFromAlbum')}
              onPress={() => setIsBrowsingAlbum(true)}
            />
          )}
          {PICK_SOURCES.map((source) => (
            <Row
              key={source}
              icon={PICK_SOURCE_ICONS[source]}
              title={t(`upload.sources.${source}`)}
              onPress={() => pickNewMedia(source)}
            />
          ))}
          {choice.hasChanged && (
            <Row icon="arrow-undo-outline" title={t('petForm.undoCover')} onPress={setAlbumPhoto} />
          )}
        </RowGroup>
      )}
    </Sheet>
  );
}
