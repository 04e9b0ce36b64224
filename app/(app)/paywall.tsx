import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { PaywallActions } from '@/components/billing/PaywallActions';
import { PaywallHeader } from '@/components/billing/PaywallHeader';
import { PaywallHero } from '@/components/billing/PaywallHero';
import { PlanComparison } from '@/components/billing/PlanComparison';
import { PlanComparisonSkeleton } from '@/components/billing/PlanComparisonSkeleton';
import { Card } from '@/components/common/Card';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { ScreenBody } from '@/components/common/ScreenBody';
import { spacing } from '@/design/tokens';
import { useAccountQuery } from '@/hooks/account';
import { usePetListQuery } from '@/hooks/pets';
import { usePlanTableQuery } from '@/hooks/plans';
import { useLayoutTraits } from '@/hooks/useLayoutTraits';

export default function PaywallScreen(): ReactElement {
  const { hasLargeText } = useLayoutTraits();
  const plansQuery = usePlanTableQuery();
  const { data: account } = useAccountQuery();
  const { data: pets } = usePetListQuery();

  // With large text, pinned actions would leave no room for the comparison.
  const areActionsPinned = !hasLargeText;
  const actions = !plansQuery.isLoadingError && <PaywallActions account={account} />;

  return (
    <Screen>
      <PaywallHeader />
      <ScreenBody footer={areActionsPinned && actions}>
        <PaywallHero
          pet={pets?.find(({ role }) => role === 'owner')}
          isMember={account?.plan === 'member'}
        />
        <ComparisonCard $grow={plansQuery.data !== undefined || plansQuery.isLoading}>
          <QueryBoundary
            query={plansQuery}
            skeleton={<PlanComparisonSkeleton />}
            isSkeletonFullHeight
          >
            {(plans) => <PlanComparison plans={plans} />}
          </QueryBoundary>
        </ComparisonCard>
        {!areActionsPinned && actions}
      </ScreenBody>
    </Screen>
  );
}

const ComparisonCard = styled(Card)`
  padding: ${spacing.xs}px ${spacing.xs}px ${spacing.xs}px ${spacing.md}px;
`;
