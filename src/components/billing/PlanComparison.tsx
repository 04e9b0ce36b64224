import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { HStack, VStack } from '@/components/common/stacks';
import { COMPACT_FONT_SCALE, radii, spacing } from '@/design/tokens';
import { useLayoutTraits } from '@/hooks/useLayoutTraits';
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
  const { hasLargeText } = useLayoutTraits();
  return (
    <VStack $grow>
      {/* With large text the labels span all columns. */}
      {!hasLargeText && <MemberHighlight plan="member" />}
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
          <AppText
            variant="captionStrong"
            color="primary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {t('billing.plans.member')}
          </AppText>
        </PlanColumn>
      </Header>
      {FEATURES.map(({ name, getValue }) => (
        <PlanComparisonRow
          key={name}
          label={t(`billing.features.${name}`)}
          values={{ free: getValue(plans.free), member: getValue(plans.member) }}
        />
      ))}
    </VStack>
  );
}

const Header = styled(HStack)`
  padding: ${spacing.xs}px 0;
`;

const MemberHighlight = styled(PlanColumn)`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  border-radius: ${radii.field}px;
  background-color: ${({ theme }) => theme.colors.primaryTint};
`;
