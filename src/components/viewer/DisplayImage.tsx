import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { VStack } from '@/components/common/stacks';
import { useMediaUrl } from '@/hooks/useMediaUrl';
import { describePhoto } from '@/i18n/describePhoto';
import type { Photo } from '@/network/generated';

const FADE_DURATION_MS = 120;

interface DisplayImageProps {
  photo: Photo;
}

/** The `display` variant, which fades in over the thumbnail. */
export function DisplayImage({ photo }: DisplayImageProps): ReactElement | null {
  const { t } = useTranslation();
  const { url, hasFailed, handleLoad, handleError } = useMediaUrl(photo.id, 'display');
  if (hasFailed) {
    return (
      <VStack $fill $align="center" $justify="center">
        <Badge tone="scrim" icon="alert-circle" label={t('viewer.loadFailed')} />
      </VStack>
    );
  }
  if (!url) {
    return null;
  }
  return (
    <Image
      source={{ uri: url }}
      cachePolicy="memory"
      allowDownscaling={false}
      transition={FADE_DURATION_MS}
      accessible
      accessibilityLabel={describePhoto(photo)}
      onLoad={handleLoad}
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}
