import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { PaletteFill } from '@/components/common/PaletteFill';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import { HStack, VStack } from '@/components/common/stacks';
import { radii, spacing } from '@/design/tokens';
import { useKeepGroupsQuery } from '@/hooks/plans';
import { useLayoutTraits } from '@/hooks/useLayoutTraits';
import { formatBytes } from '@/i18n/formatters';
import type { Account } from '@/network/generated';

interface PlanCardProps {
  account: Account;
}

/** The plan and its storage use, followed by whatever the plan currently blocks. */
export function PlanCard({ account }: PlanCardProps): ReactElement {
  const { t } = useTranslation();
  const { data: keepGroups = [] } = useKeepGroupsQuery();

  const { plan, storageUsedBytes, limits } = account;
  const excessBytes = storageUsedBytes - limits.storageBytes;
  const limit = formatBytes(limits.storageBytes);
  const { isNarrow, hasLargeText } = useLayoutTraits();
  const isStacked = isNarrow || hasLargeText;
  const planButton = (
    <PlanButton
      label={plan === 'free' ? t('common.upgrade') : t('billing.card.manage')}
      variant="highlight"
      shape="pill"
      onPress={() => router.navigate('/paywall')}
    />
  );

  return (
    <VStack $gap="sm">
      <Container $gap="sm" $padding="md">
        <PaletteFill palette="teal" />
        <HStack $gap="sm">
          <VStack $fill>
            <AppText variant="heading" color="onMedia" role="heading">
              {t(`billing.card.title.${plan}`)}
            </AppText>
            <AppText variant="caption" color="onMedia">
              {t('billing.card.usage', { used: formatBytes(storageUsedBytes), limit })}
            </AppText>
          </VStack>
          {!isStacked && planButton}
        </HStack>
        <ProgressBar
          label={t('billing.card.usageLabel')}
          progress={storageUsedBytes / limits.storageBytes}
          color="highlight"
          trackColor="mediaControl"
        />
        {isStacked && planButton}
      </Container>
      {excessBytes > 0 && (
        <Notice
          icon="alert-circle"
          tone="warning"
          message={t('billing.card.overQuota', { excess: formatBytes(excessBytes), limit })}
        />
      )}
      {keepGroups.length > 0 && (
        <RowGroup>
          <Row
            icon="lock-closed-outline"
            tone="warning"
            title={t('billing.keep.title')}
            subtitle={t('billing.card.readOnly')}
            onPress={() => router.navigate('/keep')}
          />
        </RowGroup>
      )}
    </VStack>
  );
}

const Container = styled(VStack)`
  overflow: hidden;
  border-radius: ${radii.card}px;
  background-color: ${({ theme }) => theme.colors.brand};
`;

const PlanButton = styled(Button)`
  padding-horizontal: ${spacing.md}px;
`;
