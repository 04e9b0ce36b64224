import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Logo } from '@/components/common/Logo';
import { HStack } from '@/components/common/stacks';
import { COMPACT_FONT_SCALE } from '@/design/tokens';

import { HeaderBar } from './HeaderBar';

interface TabHeaderProps {
  title: string;
  /** The screen's actions. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  return (
    <HeaderBar>
      <HStack $fill $gap="sm">
        <Logo />
        <AppText
          variant="heading"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
      </HStack>
      {children}
    </HeaderBar>
  );
}
