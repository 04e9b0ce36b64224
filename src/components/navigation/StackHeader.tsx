import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { VStack } from '@/components/common/stacks';
import { COMPACT_FONT_SCALE, sizes } from '@/design/tokens';
import { useLayoutTraits } from '@/hooks/useLayoutTraits';
import { goBack } from '@/services/navigation';

import { HeaderBar } from './HeaderBar';

const EXIT_ICONS = { back: 'chevron-back', close: 'close' } as const;

interface StackHeaderProps {
  title: string;
  exit?: keyof typeof EXIT_ICONS;
  onExit?: () => void;
}

export function StackHeader({
  title,
  exit = 'back',
  onExit = goBack,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow, hasLargeText } = useLayoutTraits();
  return (
    <HeaderBar>
      <IconButton
        icon={EXIT_ICONS[exit]}
        label={t(`common.${exit}`)}
        variant="primary"
        onPress={onExit}
      />
      <VStack $fill>
        <AppText
          variant={isNarrow || hasLargeText ? 'subheading' : 'heading'}
          role="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
      </VStack>
      <Spacer />
    </HeaderBar>
  );
}

// As wide as the exit button, so that the title is centred.
const Spacer = styled.View`
  min-width: ${sizes.touchTarget}px;
`;
