import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useStore } from 'zustand';

import { PhotoThumbnail } from '@/components/common/PhotoThumbnail';
import { Touchable } from '@/components/common/Touchable';
import type { TileFrame } from '@/domain/gridLayout';
import { useIsOnline } from '@/hooks/useIsOnline';
import { describePhoto } from '@/i18n/describePhoto';
import type { Photo } from '@/network/generated';
import { showToast } from '@/services/toasts';
import { MAX_SELECTION_SIZE, type SelectionStore } from '@/stores/selectionStore';

import { SelectionMark } from './SelectionMark';
import { TileMarks } from './TileMarks';

// The 400 px thumbnail is sharp up to this width in points.
const MAX_THUMBNAIL_WIDTH = 150;

export interface PhotoTileProps {
  photo: Photo;
  frame: TileFrame;
  selection: SelectionStore;
  isSelectable: boolean;
  onOpen: (photo: Photo) => void;
}

export function PhotoTile({
  photo,
  frame,
  selection,
  isSelectable,
  onOpen,
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = !useIsOnline();
  const isSelected = useStore(selection, (state) => state.selectedIds.includes(photo.id));

  function toggleSelection(): void {
    void selectionAsync();
    if (!selection.getState().togglePhoto(photo.id)) {
      showToast(t('album.selection.limit', { max: MAX_SELECTION_SIZE }), 'error');
    }
  }

  return (
    <Container
      aria-label={describePhoto(
        photo,
        isOffline && t('album.marks.offline'),
        isSelected && t('album.marks.selected'),
      )}
      onPress={() => (selection.getState().isSelecting ? toggleSelection() : onOpen(photo))}
      onLongPress={isSelectable ? toggleSelection : undefined}
      style={frame}
    >
      <PhotoThumbnail
        image={photo}
        variant={frame.width > MAX_THUMBNAIL_WIDTH ? 'preview' : 'thumbnail'}
      />
      <TileMarks
        photo={photo}
        hasPendingMark={photo.status === 'pending'}
        isSelected={isSelected}
        selectionMark={<SelectionMark selection={selection} isSelected={isSelected} />}
        isOffline={isOffline}
      />
    </Container>
  );
}

const Container = styled(Touchable)`
  position: absolute;
  background-color: ${({ theme }) => theme.colors.divider};
`;
