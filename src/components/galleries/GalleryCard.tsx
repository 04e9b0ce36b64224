import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { PaletteFill } from '@/components/common/PaletteFill';
import { HStack, VStack } from '@/components/common/stacks';
import { Touchable } from '@/components/common/Touchable';
import { radii, spacing } from '@/design/tokens';
import type { Gallery } from '@/network/generated';

import { GalleryThumbnail } from './GalleryThumbnail';

export const GALLERY_THUMBNAIL_SIZE = 68;

interface GalleryCardProps {
  gallery: Gallery;
  onPress: () => void;
  onDragStart?: () => void;
}

export function GalleryCard({ gallery, onPress, onDragStart }: GalleryCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Container onPress={onPress} onLongPress={onDragStart} delayLongPress={250}>
      <PaletteFill palette={gallery.palette} />
      <GalleryThumbnail gallery={gallery} size={GALLERY_THUMBNAIL_SIZE} />
      <VStack $fill>
        <AppText variant="subheading" color="onMedia">
          {gallery.name}
        </AppText>
        <AppText variant="caption" color="onMedia">
          {t('common.photoCount', { count: gallery.photoCount })}
        </AppText>
        <HStack $gap="xxs">
          <Icon
            name={gallery.audience === 'family' ? 'lock-closed' : 'people'}
            size={13}
            color="onMedia"
          />
          <AppText variant="caption" color="onMedia">
            {t(`galleries.audiences.${gallery.audience}`)}
          </AppText>
        </HStack>
      </VStack>
      {onDragStart && <Icon name="reorder-three" size={26} color="onMedia" />}
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  overflow: hidden;
  margin-bottom: ${spacing.sm}px;
  padding: ${spacing.sm}px;
  border-radius: ${radii.card}px;
`;
