import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ControlRow } from '@/components/common/ControlRow';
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
    <ControlRow>
      <Button
        label={t('review.reject')}
        variant="outlined"
        shape="compact"
        isDisabled={!isOnline || approvePhotos.isPending}
        onPress={onReject}
      />
      <Button
        label={t('review.approve')}
        icon="checkmark"
        shape="compact"
        isDisabled={!isOnline || !canApprove}
        isBusy={approvePhotos.isPending}
        onPress={() => approvePhotos.mutate([photo.id])}
      />
    </ControlRow>
  );
}
