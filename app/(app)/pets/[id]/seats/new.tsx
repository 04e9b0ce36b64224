import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroupSkeleton } from '@/components/common/RowGroupSkeleton';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { InviteForm } from '@/components/invites/InviteForm';
import { StackHeader } from '@/components/navigation/StackHeader';
import { SeatListBoundary } from '@/components/seats/SeatListBoundary';
import { radii, sizes } from '@/design/tokens';

export default function NewInviteScreen(): ReactElement {
  const { t } = useTranslation();
  const {
    id,
    displayName = '',
    contact = '',
  } = useLocalSearchParams<{ id: string; displayName?: string; contact?: string }>();

  return (
    <Screen>
      <StackHeader title={t('invites.form.title')} exit="close" />
      <SeatListBoundary
        petId={id}
        skeleton={
          <>
            <Skeleton height={sizes.field} borderRadius={radii.field} />
            <RowGroupSkeleton rowCount={2} />
          </>
        }
      >
        {(pet, { usage }) => (
          <InviteForm pet={pet} usage={usage} defaultValues={{ displayName, contact }} />
        )}
      </SeatListBoundary>
    </Screen>
  );
}
