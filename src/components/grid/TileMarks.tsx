import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';

import { Badge } from '@/components/common/Badge';
import { HStack, VStack } from '@/components/common/stacks';
import { formatDuration } from '@/i18n/formatters';
import type { Photo } from '@/network/generated';

interface TileMarksProps {
  photo: Photo;
  hasPendingMark?: boolean;
  isSelected?: boolean;
  selectionMark?: ReactNode;
  isOffline: boolean;
}

export function TileMarks({
  photo,
  hasPendingMark = false,
  isSelected = false,
  selectionMark,
  isOffline,
}: TileMarksProps): ReactElement {
  const { t } = useTranslation();
  const duration = photo.durationMs === null ? undefined : formatDuration(photo.durationMs);
  return (
    <Overlay $isDimmed={isSelected} style={StyleSheet.absoluteFill}>
      <HStack $gap="xxs" $justify="flex-end" $wrap>
        {photo.mediaType === 'video' && <Badge tone="scrim" icon="play" label={duration} />}
        {photo.mediaType === 'live' && (
          <Badge tone="scrim" icon="radio-button-on" label={t('album.marks.live')} />
        )}
        {selectionMark}
      </HStack>
      <HStack $gap="xxs" $wrap>
        {hasPendingMark && <Badge tone="warning" icon="time" label={t('album.marks.pending')} />}
        {photo.audience === 'family' && photo.galleryId === null && (
          <Badge tone="scrim" icon="lock-closed" />
        )}
        {isOffline && <Badge tone="scrim" icon="cloud-offline" />}
      </HStack>
    </Overlay>
  );
}

const Overlay = styled(VStack)<{ $isDimmed: boolean }>`
  justify-content: space-between;
  padding: 6px;
  background-color: ${({ theme, $isDimmed }) => theme.colors[$isDimmed ? 'lightScrim' : 'transparent']};
`;
