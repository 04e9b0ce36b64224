import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import styled from 'styled-components/native';

import { Badge } from '@/components/common/Badge';
import { DashedCard } from '@/components/common/DashedCard';
import { Icon } from '@/components/common/Icon';
import { HStack } from '@/components/common/stacks';
import { Touchable } from '@/components/common/Touchable';
import { radii } from '@/design/tokens';
import { joinDetails } from '@/domain/text';
import { useLayoutTraits } from '@/hooks/useLayoutTraits';
import type { PickSource } from '@/platform/MediaPicker';

import { MediaPreview } from './MediaPreview';
import { PICK_SOURCE_ICONS, PICK_SOURCES } from './pickSources';
import type { UploadDraft } from './useUploadDrafts';

const TILE_SIZES = { narrow: 51, regular: 62 };
/** The selection ring and its gap, which also space the tiles. */
const RING_INSET = 4;
// The list takes only the width that it needs, so the add tiles follow it and stay in view.
const LIST_STYLE = { flexGrow: 0 };

interface DraftStripProps {
  drafts: UploadDraft[];
  selectedId: string;
  canPick: boolean;
  onSelect: (mediaId: string) => void;
  onPick: (source: PickSource) => void;
}

export function DraftStrip({
  drafts,
  selectedId,
  canPick,
  onSelect,
  onPick,
}: DraftStripProps): ReactElement {
  const { t } = useTranslation();
  const tileSize = TILE_SIZES[useLayoutTraits().isNarrow ? 'narrow' : 'regular'];
  const tileStyle = { width: tileSize, height: tileSize };
  const cellWidth = tileSize + 2 * RING_INSET;
  const listRef = useRef<FlatList<UploadDraft>>(null);
  const selectedIndex = drafts.findIndex(({ media }) => media.id === selectedId);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: Math.max(selectedIndex - 1, 0) * cellWidth });
  }, [selectedIndex, cellWidth]);

  function renderDraft({ item, index }: ListRenderItemInfo<UploadDraft>): ReactElement {
    const { media, refusal, captionError } = item;
    const errorText = refusal ? t('upload.refused') : captionError;
    const position = t('upload.position', { number: index + 1, total: drafts.length });
    return (
      <SelectionRing
        role="radio"
        aria-checked={media.id === selectedId}
        aria-label={joinDetails(
          `${t(`album.mediaTypes.${media.mediaType}`)} ${position}`,
          errorText,
        )}
        $isSelected={media.id === selectedId}
        hasHaptic
        onPress={() => onSelect(media.id)}
      >
        <Tile style={tileStyle}>
          <MediaPreview media={media} isThumbnail />
          {errorText !== undefined && <Badge tone="danger" icon="alert-circle" />}
          {!errorText && media.mediaType === 'video' && <Badge tone="scrim" icon="play" />}
        </Tile>
      </SelectionRing>
    );
  }

  return (
    <Container>
      <FlatList
        ref={listRef}
        horizontal
        data={drafts}
        keyExtractor={({ media }) => media.id}
        renderItem={renderDraft}
        getItemLayout={(_drafts, index) => ({
          index,
          length: cellWidth,
          offset: index * cellWidth,
        })}
        // Each tile reads an original file, so few are kept outside the viewport.
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={LIST_STYLE}
      />
      {canPick &&
        PICK_SOURCES.map((source) => (
          <AddTile
            key={source}
            aria-label={t(`upload.sources.${source}`)}
            onPress={() => onPick(source)}
            style={tileStyle}
          >
            <Icon name={PICK_SOURCE_ICONS[source]} size={22} />
          </AddTile>
        ))}
    </Container>
  );
}

const Container = styled(HStack)`
  margin: -${RING_INSET}px;
`;

const SelectionRing = styled(Touchable)<{ $isSelected: boolean }>`
  padding: ${RING_INSET / 2}px;
  border-width: ${RING_INSET / 2}px;
  border-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'transparent']};
  border-radius: ${radii.field + RING_INSET}px;
`;

const Tile = styled.View`
  align-items: flex-end;
  padding: 2px;
  overflow: hidden;
  border-radius: ${radii.field}px;
`;

const AddTile = styled(DashedCard)`
  align-items: center;
  justify-content: center;
  margin: ${RING_INSET}px;
  border-radius: ${radii.field}px;
`;
