import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import type { Tone } from '@/design/themes';
import { radii } from '@/design/tokens';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { HStack, VStack } from './stacks';

interface NoticeProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function Notice({ icon, message, tone = 'primary', action }: NoticeProps): ReactElement {
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <Container $tone={tone} $gap="sm" $padding="sm">
      <HStack $gap="sm">
        <Icon name={icon} color={tone} />
        <AppText variant="caption" color={tone} role={isAlert ? 'alert' : undefined}>
          {message}
        </AppText>
      </HStack>
      {action && <Button {...action} variant="outlined" shape="compact" />}
    </Container>
  );
}

const Container = styled(VStack)<{ $tone: Tone }>`
  border-radius: ${radii.field}px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`;
