import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import type { ColorName } from '@/design/themes';
import { radii, spacing } from '@/design/tokens';

const BAR_HEIGHT = spacing.xs;

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  label,
  progress,
  color = 'primary',
  trackColor = 'divider',
}: ProgressBarProps): ReactElement {
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <Bar
      $color={trackColor}
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
    >
      <Bar
        $color={color}
        style={{ width: `${percentage}%`, minWidth: progress > 0 ? BAR_HEIGHT : 0 }}
      />
    </Bar>
  );
}

const Bar = styled.View<{ $color: ColorName }>`
  height: ${BAR_HEIGHT}px;
  overflow: hidden;
  border-radius: ${radii.full}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
