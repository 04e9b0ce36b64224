import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import styled from 'styled-components/native';

import { radii, sizes, spacing } from '@/design/tokens';

import { AppText } from './AppText';
import { controlSurface, type ControlVariant } from './controlVariants';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** One option of a single choice. */
export function Chip({ label, isSelected, onPress, style }: ChipProps): ReactElement {
  return (
    <ChipSurface
      $variant={isSelected ? 'primary' : 'outlined'}
      role="radio"
      aria-checked={isSelected}
      hasHaptic
      onPress={onPress}
      style={style}
    >
      <AppText
        variant="bodyStrong"
        color={isSelected ? 'onPrimary' : 'secondaryText'}
        align="center"
      >
        {label}
      </AppText>
    </ChipSurface>
  );
}

export const ChipSurface = styled(Touchable)<{ $variant: ControlVariant }>`
  ${controlSurface}
  min-width: ${sizes.button}px;
  min-height: ${sizes.touchTarget}px;
  gap: ${spacing.xs}px;
  padding: ${spacing.xxs}px ${spacing.sm}px;
  border-radius: ${radii.button}px;
`;
