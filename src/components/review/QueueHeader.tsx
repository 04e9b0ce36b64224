import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadOnlyNotice } from '@/components/billing/ReadOnlyNotice';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ControlRow } from '@/components/common/ControlRow';
import { Notice } from '@/components/common/Notice';
import { VStack } from '@/components/common/stacks';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Pet } from '@/network/generated';

interface QueueHeaderProps {
  pet: Pet;
  photoCount: number;
  onApproveAll: () => void;
  onRejectAll: () => void;
}

export function QueueHeader({
  pet,
  photoCount,
  onApproveAll,
  onRejectAll,
}: QueueHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <VStack $gap="sm">
      <ReadOnlyNotice pet={pet} />
      {!isOnline && <Notice icon="cloud-offline" tone="warning" message={t('review.offline')} />}
      <AppText color="secondaryText">{t('review.intro')}</AppText>
      {photoCount > 1 && (
        <ControlRow>
          <Button
            label={t('review.rejectAll')}
            variant="outlined"
            shape="compact"
            isDisabled={!isOnline}
            onPress={onRejectAll}
          />
          <Button
            label={t('review.approveAll')}
            variant="tinted"
            shape="compact"
            isDisabled={!isOnline || !pet.capabilities.edit}
            onPress={onApproveAll}
          />
        </ControlRow>
      )}
    </VStack>
  );
}
