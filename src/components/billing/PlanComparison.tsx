import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { HStack } from '@/components/common/stacks';
import { COMPACT_FONT_SCALE, spacing } from '@/design/tokens';
import { formatBytes, formatNumber } from '@/i18n/formatters';
import type { PlanLimits, PlanTable } from '@/network/generated';

import { PlanColumn } from './PlanColumn';
import { PlanComparisonRow } from './PlanComparisonRow';

const FEATURES = [
  { name: 'ownPets', getValue: (limits) => formatNumber(limits.ownPetCount) },
  { name: 'heldSeats', getValue: (limits) => formatNumber(limits.heldSeatCount) },
  { name: 'familySeats', getValue: (limits) => formatNumber(limits.givenSeatCounts.family) },
  { name: 'friendsSeats', getValue: (limits) => formatNumber(limits.givenSeatCounts.friends) },
  { name: 'storage', getValue: (limits) => formatBytes(limits.storageBytes) },
  { name: 'video', getValue: (limits) => limits.allowsVideo },
  { name: 'palettes', getValue: (limits) => formatNumber(limits.palettes.length) },
] as const satisfies { name: string; getValue: (limits: PlanLimits) => string | boolean }[];

interface PlanComparisonProps {
  plans: PlanTable;
}

export function PlanComparison({ plans }: PlanComparisonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Header $justify="flex-end" aria-hidden>
        <PlanColumn plan="free">
          <AppText
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {t('billing.plans.free')}
          </AppText>
        </PlanColumn>
        <PlanColumn plan="member">
          <Badge label={t('billing.plans.member')} />
        </PlanColumn>
      </Header>
      {FEATURES.map(({ name, getValue }) => (
        <PlanComparisonRow
          key={name}
          label={t(`billing.features.${name}`)}
          values={{ free: getValue(plans.free), member: getValue(plans.member) }}
        />
      ))}
    </>
  );
}

const Header = styled(HStack)`
  padding-bottom: ${spacing.xs}px;
`;
