import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import type { ColorName } from '@/design/themes';
import { COMPACT_FONT_SCALE, radii, spacing } from '@/design/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { HStack } from './stacks';

const TONES = {
  primary: { fill: 'primaryTint', content: 'primary' },
  success: { fill: 'successTint', content: 'success' },
  warning: { fill: 'warningTint', content: 'warning' },
  danger: { fill: 'dangerTint', content: 'danger' },
  neutral: { fill: 'background', content: 'secondaryText' },
  /** These three are for use on photos. */
  surface: { fill: 'surface', content: 'primary' },
  scrim: { fill: 'scrim', content: 'onMedia' },
  highlight: { fill: 'highlight', content: 'onHighlight' },
} as const;

interface BadgeProps {
  label?: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
}

export function Badge({ label, icon, tone = 'primary' }: BadgeProps): ReactElement {
  const { fill, content } = TONES[tone];
  return (
    <Container $gap="xxs" $color={fill} $hasLabel={label !== undefined}>
      {icon && <Icon name={icon} size={12} color={content} />}
      {label !== undefined && (
        <AppText
          variant="smallStrong"
          color={content}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {label}
        </AppText>
      )}
    </Container>
  );
}

const Container = styled(HStack)<{ $color: ColorName; $hasLabel: boolean }>`
  min-width: ${spacing.lg}px;
  min-height: ${spacing.lg}px;
  justify-content: center;
  padding: ${spacing.xxs}px ${({ $hasLabel }) => ($hasLabel ? 10 : 0)}px;
  border-radius: ${radii.full}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
