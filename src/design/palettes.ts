import type { Palette } from '@/network/generated';

/** Two-stop gradients under white text. */
export const paletteGradients: Record<Palette, readonly [string, string]> = {
  teal: ['#0C5666', '#147D8A'],
  green: ['#1F6B45', '#3F7F3A'],
  gray: ['#3D4F5C', '#5F7280'],
  orange: ['#B4432B', '#B45F06'],
  pink: ['#A32D5E', '#C2456B'],
  purple: ['#55389B', '#8250B8'],
  blue: ['#1F4AA0', '#2670C4'],
  brown: ['#5E3B26', '#8C5E3C'],
};
