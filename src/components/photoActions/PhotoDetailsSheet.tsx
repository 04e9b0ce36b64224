import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import { Sheet } from '@/components/common/Sheet';
import { joinDetails } from '@/domain/text';
import { formatBytes, formatDate, formatTimeAgo } from '@/i18n/formatters';
import type { Pet, Photo } from '@/network/generated';

import { PhotoVisibility } from './PhotoVisibility';

interface PhotoDetailsSheetProps {
  pet: Pet;
  photo: Photo;
  onClose: () => void;
}

export function PhotoDetailsSheet({ pet, photo, onClose }: PhotoDetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  const takenTime = photo.takenTime
    ? formatDate(`${photo.takenDate}T${photo.takenTime}`, 'time')
    : undefined;
  const dimensions = photo.width !== null && `${photo.width} × ${photo.height}`;
  return (
    <Sheet title={t('viewer.details.title')} onClose={onClose}>
      <RowGroup>
        <Row
          icon="calendar-outline"
          title={formatDate(photo.takenDate, 'long')}
          subtitle={takenTime}
        />
        <Row
          leading={<Avatar name={photo.uploaderName} />}
          title={t('viewer.addedBy', { name: photo.uploaderName })}
          subtitle={formatTimeAgo(photo.createdAt)}
        />
        <Row
          icon={photo.mediaType === 'video' ? 'videocam-outline' : 'image-outline'}
          title={t(`album.mediaTypes.${photo.mediaType}`)}
          subtitle={joinDetails(dimensions, formatBytes(photo.sizeBytes))}
        />
      </RowGroup>
      {pet.capabilities.manage && <PhotoVisibility photo={photo} />}
    </Sheet>
  );
}
