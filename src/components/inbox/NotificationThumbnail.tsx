import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { Icon } from '@/components/common/Icon';
import { SignedImage } from '@/components/common/SignedImage';
import { radii } from '@/design/tokens';
import type { PhotoImage } from '@/network/generated';

interface NotificationThumbnailProps {
  image: PhotoImage;
  width: number;
}

export function NotificationThumbnail({ image, width }: NotificationThumbnailProps): ReactElement {
  return (
    <Container style={{ width }}>
      {image.thumbhash ? (
        <SignedImage image={image} variant="thumbnail" />
      ) : (
        <Icon name="videocam-outline" />
      )}
    </Container>
  );
}

const Container = styled.View`
  align-self: flex-start;
  flex-shrink: 1;
  aspect-ratio: 1;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${radii.thumbnail}px;
  background-color: ${({ theme }) => theme.colors.primaryTint};
`;
