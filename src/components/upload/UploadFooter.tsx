import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { sumMediaBytes } from '@/domain/media/importedMedia';
import { joinDetails } from '@/domain/text';
import { useAccountQuery } from '@/hooks/account';
import { formatBytes } from '@/i18n/formatters';
import type { Pet } from '@/network/generated';
import { listAcceptedMedia } from '@/services/upload/uploadCheck';
import { sumQueuedBytes, useUploadStore } from '@/stores/uploadStore';

import type { UploadDraft } from './useUploadDrafts';

interface UploadFooterProps {
  pet: Pet;
  drafts: UploadDraft[];
  pendingImportCount: number;
  isBusy: boolean;
  onSubmit: () => void;
}

export function UploadFooter({
  pet,
  drafts,
  pendingImportCount,
  isBusy,
  onSubmit,
}: UploadFooterProps): ReactElement {
  const { t } = useTranslation();
  const { data: account } = useAccountQuery();
  const queuedBytes = useUploadStore(({ uploads }) => sumQueuedBytes(uploads, pet));
  const isOwner = pet.role === 'owner';
  const acceptedMedia = listAcceptedMedia(drafts);
  const refusedCount = drafts.length - acceptedMedia.length;
  const freeBytes =
    account && Math.max(account.limits.storageBytes - account.storageUsedBytes - queuedBytes, 0);
  const summary = joinDetails(
    refusedCount > 0 && t('upload.refusedCount', { count: refusedCount }),
    acceptedMedia.length > 0 && formatBytes(sumMediaBytes(acceptedMedia)),
    isOwner && freeBytes !== undefined && t('upload.storageLeft', { size: formatBytes(freeBytes) }),
  );

  return (
    <>
      <AppText variant="caption" color="secondaryText" align="center">
        {pendingImportCount > 0 ? t('upload.preparing', { count: pendingImportCount }) : summary}
      </AppText>
      <Button
        label={t(isOwner ? 'upload.add' : 'upload.send', { count: acceptedMedia.length })}
        isBusy={isBusy}
        isDisabled={acceptedMedia.length === 0}
        onPress={onSubmit}
      />
    </>
  );
}
