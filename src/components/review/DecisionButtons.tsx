import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { Button } from '@/components/common/Button';
import { HStack } from '@/components/common/stacks';
import { useApprovePhotos } from '@/hooks/review';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Photo } from '@/network/generated';

interface DecisionButtonsProps {
  photo: Photo;
  canApprove: boolean;
  onReject: () => void;
}

export function DecisionButtons({
  photo,
  canApprove,
  onReject,
}: DecisionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const approvePhotos = useApprovePhotos(photo.petId);
  return (
    <HStack $gap="sm" $wrap>
      <DecisionButton
        label={t('review.reject')}
        variant="outlined"
        shape="compact"
        isDisabled={!isOnline || approvePhotos.isPending}
        onPress={onReject}
      />
      <DecisionButton
        label={t('review.approve')}
        icon="checkmark"
        shape="compact"
        isDisabled={!isOnline || !canApprove}
        isBusy={approvePhotos.isPending}
        onPress={() => approvePhotos.mutate([photo.id])}
      />
    </HStack>
  );
}

// Narrower than a ControlRow cell, so that both fit side by side on a 320 pt screen.
const DecisionButton = styled(Button)`
  flex-grow: 1;
  min-width: 45%;
`;
