import { VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { SignedImage } from '@/components/common/SignedImage';
import { hasMediaUrl } from '@/hooks/useMediaUrl';
import type { Photo } from '@/network/generated';

import { DisplayImage } from './DisplayImage';
import type { ClipPlayer } from './useClipPlayer';

interface ViewerPageProps {
  photo: Photo;
  isCurrent: boolean;
  clip: ClipPlayer;
}

export function ViewerPage({ photo, isCurrent, clip }: ViewerPageProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const size = fitContainer((photo.width ?? width) / (photo.height ?? height), { width, height });
  const hasStill = photo.thumbhash !== null;
  const isClipVisible = clip.isLoaded && (photo.mediaType === 'video' || clip.status === 'playing');
  return (
    <View style={size} aria-hidden={!isCurrent}>
      {hasStill && (
        <SignedImage
          image={photo}
          variant={hasMediaUrl(photo.id, 'preview') ? 'preview' : 'thumbnail'}
        />
      )}
      {hasStill && <DisplayImage photo={photo} />}
      {/* Android's default surface ignores the pager's transforms. */}
      {isCurrent && photo.mediaType !== 'jpg' && (
        <VideoView
          player={clip.player}
          nativeControls={false}
          // The pager takes every touch, so iOS's Live Text button could not be pressed.
          allowsVideoFrameAnalysis={false}
          surfaceType="textureView"
          style={[{ position: 'absolute', opacity: isClipVisible ? 1 : 0 }, size]}
        />
      )}
    </View>
  );
}
