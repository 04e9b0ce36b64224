import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';

import { Icon } from '@/components/common/Icon';
import { PHOTO_CROP_POSITION } from '@/design/tokens';
import { getPreviewUri, type ImportedMedia } from '@/domain/media/importedMedia';

interface MediaPreviewProps {
  media: ImportedMedia;
  isThumbnail?: boolean;
}

/** Fills its parent with a picked file's picture, or a placeholder for a video without one. */
export function MediaPreview({ media, isThumbnail = false }: MediaPreviewProps): ReactElement {
  const uri = getPreviewUri(media);
  return (
    <Container style={StyleSheet.absoluteFill}>
      {uri ? (
        <Image
          source={{ uri }}
          contentPosition={PHOTO_CROP_POSITION}
          cachePolicy="none"
          // Otherwise iOS decodes each of a hundred thumbnails at full resolution first.
          enforceEarlyResizing={isThumbnail}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="videocam-outline" size={isThumbnail ? 20 : 48} />
      )}
    </Container>
  );
}

const Container = styled.View`
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.primaryTint};
`;
