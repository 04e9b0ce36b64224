import type { ReactElement, ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import type { Tone } from '@/design/themes';
import { spacing } from '@/design/tokens';

interface BannerFrameProps {
  banner: ReactNode;
  tone: Tone;
  children: ReactNode;
}

/** Shows `banner`, if any, above its children. The banner takes over the top safe-area inset. */
export function BannerFrame({ banner, tone, children }: BannerFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <>
      {banner ? (
        <Banner $tone={tone} $topInset={insets.top}>
          {banner}
        </Banner>
      ) : null}
      <SafeAreaInsetsContext value={banner ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const Banner = styled.View<{ $tone: Tone; $topInset: number }>`
  padding: ${({ $topInset }) => $topInset + spacing.xs}px ${spacing.md}px ${spacing.xs}px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`;
