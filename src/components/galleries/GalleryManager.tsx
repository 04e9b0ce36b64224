import { selectionAsync } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DraggableFlatList, {
  ScaleDecorator,
  type DragEndParams,
} from 'react-native-draggable-flatlist';
import { RefreshControl } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReadOnlyNotice } from '@/components/billing/ReadOnlyNotice';
import { DashedCard } from '@/components/common/DashedCard';
import { MessageState } from '@/components/common/MessageState';
import { PullToRefresh } from '@/components/common/PullToRefresh';
import { Row } from '@/components/common/Row';
import { SpotIllustration } from '@/components/common/SpotIllustration';
import { spacing } from '@/design/tokens';
import { moveItem } from '@/domain/arrays';
import { useReorderGalleries } from '@/hooks/galleries';
import type { Gallery, Pet } from '@/network/generated';
import { invalidatePet } from '@/query/invalidation';

import { GalleryCard } from './GalleryCard';
import { GallerySheet } from './GallerySheet';

// An active drag gesture cancels scrolling, pull to refresh and iOS's back swipe, so it must not
// activate until a long press has lifted a card.
const DRAG_ACTIVATION_DISTANCES = { idle: 10_000, lifted: 1 };

interface GalleryManagerProps {
  pet: Pet;
  savedGalleries: Gallery[];
}

export function GalleryManager({ pet, savedGalleries }: GalleryManagerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const reorderGalleries = useReorderGalleries(pet.id);
  // The new order shows while it is saved, and reverts if saving fails.
  const galleries = reorderGalleries.isPending ? reorderGalleries.variables : savedGalleries;
  const [sheet, setSheet] = useState<{ gallery?: Gallery } | null>(null);
  const [dragState, setDragState] = useState<'idle' | 'lifted'>('idle');
  const canEdit = pet.capabilities.edit;
  const createAction = {
    label: t('galleries.create'),
    icon: 'add',
    onPress: () => setSheet({}),
  } as const;

  /** Returns the handler that moves the edited gallery by `offset`, if it can move that way. */
  function createMoveHandler(offset: number): (() => void) | undefined {
    const index = galleries.findIndex(({ id }) => id === sheet?.gallery?.id);
    const canMove = canEdit && index >= 0 && galleries[index + offset] !== undefined;
    return canMove
      ? () => reorderGalleries.mutate(moveItem(galleries, index, index + offset))
      : undefined;
  }

  function handleDragBegin(): void {
    void selectionAsync();
    setDragState('lifted');
  }

  function handleDragEnd({ data, from, to }: DragEndParams<Gallery>): void {
    setDragState('idle');
    if (from !== to) {
      reorderGalleries.mutate(data);
    }
  }

  const createCard = (
    <DashedCard onPress={createAction.onPress}>
      <Row icon="add" title={createAction.label} subtitle={t('galleries.reorderHint')} />
    </DashedCard>
  );

  return (
    <>
      <DraggableFlatList
        data={galleries}
        keyExtractor={({ id }) => id}
        renderItem={({ item: gallery, drag }) => (
          <ScaleDecorator activeScale={1.03}>
            <GalleryCard
              gallery={gallery}
              onPress={() => setSheet({ gallery })}
              onDragStart={canEdit ? drag : undefined}
            />
          </ScaleDecorator>
        )}
        activationDistance={DRAG_ACTIVATION_DISTANCES[dragState]}
        onDragBegin={handleDragBegin}
        onPlaceholderIndexChange={() => void selectionAsync()}
        onDragEnd={handleDragEnd}
        refreshControl={
          <PullToRefresh
            component={RefreshControl}
            enabled={dragState === 'idle'}
            onRefresh={() => invalidatePet(pet.id)}
          />
        }
        ListHeaderComponent={canEdit ? null : <ReadOnlyNotice pet={pet} />}
        ListHeaderComponentStyle={{ marginBottom: spacing.md }}
        ListEmptyComponent={
          <MessageState
            illustration={<SpotIllustration name="box" />}
            title={t('galleries.emptyTitle')}
            message={t('galleries.emptyMessage', { name: pet.name })}
            action={canEdit ? createAction : undefined}
          />
        }
        ListFooterComponent={canEdit && galleries.length > 0 ? createCard : null}
        containerStyle={{ flex: 1 }}
        contentContainerStyle={{
          flexGrow: 1,
          padding: spacing.md,
          paddingBottom: insets.bottom + spacing.md,
        }}
      />
      {sheet && (
        <GallerySheet
          pet={pet}
          gallery={sheet.gallery}
          onMoveUp={createMoveHandler(-1)}
          onMoveDown={createMoveHandler(1)}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
