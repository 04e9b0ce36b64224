import { useEvent } from 'expo';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { ProgressBar } from '@/components/common/ProgressBar';
import { HStack } from '@/components/common/stacks';
import { COMPACT_FONT_SCALE, sizes } from '@/design/tokens';
import { formatDuration } from '@/i18n/formatters';

import type { ClipPlayer } from './useClipPlayer';

const SEEK_STEP_SECONDS = 5;

interface VideoControlsProps {
  clip: ClipPlayer;
}

export function VideoControls({ clip }: VideoControlsProps): ReactElement {
  const { t } = useTranslation();
  const { player, isLoaded } = clip;
  const [trackWidth, setTrackWidth] = useState(1);
  const timeUpdate = useEvent(player, 'timeUpdate');
  const position = (isLoaded && timeUpdate?.currentTime) || 0;
  const duration = (isLoaded && player.duration) || 0;
  const action = clip.status === 'playing' ? 'pause' : 'play';

  function seekToTouch({ nativeEvent }: GestureResponderEvent): void {
    clip.seekBy((nativeEvent.locationX / trackWidth) * duration - player.currentTime);
  }

  return (
    <HStack $gap="sm">
      <IconButton
        icon={action}
        label={t(`viewer.${action}`)}
        variant="onMedia"
        onPress={clip[action]}
      />
      <Slider
        accessible
        // iOS maps no trait to the `slider` role, so VoiceOver could not adjust it.
        accessibilityRole="adjustable"
        aria-label={t('viewer.position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(duration)}
        aria-valuenow={Math.round(position)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          clip.seekBy(
            nativeEvent.actionName === 'increment' ? SEEK_STEP_SECONDS : -SEEK_STEP_SECONDS,
          )
        }
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={seekToTouch}
        onResponderMove={seekToTouch}
      >
        <ProgressBar
          label={t('viewer.position')}
          progress={duration && position / duration}
          color="onMedia"
          trackColor="mediaControl"
        />
      </Slider>
      <AppText
        variant="smallStrong"
        color="onMedia"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {[position, duration].map((seconds) => formatDuration(seconds * 1000)).join(' / ')}
      </AppText>
    </HStack>
  );
}

// With box-only, a touch's locationX is relative to the slider and not to the bar inside it.
const Slider = styled.View`
  flex: 1;
  height: ${sizes.touchTarget}px;
  justify-content: center;
  pointer-events: box-only;
`;
