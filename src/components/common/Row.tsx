import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';

import type { Tone } from '@/design/themes';
import { spacing } from '@/design/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { HStack, VStack } from './stacks';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with an avatar. */
  leading?: ReactNode;
  accessory?: ReactNode;
  onPress?: () => void;
}

export function Row({
  title,
  subtitle,
  icon,
  tone,
  leading,
  accessory,
  onPress,
}: RowProps): ReactElement {
  const content = (
    <Container $gap="sm">
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <VStack $fill>
        <AppText variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
      </VStack>
      {accessory || (onPress && <Icon name="chevron-forward" size={18} color="secondaryText" />)}
    </Container>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const Container = styled(HStack)`
  min-height: 60px;
  padding: 10px ${spacing.md}px;
`;
