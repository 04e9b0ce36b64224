import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { radii } from '@/design/tokens';

const SOURCES = {
  box: require('@/assets/illustrations/spot-box.png'),
  campfire: require('@/assets/illustrations/spot-campfire.png'),
  fullMoon: require('@/assets/illustrations/spot-full-moon.png'),
  lakeSunset: require('@/assets/illustrations/spot-lake-sunset.png'),
  roadTrip: require('@/assets/illustrations/spot-road-trip.png'),
  windowNap: require('@/assets/illustrations/spot-window-nap.png'),
};

interface SpotIllustrationProps {
  name: keyof typeof SOURCES;
}

/** The round picture of an empty state. */
export function SpotIllustration({ name }: SpotIllustrationProps): ReactElement {
  return <Picture source={SOURCES[name]} accessibilityLabel="" />;
}

const Picture = styled(Image)`
  width: 160px;
  height: 160px;
  border-radius: ${radii.full}px;
`;
