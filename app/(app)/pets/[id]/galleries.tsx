import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { RowSkeleton } from '@/components/common/RowSkeleton';
import { Screen } from '@/components/common/Screen';
import { VStack } from '@/components/common/stacks';
import { GALLERY_THUMBNAIL_SIZE } from '@/components/galleries/GalleryCard';
import { GalleryManager } from '@/components/galleries/GalleryManager';
import { StackHeader } from '@/components/navigation/StackHeader';
import { useGalleryListQuery } from '@/hooks/galleries';
import { usePetQuery } from '@/hooks/pets';

const skeleton = (
  <VStack $gap="sm" $padding="md">
    {[0, 1, 2].map((index) => (
      <Card key={index}>
        <RowSkeleton tileSize={GALLERY_THUMBNAIL_SIZE} />
      </Card>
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
