import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlbumView } from '@/components/album/AlbumView';
import { SeatPreviewBanner } from '@/components/album/SeatPreviewBanner';
import { BannerFrame } from '@/components/common/BannerFrame';
import { Skeleton } from '@/components/common/Skeleton';
import { GridSkeleton } from '@/components/grid/GridSkeleton';
import { PetBoundary } from '@/components/pets/PetBoundary';
import { useRecordVisit } from '@/hooks/album';
import { usePetQuery } from '@/hooks/pets';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';

export default function AlbumScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, asSeatId } = useLocalSearchParams<{ id: string; asSeatId?: string }>();
  const { data: latestPet, refetch: refetchPet } = usePetQuery(id);
  const newPhotoCount = latestPet?.newPhotoCount ?? 0;
  const { mutate: recordVisit } = useRecordVisit(id);
  useRefetchOnFocus(refetchPet);

  useEffect(() => {
    if (newPhotoCount > 0) {
      recordVisit();
    }
  }, [newPhotoCount, recordVisit]);

  const skeleton = (
    <>
      <Skeleton aspectRatio={1.6} borderRadius={0} />
      <GridSkeleton />
    </>
  );
  return (
    <PetBoundary title={t('album.title')} skeleton={skeleton}>
      {(pet) => (
        <BannerFrame
          banner={asSeatId && <SeatPreviewBanner petId={id} seatId={asSeatId} />}
          tone="primary"
        >
          <AlbumView pet={pet} asSeatId={asSeatId} />
        </BannerFrame>
      )}
    </PetBoundary>
  );
}
