import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { PhotoThumbnail } from '@/components/common/PhotoThumbnail';
import { Row } from '@/components/common/Row';
import { HStack, VStack } from '@/components/common/stacks';
import { Touchable } from '@/components/common/Touchable';
import { TileMarks } from '@/components/grid/TileMarks';
import { joinDetails } from '@/domain/text';
import { useGallery } from '@/hooks/galleries';
import { useApprovePhotos } from '@/hooks/review';
import { useIsOnline } from '@/hooks/useIsOnline';
import { describePhoto } from '@/i18n/describePhoto';
import { formatTimeAgo } from '@/i18n/formatters';
import type { Photo } from '@/network/generated';

const MIN_ASPECT_RATIO = 5 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

/** The photo's own shape, within limits that keep a card's buttons on screen. */
function getCardAspectRatio({ width, height }: Photo): number {
  if (width === null || height === null) {
    return MAX_ASPECT_RATIO;
  }
  return Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

interface ContributionCardProps {
  photo: Photo;
  canApprove: boolean;
  onReject: () => void;
  onReport: () => void;
}

export function ContributionCard({
  photo,
  canApprove,
  onReject,
  onReport,
}: ContributionCardProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const approvePhotos = useApprovePhotos(photo.petId);
  const gallery = useGallery(photo.petId, photo.galleryId);

  function openViewer(): void {
    router.push({
      pathname: '/pets/[id]/viewer',
      params: { id: photo.petId, photoId: photo.id, status: 'pending' },
    });
  }

  return (
    <Card>
      <Row
        leading={<Avatar name={photo.uploaderName} />}
        title={photo.uploaderName}
        subtitle={joinDetails(formatTimeAgo(photo.createdAt), gallery?.name)}
        accessory={
          photo.capabilities.report && (
            <IconButton
              icon="flag-outline"
              label={t('viewer.report')}
              variant="text"
              onPress={onReport}
            />
          )
        }
      />
      <Touchable
        aria-label={describePhoto(photo)}
        onPress={openViewer}
        style={{ aspectRatio: getCardAspectRatio(photo) }}
      >
        <PhotoThumbnail image={photo} variant="preview" />
        {/* Every photo here is pending, so it is marked as it will be in the album. */}
        <TileMarks
          photo={{ ...photo, status: 'approved' }}
          isSelected={false}
          isOffline={!isOnline}
        />
      </Touchable>
      <VStack $padding="md" $gap="sm">
        {photo.caption !== null && <AppText>{photo.caption}</AppText>}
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
      </VStack>
    </Card>
  );
}

// Narrower than a ControlRow cell, so that both fit side by side on a 320 pt screen.
const DecisionButton = styled(Button)`
  flex-grow: 1;
  min-width: 45%;
`;
