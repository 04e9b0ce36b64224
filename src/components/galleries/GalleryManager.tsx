import { selectionAsync } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DraggableFlatList, { ScaleDecorator } from 'react-native-draggable-flatlist';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReadOnlyNotice } from '@/components/billing/ReadOnlyNotice';
import { DashedCard } from '@/components/common/DashedCard';
import { MessageState } from '@/components/common/MessageState';
import { Row } from '@/components/common/Row';
import { spacing } from '@/design/tokens';
import { moveItem } from '@/domain/arrays';
import { useReorderGalleries } from '@/hooks/galleries';
import type { Gallery, Pet } from '@/network/generated';

import { GalleryCard } from './GalleryCard';
import { GallerySheet } from './GallerySheet';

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
        activationDistance={1}
        onDragBegin={() => void selectionAsync()}
        onPlaceholderIndexChange={() => void selectionAsync()}
        onDragEnd={({ data, from, to }) => from !== to && reorderGalleries.mutate(data)}
        ListHeaderComponent={canEdit ? null : <ReadOnlyNotice pet={pet} />}
        ListHeaderComponentStyle={{ marginBottom: spacing.md }}
        ListEmptyComponent={
          <MessageState
            icon="albums-outline"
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
