import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { ScreenBody } from '@/components/common/ScreenBody';
import { HeaderAction } from '@/components/navigation/HeaderAction';
import { TabHeader } from '@/components/navigation/TabHeader';
import { PetList } from '@/components/pets/PetList';
import { PetListSkeleton } from '@/components/pets/PetListSkeleton';
import { LostAlbumSheet } from '@/components/seats/LostAlbumSheet';
import { useAccountQuery } from '@/hooks/account';
import { usePetListQuery } from '@/hooks/pets';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { invalidateOverview } from '@/query/invalidation';

export default function MyPetsScreen(): ReactElement {
  const { t } = useTranslation();
  const petsQuery = usePetListQuery();
  const { data: account } = useAccountQuery();
  useRefetchOnFocus(invalidateOverview);

  return (
    <Screen>
      <TabHeader title={t('pets.title')}>
        <HeaderAction
          label={t('pets.join')}
          icon="ticket-outline"
          variant="tinted"
          onPress={() => router.navigate('/join')}
        />
        {account?.canAddPet && (
          <HeaderAction
            label={t('pets.addPet')}
            icon="add"
            variant="primary"
            onPress={() => router.navigate('/pets/new')}
          />
        )}
      </TabHeader>
      <ScreenBody hasTabBar onRefresh={invalidateOverview}>
        <QueryBoundary query={petsQuery} skeleton={<PetListSkeleton />}>
          {(pets) => <PetList pets={pets} account={account} />}
        </QueryBoundary>
      </ScreenBody>
      <LostAlbumSheet />
    </Screen>
  );
}
