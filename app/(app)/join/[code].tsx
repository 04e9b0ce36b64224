import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { RowGroupSkeleton } from '@/components/common/RowGroupSkeleton';
import { Screen } from '@/components/common/Screen';
import { ScreenBody } from '@/components/common/ScreenBody';
import { Skeleton } from '@/components/common/Skeleton';
import { VStack } from '@/components/common/stacks';
import { InviteErrorState } from '@/components/invites/InviteErrorState';
import { InviteOffer } from '@/components/invites/InviteOffer';
import { StackHeader } from '@/components/navigation/StackHeader';
import { useInviteQuery } from '@/hooks/invites';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';

export default function AcceptInviteScreen(): ReactElement {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams<{ code: string }>();
  const inviteQuery = useInviteQuery(code);
  useRefetchOnFocus(inviteQuery.refetch);

  return (
    <Screen>
      <StackHeader title={t('invites.title')} />
      {/* An error takes precedence, because an invite that loaded can be used or expire later. */}
      {inviteQuery.error ? (
        <ScreenBody>
          <InviteErrorState error={inviteQuery.error} onRetry={() => void inviteQuery.refetch()} />
        </ScreenBody>
      ) : (
        <QueryBoundary
          query={inviteQuery}
          skeleton={
            <VStack $padding="md" $gap="xl">
              <Card>
                <Skeleton aspectRatio={1.85} borderRadius={0} />
                <VStack $padding="md" $gap="sm" $align="center">
                  <Skeleton width="25%" height={22} />
                  <Skeleton width="70%" height={22} />
                  <Skeleton width="85%" height={14} />
                </VStack>
              </Card>
              <RowGroupSkeleton rowCount={3} />
            </VStack>
          }
        >
          {(invite) => <InviteOffer code={code} invite={invite} />}
        </QueryBoundary>
      )}
    </Screen>
  );
}
