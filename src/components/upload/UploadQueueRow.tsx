import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { ProgressBar } from '@/components/common/ProgressBar';
import { HStack, VStack } from '@/components/common/stacks';
import { radii, sizes, spacing } from '@/design/tokens';
import { sumMediaBytes } from '@/domain/media/importedMedia';
import { joinDetails } from '@/domain/text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLayoutTraits } from '@/hooks/useLayoutTraits';
import { formatBytes, formatDate } from '@/i18n/formatters';
import type { Account } from '@/network/generated';
import { removeUploads, retryUploads } from '@/services/upload/uploadQueue';
import { isUploadActive, type Upload } from '@/stores/uploadStore';

import { describeRefusal } from './describeRefusal';
import { MediaPreview } from './MediaPreview';
import { isGalleryMissing, isUploadRetryable } from './uploadFailures';

interface UploadQueueRowProps {
  upload: Upload;
  account: Account | undefined;
}

/** Memoized, so that one file's progress does not redraw a hundred rows. */
export const UploadQueueRow = memo(function UploadQueueRow({
  upload,
  account,
}: UploadQueueRowProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { hasLargeText } = useLayoutTraits();
  const { media, status, caption, isCover } = upload;
  const isActive = isUploadActive(upload);
  const name = isCover ? t('petForm.cover') : caption || formatDate(media.takenDate, 'medium');

  function describeStatus(): string {
    if (isGalleryMissing(upload)) {
      return t('upload.queue.galleryMissing');
    }
    if (status === 'failed' || status === 'duplicate') {
      return describeRefusal(upload.error, upload.pet, account).message;
    }
    if (isActive && !isOnline) {
      return t('upload.queue.offline');
    }
    return joinDetails(t(`upload.queue.statuses.${status}`), formatBytes(sumMediaBytes([media])));
  }

  return (
    <Container>
      {!hasLargeText && (
        <Thumbnail>
          <MediaPreview media={media} isThumbnail />
        </Thumbnail>
      )}
      <VStack $fill $gap={status === 'sending' ? 'xxs' : undefined}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {name}
        </AppText>
        {status === 'sending' ? (
          <ProgressBar label={joinDetails(name, describeStatus())} progress={upload.progress} />
        ) : (
          <AppText variant="caption" color={status === 'failed' ? 'danger' : 'secondaryText'}>
            {describeStatus()}
          </AppText>
        )}
      </VStack>
      {isUploadRetryable(upload) && (
        <IconButton
          icon="refresh"
          label={t('upload.queue.retry', { name })}
          onPress={() => retryUploads([upload])}
        />
      )}
      {status === 'done' ? (
        <VStack $padding="sm">
          <Icon name="checkmark-circle" color="success" />
        </VStack>
      ) : (
        <IconButton
          icon="close"
          variant="text"
          label={t(isActive ? 'upload.queue.cancel' : 'upload.queue.dismiss', { name })}
          onPress={() => removeUploads([upload])}
        />
      )}
    </Container>
  );
});

const Container = styled(HStack)`
  gap: ${spacing.xxs}px;
  padding: ${spacing.xs}px ${spacing.xxs}px ${spacing.xs}px ${spacing.sm}px;
`;

const Thumbnail = styled.View`
  width: ${sizes.touchTarget}px;
  height: ${sizes.touchTarget}px;
  margin-right: ${spacing.xs}px;
  overflow: hidden;
  border-radius: ${radii.thumbnail}px;
`;
