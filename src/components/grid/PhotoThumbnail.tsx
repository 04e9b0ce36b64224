import type { ReactElement } from 'react';

import { Icon } from '@/components/common/Icon';
import { SignedImage } from '@/components/common/SignedImage';
import { VStack } from '@/components/common/stacks';
import { PaletteFill } from '@/components/galleries/PaletteFill';
import type { PhotoImage } from '@/network/generated';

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
