import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { ClosedInviteState } from '@/components/invites/ClosedInviteState';
import { InviteResult } from '@/components/invites/InviteResult';
import { StackHeader } from '@/components/navigation/StackHeader';
import { SeatListBoundary } from '@/components/seats/SeatListBoundary';
import { radii } from '@/design/tokens';
import { getSeatState } from '@/domain/seats';

export default function InviteResultScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, seatId } = useLocalSearchParams<{ id: string; seatId: string }>();

  return (
    <Screen>
      <StackHeader title={t('invites.title')} exit="close" />
      <SeatListBoundary
        petId={id}
        skeleton={<Skeleton aspectRatio={0.7} borderRadius={radii.card} />}
      >
        {(pet, { items }) => {
          const seat = items.find((item) => item.id === seatId);
          return seat && getSeatState(seat) === 'invited' ? (
            <InviteResult pet={pet} seat={seat} />
          ) : (
            <ClosedInviteState pet={pet} seat={seat} />
          );
        }}
      </SeatListBoundary>
    </Screen>
  );
}
