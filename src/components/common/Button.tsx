import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import styled from 'styled-components/native';

import { radii, shadows, sizes, spacing } from '@/design/tokens';

import { AppText } from './AppText';
import { controlSurface, controlVariants, type ControlVariant } from './controlVariants';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const SHAPES = {
  regular: { minHeight: sizes.button, borderRadius: radii.button, paddingHorizontal: spacing.md },
  compact: {
    minHeight: sizes.touchTarget,
    borderRadius: radii.button,
    paddingHorizontal: spacing.xs,
  },
  pill: { minHeight: sizes.touchTarget, borderRadius: radii.full, paddingHorizontal: spacing.sm },
  floating: {
    minHeight: sizes.button,
    borderRadius: radii.full,
    paddingHorizontal: 18,
    ...shadows.floating,
  },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ControlVariant;
  shape?: keyof typeof SHAPES;
  icon?: IconName;
  badgeCount?: number;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  shape = 'regular',
  icon,
  badgeCount = 0,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const color = controlVariants[variant].content;
  const hasShadow = variant === 'primary' && shape === 'regular' && !isDisabled;
  return (
    <Container
      $variant={variant}
      $isDimmed={isDisabled}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      onPress={onPress}
      style={[SHAPES[shape], hasShadow && shadows.button, style]}
    >
      {isBusy ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} />}
      <AppText variant={shape === 'regular' ? 'button' : 'bodyStrong'} color={color} align="center">
        {label}
      </AppText>
      <CountBadge count={badgeCount} />
    </Container>
  );
}

const Container = styled(Touchable)<{ $variant: ControlVariant; $isDimmed: boolean }>`
  ${controlSurface}
  gap: 6px;
  padding-vertical: ${spacing.xs}px;
  opacity: ${({ $isDimmed }) => ($isDimmed ? 0.45 : 1)};
`;
