import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import type { Tone } from '@/design/themes';
import { radii, sizes } from '@/design/tokens';

import { Icon, type IconName } from './Icon';

const SIZES = {
  row: { tileSize: sizes.iconTile, iconSize: 20, borderRadius: radii.field },
  dialog: { tileSize: 56, iconSize: 26, borderRadius: radii.full },
  screen: { tileSize: 96, iconSize: 42, borderRadius: radii.full },
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconTile({ icon, tone = 'primary', size = 'row' }: IconTileProps): ReactElement {
  const { tileSize, iconSize, borderRadius } = SIZES[size];
  return (
    <Container $tone={tone} style={{ width: tileSize, height: tileSize, borderRadius }}>
      <Icon name={icon} size={iconSize} color={tone} />
    </Container>
  );
}

const Container = styled.View<{ $tone: Tone }>`
  align-items: center;
  justify-content: center;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`;
