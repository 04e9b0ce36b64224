import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GridSkeleton } from '@/components/grid/GridSkeleton';
import { PetBoundary } from '@/components/pets/PetBoundary';
import { SearchView } from '@/components/search/SearchView';

export default function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { asSeatId } = useLocalSearchParams<{ asSeatId?: string }>();
  return (
    <PetBoundary title={t('album.search.open')} skeleton={<GridSkeleton />}>
      {(pet) => <SearchView pet={pet} asSeatId={asSeatId} />}
    </PetBoundary>
  );
}
