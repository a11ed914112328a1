// React Navigation's themes, which colour the area behind screens during transitions.
import type { Theme } from '@react-navigation/native';

import { type ColorScheme, palettes } from './palettes';
import { fontFamilies } from './typography';

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const palette = palettes[colorScheme];
  return {
    dark: colorScheme === 'dark',
    colors: {
      primary: palette.primary,
      background: palette.background,
      card: palette.surface,
      text: palette.text,
      border: palette.divider,
      notification: palette.error,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: '400' },
      medium: { fontFamily: fontFamilies.medium, fontWeight: '400' },
      bold: { fontFamily: fontFamilies.bold, fontWeight: '400' },
      heavy: { fontFamily: fontFamilies.bold, fontWeight: '400' },
    },
  };
}

export const navigationThemes: Record<ColorScheme, Theme> = {
  light: createNavigationTheme('light'),
  dark: createNavigationTheme('dark'),
};
