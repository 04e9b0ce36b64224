import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { VStack } from '@/components/common/stacks';
import { GalleryManager } from '@/components/galleries/GalleryManager';
import { StackHeader } from '@/components/navigation/StackHeader';
import { radii } from '@/design/tokens';
import { useGalleryListQuery } from '@/hooks/galleries';
import { usePetQuery } from '@/hooks/pets';

const skeleton = (
  <VStack $gap="sm" $padding="md">
    {[0, 1, 2].map((index) => (
      <Skeleton key={index} height={92} borderRadius={radii.card} />
    ))}
  </VStack>
);

export default function GalleriesScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const petQuery = usePetQuery(id);
  const galleriesQuery = useGalleryListQuery(id);
  return (
    <Screen>
      <StackHeader title={t('galleries.title')} />
      <QueryBoundary query={petQuery} skeleton={skeleton}>
        {(pet) => (
          <QueryBoundary query={galleriesQuery} skeleton={skeleton}>
            {(galleries) => <GalleryManager pet={pet} savedGalleries={galleries} />}
          </QueryBoundary>
        )}
      </QueryBoundary>
    </Screen>
  );
}
