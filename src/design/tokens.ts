import type { TextStyle, ViewStyle } from 'react-native';

export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 36, xxl: 48 } as const;

export const radii = {
  thumbnail: 8,
  field: 12,
  button: 14,
  card: 16,
  sheet: 24,
  full: 999,
} as const;

export const sizes = { touchTarget: 44, field: 50, button: 52, iconTile: 40, tabBar: 64 } as const;

const headingFont = 'Montserrat_700Bold';
const regularFont = 'Inter_400Regular';
const strongFont = 'Inter_600SemiBold';

export const typography = {
  display: { fontFamily: headingFont, fontSize: 34, lineHeight: 41 },
  title: { fontFamily: headingFont, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: headingFont, fontSize: 20, lineHeight: 25 },
  subheading: { fontFamily: headingFont, fontSize: 17, lineHeight: 22 },
  input: { fontFamily: regularFont, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: strongFont, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regularFont, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: strongFont, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: regularFont, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: strongFont, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: regularFont, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: strongFont, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

/** Text grows this far with the system text size, which reaches 3.5 on iOS. */
export const MAX_FONT_SCALE = 2;

/** Text inside bars and badges of fixed height grows this far with the system text size. */
export const COMPACT_FONT_SCALE = 1.3;

/** A cropped photo loses more of its bottom than its top, where a pet's head usually is. */
export const PHOTO_CROP_POSITION = { top: '30%', left: '50%' } as const;

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(10, 22, 25, 0.05)' },
  button: { boxShadow: '0 3px 8px rgba(12, 86, 102, 0.22)' },
  floating: { boxShadow: '0 6px 20px rgba(10, 22, 25, 0.2)' },
} satisfies Record<string, ViewStyle>;

export type Spacing = keyof typeof spacing;
export type TextVariant = keyof typeof typography;
