import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { LightStatusBar } from '@/components/common/LightStatusBar';
import { VStack } from '@/components/common/stacks';
import { fixedColors } from '@/design/themes';
import { spacing } from '@/design/tokens';
import type { Pet, Photo } from '@/network/generated';
import { goBack } from '@/services/navigation';

import { ControlScrim } from './ControlScrim';
import { Filmstrip } from './Filmstrip';
import { PhotoCaption } from './PhotoCaption';
import { PhotoPager } from './PhotoPager';
import { useClipPlayer } from './useClipPlayer';
import type { PagerPosition } from './usePagerPosition';
import { VideoControls } from './VideoControls';
import { ViewerHeader } from './ViewerHeader';
import { ViewerToolbar } from './ViewerToolbar';

const BACKDROP_FADE_DISTANCE = 320;
const CONTROLS_FADE_DISTANCE = 80;

const layers = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: fixedColors.mediaBackground },
  top: { position: 'absolute', left: 0, right: 0, top: 0 },
  bottom: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});

interface ViewerLayoutProps {
  pet: Pet;
  photos: Photo[];
  photo: Photo;
  position: PagerPosition;
  isReadOnly: boolean;
}

/** The current photo on black, under its controls. */
export function ViewerLayout({
  pet,
  photos,
  photo,
  position,
  isReadOnly,
}: ViewerLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const clip = useClipPlayer(photo);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const dragDistance = useSharedValue(0);
  const backdropFade = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - dragDistance.get() / BACKDROP_FADE_DISTANCE),
  }));
  const controlsFade = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - dragDistance.get() / CONTROLS_FADE_DISTANCE),
  }));

  return (
    <VStack $fill onAccessibilityEscape={goBack}>
      <LightStatusBar isHidden={!areControlsVisible} />
      <Animated.View style={[layers.backdrop, backdropFade]} />
      <PhotoPager
        photos={photos}
        position={position}
        clip={clip}
        dragDistance={dragDistance}
        onTap={() => setAreControlsVisible(!areControlsVisible)}
      />
      {areControlsVisible && (
        <>
          <Animated.View style={[layers.top, controlsFade]}>
            <ControlScrim edge="top" />
            <ViewerHeader pet={pet} photo={photo} />
          </Animated.View>
          <Animated.View style={[layers.bottom, controlsFade]}>
            <ControlScrim edge="bottom" />
            <BottomControls $bottomInset={insets.bottom}>
              <PhotoCaption photo={photo} clip={clip} />
              {photo.mediaType === 'video' && <VideoControls key={photo.id} clip={clip} />}
              {photos.length > 1 && (
                <Filmstrip
                  photos={photos}
                  currentIndex={position.index}
                  onSelect={position.jumpToIndex}
                />
              )}
              {!isReadOnly && <ViewerToolbar pet={pet} photo={photo} />}
            </BottomControls>
          </Animated.View>
        </>
      )}
    </VStack>
  );
}

const BottomControls = styled.View<{ $bottomInset: number }>`
  gap: ${spacing.xs}px;
  padding: 0 ${spacing.md}px ${({ $bottomInset }) => $bottomInset + spacing.xs}px;
`;
