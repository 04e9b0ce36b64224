import { css } from 'styled-components/native';

import type { ColorName } from '@/design/themes';

interface ControlColors {
  fill: ColorName;
  content: ColorName;
  border: ColorName;
}

export const controlVariants = {
  primary: { fill: 'primary', content: 'onPrimary', border: 'transparent' },
  tinted: { fill: 'primaryTint', content: 'primary', border: 'transparent' },
  outlined: { fill: 'surface', content: 'primary', border: 'divider' },
  text: { fill: 'transparent', content: 'primary', border: 'transparent' },
  danger: { fill: 'danger', content: 'onPrimary', border: 'transparent' },
  dangerText: { fill: 'transparent', content: 'danger', border: 'transparent' },
  /** For dark gradients and photos. */
  highlight: { fill: 'highlight', content: 'onHighlight', border: 'transparent' },
  onMedia: { fill: 'mediaControl', content: 'onMedia', border: 'transparent' },
} satisfies Record<string, ControlColors>;

export type ControlVariant = keyof typeof controlVariants;

export const controlSurface = css<{ $variant: ControlVariant }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  border-width: 1px;
  border-color: ${({ theme, $variant }) => theme.colors[controlVariants[$variant].border]};
  background-color: ${({ theme, $variant }) => theme.colors[controlVariants[$variant].fill]};
`;
