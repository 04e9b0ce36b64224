import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';

import type { Tone } from '@/design/themes';
import { spacing } from '@/design/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { VStack } from './stacks';

interface MessageStateProps {
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  illustration?: ReactNode;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; isBusy?: boolean; onPress: () => void };
}

/** An empty, error or success state: a picture, a heading, one sentence and one button. */
export function MessageState({
  icon,
  tone,
  illustration,
  title,
  message,
  action,
}: MessageStateProps): ReactElement {
  return (
    <Container>
      {icon ? <IconTile icon={icon} tone={tone} size="screen" /> : illustration}
      <Labels $gap="xs">
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      </Labels>
      {action && <ActionButton {...action} />}
    </Container>
  );
}

const Container = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: ${spacing.md}px;
  padding: ${spacing.lg}px;
`;

const Labels = styled(VStack)`
  max-width: 320px;
`;

const ActionButton = styled(Button)`
  min-width: 200px;
  margin-top: ${spacing.xs}px;
`;
