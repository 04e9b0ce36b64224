import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { Button } from '@/components/common/Button';
import { UploadStatusBar } from '@/components/upload/UploadStatusBar';
import { radii, shadows, spacing } from '@/design/tokens';
import type { PhotoFilter } from '@/hooks/album';
import type { Pet } from '@/network/generated';

interface AlbumFooterProps {
  pet: Pet;
  filter: PhotoFilter;
  onReturnToLatest: () => void;
}

/** The controls that float over the bottom of the grid. */
export function AlbumFooter({ pet, filter, onReturnToLatest }: AlbumFooterProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { asSeatId, galleryId, month } = filter;

  return (
    <Container style={{ bottom: insets.bottom + spacing.md }}>
      {!asSeatId && <UploadStatusBar petId={pet.id} />}
      <Buttons>
        {month !== undefined && (
          <FloatingButton
            label={t('album.jump.latest')}
            icon="arrow-up"
            variant="outlined"
            onPress={onReturnToLatest}
          />
        )}
        {pet.capabilities.upload && !asSeatId && (
          <FloatingButton
            label={t(pet.role === 'owner' ? 'pets.addPhoto' : 'album.contribute')}
            icon="add"
            onPress={() =>
              router.push({ pathname: '/pets/[id]/upload', params: { id: pet.id, galleryId } })
            }
          />
        )}
      </Buttons>
    </Container>
  );
}

const Container = styled.View`
  position: absolute;
  left: ${spacing.md}px;
  right: ${spacing.md}px;
  gap: ${spacing.sm}px;
  pointer-events: box-none;
`;

const Buttons = styled.View`
  flex-flow: row wrap;
  justify-content: flex-end;
  gap: ${spacing.xs}px;
  pointer-events: box-none;
`;

const FloatingButton = styled(Button).attrs({ style: shadows.floating })`
  border-radius: ${radii.full}px;
`;
