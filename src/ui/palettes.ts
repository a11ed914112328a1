// The app's own colour roles, in light and dark.
import { SWATCH_COLORS } from './swatches';

export type ColorScheme = 'light' | 'dark';

export const GRADIENT_COLORS = ['#073B39', '#17706A'] as const;

const gradientRoles = {
  onGradient: '#FFFFFF',
  gradientAccent: '#F5C35B',
  gradientControl: 'rgba(255, 255, 255, 0.12)',
};

const lightPalette = {
  ...gradientRoles,
  background: '#F5F5F7',
  surface: '#FFFFFF',
  divider: '#E6E6EC',
  outline: '#8A8C9E',
  text: '#111117',
  textSecondary: '#5F6177',
  primary: '#0B4A47',
  onPrimary: '#FFFFFF',
  star: '#B87500',
  error: SWATCH_COLORS.red.light,
  onError: '#FFFFFF',
  backdrop: 'rgba(6, 20, 20, 0.45)',
};

export type ColorName = keyof typeof lightPalette;
export type Palette = Record<ColorName, string>;

const darkPalette: Palette = {
  ...gradientRoles,
  background: '#0E1415',
  surface: '#182122',
  divider: '#283334',
  outline: '#6B797B',
  text: '#F1F4F4',
  textSecondary: '#A5B0B2',
  primary: '#7AD3C8',
  onPrimary: '#06201E',
  star: '#F5C35B',
  error: SWATCH_COLORS.red.dark,
  onError: '#330906',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const palettes: Record<ColorScheme, Palette> = { light: lightPalette, dark: darkPalette };
