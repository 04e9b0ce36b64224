import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { Button } from '@/components/common/Button';
import { UploadStatusBar } from '@/components/upload/UploadStatusBar';
import { spacing } from '@/design/tokens';
import { usePhotoListQuery, type PhotoFilter } from '@/hooks/album';
import type { Pet } from '@/network/generated';

import { AddPhotoButton } from './AddPhotoButton';

interface AlbumFooterProps {
  pet: Pet;
  filter: PhotoFilter;
  onReturnToLatest: () => void;
}

/** The controls that float over the bottom of the grid. */
export function AlbumFooter({ pet, filter, onReturnToLatest }: AlbumFooterProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { data: photos = [] } = usePhotoListQuery(pet.id, filter);
  const { asSeatId, month } = filter;

  return (
    <Container style={{ bottom: insets.bottom + spacing.md }}>
      {!asSeatId && <UploadStatusBar petId={pet.id} />}
      <Buttons>
        {month !== undefined && (
          <Button
            label={t('album.jump.latest')}
            icon="arrow-up"
            variant="outlined"
            shape="floating"
            onPress={onReturnToLatest}
          />
        )}
        {photos.length > 0 && <AddPhotoButton pet={pet} filter={filter} />}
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
