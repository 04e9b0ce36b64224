import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import styled from 'styled-components/native';

import { radii } from '@/design/tokens';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface ToggleProps {
  isOn: boolean;
}

/** A presentational switch. Its parent has the `switch` role and handles presses. */
export function Toggle({ isOn }: ToggleProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <Track $isOn={isOn}>
      <Animated.View style={thumbStyle}>
        <Thumb $isOn={isOn} />
      </Animated.View>
    </Track>
  );
}

const Track = styled.View<{ $isOn: boolean }>`
  width: ${THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING}px;
  align-items: flex-start;
  padding: ${TRACK_PADDING}px;
  border-radius: ${radii.full}px;
  background-color: ${({ theme, $isOn }) => theme.colors[$isOn ? 'primary' : 'fieldBorder']};
`;

const Thumb = styled.View<{ $isOn: boolean }>`
  width: ${THUMB_SIZE}px;
  height: ${THUMB_SIZE}px;
  border-radius: ${radii.full}px;
  background-color: ${({ theme, $isOn }) => theme.colors[$isOn ? 'onPrimary' : 'onMedia']};
`;
