import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { Icon } from '@/components/common/Icon';
import { PaletteFill } from '@/components/common/PaletteFill';
import { SignedImage } from '@/components/common/SignedImage';
import { radii } from '@/design/tokens';
import type { Gallery } from '@/network/generated';

interface GalleryThumbnailProps {
  gallery: Gallery;
  size: number;
}

export function GalleryThumbnail({ gallery, size }: GalleryThumbnailProps): ReactElement {
  return (
    <Container style={{ width: size, height: size }}>
      <PaletteFill palette={gallery.palette} />
      {gallery.cover ? (
        <SignedImage image={gallery.cover} variant="thumbnail" />
      ) : (
        <Placeholder>
          <Icon name="images-outline" color="onMedia" />
        </Placeholder>
      )}
    </Container>
  );
}

const Container = styled.View`
  overflow: hidden;
  border-radius: ${radii.field}px;
`;

const Placeholder = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.mediaControl};
`;
