import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { PhotoThumbnail } from '@/components/common/PhotoThumbnail';
import { Row } from '@/components/common/Row';
import { VStack } from '@/components/common/stacks';
import { Touchable } from '@/components/common/Touchable';
import { TileMarks } from '@/components/grid/TileMarks';
import { joinDetails } from '@/domain/text';
import { useGallery } from '@/hooks/galleries';
import { useIsOnline } from '@/hooks/useIsOnline';
import { describePhoto } from '@/i18n/describePhoto';
import { formatTimeAgo } from '@/i18n/formatters';
import type { Photo } from '@/network/generated';

import { DecisionButtons } from './DecisionButtons';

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
  const gallery = useGallery(photo.petId, photo.galleryId);

  function openViewer(): void {
    router.navigate({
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
        <TileMarks photo={photo} isOffline={!isOnline} />
      </Touchable>
      <VStack $padding="md" $gap="sm">
        {photo.caption !== null && <AppText>{photo.caption}</AppText>}
        <DecisionButtons photo={photo} canApprove={canApprove} onReject={onReject} />
      </VStack>
    </Card>
  );
}
