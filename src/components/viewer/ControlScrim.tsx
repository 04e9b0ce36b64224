import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { fixedColors } from '@/design/themes';
import { spacing } from '@/design/tokens';

const FADE_HEIGHT = spacing.xl;

interface ControlScrimProps {
  /** The screen edge that the controls are on. */
  edge: 'top' | 'bottom';
}

/** Darkens the photo behind its parent's controls, and fades out beyond them. */
export function ControlScrim({ edge }: ControlScrimProps): ReactElement {
  const { transparent, mediaScrim, mediaBackground } = fixedColors;
  return (
    <Container $edge={edge}>
      <LinearGradient colors={[transparent, mediaScrim]} style={{ height: FADE_HEIGHT }} />
      <LinearGradient colors={[mediaScrim, mediaBackground]} style={{ flex: 1 }} />
    </Container>
  );
}

const Container = styled.View<{ $edge: ControlScrimProps['edge'] }>`
  position: absolute;
  top: ${({ $edge }) => ($edge === 'top' ? 0 : -FADE_HEIGHT)}px;
  bottom: ${({ $edge }) => ($edge === 'top' ? -FADE_HEIGHT : 0)}px;
  width: 100%;
  transform: scaleY(${({ $edge }) => ($edge === 'top' ? -1 : 1)});
  pointer-events: none;
`;
