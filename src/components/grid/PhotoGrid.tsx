import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement, type Ref } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { NextPageStatus } from '@/components/common/NextPageStatus';
import { PullToRefresh } from '@/components/common/PullToRefresh';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { VStack } from '@/components/common/stacks';
import { sizes } from '@/design/tokens';
import { buildGridItems, type GridItem } from '@/domain/gridLayout';
import { refreshPhotoList, resetPhotoList, type PhotoFilter } from '@/hooks/album';
import type { Pet, Photo } from '@/network/generated';
import { loadNextPage } from '@/query/pagination';
import type { SelectionStore } from '@/stores/selectionStore';

import { GridSkeleton } from './GridSkeleton';
import { MonthHeader } from './MonthHeader';
import { MonthSheet } from './MonthSheet';
import { SelectionToolbar } from './SelectionToolbar';
import { TileRow } from './TileRow';
import { useGridPhotos } from './useGridPhotos';

interface PhotoGridProps {
  ref?: Ref<FlashListRef<GridItem>>;
  pet: Pet;
  /** Keep this object stable: a new one re-renders every tile. */
  filter: PhotoFilter;
  selection: SelectionStore;
  isSelectable: boolean;
  header?: ReactElement;
  emptyState: ReactElement;
  onJumpToMonth: (month: string) => void;
  onScroll?: (offset: number) => void;
}

export function PhotoGrid({
  ref,
  pet,
  filter,
  selection,
  isSelectable,
  header,
  emptyState,
  onJumpToMonth,
  onScroll,
}: PhotoGridProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { query, photos, loadNewerPhotos } = useGridPhotos(pet.id, filter);
  const items = useMemo(() => buildGridItems(photos), [photos]);
  const isSelecting = useStore(selection, (state) => state.isSelecting);
  const [isMonthSheetOpen, setIsMonthSheetOpen] = useState(false);
  const [jumpCount, setJumpCount] = useState(0);

  const openViewer = useCallback(
    (photo: Photo) =>
      router.navigate({
        pathname: '/pets/[id]/viewer',
        params: {
          ...filter,
          // useLocalSearchParams decodes each value again after the router has decoded it.
          search: filter.search && encodeURIComponent(filter.search),
          id: photo.petId,
          photoId: photo.id,
        },
      }),
    [filter],
  );

  const renderItem = useCallback(
    ({ item }: { item: GridItem }) =>
      item.type === 'month' ? (
        <MonthHeader
          date={item.newestDate}
          birthday={pet.birthday}
          onPress={() => setIsMonthSheetOpen(true)}
        />
      ) : (
        <TileRow row={item} selection={selection} isSelectable={isSelectable} onOpen={openViewer} />
      ),
    [pet.birthday, selection, isSelectable, openViewer],
  );

  function jumpToMonth(month: string): void {
    // The list of an earlier jump to this month has grown upwards since.
    resetPhotoList(pet.id, { ...filter, month });
    setJumpCount(jumpCount + 1);
    onJumpToMonth(month);
  }

  return (
    <>
      <FlashList
        // A jump starts a new list at that month.
        key={`${filter.month}-${jumpCount}`}
        ref={ref}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryBoundary query={query} skeleton={<GridSkeleton />}>
            {() => emptyState}
          </QueryBoundary>
        }
        ListFooterComponent={
          <VStack $padding="md">
            <NextPageStatus query={query} />
          </VStack>
        }
        contentContainerStyle={{ paddingBottom: insets.bottom + sizes.tabBar }}
        refreshControl={
          <PullToRefresh
            onRefresh={() => refreshPhotoList(pet.id, filter)}
            progressViewOffset={insets.top}
          />
        }
        maintainVisibleContentPosition={{ disabled: filter.month === undefined }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={2}
        onStartReached={loadNewerPhotos}
        onScroll={({ nativeEvent }) => onScroll?.(nativeEvent.contentOffset.y)}
      />
      {isSelecting && <SelectionToolbar pet={pet} photos={photos} selection={selection} />}
      {isMonthSheetOpen && (
        <MonthSheet
          petId={pet.id}
          filter={filter}
          onSelect={jumpToMonth}
          onClose={() => setIsMonthSheetOpen(false)}
        />
      )}
    </>
  );
}
