// The light and dark Paper themes. Every MD3 colour role is set, so no Paper default shows.
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from 'react-native-paper';

import { blendColors } from './blendColors';
import { type ColorScheme, type Palette, palettes } from './palettes';
import { type Swatch, SWATCH_COLORS, SWATCH_NAMES, type SwatchName } from './swatches';
import { fontFamilies, typography } from './typography';

export type AppTheme = MD3Theme & { colors: Palette; swatches: Record<SwatchName, Swatch> };

const TINT_OPACITIES = { light: 0.12, dark: 0.16 };

const baseFonts = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 },
});

const fonts = {
  ...baseFonts,
  bodyMedium: { ...baseFonts.bodyMedium, ...typography.body },
  labelLarge: { ...baseFonts.labelLarge, ...typography.bodyStrong },
};

function createTint(color: string, colorScheme: ColorScheme): string {
  return blendColors(color, palettes[colorScheme].surface, TINT_OPACITIES[colorScheme]);
}

function createSwatches(colorScheme: ColorScheme): AppTheme['swatches'] {
  const entries = SWATCH_NAMES.map((name) => {
    const color = SWATCH_COLORS[name][colorScheme];
    return [name, { color, tint: createTint(color, colorScheme) }];
  });
  return Object.fromEntries(entries);
}

function createColors(colorScheme: ColorScheme): AppTheme['colors'] {
  const palette = palettes[colorScheme];
  const inversePalette = palettes[colorScheme === 'light' ? 'dark' : 'light'];
  const { primary, onPrimary, surface } = palette;
  const primaryTint = createTint(primary, colorScheme);

  return {
    ...palette,
    primaryContainer: primaryTint,
    onPrimaryContainer: primary,
    secondary: primary,
    onSecondary: onPrimary,
    secondaryContainer: primaryTint,
    onSecondaryContainer: primary,
    tertiary: primary,
    onTertiary: onPrimary,
    tertiaryContainer: primaryTint,
    onTertiaryContainer: primary,
    errorContainer: createTint(palette.error, colorScheme),
    onErrorContainer: palette.error,
    onBackground: palette.text,
    onSurface: palette.text,
    surfaceVariant: palette.background,
    onSurfaceVariant: palette.textSecondary,
    surfaceDisabled: palette.divider,
    onSurfaceDisabled: palette.outline,
    outlineVariant: palette.divider,
    inverseSurface: inversePalette.surface,
    inverseOnSurface: inversePalette.text,
    inversePrimary: inversePalette.primary,
    shadow: '#000000',
    scrim: '#000000',
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

function createTheme(baseTheme: MD3Theme, colorScheme: ColorScheme): AppTheme {
  return {
    ...baseTheme,
    fonts,
    colors: createColors(colorScheme),
    swatches: createSwatches(colorScheme),
  };
}

export const themes: Record<ColorScheme, AppTheme> = {
  light: createTheme(MD3LightTheme, 'light'),
  dark: createTheme(MD3DarkTheme, 'dark'),
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** Returns the named swatch in the current theme, or the primary colour and its tint. */
export function useSwatch(name?: SwatchName): Swatch {
  const { colors, swatches } = useAppTheme();
  return name ? swatches[name] : { color: colors.primary, tint: colors.primaryContainer };
}
