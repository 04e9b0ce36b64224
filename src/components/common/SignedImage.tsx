import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PHOTO_CROP_POSITION } from '@/design/tokens';
import { useMediaUrl } from '@/hooks/useMediaUrl';
import type { PhotoImage } from '@/network/generated';

const FADE_DURATION_MS = 150;

interface SignedImageProps {
  /** Must have a thumbhash: a video without a poster frame has no image to load. */
  image: PhotoImage;
  variant: 'thumbnail' | 'preview';
}

/** Fills its parent with a private photo, and renews the URL when it has expired. */
export function SignedImage({ image, variant }: SignedImageProps): ReactElement {
  const { url, handleLoad, handleError } = useMediaUrl(image.id, variant, image[`${variant}Url`]);
  return (
    <Image
      source={{ uri: url }}
      placeholder={{ thumbhash: image.thumbhash ?? undefined }}
      placeholderContentFit="cover"
      contentPosition={PHOTO_CROP_POSITION}
      // The default policy would write the photo to disk.
      cachePolicy="memory"
      recyclingKey={image.id}
      transition={FADE_DURATION_MS}
      accessibilityLabel=""
      onLoad={handleLoad}
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}
