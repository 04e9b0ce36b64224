import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';

import { Icon } from '@/components/common/Icon';
import { getPreviewUri, type ImportedMedia } from '@/domain/media/importedMedia';

interface MediaPreviewProps {
  media: ImportedMedia;
  placeholderIconSize?: number;
}

/** Fills its parent with a picked file's picture, or a placeholder for a video without one. */
export function MediaPreview({ media, placeholderIconSize }: MediaPreviewProps): ReactElement {
  const uri = getPreviewUri(media);
  return (
    <Container style={StyleSheet.absoluteFill}>
      {uri ? (
        <Image
          source={{ uri }}
          cachePolicy="none"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="videocam-outline" size={placeholderIconSize} />
      )}
    </Container>
  );
}

const Container = styled.View`
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.primaryTint};
`;
