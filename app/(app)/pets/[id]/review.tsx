import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { VStack } from '@/components/common/stacks';
import { StackHeader } from '@/components/navigation/StackHeader';
import { QueueSkeleton } from '@/components/review/QueueSkeleton';
import { ReviewQueue } from '@/components/review/ReviewQueue';
import { usePetQuery } from '@/hooks/pets';

export default function ReviewQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const petQuery = usePetQuery(id);

  return (
    <Screen>
      <StackHeader title={t('review.title')} />
      <QueryBoundary
        query={petQuery}
        skeleton={
          <VStack $padding="md" $gap="md">
            <QueueSkeleton />
          </VStack>
        }
      >
        {(pet) => <ReviewQueue pet={pet} />}
      </QueryBoundary>
    </Screen>
  );
}
