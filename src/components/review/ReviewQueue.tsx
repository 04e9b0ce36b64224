import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MessageState } from '@/components/common/MessageState';
import { NextPageStatus } from '@/components/common/NextPageStatus';
import { PullToRefresh } from '@/components/common/PullToRefresh';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { SpotIllustration } from '@/components/common/SpotIllustration';
import { ReportSheet } from '@/components/reports/ReportSheet';
import { spacing } from '@/design/tokens';
import { refreshPhotoList, usePhotoListQuery } from '@/hooks/album';
import type { Pet, Photo } from '@/network/generated';
import { loadNextPage } from '@/query/pagination';

import { ApproveAllDialog } from './ApproveAllDialog';
import { ContributionCard } from './ContributionCard';
import { QueueHeader } from './QueueHeader';
import { QueueSkeleton } from './QueueSkeleton';
import { RejectDialog } from './RejectDialog';

const PENDING_FILTER = { status: 'pending' } as const;

/** A dialog keeps the ids that were listed when it opened, so a later arrival is not included. */
type Overlay =
  { name: 'approve' | 'reject'; photoIds: string[] } | { name: 'report'; photo: Photo };

interface ReviewQueueProps {
  pet: Pet;
}

export function ReviewQueue({ pet }: ReviewQueueProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const query = usePhotoListQuery(pet.id, PENDING_FILTER);
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const photos = query.data ?? [];
  const photoIds = photos.map(({ id }) => id);
  const closeOverlay = (): void => setOverlay(null);

  return (
    <>
      <FlatList
        data={photos}
        renderItem={({ item: photo }) => (
          <ContributionCard
            photo={photo}
            canApprove={pet.capabilities.edit}
            onReject={() => setOverlay({ name: 'reject', photoIds: [photo.id] })}
            onReport={() => setOverlay({ name: 'report', photo })}
          />
        )}
        ListHeaderComponent={
          photos.length > 0 ? (
            <QueueHeader
              pet={pet}
              photoCount={photos.length}
              onApproveAll={() => setOverlay({ name: 'approve', photoIds })}
              onRejectAll={() => setOverlay({ name: 'reject', photoIds })}
            />
          ) : null
        }
        ListEmptyComponent={
          <QueryBoundary query={query} skeleton={<QueueSkeleton />}>
            {() => (
              <MessageState
                illustration={<SpotIllustration name="campfire" />}
                title={t('review.emptyTitle')}
                message={t('review.emptyMessage')}
                action={{
                  label: t('review.backToAlbum'),
                  onPress: () => router.dismissTo(`/pets/${pet.id}`),
                }}
              />
            )}
          </QueryBoundary>
        }
        ListFooterComponent={<NextPageStatus query={query} />}
        initialNumToRender={3}
        onEndReached={() => loadNextPage(query)}
        refreshControl={
          <PullToRefresh onRefresh={() => refreshPhotoList(pet.id, PENDING_FILTER)} />
        }
        contentContainerStyle={{
          flexGrow: 1,
          gap: spacing.sm,
          padding: spacing.md,
          paddingBottom: insets.bottom + spacing.md,
        }}
      />
      {overlay?.name === 'approve' && (
        <ApproveAllDialog petId={pet.id} photoIds={overlay.photoIds} onClose={closeOverlay} />
      )}
      {overlay?.name === 'reject' && (
        <RejectDialog petId={pet.id} photoIds={overlay.photoIds} onClose={closeOverlay} />
      )}
      {overlay?.name === 'report' && <ReportSheet photo={overlay.photo} onClose={closeOverlay} />}
    </>
  );
}
