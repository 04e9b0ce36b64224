import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ControlRow } from '@/components/common/ControlRow';
import { RowGroup } from '@/components/common/RowGroup';
import { Sheet } from '@/components/common/Sheet';
import { HStack, VStack } from '@/components/common/stacks';
import { useAccountQuery } from '@/hooks/account';
import { removeUploads, retryUploads } from '@/services/upload/uploadQueue';
import { isUploadActive, type Upload } from '@/stores/uploadStore';

import { ChooseGalleryButton } from './ChooseGalleryButton';
import { describeRefusal } from './describeRefusal';
import { isGalleryMissing, isUploadRetryable } from './uploadFailures';
import { UploadQueueRow } from './UploadQueueRow';

interface UploadQueueSheetProps {
  uploads: Upload[];
  onClose: () => void;
}

export function UploadQueueSheet({ uploads, onClose }: UploadQueueSheetProps): ReactElement {
  const { t } = useTranslation();
  const { data: account } = useAccountQuery();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const isActive = uploads.some(isUploadActive);
  const retryableUploads = uploads.filter(isUploadRetryable);
  const missingGalleryUploads = uploads.filter(isGalleryMissing);
  const canUpgrade = retryableUploads.some(
    ({ error, pet }) => describeRefusal(error, pet, account).canUpgrade,
  );

  const header = (
    <VStack>
      <HStack $justify="space-between" $wrap>
        <AppText variant="heading" role="heading">
          {t('upload.queue.title')}
        </AppText>
        <Button
          label={t(isActive ? 'upload.queue.cancelAll' : 'upload.queue.dismissAll')}
          variant={isActive ? 'dangerText' : 'text'}
          shape="compact"
          onPress={() => (isActive ? setIsConfirmingCancel(true) : removeUploads(uploads))}
        />
      </HStack>
      {isActive && (
        <AppText variant="caption" color="secondaryText">
          {t('upload.queue.hint')}
        </AppText>
      )}
    </VStack>
  );

  const footer = (retryableUploads.length > 0 || missingGalleryUploads.length > 0) && (
    <ControlRow>
      {retryableUploads.length > 0 && (
        <Button
          label={t('upload.queue.retryAll')}
          variant={canUpgrade || missingGalleryUploads.length > 0 ? 'outlined' : 'primary'}
          onPress={() => retryUploads(retryableUploads)}
        />
      )}
      {canUpgrade && (
        <Button label={t('common.upgrade')} onPress={() => router.navigate('/paywall')} />
      )}
      {missingGalleryUploads[0] && (
        <ChooseGalleryButton pet={missingGalleryUploads[0].pet} uploads={missingGalleryUploads} />
      )}
    </ControlRow>
  );

  return (
    <>
      <Sheet title={t('upload.queue.title')} header={header} footer={footer} onClose={onClose}>
        <RowGroup>
          {uploads.map((upload) => (
            <UploadQueueRow key={upload.id} upload={upload} account={account} />
          ))}
        </RowGroup>
      </Sheet>
      {isConfirmingCancel && (
        <ConfirmDialog
          icon="stop-circle-outline"
          title={t('upload.queue.stop.title')}
          message={t('upload.queue.stop.message')}
          confirmLabel={t('upload.queue.stop.confirm')}
          cancelLabel={t('upload.queue.stop.cancel')}
          isDestructive
          onConfirm={() => removeUploads(uploads)}
          onCancel={() => setIsConfirmingCancel(false)}
        />
      )}
    </>
  );
}
