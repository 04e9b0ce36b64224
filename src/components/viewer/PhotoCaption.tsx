import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { IconButton } from '@/components/common/IconButton';
import { HStack, VStack } from '@/components/common/stacks';
import { COMPACT_FONT_SCALE } from '@/design/tokens';
import { joinDetails } from '@/domain/text';
import { useGallery } from '@/hooks/galleries';
import type { Photo } from '@/network/generated';

import type { ClipPlayer } from './useClipPlayer';

interface PhotoCaptionProps {
  photo: Photo;
  clip: ClipPlayer;
}

export function PhotoCaption({ photo, clip }: PhotoCaptionProps): ReactElement {
  const { t } = useTranslation();
  const gallery = useGallery(photo.petId, photo.galleryId);
  return (
    <HStack $gap="sm">
      <VStack $fill $gap="xxs" $align="flex-start">
        {clip.status === 'failed' && (
          <Badge tone="danger" icon="alert-circle" label={t('viewer.playbackFailed')} />
        )}
        {photo.caption !== null && (
          <AppText variant="input" color="onMedia" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {photo.caption}
          </AppText>
        )}
        <HStack $gap="xs" $wrap style={{ alignSelf: 'stretch' }}>
          {photo.status === 'pending' && (
            <Badge tone="warning" icon="time" label={t('viewer.pending')} />
          )}
          <AppText
            variant="caption"
            color="onMediaSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {joinDetails(gallery?.name, t('viewer.addedBy', { name: photo.uploaderName }))}
          </AppText>
        </HStack>
      </VStack>
      {photo.mediaType === 'live' && (
        <IconButton
          icon="radio-button-on"
          label={t('viewer.playLive')}
          variant={clip.status === 'playing' ? 'highlight' : 'onMedia'}
          onPress={clip.play}
        />
      )}
    </HStack>
  );
}
