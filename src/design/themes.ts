/** The same in both schemes, because they lie on photos, gradients or the viewer's black. */
export const fixedColors = {
  highlight: '#7FE8C9',
  onHighlight: '#06262D',
  brand: '#0C5666',
  onMedia: '#FFFFFF',
  onMediaSecondary: '#B9CBCF',
  mediaBackground: '#000000',
  mediaControl: 'rgba(255, 255, 255, 0.16)',
  mediaScrim: 'rgba(0, 0, 0, 0.7)',
  scrim: 'rgba(6, 16, 19, 0.62)',
  lightScrim: 'rgba(6, 16, 19, 0.4)',
  transparent: 'rgba(6, 16, 19, 0)',
};

const lightColors = {
  ...fixedColors,
  background: '#F5F9F9',
  surface: '#FFFFFF',
  primary: '#0C5666',
  onPrimary: '#FFFFFF',
  primaryTint: '#E3EFF1',
  text: '#10282F',
  secondaryText: '#516A73',
  divider: '#DAE5E7',
  fieldBorder: '#7A9198',
  success: '#00735A',
  successTint: '#DDF4EA',
  warning: '#8A5A00',
  warningTint: '#FFF2D6',
  danger: '#C22F2F',
  dangerTint: '#FDECEB',
};

const darkColors: typeof lightColors = {
  ...fixedColors,
  background: '#0A1619',
  surface: '#132327',
  primary: '#7AD6DF',
  onPrimary: '#06262D',
  primaryTint: '#1A363C',
  text: '#E9F3F4',
  secondaryText: '#9DB4B9',
  divider: '#24393E',
  fieldBorder: '#62797F',
  success: '#6FDDB8',
  successTint: '#12352C',
  warning: '#F2C56B',
  warningTint: '#372B10',
  danger: '#FF9A90',
  dangerTint: '#3A1C1B',
};

export type ColorName = keyof typeof lightColors;
/** A colour that has a matching `<tone>Tint` background. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
}

export const lightTheme: Theme = { scheme: 'light', colors: lightColors };
export const darkTheme: Theme = { scheme: 'dark', colors: darkColors };
