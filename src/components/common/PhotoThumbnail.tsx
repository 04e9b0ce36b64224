import type { ReactElement } from 'react';

import type { PhotoImage } from '@/network/generated';

import { Icon } from './Icon';
import { PaletteFill } from './PaletteFill';
import { SignedImage } from './SignedImage';
import { VStack } from './stacks';

interface PhotoThumbnailProps {
  image: PhotoImage;
  variant: 'thumbnail' | 'preview';
}

/** Fills its parent with the photo, or with a placeholder for a video without a poster frame. */
export function PhotoThumbnail({ image, variant }: PhotoThumbnailProps): ReactElement {
  if (image.thumbhash !== null) {
    return <SignedImage image={image} variant={variant} />;
  }
  return (
    <>
      <PaletteFill palette="gray" />
      <VStack $fill $align="center" $justify="center">
        <Icon name="videocam" size={28} color="onMedia" />
      </VStack>
    </>
  );
}
