import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';

import type { Tone } from '@/design/themes';
import { spacing } from '@/design/tokens';
import { useLayoutTraits } from '@/hooks/useLayoutTraits';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { HStack } from './stacks';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with an avatar. */
  leading?: ReactNode;
  /** Follows the text, and wraps under it when both do not fit. */
  badge?: ReactNode;
  accessory?: ReactNode;
  onPress?: () => void;
}

/** With large text it drops its icon tile, to leave the width to the text. */
export function Row({
  title,
  subtitle,
  icon,
  tone,
  leading,
  badge,
  accessory,
  onPress,
}: RowProps): ReactElement {
  const { isNarrow, hasLargeText } = useLayoutTraits();
  const picture = icon ? <IconTile icon={icon} tone={tone} /> : leading;
  const hasChevron = onPress !== undefined && !accessory && !badge;
  const content = (
    <Container $gap="sm" $isNarrow={isNarrow}>
      {!hasLargeText && picture}
      <HStack $fill $wrap $gap="xxs" $justify="space-between">
        <Labels>
          <AppText variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="secondaryText">
              {subtitle}
            </AppText>
          ) : null}
        </Labels>
        {badge}
      </HStack>
      {accessory}
      {hasChevron && <Icon name="chevron-forward" size={18} color="secondaryText" />}
    </Container>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const Container = styled(HStack)<{ $isNarrow: boolean }>`
  min-height: 60px;
  padding: 10px ${({ $isNarrow }) => ($isNarrow ? spacing.sm : spacing.md)}px;
`;

const Labels = styled.View`
  flex-shrink: 1;
`;
