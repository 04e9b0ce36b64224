import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { RowGroupSkeleton } from '@/components/common/RowGroupSkeleton';
import { Screen } from '@/components/common/Screen';
import { ScreenBody } from '@/components/common/ScreenBody';
import { Skeleton } from '@/components/common/Skeleton';
import { StackHeader } from '@/components/navigation/StackHeader';
import { SeatListBoundary } from '@/components/seats/SeatListBoundary';
import { SeatOverview } from '@/components/seats/SeatOverview';
import { radii } from '@/design/tokens';
import { invalidatePet } from '@/query/invalidation';

export default function ManageSeatsScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <Screen>
      <StackHeader title={t('seats.title')} />
      <SeatListBoundary
        petId={id}
        skeleton={
          <>
            <Skeleton height={104} borderRadius={radii.card} />
            <RowGroupSkeleton rowCount={3} />
          </>
        }
      >
        {(pet, seatList) => (
          <ScreenBody
            onRefresh={() => invalidatePet(id)}
            footer={
              pet.capabilities.edit && (
                <Button
                  label={t('seats.invite')}
                  icon="person-add-outline"
                  onPress={() => router.navigate(`/pets/${id}/seats/new`)}
                />
              )
            }
          >
            <SeatOverview pet={pet} seatList={seatList} />
          </ScreenBody>
        )}
      </SeatListBoundary>
    </Screen>
  );
}
