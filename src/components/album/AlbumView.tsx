import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { useStore } from 'zustand';

import { ReadOnlyNotice } from '@/components/billing/ReadOnlyNotice';
import { Screen } from '@/components/common/Screen';
import { PhotoGrid } from '@/components/grid/PhotoGrid';
import { SelectionHeader } from '@/components/grid/SelectionHeader';
import { spacing } from '@/design/tokens';
import type { GridItem } from '@/domain/gridLayout';
import { useGalleryListQuery } from '@/hooks/galleries';
import type { Pet } from '@/network/generated';
import { createSelectionStore } from '@/stores/selectionStore';

import { AlbumCover } from './AlbumCover';
import { AlbumEmptyState } from './AlbumEmptyState';
import { AlbumFooter } from './AlbumFooter';
import { AlbumHeader } from './AlbumHeader';
import { GALLERY_TABS_HEIGHT, GalleryTabs } from './GalleryTabs';
import { MemoryCard } from './MemoryCard';
import { OwnerActions } from './OwnerActions';
import { useCollapsingCover } from './useCollapsingCover';

interface AlbumViewProps {
  pet: Pet;
  /** Set while the owner previews this seat. */
  asSeatId: string | undefined;
}

export function AlbumView({ pet, asSeatId }: AlbumViewProps): ReactElement {
  const gridRef = useRef<FlashListRef<GridItem>>(null);
  const cover = useCollapsingCover();
  const [selection] = useState(createSelectionStore);
  const isSelecting = useStore(selection, (state) => state.isSelecting);
  const isSelectable = !pet.isDemo && !asSeatId && pet.photoCount + pet.pendingPhotoCount > 0;

  const { data: galleries = [] } = useGalleryListQuery(pet.id, asSeatId);
  const [selectedGalleryId, setSelectedGalleryId] = useState<string>();
  const defaultGallery = pet.capabilities.viewAll ? undefined : galleries[0];
  const gallery = galleries.find(({ id }) => id === selectedGalleryId) ?? defaultGallery;
  const galleryId = gallery?.id;
  const [month, setMonth] = useState<string>();
  const filter = useMemo(() => ({ galleryId, month, asSeatId }), [galleryId, month, asSeatId]);

  /** A list that starts at a month has no cover, as if it had scrolled far past it. */
  function jumpToMonth(newMonth: string | undefined): void {
    selection.getState().endSelection();
    setMonth(newMonth);
    cover.handleScroll(newMonth ? Infinity : 0);
  }

  function selectGallery(newGalleryId: string | undefined): void {
    selection.getState().endSelection();
    setSelectedGalleryId(newGalleryId);
    if (month) {
      jumpToMonth(undefined);
    } else if (cover.areTabsPinned) {
      gridRef.current?.scrollToOffset({ offset: cover.getPinnedOffset(), animated: false });
    }
  }

  const hasTabs = galleries.length > 0 || pet.photoCount > 0;
  const tabsHeight = hasTabs ? GALLERY_TABS_HEIGHT : 0;
  const tabs = hasTabs && (
    <GalleryTabs
      galleries={galleries}
      hasAllTab={pet.capabilities.viewAll}
      selectedGalleryId={galleryId}
      onSelectGallery={selectGallery}
      onStartSelection={
        isSelectable && !isSelecting ? selection.getState().startSelection : undefined
      }
    />
  );

  const profile = (
    <View>
      <AlbumCover pet={pet} height={cover.coverHeight} palette={gallery?.palette} />
      {pet.readOnlyReason && !pet.isDemo && !asSeatId && (
        <NoticeSlot>
          <ReadOnlyNotice pet={pet} />
        </NoticeSlot>
      )}
      {pet.capabilities.manage && <OwnerActions pet={pet} />}
      <View onLayout={cover.handleTabsLayout} style={{ height: tabsHeight }}>
        {!cover.areTabsPinned && tabs}
      </View>
      {!asSeatId && gallery === defaultGallery && <MemoryCard pet={pet} />}
    </View>
  );

  return (
    <Screen>
      <TopOverlay>
        {isSelecting ? (
          <SelectionHeader selection={selection} />
        ) : (
          <AlbumHeader
            pet={pet}
            asSeatId={asSeatId}
            collapseProgress={cover.collapseProgress}
            isCollapsed={cover.isCollapsed}
          />
        )}
        {cover.areTabsPinned && tabs}
      </TopOverlay>
      <PhotoGrid
        ref={gridRef}
        pet={pet}
        filter={filter}
        selection={selection}
        isSelectable={isSelectable}
        header={month ? <View style={{ height: cover.headerHeight + tabsHeight }} /> : profile}
        emptyState={<AlbumEmptyState pet={pet} filter={filter} />}
        onJumpToMonth={jumpToMonth}
        onScroll={month ? undefined : cover.handleScroll}
      />
      {!isSelecting && (
        <AlbumFooter pet={pet} filter={filter} onReturnToLatest={() => jumpToMonth(undefined)} />
      )}
    </Screen>
  );
}

const TopOverlay = styled.View`
  position: absolute;
  top: 0;
  left: 0;
  right: 0;
  z-index: 1;
`;

const NoticeSlot = styled.View`
  padding: ${spacing.sm}px ${spacing.md}px 0;
`;
