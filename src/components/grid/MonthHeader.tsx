import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { HStack } from '@/components/common/stacks';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/design/tokens';
import { formatDate, formatExactAge } from '@/i18n/formatters';

interface MonthHeaderProps {
  /** The date of the month's newest photo. */
  date: string;
  birthday: string | null;
  onPress: () => void;
}

export function MonthHeader({ date, birthday, onPress }: MonthHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Container accessibilityHint={t('album.jump.title')} onPress={onPress}>
      <Title $gap="xxs">
        <AppText variant="subheading">{formatDate(date, 'monthAndYear')}</AppText>
        <Icon name="chevron-down" size={16} color="secondaryText" />
      </Title>
      <AppText variant="caption" color="secondaryText">
        {formatExactAge(birthday, date)}
      </AppText>
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-flow: row wrap;
  align-items: center;
  justify-content: space-between;
  padding: 14px ${spacing.md}px 10px;
`;

const Title = styled(HStack)`
  flex-shrink: 1;
`;
