import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { radii, sizes } from '@/design/tokens';

import { controlSurface, controlVariants, type ControlVariant } from './controlVariants';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: ControlVariant;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'tinted',
}: IconButtonProps): ReactElement {
  return (
    <Container $variant={variant} aria-label={label} onPress={onPress}>
      <Icon name={icon} size={22} color={controlVariants[variant].content} />
    </Container>
  );
}

const Container = styled(Touchable)<{ $variant: ControlVariant }>`
  ${controlSurface}
  width: ${sizes.touchTarget}px;
  height: ${sizes.touchTarget}px;
  border-radius: ${radii.full}px;
`;
